import { symlinkSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import {
  createGif,
  createGrid,
  createImportProject,
  createItem,
  createWorkbook,
  WORKBOOK_HEADINGS,
  type ImportProject,
  type Item,
} from '../testing/inventedWorkbook';

const ITEMS = [createItem('CD0001', { 'Stem.gif': 'Blue.gif' })];

let project: ImportProject;
beforeEach(async () => {
  project = await createImportProject();
});
afterEach(() => project.remove());

describe('an invalid cell', () => {
  it.each<[string, Item, string]>([
    ['a duplicate id', { Item: 'dd0001' }, 'column A (Item): DD0001 is already used in row 3'],
    ["another bank's id", { Item: 'AB2001' }, 'column A (Item): Expected CD, DD or CC'],
    ['no id', { Item: null }, 'column A (Item): Expected CD, DD or CC'],
    ['an unknown topic', { Topic: 'Towing' }, 'column B (Topic): Unknown topic "Towing"'],
    ['a bad answer letter', { Answer: 'E' }, 'column C (Answer): Expected A, B, C or D, found "E"'],
    ['two answer letters', { Answer: 'AB' }, 'column C (Answer): Expected A, B, C or D'],
    ['no stem', { Stem: ' ' }, 'column D (Stem): The cell is empty'],
    [
      'a formula error',
      { Stem: { t: 'e', v: 0x17 } },
      'column D (Stem): The cell holds the formula error #REF!',
    ],
    [
      'a date',
      { OptionA: { t: 'n', v: 46419, z: 'dd-mmm' } },
      'column F (OptionA): The cell holds the date',
    ],
    ['an empty option', { OptionD: null }, 'column I (OptionD): Expected either text or an image'],
    [
      'an option with text and an image',
      { 'A.gif': 'Red.gif' },
      'column F (OptionA): Expected either',
    ],
    ['no explanation', { 'Expl text': null }, 'column J (Expl text): The cell is empty'],
    ['a missing image', { 'Stem.gif': 'Pink.gif' }, 'column M (Stem.gif): No image "Pink.gif"'],
    [
      'only a high-resolution image',
      { 'Stem HiRes': 'Red.eps' },
      'column M (Stem.gif): The cell is empty',
    ],
  ])('reports %s with its row and column', async (_fault, overrides, expectedMessage) => {
    const items = [createItem('DD0001'), createItem('DD0002', overrides)];
    await expect(project.importItems(items)).rejects.toThrow(`row 4: ${expectedMessage}`);
  });

  it('counts blank rows in the row number', async () => {
    const grid = [[], [], ...createGrid([createItem('DD0001', { Answer: 'E' })])];
    await expect(project.importGrid(grid)).rejects.toThrow('row 5: column C');
  });

  it('reports a missing column and every invalid cell at once', async () => {
    const items = [createItem('DD0001', { Topic: 'Towing', Answer: 'E' }), createItem('DD0001')];
    const headings = WORKBOOK_HEADINGS.filter((heading) => heading !== 'Expl text');
    await expect(project.importGrid(createGrid(items, headings))).rejects.toMatchObject({
      problems: [
        { item: 'row 2', message: 'Missing column "Expl text"' },
        { item: 'row 3', field: 'column B (Topic)' },
        { item: 'row 3', field: 'column C (Answer)' },
        { item: 'row 4', field: 'column A (Item)' },
      ],
    });
  });

  it('reports a repeated heading', async () => {
    const grid = createGrid(ITEMS, [...WORKBOOK_HEADINGS, 'Answer']);
    await expect(project.importGrid(grid)).rejects.toThrow('column X (Answer): Repeated heading');
  });

  it('reports a file that is not an image, in a dry run too', async () => {
    project.writeFile('delivery/images/Blue.gif', 'text');
    await expect(project.importItems(ITEMS, { isDryRun: true })).rejects.toThrow(
      'row 3: column M (Stem.gif): "Blue.gif" is not a readable image',
    );
  });
});

describe('an image outside the image directory', () => {
  function importImage(imageName: string) {
    return project.importItems([createItem('DD0001', { 'Stem.gif': imageName })]);
  }

  let outsidePath: string;
  beforeEach(async () => {
    outsidePath = project.writeFile('delivery/outside.gif', await createGif('black'));
  });

  it('is not reached by a relative path', async () => {
    await expect(importImage('../outside.gif')).rejects.toThrow('No image "outside.gif"');
  });

  it('is not reached by an absolute path', async () => {
    await expect(importImage(outsidePath)).rejects.toThrow('No image "outside.gif"');
  });

  it('is not reached by a symbolic link', async () => {
    symlinkSync(outsidePath, path.join(project.directory, 'delivery/images/link.gif'));
    await expect(importImage('link.gif')).rejects.toThrow('No image "link.gif"');
  });
});

describe('an unusable file', () => {
  it.each<[string, () => string | Uint8Array, string]>([
    ['an empty file', () => '', 'Not an .xlsx workbook'],
    ['a CSV file', () => 'Item,Topic,Answer\n', 'Not an .xlsx workbook'],
    ['another kind of archive', () => zipSync({ 'a.txt': new Uint8Array(1) }), 'Not an .xlsx'],
    [
      'a truncated workbook',
      () => createWorkbook({ Bank: createGrid(ITEMS) }).subarray(0, 2000),
      'Not an .xlsx',
    ],
    ['a file over 50 MB', () => new Uint8Array(50_000_001), 'The file is larger than 50 MB'],
    [
      'sheets over 50 MB',
      () => zipSync({ 'sheet.xml': new Uint8Array(50_000_001) }, { level: 1 }),
      'when uncompressed',
    ],
    [
      'a workbook without the headings',
      () => createWorkbook({ Fuel: [['Litres']] }),
      'No sheet has the headings',
    ],
    [
      'two question sheets',
      () => createWorkbook({ Old: createGrid(ITEMS), New: createGrid(ITEMS) }),
      '"Old", "New". Choose one',
    ],
    [
      'a workbook without bus items',
      () => createWorkbook({ Bank: createGrid([createItem('CC0001')]) }),
      'No row has a CD or DD',
    ],
  ])('refuses %s', async (_fault, createData, expectedMessage) => {
    await expect(project.importFile(createData())).rejects.toThrow(expectedMessage);
  });

  it('refuses more than 20,000 rows', async () => {
    const grid = [WORKBOOK_HEADINGS, ...Array.from({ length: 20_001 }, () => ['CC0001'])];
    await expect(project.importGrid(grid)).rejects.toThrow('at most 20000 rows, found 20001');
  });

  it('refuses a workbook path that does not exist', async () => {
    const workbookPath = path.join(project.directory, 'absent.xlsx');
    await expect(project.importItems(ITEMS, { workbookPath })).rejects.toThrow('No such file');
  });

  it('refuses an image directory that does not exist', async () => {
    const imageDirectory = path.join(project.directory, 'absent');
    await expect(project.importItems(ITEMS, { imageDirectory })).rejects.toThrow(
      'No such directory',
    );
  });
});
