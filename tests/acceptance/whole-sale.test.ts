import { afterAll, beforeAll, expect, test } from 'vitest';
import { type App, button, field, heading, sees, shown, startApp, tab } from '../support/app';
import { CENTRE, north, PHOTO } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterAll(() => app.close());

const radio = (page, name) => page.getByRole('radio', { name });

async function join(name, { lat, lng }) {
  const geolocation = { latitude: lat, longitude: lng };
  const page = await app.visit('/', { permissions: ['geolocation'], geolocation });
  await signIn(page, name);
  return page;
}

async function signIn(page, name) {
  await field(page, 'Or type any name').fill(name);
  await button(page, 'Sign in').click();
}

async function expectPhoto(page) {
  await button(page, 'Photo 1 of 1').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' });
  await expect
    .poll(() => photo.evaluate((img) => img.naturalWidth), { timeout: 30_000 })
    .toBeGreaterThan(300);
  await button(page, 'Close').click();
}

async function rate(page, name, stars) {
  await sees(page, `Tap a star to rate ${name}`);
  await radio(page, stars).click();
}

test('a whole sale goes from Publish to completed, in cash, and survives a restart', async () => {
  const [seller, buyer] = await Promise.all([join('Nok', CENTRE), join('Chai', north(2))]);
  await button(seller, 'Start').click();
  await radio(buyer, /^Buy/).click();
  await button(buyer, 'Use my location').click();
  await sees(buyer, 'Pinned location');
  await button(buyer, 'Start').click();
  await sees(buyer, 'No requests near you');

  await button(seller, 'New request').click();
  const chooser = seller.waitForEvent('filechooser');
  await button(seller, 'Gallery').click();
  await (await chooser).setFiles({ name: 'pile.jpg', mimeType: 'image/jpeg', buffer: PHOTO });
  await seller.getByRole('checkbox', { name: 'Cardboard' }).click();
  await button(seller, 'Use my location').click();
  await radio(seller, 'Tomorrow morning').click();
  await sees(seller, /^Ready$/);
  await button(seller, 'Publish').click();
  await heading(seller, 'My requests').waitFor();
  await button(seller, /Cardboard/).click();

  await shown(buyer, 'Cardboard').first().click();
  await expectPhoto(buyer);
  await field(buyer, 'Your price').fill('50');
  await button(buyer, 'Send quote').click();
  await button(seller, 'Accept $50.00 from Chai').click();
  await button(seller, 'Yes, accept').click();

  await button(buyer, 'Start travel').click();
  await sees(seller, 'Chai is on the way');
  await button(buyer, 'Arrived').click();
  await button(buyer, 'Create bill').click();
  await field(buyer, 'Quantity').fill('10.5');
  await field(buyer, 'Unit price').fill('5');
  await button(buyer, 'Send bill').click();
  await button(seller, 'Check the bill').click();
  await sees(seller, '10.5 kg × $5.00');
  await button(seller, 'Confirm').click();

  await button(buyer, 'Mark paid in cash').click();
  await button(seller, 'Received').click();
  await rate(seller, 'Chai', '5 stars');
  await rate(buyer, 'Nok', '4 stars');
  await Promise.all([sees(seller, /^Completed$/), sees(buyer, /^Completed$/)]);

  // A new profile has no cache, so all that it shows comes from the restarted server.
  await app.server.restart();
  await buyer.reload();
  await button(buyer, 'See ratings').click();
  await sees(buyer, 'Nok rated you');
  const afresh = await join('Nok', CENTRE);
  await button(afresh, /Cardboard/).click();
  await sees(afresh, /^Completed$/);
  await expectPhoto(afresh);
  await button(afresh, 'Back').click();
  await tab(afresh, 'History').click();
  await button(afresh, /Chai/).click();
  await sees(afresh, '10.5 kg × $5.00');
  await afresh
    .getByRole('group', { name: 'Chai rated you' })
    .getByRole('img', { name: '4 out of 5' })
    .waitFor();
});
