import { expect, test } from 'vitest';
import { monthsAround, monthYearBefore } from './months';

const at = Date.parse;

test('months run back over the turn of the year', () => {
  expect(monthsAround(at('2026-11-15'), at('2027-01-05'))).toEqual(['202701', '202612', '202611']);
  expect(monthYearBefore(at('2027-01-05'))).toBe('202601');
});

test('a month counts once it has begun anywhere, and until it has ended everywhere', () => {
  expect(monthsAround(at('2027-01-01T02:00Z'), at('2027-01-31T18:00Z'))).toEqual([
    '202702',
    '202701',
    '202612',
  ]);
});
