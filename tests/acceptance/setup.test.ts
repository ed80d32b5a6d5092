import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, field, heading, sees, shown, startApp } from '../support/app';
import { newOperator } from '../support/operator';
import { newBuyer, newSeller, saleAt } from '../support/sale';

import { scan } from '../support/scan';

const NAME = 'Green {{Hands}} Co-op';

let app: App;
let operator;
beforeAll(async () => {
  app = await startApp();
  operator = await newOperator(app.server);
});
afterEach(() => app.closePages());
afterAll(() => app.close());

const loads = (image) =>
  expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBe(192);

test('the wizard names the market everywhere, with no reason typed', async () => {
  const here = { permissions: ['geolocation'], geolocation: { latitude: 18.79, longitude: 98.98 } };
  const page = await app.open(operator, '/operator/welcome', here);
  const saveAnd = async (title) => {
    await button(page, 'Save and go on').click();
    await heading(page, title).waitFor();
  };
  await field(page, 'What is your market called?').fill(NAME);
  await saveAnd('Market’s logo');
  await expect.poll(() => page.title()).toBe(`Market’s logo · ${NAME}`);
  const create = { width: 300, height: 300, channels: 3, background: 'green' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await saveAnd('Market’s language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await saveAnd('Market’s place');
  await field(page, 'Which area do you serve?').fill('Chiang Mai');
  await button(page, 'Save and go on').click();
  await sees(page, 'This is needed');
  await button(page, 'Use my location').click();
  await shown(page, 'This is needed').waitFor({ state: 'hidden' });
  await saveAnd('Contact');
  await field(page, 'How to reach you').fill('Ask for Noor: 081 234 5678');
  await saveAnd('Today’s prices');
  await field(page, 'Copper').fill('7.80');
  await saveAnd('Your market is open');
  expect(await operator.get('site')).toMatchObject({ place: { lat: 18.79, lng: 98.98 } });

  const front = await app.visit('/about', { javaScriptEnabled: false });
  await heading(front, NAME).waitFor();
  expect(await front.getByRole('listitem').first().innerText()).toMatch(/Copper\s+\$7.80\s+per kg/);
  expect(await front.getByRole('link', { name: 'Call' }).getAttribute('href')).toBe(
    'tel:0812345678',
  );
  const manifest = await (await front.request.get('/manifest.webmanifest')).json();
  expect(manifest).toMatchObject({ name: NAME, lang: 'es' });
  expect(manifest.icons.map(({ src }) => src)).toEqual(
    Array(3).fill(expect.stringContaining('?logo=')),
  );

  const french = await app.visit('/sign-in', { locale: 'fr-FR' });
  await heading(french, NAME).waitFor();
  await sees(french, 'Vende tus reciclables');
  await loads(french.locator('main img'));

  const { seller, requestId } = await saleAt(app.server, 'paid');
  const receipt = await app.open(seller, `/receipt/${requestId}`);
  await sees(receipt, NAME);
  await loads(receipt.locator('main img'));
});

test('a poster and a leaflet fill one sheet, and their code leads on in their language', async () => {
  const page = await app.open(operator, '/operator/share');
  await page.getByRole('radio', { name: 'ไทย' }).click();
  for (const label of ['Print a poster', 'Print leaflets']) {
    const opened = page.context().waitForEvent('page');
    await button(page, label).click();
    const sheet = await opened;
    expect(await scan(sheet.locator('.code svg'))).toBe(`${app.server.market.origin}/?lang=th`);
    for (const format of ['A4', 'Letter']) {
      expect(String(await sheet.pdf({ format })).match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  }
  const visitor = await app.visit('/about?lang=th');
  await visitor.getByRole('link', { name: 'เริ่มเลย' }).first().click();
  await visitor.waitForURL('**/sign-in*');
  await button(visitor, 'ไทย').waitFor();
});

test('a notice reaches its role in the reader’s language, until it is closed or taken down', async () => {
  const page = await app.open(operator, '/operator/notices');
  await page.getByRole('radio', { name: 'Collectors' }).click();
  for (const [language, text] of Object.entries({ English: 'Shut on Monday', ไทย: 'ปิดวันจันทร์' })) {
    await page.getByRole('radio', { name: language }).click();
    await field(page, 'The notice').fill(text);
  }
  await button(page, 'Post the notice').click();
  await heading(page, 'Showing now').waitFor();
  await operator.act('postAnnouncement', { to: 'seller', texts: { hi: 'सोमवार बंद' } });

  const seller = await app.open(await newSeller(app.server));
  await sees(seller, 'सोमवार बंद');
  await button(seller, 'Close').click();
  await seller.reload();
  await heading(seller, 'My requests').waitFor();
  expect(await shown(seller, /सोमवार|Monday/).count()).toBe(0);

  const collector = await app.open(await newBuyer(app.server), '/', { language: 'th' });
  await sees(collector, 'ปิดวันจันทร์');
  await button(page, 'Take it down').last().click();
  await shown(collector, 'ปิดวันจันทร์').waitFor({ state: 'hidden' });
});

test('a privacy notice written for one language leaves the others the app’s own', async () => {
  const page = await app.open(operator, '/operator/setting/privacy');
  await field(page, 'Your notice').fill('We keep little.');
  await button(page, 'Save the notice').click();
  await heading(page, 'Setup').waitFor();
  await sees(await app.visit('/privacy'), 'We keep little.');
  const spanish = await app.visit('/privacy?lang=es');
  await heading(spanish, 'Pregunta a una persona').waitFor();
  expect(await shown(spanish, 'We keep little.').count()).toBe(0);
});
