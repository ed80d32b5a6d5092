import type { Connection } from '../format';
import { DATABASE_LIMITS } from '../limits';

export function sessionWrites(sql: Connection) {
  const insert = sql.prepare('INSERT INTO sessions VALUES (?, ?, ?)');
  const extend = sql.prepare('UPDATE sessions SET expires_at = ? WHERE hash = ?');
  const remove = sql.prepare('DELETE FROM sessions WHERE hash = ?');
  const removeExpired = sql.prepare('DELETE FROM sessions WHERE expires_at <= ? LIMIT ?');
  const keepNewest = sql.prepare(
    'DELETE FROM sessions WHERE user_id = ? ORDER BY expires_at DESC LIMIT -1 OFFSET ?',
  );

  return {
    /** Returns whether another had to end, to make room. */
    addSession(hash: string, userId: string, expiresAt: number): boolean {
      const { changes } = keepNewest.run(userId, DATABASE_LIMITS.sessions - 1);
      insert.run(hash, userId, expiresAt);
      return changes > 0;
    },

    extendSession(hash: string, expiresAt: number): void {
      extend.run(expiresAt, hash);
    },

    removeSession(hash: string): void {
      remove.run(hash);
    },

    removeSessionsOf(userId: string): void {
      keepNewest.run(userId, 0);
    },

    removeExpiredSessions: (now: number, limit: number): number =>
      removeExpired.run(now, limit).changes,
  };
}
