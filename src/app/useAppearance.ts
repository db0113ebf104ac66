import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../hooks/useServices';
import { usePreferenceStore } from '../hooks/useStores';
import { THEMES, type ColorScheme } from '../theme';

/** Returns the user's colour scheme, and applies it to the parts of the screen that the platform draws. */
export function useAppearance(): ColorScheme {
  const { appearance } = useDevice();
  const preference = usePreferenceStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  useEffect(() => {
    appearance.setBackgroundColor(THEMES[scheme].colors.page);
  }, [appearance, scheme]);

  return scheme;
}
