// The market's own sign-in on a gateway: after a move, and with two servers.
import { expect, onTestFinished, test } from 'vitest';
import { identityProviders } from '../../apps/server/src/providers/identity/identity';
import { startServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { connectAsServer } from '../../apps/server/src/store/app-services';
import { moveInstallation } from '../../apps/server/src/store/move';
import { startGoogle } from '../stand-ins/sign-in';
import { freePort, gatewayEnv, startGateway } from '../support/gateway';
import { Person } from '../support/person';
import { firstOperator, joinByCode, joinByName } from '../support/real-service';
import { openEmbedded, scratchFolder } from './harness';

async function newSite(providers = {}) {
  const [PORT, DATA_DIR] = [await freePort(), scratchFolder()];
  const PUBLIC_URL = `http://127.0.0.1:${PORT}`;
  const gateway = await startGateway(identityProviders({ ...providers, PUBLIC_URL }));
  onTestFinished(gateway.close);
  const common = {
    PORT,
    DATA_DIR,
    PUBLIC_URL,
    CURRENCY: 'USD',
    MAP_PROVIDER: 'none',
    LOG_LEVEL: 'error',
  };
  const start = (env = {}) =>
    startServer(readSettings({ ...common, ...env }), { webDir: DATA_DIR });
  async function startOnGateway(env = {}) {
    const server = await start({ ...gatewayEnv(gateway), ...env });
    onTestFinished(server.close);
    return server;
  }
  return { DATA_DIR, gateway, start, startOnGateway };
}

const keysOf = async ({ url }) => (await fetch(`${url}/auth/keys`)).json();
const readStatus = async (member) => (await member.call('GET', '/market/_changes')).status;

test('two servers share one key, a code works on only one, and a removal reaches both', async () => {
  const { startOnGateway } = await newSite();
  const [first, second] = await Promise.all([startOnGateway(), startOnGateway({ PORT: '0' })]);
  const [one, other] = await Promise.all([keysOf(first), keysOf(second)]);
  expect(other).toEqual(one);

  // The gateway fetches the keys from the first server, and this token is signed by the second.
  const malee = await joinByName(second, 'Malee');
  malee.site = first;
  const { code } = (await malee.signInCall('newCode', { purpose: 'device' })).body;
  const tries = await Promise.allSettled(
    [first, second, first, second].map((server) => joinByCode(server, code)),
  );
  const joined = tries.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : []));
  expect(joined.map(({ id }) => id)).toEqual([malee.id]);

  const [lost] = joined;
  lost.site = second;
  expect(await readStatus(lost)).toBe(200);
  await malee.signInCall('removeDevice', { id: lost.deviceId });
  await expect.poll(() => readStatus(lost)).toBe(401);
  await expect(lost.signInAgain()).rejects.toThrow('signInRequired');
  await malee.signInAgain();
  expect(await malee.get(`user:${malee.id}`)).toMatchObject({ displayName: 'Malee' });

  const card = await (await firstOperator(first)).addMember('Ravi');
  expect((await joinByCode(second, card.code)).id).toBe(card.userId);
});

test('a card opens an account that began at Google, and Google still opens it', async () => {
  const google = await startGoogle();
  onTestFinished(google.close);
  const server = await (await newSite(google.env)).startOnGateway(google.env);
  const byGoogle = async () => Person.withToken(server, await google.idToken('Dao'), 'Dao');
  const dao = await byGoogle();
  await dao.send('register', { displayName: 'Dao', locale: 'en', activeRole: 'seller' });
  const operator = await firstOperator(server);
  const { body } = await operator.signInCall('issueCard', { userId: dao.id, reason: 'Lost' });
  for (const person of [await joinByCode(server, body.code), await byGoogle()]) {
    expect(await person.get(`user:${dao.id}`)).toMatchObject({ displayName: 'Dao' });
  }
});

test('a move keeps the key, the devices and the cards, and a used card stays used', async () => {
  const { DATA_DIR, gateway, start, startOnGateway } = await newSite();
  const before = await start();
  const operator = await firstOperator(before);
  const [used, unused] = [await operator.addMember('Malee'), await operator.addMember('Ravi')];
  const malee = await joinByCode(before, used.code);
  const keys = await keysOf(before);
  await before.close();
  const { engine, close } = openEmbedded(DATA_DIR);
  await moveInstallation(engine, connectAsServer(gateway.connection), () => {});
  await close();

  const after = await startOnGateway();
  expect(await keysOf(after)).toEqual(keys);
  await malee.signInAgain();
  expect(await malee.get(`user:${malee.id}`)).toMatchObject({ displayName: 'Malee' });
  await expect(joinByCode(after, used.code)).rejects.toThrow('codeUnknown');
  expect((await joinByCode(after, unused.code)).id).toBe(unused.userId);
});
