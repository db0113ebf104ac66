import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ToastHost } from '../components/ui';
import { ProvinceDirectoryContext, useProvinceDirectoryQuery } from '../hooks/useOverview';
import { usePreferenceStore } from '../hooks/useStores';
import { createI18n, type Language } from '../i18n';
import { RootNavigator } from '../navigation/RootNavigator';
import { ThemeProvider } from '../theme';
import { CrashBoundary } from './CrashBoundary';
import { useAppearance } from './useAppearance';
import { useDeviceEvents } from './useDeviceEvents';
import { useSessionEndedToast } from './useSessionEndedToast';

function usePreferredLanguage(): Language {
  const preference = usePreferenceStore((state) => state.language);
  const supportedLocale = useLocales().find(({ languageCode }) => languageCode === 'th' || languageCode === 'en');
  if (preference !== 'system') return preference;
  return supportedLocale?.languageCode === 'th' ? 'th' : 'en';
}

/** The part of the app that depends on the loaded services. */
export function AppShell(): ReactElement {
  const language = usePreferredLanguage();
  const scheme = useAppearance();
  const provinces = useProvinceDirectoryQuery();
  const i18n = useMemo(() => createI18n(language), [language]);
  useDeviceEvents();
  useSessionEndedToast(i18n.t);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme}>
        <ProvinceDirectoryContext value={provinces}>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
        </ProvinceDirectoryContext>
        <ToastHost />
      </ThemeProvider>
    </I18nextProvider>
  );
}
