import { formatProblem } from '../problem';
import type { VideoFile } from './videoFile';
import { checkClips, checkExplainers, checkTopicVideos } from './videos';
import type { SourceClip } from '../source/schemas';
import {
  createClip,
  createContent,
  createHazard,
  createStudyTopic,
  createVideo,
} from '../testing/sourceBuilders';

function listClipProblems(overrides: Partial<SourceClip>, file: Partial<VideoFile> = {}): string[] {
  const clip = createClip(overrides);
  const videoFiles = new Map([[clip.videoAsset, { byteCount: 1e6, durationMs: 30_000, ...file }]]);
  return checkClips(createContent({ clips: [clip] }), videoFiles).map(formatProblem);
}

it('accepts a clip whose file differs in length by one frame', () => {
  expect(listClipProblems({}, { durationMs: 30_040 })).toEqual([]);
});

it('rejects a window that ends after the real video', () => {
  expect(listClipProblems({}, { durationMs: 14_000 })).toContain(
    'clip-01.yaml: clip-01: hazards.0.windowEndMs: 15000 is after the end of the video at 14000 ms',
  );
});

it.each<[string, Partial<SourceClip>, Partial<VideoFile>, string]>([
  ['another length than its file', {}, { durationMs: 28_000 }, '28000 ms, found 30000'],
  ['a file that is not an MP4', {}, { durationMs: null }, 'not an MP4'],
  ['a size over the budget', {}, { byteCount: 120_000_001 }, 'Expected 0 to 120 MB'],
  ['a 2-second window', { hazards: [createHazard(10_000, 12_000)] }, {}, '3000 to 6000 ms'],
  ['one hazard, for the mock only', { mockOnly: true }, {}, 'Expected 2 hazards'],
  [
    'overlapping windows',
    { mockOnly: true, hazards: [createHazard(5_000, 10_000), createHazard(9_000, 13_000)] },
    {},
    'after the previous window',
  ],
  [
    'samples that end early',
    { hazards: [{ ...createHazard(10_000, 14_000), windowEndMs: 15_000 }] },
    {},
    'span the window',
  ],
])('rejects a clip with %s', (_fault, overrides, file, expectedMessage) => {
  expect(listClipProblems(overrides, file)).toEqual([expect.stringContaining(expectedMessage)]);
});

it('rejects a caption that ends after its video', () => {
  const content = createContent({ videos: [createVideo({ durationMs: 4_000 })] });
  expect(checkExplainers(content, new Map())).toMatchObject([{ field: 'captions.0' }]);
});

it('rejects explainers over 15 MB', () => {
  const video = createVideo();
  const videoFiles = new Map([[video.videoAsset, { byteCount: 16e6, durationMs: 5_000 }]]);
  expect(checkExplainers(createContent({ videos: [video] }), videoFiles)).toMatchObject([
    { message: 'Expected 0 to 15 MB in total, found 16' },
  ]);
});

it('rejects a study topic whose video is not listed', () => {
  const studyTopics = [createStudyTopic({ videoAsset: createVideo().videoAsset })];
  expect(checkTopicVideos(createContent({ studyTopics }))).toMatchObject([
    { item: 'door-safety', field: 'videoAsset' },
  ]);
});

it('rejects a video for an unknown study topic', () => {
  expect(checkTopicVideos(createContent({ videos: [createVideo()] }))).toMatchObject([
    { field: 'topicId' },
  ]);
});
