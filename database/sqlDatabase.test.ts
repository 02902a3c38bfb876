import { openNodeDatabase } from '@/dev/testing/openNodeDatabase';

import { type SqlDatabase, type SqlExecutor } from './sqlDatabase';

let database: SqlDatabase;

beforeEach(async () => {
  database = openNodeDatabase();
  await database.execute('CREATE TABLE notes (text TEXT)');
});

async function insertAndFail(transaction: SqlExecutor) {
  await transaction.run('INSERT INTO notes VALUES (?)', ['rolled back']);
  throw new Error('Work failed');
}

test('rolls back a transaction whose work fails', async () => {
  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('Work failed');
  expect(await database.getAll('SELECT text FROM notes')).toEqual([]);
});

test('keeps a statement that was issued during a transaction that fails', async () => {
  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.run('INSERT INTO notes VALUES (?)', ['kept']),
  ]);
  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('reports a full disk as the cause, and keeps earlier rows', async () => {
  await database.run('INSERT INTO notes VALUES (?)', ['kept']);
  await database.execute('PRAGMA max_page_count = 2');
  const write = database.runTransaction((transaction) =>
    transaction.run('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
  );
  await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
