/** View Together. Room keys and member secrets are never stored here. */
export const ROOMS_MIGRATION = `
  CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    member_id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('friend', 'partner')),
    name TEXT NOT NULL,
    label TEXT NOT NULL,
    status TEXT NOT NULL,
    joined_at INTEGER NOT NULL,
    confirmed_at INTEGER,
    retired_by TEXT,
    shares_busy_hours INTEGER NOT NULL,
    is_self_counted INTEGER NOT NULL,
    slot_preferences TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    needs_upload INTEGER NOT NULL,
    etag TEXT,
    fetched_at INTEGER,
    last_upload TEXT
  ) STRICT;

  CREATE TABLE room_members (
    room_id TEXT NOT NULL REFERENCES rooms (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    color_index INTEGER NOT NULL,
    is_counted INTEGER NOT NULL,
    is_present INTEGER NOT NULL,
    sequence INTEGER,
    header TEXT,
    blocks TEXT NOT NULL,
    PRIMARY KEY (room_id, id)
  ) STRICT;

  CREATE TABLE pending_leaves (
    member_id TEXT PRIMARY KEY,
    room_id TEXT NOT NULL,
    room_name TEXT NOT NULL
  ) STRICT;

  CREATE TABLE busy_hours (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    weekdays TEXT NOT NULL,
    start_min INTEGER NOT NULL CHECK (start_min BETWEEN 0 AND 1439),
    end_min INTEGER NOT NULL CHECK (end_min > start_min),
    skipped_dates TEXT NOT NULL
  ) STRICT;
`;
