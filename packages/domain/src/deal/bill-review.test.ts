import { expect, test } from 'vitest';
import { billChanges, keepsQuote, priceBill, reviewBill } from './bill-review';

const fridge = { name: 'Fridge', unit: 'piece', estQty: 1000 };
const paper = { name: 'Newspaper', materialId: 'newspaper', unit: 'kg', estQty: 30_000 };
const quote = { price: 110_000, rates: [80_000, 1000] };
const fridgeLine = { name: 'Fridge', item: 0, unit: 'piece', qty: 1000, unitPrice: 80_000 };
const paperLine = { name: 'Newspaper', item: 1, unit: 'kg', qty: 30_000, unitPrice: 1000 };
const billWith = (...changes) =>
  priceBill([fridgeLine, ...changes.map((change) => ({ ...paperLine, ...change }))]);

test('short weight is flagged on its line, though the total is only 8% less', () => {
  expect(reviewBill(billWith({ qty: 21_000 }), [fridge, paper], quote)).toEqual({
    farFromQuote: false,
    lineFlags: [[], [{ kind: 'farFromEstimate', estQty: 30_000, billedQty: 21_000 }]],
    missingItems: [],
  });
});

test('a guess is not held against the weight, and two lines of one item add up', () => {
  expect(
    reviewBill(
      billWith({ qty: 5000 }),
      [fridge, { ...paper, isGuess: true }],
      quote,
    ).lineFlags.flat(),
  ).toEqual([]);
  expect(
    reviewBill(billWith({ qty: 14_000 }, { qty: 15_000 }), [fridge, paper], quote).lineFlags.flat(),
  ).toEqual([]);
});

test.each([
  ['the quoted rates, on less weight', billWith({ qty: 21_000 }), true],
  ['an item that was not there', billWith(), true],
  ['a lower rate', billWith({ unitPrice: 999 }), false],
  [
    'a lower rate on a line typed afresh',
    billWith({ item: undefined, name: 'newspaper', unitPrice: 500 }),
    false,
  ],
  [
    'the item under another name',
    billWith({ item: undefined, name: 'Waste', unitPrice: 500 }),
    false,
  ],
  ['the item in another unit', billWith({ unit: 'piece', qty: 1000 }), false],
])('a bill with %s keeps the quote: %s', (_, bill, kept) => {
  expect(keepsQuote(bill, [fridge, paper], quote)).toBe(kept);
});

test('a lump sum is kept unless the bill falls over 20% short', () => {
  const kept = (price) => keepsQuote(billWith({}), [fridge, paper], { price });
  expect([50_000, 137_500, 137_501].map(kept)).toEqual([true, true, false]);
});

test('what changed after a dispute leaves out what did not', () => {
  const before = billWith({ qty: 21_000 }, { item: undefined, name: 'Cans' }).lines;
  const after = billWith({ qty: 29_000 }, { item: undefined, name: 'Copper' }).lines;
  expect(billChanges(before, after)).toEqual([
    { before: before[1], after: after[1] },
    { before: undefined, after: after[2] },
    { before: before[2] },
  ]);
});
