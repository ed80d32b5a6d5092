import type { Job } from '@junk-market/client';
import { OPEN, whyNot } from '@junk-market/domain';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobGate } from '@/market/deal/job-gate';
import { otherParty, useOtherName } from '@/market/people/person-line';
import { SafetyMenu } from '@/market/people/safety-menu';
import { Banner } from '@/ui/banner';
import { usePaging } from '@/ui/paging';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Composer } from './composer';
import { Messages } from './messages';
import { Phrases } from './phrases';

const MESSAGES_PER_PAGE = 40;

function Chat({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  const { request, role, messages } = job;
  const { requestId } = request;
  const person = otherParty(job);
  const name = useOtherName(job);
  const obstacle = whyNot(request, role, 'sendMessage');
  const open = !obstacle;
  const closed = obstacle === 'unreachablePerson' ? 'chat.unreachable' : 'chat.closed';
  const { count, more } = usePaging(messages.length, MESSAGES_PER_PAGE);
  // Showing earlier messages must not scroll to the latest, but a new message does.
  const [readingBackAt, setReadingBackAt] = useState<number>();
  const earlier = {
    label: t('common:showEarlier'),
    icon: ChevronUp,
    onPress: () => setReadingBackAt(messages.length),
  };
  return (
    <Screen
      title={t('chat.title')}
      subtitle={person && name}
      back={`/open/${requestId}`}
      followEnd={readingBackAt !== messages.length}
      headerAction={
        person?.id ? (
          <SafetyMenu subject={{ kind: 'person', userId: person.id }} person={person} />
        ) : null
      }
      actions={open && <Composer requestId={requestId} />}
    >
      {open && messages.length === 0 ? (
        <EmptyState
          icon={MessageCircle}
          title={t('chat.empty.title')}
          message={t('chat.empty.message', { name })}
        />
      ) : null}
      {more(earlier)}
      <Messages job={job} from={Math.max(0, messages.length - count)} />
      {open ? (
        <Phrases requestId={requestId} role={role} />
      ) : (
        <Banner message={t(OPEN.includes(request.stage) ? 'chat.notYet' : closed, { name })} />
      )}
    </Screen>
  );
}

export function ChatScreen(): ReactNode {
  const { t } = useTranslation('job');
  return <JobGate title={t('chat.title')}>{(job) => <Chat job={job} />}</JobGate>;
}
