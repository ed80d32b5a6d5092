import { refuse } from '@junk-market/domain';
import type { onRequestAsyncHookHandler } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { readSessionCookie } from '../store/session-cookie';
import type { Sessions } from '../store/store';
import { sendRefusal } from './answers';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `door`. */
    userId: string;
  }
}

/** Calls a minute for one person. Many people share one mobile address, so addresses are not counted. */
export const RATES = {
  commands: 300,
  queries: 300,
  photos: 60,
  reports: 5,
  addresses: 30,
} as const;

/** Identifies and counts the caller before any of the body is read. */
export function door(sessions: Sessions, perMinute: number): onRequestAsyncHookHandler {
  const calls = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return async (request, reply) => {
    const sessionId = readSessionCookie(request.headers.cookie);
    const userId = sessionId && (await sessions.identify(sessionId));
    if (!userId) return sendRefusal(reply, refuse('signInRequired'));
    request.userId = userId;
    try {
      await calls.consume(userId);
    } catch (spent) {
      const seconds = Math.ceil((spent as RateLimiterRes).msBeforeNext / 1000);
      return sendRefusal(reply.header('retry-after', seconds), refuse('rateLimited', { seconds }));
    }
  };
}
