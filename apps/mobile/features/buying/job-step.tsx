import type { Job } from '@junk-market/client';
import { amountToPay, type MainAction } from '@junk-market/domain';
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
import { useNextStep } from '@/market/hooks/next-step';
import { useOnline } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';
import { StartTravel } from './start-travel';

/** The one thing for the collector to do next. A notice has its own answers. */
export function JobStep({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  const format = useFormat();
  const online = useOnline();
  const { requestId, stage, currency } = job.request;
  // Arrived cannot be undone, and appears under the thumb that may tap Start travel twice.
  const [firstStage] = useState(stage);
  const justChanged = useDebounced(stage) === undefined && stage !== firstStage;
  const { action, alternative } = useNextStep(job);
  const variant = alternative ? 'secondary' : 'primary';
  const writeBill = (
    <Button
      variant={variant}
      icon={Scale}
      label={t(job.bill ? 'correctBill' : 'createBill')}
      onPress={() => router.push(`/bill/${requestId}`)}
    />
  );

  const toPayment = () => router.push(`/pay/${requestId}`);

  const buttonsFor = (offered: MainAction | undefined): ReactNode => {
    switch (offered) {
      case 'startTravel':
        return <StartTravel job={job} variant={variant} />;
      case 'arrive':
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
      case 'sendBill':
        return writeBill;
      case 'chat':
        return <ChatButton job={job} />;
      case 'markPaid': {
        const label = t('pay', { amount: format.money(amountToPay(job), currency) });
        return <Button variant="primary" icon={Banknote} label={label} onPress={toPayment} />;
      }
      case 'seePayment':
        return <Button icon={Banknote} label={t('seePayment')} onPress={toPayment} />;
      case 'rate':
      case 'seeReceipt':
        return <SaleLinks job={job} />;
      default:
        return undefined;
    }
  };
  return buttonsFor(action) ?? buttonsFor(alternative);
}
