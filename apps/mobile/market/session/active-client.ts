import { MarketClient, storedConfig, storedSession } from '@junk-market/client';
import { refreshDeviceKey } from './device-key';
import { environment } from './environment';
import { storedIdentity } from './identity';
import { providerNamed } from './providers';

let current: MarketClient | undefined;

async function renewToken(userId: string): Promise<string | undefined> {
  const config = storedConfig(environment);
  const provider = providerNamed(storedIdentity(userId)?.provider);
  // An outside service would open a new, empty account for someone whose own was just purged.
  if (current?.user?.standing === 'deleting' && provider?.name !== 'market') return undefined;
  const result = config && (await provider?.renew?.(config));
  return result?.status === 'signed-in' ? result.idToken : undefined;
}

/** The one client of whoever is signed in, which the screens share with the background task. */
export function activeClient(): MarketClient | undefined {
  const session = storedSession(environment);
  if (current?.userId !== session?.userId) releaseClient();
  if (session && !current) refreshDeviceKey();
  current ??= session && new MarketClient(environment, session, () => renewToken(session.userId));
  return current;
}

/** A client holds one session, so the next sign-in needs a new one. */
export function releaseClient(): void {
  current?.close();
  current = undefined;
}
