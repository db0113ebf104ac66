import { createStorageDouble } from '../../../__integration__/support/doubles/storage';
import { loadClockStore } from '../clockStore';

const PHONE_TIME = Date.parse('2027-01-10T07:00:00Z');
const SERVER_TIME = Date.parse('2027-01-10T10:00:00Z');

beforeEach(() => jest.setSystemTime(PHONE_TIME));

it('follows the server when the phone clock is wrong', async () => {
  const store = await loadClockStore(createStorageDouble());

  store.getState().synchronizeClock(SERVER_TIME);

  expect(store.getState().now).toBe(SERVER_TIME);
});

it('applies the stored offset at a launch without a response', async () => {
  const storage = createStorageDouble();
  (await loadClockStore(storage)).getState().synchronizeClock(SERVER_TIME);

  expect((await loadClockStore(storage)).getState().now).toBe(SERVER_TIME);
});

it('ignores a difference that latency explains', async () => {
  const store = await loadClockStore(createStorageDouble());

  store.getState().synchronizeClock(PHONE_TIME - 9000);

  expect(store.getState().now).toBe(PHONE_TIME);
});
