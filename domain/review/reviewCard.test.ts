import { createReviewCard, type PastAnswer } from './reviewCard';

function createAnswer(dayIndex: number, correct: boolean, changes: Partial<PastAnswer> = {}) {
  return {
    questionHash: 'a',
    correct,
    answeredAt: new Date(2027, 0, 11 + dayIndex, 9).getTime(),
    ...changes,
  };
}

function createRepeat(answer: PastAnswer, correct: boolean): PastAnswer {
  return { ...answer, correct, answeredAt: answer.answeredAt + 60_000 };
}

const getInterval = (answers: PastAnswer[]) =>
  createReviewCard(answers)?.latest.intervalDays ?? NaN;

test('brings a wrong answer back the next day, however well it was known', () => {
  expect(
    getInterval([createAnswer(0, true), createAnswer(30, true), createAnswer(90, false)]),
  ).toBe(1);
});

test('lengthens the interval with each correct review', () => {
  const answers = [createAnswer(0, false), createAnswer(1, true), createAnswer(4, true)];

  expect(getInterval(answers)).toBeGreaterThan(getInterval(answers.slice(0, 2)));
});

test('keeps a mistake due when it is corrected on the same day', () => {
  const mistake = createAnswer(0, false);

  expect(createReviewCard([mistake, createRepeat(mistake, true)])?.latest).toMatchObject({
    isCorrect: false,
    intervalDays: 1,
  });
});

test('derives the same card from the same answers in any order', () => {
  const answers = [
    createAnswer(0, true),
    createAnswer(0, false),
    createAnswer(3, true),
    createAnswer(12, true),
  ];

  expect(createReviewCard([...answers].reverse())).toEqual(createReviewCard(answers));
});

test('ignores answers to an earlier version of the question', () => {
  const current = createAnswer(5, true, { questionHash: 'b' });

  expect(createReviewCard([createAnswer(0, false), current])).toEqual(createReviewCard([current]));
});

test('does not count a repeat within a week as recall', () => {
  expect(
    createReviewCard([createAnswer(0, false), createAnswer(6, true), createAnswer(12, true)])
      ?.isRecalled,
  ).toBe(false);
});

test('counts an answer after a week away as recall', () => {
  expect(createReviewCard([createAnswer(0, false), createAnswer(7, true)])?.isRecalled).toBe(true);
});
