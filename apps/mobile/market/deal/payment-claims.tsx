import type { Job } from '@junk-market/client';
import { can, cashToPay, openClaim } from '@junk-market/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useOtherName } from '@/market/people/person-line';
import { CommandButton, CommandDialog } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { LeaderRow } from '@/ui/slip';

/** Why the collector's last try at paying failed. */
export function usePaymentFailure(job: Job): string | undefined {
  const { t } = useTranslation('billing', { keyPrefix: 'payment.failure' });
  const name = useOtherName(job);
  const last = job.payments.at(-1);
  if (last?.status !== 'failed' || !last.failure || last.failure === 'abandoned') return undefined;
  return last.declineReason ?? t(last.byOperator ? 'byOperator' : last.failure, { name });
}

/** The collector's "I have paid in cash", under the amount that it records. */
export function PaidInCash({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment' });
  const format = useFormat();
  const { requestId, currency } = job.request;
  return (
    <Stack gap="sm">
      <LeaderRow strong label={t('inCash')} value={format.money(cashToPay(job), currency)} />
      <CommandButton
        command="markPaid"
        input={{ requestId, method: 'cash', billNumber: job.bill?.number }}
        variant="primary"
        icon={Banknote}
        label={t('cash')}
      />
    </Stack>
  );
}

/** Nothing unless the collector has a claim that the seller has not answered. */
export function TakeBackPayment({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment.takeBack' });
  const format = useFormat();
  const name = useOtherName(job);
  // Held by id, so that the question is never about a later claim.
  const [asked, setAsked] = useState<string>();
  const { request, role } = job;
  const claim = openClaim(job);
  if (!claim || !can(request, role, 'withdrawPayment')) return null;
  const amount = format.money(claim.amount, request.currency);
  return (
    <>
      <Button icon={Undo2} label={t('action')} onPress={() => setAsked(claim.id)} />
      {asked === claim.id && (
        <CommandDialog
          command="withdrawPayment"
          input={{ requestId: request.requestId, paymentId: claim.id }}
          title={t('title', { amount })}
          message={t(request.stage === 'unacknowledged' ? 'endsSale' : 'message', { name })}
          confirm={{ label: t('confirm'), icon: Undo2 }}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
