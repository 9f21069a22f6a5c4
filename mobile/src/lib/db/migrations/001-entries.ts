/** Entries, and a key-value table for state that must change in the same transaction as data. */
export const ENTRIES_MIGRATION = `
  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    search_text TEXT NOT NULL,
    text TEXT NOT NULL,
    start_min INTEGER CHECK (start_min BETWEEN 0 AND 1439),
    end_min INTEGER CHECK (end_min IS NULL OR (start_min IS NOT NULL AND end_min > start_min)),
    alarm_offset_min INTEGER CHECK (alarm_offset_min IS NULL OR start_min IS NOT NULL),
    done INTEGER NOT NULL,
    done_at INTEGER,
    excluded_from_share INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX entries_by_time ON entries (date, start_min, created_at);

  CREATE TABLE app_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
`;
