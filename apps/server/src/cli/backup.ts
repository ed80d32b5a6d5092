import { existsSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Command } from 'commander';
import { createLog } from '../log';
import { openMarket } from '../open-market';
import { readSettings, type Settings, SetupError } from '../settings';
import { backUp } from '../store/backup/back-up';
import { restore } from '../store/backup/restore';
import type { Progress } from '../store/backup/seal';
import { existingDatabase } from './data-folder';
import { CommandError } from './failure';

export function backupCommand(): Command {
  return new Command('backup')
    .description('copy everything, photos included, into one file; the server may keep running')
    .argument('[path]', 'a new file, or a folder to make a dated one in', '.')
    .action(makeBackup);
}

export function restoreCommand(): Command {
  return new Command('restore')
    .description('put a backup into the data folder; the server must be stopped')
    .argument('<file>', 'a file that `backup` made')
    .option('--replace', 'if the folder holds data, set that aside in a subfolder', false)
    .action(restoreBackup);
}

async function makeBackup(path: string): Promise<void> {
  const database = existingDatabase(embeddedSettings());
  const isFolder = statSync(path, { throwIfNoEntry: false })?.isDirectory();
  const file = isFolder ? join(path, `junk-market-${timestamp()}.backup`) : path;
  if (path.endsWith('/') ? !isFolder : !existsSync(dirname(file))) {
    throw new CommandError(`There is no folder for ${path}. Create it first.`);
  }
  if (existsSync(file)) throw new CommandError(`${file} already exists. Name a new file.`);
  await backUp(database, file, printProgress());
  console.log(`Backed up to ${file} (${(statSync(file).size / 1e6).toFixed(1)} MB).`);
}

async function restoreBackup(file: string, { replace }: { replace: boolean }): Promise<void> {
  const settings = embeddedSettings();
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`There is no file ${file}.`);
  }
  const { DATA_DIR, PORT, LOG_LEVEL } = settings;
  const place = { url: `http://127.0.0.1:${PORT}`, now: Date.now, log: createLog(LOG_LEVEL) };
  const { asideDir, lines } = await restore(file, {
    dataDir: DATA_DIR,
    replace,
    asidePrefix: `replaced-${timestamp()}-`,
    open: (dataDir) => openMarket({ ...settings, DATA_DIR: dataDir }, place),
    report: printProgress(),
  });
  console.log(`Restored ${file} to ${DATA_DIR}. Start the server: everyone must sign in again.`);
  for (const line of lines) console.log(line);
  if (asideDir) console.log(`The earlier data is in ${asideDir}, until you delete it.`);
}

function embeddedSettings(): Settings {
  const settings = readSettings(process.env);
  if (!settings.APP_SERVICES_URL) return settings;
  throw new SetupError(
    'APP_SERVICES_URL: is set, and this command is for the embedded database. Use Couchbase’s own backups.',
  );
}

/** In UTC, such as 2027-01-31T04-00-00Z. */
function timestamp(): string {
  return new Date().toISOString().replace(/\.\d+/, '').replaceAll(':', '-');
}

/** A line for each tenth, which suits a terminal and a cron job's mail alike. */
function printProgress(): Progress {
  let shown = '';
  return (stage, fraction) => {
    const line = `${stage}: ${Math.floor(fraction * 10) * 10}%`;
    if (line !== shown) console.error(line);
    shown = line;
  };
}
