import { formatProblem } from '../problem';
import { checkAllContent, checkFiles } from './checkContent';
import { CONTENT_PATHS } from '../source/paths';
import {
  createBank,
  createQuestion,
  createStudyTopic,
  DRAWING_SVG,
} from '../testing/sourceBuilders';
import { createTemporaryProject, type TemporaryProject } from '../testing/temporaryProject';

const BANK_FILE = 'content/theory/doors.yaml';

let project: TemporaryProject;
beforeEach(() => {
  project = createTemporaryProject();
  project.writeData(BANK_FILE, createBank());
});
afterEach(() => project.remove());

async function listProblems(...files: string[]): Promise<string[]> {
  const { problems } = await (files.length > 0
    ? checkFiles(project.directory, files)
    : checkAllContent(project.directory));
  return problems.map(formatProblem);
}

it('checks only the named files, without the whole-set rules', async () => {
  project.writeFile('content/theory/steps.yaml', 'id: [');
  expect(await listProblems(BANK_FILE)).toEqual([]);
});

it('reports a named file that does not exist', async () => {
  expect(await listProblems('content/theory/typo.yaml')).toEqual([
    'content/theory/typo.yaml: Not an existing source file under content/',
  ]);
});

it('reports the line of a YAML syntax error', async () => {
  project.writeFile(BANK_FILE, 'id: doors\ntitle: a: b\n');
  expect(await listProblems(BANK_FILE)).toEqual([expect.stringContaining('(2:9)')]);
});

it('reports every schema problem with its id and field', async () => {
  const questions = [
    { ...createQuestion(), options: ['Red', 30, 'Blue', 'Amber'] },
    createQuestion({ id: 'doors-002', correctIndex: 4 }),
    createQuestion({ id: 'doors-003', imageAsset: 'door.svg' }),
    { ...createQuestion({ id: 'doors-004' }), sorce: 'A typo' },
  ];
  project.writeData(BANK_FILE, { ...createBank(), questions });
  expect(await listProblems(BANK_FILE)).toEqual([
    expect.stringContaining(`${BANK_FILE}: doors-001: options.1: Expected a string`),
    expect.stringContaining(`${BANK_FILE}: doors-002: correctIndex:`),
    expect.stringContaining(`${BANK_FILE}: doors-003: imageDescription:`),
    expect.stringContaining(`${BANK_FILE}: doors-004: Unrecognized key: "sorce"`),
  ]);
});

it('reports a drawing with an unknown icon', async () => {
  project.writeFile('content/images/door.svg', DRAWING_SVG.replace('mdiBus', 'mdiAbsent'));
  expect(await listProblems('content/images/door.svg')).toEqual([
    'content/images/door.svg: @mdi/js has no icon "mdiAbsent"',
  ]);
});

it('reports every broken link in the whole set', async () => {
  project.writeArticle(
    CONTENT_PATHS.study,
    createStudyTopic({ id: 'steps', linkedBankId: 'gone' }),
  );
  project.writeData(CONTENT_PATHS.caseMocks, [{ mockNo: 1, caseIds: ['gone'] }]);
  const step = { id: 'book', title: 'Book', shortTitle: 'Book', summary: 'Book', body: 'Book' };
  project.writeData(CONTENT_PATHS.checklist, [{ ...step, guideId: 'gone' }]);
  expect((await listProblems()).filter((problem) => problem.includes('Unknown id'))).toEqual([
    `${BANK_FILE}: doors-001: studyTopicId: Unknown id "door-safety"`,
    'content/study/steps.md: steps: linkedBankId: Unknown id "gone"',
    'content/checklist.yaml: book: guideId: Unknown id "gone"',
    'content/case-mocks.yaml: mock 1: caseIds: Unknown id "gone"',
  ]);
});
