import { createHash, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
import { SESSION_LIFETIME_MS } from '../session-cookie';
import type { Connection } from './format';
import { type Listeners, personTopic } from './listeners';
import type { Writer } from './writer';

export interface Session {
  userId: string;
  expiresAt: number;
}

export interface SessionTable {
  find(sessionId: string): Session | undefined;
  create(userId: string): Promise<string>;
  renew(sessionId: string): Promise<void>;
  end(sessionId: string, userId: string): Promise<void>;
  endAll(userId: string): Promise<void>;
}

interface Parts {
  sql: Connection;
  writer: Writer;
  listeners: Listeners;
  now(): number;
}

/** Only hashes are stored, so a copy of the data folder signs nobody in. */
export function createSessionTable({ sql, writer, listeners, now }: Parts): SessionTable {
  const select = sql.prepare<[string], Session>(
    'SELECT user_id AS userId, expires_at AS expiresAt FROM sessions WHERE hash = ?',
  );
  const cache = new LRUCache<string, Session>(atMost(20_000));
  const expiry = () => now() + SESSION_LIFETIME_MS;

  function ended(userId: string): void {
    for (const [sessionId, session] of [...cache.entries()]) {
      if (session.userId === userId) cache.delete(sessionId);
    }
    listeners.touch(personTopic(userId));
  }

  function load(sessionId: string): Session | undefined {
    const session = select.get(hash(sessionId));
    if (session) cache.set(sessionId, session);
    return session;
  }

  return {
    find(sessionId) {
      const session = cache.get(sessionId) ?? load(sessionId);
      return session && session.expiresAt > now() ? session : undefined;
    },

    async create(userId) {
      const sessionId = randomBytes(20).toString('base64url');
      if (await writer.call('addSession', hash(sessionId), userId, expiry())) ended(userId);
      return sessionId;
    },

    async renew(sessionId) {
      await writer.call('extendSession', hash(sessionId), expiry());
      cache.delete(sessionId);
    },

    async end(sessionId, userId) {
      await writer.call('removeSession', hash(sessionId));
      ended(userId);
    },

    async endAll(userId) {
      await writer.call('removeSessionsOf', userId);
      ended(userId);
    },
  };
}

function hash(sessionId: string): string {
  return createHash('sha256').update(sessionId).digest('base64url');
}
