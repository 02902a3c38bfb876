import { utils } from '@e965/xlsx';

import { createFileError, type Problem } from '../problem';
import { HEADINGS, normaliseName, REQUIRED_HEADINGS, type Heading } from './columns';
import type { Row, Sheet } from './readWorkbook';

const MAX_ROW_COUNT = 20_000;
const MIN_HEADING_COUNT = 3;
const HEADINGS_BY_NAME = new Map(HEADINGS.map((heading) => [normaliseName(heading), heading]));

export interface QuestionTable {
  file: string;
  columnIndexes: Map<Heading, number>;
  /** The rows below the headings. */
  rows: Row[];
}

interface Candidate {
  sheet: Sheet;
  headingRow: Row;
  columns: [Heading, number][];
  missingHeadings: Heading[];
}

function listColumns(row: Row): [Heading, number][] {
  return row.cells.flatMap((cell, index): [Heading, number][] => {
    const heading = HEADINGS_BY_NAME.get(normaliseName(cell?.text ?? ''));
    return heading ? [[heading, index]] : [];
  });
}

function findCandidate(sheet: Sheet): Candidate[] {
  const headingRow = sheet.rows.find((row) => listColumns(row).length >= MIN_HEADING_COUNT);
  if (!headingRow) return [];
  const columns = listColumns(headingRow);
  const columnIndexes = new Map(columns);
  const missingHeadings = REQUIRED_HEADINGS.filter((heading) => !columnIndexes.has(heading));
  return [{ sheet, headingRow, columns, missingHeadings }];
}

function selectCandidate(file: string, sheets: Sheet[], sheetName?: string): Candidate {
  const candidates = sheets
    .filter(({ name }) => sheetName === undefined || name === sheetName)
    .flatMap(findCandidate);
  const [candidate] = candidates;
  if (!candidate) {
    const subject = sheetName === undefined ? 'No sheet' : `No sheet named "${sheetName}"`;
    throw createFileError(file, `${subject} has the headings ${REQUIRED_HEADINGS.join(', ')}`);
  }
  if (candidates.length > 1) {
    const names = candidates.map(({ sheet }) => `"${sheet.name}"`).join(', ');
    throw createFileError(file, `Several sheets hold questions: ${names}. Choose one with --sheet`);
  }
  return candidate;
}

export function formatColumn(heading: Heading, columnIndex: number): string {
  return `column ${utils.encode_col(columnIndex)} (${heading})`;
}

function checkHeadings(file: string, candidate: Candidate): Problem[] {
  const { headingRow, columns, missingHeadings } = candidate;
  const item = `row ${headingRow.rowNumber}`;
  return [
    ...missingHeadings.map((heading) => ({ file, item, message: `Missing column "${heading}"` })),
    ...columns
      .filter(([heading], index) => columns.findIndex(([other]) => other === heading) < index)
      .map((column) => ({
        file,
        item,
        field: formatColumn(...column),
        message: 'Repeated heading',
      })),
  ];
}

/** Finds the questions among cover sheets, title rows and extra columns. */
export function findQuestionTable(
  file: string,
  sheets: Sheet[],
  sheetName?: string,
): { table: QuestionTable; problems: Problem[] } {
  const candidate = selectCandidate(file, sheets, sheetName);
  const { sheet, headingRow, columns } = candidate;
  const rows = sheet.rows.filter((row) => row.rowNumber > headingRow.rowNumber);
  if (rows.length > MAX_ROW_COUNT) {
    throw createFileError(file, `Expected at most ${MAX_ROW_COUNT} rows, found ${rows.length}`);
  }
  return {
    table: { file, columnIndexes: new Map([...columns].reverse()), rows },
    problems: checkHeadings(file, candidate),
  };
}
