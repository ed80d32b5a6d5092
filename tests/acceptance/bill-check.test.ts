import { DAY } from '@junk-market/domain';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, field, group, sees, shown, startApp } from '../support/app';
import { newOperator } from '../support/operator';
import { FRIDGE, NEWSPAPER, newSeller, saleAt } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const ALL_CLEAR = 'Nothing on this bill is far from the quote.';
const paper = (qty, unitPrice) => ({ ...NEWSPAPER, qty, unitPrice });
const LUMP_SUM = { form: { items: [{ ...NEWSPAPER, estQty: 20_000 }] }, offer: { price: 10_000 } };
const GUESS = {
  form: { items: [{ ...NEWSPAPER, estQty: 15_000, isGuess: true }] },
  offer: { rates: [500] },
};
const COPPER = { name: 'Copper', unit: 'kg', qty: 1000, unitPrice: 100 };

async function tallyOf(person) {
  await app.server.settle();
  return (await person.get(`user:${person.id}`)).tally;
}

async function act(page, label) {
  await button(page, label).click();
  const dialog = page.getByRole('dialog');
  await field(dialog, 'Reason').fill('Checked by phone');
  await button(dialog, label).click();
  await dialog.waitFor({ state: 'detached' });
}

test.each([
  ['a lump sum in full', LUMP_SUM, [paper(20_000, 500)], ALL_CLEAR],
  ['a lump sum cut by 20%', LUMP_SUM, [paper(20_000, 400)], 'below the price that was quoted'],
  ['a lump sum on less weight', LUMP_SUM, [paper(18_000, 500)], 'cannot tell if that amount'],
  ['an extra line', LUMP_SUM, [paper(20_000, 500), COPPER], 'cannot check its price: Copper'],
  ['1 kg against a guess of 15', GUESS, [paper(1000, 500)], 'Less than half of the usual amount'],
  ['14 kg against a guess of 15', GUESS, [paper(14_000, 500)], 'cannot check it: Newspaper'],
])('the verdict on %s', async (_, options, lines, words) => {
  const { seller, requestId } = await saleAt(app.server, 'billSent', { ...options, lines });
  const page = await app.open(seller, `/review/${requestId}`);
  await sees(page, words);
  expect(await shown(page, ALL_CLEAR).count()).toBe(words === ALL_CLEAR ? 1 : 0);
});

test.each([
  ['Yes, I have it', 0],
  ['No, it is gone', 1],
])('of an item left off the bill she says "%s"', async (answer, billsAsQuoted) => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'billSent', {
    form: { items: [NEWSPAPER, FRIDGE] },
    offer: { rates: [500, 80_000] },
  });
  const page = await app.open(seller, `/review/${requestId}`);
  await page.getByRole('radio', { name: answer }).click();
  await button(page, 'Confirm').click();
  await button(page, 'Confirm').waitFor({ state: 'hidden' });
  const { documents } = await buyer.send('markPaid', { requestId, method: 'cash' });
  const paymentId = documents.find(({ type }) => type === 'payment').id;
  await seller.send('answerPayment', { requestId, paymentId, received: true });
  expect(await tallyOf(buyer)).toMatchObject({ billsPaid: 1, billsAsQuoted });
});

test('the collector is told before sending a bill that would break his quote', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'billSent', {
    ...LUMP_SUM,
    lines: [{ ...paper(20_000, 400), item: 0 }],
  });
  await seller.send('disputeBill', { requestId, billNumber: 1, reason: 'Too little' });
  const page = await app.open(buyer, `/bill/${requestId}`);
  const notice = shown(page, 'Sending it can show on your record');
  await notice.waitFor();
  await field(page, 'Unit price').fill('5');
  await notice.waitFor({ state: 'hidden' });
});

test('an operator strikes a mark from the page of its deal', async () => {
  const { buyer, requestId } = await saleAt(app.server, 'accepted');
  await buyer.send('cancel', { requestId });
  const page = await app.open(await newOperator(app.server), `/operator/deal/${requestId}`);
  await sees(page, 'Did not turn up');
  await act(page, 'Strike the mark');
  await sees(page, 'An operator struck this mark.');
  expect(await tallyOf(buyer)).toMatchObject({ pickupsDue: 0 });
});

test('a reader reports a comment, and an operator removes it', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'paid');
  await buyer.send('rate', { requestId, stars: 1, comment: 'She lives at number 12' });
  await seller.send('rate', { requestId, stars: 1 });
  const page = await app.open(await newSeller(app.server), `/person/${seller.id}`);
  await button(page, 'Report this comment').click();
  await page.getByRole('radio', { name: 'Rude or threatening' }).click();
  await button(page, 'Send report').click();
  await sees(page, 'Report sent');

  const queues = await app.open(await newOperator(app.server), '/operator');
  await sees(queues, 'She lives at number 12');
  await act(queues, 'Remove the comment');
  await sees(queues, 'The comment is not shown.');
  await page.reload();
  await sees(page, 'Comments not shown: 1');
  expect(await shown(page, 'number 12').count()).toBe(0);
});

test('a late rating is said not to count, before and after it is made', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'paid');
  await seller.send('rate', { requestId, stars: 2 });
  await app.server.advance(2 * DAY);
  const page = await app.open(buyer, `/rate/${requestId}`);
  await sees(page, 'yours will not count on their record');
  await page.getByRole('radio', { name: '1 star', exact: true }).click();
  await button(page, 'Send rating').click();
  await sees(group(page, 'You rated Malee'), 'Not counted');
});
