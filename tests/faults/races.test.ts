import { describe, expect, test } from 'vitest';
import { serverWithServices } from '../providers/harness';
import { CARDS } from '../stand-ins/stripe-ledger';
import { newId } from '../support/person';
import {
  acceptance,
  NEWSPAPER,
  newBuyer,
  newSeller,
  publish,
  quote,
  requestForm,
  saleAt,
} from '../support/sale';

const { server, stripe, onboard } = await serverWithServices();
const buyers = await Promise.all(Array.from({ length: 50 }, () => newBuyer(server)));
const [buyer] = buyers;

const dealOf = (requestId) => server.market.deals.read(requestId);
const statuses = (replies) => replies.map(({ status }) => status).sort();

/** Both calls are under way together. Each sets off first in turn. */
describe.each([
  ['in one order', (first, second) => Promise.all([first(), second()])],
  ['in the other', async (first, second) => (await Promise.all([second(), first()])).reverse()],
])('two at once, %s', (_, race) => {
  async function acceptAgainst(rival) {
    const sale = await saleAt(server, 'quoted', { buyer });
    const replies = await race(
      () => sale.seller.attempt('accept', acceptance(sale.quote)),
      () => rival(sale),
    );
    const deal = await dealOf(sale.requestId);
    const seesAddress = (await buyer.call('GET', `/market/address:${deal.id}`)).status === 200;
    expect(seesAddress).toBe(deal.stage === 'accepted');
    return { replies, accepted: replies[0].status === 200, deal };
  }

  test('accept against withdraw: exactly one wins', async () => {
    const { replies, accepted, deal } = await acceptAgainst(({ requestId }) =>
      buyer.attempt('withdrawQuote', { requestId }),
    );
    expect(statuses(replies)).toEqual([200, 409]);
    expect([deal.stage, deal.quotes[0].status]).toEqual(
      accepted ? ['accepted', 'accepted'] : ['open', 'withdrawn'],
    );
  });

  test('accept against an edit of the quote: only the price that was seen is accepted', async () => {
    const { replies, accepted, deal } = await acceptAgainst(({ requestId }) =>
      buyer.attempt('quote', { requestId, listingRevision: 1, price: 100 }),
    );
    expect(statuses(replies)).toEqual([200, 409]);
    expect([deal.stage, deal.quotes[0].price]).toEqual(
      accepted ? ['accepted', 15_000] : ['quoted', 100],
    );
  });

  test('accept against cancel: it ends cancelled, and the buyer is told once', async () => {
    const { replies, accepted, deal } = await acceptAgainst(({ seller, requestId }) =>
      seller.attempt('cancel', { requestId }),
    );
    expect([replies[1].status, deal.stage]).toEqual([200, 'cancelled']);
    expect((await buyer.inbox(deal.id)).filter((event) => event !== 'request.nearby')).toEqual([
      ...(accepted ? ['quote.accepted'] : []),
      'request.cancelled',
    ]);
  });

  test('a quote against an edit of the request: no quote stands on items unseen', async () => {
    const seller = await newSeller(server);
    const form = await requestForm(seller);
    const { requestId } = form;
    await seller.send('publish', form);
    const replies = await race(
      () => buyer.attempt('quote', { requestId, listingRevision: 1, price: 100 }),
      () => seller.attempt('edit', { ...form, items: [{ ...NEWSPAPER, estQty: 1000 }] }),
    );
    expect(statuses(replies)).toEqual([200, 409]);
    const { quotes, revision } = await dealOf(requestId);
    expect([quotes.length, revision]).toEqual(replies[0].status === 200 ? [1, 1] : [0, 2]);
  });

  test('card against cash: the seller ends with the total, once', async () => {
    const { seller, requestId } = await saleAt(server, 'billConfirmed', { buyer });
    await onboard(seller);
    await buyer.send('startCardPayment', { requestId });
    const [intent] = stripe.ledger.intentsOf(requestId);
    const [, cash] = await race(
      // The card is entered when this call comes back, unless Stripe has cancelled it by then.
      async () => {
        await buyer.attempt('startCardPayment', { requestId });
        if (intent.status !== 'canceled') stripe.ledger.pay(intent.id, CARDS.good);
      },
      () => buyer.attempt('markPaid', { requestId, method: 'cash' }),
    );
    if (cash.status === 200) {
      const claim = cash.body.documents.find(({ method }) => method === 'cash');
      await seller.send('answerPayment', { requestId, paymentId: claim.id, received: true });
    }
    await expect.poll(async () => (await dealOf(requestId)).stage).toBe('paid');
    await server.settle();
    const kept = (await dealOf(requestId)).payments.filter(
      ({ status, refund }) => status === 'succeeded' && !refund,
    );
    expect(kept).toMatchObject([{ amount: 15_000, method: cash.status === 200 ? 'cash' : 'card' }]);
    const payable = stripe.ledger
      .intentsOf(requestId)
      .filter(({ id }) => !stripe.ledger.refunds.some(({ intentId }) => intentId === id))
      .filter(({ status }) => status !== 'canceled');
    expect(payable).toHaveLength(cash.status === 200 ? 0 : 1);
  });
});

test('50 buyers quoting at once all succeed, and of 25 accepts at once exactly one wins', async () => {
  const seller = await newSeller(server);
  const requestId = await publish(seller);
  const quotes = await Promise.all(
    buyers.map((each, at) => quote(each, requestId, { price: 100 + at })),
  );
  expect(await seller.documents('quote')).toHaveLength(50);
  expect(await seller.inbox()).toEqual(Array(50).fill('quote.new'));

  const replies = await Promise.all(
    quotes.slice(0, 25).map((each) => seller.attempt('accept', acceptance(each))),
  );
  expect(statuses(replies)).toEqual([200, ...Array(24).fill(409)]);
  const winner = buyers[replies.findIndex(({ status }) => status === 200)];
  for (const each of buyers) {
    const [{ status }] = await each.documents('quote', requestId);
    expect([status, (await each.documents('address', requestId)).length]).toEqual(
      each === winner ? ['accepted', 1] : ['rejected', 0],
    );
  }
});

test('one command sent five times at once makes one payment', async () => {
  const { seller, requestId } = await saleAt(server, 'billConfirmed', { buyer });
  const command = { requestId, method: 'cash', commandId: newId() };
  await Promise.all(Array.from({ length: 5 }, () => buyer.send('markPaid', command)));
  expect(await seller.documents('payment')).toHaveLength(1);
});

test('accept against expiry: the clock decides, whether or not the worker has come', async () => {
  const [early, late] = [
    await saleAt(server, 'quoted', { buyer }),
    await saleAt(server, 'quoted', { buyer }),
  ];
  const raceTheWorker = async ({ seller, quote: offer }) =>
    (await Promise.all([seller.attempt('accept', acceptance(offer)), server.settle()]))[0];
  const { endsAt } = (await dealOf(early.requestId)).window;

  server.skip(endsAt - 60_000 - server.now());
  expect((await raceTheWorker(early)).status).toBe(200);
  server.skip((await dealOf(late.requestId)).window.endsAt - server.now());
  expect((await raceTheWorker(late)).body.message).toBe('Request already changed');

  await server.settle();
  expect((await dealOf(early.requestId)).stage).toBe('accepted');
  expect((await dealOf(late.requestId)).stage).toBe('expired');
  expect(await buyer.inbox(late.requestId)).not.toContain('quote.accepted');
});
