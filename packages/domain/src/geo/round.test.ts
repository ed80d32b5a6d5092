import { describe, expect, it } from 'vitest';
import { HOUR } from '../time/calendar';
import { overlaps, planRound } from './round';

const KM = 1 / 111.195;
const hours = (from, to) => ({ startsAt: from * HOUR, endsAt: to * HOUR });
const stop = (km, window) => ({ km, lat: km * KM, lng: 0, window });
const plan = (stops, hour = 8) =>
  planRound(stops, { from: { lat: 0, lng: 0 }, at: hour * HOUR }).map(({ km }) => km);

describe('planRound', () => {
  it('drives down a street once when the windows allow it', () => {
    const kms = [9, 2, 14, 5, 11, 1, 7, 13, 3, 15, 6, 10, 4, 12, 8];
    expect(plan(kms.map((km) => stop(km, hours(8, 18))))).toEqual(kms.toSorted((a, b) => a - b));
  });

  it('passes a near stop to keep the window of a far one', () => {
    const stops = [stop(1, hours(8, 18)), stop(2, hours(8, 18)), stop(14, hours(8, 9))];
    expect(plan(stops)).toEqual([14, 2, 1]);
  });

  it('does not wait at a door while another is open', () => {
    expect(plan([stop(1, hours(14, 16)), stop(8, hours(8, 18))])).toEqual([8, 1]);
  });

  it('does not miss a second window for one that has already passed', () => {
    expect(plan([stop(15, hours(8, 9)), stop(1, hours(10, 11))], 10.5)).toEqual([1, 15]);
  });

  it('plans a day without stops', () => {
    expect(plan([])).toEqual([]);
  });
});

describe('overlaps', () => {
  it.each([
    [hours(11, 13), true],
    [hours(10, 11), true],
    [hours(8, 13), true],
    [hours(12, 14), false],
    [hours(7, 9), false],
  ])('compares %o with 9 to 12', (window, expected) => {
    expect(overlaps(window, hours(9, 12))).toBe(expected);
  });
});
