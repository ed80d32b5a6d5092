import { isFarFrom, lineAmount, sum } from '../money/arithmetic';
import type { Bill, Quote } from './entities';
import type { BillLine, BillLineInput, Item } from './parts';

export type LineFlag =
  | { kind: 'rateBelowQuote'; quotedRate: number }
  | { kind: 'farFromEstimate'; estQty: number; billedQty: number }
  | { kind: 'unitChanged' };

export interface BillReview {
  /** The total is more than 20% from the quote. */
  farFromQuote: boolean;
  /** For each line in order. */
  lineFlags: LineFlag[][];
  /** Items that the buyer quoted for and that no line weighs. */
  missingItems: Item[];
}

type Priced = Pick<Bill, 'lines' | 'total'>;
type Offer = Pick<Quote, 'price' | 'rates'>;

export function priceBill(inputs: readonly BillLineInput[]): Priced {
  const lines = inputs.map((line) => ({ ...line, amount: lineAmount(line.qty, line.unitPrice) }));
  return { lines, total: sum(lines.map((line) => line.amount)) };
}

export function reviewBill(bill: Priced, items: readonly Item[], quote: Offer): BillReview {
  const itemIndexes = bill.lines.map((line) => itemIndexOf(line, items));
  const lineFlags = bill.lines.map((line, position): LineFlag[] => {
    const index = itemIndexes[position] ?? -1;
    const item = items[index];
    if (!item) return [];
    if (line.unit !== item.unit) return [{ kind: 'unitChanged' }];
    const sameItem = bill.lines.filter(
      (other, at) => itemIndexes[at] === index && other.unit === item.unit,
    );
    const billedQty = sum(sameItem.map(({ qty }) => qty));
    const quotedRate = quote.rates?.[index] ?? 0;
    const flags: LineFlag[] = [];
    if (line.unitPrice < quotedRate) flags.push({ kind: 'rateBelowQuote', quotedRate });
    if (!item.isGuess && isFarFrom(billedQty, item.estQty)) {
      flags.push({ kind: 'farFromEstimate', estQty: item.estQty, billedQty });
    }
    return flags;
  });
  return {
    farFromQuote: isFarFrom(bill.total, quote.price),
    lineFlags,
    missingItems: items.filter(
      (_, index) => quote.rates?.[index] !== null && !itemIndexes.includes(index),
    ),
  };
}

/** A lump sum is kept unless the bill falls more than 20% short of it; rates, if each is paid. */
export function keepsQuote(bill: Priced, items: readonly Item[], quote: Offer): boolean {
  const { farFromQuote, lineFlags, missingItems } = reviewBill(bill, items, quote);
  if (!quote.rates) return !(farFromQuote && bill.total < quote.price);
  // Dropping a quoted item and billing it under another name is a lower rate in disguise.
  const renamed =
    missingItems.length > 0 && bill.lines.some((line) => itemIndexOf(line, items) < 0);
  return !renamed && lineFlags.flat().every(({ kind }) => kind === 'farFromEstimate');
}

/** Pairs each line with its earlier self. Unchanged lines are left out. */
export function billChanges(
  before: readonly BillLine[],
  after: readonly BillLine[],
): { before?: BillLine; after?: BillLine }[] {
  const unmatched = [...before];
  const take = (matches: (line: BillLine) => boolean): BillLine | undefined => {
    const at = unmatched.findIndex(matches);
    return at < 0 ? undefined : unmatched.splice(at, 1)[0];
  };
  const changed = after.filter(
    (line) => !take((old) => isSameLine(old, line) && isSameDeal(old, line)),
  );
  const pairs = changed.map((line) => ({
    before: take((old) => isSameLine(old, line)),
    after: line,
  }));
  return [...pairs, ...unmatched.map((line) => ({ before: line }))];
}

function isSameLine(a: BillLine, b: BillLine): boolean {
  return a.item === b.item && (a.item !== undefined || isSameName(a, b));
}

function isSameDeal(a: BillLine, b: BillLine): boolean {
  return a.qty === b.qty && a.unit === b.unit && a.unitPrice === b.unitPrice;
}

function isSameName(a: { name: string }, b: { name: string }): boolean {
  return a.name.toLowerCase() === b.name.toLowerCase();
}

// A line typed afresh still answers to the item of its material or name.
function itemIndexOf(line: BillLine, items: readonly Item[]): number {
  if (line.item !== undefined && line.item < items.length) return line.item;
  return items.findIndex(
    (item) => (line.materialId && item.materialId === line.materialId) || isSameName(item, line),
  );
}
