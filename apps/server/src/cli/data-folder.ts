import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { type Settings, SetupError } from '../settings';
import { DATABASE_FILE } from '../store/sqlite/format';

/** A command that is run in the wrong folder must not quietly work on a new, empty database. */
export function existingDatabase({ DATA_DIR }: Settings): string {
  const path = join(DATA_DIR, DATABASE_FILE);
  if (statSync(path, { throwIfNoEntry: false })) return path;
  throw new SetupError(
    `DATA_DIR: there is no database in ${resolve(DATA_DIR)}. Run this in the server’s folder, with its settings, after it has started once.`,
  );
}
