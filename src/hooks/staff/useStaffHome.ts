import { filterByArea } from '../../lib/areas';
import type { StaffHome } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';
import { useSessionStore } from '../useStores';

function selectOwnAreas(home: StaffHome, areaCodes: readonly string[]): StaffHome {
  return { ...home, faultyDevices: filterByArea(home.faultyDevices, areaCodes) };
}

export function useStaffHome(): Resource<StaffHome> {
  const updateUser = useSessionStore((state) => state.updateUser);
  return useStaffResource({
    key: ['home'],
    async request(client, init) {
      const result = await client.GET('/staff/home', init);
      // The session's areas date from its last token refresh. A response has the current ones; a cached one may not.
      if (result.data && !init.signal.aborted) updateUser({ areaCodes: result.data.areaCodes });
      return result;
    },
    select: selectOwnAreas,
  });
}
