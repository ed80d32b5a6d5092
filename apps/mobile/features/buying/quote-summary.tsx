import type { Doc } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { ItemList } from '@/market/deal/item-list';
import { useRateText } from '@/market/deal/quote-terms';
import { LeaderRow, Rule } from '@/ui/slip';
import { Figure, Text } from '@/ui/text';

/** The items with what I offered for them. It stands inside a slip. */
export function QuoteSummary({ quote }: { quote: Doc<'quote'> }): ReactNode {
  const { t } = useTranslation('buying');
  const format = useFormat();
  const { about, rates, price, currency, message } = quote;
  const rateText = useRateText(currency);
  return (
    <>
      <ItemList
        items={about.items}
        note={({ unit }, index) => rates && <Figure>{rateText(rates[index] ?? null, unit)}</Figure>}
      />
      <Rule />
      <LeaderRow strong label={t('listing.yourQuote')} value={format.money(price, currency)} />
      {message ? <Text tone="faded">{message}</Text> : null}
    </>
  );
}
