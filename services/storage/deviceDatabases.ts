import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { CONTENT_DATABASE_ASSET, CONTENT_VERSION } from '@/assets/generated/bundledAssets';
import { createSqlDatabase, type SqlDatabase } from '@/database/sqlDatabase';

import type { KeyValueStore } from './keyValueStore';

const CONTENT_DATABASE_NAME = 'content.db';
const PROGRESS_DATABASE_NAME = 'progress.db';
const INSTALLED_VERSION_KEY = 'installedContentVersion';

export interface Databases {
  content: SqlDatabase;
  progress: SqlDatabase;
}

/**
 * Returns a function that opens the databases on its first call, and shares them with later calls.
 * Android mounts the app again in the same runtime when it recreates the activity, as after a
 * change of font size, and writes from two connections to one file would fail with SQLITE_BUSY.
 */
export function createDatabaseOpener(keyValueStore: KeyValueStore): () => Promise<Databases> {
  let databases: Promise<Databases> | undefined;
  return () =>
    (databases ??= openDatabases(keyValueStore).catch((error: unknown) => {
      databases = undefined;
      throw error;
    }));
}

async function openDatabases(keyValueStore: KeyValueStore): Promise<Databases> {
  await installContent(keyValueStore);
  const content = await openDatabase(CONTENT_DATABASE_NAME);
  const progress = await openDatabase(PROGRESS_DATABASE_NAME);
  return { content, progress };
}

/** Records the version last, so that an interrupted copy is repeated at the next launch. */
async function installContent(keyValueStore: KeyValueStore): Promise<void> {
  if ((await keyValueStore.getItem(INSTALLED_VERSION_KEY)) === CONTENT_VERSION) return;

  // On iOS `forceOverwrite` can leave the old file in place. Deleting rejects on a first launch.
  await deleteDatabaseAsync(CONTENT_DATABASE_NAME).catch(() => undefined);
  await importDatabaseFromAssetAsync(CONTENT_DATABASE_NAME, {
    assetId: CONTENT_DATABASE_ASSET,
    forceOverwrite: true,
  });
  await keyValueStore.setItem(INSTALLED_VERSION_KEY, CONTENT_VERSION);
}

async function openDatabase(name: string): Promise<SqlDatabase> {
  // Android closes a cached connection as soon as any one of its JavaScript objects is collected.
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  return createSqlDatabase({
    execute: (sql) => connection.execAsync(sql),
    async run(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  });
}
