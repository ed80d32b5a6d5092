import type { Job } from '@junk-market/client';
import { interruptionReasonSchema } from '@junk-market/domain';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNextStep } from '@/market/hooks/next-step';
import { useOtherName } from '@/market/people/person-line';
import { CommandDialog } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';

const ICONS = { cantCome: Undo, nobodyHome: DoorClosed };

export function TurnBack({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  const thenNewTime = useTranslation('doorstep').t('thenNewTime');
  const name = useOtherName(job);
  const [reason, setReason] = useState<keyof typeof ICONS>();
  const { waysOut } = useNextStep(job);
  const offered = interruptionReasonSchema.options.filter((option) =>
    waysOut.includes(option === 'nobodyHome' ? option : 'turnBack'),
  );
  return (
    <>
      {offered.map((option) => (
        <Button
          key={option}
          variant="danger"
          icon={ICONS[option]}
          label={t(`${option}.action`)}
          onPress={() => setReason(option)}
        />
      ))}
      {reason && (
        <CommandDialog
          command="turnBack"
          input={{ requestId: job.request.requestId, reason }}
          title={t(`${reason}.title`, { name })}
          message={job.request.stage === 'travelling' ? t('turnBackMessage') : thenNewTime}
          confirm={{ label: t('turnBackConfirm'), icon: ICONS[reason] }}
          onClose={() => setReason(undefined)}
        />
      )}
    </>
  );
}
