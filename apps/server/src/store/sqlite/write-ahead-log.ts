import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { Connection } from './format';

const EMPTYING = { tries: 50, everyMs: 200, patienceMs: 20 };

/**
 * Lets the log start over. Flushing a file that is overwritten takes half as long as one that grows.
 * A failure, such as a full disk, is left for a commit to meet and report.
 */
export function checkpoint(sql: Connection): void {
  try {
    sql.pragma('wal_checkpoint(PASSIVE)');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
  }
}

/** Resolves to false if something, such as a backup, went on reading the log. */
export async function emptyLog(sql: Connection): Promise<boolean> {
  const usual = sql.pragma('busy_timeout', { simple: true });
  for (let tries = 0; tries < EMPTYING.tries && sql.open; tries++) {
    // Every other call waits while this one does.
    sql.pragma(`busy_timeout = ${EMPTYING.patienceMs}`);
    try {
      if (sql.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0) return true;
    } finally {
      sql.pragma(`busy_timeout = ${usual}`);
    }
    await sleep(EMPTYING.everyMs);
  }
  return false;
}
