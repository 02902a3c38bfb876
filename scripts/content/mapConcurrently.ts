import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

/** Runs one task for each processor at a time, which bounds open files and decoded images. */
export function mapConcurrently<Item, Result>(
  items: Item[],
  task: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(availableParallelism());
  return Promise.all(items.map((item) => limit(() => task(item))));
}
