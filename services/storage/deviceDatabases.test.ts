import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { createFakeKeyValueStore } from '@/dev/fakes/fakeKeyValueStore';

import { createDatabaseOpener } from './deviceDatabases';

jest.mock('@/assets/generated/bundledAssets', () => ({
  CONTENT_DATABASE_ASSET: 1,
  CONTENT_VERSION: 'version',
}));
jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: jest.fn(async () => undefined),
  importDatabaseFromAssetAsync: jest.fn(async () => undefined),
  openDatabaseAsync: jest.fn(async () => ({})),
}));

beforeEach(() => jest.clearAllMocks());

test('opens one unshared connection to each file, however often the app mounts', async () => {
  const openDatabases = createDatabaseOpener(createFakeKeyValueStore());

  await Promise.all([openDatabases(), openDatabases()]);
  await openDatabases();

  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
    ['content.db', { useNewConnection: true }],
    ['progress.db', { useNewConnection: true }],
  ]);
});

test('repeats a failed content import on the next call', async () => {
  const openDatabases = createDatabaseOpener(createFakeKeyValueStore());
  jest.mocked(importDatabaseFromAssetAsync).mockRejectedValueOnce(new Error('Disk full'));

  await expect(openDatabases()).rejects.toThrow('Disk full');
  await openDatabases();

  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(2);
});

test('does not import a content version that an earlier launch installed', async () => {
  const keyValueStore = createFakeKeyValueStore();

  await createDatabaseOpener(keyValueStore)();
  await createDatabaseOpener(keyValueStore)();

  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
});
