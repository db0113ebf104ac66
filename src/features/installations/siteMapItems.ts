import type { Severity } from '../../lib/severity';
import type { Site } from '../../services/api/types';
import type { MapItem } from '../map/mapItem';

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
