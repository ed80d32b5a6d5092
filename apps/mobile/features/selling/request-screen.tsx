import type { Job } from '@junk-market/client';
import { can, OPEN, SOLD } from '@junk-market/domain';
import { type Href, router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DoorCode } from '@/market/deal/door-code';
import { JobContact } from '@/market/deal/job-contact';
import { JobExits } from '@/market/deal/job-exits';
import { JobGate } from '@/market/deal/job-gate';
import { JobNotices } from '@/market/deal/job-notices';
import { JobStatus } from '@/market/deal/job-status';
import { WindowFact } from '@/market/deal/pickup-facts';
import { SaleLinks } from '@/market/deal/sale-links';
import { SafetyMenu } from '@/market/people/safety-menu';
import { PushOffer } from '@/market/widgets/push-offer';
import { Button, type ButtonProps } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Screen, type ScreenHandle } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { ClaimAnswers, claimOf, PaymentSlip } from './payment-slip';
import { DecidedQuotes, OpenQuotes } from './quotes';
import { Repost } from './repost';
import { RequestFacts } from './request-facts';

export function RequestScreen(): ReactNode {
  const { t } = useTranslation('selling');
  return (
    <JobGate title={t('request.title')} only="seller">
      {(job) => <Request job={job} />}
    </JobGate>
  );
}

function Request({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling');
  const screen = useRef<ScreenHandle>(null);
  const { buyer, stage, window } = job.request;
  return (
    <Screen
      ref={screen}
      title={t('request.title')}
      back="/home"
      headerAction={
        buyer?.id ? (
          <SafetyMenu subject={{ kind: 'person', userId: buyer.id }} person={buyer} />
        ) : undefined
      }
      actions={useNextAction(job)}
      details={
        <>
          <DecidedQuotes job={job} />
          <RequestFacts job={job} />
          <JobExits job={job} />
        </>
      }
    >
      <JobNotices job={job} />
      <Slip>
        <JobStatus job={job} />
        {stage === 'accepted' && <WindowFact window={window} />}
        <BuyersTold job={job} />
      </Slip>
      {stage === 'open' && <PushOffer of="quotes" />}
      <PaymentSlip job={job} />
      <OpenQuotes job={job} onAccepted={() => screen.current?.scrollToTop()} />
      {buyer && (
        <Slip gap="lg">
          <DoorCode job={job} />
          <JobContact job={job} />
        </Slip>
      )}
    </Screen>
  );
}

function BuyersTold({ job: { request } }: { job: Job }): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'request' });
  const count = request.buyersTold;
  if (count === undefined || !OPEN.includes(request.stage)) return null;
  if (count === 0 && request.stage === 'quoted') return null;
  return <Fact icon={BellRing}>{count > 0 ? t('told', { count }) : t('toldNobody')}</Fact>;
}

/** What the action bar holds. While there are quotes, each has its own Accept. */
function useNextAction(job: Job): ReactNode {
  const { t } = useTranslation('selling', { keyPrefix: 'request' });
  const { request } = job;
  const { requestId, stage } = request;
  const claim = claimOf(job);
  const link = (href: Href, look: Omit<ButtonProps, 'onPress'>) => (
    <Button variant="primary" {...look} onPress={() => router.push(href)} />
  );
  if (claim) return <ClaimAnswers claim={claim} />;
  if (can(request, 'seller', 'confirmBill')) {
    return link(`/review/${requestId}`, { icon: ReceiptText, label: t('checkBill') });
  }
  if (can(request, 'seller', 'edit')) {
    return link(`/compose/${requestId}`, { icon: Pencil, label: t('edit'), variant: 'secondary' });
  }
  if (stage === 'travelling') {
    return link(`/tracking/${requestId}`, { icon: Navigation, label: t('track') });
  }
  if (stage === 'cancelled' || stage === 'expired') return <Repost request={request} />;
  return SOLD.includes(stage) ? <SaleLinks job={job} /> : undefined;
}
