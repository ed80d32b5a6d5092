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
  const { farFromQuote, lineFlags, missingItems } = reviewBill(bill, job.items, quote);

  const flagText = (flag: LineFlag, line: BillLine) => {
    if (flag.kind === 'unitChanged') return t('review.flag.unitChanged');
    if (flag.kind === 'rateBelowQuote') {
      return t('review.flag.rateBelowQuote', { rate: rate(flag.quotedRate, line) });
    }
    const { billedQty, estQty } = flag;
    return t(billedQty < estQty ? 'review.flag.less' : 'review.flag.more', {
      percent: format.percent(Math.abs(billedQty - estQty) / estQty),
      estimate: format.quantity(estQty, line.unit),
    });
  };
  const flags = bill.lines.map((line, at) => (lineFlags[at] ?? []).map((f) => flagText(f, line)));

  const total = money(bill.total);
  const warnings: Warning[] = [];
  if (farFromQuote) {
    warnings.push({
      title: t(bill.total < quote.price ? 'review.lower' : 'review.higher'),
      message: t('review.against', { quote: money(quote.price), total }),
    });
  }
  if (missingItems.length > 0) {
    const items = missingItems.map(nameOf).join(t('job:items.separator'));
    warnings.push({ title: t('review.missing', { items }), message: t('review.missingHint') });
  }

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
    ...warnings.flatMap(({ title, message }) => [t('sentence', { words: title }), message]),
  ].join(' ');
  return { warnings, flags, spoken };
}
