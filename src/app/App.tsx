import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, type Services } from '../hooks/useServices';
import type { AppConfig } from '../lib/appConfig';
import type { DeviceAdapters } from '../services/device';
import { FONT_ASSETS } from '../theme';
import { AppShell } from './AppShell';
import { loadServices } from './loadServices';
import { createQueryClient } from './queryClient';

interface AppProps {
  config: AppConfig;
  device: DeviceAdapters;
}

export function App({ config, device }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = services !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadServices({ config, device, queryClient }).then(setServices);
    return () => queryClient.clear();
  }, [config, device, queryClient]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <AppShell />
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
