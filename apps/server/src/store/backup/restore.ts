import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { type Installation, openInstallation } from '../../installation';
import type { Settings } from '../../settings';
import { createEmbeddedStore } from '../sqlite/embedded-store';
import { openEngine } from '../sqlite/engine';
import { DATABASE_FILE, DataFolderError, FORMAT_VERSION, lockFolder } from '../sqlite/format';
import { type Progress, readSeal, readWithProgress, unseal } from './seal';

interface Options {
  settings: Settings;
  /** Whether a database that is already in the folder may be moved to `asideDir`. */
  replace: boolean;
  asideDir: string;
  report: Progress;
}

/** Leaves the folder as it was unless the whole backup is sound, and suits the settings. */
export async function restore(file: string, options: Options): Promise<void> {
  const { settings, replace, asideDir, report } = options;
  const { DATA_DIR } = settings;
  if (!(await readSeal(file))) {
    throw new DataFolderError(`${file} is not a backup, or its end is missing.`);
  }
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const lock = lockFolder(DATA_DIR);
  const staging = join(DATA_DIR, 'restoring');
  const clearStaging = () => rm(staging, { recursive: true, force: true });
  try {
    // A write-ahead log goes with its database, or SQLite would apply it to the restored one.
    const present = (await readdir(DATA_DIR)).filter((name) => name.startsWith(DATABASE_FILE));
    if (present.length > 0 && !replace) {
      throw new DataFolderError(
        `${DATA_DIR} already holds data. Add --replace to set it aside and restore in its place.`,
      );
    }
    await clearStaging();
    await mkdir(staging, { mode: 0o700 });
    await stage(file, join(staging, DATABASE_FILE), report);
    await startNewEpoch(staging, settings);
    if (present.length > 0) await mkdir(asideDir, { mode: 0o700 });
    for (const name of present) await rename(join(DATA_DIR, name), join(asideDir, name));
    await rename(join(staging, DATABASE_FILE), join(DATA_DIR, DATABASE_FILE));
  } finally {
    await clearStaging();
    lock.close();
  }
}

async function stage(file: string, copy: string, report: Progress): Promise<void> {
  const bytes = readWithProgress(file, (done) => report('Copying', done));
  await writeFile(copy, bytes, { flush: true });
  if (!(await unseal(copy, report))) {
    throw new DataFolderError(`${file} is damaged: it no longer matches its checksum.`);
  }
  const sql = new Sqlite(copy);
  const format = Number(sql.pragma('user_version', { simple: true }));
  sql.close();
  if (format > FORMAT_VERSION) {
    throw new DataFolderError(
      `${file} was made by a newer version (format ${format}; this version reads up to ${FORMAT_VERSION}). Upgrade first.`,
    );
  }
}

// Apps hold documents and a place in the feed from a history that no longer happened.
async function startNewEpoch(dataDir: string, settings: Settings): Promise<void> {
  const engine = openEngine(dataDir, Date.now);
  try {
    const store = createEmbeddedStore(engine);
    const old = await openInstallation(store, settings);
    const renewed: Installation = { ...old, version: old.version + 1, epoch: randomUUID() };
    await store.putNewer([renewed]);
  } finally {
    await engine.close();
  }
}
