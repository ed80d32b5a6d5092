import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

export type Connection = Sqlite.Database;

export const DATABASE_FILE = 'market.sqlite';
const LOCK_FILE = 'market.lock';

const SETTINGS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;
                  PRAGMA wal_autocheckpoint = 16000; PRAGMA cache_size = -2000; PRAGMA temp_store = MEMORY`;

/** The folder cannot be opened, for a reason that its operator can act on. */
export class DataFolderError extends Error {}

/** Entry n takes the stored format from version n to n + 1. Released entries never change. */
const MIGRATIONS = [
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
];

export const FORMAT_VERSION = MIGRATIONS.length;

export interface DataFolder {
  sql: Connection;
  close(): void;
}

/** Takes the folder for this process alone, and brings its database to the current format. */
export function openDataFolder(dataDir: string): DataFolder {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = lockFolder(dataDir);
  const sql = new Sqlite(join(dataDir, DATABASE_FILE));
  const close = () => {
    sql.close();
    lock.close();
  };
  try {
    migrate(sql, dataDir);
  } catch (error) {
    close();
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    throw new DataFolderError(`The database in ${dataDir} cannot be opened: ${error.message}.`);
  }
  return { sql, close };
}

/** A further connection, for another thread of the process that has opened the folder. */
export function connect(file: string): Connection {
  return new Sqlite(file).exec(SETTINGS);
}

// The system drops this lock when its process dies, and the database stays open to a backup.
export function lockFolder(dataDir: string): Connection {
  const lock = new Sqlite(join(dataDir, LOCK_FILE), { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return lock;
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new DataFolderError(`Another server is already using the data folder ${dataDir}.`);
  }
}

function migrate(sql: Connection, dataDir: string): void {
  const version = Number(sql.pragma('user_version', { simple: true }));
  if (version > FORMAT_VERSION) {
    throw new DataFolderError(
      `The data in ${dataDir} was written by a newer version (format ${version}; this version ` +
        `reads up to ${FORMAT_VERSION}). Upgrade, or restore an earlier backup.`,
    );
  }
  sql.exec(SETTINGS);
  if (version === FORMAT_VERSION) return;
  sql.transaction(() => {
    for (const migration of MIGRATIONS.slice(version)) sql.exec(migration);
    sql.pragma(`user_version = ${FORMAT_VERSION}`);
  })();
}
