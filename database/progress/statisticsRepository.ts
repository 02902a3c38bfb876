import type { LatestAnswers } from '@/domain/statistics/latestAnswers';
import type { TopicTotals } from '@/domain/statistics/topicStatistics';

import type { ProgressDatabase } from './progressDatabase';

type LatestAnswerRow = [questionId: string, questionHash: string, correct: number, at: number];

export function createStatisticsRepository(database: ProgressDatabase) {
  return {
    getTopicTotals(): Promise<TopicTotals[]> {
      return database.getAll<TopicTotals>(
        `SELECT bank_id AS bankId, COUNT(*) AS answeredCount, SUM(correct) AS correctCount
         FROM answers WHERE is_counted = 1 AND bank_id IS NOT NULL GROUP BY bank_id`,
      );
    },

    async getLatestAnswers(): Promise<LatestAnswers> {
      // With MAX, SQLite takes the other columns from the row that holds the maximum. One JSON
      // value crosses from SQLite much faster than a row for each question.
      const [result] = await database.getAll<{ rowsJson: string }>(
        `SELECT json_group_array(json_array(question_id, question_hash, correct, latest_at)) AS rowsJson
         FROM (
           SELECT question_id, question_hash, correct, MAX(answered_at) AS latest_at
           FROM answers WHERE is_counted = 1 GROUP BY question_id
         )`,
      );
      const rows = JSON.parse(result?.rowsJson ?? '[]') as LatestAnswerRow[];
      return new Map(
        rows.map(([questionId, questionHash, correct, answeredAt]) => [
          questionId,
          { questionHash, correct: correct === 1, answeredAt },
        ]),
      );
    },

    /** Counts how many of `caseIds` had a question answered before `time`, in any attempt. */
    async countCasesSeenBefore(caseIds: string[], time: number): Promise<number> {
      const rows = await database.getAll(
        `SELECT value FROM json_each(?)
         WHERE EXISTS (SELECT 1 FROM answers WHERE case_id = value AND answered_at < ?)`,
        [JSON.stringify(caseIds), time],
      );
      return rows.length;
    },
  };
}

export type StatisticsRepository = ReturnType<typeof createStatisticsRepository>;
