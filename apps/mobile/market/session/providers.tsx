// The outside sign-in services. Adding one is adding an entry to `SIGN_IN_PROVIDERS`.
import type { ServerConfig } from '@junk-market/domain/api/config';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { AppleButton } from '@/platform/sign-in/apple';
import { GoogleButton, renewGoogle, signOutOfGoogle } from '@/platform/sign-in/google';
import type { SignInResult } from '@/platform/sign-in/types';

interface ButtonProps {
  config: ServerConfig;
  onResult(result: SignInResult): void;
}

interface SignInProvider {
  /** Also the field of the server's config that turns it on. */
  name: keyof ServerConfig;
  Button: ComponentType<ButtonProps>;
  /** Fetches a fresh token without troubling the person. */
  renew?(config: ServerConfig): Promise<SignInResult> | undefined;
  signOut?(config: ServerConfig): unknown;
}

function Google({ config: { google }, onResult }: ButtonProps) {
  const { t } = useTranslation('signIn');
  const { code } = useLanguage();
  return (
    google && (
      <GoogleButton setup={google} label={t('google')} language={code} onResult={onResult} />
    )
  );
}

export const SIGN_IN_PROVIDERS: SignInProvider[] = [
  {
    name: 'google',
    Button: Google,
    renew: ({ google }) => google && renewGoogle(google),
    signOut: ({ google }) => google && signOutOfGoogle(google),
  },
  { name: 'apple', Button: AppleButton },
];

export function providerNamed(name: string | undefined): SignInProvider | undefined {
  return SIGN_IN_PROVIDERS.find((provider) => provider.name === name);
}
