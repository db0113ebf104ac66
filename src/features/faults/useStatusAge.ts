import { useStaffHome } from '../../hooks/staff/useStaffHome';
import { useNow } from '../../hooks/useStores';
import type { Tone } from '../../theme';
import { isStatusStale } from './faultRules';

/** Returns when the web system last wrote a device status, and whether that is too long ago. */
export function useStatusAge(): { isStale: boolean; checkedAt: string | null } {
  const home = useStaffHome().data;
  const now = useNow();
  return { isStale: home !== undefined && isStatusStale(home, now), checkedAt: home?.statusCheckedAt ?? null };
}

/** "Online" is grey while the status is stale, because stale data is never an all-clear. */
export function useOnlineTone(): Tone {
  return useStatusAge().isStale ? 'neutral' : 'ok';
}
