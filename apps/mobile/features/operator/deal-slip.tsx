import type { DealRow } from '@junk-market/domain/operator/records';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useItemSummary } from '@/market/deal/item-list';
import { StageStamp } from '@/market/deal/job-status';
import { usePersonName } from '@/market/people/person-line';
import { useNow } from '@/market/session/client';
import { Fact } from '@/ui/fact';
import { Row } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { openFile } from './links';

/** The stamp, how long the deal has stood there, what is wrong, and whom it waits for. */
export function DealStatus({ deal }: { deal: DealRow }): ReactNode {
  const { stage, refunded, trouble, turn, deadline, updatedAt } = deal;
  const { t } = useTranslation('operator');
  const format = useFormat();
  const now = useNow();
  return (
    <>
      <Row justify="between">
        <StageStamp stage={stage} refunded={refunded} />
        <Text variant="caption" tone="faded">
          {format.ago(updatedAt, now)}
        </Text>
      </Row>
      {trouble && (
        <Fact icon={TriangleAlert} tone="red" bold>
          {t(`trouble.${trouble}`)}
        </Fact>
      )}
      {turn && <Text>{t(`deal.turn.${turn}`)}</Text>}
      {deadline && (
        <Text tone="faded">{t('deal.deadline', { time: format.dayAndTime(deadline, now) })}</Text>
      )}
    </>
  );
}

export function DealSlip({ deal, children }: { deal: DealRow; children?: ReactNode }): ReactNode {
  const { t } = useTranslation('operator');
  const nameOf = usePersonName();
  const names = { seller: nameOf(deal.seller), buyer: nameOf(deal.buyer) };
  return (
    <Slip gap="sm" onPress={() => openFile('deal', deal.requestId)}>
      <DealStatus deal={deal} />
      <Text bold>{useItemSummary()(deal.items)}</Text>
      <Text tone="faded">{deal.buyer ? t('deal.between', names) : names.seller}</Text>
      {children}
    </Slip>
  );
}
