// The market's own sign-in, in real service with no outside account.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, DEFAULT_SITE, MINUTE } from '@junk-market/domain';
import { expect, onTestFinished, test } from 'vitest';
import {
  addOperator,
  linkFirstOperator,
  recoverOperator,
} from '../../apps/server/src/cli/operators';
import { register } from '../../apps/server/src/commands/account';
import { SIGN_IN_LIMITS } from '../../apps/server/src/http/sign-in-limits';
import { newId } from '../support/person';
import { codeOf, firstOperator, joinByCode, joinByName, Member } from '../support/real-service';
import { startTestServer } from '../support/server';

async function newMarket() {
  const env = { PUBLIC_URL: 'https://market.example.org', CURRENCY: 'USD' };
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  return { server, stranger: new Member(server, '', '', '') };
}

const from = (address) => ({ 'x-forwarded-for': address });
const codeFor = async (member, purpose) => (await member.signInCall('newCode', { purpose })).body;
const waysIn = async (member) => (await member.signInCall('waysIn')).body;
const readStatus = async (member) => (await member.call('GET', '/market/_changes')).status;

test('a device stays signed in for a year without use, by a cookie that each use renews', async () => {
  const { server } = await newMarket();
  const malee = await joinByName(server, 'Malee');
  for (const _year of [1, 2]) {
    await server.advance(366 * DAY);
    expect(await readStatus(malee)).toBe(401);
    await malee.signInAgain();
    expect(await malee.get(`user:${malee.id}`)).toMatchObject({ displayName: 'Malee' });
  }
  expect((await malee.signInCall('resume')).headers.getSetCookie()[0]).toMatch(
    /Max-Age=34560000; Path=\/api; HttpOnly; Secure; SameSite=Lax$/,
  );
  server.skip(401 * DAY);
  await expect(malee.signInAgain()).rejects.toThrow('signInRequired');
});

test('a second Start keeps the account, and one that goes no further leaves nothing', async () => {
  const { server } = await newMarket();
  const [malee, idle] = [
    await joinByName(server, 'Malee'),
    await Member.enter(server, 'start', {}),
  ];
  const again = await Member.enter(server, 'start', {}, { cookie: malee.deviceKey });
  expect(again.id).toBe(malee.id);
  await server.advance(DAY + MINUTE);
  await expect(idle.signInAgain()).rejects.toThrow('signInRequired');
  await malee.signInAgain();
});

test('a code is not used by looking, works once, survives a lost reply, and expires', async () => {
  const { server, stranger } = await newMarket();
  const malee = await joinByName(server, 'Malee');
  const { code, link } = await codeFor(malee, 'device');
  expect(link).toBe(`https://market.example.org/join#${code}`);
  for (const _look of [1, 2]) {
    expect((await stranger.signInCall('readCode', { code })).body).toMatchObject({ name: 'Malee' });
  }
  const attempts = [newId(), newId(), newId()];
  const tries = await Promise.allSettled(
    attempts.map((attemptId) => joinByCode(server, code, { attemptId })),
  );
  const winners = attempts.filter((_, at) => tries[at].status === 'fulfilled');
  expect(winners).toHaveLength(1);
  expect((await joinByCode(server, code, { attemptId: winners[0] })).id).toBe(malee.id);
  expect((await waysIn(malee)).devices).toHaveLength(2);

  const [replaced, late] = [await codeFor(malee, 'device'), await codeFor(malee, 'device')];
  await expect(joinByCode(server, replaced.code)).rejects.toThrow('codeUnknown');
  server.skip(10 * MINUTE);
  await expect(joinByCode(server, late.code)).rejects.toThrow('codeUnknown');
});

test('a removed device loses its session and every way back, and the others go on', async () => {
  const { server } = await newMarket();
  const malee = await joinByName(server, 'Malee');
  const [{ code }, attemptId] = [await codeFor(malee, 'recovery'), newId()];
  const lost = await joinByCode(server, code, { attemptId });
  const shown = await codeFor(lost, 'device');
  const { idToken } = (await lost.signInCall('resume')).body;
  await malee.signInCall('removeDevice', { id: lost.deviceId });
  await server.settle();

  expect(await readStatus(lost)).toBe(401);
  await expect(lost.signInAgain()).rejects.toThrow('signInRequired');
  await expect(joinByCode(server, code, { attemptId })).rejects.toThrow('codeUnknown');
  await expect(joinByCode(server, shown.code)).rejects.toThrow('codeUnknown');
  const byHeldToken = await Member.withToken(server, idToken, '');
  await server.advance(7 * MINUTE);
  expect(await readStatus(byHeldToken)).toBe(401);
  await expect(Member.withToken(server, idToken, '')).rejects.toThrow('401');
  await malee.signInAgain();
  expect(await readStatus(malee)).toBe(200);
});

test('pushes to a device stop when it is removed or signs out', async () => {
  const { server } = await newMarket();
  const malee = await joinByName(server, 'Malee');
  const another = async () => joinByCode(server, (await codeFor(malee, 'device')).code);
  const [lost, sold] = [await another(), await another()];
  for (const [token, device] of Object.entries({ malee, lost, sold })) {
    await device.signInCall('claimPushToken', { token });
    await device.send('addDevice', { token });
  }
  await lost.send('addDevice', { token: 'unclaimed' });
  const tokens = async () => (await server.market.accounts.read(malee.id)).devices;
  await sold.signInCall('signOut');
  expect(await tokens()).toEqual(['malee', 'lost', 'unclaimed']);
  await expect(sold.signInAgain()).rejects.toThrow('signInRequired');
  await malee.signInCall('removeDevice', { id: lost.deviceId });
  await server.settle();
  expect(await tokens()).toEqual(['malee']);
});

test('the newest printed link makes one operator, whom only the command line recovers', async () => {
  const { server } = await newMarket();
  const newcomer = { newcomer: { displayName: 'Noor', locale: 'en' } };
  const print = async () => codeOf((await linkFirstOperator(server.market))[1]);
  const [older, newer] = [await print(), await print()];
  await expect(joinByCode(server, older, newcomer)).rejects.toThrow('codeUnknown');
  await expect(joinByCode(server, newer)).rejects.toThrow('newcomer.displayName');
  const noor = await joinByCode(server, newer, newcomer);
  expect(noor.next).toBe('/operator/welcome');
  expect(await noor.get(`user:${noor.id}`)).toMatchObject({ isOperator: true });
  await expect(joinByCode(server, newer, newcomer)).rejects.toThrow('codeUnknown');
  await expect(print()).rejects.toThrow('has an operator');

  const colleague = await joinByName(server, 'Dao');
  const issue = () => noor.signInCall('issueCard', { userId: colleague.id, reason: 'Lost' });
  const earlier = (await issue()).body;
  await addOperator(server.market, { who: colleague.id });
  await expect(joinByCode(server, earlier.code)).rejects.toThrow('operatorRecovery');
  expect((await issue()).body.code).toBe('operatorRecovery');
  expect((await codeFor(colleague, 'recovery')).code).toBe('operatorRecovery');
  const [, link] = await recoverOperator(server.market, { who: colleague.id });
  expect((await joinByCode(server, codeOf(link))).id).toBe(colleague.id);
});

test('a card signs a member in, and another is logged and told to their devices', async () => {
  const { server } = await newMarket();
  const operator = await firstOperator(server);
  const commandId = newId();
  const [unseen, card] = [
    await operator.addMember('Ravi', 'buyer', { commandId }),
    await operator.addMember('Ravi', 'buyer', { commandId }),
  ];
  expect(card.userId).toBe(unseen.userId);
  await expect(joinByCode(server, unseen.code)).rejects.toThrow('codeUnknown');
  expect(await joinByCode(server, card.code)).toMatchObject({ id: card.userId, next: '/area' });

  const malee = await joinByCode(server, (await operator.addMember('Malee')).code);
  expect([malee.next, await malee.inbox()]).toEqual([undefined, []]);
  const order = { userId: malee.id, reason: 'Lost her phone' };
  const second = (await operator.signInCall('issueCard', order)).body;
  expect(await malee.inbox()).toEqual(['account.newCard']);
  expect((await operator.act('person', { userId: malee.id })).log).toMatchObject([
    { action: 'issueCard', reason: order.reason, operator: { name: 'Noor' } },
    { action: 'addMember' },
  ]);
  expect(await joinByCode(server, second.code)).toMatchObject({ id: malee.id, next: '/devices' });
});

test('with sign-up closed, only a card lets someone new in', async () => {
  const { server } = await newMarket();
  const [operator, halfway] = [
    await firstOperator(server),
    await Member.enter(server, 'start', {}),
  ];
  await operator.act('closeSignUp');
  await expect(joinByName(server, 'Spam')).rejects.toThrow('invitationOnly');
  const profile = { displayName: 'Spam', locale: 'en', activeRole: 'seller' };
  await expect(halfway.send('register', profile)).rejects.toThrow('invitationOnly');
  await joinByCode(server, (await operator.addMember('Malee')).code);
  await operator.act('openSignUp');
  await joinByName(server, 'Tomás');
});

test('a market from before Start existed offers it only once an operator lets anyone join', async () => {
  const { server, stranger } = await newMarket();
  const signUp = async () => (await stranger.call('GET', '/api/config')).body.signUp;
  expect(await signUp()).toBe('anyone');
  // Earlier releases stored this much.
  const { store } = server.market;
  const { _id, type, audience, version } = await store.get('site');
  await store.putNewer([{ _id, type, audience, version: version + 1, ...DEFAULT_SITE }]);

  expect(await signUp()).toBe('providers');
  await expect(joinByName(server, 'Spam')).rejects.toThrow('invitationOnly');
  const profile = { displayName: 'Malee', locale: 'en', activeRole: 'seller' };
  const command = { type: 'register', commandId: newId(), ...profile };
  expect(await register(server.market, 'google_1', command)).toMatchObject({ ok: true });

  const operator = await firstOperator(server);
  await joinByCode(server, (await operator.addMember('Ravi')).code);
  await operator.act('openSignUp');
  await joinByName(server, 'Tomás');
});

test('sign-ups are limited for each address and for all together', async () => {
  const { stranger } = await newMarket();
  const start = async (address) =>
    (await stranger.signInCall('start', { deviceName: 'Android' }, from(address))).status;
  const { signUpsPerAddress: each, signUps: all } = SIGN_IN_LIMITS;
  for (let street = 0; street < all.points / each.points; street++) {
    const homes = Array.from({ length: each.points + 1 }, (_, n) => `2001:db8:${street}::${n}`);
    const refused = (await Promise.all(homes.map(start))).filter((status) => status !== 200);
    expect(refused).toEqual([429]);
  }
  expect(await start('203.0.113.9')).toBe(429);
});

test('wrong codes are limited, and guessers cannot shut out a card', async () => {
  const { server, stranger } = await newMarket();
  const card = await (await firstOperator(server)).addMember('Malee');
  const read = async (code, address) =>
    (await stranger.signInCall('readCode', { code }, from(address))).status;
  const wrong = '0'.repeat(12);
  const guesses = (count, addressOf) =>
    Promise.all(Array.from({ length: count }, (_, n) => read(wrong, addressOf(n))));
  const { wrongCodesPerAddress: each, wrongShortCodes: all } = SIGN_IN_LIMITS;
  const judged = (statuses) => statuses.filter((status) => status === 403).length;

  expect(judged(await guesses(each.points + 5, () => '203.0.113.1'))).toBe(each.points);
  // Only the proxy's own entry counts, and not what the caller wrote before it.
  expect(await read(card.code, '198.51.100.7, 203.0.113.1')).toBe(429);
  expect(judged(await guesses(all.points, (n) => `2001:db8:${n}::1`))).toBe(
    all.points - each.points,
  );
  expect(await read(card.code, '203.0.113.2')).toBe(200);
});

test('no secret is stored or exported, and deletion takes every way in', async () => {
  const { server } = await newMarket();
  const malee = await joinByName(server, 'Malee');
  const { code } = await codeFor(malee, 'recovery');
  const secret = malee.deviceKey.split(/[=.]/)[1];
  const files = readdirSync(server.dataDir).map((name) => readFileSync(join(server.dataDir, name)));
  expect(files.some((bytes) => bytes.includes(malee.id))).toBe(true);
  expect(files.some((bytes) => bytes.includes(code) || bytes.includes(secret))).toBe(false);
  const at = expect.any(Number);
  expect((await malee.query('myData')).signIn).toEqual({
    devices: [{ id: malee.deviceId, name: 'Android', createdAt: at, usedAt: at }],
    passkeys: [],
    codes: [{ purpose: 'recovery', expiresAt: at }],
  });

  await malee.send('requestDeletion');
  for (const _pass of [1, 2]) await server.advance(DAY);
  await expect(malee.signInAgain()).rejects.toThrow('signInRequired');
  await expect(joinByCode(server, code)).rejects.toThrow('codeUnknown');
  expect(await server.market.credentials.read(malee.id)).toBeUndefined();
  for await (const ids of server.market.store.ids('code')) expect(ids).toEqual([]);
});
