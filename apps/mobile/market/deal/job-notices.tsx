import type { Job } from '@junk-market/client';
import { can, WAITS } from '@junk-market/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useHitch } from '@/market/hooks/hitch';
import { useOtherName } from '@/market/people/person-line';
import { useNow } from '@/market/session/client';
import { CommandButton } from '@/market/widgets/command-button';
import { Banner } from '@/ui/banner';
import { Columns } from '@/ui/layout';
import { Text } from '@/ui/text';
import { NewTimeButton } from './job-exits';
import { useWindowText } from './pickup-facts';

interface OfJob {
  job: Job;
}

function WhyItEnded({ job: { request, role } }: OfJob): ReactNode {
  const { t } = useTranslation('job');
  const { stage, cancellation } = request;
  if (stage === 'expired') return <Banner message={t('ended.expired')} />;
  if (stage !== 'cancelled' || !cancellation) return null;
  const { cause, reason } = cancellation;
  const what = t(cause === role ? 'ended.byYou' : `ended.${cause}`);
  if (!reason) return <Banner message={what} />;
  return <Banner title={what} message={t('ended.reason', { reason })} />;
}

function ProposedTime({ job }: OfJob): ReactNode {
  const { t } = useTranslation('job');
  const name = useOtherName(job);
  const windowText = useWindowText();
  const { requestId, timeProposal } = job.request;
  if (!timeProposal) return null;
  const theirs = can(job.request, job.role, 'answerTime');
  const answer = (agree: boolean) => ({ requestId, proposalId: timeProposal.id, agree });
  return (
    <Banner
      kind={theirs ? 'warning' : 'info'}
      icon={CalendarClock}
      title={t(theirs ? 'newTime.theirs' : 'newTime.mine', { name })}
      message={windowText(timeProposal.window)}
    >
      {theirs && (
        <Columns>
          <CommandButton
            command="answerTime"
            input={answer(true)}
            icon={Check}
            label={t('newTime.agree')}
          />
          <CommandButton
            command="answerTime"
            input={answer(false)}
            icon={X}
            label={t('newTime.decline')}
          />
        </Columns>
      )}
    </Banner>
  );
}

function ProposedNoDeal({ job }: OfJob): ReactNode {
  const { t } = useTranslation('job');
  const format = useFormat();
  const name = useOtherName(job);
  const { requestId, noDeal } = job.request;
  if (!noDeal) return null;
  const theirs = can(job.request, job.role, 'agreeNoDeal');
  return (
    <Banner
      kind="warning"
      title={t(theirs ? 'noDeal.theirs' : 'noDeal.mine', { name })}
      message={t('ended.reason', { reason: noDeal.reason })}
    >
      <Text>{t('noDeal.deadline', { time: format.time(noDeal.at + WAITS.noDeal) })}</Text>
      <CommandButton
        command={theirs ? 'agreeNoDeal' : 'withdrawNoDeal'}
        input={{ requestId }}
        variant={theirs ? 'danger' : 'secondary'}
        label={t(theirs ? 'noDeal.agree' : 'noDeal.withdraw')}
      />
    </Banner>
  );
}

function HoldUp({ job }: OfJob): ReactNode {
  const { t } = useTranslation('job');
  const format = useFormat();
  const now = useNow();
  const hitch = useHitch(job);
  if (!hitch) return null;
  const words =
    'cancelledAt' in hitch
      ? {
          title: t(`hitch.${hitch.kind}`),
          message: t(`hitch.${hitch.kind}WayOut`, {
            deadline: format.dayAndTime(hitch.cancelledAt, now),
          }),
        }
      : { title: t(`hitch.${job.role}.${hitch.kind}`), message: t('hitch.wayOut') };
  return (
    <Banner kind="warning" {...words}>
      <NewTimeButton job={job} />
    </Banner>
  );
}

/** Whatever is out of the ordinary, each with its answer. It belongs at the top of a screen. */
export function JobNotices({ job }: OfJob): ReactNode {
  return (
    <>
      <WhyItEnded job={job} />
      <ProposedTime job={job} />
      <ProposedNoDeal job={job} />
      <HoldUp job={job} />
    </>
  );
}
