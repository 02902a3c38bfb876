import { sumBy } from '../statistics/sum';

export interface TableMetrics {
  /** The width for text, after the padding of every cell is taken away. */
  availableWidth: number;
  characterWidth: number;
}

/**
 * Gives each column room for its longest word, and shares the spare width by the length of text
 * that would otherwise wrap. Returns null where the longest words do not fit side by side.
 */
export function getColumnWidths(rows: string[][], metrics: TableMetrics): number[] | null {
  const columns = (rows[0] ?? []).map((_heading, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? '');
    const wordLength = getMaxLength(cells.flatMap((cell) => cell.split(' ')));
    // The added 1 gives a share to a column of single words.
    const weight = getMaxLength(cells) - wordLength + 1;
    return { minWidth: wordLength * metrics.characterWidth, weight };
  });

  const spareWidth = metrics.availableWidth - sumBy(columns, ({ minWidth }) => minWidth);
  if (spareWidth < 0) return null;

  // The square root stops one long sentence from taking all the spare width.
  const totalShare = sumBy(columns, ({ weight }) => Math.sqrt(weight));
  return columns.map(
    ({ minWidth, weight }) => minWidth + (spareWidth * Math.sqrt(weight)) / totalShare,
  );
}

function getMaxLength(texts: string[]): number {
  return Math.max(0, ...texts.map((text) => text.length));
}
