import type { Site, SiteStatus } from '../../services/api/types';

export interface SiteFilter {
  status: SiteStatus | 'all';
  roadNo: string | null;
  province: string | null;
}

export const EMPTY_SITE_FILTER: SiteFilter = { status: 'all', roadNo: null, province: null };

export function filterSites(sites: readonly Site[], { status, roadNo, province }: SiteFilter): Site[] {
  return sites.filter(
    (site) =>
      (status === 'all' || site.status === status) &&
      (roadNo === null || site.roadNo === roadNo) &&
      (province === null || site.province === province),
  );
}

/** Keeps the order within each status. */
export function sortFaultyFirst(sites: readonly Site[]): Site[] {
  return [...sites.filter((site) => site.status === 'faulty'), ...sites.filter((site) => site.status === 'online')];
}
