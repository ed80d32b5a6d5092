import type { CommandInput, Refusal, Result } from '@junk-market/domain';
import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { z } from 'zod';
import { type Draft, useDraft } from '@/market/drafts/draft';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { IconButton } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { SendPhotoDialog } from './send-photo';

const draftSchema = z.object({ text: z.string() });

/** Puts a message in the outbox. Only a fault in the message itself is refused. */
export type Say = (content: Omit<CommandInput<'sendMessage'>, 'requestId'>) => Result<unknown>;

/** What is in the field, which survives leaving the chat. */
export function useTyped(requestId: string): Draft<z.infer<typeof draftSchema>> {
  return useDraft(`chat.${requestId}`, draftSchema);
}

/** In a browser Enter sends, and Shift with it begins a line. On a phone it begins a line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

interface ComposerProps {
  requestId: string;
  photosSent: number;
  say: Say;
}

export function Composer({ requestId, photosSent, say }: ComposerProps): ReactNode {
  const { t } = useTranslation('job', { keyPrefix: 'chat' });
  const refusalText = useRefusalText();
  const { draft, save, discard } = useTyped(requestId);
  const [fault, setFault] = useState<Refusal>();
  const [isPicking, setPicking] = useState(false);
  const text = draft?.text ?? '';
  const blank = text.trim() === '';
  const type = (typed: string) => {
    setFault(undefined);
    save({ text: typed });
  };
  const submit = () => {
    if (blank) return;
    const queued = say({ text });
    if (queued.ok) discard();
    else setFault(queued);
  };
  const sendOnEnter = (event: TextInputKeyPressEvent) => {
    if (!isSendKey(event)) return;
    event.preventDefault();
    submit();
  };
  return (
    <Row wrap={false} align="start">
      {blank && (
        <IconButton icon={Camera} label={t('sendPhoto')} onPress={() => setPicking(true)} />
      )}
      <Stack grow>
        <TextField
          label={t('field')}
          hideLabel
          grows
          placeholder={t('field')}
          value={text}
          onChangeText={type}
          onKeyPress={sendOnEnter}
          error={refusalText(fault)}
        />
      </Stack>
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        directional
        label={t('send')}
        disabled={blank}
        onPress={submit}
      />
      {isPicking && (
        <SendPhotoDialog
          requestId={requestId}
          photosSent={photosSent}
          onSend={(photoId) => say({ photoId })}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
