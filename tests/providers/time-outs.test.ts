import { MINUTE } from '@junk-market/domain';
import { expect, it } from 'vitest';
import { addPhone } from '../stand-ins/services';
import { CENTRE, newBuyer, publish, quote, saleAt } from '../support/sale';
import { serverWithServices } from './harness';

const { server, stripe, novu, esri, onboard, logText } = await serverWithServices();

// One test, so that the three time-outs pass together.
it('services that never answer are given up on, and Novu holds up no command', async () => {
  const { seller, buyer, requestId } = await saleAt(server, 'billConfirmed');
  await onboard(seller);
  await addPhone(seller);
  const open = await publish(seller);
  const rival = await newBuyer(server);
  await server.settle();
  for (const standIn of [stripe, novu, esri]) standIn.fail('/', 'hang');

  await quote(rival, open);
  expect(await seller.inbox(open)).toEqual(['quote.new']);
  expect(logText()).not.toContain('Novu:');

  const [card, pin] = await Promise.all([
    buyer.attempt('startCardPayment', { requestId }),
    seller.query('describePoint', CENTRE),
    server.settle(),
  ]);
  expect(card.body.code).toBe('serviceDown');
  expect(pin).toEqual({ addressText: '' });
  expect(logText()).toContain('Novu: no answer');

  novu.mend();
  await server.advance(MINUTE);
  expect(novu.pushes.map(({ data }) => data)).toEqual([{ requestId: open, type: 'quote.new' }]);
});
