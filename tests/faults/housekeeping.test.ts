import { DAY, HOUR, LIMITS } from '@junk-market/domain';
import { KEPT_ON_DEVICES } from '@junk-market/domain/server';
import { expect, test } from 'vitest';
import { serverWithServices } from '../providers/harness';
import { addPhone } from '../stand-ins/services';
import { newId } from '../support/person';
import { CENTRE, newBuyer, newSeller, north, requestForm, saleAt } from '../support/sale';
import { everyDocument } from './audit';
import { SMALL_PHOTO } from './photos';

const { server, novu } = await serverWithServices();

const held = async (type, person) =>
  (await everyDocument(server.database)).filter(
    (document) => document.type === type && JSON.stringify(document).includes(person.id),
  );

/** The server sweeps once a minute by a timer that the test's clock does not move. */
async function after(ms) {
  await server.advance(ms);
  await server.database.engine.sweep();
}

test('posting, editing, cancelling and posting again cannot flood the neighbours', async () => {
  const [seller, buyer] = [await newSeller(server), await newBuyer(server)];
  await addPhone(buyer);
  const form = await requestForm(seller);
  let fromRequestId = form.requestId;
  const repost = () => seller.attempt('repost', { ...form, requestId: newId(), fromRequestId });
  await seller.send('publish', form);
  for (const point of [north(50), CENTRE, north(50), CENTRE]) {
    await server.settle();
    await seller.send('edit', { ...form, place: { ...point, addressText: '' } });
  }
  await server.settle();
  await seller.send('cancel', form);
  for (let count = 1; count < LIMITS.requestsPerDay; count++) {
    const { requestId } = (await repost()).body.documents.at(-1);
    await server.settle();
    await seller.send('cancel', { requestId });
    fromRequestId = requestId;
  }

  expect((await repost()).body.code).toBe('tooManyRequestsToday');
  await server.settle();
  expect(await buyer.inbox()).toHaveLength(LIMITS.requestsPerDay);
  expect(novu.pushes.filter(({ userId }) => userId === buyer.id)).toHaveLength(
    LIMITS.requestsPerDay,
  );
  // The refused repost has copied no photo.
  expect(await held('photo', seller)).toHaveLength(LIMITS.requestsPerDay);
});

test('an abandoned upload goes after three days, and one in use stays', async () => {
  const { seller, requestId } = await saleAt(server, 'completed');
  const abandoned = `photo:${requestId}:${await seller.upload(requestId, SMALL_PHOTO)}`;
  await after(3 * DAY - HOUR);
  expect(await held('photo', seller)).toHaveLength(2);
  await after(2 * HOUR);
  expect(await held('photo', seller)).toHaveLength(1);
  expect(await server.market.store.getAttachment(abandoned, 'full')).toBeUndefined();
});

test('a ping goes after six hours, an inbox entry after 14 days, an idle session after 30', async () => {
  const { buyer, requestId } = await saleAt(server, 'travelling');
  await buyer.ping(requestId, CENTRE);
  await after(5 * HOUR);
  expect(await held('locationPing', buyer)).toHaveLength(1);
  await after(2 * HOUR);
  expect(await held('locationPing', buyer)).toEqual([]);

  await after(3 * DAY);
  expect(await held('notification', buyer)).not.toEqual([]);
  await after(KEPT_ON_DEVICES + HOUR);
  expect(await held('notification', buyer)).toEqual([]);

  const sessions = server.database.engine.sql
    .prepare('SELECT count(*) FROM sessions WHERE user_id = ?')
    .pluck();
  expect(sessions.get(buyer.id)).toBe(1);
  await after(13 * DAY);
  expect(sessions.get(buyer.id)).toBe(0);
});
