import { act } from '@testing-library/react-native';

export function createConnectivityDouble() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    /** While offline, every request also fails. */
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      act(() => listeners.forEach((listener) => listener(isOnline)));
    },
    /** Lets requests succeed again without telling the listeners. */
    reconnectSilently() {
      isOnline = true;
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
