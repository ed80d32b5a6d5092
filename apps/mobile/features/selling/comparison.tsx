import { type Doc, offersForItem } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMaterials } from '@/market/hooks/materials';
import { usePersonName } from '@/market/people/person-line';
import { Row, Section } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { LeaderRow, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

interface ComparisonProps {
  items: readonly Doc<'requestItem'>[];
  quotes: readonly Doc<'quote'>[];
}

/** Each item with the rate that each buyer would pay for it. */
export function Comparison({ items, quotes }: ComparisonProps): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'compare' });
  if (!quotes.some(({ rates }) => rates)) return null;
  return (
    <Section title={t('title')}>
      {quotes.some(({ rates }) => !rates) && <Text tone="faded">{t('lumpSums')}</Text>}
      {items.map((item) => (
        <ItemOffers key={item._id} item={item} quotes={quotes} />
      ))}
    </Section>
  );
}

function ItemOffers(props: Pick<ComparisonProps, 'quotes'> & { item: Doc<'requestItem'> }) {
  const { item, quotes } = props;
  const { t } = useTranslation(['selling', 'job']);
  const format = useFormat();
  const personName = usePersonName();
  const name = useMaterials().nameOf(item);
  return (
    <Slip accessibilityLabel={t('compare.ratesFor', { name })}>
      <Row gap="md">
        <MaterialPicture name={item.materialId} size="medium" />
        <Text variant="heading" plain>
          {name}
        </Text>
      </Row>
      {offersForItem(quotes, item).map(({ quote, price, isBest }) => {
        const money = (amount: number) => format.money(amount, quote.currency);
        const figures = price && {
          value: t(`job:guidePrice.rate.${item.unit}`, { price: money(price.rate) }),
          detail: t(isBest ? 'compare.bestAmount' : 'compare.amount', {
            amount: money(price.amount),
          }),
        };
        return (
          <LeaderRow
            key={quote.id}
            label={personName(quote.buyer)}
            tone={isBest ? 'green' : 'ink'}
            {...(figures ?? { value: t('compare.notTaking') })}
          />
        );
      })}
    </Slip>
  );
}
