import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { INSTALLATION_ID } from '../../apps/server/src/installation';
import { readSettings } from '../../apps/server/src/settings';
import { backUp } from '../../apps/server/src/store/backup/back-up';
import { restore } from '../../apps/server/src/store/backup/restore';
import { DATABASE_FILE } from '../../apps/server/src/store/sqlite/format';
import { CONTENTS, contentsOf, KEPT_DIR, unpack, unpackDatabase } from './kept-folder';
import { newFolder } from './server-process';

/** Made by that version's own `backup` command. */
const BACKUP = 'backup.gz';

test.each(readdirSync(KEPT_DIR))('a backup of version %s is restored whole', async (version) => {
  const folder = newFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [file, dataDir] = [join(folder, 'old.backup'), join(folder, 'restored')];
  const report = () => {};
  if (existsSync(join(KEPT_DIR, version, BACKUP))) writeFileSync(file, unpack(version, BACKUP));
  else {
    // A backup copies the file's pages, so this one is in the old format too.
    unpackDatabase(version, folder);
    await backUp(join(folder, DATABASE_FILE), file, report);
  }

  const settings = readSettings({ DATA_DIR: dataDir, MAP_PROVIDER: 'none' });
  await restore(file, { settings, replace: false, asideDir: join(folder, 'aside'), report });

  const kept = JSON.parse(unpack(version, CONTENTS));
  const now = () => kept.madeAt;
  const { documents, photos } = await contentsOf({ dataDir, now }, { people: [] });
  // A restore gives the installation a new epoch.
  delete kept.documents[INSTALLATION_ID];
  expect(documents).toMatchObject(kept.documents);
  expect(photos).toEqual(kept.photos);
});
