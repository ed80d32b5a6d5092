import type { Unit } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';

/** "8.00 / kg", or "Not taking this" for a rate of null. */
export function useRateText(currency: string): (rate: number | null, unit: Unit) => string {
  const { t } = useTranslation('buying');
  const format = useFormat();
  return (rate, unit) =>
    rate === null ? t('notTaking') : t(`rate.${unit}`, { price: format.money(rate, currency) });
}

/** Distances are rounded to hide a home, so the smallest is no number. */
export function useDistanceText(): (km: number) => string {
  const { t } = useTranslation('buying');
  const format = useFormat();
  return (km) => (km === 0 ? t('veryNear') : t('distance', { distance: format.distance(km) }));
}
