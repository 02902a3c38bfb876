import { REQUIRED_HEADINGS } from './columns';
import type { RowReader } from './rowReader';

const BUS_ID = /^(CD|DD)\d{4}$/;
const LORRY_ID = /^CC\d{4}$/;
const QUESTION_HEADINGS = REQUIRED_HEADINGS.filter((name) => name !== 'Item' && name !== 'Topic');

export interface RowSelection {
  /** Includes rows whose id is reported as invalid, so that their other cells are checked too. */
  busRows: { id: string; row: RowReader }[];
  lorryOnlyCount: number;
  /** Subheadings, footers and repeated heading rows. */
  ignoredRowNumbers: number[];
}

function isAnnotation(id: string, row: RowReader): boolean {
  const hasQuestionCells = QUESTION_HEADINGS.some((heading) => row.getText(heading) !== '');
  return id === 'ITEM' || (!hasQuestionCells && !BUS_ID.test(id));
}

export function selectBusRows(rows: RowReader[]): RowSelection {
  const selection: RowSelection = { busRows: [], lorryOnlyCount: 0, ignoredRowNumbers: [] };
  const firstRowNumbers = new Map<string, number>();
  for (const row of rows) {
    const id = row.getText('Item').toUpperCase();
    if (LORRY_ID.test(id)) {
      selection.lorryOnlyCount += 1;
    } else if (isAnnotation(id, row)) {
      selection.ignoredRowNumbers.push(row.rowNumber);
    } else {
      const firstRowNumber = firstRowNumbers.get(id);
      if (!BUS_ID.test(id)) row.report('Item', `Expected CD, DD or CC and 4 digits, found "${id}"`);
      else if (firstRowNumber) row.report('Item', `${id} is already used in row ${firstRowNumber}`);
      else firstRowNumbers.set(id, row.rowNumber);
      selection.busRows.push({ id, row });
    }
  }
  return selection;
}
