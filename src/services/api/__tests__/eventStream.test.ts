import {
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  STREAM_IDLE_TIMEOUT_MS,
  subscribeToChanges,
} from '../eventStream';

const HEARTBEAT_INTERVAL_MS = 20_000;

function createSubscription({ refusalCount = 0 } = {}) {
  const signals: AbortSignal[] = [];
  const connectTimes: number[] = [];
  const onChange = jest.fn();
  let controller: { enqueue(chunk: Uint8Array): void; close(): void };

  const unsubscribe = subscribeToChanges({
    onChange,
    openStream: async (signal) => {
      signals.push(signal);
      connectTimes.push(Date.now());
      if (signals.length <= refusalCount) return new Response('{}', { status: 503 });
      const body = new ReadableStream<Uint8Array>({
        start: (streamController) => {
          controller = streamController;
        },
      });
      return { ok: true, body } as Response;
    },
  });

  return {
    signals,
    onChange,
    unsubscribe,
    closeStream: () => controller.close(),
    listReconnectDelays: () => connectTimes.slice(1).map((time, index) => time - connectTimes[index]!),
    sendText: async (text: string) => {
      controller.enqueue(new TextEncoder().encode(text));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('subscribeToChanges', () => {
  it('reports an event that arrives in two chunks', async () => {
    const { onChange, sendText } = createSubscription();
    await sendText('event: change\ndata: {"kind":"cam');
    await sendText('eras"}\n\n');
    expect(onChange.mock.calls).toEqual([['cameras']]);
  });

  it('reports an unknown kind as all', async () => {
    const { onChange, sendText } = createSubscription();
    await sendText('event: change\ndata: {"kind":"workOrders"}\n\n');
    expect(onChange.mock.calls).toEqual([['all']]);
  });

  it('reconnects after the stream ends', async () => {
    const { signals, closeStream } = createSubscription();
    closeStream();
    await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);
    expect(signals).toHaveLength(2);
  });

  it('doubles the delay after each refusal, up to the maximum', async () => {
    const { listReconnectDelays } = createSubscription({ refusalCount: 7 });
    await jest.advanceTimersByTimeAsync(4 * MAX_RECONNECT_DELAY_MS);
    expect(listReconnectDelays()).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('returns to the shortest delay once a stream has delivered data', async () => {
    const { closeStream, listReconnectDelays, sendText } = createSubscription({ refusalCount: 2 });
    await jest.advanceTimersByTimeAsync(3000);
    await sendText(': heartbeat\n\n');
    closeStream();
    await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);
    expect(listReconnectDelays()).toEqual([1000, 2000, 1000]);
  });

  it('replaces a silent stream', async () => {
    const { signals } = createSubscription();
    await jest.advanceTimersByTimeAsync(STREAM_IDLE_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);
    expect(signals.map((signal) => signal.aborted)).toEqual([true, false]);
  });

  it('keeps a stream that sends only heartbeats', async () => {
    const { signals, sendText } = createSubscription();
    for (let count = 0; count < 5; count += 1) {
      await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
      await sendText(': heartbeat\n\n');
    }
    expect(signals.map((signal) => signal.aborted)).toEqual([false]);
  });

  it('closes the stream and does not reconnect after unsubscribing', async () => {
    const { signals, unsubscribe } = createSubscription();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(2 * STREAM_IDLE_TIMEOUT_MS);
    expect(signals.map((signal) => signal.aborted)).toEqual([true]);
  });
});
