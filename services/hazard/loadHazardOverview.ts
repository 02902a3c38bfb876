import { selectClipHistories } from '@/database/progress/clipStatistics';
import { splitMocks } from '@/domain/attempts/history';

import type { AppStorage } from '../storage/appStorage';

export async function loadHazardOverview({ attempts, progressDatabase, deviceId }: AppStorage) {
  const [historiesByClipId, mocks] = await Promise.all([
    selectClipHistories(progressDatabase),
    attempts.getSummaries('hazardMock'),
  ]);
  return {
    historiesByClipId,
    ...splitMocks(mocks, deviceId),
  };
}
