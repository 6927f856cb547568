import {Platform, TurboModuleRegistry} from 'react-native';
import {createICloudSyncStore} from './createICloudSyncStore';

const INSTALLATION_ID = '3b241101-e2bb-4255-8caf-4136c566a962';

// The library's JavaScript runs unchanged above these native methods.
const values = new Map<string, string>();
const nativeModule = {
  isCloudAvailable: jest.fn(),
  kvSync: async () => true,
  kvGetAllItems: async () => [...values].map(([key, value]) => ({key, value})),
  kvSetItem: async (key: string, value: string) => values.set(key, value),
  kvRemoveItem: async (key: string) => values.delete(key),
  onKVStoreChangedExternally: jest.fn().mockReturnValue({remove: () => {}}),
};
const loadLibrary = jest.fn(async () =>
  jest.requireActual('react-native-cloud-storage'),
);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
  nativeModule.isCloudAvailable.mockResolvedValue(true);
  values.clear();
  loadLibrary.mockClear();
});

test('creating the store does not load the library', () => {
  createICloudSyncStore(loadLibrary);
  expect(loadLibrary).not.toHaveBeenCalled();
});

test('only snapshots that were written and not deleted are read', async () => {
  const store = createICloudSyncStore(loadLibrary);
  values.set('unrelated', 'value');
  await store.writeSnapshot(INSTALLATION_ID, '{}');
  await store.writeSnapshot('stale', '{}');
  await store.deleteSnapshot('stale');
  expect(await store.readSnapshots()).toEqual(
    new Map([[INSTALLATION_ID, '{}']]),
  );
});

test('a signed-out account refuses a write', async () => {
  nativeModule.isCloudAvailable.mockResolvedValue(false);
  await expect(
    createICloudSyncStore(loadLibrary).writeSnapshot(INSTALLATION_ID, '{}'),
  ).rejects.toMatchObject({failure: 'signedOut'});
  expect(values.size).toBe(0);
});

test('a write above the quota fails with quotaExceeded', async () => {
  const text = 'x'.repeat(1024 * 1024);
  await expect(
    createICloudSyncStore(loadLibrary).writeSnapshot(INSTALLATION_ID, text),
  ).rejects.toMatchObject({failure: 'quotaExceeded'});
});

test('an account change reaches the listener', async () => {
  const listener = jest.fn();
  createICloudSyncStore(loadLibrary).onChange(listener);
  await loadLibrary();
  const [emitEvent] = nativeModule.onKVStoreChangedExternally.mock.lastCall;
  emitEvent({reason: 'account_change', changedKeys: []});
  expect(listener).toHaveBeenCalledWith('accountChanged');
});
