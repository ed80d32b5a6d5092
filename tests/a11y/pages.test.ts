// The pages that the server writes, which no tour of the app's routes reaches.
import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { importPrices } from '../../apps/server/src/cli/prices';
import { startApp } from '../support/app';
import { newOperator } from '../support/operator';
import { axeFaults } from './axe';

const app = await startApp();
afterAll(() => app.close());

const operator = await newOperator(app.server);
await operator.act('saveName', { value: 'Cooperativa dos Catadores de Materiais Recicláveis' });
await operator.act('saveContact', { seen: '', value: '081 234 5678, help@example.org' });
const text = readFileSync(new URL('../../docs/examples/prices.csv', import.meta.url), 'utf8');
await importPrices(app.server.market, { text, reason: 'Rates' });

test.each(['/about', '/print/poster', '/print/leaflet'])('%s', async (path) => {
  const page = await app.visit(path, { viewport: { width: 320, height: 640 } });
  expect(await axeFaults(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`${path}?lang=ar`);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  expect(await axeFaults(page)).toEqual([]);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});
