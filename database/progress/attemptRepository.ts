import {
  isAnswerCounted,
  type Attempt,
  type AttemptKind,
  type AttemptSummary,
} from '@/domain/attempts/attempt';

import { replaceAttempts, selectAttempts, selectAttemptSummaries } from './attemptRows';
import type { ProgressDatabase } from './progressDatabase';

const IS_RUNNING = `state = 'inProgress' AND deleted_at IS NULL`;

export function createAttemptRepository(database: ProgressDatabase) {
  return {
    async getAttempt(id: string): Promise<Attempt | null> {
      const [attempt] = await database.read((transaction) =>
        selectAttempts(transaction, 'WHERE id = ? AND deleted_at IS NULL', [id]),
      );
      return attempt ?? null;
    },

    /** Returns the running and submitted attempts of one kind, newest first. */
    getSummaries(kind: AttemptKind): Promise<AttemptSummary[]> {
      return selectAttemptSummaries(
        database,
        `WHERE kind = ? AND deleted_at IS NULL AND state != 'abandoned' ORDER BY started_at DESC`,
        [kind],
      );
    },

    /** Returns the latest mock of `kind`, and the `trendLength` latest that count in a trend. */
    getLatestMocks(kind: AttemptKind, trendLength: number): Promise<AttemptSummary[]> {
      const selectIds = `SELECT id FROM attempts WHERE kind = ? AND deleted_at IS NULL AND state = 'submitted'`;
      return selectAttemptSummaries(
        database,
        `WHERE id IN (${selectIds} ORDER BY finished_at DESC LIMIT 1)
           OR id IN (${selectIds} AND NOT expired_while_away ORDER BY started_at DESC LIMIT ?)
         ORDER BY started_at DESC`,
        [kind, kind, trendLength],
      );
    },

    /** Returns the attempts that `deviceId` can resume, most recently used first. */
    getRunningSummaries(deviceId: string): Promise<AttemptSummary[]> {
      return selectAttemptSummaries(
        database,
        `WHERE device_id = ? AND ${IS_RUNNING} ORDER BY updated_at DESC`,
        [deviceId],
      );
    },

    async hasAttempts(): Promise<boolean> {
      const rows = await database.getAll('SELECT 1 FROM attempts WHERE deleted_at IS NULL LIMIT 1');
      return rows.length > 0;
    },

    /**
     * Stores `attempt` and returns its id, unless its device is already running one with the same
     * kind and `refId`: then it returns that one's id.
     */
    insertUnlessRunning(attempt: Attempt): Promise<string> {
      return database.write(async (transaction) => {
        const [running] = await selectAttemptSummaries(
          transaction,
          `WHERE device_id = ? AND kind = ? AND ref_id = ? AND ${IS_RUNNING}`,
          [attempt.deviceId, attempt.kind, attempt.refId],
        );
        if (running) return running.id;

        await replaceAttempts(transaction, [attempt], { isPending: true });
        return attempt.id;
      });
    },

    /** Saves a running attempt's index and time, and the answer at `answerIndex` unless null. */
    saveQuizProgress(attempt: Attempt, answerIndex: number | null, now: number): Promise<void> {
      return database.write(async (transaction) => {
        const updatedRows = await transaction.getAll(
          `UPDATE attempts
           SET current_index = ?, active_ms = ?, updated_at = MAX(?, updated_at + 1), is_pending = 1
           WHERE id = ? AND ${IS_RUNNING} RETURNING id`,
          [attempt.currentIndex, attempt.activeMs, now, attempt.id],
        );
        if (updatedRows.length === 0) throw new Error(`Attempt ${attempt.id} is not running`);
        if (answerIndex === null) return;

        const answer = attempt.answers[answerIndex];
        if (!answer) throw new Error(`Attempt ${attempt.id} has no answer ${answerIndex}`);
        await transaction.run(
          `UPDATE answers SET chosen_index = ?, correct = ?, flagged = ?, answered_at = ?, is_counted = ?
           WHERE attempt_id = ? AND position = ?`,
          [
            answer.chosenIndex,
            Number(answer.correct),
            Number(answer.flagged),
            answer.answeredAt,
            Number(isAnswerCounted(attempt, answer)),
            attempt.id,
            answerIndex,
          ],
        );
      });
    },

    /**
     * Applies `transform` to the stored attempt if it is still running, and returns the result.
     * A finished attempt is returned unchanged, so submitting twice has one effect.
     */
    updateRunning(
      id: string,
      now: number,
      transform: (attempt: Attempt, now: number) => Attempt,
    ): Promise<Attempt> {
      return database.write(async (transaction) => {
        const [stored] = await selectAttempts(transaction, 'WHERE id = ? AND deleted_at IS NULL', [
          id,
        ]);
        if (!stored) throw new Error(`Attempt ${id} does not exist`);
        if (stored.state !== 'inProgress') return stored;

        const updated = {
          ...transform(stored, now),
          updatedAt: Math.max(now, stored.updatedAt + 1),
        };
        await replaceAttempts(transaction, [updated], { isPending: true });
        return updated;
      });
    },
  };
}

export type AttemptRepository = ReturnType<typeof createAttemptRepository>;
