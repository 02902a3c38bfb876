import { initialMigration } from './001-initial';
import { syncStateMigration } from './002-sync-state';
import { reviewCardsMigration } from './003-review-cards';

/** Append only: SQLite's `user_version` counts how many of these a device has applied. */
export const MIGRATIONS = [initialMigration, syncStateMigration, reviewCardsMigration];
