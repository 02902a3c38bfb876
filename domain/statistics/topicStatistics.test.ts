import { buildBank, buildContent } from '@/dev/testing/builders';

import { getPercentageBand } from './percentage';
import { getTopicStatistics, getWeakTopics } from './topicStatistics';

type Score = [correctCount: number, answeredCount: number];

function getWeakPercentages(scores: Score[]) {
  const totals = scores.map(([correctCount, answeredCount], index) => ({
    bankId: `bank-${index}`,
    correctCount,
    answeredCount,
  }));
  const content = buildContent({ banks: totals.map(({ bankId }) => buildBank({ id: bankId })) });
  return getWeakTopics(getTopicStatistics(content, totals)).map(({ percentage }) => percentage);
}

test('7 right of 10 is a weak topic at 70%', () => {
  expect(getWeakPercentages([[7, 10]])).toEqual([70]);
});

test('a topic with nine answers is not yet weak', () => {
  expect(getWeakPercentages([[0, 9]])).toEqual([]);
});

test('a topic that rounds up to 80% is not weak', () => {
  expect(getWeakPercentages([[159, 200]])).toEqual([]);
});

test('lists the lowest three weak topics', () => {
  const scores = [7, 4, 6, 5].map((correctCount): Score => [correctCount, 10]);
  expect(getWeakPercentages(scores)).toEqual([40, 50, 60]);
});

test.each([
  [79, 'weak'],
  [80, 'close'],
  [84, 'close'],
  [85, 'passing'],
])('%i%% is in the %s band', (percentage, expectedBand) => {
  expect(getPercentageBand(percentage)).toBe(expectedBand);
});
