import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { showToast } from '../components/ui';
import { ServicesContext, type Services } from '../hooks/useServices';
import { createI18n } from '../i18n';
import type { AppConfig } from '../lib/appConfig';
import type { DeviceAdapters } from '../services/device';
import { FONT_ASSETS } from '../theme';
import { AppShell } from './AppShell';
import { loadServices } from './loadServices';
import { createQueryClient } from './queryClient';

const SESSION_ENDED_TOAST_MS = 8000;

interface AppProps {
  config: AppConfig;
  device: DeviceAdapters;
}

export function App({ config, device }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => createI18n('th'));
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = services !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const onSessionExpired = (): void =>
      showToast({ message: i18n.t('common.sessionEnded'), tone: 'warning', durationMs: SESSION_ENDED_TOAST_MS });
    void loadServices({ config, device, queryClient, onSessionExpired }).then(setServices);
    return () => queryClient.clear();
  }, [config, device, queryClient, i18n]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <AppShell i18n={i18n} />
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
