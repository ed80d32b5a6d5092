import { afterAll, beforeAll, expect, test } from 'vitest';
import { importPrices } from '../../apps/server/src/cli/prices';
import {
  type App,
  button,
  field,
  group,
  heading,
  sees,
  shown,
  startApp,
  tab,
} from '../support/app';
import { newOperator } from '../support/operator';
import { newBuyer, newSeller, north, publish, quote } from '../support/sale';

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterAll(() => app.close());

test('a collector is approved and invited from afar, and his high quote is flagged', async () => {
  const { server } = app;
  const operator = await newOperator(server);
  await operator.act('requireApproval');
  await importPrices(server.market, { text: 'Material,Price\nNewspaper,1', reason: 'Rates' });
  const buyer = await newBuyer(server, 'José', { home: north(20) });
  const seller = await newSeller(server);
  const requestId = await publish(seller);
  await server.settle();
  const phone = await app.open(buyer, '/nearby');
  await sees(phone, 'Waiting for approval');

  const desk = await app.open(operator, '/operator');
  await button(group(desk, 'José'), 'Approve').click();
  await sees(phone, 'No requests near you');
  await tab(desk, 'People').click();
  await button(desk, /^Malee/).waitFor();
  await field(desk, 'Find by name').fill('jose');
  await button(desk, /^Malee/).waitFor({ state: 'detached' });
  await sees(group(desk, 'José'), 'Approved');

  await tab(desk, 'Board').click();
  await heading(desk, 'No collector in reach (1)').waitFor();
  await button(desk, /Newspaper/).click();
  await button(desk, 'Invite a collector').click();
  await button(group(desk, 'José'), 'Invite').click();
  await sees(phone, 'You are invited');
  await sees(phone, '20 km away');

  await quote(buyer, requestId, { price: 12_000 });
  const home = await app.open(seller, '/home');
  await sees(home, /more than twice the usual price/);
  await home.goto(`/request/${requestId}`);
  await sees(home, /more than twice the usual price/);
  await button(home, /^Accept/).click();
  expect(await shown(home.getByRole('dialog'), /more than twice/).count()).toBe(1);

  await operator.act('withdrawApproval', { userId: buyer.id });
  await sees(phone, 'Approval withdrawn');
  await button(phone, 'Apply again').click();
  await sees(phone, 'Waiting for approval');
});
