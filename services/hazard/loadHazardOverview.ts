import { selectClipHistories } from '@/database/progress/clipStatistics';

import type { AppStorage } from '../storage/appStorage';

export async function loadHazardOverview({ attempts, progressDatabase, deviceId }: AppStorage) {
  const [historiesByClipId, mocks] = await Promise.all([
    selectClipHistories(progressDatabase),
    attempts.getSummaries('hazardMock'),
  ]);
  return {
    historiesByClipId,
    runningMock:
      mocks.find((mock) => mock.state === 'inProgress' && mock.deviceId === deviceId) ?? null,
    pastMocks: mocks.filter(({ state }) => state === 'submitted'),
  };
}
