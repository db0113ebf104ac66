import { useStore } from 'zustand';
import type { PinState } from '../stores/pinStore';
import type { PreferenceState } from '../stores/preferenceStore';
import type { SessionState } from '../stores/sessionStore';
import { useServices } from './useServices';

export function usePinStore<Selection>(selector: (state: PinState) => Selection): Selection {
  return useStore(useServices().pinStore, selector);
}

export function usePreferenceStore<Selection>(selector: (state: PreferenceState) => Selection): Selection {
  return useStore(useServices().preferenceStore, selector);
}

export function useSessionStore<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useServices().sessionStore, selector);
}

export function useIsStaffMode(): boolean {
  return useSessionStore((state) => state.user !== null && !state.isPublicView);
}

/** The server's time in epoch milliseconds. It advances in steps, so a new reading can be slightly ahead of it. */
export function useNow(): number {
  return useStore(useServices().clockStore, (state) => state.now);
}
