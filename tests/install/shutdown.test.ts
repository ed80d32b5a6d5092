import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { newId } from '../support/person';
import { ADDRESS, newSeller, requestForm } from '../support/sale';
import { newFolder } from './harness';

/** Resolves once the server has begun on the request, whose body is still to come. */
async function begin(person, method, path) {
  const headers = {
    cookie: person.cookie,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const call = request(person.site.url + path, { method, headers, agent: false });
  const answered = once(call, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  await once(call, 'continue');
  return { call, answered };
}

test('stopping releases held polls, answers a command under way, and exits with 0', async () => {
  const folder = newFolder();
  const server = await folder.start();
  const [seller, listener] = [await newSeller(server), await newSeller(server)];
  const form = await requestForm(seller);
  const { last_seq } = await listener.changes();
  const poll = await begin(listener, 'GET', `/market/_changes?feed=longpoll&since=${last_seq}`);
  poll.call.end();
  const command = await begin(seller, 'POST', '/api/commands/publish');

  server.stop('SIGINT');
  expect(await poll.answered).toMatchObject({ status: 200, body: { results: [] } });
  // A second signal, of either kind, must not cut it short.
  server.stop('SIGINT');
  const ended = server.stop('SIGTERM');
  command.call.end(JSON.stringify({ ...form, commandId: newId() }));
  expect((await command.answered).status).toBe(200);
  expect((await ended).code).toBe(0);

  seller.site = await folder.start();
  expect(await seller.get(`request:${form.requestId}`)).toMatchObject({ status: 'open' });
});

test.each([
  ['an exception', 'throw'],
  ['a rejected promise', 'return Promise.reject'],
])('%s that nothing catches is logged without its text, and exits with 1', async (_name, fail) => {
  const fault = `process.on('SIGUSR2', () => { ${fail}(new TypeError(process.env.TEXT)); })`;
  const NODE_OPTIONS = `--import "data:text/javascript,${encodeURIComponent(fault)}"`;
  const server = await newFolder().start({ NODE_OPTIONS, TEXT: ADDRESS });
  const { code, stderr } = await server.stop('SIGUSR2');
  expect(code).toBe(1);
  expect(JSON.parse(stderr)).toMatchObject({ level: 60, err: { type: 'TypeError' } });
  expect(stderr).not.toContain(ADDRESS);
});
