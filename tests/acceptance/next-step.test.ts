// Each list and screen says what is true when a deal leaves its usual path.
import { DAY } from '@junk-market/domain';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, sees, shown, startApp } from '../support/app';
import { newOperator } from '../support/operator';
import { newSeller, north, publish, saleAt, tomorrow } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const bothLists = ({ seller, buyer }) =>
  Promise.all([app.open(seller, '/home'), app.open(buyer, '/today')]);
const lacks = async (page, text) => expect(await shown(page, text).count()).toBe(0);

test('Home and Today show a proposed time, and a held job is no stop', async () => {
  const sale = await saleAt(app.server, 'accepted');
  const { seller, buyer, requestId } = sale;
  const { window } = await seller.get(`request:${requestId}`);
  await app.server.advance(window.startsAt - app.server.now());
  const [home, today] = await bothLists(sale);
  await button(today, 'Start travel').waitFor();

  const proposal = { requestId, window: tomorrow(app.server, '14:00', '16:00') };
  const { timeProposal } = (await seller.send('proposeTime', proposal)).documents.at(-1);
  await sees(home, 'Waiting for Ravi to agree');
  await sees(today, 'Malee proposes a new time');
  await sees(today, 'On hold');
  await lacks(today, 'Start travel');

  await buyer.send('answerTime', { requestId, proposalId: timeProposal.id, agree: true });
  await buyer.send('startTravel', { requestId });
  const job = await app.open(buyer, `/job/${requestId}`);
  await button(job, "Can't come").click();
  await lacks(job, 'Nobody home');
  await button(job, 'Yes, tell them').click();
  await sees(home, 'The collector cannot come');
  await lacks(home, 'will come at the pickup time');
  await sees(today, 'You said that you cannot come');
});

test('Home and Today show No deal and a missed pickup, each with its deadline', async () => {
  const sale = await saleAt(app.server, 'accepted');
  const { seller, buyer } = sale;
  const { window } = await seller.get(`request:${sale.requestId}`);
  await app.server.advance(window.endsAt - app.server.now());
  const { requestId } = await saleAt(app.server, 'arrived', { seller, buyer });
  await buyer.send('proposeNoDeal', { requestId, reason: 'Wet' });
  for (const page of await bothLists(sale)) {
    for (const text of [
      'No deal',
      'The sale ends at',
      'The pickup time has passed',
      'it is cancelled',
    ]) {
      await sees(page, text);
    }
  }
});

test('Post again is offered once, and not after an operator has closed the request', async () => {
  const { seller, requestId } = await saleAt(app.server, 'open');
  await seller.send('cancel', { requestId });
  const [one, other] = await Promise.all(
    [1, 2].map(() => app.open(seller, `/request/${requestId}`)),
  );
  await button(one, 'Post again').click();
  await button(other, 'See the new request').click();
  await button(other, 'Edit request').waitFor();

  const { repostedAs } = await seller.get(`request:${requestId}`);
  await app.server.market.tellDeal(repostedAs, { type: 'close' });
  await sees(other, 'cannot be posted again');
  await lacks(other, 'Post again');
});

test('nobody is said to be told where no collector works', async () => {
  const seller = await newSeller(app.server);
  await publish(seller, { place: { ...north(300), addressText: '' } });
  const home = await app.open(seller, '/home');
  await sees(home, 'No collector works in your area yet');
  await lacks(home, 'collectors near you');
});

test('a refunded sale is not money received or paid', async () => {
  const sale = await saleAt(app.server, 'billConfirmed');
  const { requestId } = sale;
  // The record as Stripe's success and an operator's refund leave it.
  await app.server.market.deals.change(requestId, (deal, now) => {
    const card = { id: '99', method: 'card', amount: 15_000, status: 'succeeded', createdAt: now };
    const reachedAt = { ...deal.reachedAt, paid: now };
    const payments = [{ ...card, intent: 'closed', refund: 'done' }];
    return { ok: true, value: { state: { ...deal, stage: 'paid', reachedAt, payments } } };
  });
  const [home, today] = await bothLists(sale);
  await sees(home, 'you do not keep this money');
  await lacks(home, 'You received');
  await sees(today, '$0.00');
  const payment = await app.open(sale.buyer, `/pay/${requestId}`);
  await sees(payment, 'Your card payment is refunded to you.');
  await lacks(payment, /Nothing to pay|You paid/);
});

test('nothing is promised from a collector who is suspended', async () => {
  const { seller, buyer, requestId, paymentId } = await saleAt(app.server, 'paymentClaimed');
  await seller.send('sendMessage', { requestId, text: 'Where is it?' });
  await seller.send('answerPayment', { requestId, paymentId, received: false });
  const page = await app.open(seller, `/request/${requestId}`);
  await sees(page, 'Ravi can pay again');
  await app.server.market.tellAccount(buyer.id, { type: 'setSuspended', suspended: true });
  await sees(page, 'You can no longer reach Ravi here.');
  await lacks(page, 'can pay again');
  await button(page, 'Chat').click();
  await sees(page, 'Where is it?');
  expect(await page.getByRole('textbox').count()).toBe(0);
});

test('an unacknowledged sale is settled in the console, or answered from its receipt', async () => {
  const settled = await saleAt(app.server, 'paymentClaimed');
  const { seller } = await saleAt(app.server, 'paymentClaimed');
  await app.server.advance(30 * DAY);
  await seller.signInAgain();

  const history = await app.open(seller, '/history');
  await shown(history, 'Not acknowledged').click();
  await sees(history, 'the seller has not answered');
  await button(history, 'Received').click();
  await shown(history, 'the seller has not answered').waitFor({ state: 'hidden' });

  const page = await app.open(await newOperator(app.server), `/operator/deal/${settled.requestId}`);
  await sees(page, 'Waiting for the seller');
  await button(page, 'Settle as paid').click();
  await page.getByRole('textbox').fill('She told us by phone');
  await button(page.getByRole('dialog'), 'Settle as paid').click();
  await sees(page, 'Settled as paid');
  expect((await app.server.market.deals.read(settled.requestId)).stage).toBe('paid');
});
