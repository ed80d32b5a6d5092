import { DAY, type Refusal, refuse } from '@junk-market/domain';
import type { FastifyReply, onRequestAsyncHookHandler } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ConcurrencyLimit } from '../concurrency-limit';
import { readSessionCookie } from '../store/session-cookie';
import type { Sessions } from '../store/store';
import { sendRefusal } from './answers';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that use `requireSession`. */
    userId: string;
  }
}

interface Rate {
  perMinute: number;
  /** For calls that each leave something behind, or cost money. */
  perDay?: number;
}

/** For one person. Many people share one mobile address, so addresses are not counted. */
export const RATES = {
  commands: { perMinute: 300 },
  queries: { perMinute: 300 },
  photos: { perMinute: 60, perDay: 300 },
  reports: { perMinute: 5, perDay: 20 },
  devices: { perMinute: 30, perDay: 200 },
  addresses: { perMinute: 30, perDay: 300 },
  dataExports: { perMinute: 10 },
} as const satisfies Record<string, Rate>;

/** How many of one person's calls may be under way at a time, for each rate. */
export const CALLS_AT_ONCE = 32;

/** Identifies and counts the caller before any of the body is read. */
export function requireSession(
  sessions: Sessions,
  { perMinute, perDay }: Rate,
): onRequestAsyncHookHandler {
  const thisMinute = allowance(perMinute, 60, (seconds) => refuse('rateLimited', { seconds }));
  const today =
    perDay && allowance(perDay, DAY / 1000, () => refuse('tooOftenToday', { max: perDay }));
  const underWay = new ConcurrencyLimit(CALLS_AT_ONCE);
  return async (request, reply) => {
    const sessionId = readSessionCookie(request.headers.cookie);
    const userId = sessionId && (await sessions.identify(sessionId));
    if (!userId) return sendRefusal(reply, refuse('signInRequired'));
    request.userId = userId;
    const refusal = (await thisMinute(userId, reply)) ?? (today && (await today(userId, reply)));
    if (refusal) return sendRefusal(reply, refusal);
    if (!underWay.enterUntilSent(userId, reply.raw))
      return sendRefusal(reply, refuse('tooMuchAtOnce'));
  };
}

function allowance(points: number, duration: number, refusal: (secondsLeft: number) => Refusal) {
  const calls = new RateLimiterMemory({ points, duration });
  return async (userId: string, reply: FastifyReply): Promise<Refusal | undefined> => {
    try {
      await calls.consume(userId);
    } catch (spent) {
      const seconds = Math.ceil((spent as RateLimiterRes).msBeforeNext / 1000);
      reply.header('retry-after', seconds);
      return refusal(seconds);
    }
  };
}
