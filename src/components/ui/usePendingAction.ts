import { useState } from 'react';

/** Returns whether `action` is running, and a function that starts it. */
export function usePendingAction(
  action: (() => Promise<unknown> | void) | undefined,
): [isPending: boolean, startAction: () => void] {
  const [isPending, setIsPending] = useState(false);

  function startAction(): void {
    setIsPending(true);
    void Promise.resolve(action?.()).finally(() => setIsPending(false));
  }

  return [isPending, startAction];
}
