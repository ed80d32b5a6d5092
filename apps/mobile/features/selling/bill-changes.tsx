import { type BillLine, billChanges, type Doc } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useLineWorking } from '@/market/deal/bill-slip';
import { useMaterials } from '@/market/hooks/materials';
import { Stack } from '@/ui/layout';
import { LeaderRow, Rule, Slip } from '@/ui/slip';
import { Text } from '@/ui/text';

interface BillChangesProps {
  disputed: Doc<'bill'>;
  bill: Doc<'bill'>;
}

/** How a corrected bill differs from the one that the seller disputed. */
export function BillChanges({ disputed, bill }: BillChangesProps): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'review.changes' });
  const format = useFormat();
  const changes = billChanges(disputed.lines, bill.lines);
  return (
    <Slip accessibilityLabel={t('title')}>
      <Text variant="heading">{t('title')}</Text>
      <Text tone="faded">{t('youSaid', { reason: disputed.disputeReason ?? '' })}</Text>
      {changes.map((change, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a change is known by its position
        <LineChange key={index} {...change} currency={bill.currency} />
      ))}
      {changes.length === 0 && (
        <Text bold tone="red">
          {t('none')}
        </Text>
      )}
      <Rule />
      <LeaderRow label={t('totalBefore')} value={format.money(disputed.total, bill.currency)} />
      <LeaderRow strong label={t('totalNow')} value={format.money(bill.total, bill.currency)} />
    </Slip>
  );
}

function LineChange(props: { before?: BillLine; after?: BillLine; currency: string }): ReactNode {
  const { before, after, currency } = props;
  const { t } = useTranslation('selling', { keyPrefix: 'review.changes' });
  const { nameOf } = useMaterials();
  const workingOf = useLineWorking(currency);
  const line = after ?? before;
  return (
    <Stack gap="none">
      <Text bold>{line && nameOf(line)}</Text>
      {before && (
        <Text tone="faded">{t(after ? 'before' : 'removed', { line: workingOf(before) })}</Text>
      )}
      {after && <Text>{t(before ? 'now' : 'added', { line: workingOf(after) })}</Text>}
    </Stack>
  );
}
