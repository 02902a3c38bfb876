import { buildAttempt } from '@/dev/testing/builders';

import type { AttemptSummary } from './attempt';
import { getStatusByRefId, getTrendAttempts } from './history';

function buildSummary(overrides: Partial<AttemptSummary>): AttemptSummary {
  return { ...buildAttempt(), refId: '1', state: 'submitted', ...overrides };
}

test('keeps the highest submitted score as the best', () => {
  const attempts = [30, 44, 41].map((score) => buildSummary({ score }));
  expect(getStatusByRefId(attempts, 'device').get('1')?.bestAttempt?.score).toBe(44);
});

test("does not offer to resume another device's attempt", () => {
  const attempts = [buildSummary({ state: 'inProgress', deviceId: 'other' })];
  expect(getStatusByRefId(attempts, 'device').get('1')?.runningAttempt).toBeNull();
});

test('leaves a mock that expired while away out of the trend', () => {
  const mocks = [{ score: 90 }, { score: 12, expiredWhileAway: true }, { score: 80 }].map(
    buildSummary,
  );
  expect(getTrendAttempts(mocks, 6).map(({ score }) => score)).toEqual([80, 90]);
});
