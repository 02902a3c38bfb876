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

export async function openDeviceDatabases(keyValueStore: KeyValueStore): Promise<Databases> {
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
  const connection = await openDatabaseAsync(name);
  return createSqlDatabase({
    execute: (sql) => connection.execAsync(sql),
    async run(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  });
}
