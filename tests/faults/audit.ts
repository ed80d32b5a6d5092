import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { channel } from '@junk-market/domain';
import { project, projectAccount, projectMessages } from '@junk-market/domain/server';
import { expect } from 'vitest';
import { storedIds } from '../../apps/server/src/records/stored-id';
import { readChannels } from '../../apps/server/src/store/read-channels';
import { openEmbeddedDatabase } from '../../apps/server/src/store/sqlite';
import { newFolder } from './server-process';

const PROJECTIONS = { deal: project, chat: projectMessages, account: projectAccount };
/** Written beside a deal, and not derived from it. */
const LOOSE_TYPES = ['notification', 'locationPing', 'note'];

export const asJson = (value) => JSON.parse(JSON.stringify(value));

export const everyDocument = ({ store, engine }) => store.getMany(engine.documents.ids());

/** Opens a copy, so that recovering the folder itself is left to the server. */
export async function inspectCopy(server, inspect) {
  const dataDir = newFolder();
  for (const name of readdirSync(server.dataDir).filter((file) => file.includes('.sqlite'))) {
    copyFileSync(join(server.dataDir, name), join(dataDir, name));
  }
  const database = openEmbeddedDatabase({
    dataDir,
    identityProviders: [],
    secureCookies: false,
    now: server.now,
    log: console,
  });
  try {
    return await inspect(database);
  } finally {
    await database.close();
    rmSync(dataDir, { recursive: true });
  }
}

/** Nothing is half applied: each record has its documents, photos and feeds, and nothing else does. */
export async function expectWhole(database) {
  expect(database.engine.sql.pragma('integrity_check', { simple: true })).toBe('ok');
  const all = await everyDocument(database);
  const stored = new Map(all.map((document) => [document._id, document]));
  const records = all.filter(({ type }) => type in PROJECTIONS);
  const storedId = storedIds(stored.get('installation').secret);
  const derived = new Map(
    records
      .flatMap(({ type, state }) => PROJECTIONS[type](state))
      .map((each) => [storedId(each._id), { ...each, _id: storedId(each._id) }]),
  );
  for (const [id, document] of derived) {
    const { _rev, _attachments, version, ...content } = stored.get(id) ?? {};
    expect(asJson(content)).toEqual(asJson(document));
  }
  const strays = all.filter(
    ({ _id, type, requestId }) => requestId && !LOOSE_TYPES.includes(type) && !derived.has(_id),
  );
  expect(strays).toEqual([]);
  await expectPhotos(database.store, all);
  await expectFeeds(database.store, all);
}

async function expectPhotos(store, all) {
  for (const { _id, _attachments } of all.filter(({ type }) => type === 'photo')) {
    for (const size of ['full', 'thumb']) {
      expect((await store.getAttachment(_id, size)).data.length).toBe(_attachments[size].length);
    }
  }
}

async function expectFeeds(store, all) {
  const addressed = new Map(
    all.filter(({ type }) => type === 'account').map(({ id }) => [channel.user(id), []]),
  );
  for (const { _id, audience = [] } of all) {
    for (const name of audience) addressed.get(name)?.push(_id);
  }
  for (const [name, ids] of addressed) {
    const feed = await readChannels(store, [name]);
    expect(feed.map(({ _id }) => _id).sort()).toEqual(ids.sort());
  }
}
