import { parseCookie, stringifySetCookie } from 'cookie';
import { SESSION_COOKIE } from './store';

export function readSessionCookie(header: string | undefined): string | undefined {
  return header ? parseCookie(header)[SESSION_COOKIE] : undefined;
}

/** A Set-Cookie value. Its path is `/`, so that the session also reaches the server functions. */
export function sessionCookie(sessionId: string, lifetimeMs: number, secure: boolean): string {
  const maxAge = Math.floor(lifetimeMs / 1000);
  const flags = { path: '/', httpOnly: true, sameSite: 'lax', secure, maxAge } as const;
  return stringifySetCookie({ name: SESSION_COOKIE, value: sessionId, ...flags });
}
