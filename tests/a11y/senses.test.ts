import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, heading, sees, shown, startApp } from '../support/app';
import { acceptance, NEWSPAPER, newSeller, quote, saleAt } from '../support/sale';
import { layoutFaults } from './layout';
import { apply, LIGHT, smallWithLargeText } from './settings';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const ELEVEN_HUNDRED = [{ ...NEWSPAPER, item: 0, qty: 110_000, unitPrice: 1000 }];

/** Waits for the words in the live region, which is in the page before they are. */
const hears = (page, words) => page.getByRole('status').last().getByText(words).waitFor();

test('at 200% on a small phone, a total of 1,100.00 is whole and Confirm is in reach', async () => {
  const { seller, requestId } = await saleAt(app.server, 'billSent', { lines: ELEVEN_HUNDRED });
  const page = await app.open(seller, `/review/${requestId}`, smallWithLargeText('en'));
  const total = shown(page, /^\$1,100\.00$/).last();
  await total.scrollIntoViewIfNeeded();
  const { x, width, height } = await total.boundingBox();
  const size = await total.evaluate((it) => Number.parseFloat(getComputedStyle(it).fontSize));
  expect(size).toBeGreaterThanOrEqual(36);
  expect(height).toBeLessThan(2 * size);
  expect(x + width).toBeLessThan(320);
  expect(await layoutFaults(page)).toEqual([]);

  await button(page, 'Confirm').tap();
  await sees(page, 'You confirmed the bill');
});

test('each step that the other side takes is announced', async () => {
  const { seller, buyer, requestId } = await saleAt(app.server, 'open');
  const page = await app.open(seller, `/request/${requestId}`);
  await sees(page, 'Waiting for quotes');
  const offer = await quote(buyer, requestId);
  await hears(page, /quote/);
  await seller.send('accept', acceptance(offer));
  await hears(page, 'Ravi will come');
  await buyer.send('startTravel', { requestId });
  await hears(page, 'Ravi is on the way');
  await buyer.send('arrive', { requestId });
  await hears(page, 'Ravi has arrived');

  await button(page, 'Back').click();
  await heading(page, 'My requests').waitFor();
  await buyer.send('sendBill', { requestId, lines: ELEVEN_HUNDRED });
  await hears(page, 'The bill is ready to check');
});

test.for([
  ['no-preference', true],
  ['reduce', false],
])('with motion set to %s, a dialog fades in: %s', async ([reducedMotion, fades]) => {
  const page = await app.visit('/sign-in', { reducedMotion });
  await page.evaluate(() => {
    window.animated = false;
    addEventListener('animationstart', ({ target }) => {
      window.animated ||= target.querySelector('[aria-modal]') !== null;
    });
  });
  await button(page, 'English').click();
  await button(page, 'Close').click();
  expect(await page.evaluate(() => window.animated)).toBe(fades);
});

test('what is chosen gains a mark, and not only a colour', async () => {
  const page = await app.open(await newSeller(app.server), '/home');
  const marksOf = (control) =>
    control.evaluate((it) => [...it.querySelectorAll('svg')].map((svg) => svg.innerHTML).join());
  async function expectNewMark(control) {
    const before = await marksOf(control);
    await control.click();
    await expect.poll(() => marksOf(control)).not.toBe(before);
  }
  await button(page, 'New request').click();
  await expectNewMark(page.getByRole('checkbox', { name: 'Cardboard' }));
  await expectNewMark(page.getByRole('radio', { name: 'Tomorrow morning' }));
  await expectNewMark(page.getByRole('switch').first());
  await page.goto('/display');
  await expectNewMark(page.getByRole('radio', { name: 'Largest' }));
});

test('a language and a text size chosen in one tab reach the others', async () => {
  const page = await app.open(await newSeller(app.server), '/home');
  await apply(page, LIGHT);
  const other = await page.context().newPage();
  await other.goto('/display');
  await other.getByRole('radio', { name: 'Largest' }).click();
  await other.getByRole('radio', { name: 'العربية' }).click();
  await page.locator('html[lang=ar][dir=rtl]').waitFor();
  const title = page.getByRole('heading', { level: 1 });
  await expect.poll(() => title.evaluate((it) => getComputedStyle(it).fontSize)).toBe('46px');
});
