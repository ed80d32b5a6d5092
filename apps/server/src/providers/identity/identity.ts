import type { ServerConfig } from '@junk-market/domain';
import { z } from 'zod';
import type { IdentityProvider } from '../../store/database';
import { type Finding, fetchJson, type PolicySources, passed } from '../service';
import type { IdentitySettings } from './settings';

const GOOGLE_ACCOUNTS = 'https://accounts.google.com';
const GOOGLE_APIS = 'https://www.googleapis.com';
const APPLE = 'https://appleid.apple.com';

function google(clientId: string, url: string | undefined): IdentityProvider {
  const issuer = url ?? GOOGLE_ACCOUNTS;
  return {
    name: 'google',
    // Google writes its issuer both with and without the scheme.
    issuers: [issuer, new URL(issuer).host],
    clientId,
    jwksUrl: `${url ?? GOOGLE_APIS}/oauth2/v3/certs`,
  };
}

function apple(clientId: string, url = APPLE): IdentityProvider {
  return {
    name: 'apple',
    issuers: [url],
    clientId,
    jwksUrl: `${url}/auth/keys`,
    userPrefix: 'apple',
  };
}

/** The real sign-in providers that the settings turn on. */
export function identityProviders(settings: IdentitySettings): IdentityProvider[] {
  const { GOOGLE_CLIENT_ID, GOOGLE_URL, APPLE_CLIENT_ID, APPLE_URL } = settings;
  return [
    ...(GOOGLE_CLIENT_ID ? [google(GOOGLE_CLIENT_ID, GOOGLE_URL)] : []),
    ...(APPLE_CLIENT_ID ? [apple(APPLE_CLIENT_ID, APPLE_URL)] : []),
  ];
}

export function googleConfig(settings: IdentitySettings): ServerConfig['google'] {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_URL = GOOGLE_ACCOUNTS } = settings;
  return clientId ? { clientId, scriptUrl: `${GOOGLE_URL}/gsi/client` } : undefined;
}

export function identitySources(settings: IdentitySettings): PolicySources {
  if (!settings.GOOGLE_CLIENT_ID) return {};
  const library = `${settings.GOOGLE_URL ?? GOOGLE_ACCOUNTS}/gsi/`;
  return {
    scriptSrc: [`${library}client`],
    styleSrc: [`${library}style`],
    frameSrc: [library],
    connectSrc: [library],
    imgSrc: ['https://*.googleusercontent.com'],
  };
}

const keySet = z.object({ keys: z.array(z.unknown()).min(1) });

export async function checkIdentity({ name, jwksUrl }: IdentityProvider): Promise<Finding[]> {
  await fetchJson(name, new URL(jwksUrl), keySet);
  return [passed('The signing keys can be fetched. Only a real sign-in proves the client id.')];
}
