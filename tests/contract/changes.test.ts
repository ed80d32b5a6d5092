import { expect, test } from 'vitest';
import { doc, erased, onEveryDatabase, type Person, type Row, unique } from './harness';

const ids = (rows: Row[]) => rows.map(({ id }) => id);

/** A gateway's feed lags behind its writes, so rows are gathered until the awaited one comes. */
async function pullUntil(person: Person, id: string, params = {}) {
  const rows: Row[] = [];
  while (!ids(rows).includes(id))
    rows.push(...(await person.pull({ feed: 'longpoll', ...params })));
  return rows;
}

onEveryDatabase((db) => {
  async function reader(...others: string[]) {
    const person = await db.signIn();
    const own = `user.${person.userId}`;
    const channels = [unique('a'), unique('b')] as const;
    await db.grant(person, [own], 'account');
    await db.grant(person, [...channels, ...others]);

    /** Every row up to now: a marker is written last, and awaited. */
    async function catchUp(params = {}) {
      const marker = unique('marker');
      await db.store.putNewer([doc(marker, [own])]);
      const rows = await pullUntil(person, marker, params);
      person.held.delete(marker);
      return rows.filter(({ id }) => id !== marker);
    }
    await catchUp();
    return { person, catchUp, a: channels[0], b: channels[1] };
  }

  test('a feed holds the latest revision of each readable document, in order of change', async () => {
    const { catchUp, a, b } = await reader();
    await db.store.putNewer([doc(`${a}:1`, [a])]);
    await db.store.putNewer([doc(`${a}:secret`, [unique('other')]), doc(`${a}:2`, [a, b])]);
    await db.store.putNewer([doc(`${a}:1`, [a], { version: 2, text: 'é "ü" 🛒' })]);
    const rows = (await catchUp()).filter((row) => row.id !== `${a}:1` || row.doc?.version === 2);
    expect(ids(rows)).toEqual([`${a}:2`, `${a}:1`]);
    expect(rows[1]).toMatchObject({
      changes: [{ rev: rows[1]?.doc?._rev }],
      doc: { _id: `${a}:1`, version: 2, text: 'é "ü" 🛒' },
    });
    expect(await catchUp()).toEqual([]);
  });

  test('bodies come only on request, and the cursor is a string', async () => {
    const { person } = await reader();
    const { rows, last } = await person.changes({ include_docs: false });
    expect(rows.map((row) => row.doc)).toEqual([undefined]);
    expect(last).toBeTypeOf('string');
  });

  test('a long poll ends empty at its timeout, and wakes for its own channels only', async () => {
    const { person, a } = await reader();
    expect(await person.pull({ feed: 'longpoll', timeout: 50 })).toEqual([]);
    const woken = person.pull({ feed: 'longpoll' });
    await db.store.putNewer([doc(`${a}:elsewhere`, [unique('other')])]);
    await db.store.putNewer([doc(`${a}:here`, [a])]);
    expect(ids(await woken)).toEqual([`${a}:here`]);
  });

  test('the channel filter narrows a feed and never widens it', async () => {
    const { person, catchUp, a, b } = await reader();
    const closed = unique('closed');
    await db.store.putNewer([doc(a, [a]), doc(b, [b]), doc(closed, [closed])]);
    await catchUp();
    const filter = 'sync_gateway/bychannel';
    expect(ids((await person.changes({ filter, channels: `${a},${closed}` })).rows)).toEqual([a]);
    const everything = await person.changes({ filter, channels: '*' });
    expect(ids(everything.rows)).not.toContain(closed);
  });

  test('a document that leaves, is erased or is deleted is announced without its body', async () => {
    const { person, catchUp, a } = await reader();
    const [moved, wiped, gone] = [`${a}:moved`, `${a}:wiped`, `${a}:gone`];
    await db.store.putNewer([moved, wiped, gone].map((id) => doc(id, [a])));
    await catchUp();
    await db.store.putNewer([doc(moved, [unique('other')], { version: 2, text: 'private' })]);
    await db.store.putNewer([erased(wiped, 2)]);
    await db.store.remove([gone]);
    const rows = await catchUp();
    expect(rows).toMatchObject([
      { id: moved, removed: [a], doc: { _removed: true } },
      { id: wiped, removed: [a], doc: { _removed: true } },
      { id: gone, deleted: true },
    ]);
    expect(JSON.stringify(rows)).not.toContain('private');
    expect(person.held.size).toBe(0);
    const active = await person.changes({ active_only: true });
    expect(ids(active.rows).filter((id) => id.startsWith(a))).toEqual([]);
  });

  test('a document that leaves one channel but stays in another keeps its body', async () => {
    const { catchUp, a, b } = await reader();
    await db.store.putNewer([doc(a, [a, b])]);
    await catchUp();
    await db.store.putNewer([doc(a, [b], { version: 2 })]);
    expect(await catchUp()).toMatchObject([{ id: a, removed: [a], doc: { version: 2 } }]);
  });

  test('a document that leaves channels one by one has a row for each, and the last stands', async () => {
    const { person, catchUp, a, b } = await reader();
    await db.store.putNewer([doc(a, [a, b])]);
    await catchUp();
    await db.store.putNewer([doc(a, [b], { version: 2 })]);
    await db.store.putNewer([erased(a, 3)]);
    const removals = (await catchUp()).map(({ removed }) => removed);
    expect(removals).toEqual([[a], [b]]);
    expect(person.held.size).toBe(0);
  });

  test('a grant wakes a long poll and back-fills the channel, without what had left it', async () => {
    const { person, catchUp } = await reader();
    const late = unique('late');
    await db.store.putNewer([doc(`${late}:left`, [late]), doc(`${late}:old`, [late])]);
    await db.store.putNewer([erased(`${late}:left`, 2)]);
    await catchUp();
    const woken = pullUntil(person, `${late}:old`);
    await db.grant(person, [late], 'job');
    expect(await woken).toMatchObject([{ id: `${late}:old`, seq: expect.stringMatching(/:/) }]);
  });

  test.each([1, 3])('paging by %i through back-fills loses and repeats nothing', async (limit) => {
    const { person, catchUp, a } = await reader();
    const [x, y] = [unique('x'), unique('y')];
    const old = Array.from({ length: 8 }, (_, n) => doc(`${x}:${n}`, [n % 2 ? x : y]));
    await db.store.putNewer(old);
    await catchUp();
    await db.store.putNewer([doc(`${a}:before`, [a])]);
    await db.grant(person, [x, y], 'job');
    const expected = [`${a}:before`, ...old.map(({ _id }) => _id)];
    expect(ids(await catchUp({ limit })).sort()).toEqual(expected.sort());
  });

  test.each([1, 100])('a lost grant revokes what it alone opened (limit %i)', async (limit) => {
    const { person, catchUp, a, b } = await reader();
    const lost = [`${a}:1`, `${a}:2`, `${a}:3`];
    await db.store.putNewer([...lost.map((id) => doc(id, [a])), doc(`${a}:shared`, [a, b])]);
    await catchUp();
    await db.grant(person, [b]);
    await db.store.putNewer([doc(`${a}:after`, [a]), doc(`${a}:1`, [a], { version: 2 })]);
    const rows = await catchUp({ limit });
    expect([...new Set(ids(rows))].sort()).toEqual(lost);
    expect(rows.every((row) => row.revoked && !row.doc?.type)).toBe(true);
    expect([...person.held.keys()]).toEqual([`${a}:shared`]);
    expect((await person.http.get(`/${a}:2`)).status).toBe(403);
  });

  test('a document erased just before or after its channel is lost still leaves the app', async () => {
    const { person, catchUp, a } = await reader();
    await db.store.putNewer([doc(`${a}:1`, [a]), doc(`${a}:2`, [a])]);
    await catchUp();
    await db.store.putNewer([erased(`${a}:1`, 2)]);
    await db.grant(person, []);
    await db.store.putNewer([erased(`${a}:2`, 2)]);
    await catchUp();
    expect([...person.held.keys()]).toEqual([]);
  });

  test('revocations are reported only on request', async () => {
    const { person, catchUp, a } = await reader();
    await db.store.putNewer([doc(a, [a])]);
    await catchUp();
    await db.grant(person, []);
    expect(await catchUp({ revocations: false })).toEqual([]);
  });

  test('a channel lasts while any document grants it', async () => {
    const { person, catchUp, a } = await reader();
    await db.store.putNewer([doc(a, [a])]);
    await db.grant(person, [a], 'job');
    await db.grant(person, []);
    await catchUp();
    expect([...person.held.keys()]).toEqual([a]);
    await db.store.remove([`job:${person.userId}`]);
    await catchUp();
    expect(person.held.size).toBe(0);
  });

  test('a feed opens with a row about its reader, which counts toward the limit', async () => {
    const { http, userId } = await db.signIn();
    const { data } = await http.get('/_changes?feed=longpoll&include_docs=true&limit=1');
    expect(data.results).toEqual([{ id: `_user/${userId}`, seq: expect.anything(), changes: [] }]);
  });

  test('a poll that is already held gets nothing from a channel lost meanwhile', async () => {
    const { person, a, b } = await reader();
    const held = pullUntil(person, b);
    await person.changes({ feed: 'longpoll', timeout: 50 });
    await db.grant(person, [b]);
    await db.store.putNewer([doc(a, [a]), doc(b, [b])]);
    expect(ids(await held)).toEqual([b]);
  });

  test('a meaningless cursor is refused', async () => {
    const { http } = await db.signIn();
    expect((await http.get('/_changes', { params: { since: 'yesterday' } })).status).toBe(400);
  });
});
