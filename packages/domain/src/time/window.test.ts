import { expect, test } from 'vitest';
import { HOUR } from './calendar';
import { isAroundWindow } from './window';

test('a seller is expected at home from half an hour before the window to two hours after it', () => {
  const window = { startsAt: 10 * HOUR, endsAt: 12 * HOUR };
  const times = [9.5 * HOUR - 1, 9.5 * HOUR, 11 * HOUR, 14 * HOUR, 14 * HOUR + 1];
  expect(times.map((at) => isAroundWindow(window, at))).toEqual([false, true, true, true, false]);
});
