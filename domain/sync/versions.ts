import type { Attempt, AttemptSummary } from '../attempts/attempt';
import type { Mark } from '../marks/mark';

/** The rows that one request carries. */
export interface SyncRows {
  attempts: Attempt[];
  marks: Mark[];
}

export type AttemptVersion = Pick<AttemptSummary, 'state' | 'updatedAt' | 'deletedAt'>;

const PRECEDENCE = { mutable: 0, submitted: 1, deleted: 2 } as const;

function getPrecedence({ state, deletedAt }: AttemptVersion): number {
  if (deletedAt !== null) return PRECEDENCE.deleted;
  return state === 'submitted' ? PRECEDENCE.submitted : PRECEDENCE.mutable;
}

/** The server's rule, from docs/sync.md. On a tie `stored` stands. */
export function canReplaceAttempt(incoming: AttemptVersion, stored: AttemptVersion): boolean {
  const storedPrecedence = getPrecedence(stored);
  if (getPrecedence(incoming) > storedPrecedence) return true;
  return storedPrecedence === PRECEDENCE.mutable && incoming.updatedAt > stored.updatedAt;
}

/** A mark's tombstone is not final: the learner can tick the same item again. */
export function canReplaceMark(incoming: Pick<Mark, 'updatedAt'>, stored: Pick<Mark, 'updatedAt'>) {
  return incoming.updatedAt > stored.updatedAt;
}

export function getMarkKey({ kind, itemId }: Pick<Mark, 'kind' | 'itemId'>): string {
  return `${kind}:${itemId}`;
}
