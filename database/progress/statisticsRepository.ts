import type { TopicBank } from '@/domain/content/catalogue';
import type { QuestionRef } from '@/domain/content/question';
import type { LatestAnswers } from '@/domain/statistics/latestAnswers';
import type { TopicTotals } from '@/domain/statistics/topicStatistics';

import type { ProgressDatabase } from './progressDatabase';

type LatestAnswerRow = [questionId: string, questionHash: string, correct: number, at: number];

export function createStatisticsRepository(database: ProgressDatabase) {
  return {
    /** Leaves out a bank with no counted answers. */
    async getTopicTotals(banks: TopicBank[]): Promise<TopicTotals[]> {
      // Counting two index ranges for each bank takes half the time of a GROUP BY.
      const countAnswers = 'SELECT COUNT(*) FROM answers WHERE is_counted = 1 AND bank_id = value';
      const rows = await database.getAll<{
        bankId: string;
        correctCount: number;
        wrongCount: number;
      }>(
        `SELECT value AS bankId, (${countAnswers} AND correct = 1) AS correctCount,
           (${countAnswers} AND correct = 0) AS wrongCount
         FROM json_each(?)`,
        [JSON.stringify(banks.map(({ id }) => id))],
      );
      return rows
        .map(({ wrongCount, ...row }) => ({ ...row, answeredCount: row.correctCount + wrongCount }))
        .filter(({ answeredCount }) => answeredCount > 0);
    },

    async getLatestAnswers(questions: QuestionRef[]): Promise<LatestAnswers> {
      // One index seek for each question, however long its history. One JSON value crosses from
      // SQLite much faster than a row for each question.
      const [result] = await database.getAll<{ rowsJson: string }>(
        `SELECT json_group_array(json((
           SELECT json_array(question_id, question_hash, correct, answered_at) FROM answers
           WHERE is_counted = 1 AND question_id = value ORDER BY answered_at DESC LIMIT 1
         ))) AS rowsJson FROM json_each(?)`,
        [JSON.stringify(questions.map(({ id }) => id))],
      );
      const rows = JSON.parse(result?.rowsJson ?? '[]') as (LatestAnswerRow | null)[];
      return new Map(
        rows
          .filter((row) => row !== null)
          .map(([questionId, questionHash, correct, answeredAt]) => [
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
