import { useMemo } from 'react';

import { filterByArea } from '../../lib/areas';
import { normalizeText } from '../../lib/offlineSearch';
import type { Site, SystemType } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';

interface SitesOptions {
  systemType?: SystemType;
  searchText?: string;
  /** With `all`, sites of other areas are listed too, without their optional fields. */
  scope?: 'area' | 'all';
}

function useSitesQuery({ systemType, searchText, scope = 'area' }: SitesOptions, enabled = true): Resource<Site[]> {
  const query = { type: systemType, q: searchText, scope };
  return useStaffResource({
    key: ['sites', query],
    request: (client, init) => client.GET('/sites', { ...init, params: { query } }),
    select: scope === 'area' ? filterByArea<Site> : undefined,
    enabled,
    isSearch: searchText !== undefined,
  });
}

function searchCachedSites(sites: readonly Site[], searchText: string): Site[] {
  const normalizedText = normalizeText(searchText);
  return sites.filter(({ name, nameEn = '', roadNo }) =>
    [name, nameEn, roadNo].some((field) => normalizeText(field).includes(normalizedText)),
  );
}

/** Until the server answers a search, and when it cannot, the matches come from the whole list. */
export function useSites({ searchText = '', ...options }: SitesOptions = {}): Resource<Site[]> {
  const isSearching = searchText !== '';
  const list = useSitesQuery(options);
  const search = useSitesQuery({ ...options, searchText }, isSearching);

  const isAnswered = search.data !== undefined;
  const cachedMatches = useMemo(
    () => (isSearching && !isAnswered && list.data ? searchCachedSites(list.data, searchText) : []),
    [isSearching, isAnswered, list.data, searchText],
  );

  if (!isSearching) return list;
  // The server also matches road names, so no cached match does not mean that nothing matches.
  if (cachedMatches.length === 0) return search;
  return { ...search, data: cachedMatches, isLoading: false, fetchedAt: list.fetchedAt };
}
