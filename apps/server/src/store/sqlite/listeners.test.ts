import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { Listeners } from './listeners';

function listen(listeners, count, topics) {
  const all = Array.from({ length: count }, () => vi.fn());
  for (const listener of all) listeners.add(topics, listener);
  return all;
}

const woken = (all) => all.filter(({ mock }) => mock.calls.length > 0).length;

test('many listeners are woken over several turns, each once', async () => {
  const listeners = new Listeners();
  const all = listen(listeners, 1000, ['a', 'b']);
  listeners.notify('a');
  listeners.notify('b');
  expect(woken(all)).toBe(0);
  await nextTurn();
  expect(woken(all)).toBeGreaterThan(0);
  expect(woken(all)).toBeLessThan(1000);
  await expect.poll(() => woken(all)).toBe(1000);
  for (const listener of all) expect(listener).toHaveBeenCalledOnce();
});

test('a listener that has left is not woken', async () => {
  const listeners = new Listeners();
  const [gone, staying] = listen(listeners, 2, ['a']);
  listeners.notify('a');
  listeners.remove(['a'], gone);
  await nextTurn();
  expect([woken([gone]), woken([staying])]).toEqual([0, 1]);
});

test('nobody starves while changes come faster than listeners are woken', async () => {
  const listeners = new Listeners();
  const all = listen(listeners, 1000, ['a']);
  for (let turn = 0; turn < 100; turn++) {
    listeners.notify('a');
    await nextTurn();
  }
  expect(woken(all)).toBe(1000);
});

test('a newcomer waits for those who are due, and not for later changes', async () => {
  const listeners = new Listeners();
  const [first, later] = [listen(listeners, 500, ['a']), listen(listeners, 500, ['b'])];
  await listeners.afterDue();
  listeners.notify('a');
  const turn = listeners.afterDue();
  listeners.notify('b');
  await turn;
  expect(woken(first)).toBe(500);
  expect(woken(later)).toBeLessThan(500);
});
