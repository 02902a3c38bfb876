import {
  isAnswerCounted,
  type Answer,
  type Attempt,
  type AttemptSummary,
  type ClipResult,
} from '@/domain/attempts/attempt';

import type { SqlExecutor, SqlValue } from '../sqlDatabase';

// Maps attempts to and from their three tables. A list crosses to SQLite as one JSON parameter,
// so that it costs one statement whatever its length.

type WithIntegerBooleans<Value> = {
  [Key in keyof Value]: boolean extends Value[Key] ? number | null : Value[Key];
};

type AttemptRow = WithIntegerBooleans<AttemptSummary>;
type AnswerRow = WithIntegerBooleans<Answer> & { attemptId: string };
type ClipResultRow = Omit<ClipResult, 'clickTimesMs'> & { attemptId: string; clicksJson: string };

/** `clauses` is the SQL that follows `FROM attempts`. */
export async function selectAttemptSummaries(
  database: Pick<SqlExecutor, 'getAll'>,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<AttemptSummary[]> {
  const rows = await database.getAll<AttemptRow>(
    `SELECT id, kind, ref_id AS refId, device_id AS deviceId, state, started_at AS startedAt,
       finished_at AS finishedAt, deadline_at AS deadlineAt, active_ms AS activeMs,
       current_index AS currentIndex, score, max_score AS maxScore, passed,
       expired_while_away AS expiredWhileAway, used_free_start AS usedFreeStart,
       updated_at AS updatedAt, deleted_at AS deletedAt
     FROM attempts ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    passed: row.passed === null ? null : row.passed === 1,
    expiredWhileAway: row.expiredWhileAway === 1,
    usedFreeStart: row.usedFreeStart === 1,
  }));
}

/** As `selectAttemptSummaries`, with each attempt's answers and clip results. */
export async function selectAttempts(
  transaction: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Attempt[]> {
  const summaries = await selectAttemptSummaries(transaction, clauses, parameters);
  if (summaries.length === 0) return [];

  const attempts = new Map<string, Attempt>(
    summaries.map((summary) => [summary.id, { ...summary, answers: [], clipResults: [] }]),
  );
  const idsJson = JSON.stringify([...attempts.keys()]);

  const answerRows = await transaction.getAll<AnswerRow>(
    `SELECT attempt_id AS attemptId, question_id AS questionId, question_hash AS questionHash,
       bank_id AS bankId, case_id AS caseId, chosen_index AS chosenIndex, correct, flagged,
       answered_at AS answeredAt
     FROM answers WHERE attempt_id IN (SELECT value FROM json_each(?))
     ORDER BY attempt_id, position`,
    [idsJson],
  );
  for (const { attemptId, ...row } of answerRows) {
    const answer = { ...row, correct: row.correct === 1, flagged: row.flagged === 1 };
    attempts.get(attemptId)?.answers.push(answer);
  }

  const clipResultRows = await transaction.getAll<ClipResultRow>(
    `SELECT attempt_id AS attemptId, clip_id AS clipId, score, max_score AS maxScore,
       click_times_json AS clicksJson, watched_at AS watchedAt
     FROM clip_results WHERE attempt_id IN (SELECT value FROM json_each(?))
     ORDER BY attempt_id, position`,
    [idsJson],
  );
  for (const { attemptId, clicksJson, ...row } of clipResultRows) {
    const clickTimesMs = JSON.parse(clicksJson) as number[];
    attempts.get(attemptId)?.clipResults.push({ ...row, clickTimesMs });
  }

  return [...attempts.values()];
}

/** Stores `attempts` exactly as given, in place of any with the same ids. */
export async function replaceAttempts(
  transaction: SqlExecutor,
  attempts: Attempt[],
  { isPending }: { isPending: boolean },
): Promise<void> {
  await transaction.run('DELETE FROM attempts WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attempts.map((attempt) => attempt.id)),
  ]);
  await insertRows(
    transaction,
    'attempts',
    attempts.map((attempt) => ({
      id: attempt.id,
      kind: attempt.kind,
      ref_id: attempt.refId,
      device_id: attempt.deviceId,
      state: attempt.state,
      started_at: attempt.startedAt,
      finished_at: attempt.finishedAt,
      deadline_at: attempt.deadlineAt,
      active_ms: attempt.activeMs,
      current_index: attempt.currentIndex,
      score: attempt.score,
      max_score: attempt.maxScore,
      passed: attempt.passed,
      expired_while_away: attempt.expiredWhileAway,
      used_free_start: attempt.usedFreeStart,
      updated_at: attempt.updatedAt,
      deleted_at: attempt.deletedAt,
      is_pending: isPending,
    })),
  );
  await insertRows(transaction, 'answers', attempts.flatMap(createAnswerRows));
  await insertRows(transaction, 'clip_results', attempts.flatMap(createClipResultRows));
}

type Row = Record<string, SqlValue | boolean>;

function createAnswerRows(attempt: Attempt): Row[] {
  return attempt.answers.map((answer, position) => ({
    attempt_id: attempt.id,
    position,
    question_id: answer.questionId,
    question_hash: answer.questionHash,
    bank_id: answer.bankId,
    case_id: answer.caseId,
    chosen_index: answer.chosenIndex,
    correct: answer.correct,
    flagged: answer.flagged,
    answered_at: answer.answeredAt,
    is_counted: isAnswerCounted(attempt, answer),
  }));
}

function createClipResultRows(attempt: Attempt): Row[] {
  return attempt.clipResults.map((clipResult, position) => ({
    attempt_id: attempt.id,
    position,
    clip_id: clipResult.clipId,
    score: clipResult.score,
    max_score: clipResult.maxScore,
    click_times_json: JSON.stringify(clipResult.clickTimesMs),
    watched_at: clipResult.watchedAt,
  }));
}

async function insertRows(transaction: SqlExecutor, table: string, rows: Row[]): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow);
  const values = columns.map((_column, index) => `value ->> ${index}`);
  await transaction.run(
    `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}
