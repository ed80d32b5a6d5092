import type { Job } from '@junk-market/client';
import { can, MONEY_OWED, openClaim, type Payment, type PaymentMethod } from '@junk-market/domain';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentCode } from '@/market/deal/payment-code';
import { useOtherName } from '@/market/people/person-line';
import { useUser } from '@/market/session/client';
import { Banner } from '@/ui/banner';
import { Readout } from '@/ui/readout';
import { Disclosure, LinkRow } from '@/ui/rows';
import { Slip } from '@/ui/slip';
import { useMoneyDue } from './money-due';

type Claim = Payment & { method: Exclude<PaymentMethod, 'card'> };

/** The cash or transfer that the buyer says was paid, while it awaits the seller's word. */
export function claimOf(job: Job): Claim | undefined {
  return can(job.request, 'seller', 'answerPayment') ? (openClaim(job) as Claim) : undefined;
}

/** The money of a confirmed bill: what is due, claimed or received. */
export function PaymentSlip({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['selling', 'job']);
  const name = useOtherName(job);
  const { paymentCodePhotoId, transferId } = useUser();
  const due = useMoneyDue(job);
  const { request, bill, payments } = job;
  if (!due || bill?.status !== 'confirmed') return null;
  const claim = claimOf(job);
  const last = payments.at(-1);
  // Someone who cannot be reached may be unable to pay again.
  const canPayAgain = request.stage === 'billConfirmed' && !request.unreachable;
  const failure = canPayAgain ? last?.failure : undefined;
  const iDenied = failure === 'notReceived' && !last?.byOperator;
  const withdrawn = failure === 'abandoned' && last?.method !== 'card';
  const notPaid = withdrawn ? 'payment.withdrawn' : 'payment.failed';
  const failed = iDenied ? 'payment.toldNotReceived' : notPaid;
  return (
    <Slip>
      <Readout
        label={claim ? t(`payment.claimed.${claim.method}`, { name }) : due.label}
        value={due.value}
        note={bill.total === 0 ? t('payment.donation') : due.note}
      />
      <Banner kind="warning" message={claim && t(`payment.check.${claim.method}`)} />
      <Banner message={failure && t(failed, { name })} />
      <Banner message={last?.byOperator ? t('job:settledByOperator') : undefined} />
      {MONEY_OWED.includes(request.stage) && !claim && (
        <Disclosure
          icon={QrCode}
          initiallyOpen={!!transferId}
          label={t((paymentCodePhotoId ?? transferId) ? 'payment.showCode' : 'payment.addCode')}
        >
          <PaymentCode amount={bill.total} />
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
