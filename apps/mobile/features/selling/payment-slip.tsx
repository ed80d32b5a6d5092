import type { Job } from '@junk-market/client';
import { can, type Doc, MONEY_OWED, type PaymentMethod } from '@junk-market/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentCode } from '@/market/deal/payment-code';
import { useOtherName } from '@/market/people/person-line';
import { useUser } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { Banner } from '@/ui/banner';
import { Readout } from '@/ui/readout';
import { Disclosure, LinkRow } from '@/ui/rows';
import { Slip } from '@/ui/slip';
import { useMoneyDue } from './money-due';

type Claim = Doc<'payment'> & { method: Exclude<PaymentMethod, 'card'> };

/** The cash or transfer that the buyer says was paid, while it awaits the seller's word. */
export function claimOf({ request, payments }: Job): Claim | undefined {
  if (!can(request, 'seller', 'answerPayment')) return undefined;
  return payments.find(
    (payment): payment is Claim => payment.status === 'pending' && payment.method !== 'card',
  );
}

export function ClaimAnswers({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'payment' });
  const answer = (received: boolean) => ({
    command: 'answerPayment' as const,
    input: { requestId: claim.requestId, paymentId: claim.id, received },
  });
  return (
    <>
      <CommandButton {...answer(true)} variant="primary" icon={Check} label={t('received')} />
      <CommandButton {...answer(false)} variant="danger" icon={X} label={t('notReceived')} />
    </>
  );
}

/** The money of a confirmed bill: what is due, claimed or received. */
export function PaymentSlip({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling');
  const name = useOtherName(job);
  const { paymentCodePhotoId } = useUser();
  const due = useMoneyDue(job);
  const { request, bill, payments } = job;
  if (!due || bill?.status !== 'confirmed') return null;
  const claim = claimOf(job);
  const failure = request.stage === 'billConfirmed' ? payments.at(-1)?.failure : undefined;
  const failed = failure === 'notReceived' ? 'payment.toldNotReceived' : 'payment.failed';
  return (
    <Slip>
      <Readout
        label={claim ? t(`payment.claimed.${claim.method}`, { name }) : due.label}
        value={due.value}
        note={bill.total === 0 ? t('payment.donation') : undefined}
      />
      <Banner kind="warning" message={claim && t(`payment.check.${claim.method}`)} />
      <Banner message={failure && t(failed, { name })} />
      {MONEY_OWED.includes(request.stage) && !claim && (
        <Disclosure
          icon={QrCode}
          label={t(paymentCodePhotoId ? 'payment.showCode' : 'payment.addCode')}
        >
          <PaymentCode />
        </Disclosure>
      )}
      <LinkRow
        icon={ReceiptText}
        label={t('request.seeBill')}
        onPress={() => router.push(`/review/${request.requestId}`)}
      />
    </Slip>
  );
}
