import type { Job } from '@junk-market/client';
import { amountToPay } from '@junk-market/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useOtherName } from '@/market/people/person-line';
import { useClient } from '@/market/session/client';
import { CommandDialog } from '@/market/widgets/command-button';
import { Photo } from '@/ui/photo';
import { LeaderRow } from '@/ui/slip';

interface TransferDialogProps {
  job: Job;
  hasPaymentCode: boolean;
  onClose(): void;
}

export function TransferDialog({ job, hasPaymentCode, onClose }: TransferDialogProps): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment' });
  const format = useFormat();
  const name = useOtherName(job);
  const { requestId, currency } = job.request;
  const { uri, headers } = useClient().imageSource(`/api/requests/${requestId}/payment-code`);
  return (
    <CommandDialog
      command="markPaid"
      input={{ requestId, method: 'transfer' }}
      title={t('transfer')}
      message={hasPaymentCode ? t('scanHint') : t('transferHint', { name })}
      confirm={{ label: t('transferred'), icon: Check }}
      onClose={onClose}
    >
      {hasPaymentCode && (
        <Photo size="whole" uri={uri} cookie={headers.Cookie} label={t('code', { name })} />
      )}
      <LeaderRow strong label={t('youPay')} value={format.money(amountToPay(job), currency)} />
    </CommandDialog>
  );
}
