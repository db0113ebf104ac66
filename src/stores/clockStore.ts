import { createStore, type StoreApi } from 'zustand';
import { readJsonItem, type StorageAdapter } from '../services/device/storage';

const OFFSET_KEY = 'clockOffset.v1';

// A Date header can be as old as the request timeout, so a smaller difference is latency and not clock error.
const OFFSET_TOLERANCE_MS = 15_000;

export interface ClockState {
  /** The server's time at the last tick, in epoch milliseconds. */
  now: number;
  advanceClock(): void;
  synchronizeClock(serverTime: number): void;
}

/** The phone's clock plus a stored offset to the server's, so that a wrong clock cannot make old data look fresh. */
export async function loadClockStore(storage: StorageAdapter): Promise<StoreApi<ClockState>> {
  let offsetMs = Number(await readJsonItem<number>(storage, OFFSET_KEY)) || 0;

  return createStore<ClockState>()((set, get) => ({
    now: Date.now() + offsetMs,
    advanceClock: () => set({ now: Date.now() + offsetMs }),
    synchronizeClock(serverTime) {
      const measuredOffsetMs = serverTime - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) <= OFFSET_TOLERANCE_MS) return;
      offsetMs = measuredOffsetMs;
      get().advanceClock();
      storage.setItems([[OFFSET_KEY, JSON.stringify(offsetMs)]]).catch(() => undefined);
    },
  }));
}
