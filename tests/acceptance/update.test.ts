import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { type App, button, heading, sees, startApp } from '../support/app';
import { newId } from '../support/person';
import { newSeller } from '../support/sale';
import { WEB_DIR } from '../support/server';

const webDir = mkdtempSync(join(tmpdir(), 'junk-market-web-'));
let app: App;

beforeAll(async () => {
  cpSync(WEB_DIR, webDir, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  app = await startApp({ webDir });
});
afterEach(() => app.closePages());
afterAll(async () => {
  await app.close();
  rmSync(webDir, { recursive: true });
});

/** Changes what the server says of its version, for as long as `applies` holds. */
function pretendServerIs(page, versions, applies = async () => true) {
  return page.context().route('**/api/config', async (route) => {
    const json = await (await fetch(route.request().url())).json();
    await route.fulfill({ json: (await applies()) ? { ...json, ...versions } : json });
  });
}
const NEWER = { version: '99.0.0', oldestApp: '99.0.0' };

async function startDraft(device?) {
  const page = await app.open(await newSeller(app.server), `/compose/${newId()}`, device);
  await page.getByRole('checkbox', { name: 'Copper', exact: true }).click();
  return page;
}

it('gets the new build past the service worker by itself, and keeps the draft', async () => {
  const page = await startDraft({ serviceWorkers: 'allow' });
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
  const html = readFileSync(join(webDir, 'index.html'), 'utf8');
  writeFileSync(join(webDir, 'index.html'), html.replace('<body', '<body data-release="next"'));
  await pretendServerIs(page, NEWER, async () => !(await page.locator('[data-release]').count()));

  await page.goto('/home', { waitUntil: 'commit' });
  await page.locator('body[data-release="next"]').waitFor();
  await sees(button(page, /Copper/), /^Draft$/);
});

it('reloads once, and then asks, when the same build comes back', async () => {
  const page = await startDraft();
  await pretendServerIs(page, NEWER);
  let loads = 0;
  page.on('request', (request) => request.isNavigationRequest() && loads++);
  await page.goto('/home', { waitUntil: 'commit' });
  await expect.poll(() => loads).toBe(2);
  await page.waitForLoadState('networkidle');
  await heading(page, 'Update the app').waitFor();
  expect(loads).toBe(2);

  await page.context().unrouteAll();
  await button(page, 'Update').click();
  await sees(button(page, /Copper/), /^Draft$/);
});

it('goes on working, and asks for an update, when a newer server sends something unknown', async () => {
  const seller = await newSeller(app.server);
  const page = await app.open(seller, '/home');
  await heading(page, 'My requests').waitFor();
  await pretendServerIs(page, { version: '99.0.0' });
  await app.server.market.store.putNewer([
    { _id: `novelty:${newId()}`, type: 'novelty', version: 1, audience: [`user.${seller.id}`] },
  ]);
  await sees(page, 'Some news cannot be shown until you update the app.');
  await button(page, 'New request').click();
  await heading(page, 'New request').waitFor();
});

it('starts, whatever is damaged in its storage', async () => {
  const page = await startDraft();
  const keys = () => page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(keys).toMatch(/replica/);
  const damage = async (kept) => {
    await page.goto('/healthz');
    await page.evaluate((kept) => {
      for (const key of Object.keys(localStorage))
        if (key !== kept) localStorage.setItem(key, '{"cut');
    }, kept);
    await page.goto('/home');
  };
  await damage('device/session');
  await heading(page, 'My requests').waitFor();
  await damage('');
  await button(page, 'Sign in').waitFor();
});
