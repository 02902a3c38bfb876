import { randomUUID } from 'node:crypto';

import type { Answer, Attempt, Mark } from '../src/sync/recordSchemas.ts';

const START_TIME = Date.UTC(2027, 0, 4);

export function buildAnswers(count: number): Answer[] {
  return Array.from({ length: count }, (_, index) => ({
    questionId: `drivers-hours-${String(index).padStart(3, '0')}`,
    questionHash: randomUUID().replaceAll('-', '').slice(0, 16),
    bankId: 'drivers-hours',
    caseId: null,
    chosenIndex: index % 4,
    correct: index % 5 !== 0,
    flagged: false,
    answeredAt: START_TIME + index * 7_919,
  }));
}

export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: randomUUID(),
    kind: 'topic',
    refId: 'drivers-hours',
    deviceId: randomUUID(),
    state: 'inProgress',
    startedAt: START_TIME,
    finishedAt: null,
    deadlineAt: null,
    activeMs: 12_000,
    currentIndex: 0,
    score: 1,
    maxScore: 2,
    passed: null,
    expiredWhileAway: false,
    usedFreeStart: false,
    updatedAt: START_TIME,
    deletedAt: null,
    answers: buildAnswers(2),
    clipResults: [],
    ...overrides,
  };
}

export function buildAttempts(attemptCount: number, answerCount: number): Attempt[] {
  return Array.from({ length: attemptCount }, () =>
    buildAttempt({ answers: buildAnswers(answerCount) }),
  );
}

export function buildTombstone(attempt: Attempt, deletedAt: number): Attempt {
  return { ...attempt, updatedAt: deletedAt, deletedAt, answers: [], clipResults: [] };
}

export function buildMark(overrides: Partial<Mark> = {}): Mark {
  return {
    kind: 'checklistTick',
    itemId: 'medical',
    isSet: true,
    updatedAt: START_TIME,
    deletedAt: null,
    ...overrides,
  };
}

export function buildCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}
