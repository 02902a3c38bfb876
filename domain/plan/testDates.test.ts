import { describeCountdown } from './testDates';

const TODAY = 20_000;
const NO_TESTS = { theory: null, hazard: null, caseStudies: null };

test.each([
  { testDays: { theory: TODAY + 18 }, expected: 'Theory test in 18 days' },
  {
    testDays: { theory: TODAY + 18, hazard: TODAY + 1 },
    expected: 'Hazard perception test tomorrow',
  },
  { testDays: { theory: TODAY - 1, caseStudies: TODAY }, expected: 'Case studies test today' },
  { testDays: { theory: TODAY + 2, hazard: TODAY + 2 }, expected: 'Two tests in 2 days' },
  { testDays: { theory: TODAY - 1 }, expected: null },
])('counts down to the nearest test that has not passed: $expected', ({ testDays, expected }) => {
  expect(describeCountdown({ ...NO_TESTS, ...testDays }, TODAY)).toBe(expected);
});
