import { index } from '@junk-market/domain';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { LANGUAGES } from '../../apps/mobile/i18n/languages';
import { type App, button, field, sees, shown, startApp } from '../support/app';
import { newBuyer, newSeller, publish, saleAt } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

async function reportsBy({ id }) {
  const { documents } = await app.server.market.store.changes([index.queue('reports')]);
  return documents.filter(({ reporterId }) => reporterId === id);
}

async function report(page, reason) {
  await page.getByRole('radio', { name: reason }).click();
  await button(page, 'Send report').click();
  await sees(page, 'Report sent');
}

test('both see the same door code, and chat until the job is over', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  const [hers, his] = await Promise.all([
    app.open(seller, `/request/${requestId}`),
    app.open(buyer, `/job/${requestId}`),
  ]);
  const codeOn = (page) =>
    page.getByRole('group', { name: 'Door code' }).getByRole('img').innerText();
  expect(await codeOn(hers)).toMatch(/^\d{4}$/);
  expect(await codeOn(his)).toBe(await codeOn(hers));

  await button(his, 'Chat').click();
  await button(his, 'Running late').click();
  await button(hers, 'Chat (1 new)').click();
  await sees(hers, /^Running late$/);
  await field(hers, 'Message').fill('<b>Green</b> gate {{x}}');
  await field(hers, 'Message').press('Enter');
  await sees(his, /^<b>Green<\/b> gate {{x}}$/);
  await expect.poll(() => field(hers, 'Message').inputValue()).toBe('');

  await field(hers, 'Message').fill('x'.repeat(501));
  await button(hers, 'Send').click();
  await sees(hers, 'Too long: use at most 500 characters');
  await hers.reload();
  expect(await field(hers, 'Message').inputValue()).toHaveLength(501);

  await seller.send('cancel', { requestId });
  await sees(his, 'This chat is closed');
  expect(await field(his, 'Message').count()).toBe(0);
});

test('a phrase travels without words, and is read in the reader’s language', async () => {
  const language = LANGUAGES.at(-1);
  const { phrase } = (await language.load()).job.chat;
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  const [hers, his] = await Promise.all([
    app.open(seller, `/chat/${requestId}`, { language: language.code }),
    app.open(buyer, `/chat/${requestId}`),
  ]);
  await button(his, 'At the door').click();
  await sees(hers, phrase.atTheDoor);
  await button(hers, phrase.comingDown).click();
  await sees(his, 'Coming down');
  expect((await seller.documents('message')).map(({ text }) => text)).toEqual([
    undefined,
    undefined,
  ]);
});

test('a message and a person are reported, and blocking ends their job', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  await buyer.send('sendMessage', { requestId, text: 'Pay me first' });
  const page = await app.open(seller, `/chat/${requestId}`);
  await button(page, 'Report this message').click();
  await button(page, 'Send report').click();
  await sees(page, 'Say why');
  await field(page, 'Tell us more (optional)').fill('He asked for money');
  await report(page, 'Cheating on weight or price');

  await button(page, 'Report or block').click();
  await button(page, 'Report this person').click();
  await report(page, 'Rude or threatening');
  await button(page, 'Report or block').click();
  await button(page, 'Block Ravi').click();
  await button(page, 'Block').click();
  await sees(page, 'This chat is closed');

  expect(await reportsBy(seller)).toMatchObject([
    { subject: { kind: 'message' }, reportedId: buyer.id, note: 'He asked for money' },
    { subject: { kind: 'person' }, reportedId: buyer.id, reason: 'abuse' },
  ]);
  expect(await buyer.inbox(requestId)).toContain('request.cancelled');
  const next = await publish(seller);
  await app.server.settle();
  expect(await buyer.inbox(next)).toEqual([]);
});

test('a collector reports a request and blocks its seller, whose requests leave the feed', async () => {
  const home = { lat: 14.5, lng: 100.5 };
  const buyer = await newBuyer(app.server, 'Ravi', { home });
  const seller = await newSeller(app.server);
  const requestId = await publish(seller, { place: { ...home, addressText: '' } });
  const page = await app.open(buyer, '/nearby');
  await shown(page, 'Newspaper').first().click();
  await button(page, 'Report or block').click();
  await button(page, 'Report this request').click();
  await report(page, 'Fake or spam');
  expect(await reportsBy(buyer)).toMatchObject([{ subject: { kind: 'request', requestId } }]);

  await button(page, 'Report or block').click();
  await button(page, 'Block Malee').click();
  await button(page, 'Block').click();
  await sees(page, 'Malee is blocked');
  await button(page, 'Back').click();
  await sees(page, 'No requests near you');
});
