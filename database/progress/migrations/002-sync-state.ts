export const syncStateMigration = `
  -- One row. user_id outlives a sign-out, so that a later sign-in knows whose progress this is.
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    user_id TEXT,
    email TEXT,
    cursor TEXT,
    last_synced_at INTEGER
  );
  INSERT INTO sync_state (id) VALUES (1);
`;
