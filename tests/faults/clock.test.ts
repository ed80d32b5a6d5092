// The built server, whose system clock is set wrong and then right again.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '@junk-market/domain';
import { expect, onTestFinished, test } from 'vitest';
import { newSeller, saleAt } from '../support/sale';
import { ServerProcess } from './server-process';

/** The worker looks once a second. */
const aFewRounds = () => sleep(2500);

async function startServer() {
  const server = await new ServerProcess().start();
  onTestFinished(() => server.close());
  const setClockError = async (ms) => {
    server.clockError = ms;
    await server.skip(0);
    await aFewRounds();
  };
  return { server, setClockError };
}

const standingOf = async (person) => {
  await person.signInAgain();
  return (await person.query('me')).standing;
};
const stageOf = async ({ seller, requestId }) => (await seller.get(`request:${requestId}`)).stage;

test('a jump ahead cancels nothing until it has lasted', async () => {
  const { server, setClockError } = await startServer();
  const [open, accepted] = [await saleAt(server, 'open'), await saleAt(server, 'accepted')];
  await setClockError(4 * DAY);
  await open.buyer.send('quote', { requestId: open.requestId, listingRevision: 1, price: 900 });
  expect([await stageOf(open), await stageOf(accepted)]).toEqual(['quoted', 'accepted']);

  await server.skip(5 * MINUTE);
  await expect.poll(() => stageOf(accepted)).toBe('cancelled');
});

test.each([
  ['ahead', 300 * DAY],
  ['behind', -300 * DAY],
])('after the clock has been %s for hours, deadlines and erasure go on', async (_way, error) => {
  const { server, setClockError } = await startServer();
  await server.skip(2 * HOUR);
  await setClockError(error);
  await server.skip(2 * HOUR);
  await aFewRounds();
  const leftMeanwhile = await newSeller(server);
  await leftMeanwhile.send('requestDeletion');
  await setClockError(0);

  await server.kill();
  await server.start();
  await server.skip(0);
  await aFewRounds();
  const open = await saleAt(server, 'open');
  const leftLater = await newSeller(server);
  await leftLater.send('requestDeletion');
  await server.skip(5 * MINUTE);
  await aFewRounds();
  await server.skip(3 * DAY);

  await expect.poll(() => stageOf(open)).toBe('expired');
  await expect.poll(() => standingOf(leftLater), { interval: 500 }).toBe('new');
  await expect.poll(() => standingOf(leftMeanwhile), { interval: 500 }).toBe('new');
});
