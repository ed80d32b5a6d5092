import axios from 'axios';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../../apps/server/src/log';
import { StoreUnavailableError } from '../../apps/server/src/store/store';
import { addPhone, startServices } from '../stand-ins/services';
import { Person } from '../support/person';
import { ADDRESS, CENTRE, newBuyer, newSeller, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

test('a whole sale, with failing services, a failing database and bad input, logs nothing private', async () => {
  const services = await startServices();
  const server = await startTestServer({ env: { ...services.env, LOG_LEVEL: 'debug' } });
  onTestFinished(() => server.close().then(services.close));
  await services.connect(server);
  const [seller, buyer] = [await newSeller(server), await newBuyer(server)];
  const pushTokens = [await addPhone(seller), await addPhone(buyer)];
  await services.onboard(seller);
  const { idToken } = (await seller.call('POST', '/try-out/token', { name: 'Malee' })).body;
  const echo = `${ADDRESS} ${CENTRE.lat} ${seller.cookie}`;

  // Each service now fails, and quotes private things back in its answer.
  const body = { message: echo, error: { type: 'invalid_request_error', message: echo } };
  for (const name of ['stripe', 'novu', 'esri']) services[name].fail('/', { status: 400, body });
  const { requestId } = await saleAt(server, 'travelling', { seller, buyer });
  await buyer.ping(requestId, CENTRE);
  await seller.query('describePoint', CENTRE);
  await seller.call('POST', '/api/queries/findPlace', { text: ADDRESS });

  const json = { 'content-type': 'application/json' };
  await seller.call('POST', '/api/commands/publish', Buffer.from(`{${echo}`), json);
  await buyer.call(
    'PUT',
    `/market/${await buyer.pingId(requestId)}`,
    Buffer.from(`{${echo}`),
    json,
  );
  await seller.call('GET', `/api/${encodeURIComponent(echo)}`);
  await seller.call('POST', '/webhooks/stripe', { echo });
  await expect(Person.withToken(server, `${idToken}x`, 'Malee')).rejects.toThrow('401');

  // A real HTTP client's error holds the request; a real parser's error quotes its input.
  const faults = [
    await axios
      .post(`${services.esri.url}/`, { echo }, { headers: { authorization: idToken } })
      .catch((error) => error),
    thrownBy(() => JSON.parse(ADDRESS.slice(3))),
    new StoreUnavailableError('The disk is full.', { cause: new Error(`row\n    at ${echo}`) }),
    echo,
  ];
  for (const fault of faults) {
    await server.settle();
    vi.spyOn(server.market.store, 'commit').mockRejectedValueOnce(fault);
    expect((await buyer.attempt('arrive', { requestId })).status).toBeGreaterThanOrEqual(500);
  }

  const second = await saleAt(server, 'billConfirmed', { seller, buyer });
  expect((await buyer.attempt('startCardPayment', { requestId: second.requestId })).status).toBe(
    502,
  );
  await saleAt(server, 'completed', { seller, buyer });
  await server.settle();

  const log = JSON.stringify(server.logs);
  for (const told of ['Esri', 'Novu', 'Stripe', 'AxiosError', 'SyntaxError', 'The disk is full']) {
    expect(log).toContain(told);
  }
  const secrets = [
    'Jasmine',
    String(CENTRE.lat),
    String(CENTRE.lng),
    'seller@example.org',
    idToken.split('.')[1],
    ...[seller, buyer].map(({ cookie }) => cookie.split('=')[1]),
    ...pushTokens,
    ...Object.values(services.env).filter((value) => !value.startsWith('http')),
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('an error is still found from its log line', () => {
  const lines = [];
  const log = createLog('info', { write: (line) => lines.push(JSON.parse(line)) });
  log.error({ err: thrownBy(() => new URL(ADDRESS)) }, 'It failed');
  expect(lines).toMatchObject([
    { msg: 'It failed', err: { type: 'TypeError', code: 'ERR_INVALID_URL' } },
  ]);
  expect(lines[0].err.frames).toContainEqual(expect.stringContaining('logs.test.ts'));
});
