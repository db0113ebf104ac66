import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { AppearanceAdapter } from '../appearance';

export const phoneAppearance: AppearanceAdapter = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  // The call rejects on Android while there is no activity.
  setBackgroundColor: (color) => void setBackgroundColorAsync(color).catch(() => undefined),
};
