import { once } from 'node:events';
import { LIMITS, MINUTE } from '@junk-market/domain';
import { afterAll, expect, test } from 'vitest';
import { CALLS_AT_ONCE, RATES } from '../../apps/server/src/http/require-session';
import { UPLOADS } from '../../apps/server/src/http/upload-limits';
import { READ_LIMITS } from '../../apps/server/src/store/read-limiter';
import { newId } from '../support/person';
import { newSeller } from '../support/sale';
import { SMALL_PHOTO } from './photos';
import { ServerProcess } from './server-process';
import { sendRaw, slowCall } from './slow-call';

const server = await new ServerProcess().start();
afterAll(() => server.close());

const photoPath = () => `/api/photos/${newId()}/${newId()}`;

/** A call for each rate. It is counted whatever its body holds. */
const DOORS = {
  commands: ['POST', '/api/commands/cancel'],
  queries: ['POST', '/api/queries/me'],
  photos: ['PUT', photoPath()],
  reports: ['POST', '/api/commands/report'],
  devices: ['POST', '/api/commands/addDevice'],
  addresses: ['POST', '/api/queries/findPlace'],
  dataExports: ['POST', '/api/queries/myData'],
};

test.each(Object.entries(RATES))(
  'one person’s %s are limited, and nobody else’s',
  async (name, rate) => {
    const [busy, other] = [await newSeller(server), await newSeller(server)];
    const call = (person = busy) => person.call(...DOORS[name], {});
    async function use(calls) {
      await server.skip(MINUTE);
      for (let count = 0; count < calls; count++) expect((await call()).status).not.toBe(429);
    }
    async function expectRefused(code) {
      const { status, body, headers } = await call();
      expect([status, body.code]).toEqual([429, code]);
      expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
      expect((await call(other)).status).not.toBe(429);
    }

    await use(rate.perMinute);
    await expectRefused('rateLimited');
    if (!rate.perDay) return use(1);
    for (let left = rate.perDay - rate.perMinute; left > 0; left -= rate.perMinute) {
      await use(Math.min(left, rate.perMinute));
    }
    await use(0);
    await expectRefused('tooOftenToday');
  },
);

/** Starts one call more than `most`. That one is refused, which shows that the others are held. */
async function fill(most, start) {
  const calls = await Promise.all(Array.from({ length: most + 1 }, start));
  const refused = await Promise.race(calls.map((call) => call.reply.then(() => call)));
  expect(await refused.reply).toMatchObject({ status: 429, body: { code: 'tooMuchAtOnce' } });
  return calls.filter((call) => call !== refused);
}

async function expectAllToFinish(calls, body) {
  for (const call of calls) call.finish(body);
  for (const call of calls) expect(await call.reply).toMatchObject({ status: 200 });
}

test.each([
  ['calls', CALLS_AT_ONCE, 'POST', () => '/api/queries/me', Buffer.from('{}')],
  ['uploads', UPLOADS.perPerson, 'PUT', photoPath, SMALL_PHOTO],
])('one person’s slow %s are limited, and hanging up frees their places', async (...row) => {
  const [, most, method, path, body] = row;
  const [person, other] = [await newSeller(server), await newSeller(server)];
  const start = (who) => slowCall(who, method, path(), body.length);

  const held = await fill(most, () => start(person));
  await expectAllToFinish([start(other)], body);
  for (const call of held) call.hangUp();
  await other.query('me');
  await expectAllToFinish(await fill(most, () => start(person)), body);
});

test('large uploads share a few places, which the app’s photos do not need', async () => {
  const largest = Buffer.concat([SMALL_PHOTO], LIMITS.photoBytes);
  const start = async () => slowCall(await newSeller(server), 'PUT', photoPath(), largest.length);

  for (const call of await fill(UPLOADS.large, start)) call.hangUp();
  const person = await newSeller(server);
  const held = await fill(UPLOADS.large, start);
  await person.upload(newId(), Buffer.concat([SMALL_PHOTO], UPLOADS.largeBytes));
  await expectAllToFinish(held, largest);
  expect(await server.peakBytes()).toBeLessThan(512 * 1024 * 1024);
});

test.each(['_changes', 'catalogue'])(
  'replies to %s that wait to be read are limited',
  async (path) => {
    const person = await newSeller(server);
    const get = () =>
      `GET /market/${path} HTTP/1.1\r\nHost: 127.0.0.1\r\nCookie: ${person.cookie}\r\n\r\n`;
    // A held poll goes first on the connection, so the replies behind it cannot leave.
    const { last_seq } = await person.changes();
    const poll = get().replace(path, `_changes?feed=longpoll&since=${last_seq}`);
    const status = async () => (await person.call('GET', `/market/${path}`)).status;

    const socket = sendRaw(server, poll + get().repeat(READ_LIMITS.atOnce));
    await expect.poll(status).toBe(429);
    await once(socket.destroy(), 'close');
    // A server that has stopped reading a connection learns of its end when it next writes to it.
    await person.send('updateProfile', { paused: true });
    await expect.poll(status).toBe(200);
  },
);

test('none of this is logged as a fault of the server', () => {
  expect(server.output).not.toContain('"level":50');
});
