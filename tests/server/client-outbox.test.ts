// The device's outbox, against the real server and a network that the test controls.
import { jobOf, withOutbox } from '@junk-market/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../support/person';
import { nextWait, noAnswer, openClient, overHttp, phoneOf } from '../support/phone-client';
import { CENTRE, PHOTO, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const lines = [{ name: 'Newspaper', unit: 'kg', qty: 21_000, unitPrice: 500 }];
const commandsOf = ({ requests }) =>
  requests.flatMap(({ url }) => /commands\/(\w+)/.exec(url)?.[1] ?? []);
const shown = ({ cache, userId, outbox }, requestId) =>
  withOutbox(jobOf(cache.ofRequest(requestId), userId), outbox.entries);
const waiting = ({ outbox }) => outbox.entries.filter(({ refusal }) => !refusal);

async function withNoSignal(stage) {
  const sale = await saleAt(server, stage);
  const phone = await phoneOf(sale.buyer);
  phone.client.noticeOffline();
  return { ...sale, phone, client: phone.client };
}

async function reconnect(...clients) {
  await Promise.all(clients.map((client) => client.catchUp()));
  await Promise.all(clients.map(({ outbox }) => outbox.flush()));
}

test('what waits survives a restart, and two tabs send it in order and once', async () => {
  const { phone, client, seller, requestId } = await withNoSignal('travelling');
  const scalePhotoId = newId();
  phone.device.photos.kept.set(scalePhotoId, PHOTO);
  expect(await client.submit('arrive', { requestId })).toMatchObject({
    value: { isWaiting: true },
  });
  expect(await client.location.report(CENTRE)).toBe(false);
  const bill = () => client.submit('sendBill', { requestId, lines, scalePhotoId });
  await Promise.all([bill(), bill()]);
  const texts = ['one', 'two', 'three', 'four'];
  for (const text of texts) client.outbox.add('sendMessage', { requestId, text });
  expect(shown(client, requestId)).toMatchObject({
    request: { stage: 'billSent' },
    bill: { total: 10_500 },
    waitsOn: 'sendBill',
  });
  expect(await client.submit('cancel', { requestId })).toMatchObject({ code: 'offline' });
  expect(phone.requests).toEqual([]);
  client.close();

  const tabs = [openClient(phone.device), openClient(phone.device)];
  expect(waiting(tabs[0])).toHaveLength(6);
  await reconnect(...tabs);
  expect(tabs.flatMap(({ outbox }) => outbox.entries)).toEqual([]);
  expect(await seller.documents('bill', requestId)).toMatchObject([
    { total: 10_500, scalePhotoId },
  ]);
  expect((await server.market.chats.read(requestId)).messages.map(({ text }) => text)).toEqual(
    texts,
  );
  expect(phone.device.photos.kept.size).toBe(0);
});

test('a command that is sent directly goes after those that wait', async () => {
  const { phone, client, requestId } = await withNoSignal('travelling');
  await client.submit('arrive', { requestId });
  phone.network = async (config) =>
    config.url.endsWith('arrive') ? { status: 500, data: '', headers: {} } : overHttp(config);
  await reconnect(client);
  const noDeal = () => client.submit('proposeNoDeal', { requestId, reason: 'Wet' });
  expect(await noDeal()).toMatchObject({ code: 'offline' });
  expect(commandsOf(phone)).not.toContain('proposeNoDeal');
  phone.network = overHttp;
  expect(await noDeal()).toMatchObject({ ok: true });
});

test('a fault on one request holds up no other, and is tried again unasked', async () => {
  const { phone, client, buyer, requestId } = await withNoSignal('travelling');
  const other = await saleAt(server, 'accepted', { buyer });
  await client.submit('arrive', { requestId });
  client.outbox.add('sendMessage', { requestId: other.requestId, text: 'Soon' });
  phone.network = async (config) =>
    config.url.endsWith('arrive') ? { status: 500, data: '', headers: {} } : overHttp(config);
  await reconnect(client);
  expect(waiting(client)).toMatchObject([{ command: { type: 'arrive' } }]);
  phone.network = overHttp;
  for (const { wake } of phone.waits.splice(0)) wake();
  await expect.poll(() => client.outbox.entries).toEqual([]);
});

test('on a line that gives no answer, a button waits briefly and the command stays', async () => {
  const { buyer, requestId } = await saleAt(server, 'travelling');
  const phone = await phoneOf(buyer);
  phone.network = (config) => overHttp(config).then(noAnswer);
  const tapped = phone.client.submit('arrive', { requestId });
  expect(phone.client.outbox.entries).toEqual([]);
  (await nextWait(phone)).wake();
  expect(await tapped).toMatchObject({ value: { isWaiting: true } });
  expect(waiting(phone.client)).toHaveLength(1);

  const retry = await nextWait(phone);
  phone.network = overHttp;
  retry.wake();
  await expect.poll(() => phone.client.outbox.entries).toEqual([]);
  expect((await server.market.deals.read(requestId)).stage).toBe('arrived');
});

test('a prompt refusal goes to the caller, and a late one is kept until it is replaced', async () => {
  const { client, seller, buyer, requestId } = await withNoSignal('arrived');
  await client.submit('sendBill', { requestId, lines, billNumber: 1 });
  // From his other phone.
  await buyer.send('sendBill', { requestId, lines: [{ ...lines[0], qty: 1000 }] });
  await seller.send('disputeBill', { requestId, billNumber: 1, reason: 'Too light' });
  await reconnect(client);
  const kept = [{ command: { lines }, refusal: { code: 'changed' } }];
  expect(client.outbox.entries).toMatchObject(kept);
  expect(shown(client, requestId).request.stage).toBe('arrived');

  expect(await client.submit('arrive', { requestId })).toMatchObject({ code: 'changed' });
  expect(client.outbox.entries).toMatchObject(kept);
  await client.submit('sendBill', { requestId, lines, billNumber: 2 });
  expect(client.outbox.entries).toEqual([]);
});

test('a full device says that the entry is not saved', async () => {
  const { client, requestId } = await withNoSignal('travelling');
  client.store.set = (key, value) => client.store.values.set(key, value) && false;
  await client.submit('arrive', { requestId });
  expect(client.outbox.entries).toMatchObject([{ unsaved: true }]);
});
