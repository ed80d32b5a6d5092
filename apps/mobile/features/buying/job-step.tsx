import type { Job } from '@junk-market/client';
import type { MainAction } from '@junk-market/domain';
import { router } from 'expo-router';

import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountDue } from '@/market/deal/amount-due';
import { ChatButton } from '@/market/deal/job-contact';
import { PaidInCash, usePaymentFailure } from '@/market/deal/payment-claims';
import { SaleLinks } from '@/market/deal/sale-links';

import { useSite } from '@/market/hooks/documents';
import { useNextStep } from '@/market/hooks/next-step';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Arrive } from './arrive';
import { StartTravel } from './start-travel';

/** The one thing for the collector to do next. A notice has its own answers. */
export function JobStep({ job, onArrived }: { job: Job; onArrived?(): void }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  const otherWay = useTranslation('billing').t('payment.otherWay');
  const { value: amount } = useAmountDue(job);
  const failure = usePaymentFailure(job);
  const { cashAllowed } = useSite();

  const { requestId } = job.request;

  const { action, alternative, waysOut } = useNextStep(job);
  const variant = alternative ? 'secondary' : 'primary';
  const writeBill = (
    <Button
      variant={variant}
      icon={Scale}
      label={t(job.bill ? 'correctBill' : 'createBill')}
      onPress={() => router.push(`/bill/${requestId}`)}
    />
  );

  const arrive = <Arrive job={job} onDone={onArrived} />;
  const toPayment = () => router.push(`/pay/${requestId}`);

  const buttonsFor = (offered: MainAction | undefined): ReactNode => {
    switch (offered) {
      case 'startTravel':
        return (
          <>
            <StartTravel job={job} variant={variant} />
            {waysOut.includes('arrive') && arrive}
          </>
        );
      case 'arrive':
        return arrive;
      case 'sendBill':
        return writeBill;
      case 'chat':
      case 'seePayment':
        return <ChatButton job={job} />;
      case 'markPaid':
        return cashAllowed ? (
          <>
            {job.payments.at(-1)?.method !== 'card' && <Banner kind="error" message={failure} />}
            <PaidInCash job={job} />
            <Button icon={Wallet} label={otherWay} onPress={toPayment} />
          </>
        ) : (
          <Button
            variant="primary"
            icon={Wallet}
            label={t('pay', { amount })}
            onPress={toPayment}
          />
        );
      case 'rate':
      case 'seeReceipt':
        return <SaleLinks job={job} />;
      default:
        return undefined;
    }
  };
  return buttonsFor(action) ?? buttonsFor(alternative);
}
