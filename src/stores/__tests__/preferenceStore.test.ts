import { createStorageDouble } from '../../../__integration__/support/doubles/storage';
import { loadPreferenceStore } from '../preferenceStore';

it('restores a changed preference at the next launch', async () => {
  const storage = createStorageDouble();
  (await loadPreferenceStore(storage)).getState().setPreferences({ theme: 'dark' });

  expect((await loadPreferenceStore(storage)).getState().theme).toBe('dark');
});

it('opens preferences stored in format version 1', async () => {
  const storage = createStorageDouble();
  const state = { language: 'th', theme: 'light', mapLayer: 'air', mapRegion: null, cameraWallSize: 9 };
  storage.entries.set('preferences', JSON.stringify({ state, version: 1 }));

  expect((await loadPreferenceStore(storage)).getState()).toMatchObject(state);
});

it('follows the phone when the stored preferences are damaged', async () => {
  const storage = createStorageDouble();
  storage.entries.set('preferences', '{"state":');

  expect((await loadPreferenceStore(storage)).getState()).toMatchObject({ language: 'system', theme: 'system' });
});
