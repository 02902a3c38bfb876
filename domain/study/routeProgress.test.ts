import { getRouteProgress } from './routeProgress';

const items = [{ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'd' }];

it('makes the first item that is not done the next one', () => {
  const { stops } = getRouteProgress(items, new Set(['a', 'c']));
  expect(stops.map(({ state }) => state)).toEqual(['done', 'next', 'done', 'upcoming']);
});

it('has no next item when all are done', () => {
  expect(getRouteProgress(items, new Set(['a', 'b', 'c', 'd'])).nextItem).toBeNull();
});

it('does not count a mark whose item has been removed', () => {
  expect(getRouteProgress(items, new Set(['a', 'removed'])).doneCount).toBe(1);
});
