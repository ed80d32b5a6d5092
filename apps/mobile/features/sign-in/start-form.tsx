import { LIMITS } from '@junk-market/domain/limits';
import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInResult } from '@/platform/sign-in/types';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/text-field';
import { startAs } from './enter';

interface StartFormProps {
  busy: boolean;
  onAttempt(attempt: Promise<SignInResult>): void;
}

export function StartForm({ busy, onAttempt }: StartFormProps): ReactNode {
  const { t } = useTranslation('signIn');
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const submit = () => {
    setTried(true);
    if (name.trim() && !busy) onAttempt(startAs(name.trim()));
  };
  return (
    <>
      <TextField
        label={t('name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        maxLength={LIMITS.nameLength}
        autoComplete="name"
        error={tried && !name.trim() ? t('tryOut.nameMissing') : undefined}
      />
      <Button variant="primary" icon={LogIn} label={t('start')} onPress={submit} />
    </>
  );
}
