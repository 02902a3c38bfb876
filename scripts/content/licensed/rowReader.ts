import type { Problem } from '../problem';
import type { Heading } from './columns';
import { formatColumn, type QuestionTable } from './findQuestionTable';
import type { Row } from './readWorkbook';

export type RowReader = ReturnType<typeof createRowReader>;

/** Reads one row's cells by heading, and collects at most one problem for each cell. */
export function createRowReader({ file, columnIndexes }: QuestionTable, row: Row) {
  const problems = new Map<Heading, Problem>();

  function report(heading: Heading, message: string): void {
    const columnIndex = columnIndexes.get(heading);
    // A missing column is reported once, for the heading row.
    if (columnIndex === undefined || problems.has(heading)) return;
    const field = formatColumn(heading, columnIndex);
    problems.set(heading, { file, item: `row ${row.rowNumber}`, field, message });
  }

  function getText(heading: Heading): string {
    const columnIndex = columnIndexes.get(heading);
    const cell = columnIndex === undefined ? undefined : row.cells[columnIndex];
    if (cell?.error) report(heading, cell.error);
    return cell?.text ?? '';
  }

  function getRequiredText(heading: Heading): string {
    const text = getText(heading);
    if (text === '') report(heading, 'The cell is empty');
    return text;
  }

  return {
    rowNumber: row.rowNumber,
    report,
    getText,
    getRequiredText,
    getProblems: () => [...problems.values()],
  };
}
