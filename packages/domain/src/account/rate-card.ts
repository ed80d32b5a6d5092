import type { Item, Rates } from '../deal/parts';
import type { RateCard } from './preferences';

/** The card with these entries in place of any that it had for their materials. */
export function withEntries(card: RateCard, entries: RateCard): RateCard {
  return [...new Map([...card, ...entries].map((entry) => [entry.materialId, entry])).values()];
}

/** What a quote's rates would add to a card or change on it. Free-text items have no place there. */
export function newCardEntries(
  items: readonly Item[],
  rates: readonly (Rates[number] | undefined)[],
  card: RateCard,
): RateCard {
  const entries = items.flatMap(({ materialId, unit }, index) => {
    const unitPrice = rates[index];
    return materialId && unitPrice !== undefined ? [{ materialId, unit, unitPrice }] : [];
  });
  return withEntries([], entries).filter(
    ({ materialId, unit, unitPrice }) =>
      !card.some(
        (kept) =>
          kept.materialId === materialId &&
          kept.unitPrice === unitPrice &&
          (unitPrice === null || kept.unit === unit),
      ),
  );
}
