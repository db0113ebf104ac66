import { createRefetchScheduler, REFETCH_DELAY_MS } from '../refetchScheduler';

const REQUEST_DURATION_MS = 2000;

function createSlowRefetch(): jest.Mock<Promise<void>> {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, REQUEST_DURATION_MS)));
}

describe('createRefetchScheduler', () => {
  it('refetches once for a burst of changes', async () => {
    const refetch = createSlowRefetch();
    const scheduler = createRefetchScheduler(refetch);
    for (let count = 0; count < 40; count += 1) scheduler.schedule();
    await jest.runAllTimersAsync();
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('defers a change during a refetch until that refetch ends', async () => {
    const refetch = createSlowRefetch();
    const scheduler = createRefetchScheduler(refetch);
    scheduler.schedule();
    await jest.advanceTimersByTimeAsync(REFETCH_DELAY_MS);
    scheduler.schedule();

    await jest.advanceTimersByTimeAsync(REQUEST_DURATION_MS - 1);
    expect(refetch).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    expect(refetch).toHaveBeenCalledTimes(2);
  });

  it('does not refetch after cancel', async () => {
    const refetch = createSlowRefetch();
    const scheduler = createRefetchScheduler(refetch);
    scheduler.schedule();
    scheduler.cancel();
    await jest.runAllTimersAsync();
    expect(refetch).not.toHaveBeenCalled();
  });
});
