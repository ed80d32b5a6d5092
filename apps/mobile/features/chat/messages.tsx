import type { Job } from '@junk-market/client';
import { chatScope, type Message } from '@junk-market/domain';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { SinglePhoto } from '@/market/deal/photo-strip';
import { PickedThumb } from '@/market/fields/photo-field';
import { useOtherName } from '@/market/people/person-line';
import { ReportDialog } from '@/market/people/report-dialog';
import { useNow } from '@/market/session/client';
import { announce } from '@/ui/announcer';
import { Bubble } from '@/ui/bubble';
import { IconButton } from '@/ui/button';
import { Stack } from '@/ui/layout';
import type { UnsentMessage } from './unsent-messages';

function useTextOf(): (message: Pick<Message, 'text' | 'phrase'>) => string {
  const { t } = useTranslation('job');
  return ({ phrase, text }) => (phrase ? t(`chat.phrase.${phrase}`) : (text ?? t('chat.photo')));
}

interface MessageRowProps {
  id: string;
  requestId: string;
  text: string;
  photoId: string | undefined;
  author: string;
  at: number;
  now: number;
  mine: boolean;
  /** A phrase is the app's own wording, so there is nothing in it to report. */
  onReport: ((messageId: string) => void) | undefined;
}

const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { id, requestId, photoId, author, at, now, onReport, ...bubble } = props;
  const { t } = useTranslation('job');
  const note = t('chat.note', { name: author, time: useFormat().dayAndTime(at, now) });
  const report = onReport && (
    <IconButton
      variant="quiet"
      icon={Flag}
      label={t('safety.report.message')}
      onPress={() => onReport(id)}
    />
  );
  const picture = photoId && (
    <SinglePhoto
      scope={chatScope(requestId)}
      photoId={photoId}
      label={t('chat.photoFrom', { note })}
    />
  );
  return <Bubble {...bubble} picture={picture} note={note} action={report} />;
});

function UnsentRow({ command, refusal }: UnsentMessage): ReactNode {
  const { t } = useTranslation('outbox');
  const text = useTextOf()(command);
  const { requestId, photoId } = command;
  const picture = photoId && (
    <PickedThumb
      scope={chatScope(requestId)}
      photo={{ id: photoId, uploaded: false }}
      label={text}
    />
  );
  return (
    <Bubble mine unsent text={text} picture={picture} note={t(refusal ? 'refused' : 'waiting')} />
  );
}

interface MessagesProps {
  job: Job;
  from: number;
  unsent: readonly UnsentMessage[];
}

/** The conversation, from one message on. What the other party writes while it is open is announced. */
export function Messages({ job, from, unsent }: MessagesProps): ReactNode {
  const { t } = useTranslation('job');
  const now = useNow();
  const name = useOtherName(job);
  const [reportedId, setReportedId] = useState<string>();
  const { messages, role, request } = job;
  const you = t('chat.you');
  const textOf = useTextOf();

  const latest = messages[messages.length - 1];
  const heardId = useRef(latest?.id);
  useEffect(() => {
    if (!latest || latest.id === heardId.current) return;
    heardId.current = latest.id;
    if (latest.by !== role) announce(t('chat.heard', { name, text: textOf(latest) }));
  });

  if (messages.length + unsent.length === 0) return null;
  return (
    <Stack gap="sm" grow>
      {messages.slice(from).map((message) => {
        const mine = message.by === role;
        return (
          <MessageRow
            key={message.id}
            id={message.id}
            requestId={request.requestId}
            text={textOf(message)}
            photoId={message.photoId}
            author={mine ? you : name}
            at={message.createdAt}
            now={now}
            mine={mine}
            onReport={mine || message.phrase ? undefined : setReportedId}
          />
        );
      })}
      {unsent.map((entry) => (
        <UnsentRow key={entry.command.commandId} {...entry} />
      ))}
      {reportedId && (
        <ReportDialog
          subject={{ kind: 'message', requestId: request.requestId, messageId: reportedId }}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </Stack>
  );
}
