import type { Job } from '@junk-market/client';
import { MONEY_OWED, SOLD } from '@junk-market/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';

/** The bill's total and which way it goes, from the moment that the bill is sent. */
export function useMoneyDue({ request, bill }: Job): { label: string; value: string } | undefined {
  const { t } = useTranslation('selling');
  const format = useFormat();
  const { stage, currency } = request;
  const sold = SOLD.includes(stage);
  if (!bill || !(sold || stage === 'billSent' || MONEY_OWED.includes(stage))) return undefined;
  return {
    label: t(sold ? 'payment.done' : 'payment.due'),
    value: format.money(bill.total, currency),
  };
}
