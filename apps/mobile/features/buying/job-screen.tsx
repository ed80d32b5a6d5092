import type { Job } from '@junk-market/client';
import { BEFORE_ARRIVAL, SOLD, standingPayment } from '@junk-market/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFact } from '@/market/deal/address-fact';
import { BillSlip } from '@/market/deal/bill-slip';
import { DisputeNotice } from '@/market/deal/dispute-notice';
import { DoorCode } from '@/market/deal/door-code';
import { JobContact } from '@/market/deal/job-contact';
import { JobExits } from '@/market/deal/job-exits';
import { JobGate } from '@/market/deal/job-gate';
import { JobNotices } from '@/market/deal/job-notices';
import { JobStatus } from '@/market/deal/job-status';
import { JobTimeline } from '@/market/deal/job-timeline';
import { TakeBackPayment } from '@/market/deal/payment-claims';
import { PhotoStrip } from '@/market/deal/photo-strip';
import { AccessFacts, WindowFact } from '@/market/deal/pickup-facts';
import { QuestionFacts } from '@/market/deal/question-facts';
import { useNextStep } from '@/market/hooks/next-step';
import { SafetyMenu } from '@/market/people/safety-menu';
import { MarketMap } from '@/market/widgets/market-map';
import { Disclosure } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { CorrectBillButton, CorrectionNotice } from './bill-correction';
import { JobStep } from './job-step';
import { NavigateButton } from './navigate-button';
import { QuoteSummary } from './quote-summary';
import { TurnBack } from './turn-back';

export function JobScreen(): ReactNode {
  const { t } = useTranslation('buying');
  return (
    <JobGate title={t('job.title')} only="buyer">
      {(job) => <JobDetail job={job} />}
    </JobGate>
  );
}

function JobDetail({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['buying', 'job']);
  const { action, alternative } = useNextStep(job);
  const { request, bill } = job;
  const { requestId, stage, seller, currency } = request;
  const isPaid = SOLD.includes(stage) || request.awaitsReceipt;
  const paidLabel = t(request.refunded ? 'job:status.refunded' : 'today.paid');
  // A proposed time is answered in its notice, and nothing else can be done until then.
  const hasButton = (action ?? alternative) && action !== 'answerTime';
  const billStands = bill?.status === 'sent' || bill?.status === 'confirmed';
  return (
    <Screen
      title={t('job.title')}
      back="/today"
      headerAction={<SafetyMenu subject={{ kind: 'request', requestId }} person={seller} />}
      actions={hasButton && <JobStep job={job} />}
      details={<Particulars job={job} />}
    >
      <JobNotices job={job} />
      <DisputeNotice job={job} />
      <CorrectionNotice job={job} />
      <Slip>
        <JobStatus job={job} />
        <TakeBackPayment job={job} />
      </Slip>
      {billStands && (
        <BillSlip
          bill={bill}
          payment={standingPayment(job)}
          currency={currency}
          role="buyer"
          totalLabel={isPaid ? paidLabel : undefined}
        >
          <CorrectBillButton job={job} />
        </BillSlip>
      )}
      <Whereabouts job={job} />
    </Screen>
  );
}

function Particulars({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying');
  const { request, acceptedQuote } = job;
  const { requestId, stage } = request;
  return (
    <>
      <Slip>
        <JobContact
          job={job}
          withoutChat={!!request.correcting || stage === 'billSent' || stage === 'paymentClaimed'}
        />
      </Slip>
      <Slip>
        <PhotoStrip scope={requestId} photoIds={request.photos} />
        {acceptedQuote && <QuoteSummary quote={acceptedQuote} />}
        <QuestionFacts questions={request.questions?.filter(({ answer }) => answer)} />
        <Disclosure icon={ListChecks} label={t('job.timeline')}>
          <JobTimeline job={job} />
        </Disclosure>
      </Slip>
      <TurnBack job={job} />
      <JobExits job={job} />
    </>
  );
}

function Whereabouts({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  const { request, address } = job;
  const label = t('pickupPoint');
  return (
    <Slip gap="sm">
      {address && <AddressFact place={address} bold />}
      <WindowFact window={request.window} />
      <AccessFacts access={request.access} />
      <NavigateButton job={job} />
      {address && BEFORE_ARRIVAL.includes(request.stage) && (
        <Disclosure icon={MapIcon} label={t('map')}>
          <MarketMap label={label} pin={{ point: address, label }} />
        </Disclosure>
      )}
      <DoorCode job={job} />
    </Slip>
  );
}
