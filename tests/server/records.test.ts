import { afterAll, expect, test } from 'vitest';
import { runCommand } from '../../apps/server/src/commands/run-command';
import { newOperator } from '../support/operator';
import { publish, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

/** Google's subjects are digits, which a request's id can be too. */
async function personWithId(id) {
  const body = {
    commandId: 'register1',
    displayName: 'Somchai',
    activeRole: 'seller',
    locale: 'en',
  };
  await runCommand(server.market, { userId: id, name: 'register', body });
}

test('a request that is named after a person does not stand in for their account', async () => {
  const id = '108234567890';
  await personWithId(id);
  const { seller } = await saleAt(server, 'open');
  await publish(seller, { requestId: id });
  await server.settle();
  // Each of these commits leaves tasks, so their keys cover the account's next version.
  const form = (await seller.documents('request', id))[0];
  const { photos: photoIds, window } = form;
  const { items, place } = await server.market.deals.read(id);
  await server.market.tellAccount(id, { type: 'setVerified', verified: true });
  await seller.send('edit', { requestId: id, photoIds, window, items, place });
  await server.settle();

  const revoked = [];
  server.market.sessions.revoke = async (userId) => void revoked.push(userId);
  const operator = await newOperator(server);
  await operator.act('suspend', { userId: id });
  await server.settle();
  expect(revoked).toEqual([id]);
  expect((await operator.act('find', { text: id })).found.kind).toBe('person');
  expect((await operator.act('deal', { requestId: id })).log).toEqual([]);
});

test('a chat leaves its deal as it is', async () => {
  const { seller, buyer, requestId } = await saleAt(server, 'accepted');
  const before = await server.market.deals.read(requestId);
  for (const text of ['One', 'Two']) await seller.send('sendMessage', { requestId, text });
  expect(await server.market.deals.read(requestId)).toEqual(before);
  expect((await buyer.documents('message')).map(({ text }) => text)).toEqual(['One', 'Two']);
});
