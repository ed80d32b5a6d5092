import { parseCookie, stringifySetCookie } from 'cookie';
import { SESSION_COOKIE } from './store';

export const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** A page cannot drop the photos that the browser has cached for its account; only the server can. */
export const SIGNED_OUT_HEADERS = { 'clear-site-data': '"cache"' };

export function readSessionCookie(header: string | undefined): string | undefined {
  return header ? parseCookie(header)[SESSION_COOKIE] : undefined;
}

/**
 * A Set-Cookie value; an empty id clears the cookie. Its path is `/`, so that the session also
 * reaches the server functions.
 */
export function sessionCookie(sessionId: string, secure: boolean): string {
  return stringifySetCookie({
    name: SESSION_COOKIE,
    value: sessionId,
    maxAge: sessionId ? SESSION_LIFETIME_MS / 1000 : 0,
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure,
  });
}
