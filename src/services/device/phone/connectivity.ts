import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityAdapter } from '../connectivity';

export const phoneConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    // On iOS the default reachability probe polls a Google host, so it is disabled before the first subscription.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // isConnected is null until the platform knows the state.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
