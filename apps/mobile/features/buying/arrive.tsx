import type { Job } from '@junk-market/client';
import { isAroundWindow } from '@junk-market/domain';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WindowFact } from '@/market/deal/pickup-facts';
import { useOtherName } from '@/market/people/person-line';
import { useNow } from '@/market/session/client';
import { CommandButton, CommandDialog } from '@/market/widgets/command-button';
import { Button } from '@/ui/button';

interface ArriveProps {
  job: Job;
  onDone?(): void;
}

/** With no journey and far from the pickup time, it may be a slip of the thumb, so it asks first. */
export function Arrive({ job, onDone }: ArriveProps): ReactNode {
  const { t } = useTranslation(['buying', 'doorstep']);
  const name = useOtherName(job);
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const { requestId, stage, window } = job.request;
  const input = { requestId, windowStartsAt: window.startsAt };
  const sending = { command: 'arrive', input, onDone } as const;
  const look = { icon: MapPinCheck, label: t('job.arrived') };
  if (stage === 'travelling') return <CommandButton {...sending} {...look} variant="primary" />;
  if (isAroundWindow(window, now)) return <CommandButton {...sending} {...look} />;
  return (
    <>
      <Button {...look} onPress={() => setAsking(true)} />
      {asking && (
        <CommandDialog
          {...sending}
          title={t('doorstep:early.title')}
          message={t('doorstep:early.message', { name })}
          confirm={{ ...look, label: t('doorstep:early.confirm') }}
          onClose={() => setAsking(false)}
        >
          <WindowFact window={window} />
        </CommandDialog>
      )}
    </>
  );
}
