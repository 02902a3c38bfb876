import { CONTENT_PATHS } from '@/scripts/content/source/paths';
import {
  createBank,
  createCase,
  createClip,
  createGuide,
  createStudyTopic,
  createVideo,
  DRAWING_SVG,
} from '@/scripts/content/testing/sourceBuilders';
import { createTemporaryProject } from '@/scripts/content/testing/temporaryProject';

import type { ContentRepository } from './contentRepository';

const project = createTemporaryProject();
const clip = createClip();
const video = createVideo();
const step = { id: 'medical', title: 'Medical', shortTitle: 'Medical', summary: 'Go', body: 'Go.' };
const signs = ['stop', 'ahead'].map((id) => ({
  id,
  category: 'orders',
  name: id,
  meaning: id,
  imageAsset: 'sign.svg',
}));

let repository: ContentRepository;
beforeAll(async () => {
  project.writeData('content/theory/doors.yaml', createBank());
  project.writeData('content/cases/depot.yaml', createCase({ scenario: 'A wet morning.' }));
  project.writeArticle(CONTENT_PATHS.study, createStudyTopic({ body: 'See ![A sign](sign.svg)' }));
  project.writeArticle(CONTENT_PATHS.guides, createGuide({ id: 'booking', order: 2 }));
  project.writeArticle(CONTENT_PATHS.guides, createGuide({ id: 'medicals', order: 1 }));
  project.writeData(CONTENT_PATHS.checklist, [step]);
  project.writeData(CONTENT_PATHS.signs, signs);
  project.writeData(CONTENT_PATHS.clips, [clip]);
  project.writeData(CONTENT_PATHS.videos, [video]);
  project.writeFile('content/images/sign.svg', DRAWING_SVG);
  for (const file of [clip.videoAsset, clip.thumbnailAsset, video.videoAsset, video.posterAsset]) {
    project.writeFile(file, '');
  }
  ({ repository } = await project.buildAndOpen());
});
afterAll(() => project.remove());

it('lists theory questions before case questions in the catalogue', async () => {
  const { questions } = await repository.getCatalogue();
  expect(questions.slice(0, 2)).toEqual([
    { id: 'doors-001', hash: expect.any(String), bankId: 'doors', caseId: null },
    { id: 'depot-1', hash: expect.any(String), bankId: null, caseId: 'depot' },
  ]);
});

it('returns questions in the requested order, without unknown ids', async () => {
  const questions = await repository.getQuestions(['depot-2', "it's gone", 'doors-001', 'depot-1']);
  expect(questions.map(({ id }) => id)).toEqual(['depot-2', 'doors-001', 'depot-1']);
});

it('returns no questions for no ids', async () => {
  expect(await repository.getQuestions([])).toEqual([]);
});

it('returns scenarios by case id', async () => {
  expect(await repository.getScenarios(['depot', 'gone'])).toEqual({ depot: 'A wet morning.' });
});

it('returns a clip with its hazards', async () => {
  expect(await repository.getClip('clip-01')).toEqual({ ...clip, hazardCount: 1 });
});

it('returns a study topic with its video and image shapes', async () => {
  expect(await repository.getStudyTopic('door-safety')).toMatchObject({
    imageAspectRatios: { 'sign.svg': 1.333 },
    readingMinutes: 1,
    video: { videoAsset: video.videoAsset, captions: video.captions },
  });
});

it('lists guides in their order', async () => {
  expect((await repository.getGuides()).map(({ id }) => id)).toEqual(['medicals', 'booking']);
});

it('returns a guide with its body', async () => {
  expect((await repository.getGuide('booking'))?.body).toBe(createGuide().body);
});

it('returns null for the absent links of a checklist step', async () => {
  expect(await repository.getChecklistSteps()).toEqual([
    { ...step, externalUrl: null, linkLabel: null, guideId: null },
  ]);
});

it('lists road signs in their authored order', async () => {
  expect(await repository.getRoadSigns()).toEqual(signs);
});

it.each(['getClip', 'getStudyTopic', 'getGuide'] as const)(
  '%s returns null for an unknown id',
  async (method) => {
    expect(await repository[method]('gone')).toBeNull();
  },
);
