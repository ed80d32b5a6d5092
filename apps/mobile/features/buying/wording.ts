import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';

/** Distances are rounded to hide a home, so the smallest is no number. */
export function useDistanceText(): (km: number) => string {
  const { t } = useTranslation('buying');
  const format = useFormat();
  return (km) => (km === 0 ? t('veryNear') : t('distance', { distance: format.distance(km) }));
}
