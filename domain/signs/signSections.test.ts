import { getSignSections } from './signSections';
import type { RoadSign } from '../content/roadSign';

const signs: RoadSign[] = [
  { id: 'bend', category: 'warnings', name: 'Bend', meaning: 'Slow down.', imageAsset: '' },
  { id: 'low', category: 'bus-limits', name: 'Low bridge', meaning: 'Height.', imageAsset: '' },
];

const getIds = (terms: string[]) =>
  getSignSections(signs, terms).map((section) => section.signs.map(({ id }) => id));

it('puts the limits that matter to a bus first', () => {
  expect(getIds([])).toEqual([['low'], ['bend']]);
});

it('matches terms across the name and the meaning', () => {
  expect(getIds(['bridge', 'height'])).toEqual([['low']]);
});

it('has no sections where nothing matches', () => {
  expect(getIds(['tram'])).toEqual([]);
});
