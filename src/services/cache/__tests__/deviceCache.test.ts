import { QueryClient } from '@tanstack/react-query';
import { createStorageDouble } from '../../../../__integration__/support/doubles/storage';
import { createFloodPoint } from '../../../../__integration__/support/fixtures';
import { createDeviceCache } from '../deviceCache';
import { NATIONAL_FLOOD_KEY, queryKeys } from '../queryKeys';
import { MAX_ENTRY_BYTES, MAX_RESPONSE_AGE_MS, MAX_TOTAL_BYTES } from '../responseStorage';

const NOW = Date.parse('2027-01-10T10:00:00Z');
const FLOODS = [createFloodPoint({ id: 'a', province: 'TH-14' }), createFloodPoint({ id: 'b', province: 'TH-15' })];
const STAFF_KEY = queryKeys.staffResource('user-1', ['cameras']);

const waitForWrites = () => jest.advanceTimersByTimeAsync(0);

async function openCache(storage, now = NOW) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = createDeviceCache(storage, queryClient, () => undefined);
  await cache.restoreQueries(now);
  return {
    cache,
    queryClient,
    getValue: (queryKey) => queryClient.getQueryData(queryKey)?.value,
    async receiveValue(queryKey, value) {
      await queryClient.fetchQuery({ queryKey, queryFn: () => ({ value, etag: null, fetchedAt: now }) });
      await waitForWrites();
    },
  };
}

async function fillCache(openedCache, entryCount) {
  for (let index = 0; index < entryCount; index += 1) {
    await openedCache.receiveValue(queryKeys.point(`large-${index}`), 'x'.repeat(600_000));
  }
}

let storage;
let firstLaunch;

beforeEach(async () => {
  storage = createStorageDouble();
  firstLaunch = await openCache(storage);
});

describe('responses', () => {
  it('are restored at the next launch', async () => {
    await firstLaunch.receiveValue(queryKeys.point('a'), FLOODS[0]);

    expect((await openCache(storage)).getValue(queryKeys.point('a'))).toEqual(FLOODS[0]);
  });

  it('are dropped after 7 days', async () => {
    await firstLaunch.receiveValue(queryKeys.point('a'), FLOODS[0]);

    await openCache(storage, NOW + MAX_RESPONSE_AGE_MS);

    expect(storage.entries.size).toBe(0);
  });

  it('stay in memory only when over the entry limit in UTF-8 bytes', async () => {
    const thaiText = 'ก'.repeat(MAX_ENTRY_BYTES / 2);

    await firstLaunch.receiveValue(queryKeys.point('a'), thaiText);

    expect([firstLaunch.getValue(queryKeys.point('a')) === thaiText, storage.entries.size]).toEqual([true, 0]);
  });

  it('stay within the total budget across launches', async () => {
    await fillCache(firstLaunch, 4);

    await (await openCache(storage)).receiveValue(queryKeys.point('next'), 'x'.repeat(600_000));

    expect(storage.countUsedBytes()).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });

  it('are evicted oldest first', async () => {
    await fillCache(firstLaunch, 5);

    const { getValue } = await openCache(storage);

    const isRestored = (index) => getValue(queryKeys.point(`large-${index}`)) !== undefined;
    expect([0, 1, 4].map(isRestored)).toEqual([false, true, true]);
  });

  it.each([
    ['not JSON', '{"queryKey":'],
    ['JSON of another shape', '{}'],
    ['too large to read', 'x'.repeat(2_100_000)],
  ])('are a miss when the entry is %s', async (_description, damagedText) => {
    await firstLaunch.receiveValue(queryKeys.point('a'), FLOODS[0]);
    await firstLaunch.receiveValue(queryKeys.point('b'), FLOODS[1]);
    storage.entries.set([...storage.entries.keys()][0], damagedText);

    const { getValue } = await openCache(storage);

    expect([getValue(queryKeys.point('a')), getValue(queryKeys.point('b'))]).toEqual([undefined, FLOODS[1]]);
  });
});

describe('stored floods', () => {
  it('are never evicted and never expire', async () => {
    await firstLaunch.receiveValue(NATIONAL_FLOOD_KEY, FLOODS);
    await fillCache(firstLaunch, 10);

    expect((await openCache(storage, NOW + 2 * MAX_RESPONSE_AGE_MS)).getValue(NATIONAL_FLOOD_KEY)).toEqual(FLOODS);
  });

  it('are restored when the whole layer exceeds the largest readable row', async () => {
    const points = Array.from({ length: 6000 }, (_, index) =>
      createFloodPoint({ id: `flood-${index}`, province: `TH-${10 + (index % 20)}` }),
    );
    await firstLaunch.receiveValue(NATIONAL_FLOOD_KEY, points);

    expect((await openCache(storage)).getValue(NATIONAL_FLOOD_KEY)).toHaveLength(6000);
  });

  it('are a miss as a whole when one province is damaged', async () => {
    await firstLaunch.receiveValue(NATIONAL_FLOOD_KEY, FLOODS);
    storage.entries.set('floods.v1:TH-15', '[{"id"');

    expect((await openCache(storage)).getValue(NATIONAL_FLOOD_KEY)).toBeUndefined();
  });

  it('are not confirmed by a write that failed for one province', async () => {
    await firstLaunch.receiveValue(NATIONAL_FLOOD_KEY, FLOODS);
    const secondLaunch = await openCache(storage, NOW + 1000);
    storage.setItems = async (entries) => {
      const writableEntries = entries.filter(([key]) => key !== 'floods.v1:TH-15');
      writableEntries.forEach(([key, value]) => storage.entries.set(key, value));
      if (writableEntries.length < entries.length) throw new Error('Failed to write value');
    };

    await secondLaunch.receiveValue(NATIONAL_FLOOD_KEY, [FLOODS[0], { ...FLOODS[1], status: 'ok' }]);

    expect((await openCache(storage)).queryClient.getQueryData(NATIONAL_FLOOD_KEY).fetchedAt).toBe(NOW);
  });

  it('displace responses when the storage is full', async () => {
    await fillCache(firstLaunch, 1);
    storage.limits.totalBytes = storage.countUsedBytes();

    await firstLaunch.receiveValue(NATIONAL_FLOOD_KEY, FLOODS);

    expect((await openCache(storage)).getValue(NATIONAL_FLOOD_KEY)).toEqual(FLOODS);
  });
});

describe('staff data', () => {
  it('is stored without media URLs', async () => {
    const camera = { id: 'camera-1', streamUrl: '/media/1?token=secret', lastImageUrl: '/media/2?token=secret' };

    await firstLaunch.receiveValue(STAFF_KEY, [camera]);

    expect((await openCache(storage)).getValue(STAFF_KEY)).toEqual([
      { id: 'camera-1', streamUrl: null, lastImageUrl: null },
    ]);
  });

  it('is removed from storage while public data stays', async () => {
    await firstLaunch.receiveValue(STAFF_KEY, ['camera']);
    await firstLaunch.receiveValue(queryKeys.point('a'), FLOODS[0]);

    await firstLaunch.cache.removeStaffData();

    const { getValue } = await openCache(storage);
    expect([getValue(STAFF_KEY), getValue(queryKeys.point('a'))]).toEqual([undefined, FLOODS[0]]);
  });

  it('is not stored when its response arrives after the removal', async () => {
    let deliverResponse;
    const response = new Promise((resolve) => (deliverResponse = resolve));
    void firstLaunch.queryClient.prefetchQuery({ queryKey: STAFF_KEY, queryFn: () => response });
    await firstLaunch.cache.removeStaffData();

    deliverResponse({ value: ['camera'], etag: null, fetchedAt: NOW });
    await waitForWrites();

    expect([firstLaunch.getValue(STAFF_KEY), storage.entries.size]).toEqual([undefined, 0]);
  });
});
