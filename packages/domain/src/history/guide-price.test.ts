import { expect, test } from 'vitest';
import { DAY, HOUR } from '../time/calendar';
import { guidePricesOf, guideSpan } from './guide-price';

const NOW = Date.parse('2027-01-05T12:00:00Z');
const { endsAt } = guideSpan(NOW);
const line = (unitPrice, rest) => ({
  materialId: 'copper',
  unit: 'kg',
  qty: 1000,
  unitPrice,
  ...rest,
});

function salesAt(rates, { paidAt = endsAt - DAY, sellers = 99, buyers = 3 } = {}) {
  return rates.map((rate, at) => ({
    paidAt,
    seller: { id: `seller${at % sellers}` },
    buyer: { id: `buyer${at % buyers}` },
    lines: [line(rate)],
  }));
}

const guide = (sales, now = NOW) =>
  guidePricesOf(sales, [{ id: 'copper', unit: 'kg' }], guideSpan(now));
const FIVE = [1, 810, 835, 890, 99_000];

test('the price leaves out the extremes and is rounded, and is dated by its period', () => {
  expect(guide(salesAt(FIVE))).toEqual([
    { materialId: 'copper', unitPrice: 850, count: 5, date: '2026-12-30' },
  ]);
});

test('there is none without five sellers and three buyers', () => {
  expect(guide(salesAt([...FIVE, ...FIVE], { sellers: 4 }))).toEqual([]);
  expect(guide(salesAt(FIVE, { buyers: 2 }))).toEqual([]);
});

test('gifts, other units and purged people do not make up the number', () => {
  const [first, ...rest] = salesAt(FIVE);
  for (const change of [
    { lines: [line(0)] },
    { lines: [line(800, { unit: 'piece' })] },
    { seller: { id: '' } },
  ]) {
    expect(guide([{ ...first, ...change }, ...rest])).toEqual([]);
  }
});

test('a bill of many lines counts once', () => {
  const sales = salesAt(FIVE);
  sales[4].lines = Array(50).fill(line(99_000));
  expect(guide(sales)).toEqual(guide(salesAt(FIVE)));
});

test('one more sale changes no answer, now or later', () => {
  const sales = salesAt(FIVE);
  const withOneMore = [...sales, ...salesAt([500], { paidAt: NOW })];
  for (let now = NOW; now < NOW + 90 * DAY; now += 6 * HOUR) {
    expect(guide(withOneMore, now)).toEqual(guide(sales, now));
  }
});

test('a newer period replaces an older one whole, and old ones lapse', () => {
  const sales = [...salesAt(FIVE), ...salesAt(Array(6).fill(700), { paidAt: NOW })];
  expect(guide(sales)).toMatchObject([{ unitPrice: 850, count: 5 }]);
  expect(guide(sales, NOW + 14 * DAY)).toMatchObject([{ unitPrice: 700, count: 6 }]);
  expect(guide(sales, NOW + 70 * DAY)).toEqual([]);
});
