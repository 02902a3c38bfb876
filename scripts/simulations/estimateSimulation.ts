import { createSeededRandom } from '@/dev/fakes/seededRandom';
import { THEORY_MOCK } from '@/domain/attempts/mockRules';
import { drawSample, type RandomSource } from '@/domain/attempts/questionSelection';
import type { ContentIndex } from '@/domain/content/contentIndex';
import type { QuestionRef } from '@/domain/content/question';
import { collectEvidence, estimateMockScore } from '@/domain/estimate/mockEstimate';
import { createReviewCard, type ReviewCards } from '@/domain/review/reviewCard';
import { sumBy } from '@/domain/statistics/sum';

export const ABILITIES = [0.6, 0.75, 0.9];
export const HISTORY_KINDS = ['random', 'topicByTopic'] as const;

export type HistoryKind = (typeof HISTORY_KINDS)[number];

const LEARNER_COUNT = 500;
const HISTORY_LENGTH_RANGE = { min: 100, max: 600 };
/** Standard deviations in log-odds. At 75%, topics vary by about 7 points, and questions by 17. */
const TOPIC_DEVIATION = 0.45;
const QUESTION_DEVIATION = 1;
const ANSWER_TIME = Date.UTC(2027, 0, 11, 9);
const REPEAT_DELAY_MS = 60_000;

interface ModelQuestion {
  question: QuestionRef;
  correctProbability: number;
}

/** Returns how often the estimated range holds the next mock's score, and its mean width. */
export function simulateEstimate(content: ContentIndex, ability: number, historyKind: HistoryKind) {
  const getRandom = createSeededRandom(ability * 100 + HISTORY_KINDS.indexOf(historyKind));
  const trials: { isContained: boolean; width: number }[] = [];

  while (trials.length < LEARNER_COUNT) {
    const learner = createLearner(content, ability, getRandom);
    const cards = answerQuestions(drawHistory(content, learner, historyKind, getRandom), getRandom);
    const estimate = estimateMockScore(
      collectEvidence(content.banks, content.theoryQuestions, cards),
    );
    if (estimate.status !== 'ready') continue;

    const score = drawSample(learner, THEORY_MOCK.questionCount, getRandom).filter(
      ({ correctProbability }) => getRandom() < correctProbability,
    ).length;
    const { low, high } = estimate;
    trials.push({ isContained: low <= score && score <= high, width: high - low });
  }

  return {
    containedPercentage: (100 * trials.filter((trial) => trial.isContained).length) / trials.length,
    meanWidth: sumBy(trials, ({ width }) => width) / trials.length,
  };
}

/** Gives each question a probability of a correct answer, so that the bank's mean is `ability`. */
function createLearner(
  content: ContentIndex,
  ability: number,
  getRandom: RandomSource,
): ModelQuestion[] {
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  const topicEffects = new Map(content.banks.map(({ id }) => [id, getNormal() * TOPIC_DEVIATION]));
  const entries = content.theoryQuestions.map((question) => ({
    question,
    odds: Math.exp(
      (topicEffects.get(question.bankId ?? '') ?? 0) + getNormal() * QUESTION_DEVIATION,
    ),
  }));

  const getProbability = (odds: number) => odds / (1 + odds);
  const getOdds = (probability: number) => probability / (1 - probability);
  let scale = getOdds(ability);
  for (let iteration = 0; iteration < 4; iteration++) {
    const mean = sumBy(entries, ({ odds }) => getProbability(odds * scale)) / entries.length;
    scale *= getOdds(ability) / getOdds(mean);
  }
  return entries.map(({ question, odds }) => ({
    question,
    correctProbability: getProbability(odds * scale),
  }));
}

function drawHistory(
  content: ContentIndex,
  learner: ModelQuestion[],
  historyKind: HistoryKind,
  getRandom: RandomSource,
): ModelQuestion[] {
  const { min, max } = HISTORY_LENGTH_RANGE;
  const length = min + Math.floor(getRandom() * (max - min));
  if (historyKind === 'random') return drawSample(learner, length, getRandom);

  return drawSample(content.banks, content.banks.length, getRandom)
    .flatMap((bank) => learner.filter(({ question }) => question.bankId === bank.id))
    .slice(0, length);
}

/** The learner corrects every mistake a minute later, which must not raise the estimate. */
function answerQuestions(history: ModelQuestion[], getRandom: RandomSource): ReviewCards {
  const cards: ReviewCards = new Map();
  for (const { question, correctProbability } of history) {
    const first = {
      questionHash: question.hash,
      correct: getRandom() < correctProbability,
      answeredAt: ANSWER_TIME,
    };
    const repeat = { ...first, correct: true, answeredAt: ANSWER_TIME + REPEAT_DELAY_MS };
    const card = createReviewCard(first.correct ? [first] : [first, repeat]);
    if (card) cards.set(question.id, card);
  }
  return cards;
}
