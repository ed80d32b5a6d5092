import { setTimeout as sleep } from 'node:timers/promises';
import { StoreUnavailableError } from '../store';
import type { Connection } from './format';
import { toStoreError } from './writer';

const TRIES = 50;
const RETRY_MS = 200;
/** Short, because the whole server waits while SQLite does. */
const BUSY_TIMEOUT_MS = 20;

/** Empties the write-ahead log, which is the only place that still holds overwritten slots. */
export async function scrub(sql: Connection): Promise<void> {
  for (let tries = 0; tries < TRIES && sql.open; tries++) {
    if (truncateLog(sql)) return;
    await sleep(RETRY_MS);
  }
  throw new StoreUnavailableError('Erased data stays in the log while a backup reads it.');
}

/** False if another program, such as a backup, is reading the log. */
function truncateLog(sql: Connection): boolean {
  const usualTimeout = sql.pragma('busy_timeout', { simple: true });
  sql.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  try {
    return sql.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } catch (error) {
    throw toStoreError(error);
  } finally {
    sql.pragma(`busy_timeout = ${usualTimeout}`);
  }
}
