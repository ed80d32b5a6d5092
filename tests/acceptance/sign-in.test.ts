import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, button, field, heading, sees, startApp, tab } from '../support/app';
import { Person } from '../support/person';
import { CENTRE, newSeller, publish } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterEach(() => app.closePages());
afterAll(() => app.close());

async function signIn(page, name) {
  await field(page, 'Or type any name').fill(name);
  await button(page, 'Sign in').click();
}

async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await heading(page, /^Sell your junk/).waitFor();
}

async function startDraft(page) {
  await button(page, 'New request').click();
  await page.getByRole('checkbox', { name: 'Copper' }).click();
  await expect.poll(() => stored(page)).toContain('draft.requests');
}

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
const profileOf = async (name) =>
  (await (await Person.signIn(app.server, name)).documents('user'))[0];

test('a failed sign-in says so, and a new seller then gets from Welcome to Home', async () => {
  const page = await app.visit();
  await sees(page, 'Try-out mode');
  await page.route('**/_session', (route) => route.abort(), { times: 1 });
  await signIn(page, 'Nok <b>x</b>');
  await sees(page, "Can't sign in, try again");
  await button(page, 'Sign in').click();

  expect(await field(page, 'Your name').inputValue()).toBe('Nok <b>x</b>');
  await field(page, 'Contact (optional)').fill('LINE: nok');
  await field(page, 'Your name').fill(' ');
  await button(page, 'Start').click();
  await sees(page, 'This is needed');
  await field(page, 'Your name').fill('Nok');
  await button(page, 'Start').click();

  await sees(page, 'No requests yet');
  expect(await profileOf('Nok <b>x</b>')).toMatchObject({
    displayName: 'Nok',
    contact: 'LINE: nok',
    activeRole: 'seller',
  });
});

test('a link survives sign-in and Welcome, where a buyer sets a home point and a radius', async () => {
  const requestId = await publish(await newSeller(app.server, 'Tida'));
  const geolocation = { latitude: CENTRE.lat, longitude: CENTRE.lng };
  const page = await app.visit(`/open/${requestId}`, { geolocation, permissions: ['geolocation'] });
  await signIn(page, 'Arun');
  await page.getByRole('radio', { name: /^Buy/ }).click();
  await button(page, 'Start').click();
  await sees(page, 'Choose where you start from');
  await button(page, 'Use my location').click();
  await sees(page, 'Pinned location');
  await button(page, 'More: How far you go').click();
  await button(page, 'Start').click();

  await page.waitForURL(`/listing/${requestId}`);
  await sees(page, 'Tida');
  expect(await profileOf('Arun')).toMatchObject({
    activeRole: 'buyer',
    homeLat: CENTRE.lat,
    buyerRadiusKm: 6,
  });
  await button(page, 'Back').click();
  await page.waitForURL('/nearby');
});

test('sample people are one tap away, and a second window can be the other side', async () => {
  const seller = await app.visit('/sign-in?next=//example.com');
  const opening = seller.context().waitForEvent('page');
  await button(seller, 'Play the other side in a second window').click();
  const buyer = await opening;
  await button(buyer, /^Ravi/).click();
  await tab(buyer, 'Nearby').waitFor();
  await button(seller, /^Malee/).click();
  await heading(seller, 'My requests').waitFor();

  await tab(buyer, 'Profile').click();
  await heading(buyer, 'Ravi').waitFor();
});

test('nothing of one account reaches the next, not even a reply that was on its way', async () => {
  const [first, second] = [await newSeller(app.server, 'Orn'), await newSeller(app.server, 'Dao')];
  await publish(first);
  // With an area, the role switch saves at once, and leaves the screen free for signing out.
  await first.send('updateProfile', { area: { home: CENTRE, radiusKm: 5 } });
  const page = await app.open(first);
  await startDraft(page);
  await page.goto('/profile');
  let deliver = () => {};
  const held = new Promise<void>((resolve) => {
    deliver = resolve;
  });
  await page.route('**/commands/updateProfile', async (route) => {
    const response = await route.fetch();
    await held;
    await route.fulfill({ response });
  });
  await page.getByRole('radio', { name: /^Buy/ }).click();
  await expect.poll(async () => (await first.documents('user'))[0].activeRole).toBe('buyer');

  await signOut(page);
  await signIn(page, second.name);
  await sees(page, 'No requests yet');
  deliver();
  await page.unrouteAll({ behavior: 'wait' });
  await tab(page, 'Profile').click();
  await heading(page, 'Dao').waitFor();

  await expect.poll(() => stored(page)).toContain('Dao');
  expect(await stored(page)).not.toMatch(new RegExp(`${first.id}|"Orn|Jasmine|draft\\.`));
  expect((await first.call('GET', '/market/_changes')).status).toBe(401);
});

test('a sign-out in one tab empties the other', async () => {
  const page = await app.open(await newSeller(app.server), '/profile');
  const other = await page.context().newPage();
  await other.goto('/home');
  await sees(other, 'No requests yet');
  await signOut(page);
  await heading(other, /^Sell your junk/).waitFor();
});

test('a session that runs out leads to Sign-in and back, with the draft kept', async () => {
  const seller = await newSeller(app.server);
  const page = await app.open(seller);
  await startDraft(page);
  const draftUrl = page.url();
  await seller.call('DELETE', '/market/_session');
  await page.reload();
  await sees(page, 'Your drafts are kept');
  await signIn(page, seller.name);
  await page.waitForURL(draftUrl);
  await page.getByRole('checkbox', { name: 'Copper', checked: true }).waitFor();
});

test('a suspended person is told so, and gets back in when that is lifted', async () => {
  const seller = await newSeller(app.server);
  const suspend = (suspended) =>
    app.server.market.tellAccount(seller.id, { type: 'setSuspended', suspended });
  const page = await app.open(seller);
  await sees(page, 'No requests yet');
  await suspend(true);
  await app.server.settle();
  await page.reload();
  await signIn(page, seller.name);
  await heading(page, 'Your account is suspended').waitFor();
  await heading(page, 'Ask a person').waitFor();

  await suspend(false);
  await sees(page, 'No requests yet');
});

test('the privacy notice needs no sign-in, and the operator’s own words show there and in Help', async () => {
  const page = await app.visit();
  await button(page, 'Privacy and contact').click();
  await heading(page, 'Who sees it').waitFor();

  const { store } = app.server.market;
  const { _rev, ...site } = await store.get('site');
  const faq = [
    { question: 'Is the depot open on Sunday?', answer: 'Until noon.' },
    { question: '¿Abren el domingo?', answer: 'Hasta mediodía.', language: 'es' },
  ];
  const words = { contact: 'help@example.org', privacyNotice: 'Our own notice.', faq };
  await store.putNewer([{ ...site, ...words, version: site.version + 1 }]);
  await page.reload();
  await sees(page, 'Our own notice.');
  await sees(page, 'help@example.org');

  const help = await app.open(await newSeller(app.server), '/help');
  await button(help, 'Is the depot open on Sunday?').click();
  await sees(help, 'Until noon.');
  expect(await button(help, '¿Abren el domingo?').count()).toBe(0);
});
