import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type Draft, useDraft } from '@/market/drafts/draft';
import { useCommand } from '@/market/hooks/command';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useOnline } from '@/market/session/client';
import { IconButton } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { TextField } from '@/ui/text-field';

const draftSchema = z.object({ text: z.string() });

/** What is typed and not yet sent, which survives leaving the chat. */
export function useUnsent(requestId: string): Draft<z.infer<typeof draftSchema>> {
  return useDraft(`chat.${requestId}`, draftSchema);
}

export function Composer({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  const online = useOnline();
  const refusalText = useRefusalText();
  const { draft, save } = useUnsent(requestId);
  const { send, refusal } = useCommand('sendMessage');
  const text = draft?.text ?? '';
  const blank = text.trim() === '';
  const submit = async () => {
    if (blank || !(await send({ requestId, text })).ok) return;
    // On a slow network the next message may already be under way in the field.
    save((now) => {
      const rest = now?.text.startsWith(text) ? now.text.slice(text.length) : now?.text;
      return rest ? { text: rest } : undefined;
    });
  };
  return (
    <Row wrap={false} align="start">
      <Stack grow>
        <TextField
          label={t('chat.field')}
          hideLabel
          placeholder={t('chat.field')}
          value={text}
          onChangeText={(typed) => save({ text: typed })}
          hint={online ? undefined : t('common:offline')}
          error={refusalText(refusal)}
          enterKeyHint="send"
          blurOnSubmit={false}
          onSubmitEditing={submit}
        />
      </Stack>
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        directional
        label={t('chat.send')}
        disabled={blank || !online}
        onPress={submit}
      />
    </Row>
  );
}
