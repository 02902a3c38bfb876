import type { Attempt, Mark } from './recordSchemas.ts';

/**
 * A version with a higher precedence replaces one with a lower, whatever their times. Between
 * two mutable versions the later `updatedAt` wins. In every other case the stored version stands.
 */
export const PRECEDENCE = { mutable: 0, submitted: 1, deleted: 2 } as const;

export interface SyncRecord<Document extends Attempt | Mark = Attempt | Mark> {
  /** Unique within an account, across attempts and marks. */
  key: string;
  precedence: number;
  document: Document;
}

export function isAttempt(document: Attempt | Mark): document is Attempt {
  return 'id' in document;
}

export function isMark(document: Attempt | Mark): document is Mark {
  return !isAttempt(document);
}

export function createAttemptRecord(attempt: Attempt): SyncRecord<Attempt> {
  const key = `attempt:${attempt.id}`;
  if (attempt.deletedAt !== null) {
    const tombstone = { ...attempt, answers: [], clipResults: [] };
    return { key, precedence: PRECEDENCE.deleted, document: tombstone };
  }
  const precedence = attempt.state === 'submitted' ? PRECEDENCE.submitted : PRECEDENCE.mutable;
  return { key, precedence, document: attempt };
}

/** A mark's tombstone is not final: the learner can tick the same item again. */
export function createMarkRecord(mark: Mark): SyncRecord<Mark> {
  return { key: `${mark.kind}:${mark.itemId}`, precedence: PRECEDENCE.mutable, document: mark };
}
