import { useSessionStore } from '../useStores';

const NO_AREA_CODES: readonly string[] = [];

export function useAreaCodes(): readonly string[] {
  return useSessionStore((state) => state.user?.areaCodes ?? NO_AREA_CODES);
}
