import { type Doc, type Item, sum, type Unit, unitSchema } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';

/** "8.00 / kg", or "Not taking this" for a rate of null. */
export function useRateText(currency: string): (rate: number | null, unit: Unit) => string {
  const { t } = useTranslation('buying');
  const format = useFormat();
  return (rate, unit) =>
    rate === null ? t('notTaking') : t(`rate.${unit}`, { price: format.money(rate, currency) });
}

/** Whether a quote is a lump sum or goes by rates, and the amounts that its price assumes. */
export function useQuoteTerms(): (quote: Pick<Doc<'quote'>, 'rates' | 'about'>) => string {
  const { t } = useTranslation('job');
  const format = useFormat();
  const amountOf = (items: Item[], unit: Unit) => {
    const total = sum(items.filter((item) => item.unit === unit).map(({ estQty }) => estQty));
    return total > 0 ? format.quantity(total, unit) : [];
  };
  return ({ rates, about }) => {
    const taken = about.items.filter((_, index) => rates?.[index] !== null);
    const amount = unitSchema.options
      .flatMap((unit) => amountOf(taken, unit))
      .join(t('items.separator'));
    if (!rates) return t('terms.lumpSum', { amount });
    const [only, ...others] = new Set(taken.map(({ unit }) => unit));
    return t(`terms.${only && others.length === 0 ? only : 'mixed'}`, { amount });
  };
}
