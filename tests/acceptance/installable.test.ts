import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { type App, button, heading, startApp, tab } from '../support/app';
import { newSeller } from '../support/sale';
import { WEB_DIR } from '../support/server';

const WITH_WORKER = { serviceWorkers: 'allow' } as const;
const PATIENTLY = { timeout: 60_000 };

const webDir = mkdtempSync(join(tmpdir(), 'junk-market-web-'));
let app: App;

beforeAll(async () => {
  // A plain copy, which a test can turn into the next release.
  cpSync(WEB_DIR, webDir, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  app = await startApp({ webDir });
});
afterEach(() => app.closePages());
afterAll(async () => {
  await app.close();
  rmSync(webDir, { recursive: true });
});

const copyIsKept = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), PATIENTLY)
    .toBe('activated');

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

function edit(file: string, change: (text: string) => string) {
  writeFileSync(join(webDir, file), change(readFileSync(join(webDir, file), 'utf8')));
}

it('shows Sign-in without any script that loads on demand', async () => {
  const page = await app.visit();
  await button(page, 'Sign in').waitFor();
  const { loaded, inPage } = await page.evaluate(() => ({
    loaded: performance.getEntriesByType('resource').map(({ name }) => name),
    inPage: [...document.querySelectorAll('body script')].map(({ src }) => src),
  }));
  expect(loaded.filter((url) => url.endsWith('.js')).sort()).toEqual(inPage.sort());
});

it('opens on Home for someone signed in, and a finger moves on without a download', async () => {
  const page = await app.open(await newSeller(app.server));
  await heading(page, 'My requests').waitFor();
  const scripts = [];
  page.on('request', (request) => request.url().endsWith('.js') && scripts.push(request.url()));
  await tab(page, 'Profile').tap();
  await button(page, 'Help').tap();
  await heading(page, 'Help').waitFor();
  await button(page, 'Back').tap();
  await heading(page, 'Profile').waitFor();
  expect(scripts).toEqual([]);
});

it('has a manifest and icons that the browser accepts', async () => {
  const page = await app.visit();
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src, type } of icons) {
    expect((await page.request.get(src)).headers()['content-type']).toContain(type);
  }
});

it('opens offline on a screen never visited, and keeps no map, console or server answer', async () => {
  const page = await app.open(await newSeller(app.server), '/', WITH_WORKER);
  await tab(page, 'Home').waitFor();
  await copyIsKept(page);
  await page.reload();
  await tab(page, 'Home').waitFor();
  const cached = await cachedPaths(page);
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => /^\/(api|market)\/|maplibre|operator/.test(path))).toEqual([]);

  await app.server.restart(async () => {
    await page.context().setOffline(true);
    await page.goto('/help');
    await heading(page, 'Help').waitFor();
  });
});

it('lets an open page finish on its release, and starts next time on the new one', async () => {
  const page = await app.open(await newSeller(app.server), '/help', WITH_WORKER);
  await heading(page, 'Help').waitFor();
  await copyIsKept(page);

  edit('index.html', (html) => html.replace('<body', '<body data-release="next"'));
  edit('sw.js', (script) =>
    script
      .replace(/("\/index\.html",revision:")\w+/, '$1next')
      .replace(/"[^"]+\/privacy-\w+\.js",/, ''),
  );
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const changed = new Promise((done) => serviceWorker.addEventListener('controllerchange', done));
    await (await serviceWorker.ready).update();
    await changed;
  });
  await copyIsKept(page);

  expect(await cachedPaths(page)).toContainEqual(expect.stringContaining('/privacy-'));
  await button(page, 'Privacy and contact').click();
  await heading(page, /^Privacy/).waitFor();
  await page.reload();
  await page.locator('body[data-release="next"]').waitFor();
});
