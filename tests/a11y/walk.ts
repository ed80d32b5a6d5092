import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type App, startApp } from '../support/app';
import { LOCATED } from '../support/collector';
import type { Tour } from '../support/tours/tour';
import { axeFaults, COLOUR_RULES } from './axe';
import { layoutFaults, movingThings } from './layout';
import { type Area, unvisitedRoutes } from './routes';
import { apply, DARK_AND_WIDE, emulate, LIGHT, smallWithLargeText } from './settings';

const INSPECTIONS = [
  ['light', LIGHT, [axeFaults, layoutFaults, movingThings]],
  ['English at 200%', smallWithLargeText('en'), [layoutFaults]],
  ['Thai at 200%', smallWithLargeText('th'), [layoutFaults]],
  ['Arabic at 200%', smallWithLargeText('ar'), [layoutFaults]],
  ['dark and wide', DARK_AND_WIDE, [(page) => axeFaults(page, COLOUR_RULES), layoutFaults]],
] as const;

async function inspect(page: Page): Promise<string[]> {
  const faults = [];
  for (const [name, setting, checks] of INSPECTIONS) {
    await apply(page, setting);
    for (const check of checks) faults.push(...(await check(page)).map((f) => `${name}: ${f}`));
  }
  return faults;
}

/** Declares a test for each stop of a tour, and one that the tour leaves out no screen. */
export function walk(area: Area, tour: Tour): void {
  const visited: string[] = [];
  let app: App;
  let page: Page;
  beforeAll(async () => {
    app = await startApp();
    page = await app.visit('about:blank', LOCATED);
    // A route that only redirects counts as visited once it has been passed through.
    page.on('framenavigated', (frame) => visited.push(new URL(frame.url()).pathname));
  });
  afterAll(() => app.close());

  async function open(person, path = '/'): Promise<Page> {
    await page.goto('/healthz');
    await emulate(page, LIGHT);
    await app.reopen(page, person, path);
    return page;
  }
  const visit = (path) => open(undefined, path);

  test.for(tour)('$name can be read and used in every setting', async ({ reach }) => {
    expect(await inspect(await reach({ server: app.server, open, visit }))).toEqual([]);
  });

  test('every route has a stop', () => {
    expect(unvisitedRoutes(visited, area)).toEqual([]);
  });
}
