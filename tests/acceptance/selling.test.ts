import { DAY, MINUTE } from '@junk-market/domain';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { type App, button, heading, sees, shown, startApp } from '../support/app';
import {
  FRIDGE,
  NEWSPAPER,
  newBuyer,
  newSeller,
  north,
  PHOTO,
  publish,
  quote,
  saleAt,
} from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp({ env: { CURRENCY: 'USD' } });
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const group = (page, name) => page.getByRole('group', { name });
const statusOf = async ({ seller, requestId }) => (await seller.get(`request:${requestId}`)).status;
const openAsSeller = ({ seller, requestId }, screen = 'request') =>
  app.open(seller, `/${screen}/${requestId}`);

const paper = (qty, unitPrice = 1000) => ({ ...NEWSPAPER, qty, unitPrice });
const fridge = (unitPrice = 80_000) => ({ ...FRIDGE, qty: 1000, unitPrice });
const BOTH_ITEMS = { form: { items: [NEWSPAPER, FRIDGE] }, offer: { rates: [1000, 80_000] } };

/** `offers` is by the buyer's name. */
async function quotedRequest(offers, form = {}) {
  const seller = await newSeller(app.server);
  const requestId = await publish(seller, form);
  const buyers = {};
  for (const [name, offer] of Object.entries(offers)) {
    buyers[name] = await newBuyer(app.server, name);
    await quote(buyers[name], requestId, offer);
  }
  return { seller, requestId, buyers };
}

/** Presses Read aloud, and resolves to what the browser's voice was given. */
async function listenTo(page) {
  await page.evaluate(() => {
    speechSynthesis.speak = ({ text }) => Object.assign(window, { spoken: text });
  });
  await button(page, 'Read aloud').click();
  return (await page.waitForFunction(() => window.spoken)).jsonValue();
}

describe('choosing a quote', () => {
  it('check 5: Quote sorting', async () => {
    const page = await openAsSeller(
      await quotedRequest({
        Amina: { price: 12_000 },
        Ravi: { price: 15_000 },
        Lek: { price: 9000 },
      }),
    );
    await heading(page, 'Quotes').waitFor();
    const slips = await group(page, 'Quote from').allInnerTexts();
    expect(slips.map((text) => text.match(/\d+\.00/)[0])).toEqual(['150.00', '120.00', '90.00']);
    expect(slips[0]).toMatch(/Ravi.*New.*3 km away/s);
    expect(await listenTo(page)).toMatch(
      /^You have 3 quotes\. Ravi offers \$150\.00\..*Amina offers \$120\.00.*Lek offers \$90\.00/,
    );
  });

  it('check 6: Accepting a quote', async () => {
    const sale = await quotedRequest({ Amina: { price: 12_000 }, Ravi: { price: 15_000 } });
    const page = await openAsSeller(sale);
    await button(page, 'Accept $120.00 from Amina').click();
    await button(page, 'Yes, accept').click();
    await group(page, 'Door code').waitFor();
    expect(await group(page, 'Quotes').innerText()).toMatch(/Amina.*Accepted.*Ravi.*Rejected/s);

    await app.server.settle();
    const { Amina, Ravi } = sale.buyers;
    expect(await Amina.documents('quote')).toMatchObject([{ status: 'accepted' }]);
    expect(await Ravi.documents('quote')).toMatchObject([{ status: 'rejected' }]);
    expect(await Amina.inbox()).toContain('quote.accepted');
    expect(await Ravi.inbox()).toContain('quote.rejected');
  });

  it('refuses a quote that was lowered behind the open dialog, and shows the new price', async () => {
    const sale = await saleAt(app.server, 'quoted');
    const page = await openAsSeller(sale);
    await button(page, /^Accept \$150/).click();
    await quote(sale.buyer, sale.requestId, { price: 9000 });
    await sees(page, '$90.00');
    await button(page, 'Yes, accept').click();

    const dialog = page.getByRole('dialog');
    await sees(dialog, 'Request already changed');
    await sees(dialog, '$90.00');
    expect(await statusOf(sale)).toBe('open');
  });

  it('compares rates item by item', async () => {
    const offers = {
      Amina: { rates: [1200, null] },
      Ravi: { rates: [1000, 80_000] },
      Lek: { price: 50_000 },
    };
    const page = await openAsSeller(await quotedRequest(offers, BOTH_ITEMS.form));
    expect(await group(page, 'Rates for Newspaper').innerText()).toMatch(
      /Amina\s+\$12\.00 a kg\s+Best\. About \$360\.00 in all\s+Ravi\s+\$10\.00 a kg\s+About \$300\.00 in all$/,
    );
    expect(await group(page, 'Rates for Fridge').innerText()).toMatch(
      /Ravi\s+\$800\.00 each.*Amina\s+Not taking$/s,
    );
    await sees(group(page, 'Quote from Amina'), 'Not taking: Fridge');
  });
});

describe('the pickup', () => {
  it('check 7: Live tracking', async () => {
    const sale = await saleAt(app.server, 'accepted');
    const standAt = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
    const [page, collector] = await Promise.all([
      openAsSeller(sale),
      app.open(sale.buyer, `/job/${sale.requestId}`, {
        permissions: ['geolocation'],
        geolocation: standAt(north(3)),
      }),
    ]);
    await button(collector, 'Start travel').click();
    await button(page, 'See where they are').click();
    const marker = page.getByTestId('map').getByRole('img', { name: 'Ravi' });
    const markerLat = async () => Number(await marker.getAttribute('data-lat'));
    expect(await markerLat()).toBeCloseTo(north(3).lat, 4);
    await page.getByRole('progressbar', { name: 'Travelling' }).waitFor();
    await sees(page, '12 min');

    await collector.clock.setSystemTime(Date.now() + 30_000);
    await collector.context().setGeolocation(standAt(north(1)));
    await sees(page, /^4 min$/);
    await expect.poll(markerLat, { timeout: 30_000 }).toBeCloseTo(north(1).lat, 4);
  });

  it('says when the collector was last seen, and gives no ETA, once pings stop', async () => {
    const sale = await saleAt(app.server, 'travelling');
    await sale.buyer.ping(sale.requestId, north(2), app.server.now());
    await app.server.advance(3 * MINUTE + 1000);
    const page = await openAsSeller(sale, 'tracking');
    await sees(page, 'Last seen 3 min ago');
    expect(await shown(page, 'Arrives in').count()).toBe(0);
  });
});

describe('the bill', () => {
  it('check 9: Dispute', async () => {
    const sale = await saleAt(app.server, 'billSent', { lines: [paper(20_000, 500)] });
    const { buyer, requestId } = sale;
    const page = await openAsSeller(sale, 'review');
    await sees(page, 'The total is more than 20% below the quote');
    await button(page, 'Dispute').click();
    await button(page, 'Send dispute').click();
    await sees(page, 'Say why');
    const reason = 'The weight is wrong';
    await page.getByRole('checkbox', { name: reason }).click();
    await button(page, 'Send dispute').click();
    await sees(page, 'Ravi is correcting the bill');

    expect((await buyer.documents('bill')).map(({ status }) => status)).toContain('draft');
    await sees(await app.open(buyer, `/bill/${requestId}`), reason);

    await buyer.send('sendBill', { requestId, lines: [paper(30_000, 500)] });
    await button(page, 'Check the bill').click();
    expect(await group(page, 'What changed').innerText()).toMatch(
      /The weight is wrong.*Before: 20 kg × \$5\.00\s+Now: 30 kg × \$5\.00/s,
    );
  });

  it('flags a short weight that hides inside the total, also when read aloud', async () => {
    const lines = [paper(21_000), fridge()];
    const sale = await saleAt(app.server, 'billSent', { ...BOTH_ITEMS, lines });
    const page = await openAsSeller(sale, 'review');
    const flag = '30% less than your estimate of 30 kg.';
    await sees(page.getByRole('listitem').filter({ hasText: 'Newspaper' }), flag);
    expect(await shown(page, 'more than 20%').count()).toBe(0);
    expect(await listenTo(page)).toBe(
      `Newspaper: 21 kg at $10.00 a kg makes $210.00. ${flag} ` +
        'Fridge: 1 piece at $800.00 each makes $800.00. You receive $1,010.00.',
    );
  });

  it('warns of a lower rate and a missing item, and confirms a zero total as a donation', async () => {
    const sale = await saleAt(app.server, 'billSent', { ...BOTH_ITEMS, lines: [fridge(0)] });
    const page = await openAsSeller(sale, 'review');
    await sees(page, 'Lower rate than quoted. The quote was $800.00 each.');
    await sees(page, 'Not on the bill: Newspaper');
    await button(page, 'Confirm as a donation').click();
    await sees(page, 'Tap a star to rate Ravi');
    expect(await statusOf(sale)).toBe('paid');
  });

  it('takes "Not received", then a transfer to the seller’s payment code', async () => {
    const sale = await saleAt(app.server, 'paymentClaimed');
    const page = await openAsSeller(sale);
    await button(page, 'Not received').click();
    await sees(page, 'Ravi can pay again');
    expect(await statusOf(sale)).toBe('billed');

    await button(page, 'Add my payment code').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Gallery').click();
    await (await chooser).setFiles({ name: 'qr.jpg', mimeType: 'image/jpeg', buffer: PHOTO });
    await page.getByRole('img', { name: 'My payment code' }).waitFor();

    await sale.buyer.send('markPaid', { requestId: sale.requestId, method: 'transfer' });
    await sees(page, 'Look in your own bank app');
    await button(page, 'Received').click();
    await expect.poll(() => statusOf(sale)).toBe('paid');
    await sees(page, 'You received');
  });
});

describe('Home and the end of a request', () => {
  it('lists first what needs the seller', async () => {
    const { seller } = await saleAt(app.server, 'billSent');
    await saleAt(app.server, 'quoted', { seller });
    await publish(seller);
    const page = await app.open(seller, '/home');
    await sees(page, 'Waiting for quotes');
    expect(await button(page, /Newspaper/).allInnerTexts()).toEqual([
      expect.stringContaining('The bill is ready'),
      expect.stringContaining('You have quotes'),
      expect.stringContaining('Waiting for quotes'),
    ]);
  });

  it('posts an expired request again with one tap, and says how many were told', async () => {
    const farAway = north(200);
    const seller = await newSeller(app.server);
    const requestId = await publish(seller, { place: { ...farAway, addressText: '' } });
    for (const km of [1, 3, 10]) await newBuyer(app.server, 'Ravi', { home: north(km, farAway) });
    await app.server.advance(2 * DAY);
    const page = await openAsSeller({ seller, requestId });
    await sees(page, 'New pickup time');
    await button(page, 'Post again').click();

    await sees(page, '2 collectors near you were told.');
    const copy = (await seller.documents('request')).find(({ status }) => status === 'open');
    expect(copy.window).toMatchObject({ windowStart: '09:00', windowEnd: '12:00' });
  });
});
