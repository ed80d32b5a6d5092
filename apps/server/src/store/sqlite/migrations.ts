import type { Database } from 'better-sqlite3';
import { removeJournal } from './remove-journal';

/** Entry n takes the stored format from version n to n + 1. Released entries never change. */
export const MIGRATIONS: (string | ((sql: Database) => void))[] = [
  `CREATE TABLE sequence (head INTEGER NOT NULL) STRICT;
   INSERT INTO sequence VALUES (1); -- change 1 is each reader's own row in their feed

   CREATE TABLE slots (slot INTEGER PRIMARY KEY, bytes BLOB NOT NULL) STRICT;
   CREATE TABLE free_slots (
     size INTEGER, slot INTEGER, PRIMARY KEY (size, slot)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE documents (
     key TEXT PRIMARY KEY, slot INTEGER NOT NULL, size INTEGER NOT NULL, expires_at INTEGER
   ) STRICT, WITHOUT ROWID;
   CREATE INDEX documents_by_expiry ON documents (expires_at) WHERE expires_at IS NOT NULL;

   CREATE TABLE attachments (
     id TEXT, name TEXT, content_type TEXT NOT NULL,
     slot INTEGER NOT NULL, size INTEGER NOT NULL, length INTEGER NOT NULL, PRIMARY KEY (id, name)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE members (
     channel TEXT, seq INTEGER, id TEXT NOT NULL, joined INTEGER NOT NULL,
     PRIMARY KEY (channel, seq)
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE removals (
     channel TEXT, seq INTEGER, id TEXT NOT NULL, joined INTEGER NOT NULL, rev TEXT NOT NULL,
     deleted INTEGER NOT NULL, removed_at INTEGER NOT NULL, PRIMARY KEY (channel, seq)
   ) STRICT, WITHOUT ROWID;
   CREATE INDEX removals_by_age ON removals (removed_at);

   CREATE TABLE access (
     user_id TEXT, channel TEXT, since INTEGER, grantors INTEGER NOT NULL,
     until INTEGER, ended_at INTEGER, PRIMARY KEY (user_id, channel, since)
   ) STRICT, WITHOUT ROWID;
   CREATE INDEX access_by_age ON access (ended_at) WHERE ended_at IS NOT NULL;

   CREATE TABLE sessions (
     hash TEXT PRIMARY KEY, user_id TEXT NOT NULL, expires_at INTEGER NOT NULL
   ) STRICT, WITHOUT ROWID;
   CREATE INDEX sessions_by_user ON sessions (user_id);
   CREATE INDEX sessions_by_expiry ON sessions (expires_at);`,

  'CREATE TABLE journal (seq INTEGER PRIMARY KEY, changes TEXT NOT NULL) STRICT;',

  removeJournal,
];
