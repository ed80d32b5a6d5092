import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { ADDRESSES } from '../stand-ins/addresses';
import { esriError } from '../stand-ins/esri';
import { startServices } from '../stand-ins/services';
import { GOOGLE_PICTURE, googleSubject, startGoogle } from '../stand-ins/sign-in';
import { CARDS } from '../stand-ins/stripe-ledger';
import { button, field, heading, sees, shown, startApp, tab } from '../support/app';
import { answerLocally } from '../support/browser';
import { newId, Person } from '../support/person';
import { newSeller, PHOTO, saleAt } from '../support/sale';

const [services, google] = await Promise.all([startServices(), startGoogle()]);
const { stripe, esri } = services;
const app = await startApp({ env: { ...services.env, ...google.env } });
const { server } = app;
await services.connect(server);

afterEach(async () => {
  stripe.webhooks.held = false;
  for (const standIn of [stripe, esri, google]) standIn.mend();
  await app.closePages();
});
afterAll(() => app.close().finally(() => Promise.all([services.close(), google.close()])));

describe('paying by card', () => {
  /** The buyer's Payment screen for a confirmed bill of 150.00, from a seller who takes cards. */
  async function atPayment() {
    const sale = await saleAt(server, 'billConfirmed');
    await services.onboard(sale.seller);
    const page = await app.open(sale.buyer, `/pay/${sale.requestId}`);
    const status = async () => (await sale.seller.get(`request:${sale.requestId}`)).status;
    return { ...sale, page, status, intents: () => stripe.ledger.intentsOf(sale.requestId) };
  }

  async function payWith(page, card) {
    await field(page, 'Card number').fill(card);
    await button(page, 'Pay $150.00').click();
  }

  test('check 10: Card payment', async () => {
    const { page, seller, status, intents } = await atPayment();
    await button(page, 'Pay by card').waitFor();
    expect(await page.evaluate(() => 'Stripe' in window)).toBe(false);
    await button(page, 'Pay by card').click();
    await payWith(page, CARDS.good);

    await sees(page, 'Paid by card');
    expect(await status()).toBe('paid');
    const destination = stripe.ledger.accountOf(seller.id).id;
    expect(intents()).toMatchObject([
      { status: 'succeeded', amount: 15_000, transfer_data: { destination } },
    ]);
  });

  test('a declined card shows the reason, and another card pays even with no webhook', async () => {
    const { page, buyer, status, intents } = await atPayment();
    await button(page, 'Pay by card').click();
    await payWith(page, '4242');
    await sees(page, 'Your card number is incomplete.');
    expect(await field(page, 'Card number').inputValue()).toBe('4242');
    await payWith(page, CARDS.noFunds);
    await sees(page, 'Your card has insufficient funds.');
    await expect.poll(() => buyer.inbox(), { timeout: 30_000 }).toContain('payment.failed');

    stripe.webhooks.held = true;
    await payWith(page, CARDS.good);
    await sees(page, 'The card payment is going through');
    await server.advance(2 * 60_000);
    await sees(page, 'Paid by card');
    expect(await status()).toBe('paid');
    expect(intents()).toHaveLength(1);
  });

  test('a charged card whose reply was lost is not called failed', async () => {
    const { page, intents } = await atPayment();
    await button(page, 'Pay by card').click();
    await payWith(page, CARDS.declined);
    await sees(page, 'Your card was declined.');
    stripe.webhooks.held = true;
    await page.route('**/confirm', (route) => route.fetch().then(() => route.abort()));
    await payWith(page, CARDS.good);
    await sees(page, 'If the card was charged, this screen will soon say so');
    expect(intents()).toMatchObject([{ status: 'succeeded' }]);
    expect(await shown(page, 'did not go through').count()).toBe(0);
    await server.advance(2 * 60_000);
    await sees(page, 'Paid by card');
  });

  test('after a declined card the buyer pays in cash, and the card can no longer be charged', async () => {
    const { page, seller, requestId, status, intents } = await atPayment();
    await button(page, 'Pay by card').click();
    await payWith(page, CARDS.declined);
    await sees(page, 'Your card was declined.');
    await button(page, 'Pay another way').click();
    await button(page, 'Mark paid in cash').click();

    await button(await app.open(seller, `/request/${requestId}`), 'Received').click();
    await sees(page, 'Paid in cash');
    expect(await status()).toBe('paid');
    expect(intents()).toMatchObject([{ status: 'canceled' }]);
  });

  test('is not offered until the seller has set up payouts from Profile', async () => {
    stripe.webhooks.held = true;
    const { seller, buyer, requestId } = await saleAt(server, 'billConfirmed');
    const paying = await app.open(buyer, `/pay/${requestId}`);
    await sees(paying, 'The seller cannot receive card payments yet');
    expect(await button(paying, 'Pay by card').count()).toBe(0);
    await button(paying, 'Mark paid in cash').waitFor();

    const page = await app.open(seller, '/profile');
    await shown(page, 'Getting paid').click();
    await field(page, 'Your email').fill('malee');
    await button(page, 'Set up card payments').click();
    await sees(page, 'Enter an email address');
    await field(page, 'Your email').fill('malee@example.org');
    const opening = page.context().waitForEvent('page');
    await button(page, 'Set up card payments').click();
    await sees(page, 'Not finished');
    const atStripe = await opening;
    await button(atStripe, 'Agree and submit').click();
    await sees(atStripe, 'Collectors can pay you by card');

    await paying.reload();
    await button(paying, 'Pay by card').waitFor();
  });
});

describe('Google sign-in', () => {
  async function chooseAccount(page, name) {
    await button(page, 'Sign in with Google').click();
    await field(page, 'Google account name').fill(name);
    await button(page, 'Continue').click();
  }

  test('stays on Sign-in when cancelled, and says so when it cannot get through', async () => {
    google.fail('/gsi/client', { status: 503 });
    const page = await app.visit();
    await button(page, 'Sign in with Google').click();
    await sees(page, "Can't sign in, try again");
    google.mend();
    await page.reload();

    await button(page, 'Sign in with Google').click();
    await button(page, 'Cancel').click();
    await heading(page, /^Sell your junk/).waitFor();
    expect(await shown(page, "Can't sign in").count()).toBe(0);

    await page.route('**/_session', (route) => route.abort(), { times: 1 });
    await chooseAccount(page, 'Somchai');
    await sees(page, "Can't sign in, try again");
    await chooseAccount(page, 'Somchai');
    await field(page, 'Your name').waitFor();
  });

  test('gives the id and the avatar, renews a session around a draft, and signs out', async () => {
    const page = await app.visit();
    await answerLocally(page, GOOGLE_PICTURE, PHOTO);
    const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
    const userId = googleSubject('Niran');
    async function session() {
      const [{ name, value }] = await page.context().cookies();
      return new Person(server, userId, 'Niran', `${name}=${value}`);
    }

    await chooseAccount(page, 'Niran');
    await button(page, 'Start').click();
    await button(page, 'New request').click();
    await page.getByRole('checkbox', { name: 'Copper' }).click();
    const first = await session();
    expect(await first.documents('user')).toMatchObject([
      { id: userId, displayName: 'Niran', avatarUrl: GOOGLE_PICTURE },
    ]);

    const renewed = page.waitForResponse(
      (reply) => reply.url().endsWith('/_session') && reply.request().method() === 'POST',
    );
    await first.call('DELETE', '/market/_session');
    expect((await renewed).status()).toBe(200);
    await page.getByRole('checkbox', { name: 'Copper', checked: true }).waitFor();
    await button(page, 'Save draft').click();
    await sees(button(page, /Copper/), /^Draft$/);

    await tab(page, 'Profile').click();
    const avatar = page.locator(`img[src="${GOOGLE_PICTURE}"]`);
    await expect.poll(() => avatar.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    const second = await session();
    expect(second.cookie).not.toBe(first.cookie);
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await button(page, 'Sign in with Google').waitFor();
    await expect
      .poll(async () => (await second.call('GET', '/market/_changes')).status, { timeout: 30_000 })
      .toBe(401);
    expect(await stored()).not.toMatch(new RegExp(`${userId}|Niran|draft\\.`));
  });
});

test('an address is found on Esri’s map, and a pin that Esri cannot name is a "Pinned location"', async () => {
  const [home, , canalRoad] = ADDRESSES;
  const page = await app.open(await newSeller(server), `/compose/${newId()}`, {
    permissions: ['geolocation'],
    geolocation: { latitude: home.lat, longitude: home.lng },
  });
  const address = page.getByRole('status');
  await field(page, 'Search for an address').fill('canal');
  await shown(page, canalRoad.text).click();
  await sees(address, canalRoad.text);
  await sees(page, 'Powered by Esri');
  await expect.poll(() => esri.callsTo('.pbf').length, { timeout: 30_000 }).toBeGreaterThan(0);

  esri.fail('/GeocodeServer/', { status: 200, body: esriError(498, 'Invalid Token') });
  const described = page.waitForResponse('**/describePoint');
  await button(page, 'Use my location').click();
  await described;
  await field(page, 'Search for an address').fill('orchard');
  await sees(page, 'Address search is not working now');
  await sees(address, 'Pinned location');
});
