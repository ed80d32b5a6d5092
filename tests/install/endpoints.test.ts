import { mkdirSync, writeFileSync } from 'node:fs';
import { commands, HOUR, queries } from '@junk-market/domain';
import Ajv from 'ajv/dist/2020';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { freePort, gatewayEnv, startTryOutGateway } from '../support/gateway';
import { Person } from '../support/person';
import { newSeller, publish, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';
import { newFolder, refusal } from './harness';

async function serverWith(env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

describe('metrics', () => {
  async function measuredServer() {
    const METRICS_PORT = await freePort();
    const scrape = (init?) => fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`, init);
    return { server: await serverWith({ METRICS_PORT }), METRICS_PORT, scrape };
  }

  it('count requests by route, hold no id, and are served only on their own port', async () => {
    const { server, scrape, METRICS_PORT } = await measuredServer();
    const { seller, requestId } = await saleAt(server, 'accepted');
    await seller.get(`request:${requestId}`);
    const text = await (await scrape()).text();
    expect(text).toContain(
      'junk_market_requests_total{route="/api/commands/accept",status="200"} 1',
    );
    expect(text).toContain('junk_market_request_duration_seconds_count{route="/market/:id"} 1');
    expect(text).toContain('process_resident_memory_bytes');
    expect(text).not.toContain(requestId);

    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
    expect((await scrape({ headers: { 'x-forwarded-for': '127.0.0.1' } })).status).toBe(403);
    expect(await newFolder().run([], { METRICS_PORT })).toEqual(
      refusal(78, /METRICS_PORT: cannot/),
    );
  });

  it.each([
    ['write what is due', 'commit'],
    ['read what is due', 'changes'],
  ])('show the worker falling behind while it cannot %s', async (_name, method) => {
    const { server, scrape } = await measuredServer();
    const lagHours = async () =>
      /^junk_market_worker_lag_seconds (.+)/m.exec(await (await scrape()).text())[1] / 3600;
    await publish(await newSeller(server));
    await server.settle();
    const outage = vi.spyOn(server.market.store, method).mockRejectedValue(new Error('Down'));
    await server.advance(72 * HOUR).catch(() => undefined);
    expect(await lagHours()).toBeGreaterThan(24);
    outage.mockRestore();
    await server.settle();
    expect(await lagHours()).toBeLessThan(1);
  });
});

it('the OpenAPI description, served and printed, fits every call of a real sale', async () => {
  const server = await serverWith();
  const api = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(JSON.parse((await newFolder().run(['openapi'])).stdout)).toEqual(api);
  expect(Object.keys(api.paths)).toEqual(
    expect.arrayContaining([
      ...Object.keys(commands).map((name) => `/api/commands/${name}`),
      ...Object.keys(queries).map((name) => `/api/queries/${name}`),
      '/api/operator/suspend',
    ]),
  );

  const calls = vi.spyOn(Person.prototype, 'call');
  onTestFinished(() => calls.mockRestore());
  const { seller, requestId } = await saleAt(server, 'completed');
  await seller.query('receipt', { requestId });
  await seller.attempt('rate', { requestId, stars: 6 });

  const ajv = new Ajv({ strict: false, validateFormats: false, inlineRefs: false }).addSchema(
    api,
    'api',
  );
  const fits = (pointer, data) =>
    ajv.validate(`api#/${pointer}/content/application~1json/schema`, data);
  const described = calls.mock.calls
    .map(([, path, input], position) => ({
      path,
      input,
      ...calls.mock.settledResults[position].value,
    }))
    .filter(({ path }) => path in api.paths);
  expect(described.length).toBeGreaterThan(12);
  for (const { path, input, status, body } of described) {
    const post = `paths/${path.replaceAll('/', '~1')}/post`;
    const reply = status === 200 ? `${post}/responses/200` : 'components/responses/Refusal';
    expect(fits(`${post}/requestBody`, input), path).toBe(status === 200);
    expect(fits(reply, body), path).toBe(true);
  }
});

it('the files that let links open the phone app are served as JSON, and no others', async () => {
  const folder = newFolder();
  const names = ['apple-app-site-association', 'assetlinks.json'];
  mkdirSync(folder.path('links'));
  for (const name of [...names, '.hidden']) writeFileSync(folder.path('links', name), '[1]');
  const { url } = await serverWith({ WELL_KNOWN_DIR: folder.path('links') });
  const get = (name) => fetch(`${url}/.well-known/${name}`, { headers: { accept: 'text/html' } });
  for (const name of names) {
    const reply = await get(name);
    expect(reply.headers.get('content-type')).toContain('application/json');
    expect(await reply.json()).toEqual([1]);
  }
  for (const name of ['missing', '.hidden']) expect((await get(name)).status).toBe(404);
});

it('ending a session clears the browser’s cache, on either database', async () => {
  const PORT = await freePort();
  const gateway = await startTryOutGateway([PORT]);
  onTestFinished(gateway.close);
  for (const env of [{ PORT, ...gatewayEnv(gateway) }, {}]) {
    const person = await Person.signIn(await serverWith(env), 'Malee');
    const header = async (method) =>
      (await person.call(method, '/market/_session')).headers.get('clear-site-data');
    expect([await header('GET'), await header('DELETE')]).toEqual([null, '"cache"']);
  }
});
