// The folder of 0.2.2 is from a server that was killed with commits still in its journal.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE } from '../../apps/server/src/store/sqlite/format';
import { openEmbedded } from '../contract/harness';
import { everyDocument } from './audit';
import { CONTENTS, unpack, unpackDatabase } from './kept-folder';
import { newFolder } from './server-process';

test('the journal of format 2 is applied, and leaves no copy that erasure would miss', async () => {
  const dataDir = newFolder();
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  unpackDatabase('0.2.2', dataDir);
  const old = new Sqlite(join(dataDir, DATABASE_FILE), { readonly: true });
  const lastChange = old.prepare('SELECT max(seq) FROM journal').pluck().get();
  old.close();
  const everyByte = () =>
    readdirSync(dataDir)
      .map((name) => readFileSync(join(dataDir, name), 'latin1'))
      .join('');

  const database = openEmbedded(dataDir);
  onTestFinished(database.close);
  const { store, engine } = database;
  const kept = JSON.parse(unpack('0.2.2', CONTENTS));
  const ids = (await everyDocument(database)).map(({ _id }) => _id);
  expect(ids).toEqual(Object.keys(kept.documents));
  expect(engine.writer.seq).toBe(lastChange);

  expect(everyByte()).toContain('"audience"');
  await store.remove(ids);
  await store.scrub();
  expect(everyByte().includes('"audience"')).toBe(false);
  expect(engine.sql.prepare('SELECT count(*) FROM members').pluck().get()).toBe(0);
});
