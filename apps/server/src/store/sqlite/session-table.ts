import { createHash, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
import { SESSION_LIFETIME_MS } from '../session-cookie';
import type { Connection } from './format';
import { DATABASE_LIMITS } from './limits';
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
  /** Call it inside a write. */
  removeExpired(limit: number): number;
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
  const insert = sql.prepare('INSERT INTO sessions VALUES (?, ?, ?)');
  const extend = sql.prepare('UPDATE sessions SET expires_at = ? WHERE hash = ?');
  const remove = sql.prepare('DELETE FROM sessions WHERE hash = ?');
  const removeExpired = sql.prepare('DELETE FROM sessions WHERE expires_at <= ? LIMIT ?');
  const removeOldest = sql.prepare(
    'DELETE FROM sessions WHERE user_id = ? ORDER BY expires_at DESC LIMIT -1 OFFSET ?',
  );
  const expiry = () => now() + SESSION_LIFETIME_MS;

  const cache = new LRUCache<string, Session>(atMost(20_000));

  function load(sessionId: string): Session | undefined {
    const session = select.get(hash(sessionId));
    cache.set(sessionId, session);
    return session;
  }

  // Sessions end seldom, so it is simplest to forget every cached one.
  function ended(userId: string): void {
    cache.clear();
    listeners.notify(personTopic(userId));
  }

  function keepNewest(userId: string, count: number): void {
    if (removeOldest.run(userId, count).changes > 0) ended(userId);
  }

  return {
    find(sessionId) {
      const session = cache.get(sessionId) ?? load(sessionId);
      return session && session.expiresAt > now() ? session : undefined;
    },

    create: (userId) =>
      writer.write(() => {
        const sessionId = randomBytes(20).toString('base64url');
        keepNewest(userId, DATABASE_LIMITS.sessions - 1);
        insert.run(hash(sessionId), userId, expiry());
        return sessionId;
      }),

    renew: (sessionId) =>
      writer.write(() => {
        extend.run(expiry(), hash(sessionId));
        cache.delete(sessionId);
      }),

    end: (sessionId, userId) =>
      writer.write(() => {
        remove.run(hash(sessionId));
        ended(userId);
      }),

    endAll: (userId) => writer.write(() => keepNewest(userId, 0)),

    removeExpired: (limit) => removeExpired.run(now(), limit).changes,
  };
}

function hash(sessionId: string): string {
  return createHash('sha256').update(sessionId).digest('base64url');
}
