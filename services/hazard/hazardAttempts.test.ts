import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { unlockModules } from '@/dev/unlockModules';
import { getCalendarDay } from '@/domain/calendar/calendarDay';

import { loadClipScores } from './loadClipScores';
import { loadClipReview, loadHazardMock, loadSeenClipCount } from './loadHazardAttempt';
import { loadHazardOverview } from './loadHazardOverview';
import {
  abandonHazardMock,
  saveMockClip,
  savePracticeClip,
  startHazardMock,
} from './saveHazardAttempt';
import { loadPlanProgress } from '../plan/planProgress';
import type { AppStorage } from '../storage/appStorage';

let device: TestDevice;
let storage: AppStorage;

beforeEach(async () => {
  device = createTestDevice();
  storage = await device.launch();
});

async function practiseClip(clipId: string, clickTimesMs: number[]): Promise<string> {
  const clip = await storage.contentRepository.getClip(clipId);
  if (!clip) throw new Error(`Clip ${clipId} is not in the built content`);
  device.clock.advance(60_000);
  return savePracticeClip({ clip, clickTimesMs }, storage, device.services);
}

/** Clicks as each window opens, for `clipCount` clips or until the mock ends. */
async function watchMockClips(attemptId: string, clipCount = Infinity): Promise<void> {
  for (let index = 0; index < clipCount; index++) {
    const clip = (await loadHazardMock(storage, attemptId))?.currentClip;
    if (!clip) return;
    device.clock.advance(60_000);
    const clickTimesMs = clip.hazards.map(({ windowStartMs }) => windowStartMs);
    await saveMockClip(attemptId, { clip, clickTimesMs }, storage, device.services);
  }
}

const startMock = () => startHazardMock(storage, device.services);

describe('practice', () => {
  test('stores a watched clip as submitted, with its clicks', async () => {
    const review = await loadClipReview(storage, await practiseClip('clip-01', [11_200]), 0);
    expect(review?.attempt).toMatchObject({ state: 'submitted', score: 4, maxScore: 5 });
    expect(review?.result.clickTimesMs).toEqual([11_200]);
  });

  test('keeps the first score beside the best', async () => {
    for (const timeMs of [13_500, 10_500, 14_500]) await practiseClip('clip-01', [timeMs]);
    expect((await loadClipScores(storage))[0]?.history).toEqual({
      firstScore: 2,
      bestScore: 5,
      attemptCount: 3,
      lastWatchedAt: device.clock.getNow(),
    });
  });

  test('clip scores leave out locked clips', async () => {
    await practiseClip('clip-02', []);
    expect((await loadClipScores(storage)).map(({ clip }) => clip.id)).toEqual(['clip-01']);
  });

  test('clip scores leave out the mock-only clip', async () => {
    await unlockModules(storage, [1]);
    expect(await loadClipScores(storage)).toHaveLength(20);
  });

  test('a deleted attempt is not counted', async () => {
    await practiseClip('clip-01', [11_200]);
    await device.databases.progress.run('UPDATE attempts SET deleted_at = 1');
    expect((await loadClipScores(storage))[0]?.history).toBeNull();
    expect(await loadSeenClipCount(storage, ['clip-01'])).toBe(0);
  });
});

describe('a mock', () => {
  test('is started once by a double tap', async () => {
    const [firstId, secondId] = await Promise.all([startMock(), startMock()]);
    expect(secondId).toBe(firstId);
  });

  test('resumes at the next clip after the app is killed', async () => {
    await watchMockClips(await startMock(), 3);
    const { runningMock } = await loadHazardOverview(await device.launch());
    expect(runningMock?.currentIndex).toBe(3);
  });

  test('holds its scores and reviews while it runs', async () => {
    const attemptId = await startMock();
    await watchMockClips(attemptId, 3);
    expect((await loadHazardOverview(storage)).historiesByClipId.size).toBe(0);
    expect(await loadClipReview(storage, attemptId, 0)).toBeNull();
  });

  test('gives full marks for a click as each window opens', async () => {
    await watchMockClips(await startMock());
    const [mock] = (await loadHazardOverview(storage)).pastMocks;
    expect(mock).toMatchObject({ score: 100, maxScore: 100, passed: true });
  });

  test('cannot be resumed by another device', async () => {
    const attemptId = await startMock();
    expect(await loadHazardMock({ ...storage, deviceId: 'other' }, attemptId)).toBeNull();
  });

  test('counts only the clips seen before it began', async () => {
    await practiseClip('clip-01', []);
    await practiseClip('clip-01', []);
    device.clock.advance(1);
    const startedAt = device.clock.getNow();
    await watchMockClips(await startMock());
    const clipIds = storage.content.clips.map(({ id }) => id);
    expect(await loadSeenClipCount(storage, clipIds, startedAt)).toBe(1);
  });

  test('once abandoned, leaves its clips seen but not scored', async () => {
    const attemptId = await startMock();
    await watchMockClips(attemptId, 2);
    await abandonHazardMock(attemptId, storage, device.services);
    const clipIds = storage.content.clips.map(({ id }) => id);
    expect(await loadSeenClipCount(storage, clipIds)).toBe(2);
    expect((await loadHazardOverview(storage)).historiesByClipId.size).toBe(0);
  });
});

test('the daily plan leaves out the scores of a mock that is not submitted', async () => {
  await watchMockClips(await startMock(), 2);
  const { clips } = await loadPlanProgress(storage, getCalendarDay(device.clock.getNow()) + 1);
  expect(clips.size).toBe(0);
});
