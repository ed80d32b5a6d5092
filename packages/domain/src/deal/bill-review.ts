import { isFarFrom, lineAmount, sum } from '../money/arithmetic';
import type { Bill, Quote } from './entities';
import type { BillLine, BillLineInput, Item } from './parts';

export type LineFlag =
  | { kind: 'rateBelowQuote'; quotedRate: number }
  | { kind: 'farFromEstimate'; estQty: number; billedQty: number }
  | { kind: 'farBelowGuess'; estQty: number }
  | { kind: 'unitChanged' };

export interface BillReview {
  /** The total is more than 20% from the quote. */
  farFromQuote: boolean;
  /** The total is below a lump sum: `reduced` if smaller amounts explain that, and `cut` if not. */
  lumpSum?: 'cut' | 'reduced';
  /** For each line in order. */
  lineFlags: LineFlag[][];
  /** Items that the buyer quoted for and that no line weighs. */
  missingItems: Item[];
  /** Billed items whose amount the seller only guessed, so that it cannot be checked. */
  guessedItems: Item[];
  /** Lines that the quote does not cover, so that their price cannot be checked. */
  unquotedLines: BillLine[];
}

type Priced = Pick<Bill, 'lines' | 'total'>;
type Offer = Pick<Quote, 'price' | 'rates'>;

export function priceBill(inputs: readonly BillLineInput[]): Priced {
  const lines = inputs.map((line) => ({ ...line, amount: lineAmount(line.qty, line.unitPrice) }));
  return { lines, total: sum(lines.map((line) => line.amount)) };
}

export function reviewBill(bill: Priced, items: readonly Item[], quote: Offer): BillReview {
  const billed = items.map((item, index): BilledItem => {
    const lines = bill.lines.filter((line) => itemIndexOf(line, items) === index);
    const inItsUnit = lines.filter(({ unit }) => unit === item.unit);
    return {
      item,
      lines,
      qty: sum(inItsUnit.map(({ qty }) => qty)),
      amount: sum(inItsUnit.map(({ amount }) => amount)),
      quotedRate: quote.rates?.[index],
    };
  });
  const quoted = billed.filter(({ quotedRate }) => quotedRate !== null);
  return {
    farFromQuote: isFarFrom(bill.total, quote.price),
    lumpSum: quote.rates ? undefined : reviewLumpSum(bill.total, quote.price, billed),
    lineFlags: bill.lines.map((line) => flagsOf(line, billed[itemIndexOf(line, items)])),
    missingItems: quoted.filter(({ lines }) => lines.length === 0).map(({ item }) => item),
    guessedItems: billed.filter(({ item, qty }) => item.isGuess && qty > 0).map(({ item }) => item),
    unquotedLines: bill.lines.filter((line) => !quoted.some(({ lines }) => lines.includes(line))),
  };
}

/** An item of the request, with what the bill says about it. */
interface BilledItem {
  item: Item;
  lines: BillLine[];
  /** This and `amount` add up the lines that use the item's own unit. */
  qty: number;
  amount: number;
  /** Null if the buyer said that they would not take it. */
  quotedRate: number | null | undefined;
}

function flagsOf(line: BillLine, billed: BilledItem | undefined): LineFlag[] {
  if (!billed) return [];
  const { item, qty, quotedRate } = billed;
  const { estQty, isGuess } = item;
  if (line.unit !== item.unit) return [{ kind: 'unitChanged' }];
  const flags: LineFlag[] = [];
  if (quotedRate && line.unitPrice < quotedRate) flags.push({ kind: 'rateBelowQuote', quotedRate });
  if (isGuess && qty * 2 < estQty) flags.push({ kind: 'farBelowGuess', estQty });
  if (!isGuess && isFarFrom(qty, estQty)) {
    flags.push({ kind: 'farFromEstimate', estQty, billedQty: qty });
  }
  return flags;
}

function reviewLumpSum(total: number, price: number, billed: BilledItem[]): BillReview['lumpSum'] {
  if (total >= price) return undefined;
  // What the amounts that fell short of the request would have added, at the bill's own rates.
  const shortfalls = billed.map(({ item: { estQty }, qty, amount }) =>
    qty > 0 && qty < estQty ? Math.ceil((amount * (estQty - qty)) / qty) : 0,
  );
  return total + sum(shortfalls) < price ? 'cut' : 'reduced';
}

/** Whether the bill pays the quoted prices, for all that was quoted and that the seller has. */
export function keepsQuote(
  bill: Priced & Pick<Bill, 'missingItemsGone'>,
  items: readonly Item[],
  quote: Offer,
): boolean {
  const { farFromQuote, lumpSum, lineFlags, missingItems } = reviewBill(bill, items, quote);
  const isIncomplete = missingItems.length > 0;
  if (quote.rates) {
    const lowersRate = lineFlags
      .flat()
      .some(({ kind }) => kind === 'rateBelowQuote' || kind === 'unitChanged');
    return !lowersRate && (!isIncomplete || !!bill.missingItemsGone);
  }
  if (!lumpSum) return true;
  // A lump sum does not say what each item is worth, so it binds no more once one is gone.
  return isIncomplete ? !!bill.missingItemsGone : lumpSum === 'reduced' && !farFromQuote;
}

/** Whether any amount is far below what the request says. */
export function hasShortAmount({ lineFlags }: BillReview): boolean {
  return lineFlags
    .flat()
    .some(
      (flag) =>
        flag.kind === 'farBelowGuess' ||
        (flag.kind === 'farFromEstimate' && flag.billedQty < flag.estQty),
    );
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
