import type { Job } from '@junk-market/client';
import { type BillLine, type Doc, type LineFlag, reviewBill } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMaterials } from '@/market/hooks/materials';

export interface Warning {
  title: string;
  message: string;
}

/** The review of a bill in words, for the eye and for the ear. */
export interface BillFindings {
  warnings: Warning[];
  /** About quoted items that the bill leaves out. */
  missing: Warning | undefined;
  /** What could not be checked, in sentences. */
  unchecked: string[];
  /** For each line in order. */
  flags: string[][];
  spoken: string;
}

export function useBillFindings(job: Job, bill: Doc<'bill'>, quote: Doc<'quote'>): BillFindings {
  const { t } = useTranslation(['selling', 'job']);
  const format = useFormat();
  const { nameOf } = useMaterials();
  const money = (amount: number) => format.money(amount, bill.currency);
  const rate = (price: number, { unit }: BillLine) =>
    t(`job:guidePrice.rate.${unit}`, { price: money(price) });
  const names = (things: Parameters<typeof nameOf>[0][]) =>
    things.map(nameOf).join(t('job:items.separator'));
  const { farFromQuote, lumpSum, lineFlags, missingItems, guessedItems, unquotedLines } =
    reviewBill(bill, job.items, quote);

  const flagText = (flag: LineFlag, line: BillLine) => {
    if (flag.kind === 'unitChanged') return t('review.flag.unitChanged');
    if (flag.kind === 'rateBelowQuote') {
      return t('review.flag.rateBelowQuote', { rate: rate(flag.quotedRate, line) });
    }
    if (flag.kind === 'farBelowGuess') {
      return t('review.flag.farBelowGuess', { estimate: format.quantity(flag.estQty, line.unit) });
    }
    const { billedQty, estQty } = flag;
    return t(billedQty < estQty ? 'review.flag.less' : 'review.flag.more', {
      percent: format.percent(Math.abs(billedQty - estQty) / estQty),
      estimate: format.quantity(estQty, line.unit),
    });
  };
  const flags = bill.lines.map((line, at) => (lineFlags[at] ?? []).map((f) => flagText(f, line)));

  const total = money(bill.total);
  const against = t('review.against', { quote: money(quote.price), total });
  const warnings: Warning[] = [];
  if (farFromQuote) {
    const title = t(bill.total < quote.price ? 'review.lower' : 'review.higher');
    warnings.push({ title, message: against });
  } else if (lumpSum === 'cut') warnings.push({ title: t('review.cut'), message: against });
  const missing =
    missingItems.length > 0
      ? {
          title: t('review.missing', { items: names(missingItems) }),
          message: t('review.missingHint'),
        }
      : undefined;
  const unchecked = [
    lumpSum === 'reduced' && !farFromQuote && t('review.unchecked.reduced'),
    guessedItems.length > 0 && t('review.unchecked.guessed', { items: names(guessedItems) }),
    unquotedLines.length > 0 && t('review.unchecked.unquoted', { items: names(unquotedLines) }),
  ].flatMap((sentence) => sentence || []);

  const spokenLines = bill.lines.flatMap((line, at) => [
    t('review.spoken.line', {
      name: nameOf(line),
      quantity: format.quantity(line.qty, line.unit),
      rate: rate(line.unitPrice, line),
      amount: money(line.amount),
    }),
    ...(flags[at] ?? []),
  ]);
  const spoken = [
    ...spokenLines,
    bill.total === 0 ? t('job:bill.donation') : t('review.spoken.total', { total }),
    ...(bill.cashTotal ? [t('job:bill.orInCash', { amount: money(bill.cashTotal) })] : []),
    ...warnings
      .concat(missing ?? [])
      .flatMap(({ title, message }) => [t('sentence', { words: title }), message]),
    ...unchecked,
  ].join(' ');
  return { warnings, missing, unchecked, flags, spoken };
}
