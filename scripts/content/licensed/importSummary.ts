import { isDeepStrictEqual } from 'node:util';

import type { SourceBank } from '../source/schemas';

export interface ImportChanges {
  addedIds: string[];
  changedIds: string[];
  removedIds: string[];
}

export interface ImportSummary {
  /** Every bank, including those for which the workbook has no question. */
  banks: SourceBank[];
  imageCount: number;
  lorryOnlyCount: number;
  ignoredRowNumbers: number[];
  /** Null on the first import. */
  changes: ImportChanges | null;
}

function indexQuestions(banks: SourceBank[]) {
  return new Map(
    banks.flatMap(({ id: bankId, questions }) =>
      questions.map((question) => [question.id, { bankId, question }] as const),
    ),
  );
}

export function compareImports(previousBanks: SourceBank[], banks: SourceBank[]): ImportChanges {
  const previous = indexQuestions(previousBanks);
  const current = indexQuestions(banks);
  const ids = [...current.keys()].sort();
  return {
    addedIds: ids.filter((id) => !previous.has(id)),
    changedIds: ids.filter(
      (id) => previous.has(id) && !isDeepStrictEqual(previous.get(id), current.get(id)),
    ),
    removedIds: [...previous.keys()].filter((id) => !current.has(id)).sort(),
  };
}

function formatCount(count: number, label: string): string {
  return `${String(count).padStart(6)}  ${label}`;
}

function formatIds(label: string, ids: string[]): string {
  return ids.length === 0 ? `${label}: none` : `${label} (${ids.length}): ${ids.join(', ')}`;
}

export function formatImportSummary(summary: ImportSummary): string {
  const { banks, imageCount, lorryOnlyCount, ignoredRowNumbers, changes } = summary;
  const lines = [
    ...banks.map(({ title, questions }) =>
      formatCount(
        questions.length,
        questions.length > 0 ? title : `${title} (left out of the app)`,
      ),
    ),
    formatCount(banks.flatMap(({ questions }) => questions).length, 'Total'),
    '',
    `Images: ${imageCount}`,
    `Lorry-only items skipped: ${lorryOnlyCount}`,
  ];
  if (ignoredRowNumbers.length > 0) {
    lines.push(`Rows without a question skipped: ${ignoredRowNumbers.join(', ')}`);
  }
  if (changes) {
    lines.push(
      formatIds('Added', changes.addedIds),
      formatIds('Changed', changes.changedIds),
      formatIds('Removed', changes.removedIds),
    );
  }
  return lines.join('\n');
}
