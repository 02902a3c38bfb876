import path from 'node:path';

import { utils, write, type CellObject } from '@e965/xlsx';
import sharp from 'sharp';

import { createBank, createQuestion, createStudyTopic } from './sourceBuilders';
import { createTemporaryProject } from './temporaryProject';
import { importWorkbook, type ImportOptions } from '../licensed/importWorkbook';
import { CONTENT_PATHS } from '../source/paths';

export const WORKBOOK_HEADINGS = [
  ...['Item', 'Topic', 'Answer', 'Stem', 'Mark Answer', 'OptionA', 'OptionB', 'OptionC', 'OptionD'],
  ...['Expl text', 'List Amendments', 'NI Exempt', 'Stem.gif', 'A.gif', 'B.gif', 'C.gif', 'D.gif'],
  ...['Stem HiRes', 'A HiRes', 'B HiRes', 'C HiRes', 'D HiRes', 'XRefs'],
];

export type CellValue = string | number | CellObject | null;
export type Grid = CellValue[][];
/** Cells by heading. */
export type Item = Record<string, CellValue>;

export function createItem(id: string, overrides: Item = {}): Item {
  return {
    Item: id,
    Topic: 'Carrying passengers',
    Answer: 'B',
    Stem: "What's the colour of the depot gate?",
    'Mark Answer': 'Mark one answer',
    OptionA: 'Red',
    OptionB: 'Green',
    OptionC: 'Blue',
    OptionD: 'Amber',
    'Expl text': 'The gate was painted green.',
    ...overrides,
  };
}

export function createPictureItem(id: string, overrides: Item = {}): Item {
  return createItem(id, {
    Stem: 'Which of these squares is green?',
    ...{ OptionA: null, OptionB: null, OptionC: null, OptionD: null },
    ...{ 'A.gif': 'Red.gif', 'B.gif': 'Green.gif', 'C.gif': 'Blue.gif', 'D.gif': 'Gold.gif' },
    'A HiRes': 'Red.eps',
    ...overrides,
  });
}

/** A title in row 1, `headings` in row 2, and `items` from row 3. */
export function createGrid(items: Item[], headings = WORKBOOK_HEADINGS): Grid {
  const rows = items.map((item) => headings.map((heading) => item[heading] ?? null));
  return [['Invented question bank'], headings, ...rows];
}

export function createWorkbook(sheets: Record<string, Grid>): Buffer {
  const workbook = utils.book_new();
  for (const [name, grid] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(grid, { dense: true }), name);
  }
  return write(workbook, { type: 'buffer', bookSST: true, compression: true });
}

export function createGif(colour: string): Promise<Buffer> {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: colour } })
    .gif()
    .toBuffer();
}

export type ImportProject = Awaited<ReturnType<typeof createImportProject>>;

/** A project with two banks, their study topics, and a directory of delivered images. */
export async function createImportProject() {
  const project = createTemporaryProject();
  const titles = { passengers: 'Carrying passengers', hours: "Drivers' hours and rest periods" };
  for (const [index, [id, title]] of Object.entries(titles).entries()) {
    project.writeData(
      `${CONTENT_PATHS.theory}/${id}.yaml`,
      createBank({
        id,
        title,
        order: index + 1,
        freeTrial: index === 0,
        questions: [createQuestion({ id: `${id}-001` })],
      }),
    );
    project.writeArticle(
      CONTENT_PATHS.study,
      createStudyTopic({ id: `about-${id}`, linkedBankId: id, order: index + 1 }),
    );
  }
  for (const colour of ['Red', 'Green', 'Blue', 'Gold']) {
    project.writeFile(`delivery/images/${colour}.gif`, await createGif(colour.toLowerCase()));
  }

  function importFile(data: string | Uint8Array, options: Partial<ImportOptions> = {}) {
    return importWorkbook({
      projectDirectory: project.directory,
      workbookPath: project.writeFile('delivery/bank.xlsx', data),
      imageDirectory: path.join(project.directory, 'delivery/images'),
      ...options,
    });
  }

  function importGrid(grid: Grid, options?: Partial<ImportOptions>) {
    return importFile(createWorkbook({ Questions: grid }), options);
  }

  function importItems(items: Item[], options?: Partial<ImportOptions>) {
    return importGrid(createGrid(items), options);
  }

  return { ...project, importFile, importGrid, importItems };
}
