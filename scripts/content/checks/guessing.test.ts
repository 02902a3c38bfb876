import { formatGuessingScores, getGuessingScores } from './guessing';
import type { SourceQuestion } from '../source/schemas';
import { createQuestion } from '../testing/sourceBuilders';

function getPercent(strategyName: string, ...questions: Partial<SourceQuestion>[]) {
  const scores = getGuessingScores(questions.map(createQuestion));
  return scores.find(({ name }) => name === strategyName)?.percent;
}

function createOptions(...lengths: number[]): string[] {
  return lengths.map((length) => 'x'.repeat(length));
}

it('scores a letter by its share of the correct options', () => {
  expect(getPercent('B', ...[1, 1, 1, 3].map((correctIndex) => ({ correctIndex })))).toBe(75);
});

it.each([
  ['longest', 0],
  ['2nd longest', 3],
  ['3rd longest', 1],
  ['shortest', 2],
])('scores the %s option', (strategyName, correctIndex) => {
  expect(getPercent(strategyName, { options: createOptions(40, 20, 10, 30), correctIndex })).toBe(
    100,
  );
});

it('treats lengths within 4 characters as a tie', () => {
  expect(getPercent('longest', { options: createOptions(40, 36, 35, 10) })).toBe(50);
});

it.each([
  ['no absolute', ['Use the ramp', 'Never kneel', 'Only at night', 'Always refuse']],
  ['cautious', ['Slow down', 'Accelerate', 'Overtake', 'Signal']],
  ['echoes stem', ['Lower the ramp', 'Accelerate', 'Overtake', 'Signal']],
  ['comma/and', ['Brake and steer', 'Accelerate', 'Carry 1,000 kg', 'Signal']],
])('scores 100 when "%s" singles out the correct option', (strategyName, options) => {
  expect(getPercent(strategyName, { stem: 'When is a ramp needed?', options })).toBe(100);
});

it('scores 25 when a wording strategy cannot tell the options apart', () => {
  expect(getPercent('cautious', {})).toBe(25);
});

it('scores the middle two over numeric questions only', () => {
  const options = ['10 m', '20 m', '30 m', '40 m'];
  const questions = [
    { options, correctIndex: 2 },
    { options, correctIndex: 3 },
    { correctIndex: 1 },
  ];
  expect(getPercent('middle numbers', ...questions)).toBe(50);
});

it('leaves picture options out of the length strategies', () => {
  const options = ['a', 'b', 'c', 'd'].map((name) => ({
    imageAsset: `${name}.svg`,
    description: name,
  }));
  expect(getPercent('longest', { options })).toBeUndefined();
});

it('marks a figure that is outside its limits', () => {
  expect(formatGuessingScores('Bank', [createQuestion()])).toContain('A 100% [outside 22-28]');
});
