import { DAY } from '@junk-market/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { salesAtRates, startOfFortnight } from '../support/guide-sales';
import { CENTRE, newSeller, north } from '../support/sale';
import { startTestServer } from '../support/server';

async function setUp(rates) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await startOfFortnight(server);
  await salesAtRates(server, rates);
  const reader = await newSeller(server);
  const ask = async (point = CENTRE) => (await reader.query('guidePrices', point)).prices;
  return { server, ask };
}

test('five sales nearby give a price once their fortnight is over, and one more changes nothing', async () => {
  const { server, ask } = await setUp([100, 480, 510, 535, 9000]);
  expect(await ask()).toEqual([]);
  await startOfFortnight(server);
  const prices = await ask();
  expect(prices).toMatchObject([{ materialId: 'newspaper', unitPrice: 510, count: 5 }]);
  expect(server.now() - Date.parse(prices[0].date)).toBeLessThan(2 * DAY);
  expect(await ask(north(60))).toEqual([]);

  await salesAtRates(server, [300]);
  await server.restart();
  expect(await ask()).toEqual(prices);
  await startOfFortnight(server);
  expect(await ask()).toEqual(prices);
});

test('four sales give none', async () => {
  const { server, ask } = await setUp([480, 500, 510, 535]);
  await startOfFortnight(server);
  expect(await ask()).toEqual([]);
});

test('a cell’s sales are read once, however many ask', async () => {
  const { server, ask } = await setUp([]);
  const changes = vi.spyOn(server.market.store, 'changes');
  await Promise.all([ask(), ask(), ask()]);
  await ask();
  expect(changes.mock.calls.filter(([[first]]) => first.startsWith('prices.'))).toHaveLength(1);
});
