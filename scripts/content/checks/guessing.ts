import type { SourceQuestion } from '../source/schemas';

const LENGTH_TIE_CHARACTERS = 4;
const ABSOLUTE_WORDS = /\b(only|always|never|all|every|any|none|nothing|regardless|whatever)\b/i;
const CAUTIOUS_WORDS = /\b(safe|slow|check|stop|care|wait|reduce|report|gentl|give way)/gi;
const COMPOUND_MARKERS = /,\s|\band\b/i;
const NUMBER_START = /^\W?\d/;
const COMMON_WORDS = new Set(
  'what when which where should would your with that this from have will must they'.split(' '),
);

interface Strategy {
  name: string;
  minPercent: number;
  maxPercent: number;
  /** Returns the chance of a correct answer, or null where the strategy does not apply. */
  getSuccessChance(question: SourceQuestion): number | null;
}

export interface GuessingScore extends Omit<Strategy, 'getSuccessChance'> {
  percent: number;
  isWithinLimits: boolean;
}

function createTextStrategy(
  getChance: (options: string[], question: SourceQuestion) => number | null,
): Strategy['getSuccessChance'] {
  return (question) =>
    question.options.every((option) => typeof option === 'string')
      ? getChance(question.options, question)
      : null;
}

/** The learner picks at random among the options that `isCandidate` marks. */
function getChanceAmong(isCandidate: boolean[], correctIndex: number): number {
  return isCandidate[correctIndex] ? 1 / isCandidate.filter(Boolean).length : 0;
}

function createLengthStrategy(rankIndex: number) {
  return createTextStrategy((options, { correctIndex }) => {
    const lengths = options.map((option) => option.length);
    const rankedLength = [...lengths].sort((first, second) => second - first)[rankIndex] ?? 0;
    const ties = lengths.map((length) => Math.abs(length - rankedLength) <= LENGTH_TIE_CHARACTERS);
    return getChanceAmong(ties, correctIndex);
  });
}

function createHighestScoreStrategy(getScore: (option: string, stem: string) => number) {
  return createTextStrategy((options, { stem, correctIndex }) => {
    const scores = options.map((option) => getScore(option, stem));
    const isHighest = scores.map((score) => score === Math.max(...scores));
    return getChanceAmong(isHighest, correctIndex);
  });
}

function listKeywords(text: string): string[] {
  const words = new Set(text.toLowerCase().match(/[a-z]{4,}/g));
  return [...words].filter((word) => !COMMON_WORDS.has(word));
}

function countEchoedWords(option: string, stem: string): number {
  const stemKeywords = listKeywords(stem);
  return listKeywords(option).filter((word) => stemKeywords.includes(word)).length;
}

const WORDING_SCORES: Record<string, (option: string, stem: string) => number> = {
  'no absolute': (option) => Number(!ABSOLUTE_WORDS.test(option)),
  cautious: (option) => option.match(CAUTIOUS_WORDS)?.length ?? 0,
  'echoes stem': countEchoedWords,
  'comma/and': (option) => Number(COMPOUND_MARKERS.test(option)),
};

const STRATEGIES: Strategy[] = [
  ...['A', 'B', 'C', 'D'].map((name, index) => ({
    name,
    minPercent: 22,
    maxPercent: 28,
    getSuccessChance: ({ correctIndex }: SourceQuestion) => Number(correctIndex === index),
  })),
  ...['longest', '2nd longest', '3rd longest', 'shortest'].map((name, rankIndex) => ({
    name,
    minPercent: 18,
    maxPercent: 32,
    getSuccessChance: createLengthStrategy(rankIndex),
  })),
  ...Object.entries(WORDING_SCORES).map(([name, getScore]) => ({
    name,
    minPercent: 0,
    maxPercent: 33,
    getSuccessChance: createHighestScoreStrategy(getScore),
  })),
  {
    name: 'middle numbers',
    minPercent: 0,
    maxPercent: 65,
    getSuccessChance: createTextStrategy((options, { correctIndex }) =>
      options.every((option) => NUMBER_START.test(option))
        ? Number(correctIndex === 1 || correctIndex === 2)
        : null,
    ),
  },
];

/** Scores each strategy that a learner who knows nothing could follow. */
export function getGuessingScores(questions: SourceQuestion[]): GuessingScore[] {
  return STRATEGIES.flatMap(({ getSuccessChance, ...strategy }) => {
    const chances = questions.map(getSuccessChance).filter((chance) => chance !== null);
    if (chances.length === 0) return [];
    const mean = chances.reduce((sum, chance) => sum + chance, 0) / chances.length;
    const percent = Math.round(mean * 1000) / 10;
    const isWithinLimits = percent >= strategy.minPercent && percent <= strategy.maxPercent;
    return [{ ...strategy, percent, isWithinLimits }];
  });
}

export function formatGuessingScores(label: string, questions: SourceQuestion[]): string {
  const figures = getGuessingScores(questions).map(
    ({ name, percent, minPercent, maxPercent, isWithinLimits }) =>
      `${name} ${percent}%${isWithinLimits ? '' : ` [outside ${minPercent}-${maxPercent}]`}`,
  );
  return `${label} (${questions.length} questions)\n  ${figures.join(', ')}`;
}
