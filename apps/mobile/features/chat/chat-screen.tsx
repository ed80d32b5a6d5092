import type { Job } from '@junk-market/client';
import { can, OPEN } from '@junk-market/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobGate } from '@/market/deal/job-gate';
import { otherParty, useOtherName } from '@/market/people/person-line';
import { SafetyMenu } from '@/market/people/safety-menu';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Composer } from './composer';
import { Messages } from './messages';
import { Phrases } from './phrases';

function Chat({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('job');
  const { request, role, messages } = job;
  const { requestId } = request;
  const person = otherParty(job);
  const name = useOtherName(job);
  const open = can(request, role, 'sendMessage');
  return (
    <Screen
      title={t('chat.title')}
      subtitle={person && name}
      back={`/open/${requestId}`}
      followEnd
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
      <Messages job={job} />
      {open ? (
        <Phrases requestId={requestId} role={role} />
      ) : (
        <Banner message={t(OPEN.includes(request.stage) ? 'chat.notYet' : 'chat.closed')} />
      )}
    </Screen>
  );
}

export function ChatScreen(): ReactNode {
  const { t } = useTranslation('job');
  return <JobGate title={t('chat.title')}>{(job) => <Chat job={job} />}</JobGate>;
}
