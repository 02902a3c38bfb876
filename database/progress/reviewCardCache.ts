import {
  createReviewCard,
  type Review,
  type ReviewCard,
  type ReviewCards,
} from '@/domain/review/reviewCard';

import type { ProgressDatabase } from './progressDatabase';

type HistoryRow = [questionHash: string, correct: number, answeredAt: number];

// Tuples parse in half the time of objects, and Home reads every card.
type ReviewTuple = [day: number, isCorrect: boolean, intervalDays: number];
type CardTuple = [
  questionId: string,
  questionHash: string,
  isRecalled: boolean,
  latest: ReviewTuple,
  previous: ReviewTuple | null,
];

/** Rebuilds up to `batchSize` stale cards in one transaction, and returns how many it rebuilt. */
export function rebuildStaleCards(database: ProgressDatabase, batchSize: number): Promise<number> {
  return database.writeCache(async (transaction) => {
    const histories = await transaction.getAll<{ questionId: string; historyJson: string }>(
      `SELECT stale.question_id AS questionId, (
         SELECT json_group_array(json_array(question_hash, correct, answered_at))
         FROM answers WHERE is_counted = 1 AND question_id = stale.question_id
       ) AS historyJson
       FROM stale_review_cards AS stale LIMIT ?`,
      [batchSize],
    );
    if (histories.length === 0) return 0;

    const entriesJson = JSON.stringify(
      histories.map(({ questionId, historyJson }) => {
        const card = replayHistory(historyJson);
        return [questionId, card && encodeCard(questionId, card)];
      }),
    );
    for (const table of ['review_cards', 'stale_review_cards']) {
      await transaction.run(
        `DELETE FROM ${table} WHERE question_id IN (SELECT value ->> 0 FROM json_each(?))`,
        [entriesJson],
      );
    }
    await transaction.run(
      `INSERT INTO review_cards (question_id, card_json)
       SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE value ->> 1 IS NOT NULL`,
      [entriesJson],
    );
    return histories.length;
  });
}

function replayHistory(historyJson: string): ReviewCard | null {
  return createReviewCard(
    (JSON.parse(historyJson) as HistoryRow[]).map(([questionHash, correct, answeredAt]) => ({
      questionHash,
      correct: correct === 1,
      answeredAt,
    })),
  );
}

export async function selectReviewCards(database: ProgressDatabase): Promise<ReviewCards> {
  // One JSON value crosses from SQLite much faster than a row for each question.
  const [result] = await database.getAll<{ cardsJson: string | null }>(
    'SELECT group_concat(card_json) AS cardsJson FROM review_cards',
  );
  return new Map((JSON.parse(`[${result?.cardsJson ?? ''}]`) as CardTuple[]).map(decodeCard));
}

function encodeCard(questionId: string, card: ReviewCard): CardTuple {
  const { questionHash, isRecalled, latest, previous } = card;
  return [
    questionId,
    questionHash,
    isRecalled,
    encodeReview(latest),
    previous && encodeReview(previous),
  ];
}

function decodeCard(tuple: CardTuple): [string, ReviewCard] {
  const [questionId, questionHash, isRecalled, latest, previous] = tuple;
  return [
    questionId,
    {
      questionHash,
      isRecalled,
      latest: decodeReview(latest),
      previous: previous && decodeReview(previous),
    },
  ];
}

function encodeReview({ day, isCorrect, intervalDays }: Review): ReviewTuple {
  return [day, isCorrect, intervalDays];
}

function decodeReview([day, isCorrect, intervalDays]: ReviewTuple): Review {
  return { day, isCorrect, intervalDays };
}
