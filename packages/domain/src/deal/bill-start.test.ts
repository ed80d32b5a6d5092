import { describe, expect, it } from 'vitest';
import { startingLines } from './bill-start';

const items = [
  { name: 'Cardboard', materialId: 'cardboard', estQty: 30_000, unit: 'kg' },
  { name: 'Fridge', materialId: 'fridge', estQty: 2000, unit: 'piece' },
  { name: 'Old bicycle', estQty: 12_000, unit: 'kg' },
];
const card = [
  { materialId: 'cardboard', unit: 'kg', unitPrice: 400 },
  { materialId: 'fridge', unit: 'piece', unitPrice: null },
];
const brief = (lines) => lines.map(({ item, qty, unitPrice }) => [item, qty, unitPrice]);

describe('startingLines', () => {
  it('uses the quoted rates over the card, and leaves out what is not taken', () => {
    expect(brief(startingLines(items, { rates: [null, 80_000, 0] }, card))).toEqual([
      [1, 2000, 80_000],
      [2, undefined, 0],
    ]);
  });

  it('spreads a lump sum for one item over its listed amount', () => {
    expect(brief(startingLines([items[0]], { price: 10_000 }, card))).toEqual([
      [0, undefined, 334],
    ]);
  });

  it('keeps every item of a plain price, at the rates that the card has', () => {
    expect(brief(startingLines(items, { price: 10_000 }, card))).toEqual([
      [0, undefined, 400],
      [1, 2000, undefined],
      [2, undefined, undefined],
    ]);
  });
});
