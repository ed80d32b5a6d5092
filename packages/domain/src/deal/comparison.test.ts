import { describe, expect, it } from 'vitest';
import { offersForItem } from './comparison';

const item = { index: 1, estQty: 2500 };

describe('offersForItem', () => {
  it('ranks by the rate for that item, puts "not taking" last and leaves lump sums out', () => {
    const [declines, free, lumpSum, best] = [
      { rates: [900, null] },
      { rates: [900, 0] },
      {},
      { rates: [1, 800] },
    ];
    expect(offersForItem([declines, free, lumpSum, best], item)).toEqual([
      { quote: best, price: { rate: 800, amount: 2000 }, isBest: true },
      { quote: free, price: { rate: 0, amount: 0 }, isBest: false },
      { quote: declines, isBest: false },
    ]);
  });

  it('calls nobody best where all pay the same', () => {
    const offers = offersForItem([{ rates: [1, 5] }, { rates: [2, 5] }], item);
    expect(offers.map(({ isBest }) => isBest)).toEqual([false, false]);
  });
});
