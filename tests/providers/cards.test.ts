import { HOUR, MINUTE } from '@junk-market/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { CARDS } from '../stand-ins/stripe-ledger';
import { signature, WEBHOOK_SECRET } from '../stand-ins/stripe-webhooks';
import { newId } from '../support/person';
import { newBuyer, newSeller, saleAt } from '../support/sale';
import { startTestServer } from '../support/server';
import { serverWithServices } from './harness';

const { server, stripe, onboard, logText } = await serverWithServices();
const { ledger, webhooks } = stripe;
// Each test decides which webhooks arrive, and in what order.
webhooks.held = true;

const TIN = { name: 'Tin', unit: 'kg', qty: 1000, unitPrice: 900 };
const OUTAGE = { status: 500, body: { error: { type: 'api_error', message: 'Try later' } } };

/** A confirmed bill of 150.00 from a seller who can take cards. */
async function billToPay(options = {}) {
  const sale = await saleAt(server, 'billConfirmed', options);
  const accountId = await onboard(sale.seller);
  const { buyer, requestId } = sale;
  const deal = () => server.market.deals.read(requestId);
  return {
    ...sale,
    accountId,
    stage: async () => (await deal()).stage,
    payments: async () => (await deal()).payments,
    card: async () => (await buyer.query('paymentOptions', { requestId })).card,
    tryCard: (input = {}) => buyer.attempt('startCardPayment', { requestId, ...input }),
    async startCard() {
      const { clientSecret } = await buyer.send('startCardPayment', { requestId });
      return ledger.intentsOf(requestId).find((intent) => intent.client_secret === clientSecret);
    },
    tryCash: () => buyer.attempt('markPaid', { requestId, method: 'cash' }),
    async receiveCash() {
      const claim = (await deal()).payments.find(({ method }) => method === 'cash');
      await sale.seller.send('answerPayment', { requestId, paymentId: claim.id, received: true });
    },
  };
}

function eventsOf(intent) {
  return webhooks.events.filter((event) => event.data?.object.id === intent.id);
}

async function deliver(events) {
  for (const event of events) expect(await webhooks.deliver(event)).toBe(200);
}

describe('offering a card', () => {
  it('needs a seller who can receive the money, and says so otherwise', async () => {
    const { buyer, seller, requestId } = await saleAt(server, 'billConfirmed');
    const options = () => buyer.query('paymentOptions', { requestId });
    expect(await options()).toMatchObject({ card: 'cardSellerNotReady', cash: true });
    const refused = await buyer.attempt('startCardPayment', { requestId });
    expect(refused.body.code).toBe('cardSellerNotReady');

    await seller.send('startPayouts', { email: 'seller@example.org' });
    expect((await options()).card).toBe('cardSellerNotReady');
    ledger.setReady(ledger.accountOf(seller.id).id, true);
    expect((await options()).card).toBe('available');
  });

  it('asks Stripe again before charging', async () => {
    const bill = await billToPay();
    ledger.setReady(bill.accountId, false);
    expect((await bill.tryCard()).body.code).toBe('cardSellerNotReady');
    expect(await bill.card()).toBe('cardSellerNotReady');
    expect(await bill.payments()).toEqual([]);
  });

  it('needs the currency’s minimum', async () => {
    const bill = await billToPay({
      lines: [{ name: 'Tin', unit: 'kg', qty: 1000, unitPrice: 49 }],
    });
    expect(await bill.card()).toBe('cardBelowMinimum');
    expect((await bill.tryCard()).body.code).toBe('cardBelowMinimum');
  });

  it('passes on a minimum that only Stripe knows, and leaves no payment open', async () => {
    const bill = await billToPay();
    const body = { error: { type: 'invalid_request_error', code: 'amount_too_small' } };
    stripe.fail('/v1/payment_intents', { status: 400, body });
    expect((await bill.tryCard()).body.code).toBe('cardBelowMinimum');
    expect(await bill.payments()).toMatchObject([{ status: 'failed', intent: 'closed' }]);
  });

  it('is only for the buyer of a confirmed bill', async () => {
    const { seller, requestId } = await billToPay();
    const stranger = await newBuyer(server);
    const early = await saleAt(server, 'billSent', { seller });
    const calls = stripe.calls.length;
    expect((await seller.attempt('startCardPayment', { requestId })).status).toBe(403);
    expect((await stranger.attempt('startCardPayment', { requestId })).status).toBe(403);
    expect((await stranger.call('POST', '/api/queries/paymentOptions', { requestId })).status).toBe(
      404,
    );
    expect(
      (await early.buyer.attempt('startCardPayment', { requestId: early.requestId })).status,
    ).toBe(409);
    expect(stripe.calls).toHaveLength(calls);
  });
});

describe('paying by card', () => {
  it('charges the bill’s total for the seller, and the request becomes paid', async () => {
    const bill = await billToPay();
    const intent = await bill.startCard();
    expect(intent).toMatchObject({
      amount: 15_000,
      currency: 'usd',
      transfer_data: { destination: bill.accountId },
    });
    ledger.pay(intent.id, CARDS.good);
    await deliver(eventsOf(intent));
    expect(await bill.stage()).toBe('paid');
    expect(await bill.seller.documents('payment')).toMatchObject([
      { method: 'card', status: 'succeeded', amount: 15_000, providerRef: intent.id },
    ]);
    expect(JSON.stringify(await bill.seller.changes())).not.toContain(intent.client_secret);
  });

  it('makes one intent for repeated taps and retries', async () => {
    const bill = await billToPay();
    const commandId = newId();
    const replies = await Promise.all([{ commandId }, { commandId }, {}, {}].map(bill.tryCard));
    const [intent, ...others] = ledger.intentsOf(bill.requestId);
    expect(others).toEqual([]);
    expect(replies.map(({ body }) => body.clientSecret)).toEqual(
      Array(4).fill(intent.client_secret),
    );
    expect(await bill.payments()).toHaveLength(1);
  });

  it('makes one intent when Stripe’s reply is lost', async () => {
    const bill = await billToPay();
    stripe.fail('/v1/payment_intents', 'loseReply');
    expect((await bill.tryCard()).body).toMatchObject({ code: 'serviceDown' });
    stripe.mend();
    expect([await bill.startCard()]).toEqual(ledger.intentsOf(bill.requestId));
  });

  it.each([
    ['an error', OUTAGE],
    ['a 429', { status: 429, body: { error: { code: 'rate_limit' } } }],
    ['a proxy’s 502, which the SDK takes for success', { status: 502, body: { status: 'down' } }],
  ])('says that Stripe is not answering after %s, then starts afresh', async (_name, fault) => {
    const bill = await billToPay();
    stripe.fail('/v1/payment_intents', fault, 1);
    const { status, body } = await bill.tryCard();
    expect([status, body.message]).toEqual([502, 'Stripe is not answering. Try again']);
    await server.advance(2 * MINUTE);
    await bill.startCard();
    expect(await bill.payments()).toMatchObject([{ intent: 'closed' }, { intent: 'open' }]);
  });

  it('records a refusal with its reason, and takes another card on the same intent', async () => {
    const bill = await billToPay();
    const intent = await bill.startCard();
    ledger.pay(intent.id, CARDS.noFunds);
    await deliver(eventsOf(intent));
    expect(await bill.buyer.documents('payment')).toMatchObject([
      { status: 'failed', declineReason: 'Your card has insufficient funds.' },
    ]);
    expect(await bill.startCard()).toBe(intent);
    ledger.pay(intent.id, CARDS.good);
    await deliver(eventsOf(intent).slice(1));
    expect(await bill.payments()).toMatchObject([{ status: 'succeeded' }]);
  });

  it('opens a new intent when Stripe has cancelled the last', async () => {
    const bill = await billToPay();
    const first = ledger.cancel((await bill.startCard()).id);
    expect((await bill.startCard()).id).not.toBe(first.id);
  });

  it.each([
    ['amount', { amount: 100 }],
    ['currency', { currency: 'eur' }],
  ])('does not count a success with another %s', async (_name, change) => {
    const bill = await billToPay();
    const intent = Object.assign(await bill.startCard(), change);
    ledger.pay(intent.id, CARDS.good);
    await deliver(eventsOf(intent));
    expect(await bill.stage()).toBe('billConfirmed');
    expect(await bill.payments()).toMatchObject([{ status: 'failed', failure: 'wrongAmount' }]);
  });
});

describe('webhooks', () => {
  it('may repeat and come out of order: a success is never downgraded', async () => {
    const bill = await billToPay();
    const intent = await bill.startCard();
    ledger.pay(intent.id, CARDS.declined);
    ledger.pay(intent.id, CARDS.good);
    const [declined, succeeded] = eventsOf(intent);
    await deliver([succeeded, declined, succeeded, declined]);
    expect(await bill.payments()).toMatchObject([{ status: 'succeeded' }]);
    const events = await bill.buyer.inbox(bill.requestId);
    expect(events.filter((event) => event.startsWith('payment.'))).toEqual(['payment.done']);
  });

  it('may never come: the worker asks Stripe, also after a restart', async () => {
    const bill = await billToPay();
    const intent = await bill.startCard();
    await server.advance(2 * MINUTE);
    expect(await bill.stage()).toBe('billConfirmed');
    await server.restart(async () => ledger.pay(intent.id, CARDS.good));
    await server.advance(2 * MINUTE);
    expect(await bill.stage()).toBe('paid');
  });

  it('are refused without a right, recent signature over the exact bytes', async () => {
    const bill = await billToPay();
    const intent = ledger.pay((await bill.startCard()).id, CARDS.good);
    const body = JSON.stringify(eventsOf(intent)[0], null, 2);
    const post = async (text, header?) => {
      const headers = {
        'content-type': 'application/json',
        ...(header && { 'stripe-signature': header }),
      };
      return (await fetch(webhooks.url, { method: 'POST', headers, body: text })).status;
    };
    expect(await post(body)).toBe(400);
    expect(await post('', signature(body, WEBHOOK_SECRET))).toBe(400);
    expect(await post(body, signature(body, 'whsec_other'))).toBe(400);
    expect(await post(`${body} `, signature(body, WEBHOOK_SECRET))).toBe(400);
    expect(await post(body, signature(body, WEBHOOK_SECRET, Date.now() - HOUR))).toBe(400);
    expect(await bill.stage()).toBe('billConfirmed');
    expect(await post(body, signature(body, WEBHOOK_SECRET))).toBe(200);
    expect(await bill.stage()).toBe('paid');
  });

  it('answer 5xx when they cannot be followed up, so that Stripe sends them again', async () => {
    const bill = await billToPay();
    const intent = ledger.pay((await bill.startCard()).id, CARDS.good);
    stripe.fail(intent.id, OUTAGE, 1);
    expect(await webhooks.deliver(eventsOf(intent)[0])).toBe(502);
    await deliver(eventsOf(intent));
    expect(await bill.stage()).toBe('paid');
  });

  it('of other kinds, or about another system’s payments, are accepted and change nothing', async () => {
    const bill = await billToPay();
    const { metadata } = await bill.startCard();
    const foreign = { id: 'pi_foreign', status: 'succeeded', metadata };
    await deliver([
      { id: 'evt_1', object: 'event', type: 'customer.created', data: { object: { id: 'cus_1' } } },
      { id: 'evt_2', object: 'event', type: 'payment_intent.succeeded', data: { object: foreign } },
    ]);
    expect(await bill.payments()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('one live payment for a bill', () => {
  it('cancels the intent before cash is claimed', async () => {
    const bill = await billToPay();
    const intent = ledger.pay((await bill.startCard()).id, CARDS.declined);
    const { body } = await bill.tryCash();
    expect(body.documents).toContainEqual(expect.objectContaining({ method: 'cash' }));
    expect(intent.status).toBe('canceled');
    await bill.receiveCash();
    expect(await bill.payments()).toMatchObject([
      { method: 'card', status: 'failed', intent: 'closed' },
      { method: 'cash', status: 'succeeded' },
    ]);
  });

  it('refuses cash, and another card, once the card has in fact gone through', async () => {
    for (const attempt of ['tryCash', 'tryCard']) {
      const bill = await billToPay();
      ledger.pay((await bill.startCard()).id, CARDS.good);
      expect((await bill[attempt]()).status).toBe(409);
      expect(await bill.payments()).toMatchObject([{ method: 'card', status: 'succeeded' }]);
    }
  });

  it('refuses cash while the card is being processed', async () => {
    const bill = await billToPay();
    Object.assign(await bill.startCard(), { status: 'processing' });
    expect((await bill.tryCash()).body.code).toBe('cardUnderWay');
  });

  it('lets cash go ahead while Stripe is down, and cancels the intent later', async () => {
    const bill = await billToPay();
    const intent = await bill.startCard();
    stripe.fail(intent.id, OUTAGE);
    expect((await bill.tryCash()).status).toBe(200);
    await server.settle();
    stripe.mend();
    await server.advance(MINUTE);
    expect(intent.status).toBe('canceled');
  });

  it('records a second payment and refunds it once, out of the seller’s balance', async () => {
    const bill = await billToPay();
    const intent = await bill.startCard();
    stripe.fail(intent.id, OUTAGE);
    await bill.tryCash();
    await bill.receiveCash();
    await server.settle();
    stripe.mend();
    stripe.fail('/v1/refunds', 'loseReply');
    ledger.pay(intent.id, CARDS.good);
    await deliver(eventsOf(intent));
    await server.settle();
    expect((await bill.payments())[0]).toMatchObject({ status: 'succeeded', refund: 'owed' });

    stripe.mend();
    await server.advance(MINUTE);
    expect(await bill.payments()).toMatchObject([{ refund: 'done' }, { status: 'succeeded' }]);
    expect(ledger.refunds).toEqual([{ intentId: intent.id, transferReversed: true }]);
    expect(await bill.buyer.inbox(bill.requestId)).toContain('payment.refunded');
  });

  it.each([
    [
      'agreed to',
      'billConfirmed',
      { failure: 'billChanged', refund: 'done' },
      'replaced confirmed',
    ],
    ['yet to answer', 'paid', { status: 'succeeded' }, 'confirmed withdrawn'],
  ])(
    'settles a card for the old total, with a correction that she has %s',
    async (answer, stage, payment, statuses) => {
      const bill = await billToPay();
      const { seller, buyer, requestId } = bill;
      const intent = await bill.startCard();
      stripe.fail(intent.id, OUTAGE);
      await buyer.send('sendBill', { requestId, lines: [TIN] });
      if (answer === 'agreed to') await seller.send('confirmBill', { requestId, billNumber: 2 });
      await server.settle();
      stripe.mend();
      ledger.pay(intent.id, CARDS.good);
      await deliver([...eventsOf(intent), ...eventsOf(intent)]);
      await server.advance(MINUTE);

      expect(await bill.stage()).toBe(stage);
      expect(await bill.payments()).toMatchObject([payment]);
      const refunds = ledger.refunds.filter(({ intentId }) => intentId === intent.id);
      expect(refunds).toHaveLength(stage === 'paid' ? 0 : 1);
      const { bills } = await server.market.deals.read(requestId);
      expect(bills.map(({ status }) => status).join(' ')).toBe(statuses);
    },
  );

  it('cancels the open card when the bill is corrected, and charges the new total', async () => {
    const bill = await billToPay();
    const { seller, buyer, requestId } = bill;
    const old = await bill.startCard();
    await buyer.send('sendBill', { requestId, lines: [TIN] });
    expect((await bill.tryCard()).body.code).toBe('changed');
    await seller.send('confirmBill', { requestId, billNumber: 2 });
    await server.settle();
    expect(old.status).toBe('canceled');
    expect((await bill.startCard()).amount).toBe(900);
  });

  it('counts a success that comes after the request was cancelled', async () => {
    const bill = await billToPay();
    const intent = ledger.pay((await bill.startCard()).id, CARDS.good);
    await server.market.tellDeal(bill.requestId, { type: 'close' });
    await server.settle();
    expect(await bill.stage()).toBe('paid');
    expect(ledger.refunds.map(({ intentId }) => intentId)).not.toContain(intent.id);
  });
});

describe('payout onboarding', () => {
  const payoutsOf = async (seller) => (await seller.documents('user'))[0].payouts;

  it('opens one account, and follows its thin events in any order', async () => {
    const seller = await newSeller(server);
    expect((await seller.attempt('startPayouts')).body).toMatchObject({
      code: 'emailInvalid',
      field: 'email',
    });
    const accounts = ledger.accounts.size;
    const first = await seller.send('startPayouts', { email: 'malee@example.org' });
    const second = await seller.send('startPayouts');
    expect(second.url).not.toBe(first.url);
    expect(ledger.accounts.size).toBe(accounts + 1);
    expect(await payoutsOf(seller)).toBe('started');

    const finished = await fetch(second.url, { method: 'POST', redirect: 'manual' });
    expect(finished.headers.get('location')).toBe(`${server.url}/payouts`);
    const becameReady = webhooks.events.at(-1);
    await deliver([becameReady]);
    expect(await payoutsOf(seller)).toBe('ready');
    expect((await seller.send('startPayouts')).url).toContain('/express/');

    ledger.setReady(ledger.accountOf(seller.id).id, false);
    await deliver([webhooks.events.at(-1), becameReady]);
    expect(await payoutsOf(seller)).toBe('started');
  });

  it('keeps the email address out of the account and the log', async () => {
    const seller = await newSeller(server);
    const email = 'private@example.org';
    const body = { error: { code: 'invalid_fields', message: `${email} is not allowed` } };
    stripe.fail('/v2/core/accounts', { status: 400, body }, 1);
    expect((await seller.attempt('startPayouts', { email })).status).toBe(502);
    await seller.send('startPayouts', { email });
    expect(logText()).toContain('Stripe: invalid_fields');
    expect(logText() + JSON.stringify(await server.market.accounts.read(seller.id))).not.toContain(
      email,
    );
  });
});

it('without Stripe, a card is refused with the reason and cash still works', async () => {
  const plain = await startTestServer();
  onTestFinished(() => plain.close());
  const { buyer, seller, requestId } = await saleAt(plain, 'billConfirmed');
  expect((await buyer.query('paymentOptions', { requestId })).card).toBe('cardOff');
  expect((await buyer.attempt('startCardPayment', { requestId })).body.code).toBe('cardOff');
  expect((await seller.attempt('startPayouts')).body.code).toBe('cardOff');
  expect((await buyer.attempt('markPaid', { requestId, method: 'cash' })).status).toBe(200);
});
