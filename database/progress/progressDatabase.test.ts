import { openNodeDatabase } from '@/dev/testing/openNodeDatabase';

import { createMarkRepository } from './markRepository';
import { openProgressDatabase } from './progressDatabase';

test('keeps its rows when it is opened again', async () => {
  const database = openNodeDatabase();
  await createMarkRepository(await openProgressDatabase(database)).setMark(
    'bookmark',
    'a',
    true,
    1,
  );
  const marks = createMarkRepository(await openProgressDatabase(database));
  expect(await marks.getMarkedIds('bookmark')).toEqual(new Set(['a']));
});

test("refuses a later release's database", async () => {
  const database = openNodeDatabase();
  await database.execute('PRAGMA user_version = 99');
  await expect(openProgressDatabase(database)).rejects.toThrow('has version 99');
});

test('a later edit has a later updatedAt, even when the clock goes back', async () => {
  const database = await openProgressDatabase(openNodeDatabase());
  const marks = createMarkRepository(database);
  await marks.setMark('bookmark', 'a', true, 5000);
  await marks.setMark('bookmark', 'a', false, 1000);
  expect(await database.getAll('SELECT updated_at FROM marks')).toEqual([{ updated_at: 5001 }]);
});
