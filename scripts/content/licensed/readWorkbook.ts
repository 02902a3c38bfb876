import { readFileSync, statSync } from 'node:fs';

import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { unzipSync } from 'fflate';

import { createFileError, getErrorMessage } from '../problem';

const MAX_FILE_MB = 50;
const MAX_BYTE_COUNT = MAX_FILE_MB * 1_000_000;

export interface Cell {
  /** As the spreadsheet displays it: 0.25 formatted as a percentage is "25%". */
  text: string;
  /** Why `text` cannot be trusted. */
  error?: string;
}

export interface Row {
  /** Counted from 1, as the spreadsheet shows it. */
  rowNumber: number;
  /** By column index, with gaps for absent cells. */
  cells: (Cell | undefined)[];
}

export interface Sheet {
  name: string;
  /** Without blank rows. */
  rows: Row[];
}

function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replaceAll('`', "'")
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** Excel turns typed text such as 1/2 into a date. A time of day is less than 1, and is kept. */
function isDate({ t: type, v: value, z: numberFormat }: CellObject): boolean {
  return type === 'n' && Number(value) >= 1 && SSF.is_date(String(numberFormat));
}

function readCell(cell: CellObject): Cell {
  const text = cleanText(cell.t === 's' ? String(cell.v ?? '') : (cell.w ?? String(cell.v ?? '')));
  if (cell.t === 'e') return { text, error: `The cell holds the formula error ${text}` };
  if (isDate(cell)) return { text, error: `The cell holds the date ${text}. Retype it as text` };
  return { text };
}

function readRows(worksheet: WorkSheet): Row[] {
  const cellRows: CellObject[][] = worksheet['!data'] ?? [];
  return cellRows
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(readCell) }))
    .filter((row) => row.cells.some((cell) => cell.text !== ''));
}

/** Reads only the archive's directory, so a small file that expands enormously is cheap to refuse. */
function getXmlByteCount(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith('.xml')) byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

function parseWorkbook(file: string): WorkBook {
  const bytes = readFileSync(file);
  try {
    if (getXmlByteCount(bytes) <= MAX_BYTE_COUNT) {
      return read(bytes, { dense: true, cellNF: true, cellHTML: false });
    }
  } catch (error) {
    const reason = getErrorMessage(error);
    throw createFileError(
      file,
      `Not an .xlsx workbook (${reason}). Save it as .xlsx, with no password`,
    );
  }
  throw createFileError(file, `The sheets are larger than ${MAX_FILE_MB} MB when uncompressed`);
}

export function readWorkbook(file: string): Sheet[] {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw createFileError(file, 'No such file');
  if (stats.size > MAX_BYTE_COUNT) {
    throw createFileError(file, `The file is larger than ${MAX_FILE_MB} MB`);
  }
  const { SheetNames: names, Sheets: worksheets } = parseWorkbook(file);
  return names.map((name) => {
    const worksheet = worksheets[name];
    if (!worksheet) throw createFileError(file, `The sheet "${name}" is damaged`);
    return { name, rows: readRows(worksheet) };
  });
}
