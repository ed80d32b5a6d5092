import type { Job } from '@junk-market/client';
import { amountToPay, can, type DealAction, MONEY_OWED } from '@junk-market/domain';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { ChatButton } from '@/market/deal/job-contact';
import { SaleLinks } from '@/market/deal/sale-links';
import { useDebounced } from '@/market/hooks/debounced';
import { useOnline } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';
import { StartTravel } from './start-travel';

/** The one thing for the collector to do next. */
export function JobStep({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  const format = useFormat();
  const online = useOnline();
  const { requestId, stage, currency } = job.request;
  // Arrived cannot be undone, and appears under the thumb that may tap Start travel twice.
  const [firstStage] = useState(stage);
  const justChanged = useDebounced(stage) === undefined && stage !== firstStage;
  const may = (action: DealAction) => can(job.request, 'buyer', action);
  const writeBill = (
    <Button
      variant="primary"
      icon={Scale}
      label={t(job.bill ? 'correctBill' : 'createBill')}
      onPress={() => router.push(`/bill/${requestId}`)}
    />
  );

  if (may('startTravel')) return <StartTravel job={job} />;
  if (may('arrive')) {
    return (
      <>
        <CommandButton
          command="arrive"
          input={{ requestId }}
          variant="primary"
          icon={MapPinCheck}
          label={t('arrived')}
          disabled={justChanged}
        />
        {/* With no signal at the door, the weighing need not wait. */}
        {!online && writeBill}
      </>
    );
  }
  if (may('sendBill')) return writeBill;
  if (stage === 'billSent') return <ChatButton job={job} />;
  if (!MONEY_OWED.includes(stage)) return <SaleLinks job={job} />;
  const amount = format.money(amountToPay(job), currency);
  return (
    <Button
      variant={may('markPaid') ? 'primary' : 'secondary'}
      icon={Banknote}
      label={may('markPaid') ? t('pay', { amount }) : t('seePayment')}
      onPress={() => router.push(`/pay/${requestId}`)}
    />
  );
}
