import { rename, rm, writeFile } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { DataFolderError } from '../sqlite/format';
import { type Progress, seal } from './seal';

const PAGES_PER_STEP = 1000;

/** Copies the database as it stands now, while a server goes on writing to it. */
export async function backUp(database: string, file: string, report: Progress): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await copySnapshot(database, partial, report);
    await seal(partial, report);
    await rename(partial, file);
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    throw new DataFolderError(`${database} could not be copied to ${file}: ${error.message}.`);
  } finally {
    await rm(partial, { force: true });
  }
}

async function copySnapshot(database: string, file: string, report: Progress): Promise<void> {
  const source = new Sqlite(database, { readonly: true });
  try {
    // Without an open read, each write by the server would start the copy over.
    source.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
    await source.backup(file, {
      progress({ totalPages, remainingPages }) {
        report('Copying', 1 - remainingPages / totalPages);
        return PAGES_PER_STEP;
      },
    });
    report('Copying', 1);
  } finally {
    source.close();
  }
}
