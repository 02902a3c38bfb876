import { simulatePlan } from './planSimulation';

const FULL_COVERAGE = { studyTopics: 100, theoryQuestions: 100, caseQuestions: 100, clips: 100 };

test('90 minutes a day covers everything for three tests in 21 days, with all 8 mocks', async () => {
  const result = await simulatePlan(90);

  expect(result).toMatchObject({
    coveragePercentages: FULL_COVERAGE,
    mockCount: 8,
    warningDayCount: 0,
  });
  expect(result.maxMinutes).toBeLessThanOrEqual(90);
});

test('a learner with spare time makes up three missed days', async () => {
  const result = await simulatePlan(120, [3, 4, 12]);

  expect(result.coveragePercentages).toEqual(FULL_COVERAGE);
});

test('45 minutes a day is reported as too little on every day, and is never exceeded', async () => {
  const result = await simulatePlan(45);

  expect(result.warningDayCount).toBe(21);
  expect(result.maxMinutes).toBeLessThanOrEqual(45);
});

test('45 minutes a day still teaches every study topic', async () => {
  expect((await simulatePlan(45)).coveragePercentages.studyTopics).toBe(100);
});
