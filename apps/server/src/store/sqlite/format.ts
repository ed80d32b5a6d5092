import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { MIGRATIONS } from './migrations';

export type Connection = Sqlite.Database;

export const DATABASE_FILE = 'market.sqlite';
const LOCK_FILE = 'market.lock';

const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 10000;`;

/** The folder cannot be opened, for a reason that its operator can act on. */
export class DataFolderError extends Error {}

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
    for (const migration of MIGRATIONS.slice(version)) {
      if (typeof migration === 'string') sql.exec(migration);
      else migration(sql);
    }
    sql.pragma(`user_version = ${FORMAT_VERSION}`);
  })();
}
