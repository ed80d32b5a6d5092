import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { MOST_ROWS_PER_REPLY } from '../../apps/server/src/store/changes-parameters';
import { READ_LIMITS } from '../../apps/server/src/store/read-limiter';
import { slices } from '../../apps/server/src/store/slices';
import { DATABASE_LIMITS } from '../../apps/server/src/store/sqlite/limits';
import { PAGE_BYTES } from '../../apps/server/src/store/store';
import {
  doc,
  type Issuer,
  openEmbedded,
  type Person,
  scratchFolder,
  serve,
  signIn,
  startIssuer,
} from './harness';

/** The `_rev` of each document at the moment that the access rules saw it. */
const routed = vi.hoisted(() => ({ revisions: [] }));
vi.mock('@junk-market/domain', async (original) => {
  const domain = await original();
  const route = (document, ...rest) => {
    routed.revisions.push(document._rev);
    domain.route(document, ...rest);
  };
  return { ...domain, route };
});

const DAY = 24 * 60 * 60 * 1000;

let issuer: Issuer;
beforeAll(async () => {
  issuer = await startIssuer();
});
afterAll(() => issuer.close());

async function start(provider = issuer.provider) {
  const clock = { ahead: 0 };
  const database = openEmbedded(scratchFolder(), [provider], () => Date.now() + clock.ahead);
  const { url, close } = await serve(database);
  onTestFinished(() => close().then(database.close));
  return { ...database, clock, stop: close, signIn: (id?: string) => signIn(url, issuer, id) };
}

/** Fills the person's allowance of polls. One more is refused, which shows that all are held. */
async function holdPolls({ http, changes }: Person) {
  const params = { feed: 'longpoll', since: (await changes()).last };
  const polls = Array.from({ length: DATABASE_LIMITS.heldPolls + 1 }, () =>
    http.get('/_changes', { params }).then(({ status }) => status),
  );
  expect(await Promise.race(polls)).toBe(429);
  return { statuses: async () => (await Promise.all(polls)).filter((status) => status !== 429) };
}

const all = (status: number) => Array(DATABASE_LIMITS.heldPolls).fill(status);

test("one person's held polls are limited, and free their places when answered", async () => {
  const db = await start();
  const person = await db.signIn();
  for (const id of ['first', 'second']) {
    const polls = await holdPolls(person);
    await db.store.putNewer([doc(id, ['!'])]);
    expect(await polls.statuses()).toEqual(all(200));
  }
});

test.each(['revoke', 'removeUser'] as const)('%s ends held polls at once', async (end) => {
  const db = await start();
  const person = await db.signIn();
  const polls = await holdPolls(person);
  await db.sessions[end](person.userId);
  expect(await polls.statuses()).toEqual(all(401));
});

test('stopping the server answers held polls', async () => {
  const db = await start();
  const polls = await holdPolls(await db.signIn());
  await db.stop();
  expect(await polls.statuses()).toEqual(all(200));
});

test('a poll that hangs up frees its place', async () => {
  const db = await start();
  const person = await db.signIn();
  const params = { feed: 'longpoll', since: (await person.changes()).last };
  const held = vi.spyOn(db.engine.listeners, 'add');
  const hangUp = new AbortController();
  const poll = person.http.get('/_changes', { params, signal: hangUp.signal });
  await expect.poll(() => held.mock.calls.length).toBe(1);
  hangUp.abort();
  await expect(poll).rejects.toThrow('canceled');
  await person.changes();

  const polls = await holdPolls(person);
  await db.store.putNewer([doc('news', ['!'])]);
  expect(await polls.statuses()).toEqual(all(200));
});

test("one person's writes are limited, and nobody else's", async () => {
  const db = await start();
  const [busy, other] = [await db.signIn(), await db.signIn()];
  // Signing in was their first write.
  for (let n = 1; n < DATABASE_LIMITS.writesPerMinute; n++) {
    expect((await busy.http.put('/note', {})).status).toBe(403);
  }
  const { status, data } = await busy.http.put('/note', {});
  expect([status, data.reason]).toEqual([429, 'One person may write 600 times a minute']);
  expect((await other.http.put('/note', {})).status).toBe(403);
});

test('a reply holds a bounded number of rows, and its cursor leads to the rest', async () => {
  const db = await start();
  const person = await db.signIn();
  await db.store.putNewer(Array.from({ length: 1200 }, (_, n) => doc(`n${n}`, ['!'])));
  expect((await person.pull({ limit: 5000 })).length).toBeLessThanOrEqual(MOST_ROWS_PER_REPLY);
  await person.pull();
  expect(person.held.size).toBe(1200);
});

test('a reply ends at a size, says whether more follows, and always holds a row', async () => {
  const db = await start();
  const { http, changes } = await db.signIn();
  let since = (await changes()).last;
  const sizes = [0.6, 0.6, 3, 0.1, 0.1];
  const text = (size) => 'ก'.repeat((size * PAGE_BYTES) / 3);
  await db.store.putNewer(sizes.map((size, n) => doc(`n${n}`, ['!'], { text: text(size) })));
  const pages = [];
  for (let pending = true; pending; ) {
    const { data } = await http.get('/_changes', { params: { since, include_docs: true } });
    pages.push(data.results.map(({ id }) => id));
    ({ last_seq: since, pending } = data);
  }
  expect(pages).toEqual([['n0', 'n1'], ['n2'], ['n3', 'n4']]);
});

test("one person's full pages are built on separate turns, so others get theirs", async () => {
  const db = await start();
  const { http } = await db.signIn();
  await db.store.putNewer([doc('large', ['!'], { text: 'x'.repeat(PAGE_BYTES) })]);
  const { feed } = db.engine;
  let [thisTurn, most] = [0, 0];
  vi.spyOn(db.engine, 'feed').mockImplementation((...query) => {
    most = Math.max(most, ++thisTurn);
    setImmediate(() => {
      thisTurn = 0;
    });
    return feed(...query);
  });
  const readAll = () => Promise.all(Array.from({ length: 16 }, () => http.get('/_changes')));
  // The second time, the connections are open and the calls arrive together.
  await readAll();
  expect((await readAll()).map(({ status }) => status)).toEqual(Array(16).fill(200));
  expect(most).toBe(1);
});

test('a read that is over the limit is refused before the feed is read', async () => {
  const db = await start();
  const { http } = await db.signIn();
  const calls = READ_LIMITS.bytesPerMinute / READ_LIMITS.bytesPerCall;
  const feed = vi.spyOn(db.engine, 'feed');
  const statuses = [];
  for (const some of slices(Array(calls + 1).keys(), 20)) {
    statuses.push(
      ...(await Promise.all(some.map(async () => (await http.get('/_changes')).status))),
    );
  }
  expect(statuses).toEqual([...Array(calls).fill(200), 429]);
  expect(feed).toHaveBeenCalledTimes(calls);
});

test('the access rules see the new revision, never one from the body', async () => {
  const db = await start();
  const { documents, writer } = db.engine;
  const rev = await writer.write(() => documents.put({ ...doc('a', []), _rev: '99-mine' }));
  expect(routed.revisions.at(-1)).toBe(rev);
  expect(rev).toMatch(/^1-/);
});

test('one session too many ends the one unused for longest', async () => {
  const db = await start();
  const oldest = await db.signIn();
  db.clock.ahead = 1000;
  for (let n = 1; n < DATABASE_LIMITS.sessions; n++) await db.signIn(oldest.userId);
  expect(await db.sessions.identify(oldest.sessionId)).toBe(oldest.userId);
  await db.signIn(oldest.userId);
  expect(await db.sessions.identify(oldest.sessionId)).toBeUndefined();
});

test('a session in use is renewed, and an idle one ends', async () => {
  const db = await start();
  const [active, idle] = [await db.signIn(), await db.signIn()];
  db.clock.ahead = 20 * DAY;
  expect((await active.http.get('/_changes')).headers['set-cookie']).toEqual([active.setCookie]);
  await db.engine.sweep();
  db.clock.ahead = 40 * DAY;
  expect((await active.http.get('/_changes')).status).toBe(200);
  expect((await idle.http.get('/_changes')).status).toBe(401);
});

test("a provider whose keys cannot be fetched is an outage, not the person's mistake", async () => {
  const db = await start({ ...issuer.provider, jwksUrl: `${issuer.provider.jwksUrl}/gone` });
  const { login } = await db.signIn();
  expect([login.status, login.data.reason]).toEqual([503, expect.stringContaining('keys')]);
});
