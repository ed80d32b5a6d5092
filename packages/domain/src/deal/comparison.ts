import { lineAmount } from '../money/arithmetic';
import type { Quote } from './entities';
import type { Item } from './parts';

export interface ItemOffer<Q> {
  quote: Q;
  /** Absent where the buyer is not taking the item. */
  price?: { rate: number; amount: number };
  /** No rival pays more, and at least one pays less. */
  isBest: boolean;
}

/** What each quote with rates offers for one item, best first. A lump sum says nothing of an item. */
export function offersForItem<Q extends Pick<Quote, 'rates'>>(
  quotes: readonly Q[],
  { index, estQty }: Pick<Item, 'estQty'> & { index: number },
): ItemOffer<Q>[] {
  const rateOf = (quote: Q): number => quote.rates?.[index] ?? -1;
  const ranked = quotes.filter(({ rates }) => rates).sort((a, b) => rateOf(b) - rateOf(a));
  const rates = ranked.map(rateOf);
  return ranked.map((quote) => {
    const rate = rateOf(quote);
    return {
      quote,
      ...(rate >= 0 && { price: { rate, amount: lineAmount(estQty, rate) } }),
      isBest: rate === rates[0] && rates.some((other) => other < rate),
    };
  });
}
