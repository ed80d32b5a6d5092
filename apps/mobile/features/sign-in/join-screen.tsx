import type { Refusal } from '@junk-market/domain';
import type { SignedIn } from '@junk-market/domain/api/sign-in';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { callSignIn, signInAttemptId } from '@/market/session/device-key';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { LoadingState } from '@/ui/states';
import { AlreadyIn, CodeOffer, type Offer } from './code-offer';
import { enter } from './enter';
import { OtherWaysIn } from './other-ways-in';

/** Where a card or a link leads. Opening it only looks the code up; a tap uses it. */
export function JoinScreen(): ReactNode {
  const { '#': fragment = '', code = fragment } = useLocalSearchParams<{
    '#'?: string;
    code?: string;
  }>();
  return <Join key={code} linkedCode={code} />;
}

/** People scan their used card again to open the app, which is no fault on a signed-in device. */
type Found = Offer | Refusal | { spent: true };

async function lookUp(code: string): Promise<Found> {
  // The key that this device holds may be the only way into another account.
  const held = await callSignIn('resume', {});
  if (!held.ok && held.code !== 'signInRequired') return held;
  const holder = held.ok ? held.value : undefined;
  const read = await callSignIn('readCode', { code, attemptId: signInAttemptId() });
  if (read.ok) return { ...read.value, code, holder };
  return holder && read.code === 'codeUnknown' ? { spent: true } : read;
}

function Join({ linkedCode }: { linkedCode: string }): ReactNode {
  const { t } = useTranslation('signIn');
  const refusalText = useRefusalText();
  const [found, setFound] = useState<Found>();
  const [next, setNext] = useState<string>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (linkedCode) void lookUp(linkedCode).then(setFound);
  }, [linkedCode]);

  async function arrive(signedIn: SignedIn): Promise<void> {
    const entered = await enter('market', signedIn);
    setFailed(!entered);
    if (entered) setNext(signedIn.next ?? '/start');
  }

  if (next) return <Redirect href={next} />;
  const offer = found && 'purpose' in found ? found : undefined;
  const refusal = found && 'ok' in found ? found : undefined;
  const spent = found && 'spent' in found;
  const looking = linkedCode && !found;
  return (
    <Screen title={t('join.title')} back="/sign-in">
      <Banner kind="error" message={failed ? t('failed') : undefined} />
      {looking && <LoadingState />}
      {offer && <CodeOffer offer={offer} onSignedIn={arrive} />}
      {spent && <AlreadyIn message={t('join.spent')} />}
      {!looking && !offer && !spent && (
        <OtherWaysIn
          firstCode={linkedCode}
          codeError={refusalText(refusal)}
          onCode={(code) => lookUp(code).then(setFound)}
          onSignedIn={arrive}
        />
      )}
    </Screen>
  );
}
