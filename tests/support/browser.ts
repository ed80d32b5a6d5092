import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/opt/google/chrome/chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe',
];
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** CHROME_PATH, else Chrome or Chromium on the PATH or in its usual place, else Playwright's own. */
export function findBrowser(): string | undefined {
  if (process.env.CHROME_PATH) return process.env.CHROME_PATH;
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  return [...onPath, ...USUAL_PLACES, chromium.executablePath()].find((path) => existsSync(path));
}

export function launchBrowser(): Promise<Browser> {
  const executablePath = findBrowser();
  if (!executablePath) throw new Error('Install Chrome or Chromium, or set CHROME_PATH.');
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--no-proxy-server',
      // No other host resolves, so nothing leaves the machine even before a test fails for trying.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1, EXCLUDE ::1',
    ],
  });
}

export interface Phone {
  context: BrowserContext;
  page: Page;
  /** Throws if any page has had an uncaught error or has asked for an outside address. */
  assertClean(): void;
  /** Closes the profile, then asserts that it was clean. */
  close(): Promise<void>;
}

function isOutside(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK.includes(hostname);
}

const answeredLocally = new WeakMap<BrowserContext, string>();

/** Answers one outside address from within the browser, so that asking for it is no fault. */
export async function answerLocally(page: Page, url: string, body: Buffer): Promise<void> {
  answeredLocally.set(page.context(), url);
  await page.context().route(url, (route) => route.fulfill({ body }));
}

/** A fresh browser profile with a phone's screen. `options` override any of its settings. */
export async function openPhone(browser: Browser, options?: BrowserContextOptions): Promise<Phone> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    ...options,
  });
  const faults: string[] = [];
  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on('request', (request) => {
    const url = request.url();
    if (isOutside(url) && url !== answeredLocally.get(context))
      faults.push(`Outside request: ${url}`);
  });
  const assertClean = () => {
    if (faults.length > 0) throw new Error(faults.splice(0).join('\n'));
  };
  return {
    context,
    page: await context.newPage(),
    assertClean,
    async close() {
      await context.close();
      assertClean();
    },
  };
}
