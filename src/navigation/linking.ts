import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { StackParamList } from '../lib/routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['kilopost://'],
  // The default drops a link that takes over 150 ms to read, as it can during a slow phone's launch.
  getInitialURL: () => Linking.getInitialURL().catch(() => null),
  config: {
    // Puts the tabs under a linked screen, so that Back leads to Home.
    initialRouteName: 'Tabs',
    screens: { PointDetail: 'points/:pointId', Road: 'roads/:roadNo' },
  },
};
