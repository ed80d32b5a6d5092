import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useClient } from '@/market/session/client';
import { Button } from '@/ui/button';
import { Disclosure } from '@/ui/rows';
import { Slip } from '@/ui/slip';
import { TextField } from '@/ui/text-field';
import { openFile } from './links';
import { ask } from './view';

export function FindField(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'find' });
  const client = useClient();
  const refusalText = useRefusalText();
  const [text, setText] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const find = async () => {
    setBusy(true);
    const result = await ask(client, 'find', { text });
    setBusy(false);
    if (!result.ok) return setError(refusalText(result));
    const { found } = result.value;
    setError(found ? undefined : t('nothing'));
    if (found) openFile(found.kind, found.id);
  };
  return (
    <Slip>
      <Disclosure icon={Search} label={t('label')}>
        <TextField
          hideLabel
          autoFocus
          label={t('label')}
          hint={t('hint')}
          keypad="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={find}
          error={error}
        />
        <Button label={t('action')} busy={busy} onPress={find} />
      </Disclosure>
    </Slip>
  );
}
