export const initialMigration = `
  CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    device_id TEXT NOT NULL,
    state TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    deadline_at INTEGER,
    active_ms INTEGER NOT NULL,
    current_index INTEGER NOT NULL,
    score INTEGER NOT NULL,
    max_score INTEGER NOT NULL,
    passed INTEGER,
    expired_while_away INTEGER NOT NULL,
    used_free_start INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    is_pending INTEGER NOT NULL
  );
  CREATE INDEX attempts_by_kind ON attempts (kind, started_at) WHERE deleted_at IS NULL;
  CREATE INDEX running_attempts ON attempts (device_id) WHERE state = 'inProgress';
  CREATE INDEX pending_attempts ON attempts (id) WHERE is_pending = 1;

  CREATE TABLE answers (
    attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    question_id TEXT NOT NULL,
    question_hash TEXT NOT NULL,
    bank_id TEXT,
    case_id TEXT,
    chosen_index INTEGER,
    correct INTEGER NOT NULL,
    flagged INTEGER NOT NULL,
    answered_at INTEGER,
    -- Derived by isAnswerCounted, so that statistics read one index and need no join.
    is_counted INTEGER NOT NULL,
    PRIMARY KEY (attempt_id, position)
  ) WITHOUT ROWID;
  CREATE INDEX answers_by_bank ON answers (is_counted, bank_id, correct);
  CREATE INDEX answers_by_case ON answers (case_id, answered_at) WHERE case_id IS NOT NULL;
  CREATE INDEX answers_by_question
    ON answers (is_counted, question_id, answered_at, correct, question_hash);

  CREATE TABLE clip_results (
    attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    clip_id TEXT NOT NULL,
    score INTEGER,
    max_score INTEGER NOT NULL,
    click_times_json TEXT NOT NULL,
    watched_at INTEGER,
    PRIMARY KEY (attempt_id, position)
  ) WITHOUT ROWID;
  CREATE INDEX clip_results_by_clip ON clip_results (clip_id, watched_at, score);

  CREATE TABLE marks (
    kind TEXT NOT NULL,
    item_id TEXT NOT NULL,
    is_set INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    is_pending INTEGER NOT NULL,
    PRIMARY KEY (kind, item_id)
  ) WITHOUT ROWID;

  CREATE TABLE entitlements (
    payment_id TEXT PRIMARY KEY,
    module INTEGER NOT NULL,
    source TEXT NOT NULL,
    granted_at INTEGER NOT NULL
  );
`;
