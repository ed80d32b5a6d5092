import { createHash, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { SESSION_LIFETIME_MS } from '../session-cookie';
import type { Connection } from './format';
import { DATABASE_LIMITS } from './limits';
import { type Listeners, personTopic } from './listeners';
import type { Writer } from './writer';

export interface Session {
  userId: string;
  expiresAt: number;
}

/** Every call but `find` belongs inside a write. */
export interface SessionTable {
  find(sessionId: string): Session | undefined;
  create(userId: string): string;
  renew(sessionId: string): void;
  end(sessionId: string, userId: string): void;
  endAll(userId: string): void;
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
  const insert = sql.prepare('INSERT INTO sessions VALUES (?, ?, ?)');
  const select = sql.prepare<[string], Session>(
    'SELECT user_id AS userId, expires_at AS expiresAt FROM sessions WHERE hash = ?',
  );
  const extend = sql.prepare('UPDATE sessions SET expires_at = ? WHERE hash = ?');
  const remove = sql.prepare('DELETE FROM sessions WHERE hash = ?');
  const removeExpired = sql.prepare('DELETE FROM sessions WHERE expires_at <= ? LIMIT ?');
  const keepNewest = sql.prepare(
    'DELETE FROM sessions WHERE user_id = ? ORDER BY expires_at DESC LIMIT -1 OFFSET ?',
  );

  const cache = new LRUCache<string, Session>({ max: 20_000 });
  writer.onRollback(() => cache.clear());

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

    create(userId) {
      if (keepNewest.run(userId, DATABASE_LIMITS.sessions - 1).changes > 0) ended(userId);
      const sessionId = randomBytes(20).toString('hex');
      insert.run(hash(sessionId), userId, now() + SESSION_LIFETIME_MS);
      return sessionId;
    },

    renew(sessionId) {
      extend.run(now() + SESSION_LIFETIME_MS, hash(sessionId));
      cache.delete(sessionId);
    },

    end(sessionId, userId) {
      remove.run(hash(sessionId));
      ended(userId);
    },

    endAll(userId) {
      keepNewest.run(userId, 0);
      ended(userId);
    },

    removeExpired: (limit) => removeExpired.run(now(), limit).changes,
  };
}

function hash(sessionId: string): string {
  return createHash('sha256').update(sessionId).digest('base64url');
}
