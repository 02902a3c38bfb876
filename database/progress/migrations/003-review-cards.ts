/**
 * A cache of each question's review card. It is derived from `answers`, and is never synced. The
 * triggers list a question as stale whenever its counted answers change, by any route.
 */
export const reviewCardsMigration = `
  CREATE TABLE review_cards (
    question_id TEXT PRIMARY KEY,
    card_json TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE stale_review_cards (question_id TEXT PRIMARY KEY) WITHOUT ROWID;
  INSERT INTO stale_review_cards SELECT DISTINCT question_id FROM answers WHERE is_counted = 1;

  CREATE TRIGGER invalidate_card_after_insert AFTER INSERT ON answers WHEN NEW.is_counted = 1
  BEGIN
    INSERT INTO stale_review_cards VALUES (NEW.question_id) ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER invalidate_card_after_update AFTER UPDATE ON answers
  WHEN OLD.is_counted = 1 OR NEW.is_counted = 1
  BEGIN
    INSERT INTO stale_review_cards VALUES (OLD.question_id), (NEW.question_id)
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER invalidate_card_after_delete AFTER DELETE ON answers WHEN OLD.is_counted = 1
  BEGIN
    INSERT INTO stale_review_cards VALUES (OLD.question_id) ON CONFLICT DO NOTHING;
  END;
`;
