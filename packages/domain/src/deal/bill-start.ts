import type { RateCard } from '../account/preferences';
import type { Quote } from './entities';
import { ratesFromCard } from './offers';
import type { BillLineInput, Item, Rates } from './parts';

/** A bill line that may still lack its amount or its price. */
export type OpenLine = Omit<BillLineInput, 'qty' | 'unitPrice'> &
  Partial<Pick<BillLineInput, 'qty' | 'unitPrice'>>;

/**
 * A line for each item that the buyer takes, at the quoted rate or else their card's.
 * Pieces are counted already. Weights are left to the scale, so that no estimate passes for one.
 */
export function startingLines(
  items: readonly Item[],
  quote: Pick<Quote, 'price' | 'rates'> | undefined,
  card: RateCard,
): OpenLine[] {
  const quotedRates = quote && (quote.rates ?? ratesOfLumpSum(items, quote.price));
  const rates = quotedRates ?? ratesFromCard(items, card);
  return items
    .map(({ name, materialId, unit, estQty }, item) => ({
      name,
      item,
      materialId,
      unit,
      qty: unit === 'piece' ? estQty : undefined,
      unitPrice: rates[item] ?? undefined,
    }))
    .filter(({ item }) => quotedRates?.[item] !== null);
}

/** A lump sum for one item implies its rate. Rounding up keeps the listed amount worth the sum. */
function ratesOfLumpSum([item, ...others]: readonly Item[], price: number): Rates | undefined {
  return item && others.length === 0 ? [Math.ceil((price * 1000) / item.estQty)] : undefined;
}
