import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../lib/routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['kilopost://'],
  config: {
    // Puts the tabs under a linked screen, so that Back leads to Home.
    initialRouteName: 'Tabs',
    screens: { PointDetail: 'points/:pointId', Road: 'roads/:roadNo' },
  },
};
