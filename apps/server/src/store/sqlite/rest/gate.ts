import type { FastifyReply, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ConcurrencyLimit } from '../../../concurrency-limit';
import { RestError } from '../../rest-error';
import { readSessionCookie, SESSION_LIFETIME_MS, sessionCookie } from '../../session-cookie';
import type { Rights } from '../access';
import type { Engine } from '../engine';
import { DATABASE_LIMITS } from '../limits';

const RENEW_WITH_LESS_THAN_MS = SESSION_LIFETIME_MS * 0.9;

export interface Caller {
  userId: string;
  sessionId: string;
  rights: Rights;
}

/** Decides who is calling, and how often they may write. */
export interface Gate {
  identify(request: FastifyRequest, reply: FastifyReply): Caller | undefined;
  /** As `identify`, but refuses a caller without a session. */
  admit(request: FastifyRequest, reply: FastifyReply): Caller;
  countWrite(userId: string): Promise<void>;
  /** Refuses someone who leaves too many replies unread. */
  countReply(userId: string, reply: FastifyReply): void;
  setCookie(reply: FastifyReply, sessionId: string): void;
}

export function createGate(engine: Engine, secureCookies: boolean): Gate {
  const { sessions, access, now } = engine;
  const { writesPerMinute, repliesAtOnce } = DATABASE_LIMITS;
  const writes = new RateLimiterMemory({ points: writesPerMinute, duration: 60 });
  const unread = new ConcurrencyLimit(repliesAtOnce);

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
    return { userId: session.userId, sessionId, rights: access.of(session.userId) };
  }

  return {
    identify,
    setCookie,

    admit(request, reply) {
      const caller = identify(request, reply);
      if (!caller) throw new RestError(401, 'Login required');
      return caller;
    },

    countReply(userId, reply) {
      if (unread.enterUntilSent(userId, reply.raw)) return;
      throw new RestError(429, `One person may leave ${repliesAtOnce} replies unread`);
    },

    async countWrite(userId) {
      await writes.consume(userId).catch(() => {
        throw new RestError(429, `One person may write ${writesPerMinute} times a minute`);
      });
    },
  };
}
