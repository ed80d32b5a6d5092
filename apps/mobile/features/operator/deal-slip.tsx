import { ENDED, SOLD, statusOf } from '@junk-market/domain';
import type { DealRow } from '@junk-market/domain/operator/records';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useItemSummary } from '@/market/deal/item-list';
import { STATUS_ICONS } from '@/market/deal/job-status';
import { usePersonName } from '@/market/people/person-line';
import { useNow } from '@/market/session/client';
import { Fact } from '@/ui/fact';
import { Row } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { Stamp } from '@/ui/stamp';
import { Text } from '@/ui/text';
import { openFile } from './links';

/** The stamp, how long the deal has stood there, and what is wrong with it. */
export function DealStatus({ deal: { stage, trouble, updatedAt } }: { deal: DealRow }): ReactNode {
  const { t } = useTranslation(['operator', 'job']);
  const format = useFormat();
  const now = useNow();
  const status = statusOf(stage);
  const unsold = ENDED.includes(stage) ? 'faded' : 'carbon';
  return (
    <>
      <Row justify="between">
        <Stamp
          label={t(`job:status.${status}`)}
          icon={STATUS_ICONS[status]}
          tone={SOLD.includes(stage) ? 'green' : unsold}
        />
        <Text variant="caption" tone="faded">
          {format.ago(updatedAt, now)}
        </Text>
      </Row>
      {trouble && (
        <Fact icon={TriangleAlert} tone="red" bold>
          {t(`trouble.${trouble}`)}
        </Fact>
      )}
    </>
  );
}

export function DealSlip({ deal }: { deal: DealRow }): ReactNode {
  const { t } = useTranslation('operator');
  const nameOf = usePersonName();
  const names = { seller: nameOf(deal.seller), buyer: nameOf(deal.buyer) };
  return (
    <Slip gap="sm" onPress={() => openFile('deal', deal.requestId)}>
      <DealStatus deal={deal} />
      <Text bold>{useItemSummary()(deal.items)}</Text>
      <Text tone="faded">{deal.buyer ? t('deal.between', names) : names.seller}</Text>
    </Slip>
  );
}
