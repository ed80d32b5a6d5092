import type { Job } from '@junk-market/client';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextStep } from '@/market/hooks/next-step';
import { useOtherName } from '@/market/people/person-line';
import { CommandDialog } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';

/** Undoes an arrival. The dialog outlives its button, so that a lost race is told. */
export function DenyArrival({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'notHere' });
  const name = useOtherName(job);
  const { waysOut } = useNextStep(job);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {waysOut.includes('denyArrival') && (
        <Button icon={UserRoundX} label={t('action', { name })} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <CommandDialog
          command="denyArrival"
          input={{ requestId: job.request.requestId }}
          title={t('title')}
          message={t('message', { name })}
          confirm={{ label: t('confirm'), icon: UserRoundX }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
