import { describeLastSync, describeSyncStatus, type SyncStatus } from './syncStatus';

const SYNCED: SyncStatus = {
  isSyncing: false,
  failure: null,
  lastSyncedAt: 1,
  pendingCount: 0,
  rejectedCount: 0,
};

test.each<[Partial<SyncStatus>, string]>([
  [{}, 'Progress backed up'],
  [{ isSyncing: true, pendingCount: 2 }, 'Syncing…'],
  [{ pendingCount: 1 }, '1 change waiting'],
  [{ pendingCount: 2, failure: 'offline' }, '2 changes waiting'],
  [{ failure: 'offline' }, "Couldn't sync"],
  [{ rejectedCount: 1 }, "Couldn't sync"],
  [{ lastSyncedAt: null }, 'Waiting to sync'],
])('describes %j as "%s"', (changes, expected) => {
  expect(describeSyncStatus({ ...SYNCED, ...changes })).toBe(expected);
});

test('gives the date of the last sync only if it was not today', () => {
  const syncedAt = new Date(2027, 0, 10, 14, 5).getTime();
  const nextDay = new Date(2027, 0, 11, 0, 1).getTime();
  expect(describeLastSync(syncedAt, syncedAt)).toBe('Last synced today at 14:05');
  expect(describeLastSync(syncedAt, nextDay)).toBe('Last synced 10 Jan 2027, 14:05');
});
