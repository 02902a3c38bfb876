import { initialMigration } from './001-initial';
import { syncStateMigration } from './002-sync-state';

/** Append only: SQLite's `user_version` counts how many of these a device has applied. */
export const MIGRATIONS = [initialMigration, syncStateMigration];
