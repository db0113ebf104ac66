import { TurboModuleRegistry } from 'react-native';

// Replaces only the native module, so that the library's own argument checks run.
function createNativeModule() {
  const entries = new Map();
  return {
    getAllKeys: (callback) => callback(null, [...entries.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, entries.get(key) ?? null]),
      ),
    multiSet(pairs, callback) {
      pairs.forEach(([key, value]) => entries.set(key, value));
      callback(null);
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => entries.delete(key));
      callback(null);
    },
  };
}

jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(createNativeModule());
const { phoneStorage } = jest.requireActual('../storage');

it('reads what it wrote', async () => {
  await phoneStorage.setItems([['road', 'อย.4005']]);

  expect(await phoneStorage.getItem('road')).toBe('อย.4005');
});

it('does not list a removed key', async () => {
  await phoneStorage.setItems([['removed', 'value']]);

  await phoneStorage.removeItems(['removed']);

  expect(await phoneStorage.listKeys()).not.toContain('removed');
});

it('accepts empty batches', async () => {
  await expect(Promise.all([phoneStorage.setItems([]), phoneStorage.removeItems([])])).resolves.toHaveLength(2);
});
