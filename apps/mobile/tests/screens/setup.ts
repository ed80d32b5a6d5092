import { openAs } from './app';
import { market } from './market';
import { heading, labelled, press, sees, type } from './user';

test('an operator goes through the wizard, and it ends at the market’s QR code', async () => {
  const { seller } = await market.neighbours();
  await market.makeOperator(seller);
  await openAs(seller, '/operator/welcome');
  for (const title of ['Market’s name', 'Market’s logo', 'Market’s language', 'Market’s place']) {
    await heading(title);
    await press('Next');
  }
  await type('How to reach you', '081 234 5678');
  await press('Save and go on');
  await type('Copper', '-1');
  await sees('The number cannot be negative');
  await type('Copper', '7.80');
  await press('Save and go on');
  await labelled('QR code of the market’s address');
  expect(await market.documents(seller, 'site')).toMatchObject([{ contact: '081 234 5678' }]);
});
