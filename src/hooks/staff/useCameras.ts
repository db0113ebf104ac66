import { useMemo } from 'react';

import { filterByArea } from '../../lib/areas';
import { normalizeText } from '../../lib/offlineSearch';
import type { Camera } from '../../services/api/types';
import type { Resource } from '../useResource';
import { useStaffResource } from '../useStaffResource';

interface CameraResources {
  /** Every camera of the account's areas. */
  all: Resource<Camera[]>;
  matches: Resource<Camera[]>;
}

function useCamerasQuery(road: string | undefined, enabled: boolean): Resource<Camera[]> {
  return useStaffResource({
    key: ['cameras', road ?? null],
    request: (client, init) => client.GET('/cameras', { ...init, params: { query: { road } } }),
    select: filterByArea<Camera>,
    enabled,
    isSearch: road !== undefined,
  });
}

function matchRoadNumber(cameras: readonly Camera[], searchText: string): { cameras: Camera[]; isExact: boolean } {
  const normalizedText = normalizeText(searchText);
  const partialMatches = cameras.filter(({ roadNo }) => normalizeText(roadNo).includes(normalizedText));
  const exactMatches = partialMatches.filter(({ roadNo }) => normalizeText(roadNo) === normalizedText);
  return exactMatches.length > 0
    ? { cameras: exactMatches, isExact: true }
    : { cameras: partialMatches, isExact: false };
}

/**
 * A whole road number selects that road without a request. Other text goes to the server, which also matches road
 * names; until it answers, and when it cannot, the matches by road number stand in.
 */
export function useCameras(searchText = ''): CameraResources {
  const all = useCamerasQuery(undefined, true);
  const localMatch = useMemo(
    () => (searchText !== '' && all.data ? matchRoadNumber(all.data, searchText) : null),
    [all.data, searchText],
  );
  const needsServer = searchText !== '' && !localMatch?.isExact;
  const search = useCamerasQuery(searchText, needsServer);

  if (searchText === '') return { all, matches: all };
  if (search.data === undefined && localMatch?.cameras.length) {
    return { all, matches: { ...all, data: localMatch.cameras } };
  }
  return { all, matches: search };
}
