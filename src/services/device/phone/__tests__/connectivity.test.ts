import { DeviceEventEmitter, NativeModules } from 'react-native';

// iOS reports no isInternetReachable, which is what starts the library's probe.
const CONNECTED_STATE = { type: 'wifi', isConnected: true, details: {} };

Object.assign(NativeModules.RNCNetInfo, { configure: jest.fn(), getCurrentState: async () => CONNECTED_STATE });
const { phoneConnectivity } = jest.requireActual('../connectivity');

async function subscribeListener() {
  const listener = jest.fn();
  phoneConnectivity.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

it('sends no reachability probe', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  await subscribeListener();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it('reports online from isConnected alone', async () => {
  expect(await subscribeListener()).toHaveBeenLastCalledWith(true);
});

it.each([
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', async (isConnected, expectedIsOnline) => {
  const listener = await subscribeListener();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected, details: null });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
