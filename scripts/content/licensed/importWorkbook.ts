import { mapConcurrently } from '../mapConcurrently';
import { assertNoProblems, createFileError } from '../problem';
import { findQuestionTable } from './findQuestionTable';
import { createImageConverter } from './imageConverter';
import { compareImports, type ImportSummary } from './importSummary';
import { readLicensedBanks, writeLicensedBanks } from './licensedStore';
import { parseQuestionRow, type ParsedQuestion } from './parseQuestionRow';
import { readWorkbook } from './readWorkbook';
import { createRowReader } from './rowReader';
import { selectBusRows } from './selectBusRows';
import { loadTargetBanks, type TargetBank } from './targetBanks';
import type { SourceBank } from '../source/schemas';

export interface ImportOptions {
  projectDirectory: string;
  workbookPath: string;
  imageDirectory: string;
  /** Needed only when several sheets hold questions. */
  sheetName?: string;
  isDryRun?: boolean;
}

/** Sorts by id, so that the order of the workbook's rows does not change the content version. */
function groupByBank(targetBanks: TargetBank[], parsedQuestions: ParsedQuestion[]): SourceBank[] {
  return targetBanks.map(({ studyTopicId, ...bank }) => ({
    ...bank,
    questions: parsedQuestions
      .filter(({ bankId }) => bankId === bank.id)
      .map(({ question }) => question)
      .sort((first, second) => first.id.localeCompare(second.id, 'en')),
  }));
}

/** Throws a `ContentError` with every problem, before anything is written. */
export async function importWorkbook(options: ImportOptions): Promise<ImportSummary> {
  const { projectDirectory, workbookPath, imageDirectory, sheetName, isDryRun } = options;
  const { table, problems } = findQuestionTable(
    workbookPath,
    readWorkbook(workbookPath),
    sheetName,
  );
  const images = createImageConverter(imageDirectory);
  const targetBanks = loadTargetBanks(projectDirectory);

  const { busRows, lorryOnlyCount, ignoredRowNumbers } = selectBusRows(
    table.rows.map((row) => createRowReader(table, row)),
  );
  const results = await mapConcurrently(busRows, ({ id, row }) =>
    parseQuestionRow(id, row, targetBanks, images),
  );
  assertNoProblems([...problems, ...busRows.flatMap(({ row }) => row.getProblems())]);
  if (busRows.length === 0) throw createFileError(workbookPath, 'No row has a CD or DD item id');

  const banks = groupByBank(
    targetBanks,
    results.filter((result) => result !== null),
  );
  const previousBanks = readLicensedBanks(projectDirectory);
  if (!isDryRun) {
    const nonEmptyBanks = banks.filter(({ questions }) => questions.length > 0);
    await writeLicensedBanks(projectDirectory, nonEmptyBanks, images.convertedImages);
  }
  return {
    banks,
    imageCount: images.convertedImages.size,
    lorryOnlyCount,
    ignoredRowNumbers,
    changes: previousBanks && compareImports(previousBanks, banks),
  };
}
