export type StopState = 'done' | 'next' | 'upcoming';

export interface RouteProgress<Item> {
  stops: { item: Item; state: StopState }[];
  doneCount: number;
  /** The first item that is not done, or null when all are. */
  nextItem: Item | null;
}

/** Progress through ordered items. Ids in `doneIds` that a content update removed are ignored. */
export function getRouteProgress<Item extends { id: string }>(
  items: Item[],
  doneIds: ReadonlySet<string>,
): RouteProgress<Item> {
  const remainingItems = items.filter(({ id }) => !doneIds.has(id));
  const nextItem = remainingItems[0] ?? null;

  function getState(item: Item): StopState {
    if (doneIds.has(item.id)) return 'done';
    return item === nextItem ? 'next' : 'upcoming';
  }

  return {
    stops: items.map((item) => ({ item, state: getState(item) })),
    doneCount: items.length - remainingItems.length,
    nextItem,
  };
}
