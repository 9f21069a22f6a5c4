/** Photos, day summaries, memos, retrospectives, and the covering indexes that search scans. */
export const DIARY_MIGRATION = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    search_text TEXT NOT NULL,
    file_name TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    caption TEXT
  ) STRICT;
  CREATE INDEX photos_by_time ON photos (date, taken_at);

  CREATE TABLE day_summaries (
    date TEXT PRIMARY KEY,
    search_text TEXT NOT NULL,
    text TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('template', 'ai')),
    used_entry_ids TEXT NOT NULL,
    used_photo_ids TEXT NOT NULL,
    edited_by_user INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE day_memos (
    date TEXT PRIMARY KEY,
    search_text TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE retrospectives (
    id TEXT PRIMARY KEY,
    month TEXT NOT NULL UNIQUE,
    stats TEXT NOT NULL,
    text TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('template', 'ai')),
    edited_by_user INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;

  -- Descending, so that a count from a given day backwards has no end bound to check on each row.
  CREATE INDEX entries_search ON entries (date DESC, search_text);
  CREATE INDEX photos_search ON photos (date DESC, search_text);
`;
