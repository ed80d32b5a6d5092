import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { type App, startApp } from '../support/app';
import type { Tour } from '../support/tours/tour';
import { axeFaults, COLOUR_RULES } from './axe';
import { layoutFaults, movingThings } from './layout';
import { type Area, unvisitedRoutes } from './routes';
import { apply, DARK, LIGHT, smallWithLargeText, WIDE } from './settings';

const INSPECTIONS = [
  ['light', LIGHT, [axeFaults, layoutFaults, movingThings]],
  ['dark', DARK, [(page) => axeFaults(page, COLOUR_RULES)]],
  ['wide', WIDE, [layoutFaults]],
  ['English at 200%', smallWithLargeText('en'), [layoutFaults]],
  ['Thai at 200%', smallWithLargeText('th'), [layoutFaults]],
  ['Arabic at 200%', smallWithLargeText('ar'), [layoutFaults]],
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
  beforeAll(async () => {
    app = await startApp();
  });
  afterEach(() => app.closePages());
  afterAll(() => app.close());

  /** A route that only redirects counts as visited once it has been passed through. */
  const open: App['open'] = async (person, path = '/', device) => {
    const page = await app.open(person, path, device);
    visited.push(path);
    page.on('framenavigated', (frame) => visited.push(new URL(frame.url()).pathname));
    return page;
  };
  const visit: App['visit'] = (path, device) => open(undefined, path, device);

  test.for(tour)('$name can be read and used in every setting', async ({ reach }) => {
    expect(await inspect(await reach({ server: app.server, open, visit }))).toEqual([]);
  });

  test('every route has a stop', () => {
    expect(unvisitedRoutes(area, visited)).toEqual([]);
  });
}
