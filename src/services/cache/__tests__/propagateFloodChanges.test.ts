import { QueryClient } from '@tanstack/react-query';
import { createFloodPoint } from '../../../../__integration__/support/fixtures';
import { propagateFloodChanges } from '../propagateFloodChanges';
import { NATIONAL_FLOOD_KEY, queryKeys } from '../queryKeys';

const CACHED_AT = 1000;
const DRY_POINT = createFloodPoint({}, { level: 'normal', passable: true, waterCm: 0 });
const FLOODED_POINT = createFloodPoint({}, { level: 'flooded', passable: true });

function createCache(queryKey, value) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, { value, etag: '"v1"', fetchedAt: CACHED_AT });
  return queryClient;
}

it.each([
  ['a list', NATIONAL_FLOOD_KEY, (point) => [point]],
  ['a single point', queryKeys.point(DRY_POINT.id), (point) => point],
  ['search results', queryKeys.search('bang'), (point) => ({ roads: [], provinces: [], places: [point] })],
])('writes a changed status into %s and drops the ETag', (_description, queryKey, createValue) => {
  const queryClient = createCache(queryKey, createValue(DRY_POINT));

  propagateFloodChanges(queryClient, { points: [FLOODED_POINT], fetchedAt: CACHED_AT + 1 });

  const expected = { value: createValue(FLOODED_POINT), etag: null, fetchedAt: CACHED_AT };
  expect(queryClient.getQueryData(queryKey)).toEqual(expected);
});

it('writes a change of passability within one status', () => {
  const queryClient = createCache(NATIONAL_FLOOD_KEY, [FLOODED_POINT]);
  const points = [createFloodPoint({}, { level: 'flooded', passable: false })];

  expect(propagateFloodChanges(queryClient, { points, fetchedAt: CACHED_AT + 1 })).toHaveLength(1);
});

it('leaves a newer response alone', () => {
  const queryClient = createCache(NATIONAL_FLOOD_KEY, [FLOODED_POINT]);

  expect(propagateFloodChanges(queryClient, { points: [DRY_POINT], fetchedAt: CACHED_AT - 1 })).toEqual([]);
});

it('rewrites no response for a change of depth alone', () => {
  const queryClient = createCache(NATIONAL_FLOOD_KEY, [FLOODED_POINT]);
  const points = [createFloodPoint({}, { level: 'flooded', passable: true, waterCm: 50 })];

  expect(propagateFloodChanges(queryClient, { points, fetchedAt: CACHED_AT + 1 })).toEqual([]);
});

it("keeps a query's failure", async () => {
  const queryClient = createCache(NATIONAL_FLOOD_KEY, [DRY_POINT]);
  await queryClient.prefetchQuery({ queryKey: NATIONAL_FLOOD_KEY, queryFn: () => Promise.reject(new Error('503')) });

  propagateFloodChanges(queryClient, { points: [FLOODED_POINT], fetchedAt: CACHED_AT + 1 });

  expect(queryClient.getQueryState(NATIONAL_FLOOD_KEY).status).toBe('error');
});
