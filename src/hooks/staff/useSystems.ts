import type { SystemSummary } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';

export function useSystems(): Resource<SystemSummary[]> {
  return useStaffResource({
    key: ['systems'],
    request: (client, init) => client.GET('/systems', init),
  });
}
