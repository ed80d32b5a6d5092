import { SAMPLE_PEOPLE } from '@junk-market/domain/api/config';
import { LIMITS } from '@junk-market/domain/limits';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SecondWindowButton } from '@/market/widgets/second-window';
import type { SignInResult } from '@/platform/sign-in/types';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Columns, Stack } from '@/ui/layout';
import { Rule, Slip } from '@/ui/slip';
import { Stamp } from '@/ui/stamp';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Tile } from '@/ui/tile';
import { signInAsSample, signInByName } from './enter';

interface TryOutProps {
  busy: boolean;
  onAttempt(attempt: Promise<SignInResult>): void;
}

export function TryOut({ busy, onAttempt }: TryOutProps): ReactNode {
  const { t } = useTranslation('signIn', { keyPrefix: 'tryOut' });
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const submit = () => {
    setTried(true);
    if (name.trim() && !busy) onAttempt(signInByName(name));
  };
  return (
    <Slip>
      <Stamp icon={FlaskConical} tone="carbon" label={t('title')} />
      <Text tone="faded">{t('about')}</Text>
      <Stack role="group" aria-label={t('samples')} gap="sm">
        <Text bold>{t('samples')}</Text>
        {(['seller', 'buyer'] as const).map((role) => (
          <Columns key={role}>
            {SAMPLE_PEOPLE.filter((person) => person.role === role).map((person) => (
              <Tile
                key={person.name}
                picture={<Avatar name={person.name} />}
                label={person.name}
                caption={t(role)}
                onPress={() => busy || onAttempt(signInAsSample(person.name))}
              />
            ))}
          </Columns>
        ))}
      </Stack>
      <TextField
        label={t('name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        maxLength={LIMITS.nameLength}
        autoComplete="name"
        error={tried && !name.trim() ? t('nameMissing') : undefined}
      />
      <Button variant="primary" icon={LogIn} label={t('signIn')} onPress={submit} />
      <Rule />
      <SecondWindowButton />
    </Slip>
  );
}
