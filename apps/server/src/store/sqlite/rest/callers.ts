import type { FastifyReply, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ReadLimiter } from '../../read-limiter';
import { RestError } from '../../rest-error';
import { readSessionCookie, SESSION_LIFETIME_MS, sessionCookie } from '../../session-cookie';
import type { Engine } from '../engine';
import { DATABASE_LIMITS } from '../limits';

const RENEW_WITH_LESS_THAN_MS = SESSION_LIFETIME_MS * 0.9;

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Finds who is calling, and limits how much each person reads and writes. */
export interface Callers {
  identify(request: FastifyRequest, reply: FastifyReply): Caller | undefined;
  /** As `identify`, but refuses a caller without a session. */
  authenticate(request: FastifyRequest, reply: FastifyReply): Caller;
  setCookie(reply: FastifyReply, sessionId: string): void;
  countWrite(userId: string): Promise<void>;
  reads: ReadLimiter;
}

export function createCallers({ sessions, now }: Engine, secureCookies: boolean): Callers {
  const { writesPerMinute } = DATABASE_LIMITS;
  const writes = new RateLimiterMemory({ points: writesPerMinute, duration: 60 });

  function setCookie(reply: FastifyReply, sessionId: string): void {
    reply.removeHeader('set-cookie');
    reply.header('set-cookie', sessionCookie(sessionId, secureCookies));
  }

  function identify(request: FastifyRequest, reply: FastifyReply): Caller | undefined {
    const sessionId = readSessionCookie(request.headers.cookie);
    const session = sessionId && sessions.find(sessionId);
    if (!session) return undefined;
    if (session.expiresAt - now() < RENEW_WITH_LESS_THAN_MS) {
      setCookie(reply, sessionId);
      // Reading goes on when the disk is full; the next request tries again.
      sessions
        .renew(sessionId)
        .catch((err) => request.log.warn({ err }, 'A session could not be renewed'));
    }
    return { userId: session.userId, sessionId };
  }

  return {
    identify,
    setCookie,
    reads: new ReadLimiter(),

    authenticate(request, reply) {
      const caller = identify(request, reply);
      if (!caller) throw new RestError(401, 'Login required');
      return caller;
    },

    async countWrite(userId) {
      await writes.consume(userId).catch(() => {
        throw new RestError(429, `One person may write ${writesPerMinute} times a minute`);
      });
    },
  };
}
