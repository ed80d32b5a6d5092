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
    guessedItems: [],
    unquotedLines: [],
  });
});

test('a guess allows more than an estimate, and two lines of one item add up', () => {
  expect(
    reviewBill(
      billWith({ qty: 15_000 }),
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
  ['an item that was not there', { ...billWith(), missingItemsGone: true }, true],
  ['an item left out', billWith(), false],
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

test('a weight under half of a guess is flagged, and any other is named as unchecked', () => {
  const guess = { ...paper, estQty: 15_000, isGuess: true };
  const review = (qty) => reviewBill(billWith({ qty }), [fridge, guess], quote);
  expect(review(1000).lineFlags[1]).toEqual([{ kind: 'farBelowGuess', estQty: 15_000 }]);
  expect(review(7500)).toMatchObject({ lineFlags: [[], []], guessedItems: [guess] });
});

test('a line that was not quoted is named as unchecked', () => {
  const bill = billWith({}, { item: undefined, name: 'Copper' });
  const unquoted = (offer) => reviewBill(bill, [fridge, paper], offer).unquotedLines;
  expect(unquoted(quote)).toEqual([bill.lines[2]]);
  expect(unquoted({ price: 30_000, rates: [null, 1000] })).toEqual([bill.lines[0], bill.lines[2]]);
});

test.each([
  ['in full, on less weight', 10_000, 1000, undefined, true],
  ['at 80%, on the full weight', 20_000, 400, 'cut', false],
  ['a little short, on the full weight', 20_000, 499, 'cut', false],
  ['at 85%, on 95% of the weight', 19_000, 447, 'cut', false],
  ['at 90%, on 90% of the weight', 18_000, 500, 'reduced', true],
  ['at 50%, on 50% of the weight', 10_000, 500, 'reduced', false],
])('a lump sum paid %s', (_, qty, unitPrice, lumpSum, kept) => {
  const bill = priceBill([{ ...paperLine, item: 0, qty, unitPrice }]);
  const [items, offer] = [[{ ...paper, estQty: 20_000 }], { price: 10_000 }];
  expect(reviewBill(bill, items, offer).lumpSum).toBe(lumpSum);
  expect(keepsQuote(bill, items, offer)).toBe(kept);
});

test('a lump sum may fall for an item only if the seller no longer has it', () => {
  const kept = (missingItemsGone) =>
    keepsQuote({ ...billWith(), missingItemsGone }, [fridge, paper], { price: 90_000 });
  expect([undefined, true].map(kept)).toEqual([false, true]);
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
