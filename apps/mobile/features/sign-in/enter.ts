import { request } from '@junk-market/client/http';
import { signIn, storedSession } from '@junk-market/client/session';
import { jwtDecode } from 'jwt-decode';
import { environment } from '@/market/session/environment';
import { type Identity, storeIdentity } from '@/market/session/identity';
import type { SignInResult } from '@/platform/sign-in/types';

/** Trades a sign-in service's token for a session. Resolves to whether it could. */
export async function enter(
  provider: Identity['provider'],
  { idToken, name }: { idToken: string; name?: string },
): Promise<boolean> {
  const previous = storedSession(environment);
  const session = await signIn(environment, idToken);
  if (!session) return false;
  // Someone whose session ran out never signed out, so their photos are still here.
  if (previous && previous.userId !== session.userId) {
    await (await import('@/platform/wipe')).wipeAccount(previous.userId);
  }
  const claims = jwtDecode<Omit<Identity, 'provider'>>(idToken);
  storeIdentity(session.userId, { provider, name: name ?? claims.name, picture: claims.picture });
  return true;
}

async function postToTryOut(path: string, data: object): Promise<object | undefined> {
  const reply = await request(environment, { method: 'POST', url: `/try-out/${path}`, data });
  return reply && reply.status < 300 ? Object(reply.data) : undefined;
}

export async function signInByName(name: string): Promise<SignInResult> {
  const answer = await postToTryOut('token', { name });
  return answer && 'idToken' in answer
    ? { status: 'signed-in', idToken: String(answer.idToken) }
    : { status: 'failed' };
}

export async function signInAsSample(name: string): Promise<SignInResult> {
  return (await postToTryOut('samples', {})) ? signInByName(name) : { status: 'failed' };
}
