import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { requireValue } from '@/dev/testing/requireValue';

import { CONTENT_PATHS } from '../source/paths';
import type { SourceQuestion } from '../source/schemas';
import {
  createBank,
  createCase,
  createClip,
  createQuestion,
  createStudyTopic,
  createVideo,
  DRAWING_SVG,
} from '../testing/sourceBuilders';
import { createTemporaryProject, type TemporaryProject } from '../testing/temporaryProject';

const PICTURE = { imageAsset: 'door.svg', imageDescription: 'A door' };

let project: TemporaryProject;
beforeEach(() => {
  project = createTemporaryProject();
  project.writeFile('content/images/door.svg', DRAWING_SVG);
});
afterEach(() => project.remove());

function buildQuestions(...questions: Partial<SourceQuestion>[]) {
  project.writeData(
    'content/theory/doors.yaml',
    createBank({ questions: questions.map(createQuestion) }),
  );
  return project.buildAndOpen();
}

async function getQuestionHash(overrides: Partial<SourceQuestion>): Promise<string> {
  return requireValue((await buildQuestions(overrides)).catalogue.questions[0]).hash;
}

function listImages(): string[] {
  const directory = path.join(project.outputDirectory, 'images');
  return readdirSync(directory).map((name) => path.join(directory, name));
}

it('builds a project without content', async () => {
  const { repository } = await project.buildAndOpen();
  expect(await repository.getCatalogue()).toMatchObject({ banks: [], questions: [], clips: [] });
});

it('writes the database as one file', async () => {
  await buildQuestions({});
  expect(readdirSync(project.outputDirectory)).toEqual([
    'bundledAssets.ts',
    'content.db',
    'images',
  ]);
});

it.each<[string, Partial<SourceQuestion>[], string]>([
  ['a malformed question', [{ correctIndex: 7 }], 'doors-001: correctIndex'],
  ['a duplicate id', [{}, {}], 'doors-001: id: "doors-001" is already used'],
  ['a missing image', [{ ...PICTURE, imageAsset: 'gone.svg' }], 'doors-001: imageAsset'],
])('fails on %s', async (_fault, questions, expectedMessage) => {
  await expect(buildQuestions(...questions)).rejects.toThrow(
    `content/theory/doors.yaml: ${expectedMessage}`,
  );
});

it("stores a picture's aspect ratio", async () => {
  const { repository } = await buildQuestions(PICTURE);
  expect(await repository.getQuestions(['doors-001'])).toMatchObject([
    { picture: { imageAsset: 'door.svg', description: 'A door', aspectRatio: 1.333 } },
  ]);
});

it('reuses an unchanged image', async () => {
  await buildQuestions(PICTURE);
  const { ino: inode } = statSync(requireValue(listImages()[0]));
  await buildQuestions(PICTURE);
  expect(statSync(requireValue(listImages()[0])).ino).toBe(inode);
});

it('removes an image that is no longer used', async () => {
  await buildQuestions(PICTURE);
  await buildQuestions({});
  expect(listImages()).toEqual([]);
});

it('keys each bundled asset by the string in the database', async () => {
  const clip = createClip();
  project.writeData(CONTENT_PATHS.clips, [clip]);
  project.writeFile(clip.videoAsset, '');
  project.writeFile(clip.thumbnailAsset, '');
  await buildQuestions(PICTURE);
  const assetModule = readFileSync(path.join(project.outputDirectory, 'bundledAssets.ts'), 'utf8');
  expect(assetModule.match(/^ {2}.*/gm)).toEqual([
    "  'assets/hazard/clip-01.jpg': require('../hazard/clip-01.jpg'),",
    "  'assets/hazard/clip-01.mp4': require('../hazard/clip-01.mp4'),",
    `  'door.svg': require('./images/${path.basename(requireValue(listImages()[0]))}'),`,
  ]);
});

it('orders cases free first, then by subject and title', async () => {
  for (const sourceCase of [
    createCase({ id: 'a', subject: 'emergencies' }),
    createCase({ id: 'b', title: 'Zoo' }),
    createCase({ id: 'c', title: 'Airport' }),
    createCase({ id: 'd', subject: 'emergencies', freeTrial: true }),
  ]) {
    project.writeData(`${CONTENT_PATHS.cases}/${sourceCase.id}.yaml`, sourceCase);
  }
  const { catalogue } = await project.buildAndOpen();
  expect(catalogue.cases.map(({ id }) => id)).toEqual(['d', 'c', 'b', 'a']);
});

it('gives a study topic no video until the video list has it', async () => {
  project.writeArticle(
    CONTENT_PATHS.study,
    createStudyTopic({ videoAsset: createVideo().videoAsset }),
  );
  const { repository } = await project.buildAndOpen();
  expect(await repository.getStudyTopic('door-safety')).toMatchObject({
    hasVideo: false,
    video: null,
  });
});

it('stores normalised search text', async () => {
  const { database } = await buildQuestions({
    stem: 'The Driver’s  door?',
    explanation: "It's RED.",
  });
  expect(await database.getAll('SELECT * FROM search_entries')).toEqual([
    {
      kind: 'question',
      id: 'doors-001',
      bank_id: 'doors',
      case_id: null,
      title: 'The Driver’s  door?',
      search_text: 'the drivers door? red green blue amber its red.',
    },
  ]);
});

describe('the content version', () => {
  async function getVersion(overrides: Partial<SourceQuestion>): Promise<string> {
    return (await buildQuestions(overrides)).catalogue.contentVersion;
  }

  it('is the same for the same content', async () => {
    expect(await getVersion(PICTURE)).toBe(await getVersion(PICTURE));
  });

  it('changes with any stored text', async () => {
    expect(await getVersion({ source: 'Handbook' })).not.toBe(await getVersion({}));
  });
});

describe("a question's hash", () => {
  it.each<Partial<SourceQuestion>>([
    { stem: 'Another stem?' },
    { options: ['Red', 'Green', 'Blue', 'White'] },
    { correctIndex: 1 },
    PICTURE,
  ])('changes with %j', async (overrides) => {
    expect(await getQuestionHash(overrides)).not.toBe(await getQuestionHash({}));
  });

  it('changes when its picture is redrawn', async () => {
    const previousHash = await getQuestionHash(PICTURE);
    project.writeFile('content/images/door.svg', DRAWING_SVG.replace('mdiBus', 'mdiCar'));
    expect(await getQuestionHash(PICTURE)).not.toBe(previousHash);
  });

  it('does not change with the explanation', async () => {
    expect(await getQuestionHash({ explanation: 'Reworded.' })).toBe(await getQuestionHash({}));
  });
});
