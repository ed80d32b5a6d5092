import { documentId, type Material, type Unit } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useClientValue, useConfig } from '@/market/session/client';

/** Stands in the address of a material's screen for one that is yet to be added. */
export const NEW_MATERIAL = 'new';

/** As it is stored: with hidden materials, and without the names that the app gives built-in ones. */
export function useCatalogue(): readonly Material[] {
  return (
    useClientValue(({ cache }) => cache.get('catalogue', documentId.catalogue))?.materials ?? []
  );
}

/** "$7.80 / kg". */
export function useRateText(): (unitPrice: number, unit: Unit) => string {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const { currency } = useConfig();
  return (unitPrice, unit) =>
    t(`prices.rate.${unit}`, { price: format.money(unitPrice, currency) });
}
