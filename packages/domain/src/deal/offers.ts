import type { RateCard } from '../account/preferences';
import { lineAmount, sum } from '../money/arithmetic';
import type { Quote } from './entities';
import type { Item, Rates } from './parts';

export function priceOfRates(items: readonly Item[], rates: Rates): number {
  return sum(items.map((item, index) => lineAmount(item.estQty, rates[index] ?? 0)));
}

/** The card's rate for each item: null for "not taking this", undefined where the card is silent. */
export function ratesFromCard(
  items: readonly Pick<Item, 'materialId' | 'unit'>[],
  card: RateCard,
): (number | null | undefined)[] {
  return items.map((item) => {
    const entry = card.find(({ materialId }) => materialId === item.materialId);
    return entry?.unitPrice === null || entry?.unit === item.unit ? entry.unitPrice : undefined;
  });
}

/** What the card alone would offer. Undefined where it is silent on any item. */
export function priceFromCard(items: readonly Item[], card: RateCard): number | undefined {
  const rates = ratesFromCard(items, card);
  return rates.every((rate) => rate !== undefined) ? priceOfRates(items, rates) : undefined;
}

/** Highest price first; of equal prices, the earliest. */
export function sortQuotes<Q extends Pick<Quote, 'price' | 'createdAt'>>(
  quotes: readonly Q[],
): Q[] {
  return [...quotes].sort((a, b) => b.price - a.price || a.createdAt - b.createdAt);
}
