import type { Unit } from '../fields';
import { lineAmount, sum } from '../money/arithmetic';
import type { Quote } from './entities';
import type { Item } from './parts';

/** A quote of more than this many times the guide is more likely bait than an offer. */
const FAR_ABOVE = 2;

export interface Guide {
  materialId: string;
  unit: Unit;
  unitPrice: number;
}

/**
 * Compares the items that have a guide. A single price says nothing of each item, so it is judged
 * only when all of them have one.
 */
export function isFarAboveGuide(
  { price, rates }: Pick<Quote, 'price' | 'rates'>,
  items: readonly Pick<Item, 'materialId' | 'unit' | 'estQty'>[],
  guides: readonly Guide[],
): boolean {
  const compared = items.flatMap(({ materialId, unit, estQty }, position) => {
    const guide = guides.find((each) => each.materialId === materialId && each.unit === unit);
    const rate = rates?.[position];
    if (!guide || rate === null) return [];
    return [{ usual: lineAmount(estQty, guide.unitPrice), offered: lineAmount(estQty, rate ?? 0) }];
  });
  if (!rates && compared.length < items.length) return false;
  const usual = sum(compared.map((line) => line.usual));
  const offered = rates ? sum(compared.map((line) => line.offered)) : price;
  return usual > 0 && offered > FAR_ABOVE * usual;
}
