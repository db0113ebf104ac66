export const REFETCH_DELAY_MS = 250;

interface RefetchScheduler {
  schedule: () => void;
  cancel: () => void;
}

/**
 * Merges a burst of changes into one call of `refetch`. A change during a call causes one more call
 * after it, so a steady stream of changes can neither cancel every request nor go unseen.
 */
export function createRefetchScheduler(refetch: () => Promise<void>): RefetchScheduler {
  let isBusy = false;
  let hasUnseenChange = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    hasUnseenChange = true;
    if (isBusy) return;
    isBusy = true;
    timer = setTimeout(() => void runRefetch(), REFETCH_DELAY_MS);
  }

  async function runRefetch(): Promise<void> {
    hasUnseenChange = false;
    await refetch();
    isBusy = false;
    if (hasUnseenChange) schedule();
  }

  function cancel(): void {
    clearTimeout(timer);
    hasUnseenChange = false;
  }

  return { schedule, cancel };
}
