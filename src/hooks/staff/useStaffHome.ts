import { useEffect } from 'react';

import { filterByArea } from '../../lib/areas';
import type { StaffHome } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';
import { useSessionStore } from '../useStores';

function selectOwnAreas(home: StaffHome, areaCodes: readonly string[]): StaffHome {
  return { ...home, faultyDevices: filterByArea(home.faultyDevices, areaCodes) };
}

export function useStaffHome(): Resource<StaffHome> {
  const resource = useStaffResource({
    key: ['home'],
    request: (client, init) => client.GET('/staff/home', init),
    select: selectOwnAreas,
  });

  // The session's areas date from its last token refresh; the response has the current ones.
  const currentAreaCodes = resource.data?.areaCodes;
  const setAreaCodes = useSessionStore((state) => state.setAreaCodes);
  useEffect(() => {
    if (currentAreaCodes) setAreaCodes(currentAreaCodes);
  }, [currentAreaCodes, setAreaCodes]);

  return resource;
}
