import { getColumnWidths } from './tableLayout';

const rows = [
  ['Condition', 'Rule'],
  ['Epilepsy', 'Ten years with no seizures and no medicine'],
];

it('fills the available width', () => {
  const [first = 0, second = 0] =
    getColumnWidths(rows, { availableWidth: 250, characterWidth: 8 }) ?? [];
  expect(first + second).toBeCloseTo(250);
});

it('gives each column room for its longest word', () => {
  expect(getColumnWidths(rows, { availableWidth: 136, characterWidth: 8 })).toEqual([72, 64]);
});

it('gives more of the spare width to the column with longer text', () => {
  const [first = 0, second = 0] =
    getColumnWidths(rows, { availableWidth: 250, characterWidth: 8 }) ?? [];
  expect(second).toBeGreaterThan(first);
});

it('returns null where a word would have to break', () => {
  expect(getColumnWidths(rows, { availableWidth: 250, characterWidth: 16 })).toBeNull();
});
