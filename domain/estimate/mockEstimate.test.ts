import { estimateMockScore, type TopicEvidence } from './mockEstimate';

/** Fourteen banks of equal size, of which the first `triedCount` have the same answers. */
function createEvidence(
  triedCount: number,
  answeredCount: number,
  accuracy: number,
): TopicEvidence[] {
  return Array.from({ length: 14 }, (_topic, index) => ({
    questionCount: 60,
    answeredCount: index < triedCount ? answeredCount : 0,
    recalledCount: index < triedCount ? answeredCount * accuracy : 0,
  }));
}

function getRange(topics: TopicEvidence[]) {
  const estimate = estimateMockScore(topics);
  if (estimate.status !== 'ready') throw new Error('topics holds too little data for an estimate');
  return { ...estimate, width: estimate.high - estimate.low };
}

test('gives no estimate below 100 questions', () => {
  expect(estimateMockScore(createEvidence(11, 9, 1)).status).toBe('insufficientData');
});

test('gives no estimate from two topics', () => {
  expect(estimateMockScore(createEvidence(2, 60, 1)).status).toBe('insufficientData');
});

test('centres the range on an even accuracy', () => {
  expect(getRange(createEvidence(14, 40, 0.75))).toMatchObject({ low: 69, high: 81 });
});

test('widens the range when the same number of answers leaves topics untried', () => {
  expect(getRange(createEvidence(3, 56, 0.75)).width).toBeGreaterThan(
    getRange(createEvidence(14, 12, 0.75)).width,
  );
});

test('stays a range within 100 for a perfect record', () => {
  const { low, high } = getRange(createEvidence(14, 60, 1));

  expect(high).toBe(100);
  expect(low).toBeLessThan(100);
});
