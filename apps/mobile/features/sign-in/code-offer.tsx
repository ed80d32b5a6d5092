import { storedSession } from '@junk-market/client/session';
import type { Refusal } from '@junk-market/domain';
import type { SignedIn, SignInOutput } from '@junk-market/domain/api/sign-in';
import { LIMITS } from '@junk-market/domain/limits';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { callSignIn, signInAttemptId } from '@/market/session/device-key';
import { environment } from '@/market/session/environment';
import { deviceName } from '@/platform/sign-in/device-name';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { enter } from './enter';

export interface Offer extends SignInOutput<'readCode'> {
  code: string;
  /** Whoever this device is signed in as already. */
  holder: SignedIn | undefined;
}

interface CodeOfferProps {
  offer: Offer;
  onSignedIn(signedIn: SignedIn): Promise<void>;
}

export function AlreadyIn({ message }: { message: string }): ReactNode {
  const { t } = useTranslation('common');
  return (
    <Slip>
      <Text>{message}</Text>
      <Button variant="primary" label={t('goHome')} onPress={() => router.replace('/sign-in')} />
    </Slip>
  );
}

export function CodeOffer({ offer, onSignedIn }: CodeOfferProps): ReactNode {
  const { t } = useTranslation('signIn');
  const { code, purpose, userId, name = '', holder } = offer;
  const { code: locale } = useLanguage();
  const refusalText = useRefusalText();
  const [attemptId] = useState(signInAttemptId);
  const [displayName, setDisplayName] = useState('');
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const forOperator = purpose === 'firstOperator';
  const [wasSignedIn] = useState(() => !!(holder ?? storedSession(environment)));
  const asksName = forOperator && (!wasSignedIn || !!displayName || !!refusal?.field);

  async function accept(): Promise<void> {
    setBusy(true);
    // The server goes by the session to tell who is to be the operator.
    if (holder) await enter('market', holder);
    const newcomer = asksName ? { displayName, locale } : undefined;
    const input = { code, attemptId, newcomer, deviceName: deviceName() };
    const used = await callSignIn('useCode', input);
    setRefusal(used.ok ? undefined : used);
    if (used.ok) await onSignedIn(used.value);
    setBusy(false);
  }

  if (holder && !forOperator) {
    const isTheirs = holder.userId === userId;
    return <AlreadyIn message={t(isTheirs ? 'join.already' : 'join.someoneElse', { name })} />;
  }
  return (
    <Slip gap="lg">
      <Stack align="center">
        {!forOperator && <Avatar name={name} />}
        <Text variant="heading" align="center">
          {forOperator ? t('join.operator') : t('join.as', { name })}
        </Text>
        <Text align="center">{t(forOperator ? 'join.operatorAbout' : 'join.about')}</Text>
      </Stack>
      {asksName && (
        <TextField
          label={t('name')}
          value={displayName}
          onChangeText={setDisplayName}
          maxLength={LIMITS.nameLength}
          autoComplete="name"
          error={refusal?.field && refusalText(refusal)}
        />
      )}
      <Banner kind="error" message={refusal?.field ? undefined : refusalText(refusal)} />
      <Button
        variant="primary"
        icon={LogIn}
        label={t(forOperator ? 'join.becomeOperator' : 'tryOut.signIn')}
        busy={busy}
        onPress={accept}
      />
    </Slip>
  );
}
