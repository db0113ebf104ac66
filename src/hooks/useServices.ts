import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import type { AppConfig } from '../lib/appConfig';
import type { ApiClient } from '../services/api/apiClient';
import type { DeviceAdapters } from '../services/device';
import type { ClockState } from '../stores/clockStore';
import type { PinState } from '../stores/pinStore';
import type { PreferenceState } from '../stores/preferenceStore';
import type { SessionState } from '../stores/sessionStore';

export interface Services {
  config: AppConfig;
  device: DeviceAdapters;
  apiClient: ApiClient;
  clockStore: StoreApi<ClockState>;
  pinStore: StoreApi<PinState>;
  preferenceStore: StoreApi<PreferenceState>;
  sessionStore: StoreApi<SessionState>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useDevice(): DeviceAdapters {
  return useServices().device;
}

export function useAppConfig(): AppConfig {
  return useServices().config;
}

export function useApiClient(): ApiClient {
  return useServices().apiClient;
}
