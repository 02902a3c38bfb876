import { existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { CONTENT_PATHS } from '../source/paths';
import {
  createGif,
  createGrid,
  createImportProject,
  createItem,
  createPictureItem,
  createWorkbook,
  WORKBOOK_HEADINGS,
  type Grid,
  type ImportProject,
  type Item,
} from '../testing/inventedWorkbook';
import { createStudyTopic } from '../testing/sourceBuilders';
import { formatImportSummary } from './importSummary';

const HOURS_TOPIC = "Drivers' hours and rest periods";
const ITEMS = [
  createItem('CD0001', { Topic: HOURS_TOPIC, 'Stem.gif': 'Blue.gif' }),
  createPictureItem('DD0002'),
  createItem('CC0003', { Topic: 'Vehicle loading' }),
];

let project: ImportProject;
beforeEach(async () => {
  project = await createImportProject();
});
afterEach(() => project.remove());

async function importQuestion(item: Item) {
  const { banks } = await project.importItems([item]);
  return banks.flatMap(({ questions }) => questions)[0];
}

function readImport() {
  return {
    banks: readFileSync(path.join(project.directory, CONTENT_PATHS.licensedBanks), 'utf8'),
    images: readdirSync(path.join(project.directory, CONTENT_PATHS.licensedImages)),
  };
}

describe('a clean workbook', () => {
  it('keeps the id and wording', async () => {
    expect(await importQuestion(createItem('DD0001'))).toEqual({
      id: 'DD0001',
      stem: "What's the colour of the depot gate?",
      options: ['Red', 'Green', 'Blue', 'Amber'],
      correctIndex: 1,
      explanation: 'The gate was painted green.',
      studyTopicId: 'about-passengers',
    });
  });

  it("links a question to its bank's first study topic", async () => {
    const laterTopic = createStudyTopic({
      id: 'a-later-one',
      linkedBankId: 'passengers',
      order: 9,
    });
    project.writeArticle(CONTENT_PATHS.study, laterTopic);
    expect(await importQuestion(createItem('DD0001'))).toMatchObject({
      studyTopicId: 'about-passengers',
    });
  });

  it('summarises the questions by bank and counts lorry-only items', async () => {
    expect(formatImportSummary(await project.importItems(ITEMS)).split('\n')).toEqual([
      '     1  Carrying passengers',
      `     1  ${HOURS_TOPIC}`,
      '     2  Total',
      '',
      'Images: 4',
      'Lorry-only items skipped: 1',
    ]);
  });

  it('says that a bank without questions is left out', async () => {
    const summary = await project.importItems([createItem('DD0001')]);
    expect(formatImportSummary(summary)).toContain(`0  ${HOURS_TOPIC} (left out of the app)`);
  });

  it('writes nothing in a dry run', async () => {
    await project.importItems(ITEMS, { isDryRun: true });
    expect(existsSync(path.join(project.directory, 'content/licensed'))).toBe(false);
  });
});

describe('a re-import', () => {
  it('lists added, changed and removed ids', async () => {
    await project.importItems(['DD0001', 'DD0002', 'DD0003'].map((id) => createItem(id)));
    const summary = await project.importItems([
      createItem('DD0001'),
      createItem('DD0002', { Answer: 'C' }),
      createItem('DD0004'),
    ]);
    expect(formatImportSummary(summary)).toContain(
      'Added (1): DD0004\nChanged (1): DD0002\nRemoved (1): DD0003',
    );
  });

  it('lists a question whose picture changed under the same name', async () => {
    await project.importItems(ITEMS);
    project.writeFile('delivery/images/Gold.gif', await createGif('black'));
    expect((await project.importItems(ITEMS)).changes?.changedIds).toEqual(['DD0002']);
  });

  it('removes the images that no question uses', async () => {
    await project.importItems(ITEMS);
    await project.importItems([createItem('DD0001')]);
    expect(readImport().images).toEqual([]);
  });

  it('leaves the previous import untouched when it fails', async () => {
    await project.importItems([createItem('DD0001')]);
    const previousImport = readImport();
    const items = [createPictureItem('DD0002'), createItem('DD0003', { Answer: 'E' })];
    await expect(project.importItems(items)).rejects.toThrow('1 problem');
    expect(readImport()).toEqual(previousImport);
  });
});

describe('a workbook as people save it', () => {
  const [title = [], headings = [], ...rows] = createGrid(ITEMS);

  function overrideCells(itemIndex: number, overrides: Item): Grid {
    return createGrid(
      ITEMS.map((item, index) => (index === itemIndex ? { ...item, ...overrides } : item)),
    );
  }

  it.each<[string, Grid]>([
    ['no title row', [headings, ...rows]],
    ['several title rows', [title, [], ['Issued', 'February'], headings, ...rows]],
    ['blank rows', [title, [], headings, ...rows.flatMap((row) => [[' '], [], row])]],
    ['a footer', [headings, ...rows, ['Total', 3]]],
    ['a repeated heading row', [headings, ...rows.flatMap((row) => [row, headings])]],
    ['reordered rows', createGrid([...ITEMS].reverse())],
    ['reordered columns', createGrid(ITEMS, [...WORKBOOK_HEADINGS].reverse())],
    ['extra columns', createGrid(ITEMS).map((row) => [null, 'Checked', ...row])],
    ['lower-case headings', [WORKBOOK_HEADINGS.map((name) => name.toLowerCase()), ...rows]],
    [
      'spaces in headings',
      [WORKBOOK_HEADINGS.map((name) => ` ${name.replace('Option', 'Option ')} `), ...rows],
    ],
    ['another form of a topic', overrideCells(0, { Topic: ' DRIVERS`  Hours & Rest Periods ' })],
    ['a lower-case, padded answer', overrideCells(0, { Answer: ' b\u00a0' })],
    ['a lower-case, padded id', overrideCells(0, { Item: 'cd0001 ' })],
    [
      'a backtick for an apostrophe',
      overrideCells(0, { Stem: 'What`s the colour of the depot gate?' }),
    ],
    ['a Windows image path', overrideCells(0, { 'Stem.gif': 'C:\\Bank\\Images\\Blue.gif' })],
    ['a POSIX image path', overrideCells(0, { 'Stem.gif': 'images/Blue.gif' })],
    ['an upper-case image name', overrideCells(0, { 'Stem.gif': 'BLUE.GIF' })],
  ])('imports the same with %s', async (_variant, grid) => {
    const expected = await project.importItems(ITEMS);
    expect((await project.importGrid(grid)).banks).toEqual(expected.banks);
  });

  it('imports the same with a cover sheet', async () => {
    const expected = await project.importItems(ITEMS);
    const workbook = createWorkbook({ Cover: [['Read me']], Empty: [], Bank: createGrid(ITEMS) });
    expect((await project.importFile(workbook)).banks).toEqual(expected.banks);
  });

  it('reads numeric options as the spreadsheet displays them', async () => {
    const item = createItem('DD0001', {
      OptionA: 0,
      OptionB: 2.55,
      OptionC: { t: 'n', v: 0.25, z: '0%' },
      OptionD: { t: 'n', v: 1000, z: '"£"#,##0' },
    });
    expect((await importQuestion(item))?.options).toEqual(['0', '2.55', '25%', '£1,000']);
  });

  it('reads a time of day as the spreadsheet displays it', async () => {
    const item = createItem('DD0001', { OptionA: { t: 'n', v: 0.5, z: 'hh:mm' } });
    expect((await importQuestion(item))?.options[0]).toBe('12:00');
  });

  it('reads the sheet that sheetName selects', async () => {
    const workbook = createWorkbook({
      Old: createGrid([createItem('DD0009')]),
      New: createGrid(ITEMS),
    });
    expect((await project.importFile(workbook, { sheetName: 'New' })).lorryOnlyCount).toBe(1);
  });
});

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
