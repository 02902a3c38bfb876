export type QuizKind =
  | 'topic'
  | 'theoryMock'
  | 'caseStudy'
  | 'caseMock'
  | 'mistakes'
  | 'customPractice'
  | 'spacedRepetition';

export type AttemptKind = QuizKind | 'hazard' | 'hazardMock';

export const MOCK_KINDS = ['theoryMock', 'caseMock', 'hazardMock'] as const;

export type MockKind = (typeof MOCK_KINDS)[number];

export type AttemptState = 'inProgress' | 'submitted' | 'abandoned';

export interface Answer {
  questionId: string;
  questionHash: string;
  bankId: string | null;
  caseId: string | null;
  chosenIndex: number | null;
  correct: boolean;
  flagged: boolean;
  answeredAt: number | null;
}

export interface ClipResult {
  clipId: string;
  /** Null until the clip has been watched. */
  score: number | null;
  maxScore: number;
  clickTimesMs: number[];
  watchedAt: number | null;
}

/** Times are epoch milliseconds. */
export interface AttemptSummary {
  id: string;
  kind: AttemptKind;
  /** The bank, case, mock number, clip or source attempt; empty where the kind has none. */
  refId: string;
  /** Only this device resumes, expires or submits the attempt. */
  deviceId: string;
  state: AttemptState;
  startedAt: number;
  finishedAt: number | null;
  deadlineAt: number | null;
  /** Time spent with the attempt on screen. */
  activeMs: number;
  currentIndex: number;
  score: number;
  maxScore: number;
  passed: boolean | null;
  expiredWhileAway: boolean;
  usedFreeStart: boolean;
  updatedAt: number;
  deletedAt: number | null;
}

export interface Attempt extends AttemptSummary {
  /** One per question in the order asked, answered or not. */
  answers: Answer[];
  /** One per clip in the order shown. */
  clipResults: ClipResult[];
}

export function isAnswered(answer: Answer): boolean {
  return answer.chosenIndex !== null;
}

export function isResumable(attempt: AttemptSummary, deviceId: string): boolean {
  return attempt.state === 'inProgress' && attempt.deviceId === deviceId;
}

/** A mock holds its feedback until it is submitted; every other kind marks at once. */
export function isMockKind(kind: AttemptKind): kind is MockKind {
  return MOCK_KINDS.some((mockKind) => mockKind === kind);
}

export function isQuizKind(kind: AttemptKind): kind is QuizKind {
  return kind !== 'hazard' && kind !== 'hazardMock';
}

/** Statistics count practice answers at once, and a mock's answers once it is submitted. */
export function isAnswerCounted(attempt: AttemptSummary, answer: Answer): boolean {
  return isAnswered(answer) && (!isMockKind(attempt.kind) || attempt.state === 'submitted');
}
