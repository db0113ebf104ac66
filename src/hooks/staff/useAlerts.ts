import { filterByArea } from '../../lib/areas';
import type { CameraAlert } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';
import { useIsStaffMode } from '../useStores';

/** One alert per offline camera, in the server's order: most urgent first. */
export function useAlerts(): Resource<CameraAlert[]> {
  return useStaffResource({
    key: ['alerts'],
    request: (client, init) => client.GET('/alerts', init),
    enabled: useIsStaffMode(),
    select: filterByArea<CameraAlert>,
  });
}

export function useAlertCount(): number {
  return useAlerts().data?.length ?? 0;
}
