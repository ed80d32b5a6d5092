import type { Job } from '@junk-market/client';
import { SOLD } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';

/** The bill's total and which way it goes, from the moment that the bill is sent. */
export function useMoneyDue({ request, bill }: Job): { label: string; value: string } | undefined {
  const { t } = useTranslation(['selling', 'job']);
  const format = useFormat();
  const { stage, status, refunded, currency } = request;
  const sold = SOLD.includes(stage);
  if (!bill || !(sold || status === 'billed')) return undefined;
  const label = () => {
    if (refunded) return t('job:status.refunded');
    if (stage === 'unacknowledged') return t('job:bill.total');
    return t(sold ? 'payment.done' : 'payment.due');
  };
  return {
    label: label(),
    value: format.money(bill.total, currency),
  };
}
