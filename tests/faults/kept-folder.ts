import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { serve } from '../contract/harness';
import { Person } from '../support/person';
import { asJson, everyDocument, inspectCopy } from './audit';

/** Holds one folder for each version: its database, and what that version read from it. */
export const KEPT_DIR = fileURLToPath(new URL('kept', import.meta.url));
export const DATABASE_COPY = 'market.sqlite.gz';
export const CONTENTS = 'contents.json.gz';

export const unpack = (version, file) => gunzipSync(readFileSync(join(KEPT_DIR, version, file)));

/** The database comes with its write-ahead log, if its server was killed. */
export function unpackDatabase(version, dataDir) {
  for (const file of readdirSync(join(KEPT_DIR, version))) {
    if (!file.includes('.sqlite')) continue;
    writeFileSync(join(dataDir, file.replace(/\.gz$/, '')), unpack(version, file));
  }
}

export const personAt = (site, { id, name, cookie }) => new Person(site, id, name, cookie);

/** Reads a copy of a data folder with no worker running, so that nothing in it moves. */
export function contentsOf(folder, { people, cursor }) {
  return inspectCopy(folder, async (database) => {
    const all = await everyDocument(database);
    return asJson({
      documents: Object.fromEntries(all.map(({ _rev, ...body }) => [body._id, body])),
      photos: await digestsOf(database, all),
      feeds: await feedsOf(database, people, cursor),
    });
  });
}

async function digestsOf({ store }, documents) {
  const digests = {};
  for (const { _id, _attachments = {} } of documents) {
    for (const name of Object.keys(_attachments)) {
      const { data } = await store.getAttachment(_id, name);
      digests[`${_id}/${name}`] = createHash('sha256').update(data).digest('hex');
    }
  }
  return digests;
}

/** What each session is told to hold and to drop: on a new phone, and on one that has `cursor`. */
async function feedsOf(database, people, cursor) {
  const { url, close } = await serve(database);
  const feeds = {};
  for (const person of people) {
    for (const since of [0, cursor]) {
      const { results } = await personAt({ url: new URL(url).origin }, person).changes(since);
      const rows = results.map(({ id, doc }) => `${doc?.type ? 'hold' : 'drop'} ${id}`);
      feeds[`${person.id} since ${since}`] = rows;
    }
  }
  await close();
  return feeds;
}
