import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, field, sees, shown, startApp } from '../support/app';
import { newOperator } from '../support/operator';
import { PHOTO, saleAt } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const isDrawn = (within) =>
  within
    .locator('img')
    .first()
    .evaluate((image) => image.naturalWidth > 0);

/** Nothing covers it, and it is not scrolled away. */
const isInView = (locator) =>
  locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

test('a shared number gives Call and WhatsApp, and a new name reaches the job', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  const [hers, his] = await Promise.all([
    app.open(seller, `/request/${requestId}`),
    app.open(buyer, `/job/${requestId}`),
  ]);
  await button(his, 'Share my number').click();
  await field(his, 'Phone number').fill('081 234 5678');
  await his.getByRole('switch', { name: 'Also on WhatsApp' }).click();
  await button(his, 'Share').click();
  await sees(his, 'For WhatsApp, start with + and your country code');
  expect(await button(hers, 'Call').count()).toBe(0);
  await field(his, 'Phone number').fill('+๖๖ 81-234-5678');
  await button(his, 'Share').click();

  await hers.evaluate(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
  await button(hers, 'WhatsApp').click();
  await button(hers, 'Call').waitFor();
  expect(await hers.evaluate(() => window.opened)).toEqual(['https://wa.me/66812345678']);
  await button(his, 'Hide my number').click();
  await button(hers, 'Call').waitFor({ state: 'detached' });

  await buyer.send('updateProfile', { displayName: 'Somchai', contact: 'Ring 089 111 2222' });
  await sees(hers, 'Ravi has changed their name to Somchai');
  await sees(hers, 'Contact: Ring 089 111 2222');
  await button(hers, 'Call').waitFor();
  await button(hers, 'Chat').click();
  await sees(hers, 'Ravi has changed their name to Somchai');
});

test('a photo is sent, opened and reported, and stays after a block as the dialog says', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  const [hers, his] = await Promise.all([
    app.open(seller, `/chat/${requestId}`),
    app.open(buyer, `/chat/${requestId}`),
  ]);
  await button(his, 'Send a photo').click();
  const chooser = his.waitForEvent('filechooser');
  await button(his, 'Gallery').click();
  await (await chooser).setFiles({ name: 'gate.jpg', mimeType: 'image/jpeg', buffer: PHOTO });
  await button(his.getByRole('dialog'), 'Send').click();

  await button(hers, /^Photo · Ravi/).click();
  await expect.poll(() => isDrawn(hers.getByRole('dialog'))).toBe(true);
  await button(hers, 'Close').click();
  await button(hers, 'Report this message').click();
  await hers.getByRole('radio', { name: 'Rude or threatening' }).click();
  await button(hers, 'Send report').click();
  await sees(hers, 'Report sent');
  await button(hers, 'Report or block').click();
  await button(hers, 'Block Ravi').click();
  await sees(hers, 'Earlier messages stay, so that you can report them.');
  await button(hers, 'Block').click();
  await sees(hers, 'This chat is closed');
  await button(hers, /^Photo · Ravi/).waitFor();

  const queues = await app.open(await newOperator(app.server), '/operator');
  await expect.poll(() => isDrawn(button(queues, 'Photo 1 of 1'))).toBe(true);
});

test('on a slow line phrases keep their order, and a lost reply leaves one message', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  const page = await app.open(buyer, `/chat/${requestId}`);
  const held = [];
  await page.route('**/sendMessage', (route) => void held.push(route));
  await button(page, 'Running late').click();
  await button(page, 'Thanks').click();
  await field(page, 'Message').fill('Which gate?');
  await button(page, 'Send').click();
  expect(await field(page, 'Message').inputValue()).toBe('');
  await button(page, 'Waiting to send: 3').waitFor();
  expect(held).toHaveLength(1);

  for (const next of [0, 1]) {
    await held[next].continue();
    await expect.poll(() => held.length).toBe(next + 2);
  }
  await held[2].fetch();
  await expect.poll(() => shown(page, /^You · /).count()).toBe(3);
  expect(await shown(page, 'Which gate?').count()).toBe(1);
  await held[2].abort();
  await expect.poll(() => held.length, { timeout: 10_000 }).toBe(4);
  await held[3].continue();
  await button(page, /^Waiting to send/).waitFor({ state: 'detached' });
  expect((await seller.documents('message')).map(({ text, phrase }) => text ?? phrase)).toEqual([
    'runningLate',
    'thanks',
    'Which gate?',
  ]);
});

test('on a small screen the newest message shows, the field grows, and reading back is left alone', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'accepted');
  for (let line = 1; line <= 12; line++)
    await seller.send('sendMessage', { requestId, text: `Line ${line}.` });
  const viewport = { width: 320, height: 568 };
  const page = await app.open(buyer, `/chat/${requestId}`, { viewport });
  await expect.poll(() => isInView(shown(page, 'Line 12.'))).toBe(true);
  await button(page, 'Quick phrases').click();
  await button(page, 'On my way').click();
  await sees(page, /^You · /);
  await expect.poll(() => isInView(shown(page, 'On my way'))).toBe(true);

  await shown(page, 'Line 2.').evaluate((line) => line.scrollIntoView());
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await seller.send('sendMessage', { requestId, text: 'Line 13.' });
  await button(page, 'New message').waitFor();
  expect(await isInView(shown(page, 'Line 2.'))).toBe(true);
  await button(page, 'New message').click();
  await expect.poll(() => isInView(shown(page, 'Line 13.'))).toBe(true);

  const heightOf = async () => (await field(page, 'Message').boundingBox()).height;
  const oneLine = await heightOf();
  await field(page, 'Message').fill('I am at the corner by the temple, and cannot see a gate');
  await expect.poll(heightOf).toBeGreaterThan(oneLine);
  await field(page, 'Message').press('Enter');
  await expect.poll(heightOf).toBe(oneLine);
});
