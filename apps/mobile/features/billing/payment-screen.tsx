import type { Job } from '@junk-market/client';
import { can, keptPayment, MONEY_OWED, SOLD } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountDue } from '@/market/deal/amount-due';
import { ChatButton } from '@/market/deal/job-contact';
import { JobGate } from '@/market/deal/job-gate';
import { JobNotices } from '@/market/deal/job-notices';
import { JobStatus } from '@/market/deal/job-status';
import { TakeBackPayment } from '@/market/deal/payment-claims';
import { SaleLinks } from '@/market/deal/sale-links';
import { useOtherName } from '@/market/people/person-line';
import { Banner } from '@/ui/banner';
import { SuccessScene } from '@/ui/pictures/scenes';
import { Readout } from '@/ui/readout';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { BackToJob } from './back-to-job';
import { PaymentChoice } from './payment-choice';

export function PaymentScreen(): ReactNode {
  const { t } = useTranslation('billing');
  return (
    <JobGate title={t('payment.title')} only="buyer">
      {(job) =>
        [...MONEY_OWED, ...SOLD].includes(job.request.stage) && !job.request.correcting ? (
          <Payment job={job} />
        ) : (
          <BackToJob requestId={job.request.requestId} />
        )
      }
    </JobGate>
  );
}

function Payment({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'payment' });
  const refundedLabel = useTranslation('job').t('status.refunded');
  const amount = useAmountDue(job);
  const name = useOtherName(job);
  const { request, payments } = job;
  const due = can(request, 'buyer', 'markPaid');
  const paid = SOLD.includes(request.stage);
  const kept = paid && !request.refunded;
  const method = keptPayment(job)?.method;
  return (
    <Screen
      title={t('title')}
      back={`/job/${request.requestId}`}
      actions={paid && <SaleLinks job={job} />}
    >
      <JobNotices job={job} />
      <Slip>
        <JobStatus job={job} />
        <Readout
          label={request.refunded ? refundedLabel : t(due ? 'youPay' : 'youPaid')}
          value={amount.value}
          note={request.refunded ? undefined : t('to', { name })}
        />
        {amount.note && !due && <Text tone="faded">{amount.note}</Text>}
      </Slip>
      {due && <PaymentChoice job={job} />}
      {request.stage === 'paymentClaimed' && <ChatButton job={job} />}
      <TakeBackPayment job={job} />
      {kept && payments.some(({ refund }) => refund) && <Banner message={t('refunded')} />}
      {kept && <EmptyState picture={<SuccessScene />} title={t(`done.${method ?? 'donation'}`)} />}
    </Screen>
  );
}
