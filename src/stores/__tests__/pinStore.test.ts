import { createStorageDouble } from '../../../__integration__/support/doubles/storage';
import { createFloodPoint, createPoint } from '../../../__integration__/support/fixtures';
import { loadPinStore, PIN_LIMIT } from '../pinStore';

let storage;
let store;

const loadStore = () =>
  loadPinStore({ storage, freeStorage: () => storage.removeItems(['cached response']), getFetchTime: () => 1000 });
const listPinnedIds = ({ getState }) => getState().pins.map((pin) => pin.pointId);
const addPins = (...ids) => Promise.all(ids.map((id) => store.getState().addPin(createPoint({ id }))));

beforeEach(async () => {
  storage = createStorageDouble();
  store = await loadStore();
});

it('restores a pin with its point at the next launch', async () => {
  const point = createFloodPoint();
  await store.getState().addPin(point);

  expect((await loadStore()).getState().pins).toMatchObject([{ pointId: point.id, layer: 'flood', point }]);
});

it('opens a pin stored in format version 1', async () => {
  const pin = {
    pointId: 'flood-1',
    layer: 'flood',
    createdAt: '2027-01-10T10:00:00.000Z',
    point: createPoint(),
    isAvailable: true,
    fetchedAt: 1000,
  };
  storage.entries.set('pin.v1:flood-1', JSON.stringify(pin));

  expect((await loadStore()).getState().pins).toEqual([pin]);
});

it('refuses the pin after the limit, also when added concurrently', async () => {
  const results = await addPins(...Array.from({ length: PIN_LIMIT + 1 }, (_, index) => `point-${index}`));

  expect([results.at(-1), store.getState().pins.length]).toEqual(['limitReached', PIN_LIMIT]);
});

it('pins a point once', async () => {
  await addPins('a', 'a');

  expect(listPinnedIds(store)).toEqual(['a']);
});

it('saves a pin when cached responses fill the storage', async () => {
  storage.entries.set('cached response', 'x'.repeat(storage.limits.totalBytes));

  await addPins('a');

  expect(listPinnedIds(await loadStore())).toEqual(['a']);
});

it('reports a failed save and shows no pin', async () => {
  storage.limits.totalBytes = 0;

  expect([await addPins('a'), listPinnedIds(store)]).toEqual([['saveFailed'], []]);
});

it('keeps the pin when its removal fails', async () => {
  await addPins('a');
  storage.removeItems = () => Promise.reject(new Error('disk I/O error'));

  expect([await store.getState().removePin('a'), listPinnedIds(store)]).toEqual([false, ['a']]);
});

it('loses no pin to a launch that could not read the storage', async () => {
  await addPins('a');
  jest.spyOn(storage, 'listKeys').mockRejectedValueOnce(new Error('database is locked'));
  store = await loadStore();

  await addPins('b');

  expect(listPinnedIds(await loadStore()).sort()).toEqual(['a', 'b']);
});

it('restores a removed pin to its position', async () => {
  const createPin = (pointId, createdAt) => ({ pointId, createdAt, point: createPoint({ id: pointId }) });
  const pins = [createPin('c', '2027-01-03'), createPin('b', '2027-01-02'), createPin('a', '2027-01-01')];
  await Promise.all(pins.map(store.getState().restorePin));
  await store.getState().removePin('b');

  await store.getState().restorePin(pins[1]);

  expect(listPinnedIds(store)).toEqual(['c', 'b', 'a']);
});

it('marks only a requested pin that the response lacks as unavailable', async () => {
  await addPins('returned', 'missing', 'notRequested');

  store.getState().updatePins(['returned', 'missing'], [createPoint({ id: 'returned' })], 2000);

  expect(store.getState().pins.filter((pin) => !pin.isAvailable)).toMatchObject([{ pointId: 'missing' }]);
});

it('does not bring back a pin that was removed while its request was in flight', async () => {
  await addPins('a');
  await store.getState().removePin('a');

  store.getState().updatePins(['a'], [createPoint({ id: 'a' })], 2000);

  expect(listPinnedIds(await loadStore())).toEqual([]);
});
