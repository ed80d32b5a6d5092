import type { Job } from '@junk-market/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useQuoteTerms, useRateText } from '@/market/deal/quote-terms';
import { useMaterials } from '@/market/hooks/materials';
import { LeaderRow, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

/** What the collector quoted, for the seller to hold beside the scale. */
export function AgreedTerms({ job: { request, items, acceptedQuote } }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'quotes' });
  const format = useFormat();
  const { nameOf } = useMaterials();
  const termsOf = useQuoteTerms();
  const rateText = useRateText(request.currency);
  if (request.stage !== 'arrived' || !acceptedQuote) return null;
  const { rates, price, currency } = acceptedQuote;
  return (
    <Slip accessibilityLabel={t('agreed')} gap="sm">
      <Text variant="heading">{t('agreed')}</Text>
      {rates &&
        items.map((item) => (
          <LeaderRow
            key={item._id}
            label={nameOf(item)}
            value={rateText(rates[item.index] ?? null, item.unit)}
          />
        ))}
      <LeaderRow strong label={t('youReceive')} value={format.money(price, currency)} />
      <Text tone="faded">{termsOf(acceptedQuote)}</Text>
    </Slip>
  );
}
