import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { WakeQueue } from './wake-queue';

const people = (count, isWaiting = true) =>
  Array.from({ length: count }, () => vi.fn(() => isWaiting));
const woken = (wakes) => wakes.filter(({ mock }) => mock.calls.length > 0).length;

test('a crowd is woken over several turns, and later news does not wait for it', async () => {
  const queue = new WakeQueue();
  const [crowd, one] = [people(1000), people(1)];
  queue.add(crowd);
  await nextTurn();
  queue.add(one);
  await nextTurn();
  expect(woken(one)).toBe(1);
  expect(woken(crowd)).toBeLessThan(1000);

  await queue.giveWay();
  expect(woken(crowd)).toBe(1000);
});

test('those who are not waiting use up no turn', async () => {
  const queue = new WakeQueue();
  const one = people(1);
  queue.add([...one, ...people(1000, false)]);
  await Promise.resolve();
  expect(woken(one)).toBe(1);
});

test('nobody starves while news comes faster than a crowd is woken', async () => {
  const queue = new WakeQueue();
  const first = people(1);
  const newPoll = vi.fn();
  const stream = Array(100).fill(() => true);
  queue.add([...first, ...stream]);
  void queue.giveWay().then(newPoll);
  while (woken([...first, newPoll]) < 2) {
    queue.add(stream);
    await nextTurn();
  }
  expect(newPoll).toHaveBeenCalledOnce();
});
