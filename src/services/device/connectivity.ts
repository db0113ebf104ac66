export interface ConnectivityAdapter {
  /** Calls `listener` with the current state and then on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
