import type { Job } from '@junk-market/client';
import { can, interruptionReasonSchema } from '@junk-market/domain';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherName } from '@/market/people/person-line';
import { useNow } from '@/market/session/client';
import { CommandDialog } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';

const ICONS = { cantCome: Undo, nobodyHome: DoorClosed };

export function TurnBack({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'job' });
  const name = useOtherName(job);
  const [reason, setReason] = useState<keyof typeof ICONS>();
  const now = useNow();
  const offered = interruptionReasonSchema.options.filter((option) =>
    can(job.request, 'buyer', option === 'nobodyHome' ? option : 'turnBack', now),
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
          message={t('turnBackMessage')}
          confirm={{ label: t('turnBackConfirm'), icon: ICONS[reason] }}
          onClose={() => setReason(undefined)}
        />
      )}
    </>
  );
}
