import Sqlite from 'better-sqlite3';
import { StoreUnavailableError } from '../store';
import type { Filer } from './filer';
import type { Connection } from './format';
import { emptyLog } from './write-ahead-log';
import { explain } from './writer';

/**
 * Slots are blanked as they are given up, so once the journal is filed only the write-ahead log
 * still holds the past.
 */
export async function scrub(sql: Connection, filer: Filer): Promise<void> {
  await filer.empty();
  try {
    if (await emptyLog(sql)) return;
  } catch (error) {
    throw error instanceof Sqlite.SqliteError ? explain(error) : error;
  }
  throw new StoreUnavailableError('Erased data stays in the log while a backup reads it.');
}
