import { expect, test } from 'vitest';
import { priceBill } from '../deal/bill-review';
import { BUILT_IN_MATERIALS } from '../materials';
import { co2Avoided, totalsByDay, totalsByMaterial, totalsOf } from './totals';

const kilos = (materialId, kg, unitPrice) => ({
  materialId,
  qty: kg * 1000,
  unit: 'kg',
  unitPrice,
});
const fridge = { materialId: 'fridge', qty: 1000, unit: 'piece', unitPrice: 80_000 };
const sale = (date, ...lines) => ({ date, refunded: false, ...priceBill(lines) });

const sales = [
  sale('2027-01-04', kilos('newspaper', 10, 800), fridge),
  sale('2027-01-05', kilos('newspaper', 2.5, 800)),
  sale('2027-01-05', kilos(undefined, 3, 100)),
];

test('pieces add money but no weight', () => {
  expect(totalsOf(sales)).toEqual({ sales: 3, money: 90_300, weight: 15_500, pieces: 1000 });
});

test('a refunded sale was recycled but earned nothing', () => {
  expect(totalsOf([{ ...sales[1], refunded: true }])).toMatchObject({ money: 0, weight: 2500 });
});

test('days come latest first', () => {
  expect(totalsByDay(sales)).toMatchObject([
    { date: '2027-01-05', sales: 2, money: 2300 },
    { date: '2027-01-04', sales: 1, money: 88_000 },
  ]);
});

test('materials come by money, with free text as "other"', () => {
  expect(totalsByMaterial(sales)).toEqual([
    { materialId: 'fridge', money: 80_000, weight: 0, pieces: 1000 },
    { materialId: 'newspaper', money: 10_000, weight: 12_500, pieces: 0 },
    { materialId: 'other', money: 300, weight: 3000, pieces: 0 },
  ]);
});

test('CO2 counts only what was weighed and has a factor', () => {
  expect(co2Avoided(sales, BUILT_IN_MATERIALS)).toBeCloseTo(12.5 * 2.99);
  const unknown = sale('2027-01-05', kilos('iron', 9, 100), { ...fridge, materialId: 'copper' });
  expect(co2Avoided([unknown], BUILT_IN_MATERIALS)).toBeUndefined();
});
