import { filterByArea } from '../../lib/areas';
import type { SiteDetail, SiteStats, StatsRange } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';
import { useAreaCodes } from './useAreaCodes';

function selectOwnCameras(site: SiteDetail, areaCodes: readonly string[]): SiteDetail {
  return { ...site, cameras: filterByArea(site.cameras, areaCodes) };
}

/** Treats data of another area like the server's refusal. */
function useOwnAreaResource<Data extends { areaCode: string }>(resource: Resource<Data>): Resource<Data> {
  const areaCodes = useAreaCodes();
  const isOutsideArea = resource.data !== undefined && !areaCodes.includes(resource.data.areaCode);
  return isOutsideArea ? { ...resource, data: undefined, failure: 'outsideArea' } : resource;
}

export function useSiteDetail(id: string): Resource<SiteDetail> {
  return useOwnAreaResource(
    useStaffResource({
      key: ['site', id],
      request: (client, init) => client.GET('/sites/{id}', { ...init, params: { path: { id } } }),
      select: selectOwnCameras,
    }),
  );
}

export function useSiteStats(id: string, range: StatsRange): Resource<SiteStats> {
  return useOwnAreaResource(
    useStaffResource({
      key: ['stats', id, range],
      request: (client, init) =>
        client.GET('/sites/{id}/stats', { ...init, params: { path: { id }, query: { range } } }),
    }),
  );
}
