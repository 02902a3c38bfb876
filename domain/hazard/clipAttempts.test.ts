import fc from 'fast-check';

import { createSeededRandom } from '@/dev/fakes/seededRandom';
import { buildClip, buildClipSet, buildHazardMock } from '@/dev/testing/hazardBuilders';

import { drawMockClips, recordClipResult } from './clipAttempts';

const CLIPS = buildClipSet();
const FIRST_CLIP = buildClip({ id: 'clip-1' });

test('a mock has 19 different clips, with the two-hazard clip among them', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const clipIds = drawMockClips(CLIPS, createSeededRandom(seed)).map(({ id }) => id);
      expect(new Set(clipIds).size).toBe(19);
      expect(clipIds).toContain('double');
    }),
  );
});

test('the two-hazard clip can come at any index', () => {
  const getRandom = createSeededRandom(1);
  const indexes = Array.from({ length: 300 }, () =>
    drawMockClips(CLIPS, getRandom).findIndex(({ mockOnly }) => mockOnly),
  );
  expect(new Set(indexes).size).toBe(19);
});

test.each([
  { lastClickMs: 13_500, score: 67, passed: true },
  { lastClickMs: 14_500, score: 66, passed: false },
])('a mock with $score out of 100 has passed = $passed', ({ lastClickMs, score, passed }) => {
  const clips = CLIPS.slice(2);
  const clicksByClip = [...Array(13).fill([10_000]), [lastClickMs]];
  const attempt = clips.reduce(
    (running, clip, index) => recordClipResult(running, clip, clicksByClip[index] ?? [], 1),
    buildHazardMock(clips),
  );
  expect(attempt).toMatchObject({ state: 'submitted', score, maxScore: 100, passed });
});

test('recording a clip twice has one effect', () => {
  const attempt = recordClipResult(buildHazardMock(CLIPS), FIRST_CLIP, [11_200], 1);
  expect(recordClipResult(attempt, FIRST_CLIP, [10_000], 2)).toBe(attempt);
});

test('stores click times as integers', () => {
  const attempt = recordClipResult(buildHazardMock(CLIPS), FIRST_CLIP, [11_199.999], 1);
  expect(attempt.clipResults[0]?.clickTimesMs).toEqual([11_200]);
});

test('stores at most 200 clicks', () => {
  const attempt = recordClipResult(buildHazardMock(CLIPS), FIRST_CLIP, Array(250).fill(10_000), 1);
  expect(attempt.clipResults[0]?.clickTimesMs).toHaveLength(200);
});
