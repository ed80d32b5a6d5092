import type { Job } from '@junk-market/client';
import { ENDED, PROGRESS, type Role, SOLD, type Stage, type Status } from '@junk-market/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useHitch } from '@/market/hooks/hitch';
import { useOtherName } from '@/market/people/person-line';
import { announce } from '@/ui/announcer';
import type { Glyph } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Progress } from '@/ui/progress';
import { Stamp } from '@/ui/stamp';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';

export const STATUS_ICONS: Record<Status, Glyph> = {
  open: Megaphone,
  accepted: CalendarCheck,
  travelling: Truck,
  arrived: Scale,
  billed: ReceiptText,
  paid: Banknote,
  completed: CircleCheck,
  cancelled: CircleX,
  expired: Hourglass,
};

const MY_TURN: Record<Role, readonly Stage[]> = {
  seller: ['quoted', 'billSent', 'paymentClaimed'],
  buyer: ['accepted', 'travelling', 'arrived', 'billConfirmed'],
};

function toneOf({ request: { stage }, role }: Job): Tone {
  if (SOLD.includes(stage)) return 'green';
  if (ENDED.includes(stage)) return 'faded';
  return MY_TURN[role].includes(stage) ? 'red' : 'carbon';
}

function stepOf({ request, role, bill }: Job): Stage | 'disputed' | 'rated' {
  if (request.stage === 'arrived' && bill?.disputeReason) return 'disputed';
  return request.stage === 'paid' && request.ratedBy.includes(role) ? 'rated' : request.stage;
}

/** Where the job stands and what happens next, in a sentence. */
export function useNextStep(job: Job): string {
  const { t } = useTranslation('job');
  const name = useOtherName(job);
  const heldUp = useHitch(job) && job.request.stage === 'accepted';
  return t(`next.${job.role}.${heldUp ? 'heldUp' : stepOf(job)}`, { name });
}

export function StatusStamp({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const { status } = job.request;
  return <Stamp label={t(`status.${status}`)} icon={STATUS_ICONS[status]} tone={toneOf(job)} />;
}

/** Nothing for a request that was cancelled or expired. */
export function JobProgress({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const { status } = job.request;
  const position = { step: PROGRESS.indexOf(status) + 1, steps: PROGRESS.length };
  if (position.step === 0) return null;
  const label = t('progress', { ...position, status: t(`status.${status}`) });
  return <Progress label={label} {...position} />;
}

/** The stamp, the progress bar and the next step, which is announced when it changes. */
export function JobStatus({ job }: { job: Job }): ReactNode {
  const nextStep = useNextStep(job);
  const heard = useRef(nextStep);
  useEffect(() => {
    if (heard.current !== nextStep) announce(nextStep);
    heard.current = nextStep;
  }, [nextStep]);
  return (
    <Stack>
      <StatusStamp job={job} />
      <JobProgress job={job} />
      <Text bold>{nextStep}</Text>
    </Stack>
  );
}
