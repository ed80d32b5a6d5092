import type { Job } from '@junk-market/client';
import { can, unansweredBill } from '@junk-market/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useOtherName } from '@/market/people/person-line';
import { CommandButton } from '@/market/widgets/command-button';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

/** What has become of the collector's correction of a confirmed bill. */
export function CorrectionNotice({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'bill' });
  const format = useFormat();
  const name = useOtherName(job);
  const { request, bill, bills } = job;
  const { requestId, stage, currency } = request;
  if (stage !== 'billConfirmed' || !bill) return null;
  const confirmed = format.money(bill.total, currency);
  if (bills.at(-1)?.status === 'declined') {
    return <Banner kind="warning" message={t('declined', { name, confirmed })} />;
  }
  const correction = unansweredBill(bills);
  if (!correction) return null;
  const total = format.money(correction.total, currency);
  return (
    <Banner message={t('awaitsAgreement', { name, confirmed, total })}>
      <CommandButton
        command="dropCorrection"
        input={{ requestId, billNumber: correction.number }}
        icon={Undo2}
        label={t('takeBack')}
      />
    </Banner>
  );
}

/** It stands under a bill that has been sent. */
export function CorrectBillButton({ job: { request } }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying');
  if (!can(request, 'buyer', 'sendBill')) return null;
  return (
    <Button
      icon={Pencil}
      label={t('job.correctBill')}
      onPress={() => router.push(`/bill/${request.requestId}`)}
    />
  );
}
