import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, field, group, sees, shown, startApp } from '../support/app';
import { newOperator } from '../support/operator';
import { FRIDGE, NEWSPAPER, newBuyer, quote, saleAt } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const paper = (unitPrice, qty = 30_000) => ({ ...NEWSPAPER, item: 0, qty, unitPrice });
/** 50.00 a kilo, typed for the quoted 0.50. */
const TYPO = { offer: { rates: [50] }, lines: [paper(5000)] };
const SPANISH = { language: 'es' };

const statusesOf = async (requestId) =>
  (await app.server.market.deals.read(requestId)).bills.map(({ status }) => status);

async function correct(page, unitPrice) {
  await button(page, 'Correct the bill').click();
  await field(page, 'Unit price').fill(unitPrice);
  await button(page, 'Send bill').click();
}

test.each([
  ['a rate', { rates: [500] }],
  ['a lump sum', { price: 15_000 }],
])('one material quoted at %s needs only its weight and one tap', async (_, offer) => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'arrived', { offer });
  const page = await app.open(buyer, `/bill/${requestId}`);
  await field(page, 'Quantity').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('31');
  await button(page, 'Send bill').click();
  await sees(page, 'Malee is checking the bill');
  expect(await seller.documents('bill')).toMatchObject([{ total: 15_500 }]);
});

test('he corrects a sent bill, and she is shown the change before she can confirm', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'billSent', TYPO);
  const hers = await app.open(seller, `/review/${requestId}`);
  await button(hers, 'Confirm').waitFor();
  const his = await app.open(buyer, `/job/${requestId}`);
  await button(his, 'Correct the bill').click();
  await button(his, 'Send bill').click();
  await sees(his, 'No amount or price has changed');
  await field(his, 'Unit price').fill('0.50');
  await button(his, 'Send bill').click();

  await sees(hers, 'Ravi has just changed the bill.');
  expect(await button(hers, 'Confirm').count()).toBe(0);
  const stale = await seller.attempt('confirmBill', { requestId, billNumber: 1 });
  expect(stale.body.code).toBe('changed');
  await button(hers, 'See what changed').click();
  const change = group(hers, 'The collector corrected the bill');
  await sees(change, 'Before: 30 kg × $50.00');
  await sees(change, 'Now: 30 kg × $0.50');
  await button(hers, 'Confirm').click();
  await sees(his, 'The bill is confirmed');
  expect(await statusesOf(requestId)).toEqual(['replaced', 'confirmed']);
});

test('a confirmed bill stands until she agrees to its correction', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'billConfirmed', TYPO);
  const hers = await app.open(seller, `/request/${requestId}`);
  const his = await app.open(buyer, `/job/${requestId}`);
  await correct(his, '0.05');
  await sees(his, 'Your correction comes to $1.50. The bill stays at $1,500.00');
  expect((await buyer.attempt('markPaid', { requestId, method: 'cash' })).body.code).toBe(
    'changed',
  );
  await button(his, 'Take back the correction').click();
  await sees(his, 'The bill is confirmed');

  await correct(his, '0.40');
  await sees(hers, 'Ravi asks to correct the bill that you confirmed');
  await button(hers, 'Check the bill').click();
  await sees(hers, 'You receive $12.00 from Ravi');
  await button(hers, 'Keep the earlier bill').click();
  await sees(his, 'Malee did not agree to your correction, so the bill stays at $1,500.00');
  const operator = await app.open(await newOperator(app.server), `/operator/deal/${requestId}`);
  await sees(operator, 'The seller declined a correction of the bill');
  await sees(operator, 'Bill 3: a correction that the seller declined');

  await correct(his, '0.50');
  await button(hers, 'Check the bill').click();
  await sees(hers, 'Before: 30 kg × $50.00');
  await button(hers, 'Confirm').click();
  await sees(his, 'The bill is confirmed');
  expect(await statusesOf(requestId)).toEqual(['replaced', 'withdrawn', 'declined', 'confirmed']);
  const { documents } = await buyer.send('markPaid', { requestId, method: 'cash' });
  expect(documents).toContainEqual(expect.objectContaining({ amount: 1500, billId: '4' }));
  await button(his, 'Correct the bill').waitFor({ state: 'hidden' });
});

test('a correction made with no signal waits, and the confirmed bill stands meanwhile', async () => {
  const { buyer, requestId } = await saleAt(app.server, 'billConfirmed', TYPO);
  const page = await app.open(buyer, `/job/${requestId}`);
  await button(page, 'Correct the bill').click();
  await field(page, 'Unit price').fill('0.50');
  await page.context().setOffline(true);
  await button(page, 'Send bill').click();
  await sees(page, 'Your correction comes to $15.00. The bill stays at $1,500.00');
  expect(await shown(page, 'is checking your correction').count()).toBe(0);
  await page.context().setOffline(false);
  await sees(page, 'Malee is checking your correction');
  expect(await statusesOf(requestId)).toEqual(['confirmed', 'sent']);
});

test('a correction lapses when he asks to be deleted, so that he can still pay', async () => {
  const { buyer, requestId } = await saleAt(app.server, 'billConfirmed');
  await buyer.send('sendBill', { requestId, lines: [paper(400)] });
  await buyer.send('requestDeletion', {});
  await app.server.settle();
  expect(await statusesOf(requestId)).toEqual(['confirmed', 'withdrawn']);
});

test('a lump sum shows in the editor, with a warning as soon as the bill is below it', async () => {
  const { buyer, requestId } = await saleAt(app.server, 'arrived', { offer: { price: 15_000 } });
  const page = await app.open(buyer, `/bill/${requestId}`);
  await sees(page, 'You quoted a lump sum of $150.00.');
  await field(page, 'Quantity').fill('28');
  await sees(page, 'This is $10.00 less than your lump sum of $150.00.');
  expect(await shown(page, 'can show on your record').count()).toBe(0);
  await field(page, 'Unit price').fill('4');
  await sees(page, 'can show on your record');
});

test('her quotes say how each is priced, and the agreed rates stay while he weighs', async () => {
  const form = { items: [NEWSPAPER, FRIDGE] };
  const offer = { rates: [500, null] };
  const quoted = await saleAt(app.server, 'quoted', { form, offer });
  await quote(await newBuyer(app.server, 'Somchai'), quoted.requestId, { price: 16_000 });
  const quotes = await app.open(quoted.seller, `/request/${quoted.requestId}`);
  await sees(group(quotes, 'Quote from Ravi'), /^Paid per kilo, assuming 30\skg$/);
  await sees(group(quotes, 'Quote from Somchai'), 'One lump sum, for about 30 kg, 1 piece');

  const { seller, buyer, requestId } = await saleAt(app.server, 'arrived', { form, offer });
  const hers = await app.open(seller, `/request/${requestId}`);
  await sees(group(hers, 'What you agreed'), '$5.00 / kg');
  const his = await app.open(buyer, `/bill/${requestId}`);
  await field(his, 'Unit price').fill('6');
  await sees(his, 'Agreed: $5.00 / kg');
});

test('a weighing takes off its sack, and both see the sum', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'arrived');
  const his = await app.open(buyer, `/bill/${requestId}`);
  await field(his, 'Quantity').fill('18');
  await button(his, 'Take off sack').click();
  await field(his, 'Sack').fill('18');
  await button(his, 'Send bill').click();
  await sees(his, 'The sack must weigh less than the load');
  await field(his, 'Sack').fill('0.5');
  await button(his, 'Weigh more').click();
  await field(his, 'Weighing 2').fill('12.5');
  await field(his, 'Sack 2').fill('0');
  const sum = '(18 kg − 0.5 kg sack) + 12.5 kg = 30 kg';
  await sees(his, sum);
  await button(his, 'Send bill').click();
  await sees(await app.open(seller, `/review/${requestId}`), sum);

  await button(his, 'Correct the bill').click();
  expect(await field(his, 'Sack').inputValue()).toBe('0.5');
  for (const [line, code] of [
    [{ qty: 30_000, weighings: [30_000], tares: [500] }, 'weighingsMismatch'],
    [{ qty: 1000, weighings: [2000, 500], tares: [0, 1500] }, 'sackTooHeavy'],
    [{ qty: 1000, tares: [500] }, 'weighingsMismatch'],
  ] as const) {
    const lines = [{ ...paper(500), ...line }];
    expect((await buyer.attempt('sendBill', { requestId, lines })).body.code).toBe(code);
  }
});

test('ready reasons reach the other side in their language, beside what was typed', async () => {
  const buyer = await newBuyer(app.server, 'Ravi', { locale: 'es' });
  const { seller, requestId } = await saleAt(app.server, 'billSent', { buyer });
  const hers = await app.open(seller, `/review/${requestId}`);
  const his = await app.open(buyer, `/job/${requestId}`, SPANISH);
  const tick = (name) => hers.getByRole('checkbox', { name }).click();
  await button(hers, 'Dispute').click();
  await tick('The weight is wrong');
  await tick('Something is missing from the bill');
  await field(hers, 'Or in your own words').fill('Two bags');
  await button(hers, 'Send dispute').click();
  await sees(his, 'El peso está mal · Falta algo en la cuenta · Two bags');

  await button(hers, 'No deal').click();
  await tick('We cannot agree on the price');
  await tick('We cannot agree on the weight');
  await button(hers, 'Say No deal').click();
  await sees(his, 'No hay acuerdo en el precio · No hay acuerdo en el peso');
  await buyer.send('agreeNoDeal', { requestId });
  const inEnglish = 'We cannot agree on the price · We cannot agree on the weight';
  await sees(hers, 'The sale ended with no deal.');
  await sees(hers, inEnglish);
  const operator = await app.open(await newOperator(app.server), `/operator/deal/${requestId}`);
  await sees(operator, inEnglish);
  await sees(operator, 'The weight is wrong · Something is missing from the bill · Two bags');
});
