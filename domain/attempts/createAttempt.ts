import type { Answer, Attempt, AttemptKind, ClipResult } from './attempt';
import { THEORY_MOCK } from './mockRules';
import type { QuestionRef } from '../content/question';
import { sumBy } from '../statistics/sum';

export interface NewAttempt {
  id: string;
  kind: AttemptKind;
  refId: string;
  deviceId: string;
  now: number;
  questions?: QuestionRef[];
  clips?: Pick<ClipResult, 'clipId' | 'maxScore'>[];
  usedFreeStart?: boolean;
}

export function createAttempt(newAttempt: NewAttempt): Attempt {
  const { id, kind, refId, deviceId, now, questions = [], clips = [] } = newAttempt;
  return {
    id,
    kind,
    refId,
    deviceId,
    state: 'inProgress',
    startedAt: now,
    finishedAt: null,
    deadlineAt: kind === 'theoryMock' ? now + THEORY_MOCK.durationMs : null,
    activeMs: 0,
    currentIndex: 0,
    score: 0,
    maxScore: questions.length + sumBy(clips, (clip) => clip.maxScore),
    passed: null,
    expiredWhileAway: false,
    usedFreeStart: newAttempt.usedFreeStart ?? false,
    updatedAt: now,
    deletedAt: null,
    answers: questions.map(createBlankAnswer),
    clipResults: clips.map((clip) => ({ ...clip, score: null, clickTimesMs: [], watchedAt: null })),
  };
}

function createBlankAnswer(question: QuestionRef): Answer {
  return {
    questionId: question.id,
    questionHash: question.hash,
    bankId: question.bankId,
    caseId: question.caseId,
    chosenIndex: null,
    correct: false,
    flagged: false,
    answeredAt: null,
  };
}
