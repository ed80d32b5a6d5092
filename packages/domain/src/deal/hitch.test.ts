import { expect, test } from 'vitest';
import { DAY, HOUR } from '../time/calendar';
import { hitchOf } from './hitch';

const window = { startsAt: 10 * HOUR, endsAt: 12 * HOUR };
const job = (stage, rest = {}) => ({ stage, window, interruptions: [], reachedAt: {}, ...rest });
const turnedBack = { interruptions: [{ reason: 'nobodyHome', at: 11 * HOUR }] };

test('a pickup is overdue from the end of its window', () => {
  expect(hitchOf(job('accepted'), window, 12 * HOUR - 1)).toBeUndefined();
  expect(hitchOf(job('travelling'), window, 12 * HOUR)).toEqual({
    kind: 'overdue',
    cancelledAt: 12 * HOUR + DAY,
  });
});

test('a sale is stuck two days after arrival, until it is paid', () => {
  const arrived = { reachedAt: { arrived: 0 } };
  expect(hitchOf(job('billSent', arrived), window, 2 * DAY - 1)).toBeUndefined();
  expect(hitchOf(job('billSent', arrived), window, 2 * DAY)).toEqual({
    kind: 'stuck',
    cancelledAt: 14 * DAY,
  });
  expect(hitchOf(job('paid', arrived), window, 2 * DAY)).toBeUndefined();
});

test('turning back holds a job up until a new time is agreed or a new journey starts', () => {
  const now = 11.5 * HOUR;
  const later = { startsAt: DAY, endsAt: DAY + HOUR };
  expect(hitchOf(job('accepted', turnedBack), window, now)).toEqual({ kind: 'nobodyHome' });
  expect(hitchOf(job('accepted', { ...turnedBack, window: later }), window, now)).toBeUndefined();
  expect(hitchOf(job('travelling', turnedBack), window, now)).toBeUndefined();
});
