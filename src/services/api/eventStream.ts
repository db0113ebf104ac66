import { createParser } from 'eventsource-parser';

import type { ChangeKind } from './types';

/** The server sends a comment every 20 seconds at most, so this allows one to be lost. */
export const STREAM_IDLE_TIMEOUT_MS = 45_000;
export const MIN_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

const CHANGE_KINDS: readonly ChangeKind[] = ['all', 'sites', 'equipment', 'cameras', 'alerts', 'stats'];

interface SubscriptionOptions {
  openStream: (signal: AbortSignal) => Promise<Response>;
  onChange: (kind: ChangeKind) => void;
}

/** Keeps the staff event stream open, reconnecting when it ends, until the result is called. */
export function subscribeToChanges({ openStream, onChange }: SubscriptionOptions): () => void {
  let failureCount = 0;
  let connection: AbortController;
  // The idle timeout while connected, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function scheduleReconnect(): void {
    connection.abort();
    startTimer(() => void connect(), getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  async function readEvents(signal: AbortSignal): Promise<void> {
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ event, data }) => {
        if (event === 'change') onChange(parseChangeKind(data));
      },
    });
    const { ok, body } = await openStream(signal);
    if (!ok || !body) return;

    const reader = body.getReader();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      failureCount = 0;
      startTimer(scheduleReconnect, STREAM_IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    connection = new AbortController();
    const { signal } = connection;
    startTimer(scheduleReconnect, STREAM_IDLE_TIMEOUT_MS);
    // A failure is handled like the end of the stream. The queries report an outage to the user.
    await readEvents(signal).catch(() => undefined);
    if (!signal.aborted) scheduleReconnect();
  }

  void connect();
  return () => {
    connection.abort();
    clearTimeout(timer);
  };
}

/** Exponential backoff with jitter, so that phones do not reconnect together after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** A kind that a newer server added counts as `all`. */
function parseChangeKind(data: string): ChangeKind {
  const { kind } = JSON.parse(data) as { kind: string };
  return CHANGE_KINDS.find((knownKind) => knownKind === kind) ?? 'all';
}
