import { countByKey } from '../../lib/countByKey';
import type { Severity } from '../../lib/severity';
import type { Site } from '../../services/api/types';
import type { MapItem } from '../map/mapItem';

const MAX_ROAD_CHOICE_COUNT = 20;

export interface SiteMapItem extends MapItem {
  site: Site;
}

/**
 * The list of every area has no English names or device counts, so a site that is also in
 * `ownSites` takes them from there.
 */
export function createSiteMapItems(
  sites: readonly Site[],
  ownSites: readonly Site[],
  isStatusStale: boolean,
): SiteMapItem[] {
  const ownSitesById = new Map(ownSites.map((site) => [site.id, site]));
  const onlineSeverity: Severity = isStatusStale ? 'unknown' : 'ok';
  return sites.map((site) => ({
    id: site.id,
    lat: site.lat,
    lng: site.lng,
    severity: site.status === 'faulty' ? 'fault' : onlineSeverity,
    site: { ...ownSitesById.get(site.id), ...site },
  }));
}

/** Lists the roads of `sites` with a province of each, those with the most sites first. */
export function listRoadChoices(sites: readonly Site[]): { roadNo: string; province: string }[] {
  return countByKey(sites, (site) => site.roadNo)
    .slice(0, MAX_ROAD_CHOICE_COUNT)
    .flatMap(({ key }) => sites.find((site) => site.roadNo === key) ?? [])
    .map(({ roadNo, province }) => ({ roadNo, province }));
}
