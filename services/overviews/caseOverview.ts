import { getStatusByRefId } from '@/domain/attempts/history';

import type { AppStorage } from '../storage/appStorage';

export async function loadCaseOverview({ attempts, deviceId }: AppStorage) {
  const [caseAttempts, mocks] = await Promise.all([
    attempts.getSummaries('caseStudy'),
    attempts.getSummaries('caseMock'),
  ]);
  return {
    statusByCaseId: getStatusByRefId(caseAttempts, deviceId),
    statusByMockNo: getStatusByRefId(mocks, deviceId),
    pastMocks: mocks.filter(({ state }) => state === 'submitted'),
  };
}
