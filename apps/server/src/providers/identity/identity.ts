// The ways to sign in. Adding one is adding an entry to `SIGN_IN_PROVIDERS`.
import type { ServerConfig } from '@junk-market/domain';
import { z } from 'zod';
import type { IdentityProvider } from '../../store/database';
import { type Finding, fetchJson, type PolicySources, passed } from '../service';
import type { IdentitySettings } from './settings';

export interface SignInProvider {
  /** Whose ID tokens the database accepts. */
  identity: IdentityProvider;
  /** Its part of `/api/config`. */
  config: Partial<ServerConfig>;
  /** What the web app must be allowed to load for it. */
  sources: PolicySources;
  check(): Promise<Finding>;
}

/** Undefined unless the settings turn the provider on. */
type Entry = (settings: IdentitySettings) => SignInProvider | undefined;

const keySet = z.object({ keys: z.array(z.unknown()).min(1) });

async function checkKeys({ name, jwksUrl }: IdentityProvider): Promise<Finding> {
  await fetchJson(name, new URL(jwksUrl), keySet);
  return passed('The signing keys can be fetched. Only a real sign-in proves the client id.');
}

const google: Entry = ({ GOOGLE_CLIENT_ID: clientId, GOOGLE_URL }) => {
  if (!clientId) return undefined;
  const issuer = GOOGLE_URL ?? 'https://accounts.google.com';
  const library = `${issuer}/gsi/`;
  const identity = {
    name: 'google',
    // Google writes its issuer both with and without the scheme.
    issuers: [issuer, new URL(issuer).host],
    clientId,
    jwksUrl: `${GOOGLE_URL ?? 'https://www.googleapis.com'}/oauth2/v3/certs`,
  };
  return {
    identity,
    config: { google: { clientId, scriptUrl: `${library}client` } },
    sources: {
      scriptSrc: [`${library}client`],
      styleSrc: [`${library}style`],
      frameSrc: [library],
      connectSrc: [library],
      imgSrc: ['https://*.googleusercontent.com'],
    },
    check: () => checkKeys(identity),
  };
};

const apple: Entry = ({ APPLE_CLIENT_ID: clientId, APPLE_URL = 'https://appleid.apple.com' }) => {
  if (!clientId) return undefined;
  const identity = {
    name: 'apple',
    issuers: [APPLE_URL],
    clientId,
    jwksUrl: `${APPLE_URL}/auth/keys`,
    userPrefix: 'apple',
  };
  return { identity, config: { apple: true }, sources: {}, check: () => checkKeys(identity) };
};

/** By the name that `doctor` prints. */
export const SIGN_IN_PROVIDERS: Record<string, Entry> = {
  'Google sign-in': google,
  'Apple sign-in': apple,
};

/** Those that the settings turn on. */
export function signInProviders(settings: IdentitySettings): SignInProvider[] {
  return Object.values(SIGN_IN_PROVIDERS).flatMap((entry) => entry(settings) ?? []);
}

export function identityProviders(settings: IdentitySettings): IdentityProvider[] {
  return signInProviders(settings).map(({ identity }) => identity);
}

export function signInConfig(settings: IdentitySettings): Partial<ServerConfig> {
  return Object.assign({}, ...signInProviders(settings).map(({ config }) => config));
}
