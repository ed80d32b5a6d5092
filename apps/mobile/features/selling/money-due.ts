import type { Job } from '@junk-market/client';
import { SOLD, standingPayment } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { type AmountDue, useAmountDue } from '@/market/deal/amount-due';

/** The money and which way it goes, from the moment that the bill is sent. */
export function useMoneyDue(job: Job): (AmountDue & { label: string }) | undefined {
  const { t } = useTranslation(['selling', 'job']);
  const amount = useAmountDue(job);
  const { request, bill } = job;
  const { stage, status, refunded } = request;
  const sold = SOLD.includes(stage);
  if (!bill || !(sold || status === 'billed')) return undefined;
  const label = () => {
    if (refunded) return t('job:status.refunded');
    if (stage === 'unacknowledged') {
      return t(standingPayment(job)?.rounding ? 'job:bill.cashTotal' : 'job:bill.total');
    }
    return t(sold ? 'payment.done' : 'payment.due');
  };
  return { label: label(), ...amount };
}
