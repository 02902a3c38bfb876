import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { createAttemptRepository } from '@/database/progress/attemptRepository';
import { openProgressDatabase } from '@/database/progress/progressDatabase';
import { openNodeDatabase } from '@/dev/testing/openNodeDatabase';
import { requireValue } from '@/dev/testing/requireValue';
import { chooseOption } from '@/domain/attempts/answering';
import { createAttempt } from '@/domain/attempts/createAttempt';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { drawSample } from '@/domain/attempts/questionSelection';
import { createContentIndex } from '@/domain/content/contentIndex';
import type { Picture } from '@/domain/content/question';

import { CONTENT_PATHS } from '../source/paths';
import {
  createImportProject,
  createItem,
  createPictureItem,
  type ImportProject,
} from '../testing/inventedWorkbook';

const NEW_ATTEMPT = { id: 'attempt-1', deviceId: 'device-1', now: 1_000 };
const HOURS_ITEMS = Array.from({ length: 120 }, (_, index) =>
  createItem(`CD${1000 + index}`, { Topic: "Drivers' hours and rest periods" }),
);

let project: ImportProject;
beforeEach(async () => {
  project = await createImportProject();
  project.writeData(CONTENT_PATHS.settings, { theoryBank: 'licensed' });
});
afterEach(() => project.remove());

async function importAndBuild() {
  await project.importItems([createPictureItem('DD0001'), ...HOURS_ITEMS, createItem('CC0001')]);
  const { repository } = await project.buildAndOpen();
  const content = createContentIndex(await repository.getCatalogue());
  const attempts = createAttemptRepository(await openProgressDatabase(openNodeDatabase()));
  return { repository, content, attempts };
}

it('takes the edition and the counts from the import', async () => {
  const { content } = await importAndBuild();
  expect(content).toMatchObject({
    theoryBankEdition: 'licensed',
    banks: [
      { id: 'passengers', freeTrial: true, questionCount: 1 },
      { id: 'hours', freeTrial: false, questionCount: 120 },
    ],
  });
});

it('practises a picture-option question', async () => {
  const { repository, content, attempts } = await importAndBuild();
  const questions = content.theoryQuestions.filter(({ bankId }) => bankId === 'passengers');
  const attempt = createAttempt({ ...NEW_ATTEMPT, kind: 'topic', refId: 'passengers', questions });
  await attempts.insertUnlessRunning(attempt);
  const question = requireValue((await repository.getQuestions(questions.map(({ id }) => id)))[0]);

  await attempts.saveQuizProgress(chooseOption(attempt, question, 1, 2_000), 0, 2_000);

  expect(question.options[1]).toMatchObject({ description: 'Picture B', aspectRatio: 2 });
  expect((await attempts.getAttempt(attempt.id))?.answers).toMatchObject([
    { questionId: 'DD0001', chosenIndex: 1, correct: true },
  ]);
});

it("bundles the picture that the correct option's cell names", async () => {
  const { repository } = await importAndBuild();
  const question = requireValue((await repository.getQuestions(['DD0001']))[0]);
  const { imageAsset } = question.options[question.correctIndex] as Picture;
  const assetModule = readFileSync(path.join(project.outputDirectory, 'bundledAssets.ts'), 'utf8');
  const [, file] = assetModule.match(`'${imageAsset}': require\\('(.+)'\\)`) ?? [];

  const { dominant } = await sharp(path.join(project.outputDirectory, requireValue(file))).stats();

  expect(dominant.g).toBeGreaterThan(dominant.r + dominant.b);
});

it('draws a mock of 100 different licensed questions', async () => {
  const { repository, content, attempts } = await importAndBuild();
  const questions = drawSample(content.theoryQuestions, THEORY_MOCK.questionCount, () => 0.5);
  const mock = createAttempt({ ...NEW_ATTEMPT, kind: 'theoryMock', refId: '', questions });

  const stored = await attempts.getAttempt(await attempts.insertUnlessRunning(mock));

  const drawn = await repository.getQuestions(
    stored?.answers.map(({ questionId }) => questionId) ?? [],
  );
  expect(new Set(drawn.map(({ id }) => id)).size).toBe(100);
  expect(drawn.filter(({ id }) => !/^(CD|DD)/.test(id))).toEqual([]);
});

it('fails when the licensed bank is named but absent', async () => {
  await expect(project.buildAndOpen()).rejects.toThrow('theoryBank: "licensed" is set, but');
});

it('fails when an imported question links to a study topic that has since gone', async () => {
  await project.importItems([createItem('DD0001')]);
  rmSync(path.join(project.directory, CONTENT_PATHS.study, 'about-passengers.md'));
  await expect(project.buildAndOpen()).rejects.toThrow('DD0001: studyTopicId: Unknown id');
});

it('ignores an import while the original bank is named', async () => {
  await project.importItems([createItem('DD0001')]);
  project.writeData(CONTENT_PATHS.settings, { theoryBank: 'original' });
  const { repository } = await project.buildAndOpen();
  expect(await repository.getQuestions(['DD0001'])).toEqual([]);
});
