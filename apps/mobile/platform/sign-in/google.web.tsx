/// <reference types="google.accounts" />
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/ui/button';
import { useTheme } from '@/ui/theme';
import { sizes } from '@/ui/tokens';
import { loadScript } from '../browser/load-script';
import { type GoogleButtonProps, type GoogleSetup, type SignInResult, tokenResult } from './types';

/** Google draws its button no wider. */
const MAX_BUTTON_WIDTH = 400;
/** A prompt that nobody answers reports nothing. */
const RENEWAL_TIMEOUT_MS = 10_000;

async function initialize(
  { clientId, scriptUrl }: GoogleSetup,
  onResult: (result: SignInResult) => void,
): Promise<typeof google.accounts.id> {
  await loadScript(scriptUrl);
  google.accounts.id.initialize({
    client_id: clientId,
    auto_select: true,
    callback: ({ credential }) => onResult(tokenResult(credential)),
  });
  return google.accounts.id;
}

export function GoogleButton({ setup, label, language, onResult }: GoogleButtonProps): ReactNode {
  const { clientId, scriptUrl } = setup;
  const theme = useTheme().scheme === 'dark' ? 'filled_black' : 'outline';
  const [host, setHost] = useState<HTMLDivElement | null>(null);
  const [unreachable, setUnreachable] = useState(false);
  const report = useEffectEvent(onResult);

  useEffect(() => {
    if (!host) return;
    const width = Math.min(host.clientWidth, MAX_BUTTON_WIDTH);
    initialize({ clientId, scriptUrl }, (result) => report(result)).then(
      (identity) =>
        identity.renderButton(host, { type: 'standard', theme, width, locale: language }),
      () => setUnreachable(true),
    );
  }, [host, clientId, scriptUrl, theme, language]);

  if (unreachable) {
    const retry = () =>
      loadScript(scriptUrl).then(
        () => setUnreachable(false),
        () => onResult({ status: 'failed' }),
      );
    return <Button variant="primary" label={label} onPress={retry} />;
  }
  return (
    <div ref={setHost} style={{ display: 'grid', placeItems: 'center', minHeight: sizes.target }} />
  );
}

export function renewGoogle(setup: GoogleSetup): Promise<SignInResult> {
  return new Promise((resolve) => {
    const giveUp = () => resolve({ status: 'cancelled' });
    initialize(setup, resolve).then(
      (identity) => {
        setTimeout(giveUp, RENEWAL_TIMEOUT_MS);
        identity.prompt((moment) => moment.isSkippedMoment() && giveUp());
      },
      () => resolve({ status: 'failed' }),
    );
  });
}

export function signOutOfGoogle({ scriptUrl }: GoogleSetup): Promise<void> {
  return loadScript(scriptUrl).then(
    () => google.accounts.id.disableAutoSelect(),
    () => undefined,
  );
}
