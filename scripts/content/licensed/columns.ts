export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

/** The parts of a question that may have a picture. */
const IMAGE_SLOTS = ['Stem', ...OPTION_LETTERS] as const;
export type ImageSlot = (typeof IMAGE_SLOTS)[number];

export const REQUIRED_HEADINGS = [
  'Item',
  'Topic',
  'Answer',
  'Stem',
  ...OPTION_LETTERS.map((letter) => `Option${letter}` as const),
  'Expl text',
  ...IMAGE_SLOTS.map((slot) => `${slot}.gif` as const),
] as const;

export const HEADINGS = [
  ...REQUIRED_HEADINGS,
  ...IMAGE_SLOTS.map((slot) => `${slot} HiRes` as const),
] as const;

export type Heading = (typeof HEADINGS)[number];

/** Headings and topic names are matched without regard to case, spaces or punctuation. */
export function normaliseName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^a-z0-9]/g, '');
}
