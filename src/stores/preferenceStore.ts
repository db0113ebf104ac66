import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Language } from '../i18n';
import type { MapRegion } from '../lib/region';
import type { Layer } from '../services/api/types';
import type { StorageAdapter } from '../services/device/storage';
import type { ColorScheme } from '../theme';
import { createPersistOptions } from './persistOptions';

interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  mapLayer: Layer;
  mapRegion: MapRegion | null;
  cameraWallSize: 4 | 9;
}

export interface PreferenceState extends Preferences {
  setPreferences(changes: Partial<Preferences>): void;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  mapLayer: 'flood',
  mapRegion: null,
  cameraWallSize: 4,
};

export async function loadPreferenceStore(storage: StorageAdapter): Promise<StoreApi<PreferenceState>> {
  const store = createStore<PreferenceState>()(
    persist(
      (set) => ({ ...DEFAULT_PREFERENCES, setPreferences: (changes) => set(changes) }),
      createPersistOptions(storage, 'preferences', (state: PreferenceState) => state),
    ),
  );
  await store.persist.rehydrate();
  return store;
}
