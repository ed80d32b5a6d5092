import { coarsePoint } from '@junk-market/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newId } from '../support/person';
import {
  ADDRESS,
  acceptance,
  newBuyer,
  newSeller,
  north,
  publish,
  quote,
  saleAt,
} from '../support/sale';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a whole sale', () => {
  test('ends completed, with both records updated, and is all there after a restart', async () => {
    const { seller, buyer, requestId } = await saleAt(server, 'completed');
    await server.settle();
    const before = await seller.documents();
    await server.restart();

    expect(await seller.documents()).toEqual(before);
    expect(await buyer.get(`request:${requestId}`)).toMatchObject({ status: 'completed' });
    expect(await buyer.get(`user:${buyer.id}`)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      tally: { jobsDone: 1, pickupsMade: 1, billsAsQuoted: 1 },
    });
    expect(await seller.get(`user:${seller.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
    expect(await seller.inbox()).toEqual([
      'quote.new',
      'job.travelling',
      'job.arrived',
      'bill.sent',
      'payment.claimed',
      'payment.done',
      'job.completed',
    ]);
    expect(server.logs.filter(({ level }) => level >= 40)).toEqual([]);
  });

  test('tells the buyers whose radius reaches the pickup, and no others', async () => {
    const place = { ...north(200), addressText: '' };
    const inside = await newBuyer(server, 'Inside', { home: north(4.99, place), radiusKm: 5 });
    const outside = await newBuyer(server, 'Outside', { home: north(5.31, place), radiusKm: 5 });
    const wide = await newBuyer(server, 'Wide', { home: north(19.9, place), radiusKm: 20 });
    const seller = await newSeller(server);
    await publish(seller, { place });
    await server.settle();

    for (const buyer of [inside, wide]) {
      expect(await buyer.inbox()).toEqual(['request.nearby']);
      expect(await buyer.documents('listing')).toHaveLength(1);
    }
    expect(await outside.inbox()).toEqual([]);
  });

  test("the count of buyers told does not reveal where a buyer's radius ends", async () => {
    const place = { ...north(400), addressText: '' };
    const home = coarsePoint(north(4, place));
    const edge = north(-4.9, home);
    await newBuyer(server, 'Lone', { home, radiusKm: 4.9 });
    const seller = await newSeller(server);
    const countAt = async (point) => {
      const requestId = await publish(seller, { place: { ...point, addressText: '' } });
      await server.settle();
      return (await seller.get(`request:${requestId}`)).buyersTold;
    };

    expect([await countAt(place), await countAt(north(-1, edge))]).toEqual([1, 0]);
    expect(await countAt(north(0.01, edge))).toBe(await countAt(north(-0.01, edge)));
  });

  test('a repeated command happens once and gets the same answer', async () => {
    const { buyer, requestId } = await saleAt(server, 'billConfirmed');
    const command = { requestId, method: 'cash', commandId: newId() };
    const replies = await Promise.all([1, 2, 3, 4].map(() => buyer.send('markPaid', command)));

    const paymentIds = replies.map(
      ({ documents }) => documents.find(({ type }) => type === 'payment')._id,
    );
    expect(new Set(paymentIds).size).toBe(1);
    expect(await buyer.documents('payment')).toHaveLength(1);
  });

  test('accepting a quote that has since been lowered is refused', async () => {
    const { seller, buyer, requestId, quote: seen } = await saleAt(server, 'quoted');
    await quote(buyer, requestId, { price: 9000 });

    expect(await seller.attempt('accept', acceptance(seen))).toMatchObject({
      status: 409,
      body: { message: 'Request already changed' },
    });
  });
});

describe("a buyer's raw changes feed", () => {
  const place = { lat: 13.756789, lng: 100.501234, addressText: ADDRESS };
  const exactPlace = Object.values(place).map(String);
  const rawFeed = async (person) => JSON.stringify(await person.changes());

  test("holds no exact address before acceptance, and never a rival's quote", async () => {
    const {
      seller,
      buyer,
      requestId,
      quote: winning,
    } = await saleAt(server, 'quoted', { form: { place } });
    const rival = await newBuyer(server, 'Rival Amina');
    await quote(rival, requestId, { price: 98_765, message: 'rival words' });
    await server.settle();

    expect(await rawFeed(buyer)).toContain(`listing:${requestId}`);
    for (const secret of [...exactPlace, '98765', 'rival words', 'Rival Amina', rival.id]) {
      expect(await rawFeed(buyer)).not.toContain(secret);
    }

    await seller.send('accept', acceptance(winning));
    for (const part of exactPlace) expect(await rawFeed(buyer)).toContain(part);
    for (const secret of ['98765', 'rival words', rival.id])
      expect(await rawFeed(buyer)).not.toContain(secret);
    for (const secret of [...exactPlace, buyer.id])
      expect(await rawFeed(rival)).not.toContain(secret);
  });

  test('loses the address again once the job is over', async () => {
    const { seller, buyer, requestId, paymentId } = await saleAt(server, 'paymentClaimed');
    const { last_seq } = await buyer.changes();
    await seller.send('answerPayment', { requestId, paymentId, received: true });

    const { results } = await buyer.changes(last_seq);
    expect(results).toContainEqual(
      expect.objectContaining({ id: `address:${requestId}`, revoked: true }),
    );
    expect((await buyer.call('GET', `/market/address:${requestId}`)).status).toBe(403);
  });
});
