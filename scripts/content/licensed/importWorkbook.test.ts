import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatImportSummary } from './importSummary';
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
