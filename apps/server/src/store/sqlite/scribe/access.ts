import type { Connection } from '../format';

const OPEN = 'user_id = ? AND channel = ? AND until IS NULL';

/** A person has a channel for as long as any document grants it. */
export function accessWrites(sql: Connection) {
  const begin = sql.prepare('INSERT INTO access VALUES (?, ?, ?, 1, NULL, NULL)');
  const count = sql.prepare(`UPDATE access SET grantors = grantors + ? WHERE ${OPEN}`);
  const end = sql.prepare(
    `UPDATE access SET until = ?, ended_at = ? WHERE ${OPEN} AND grantors = 0`,
  );
  const forgetEnded = sql.prepare('DELETE FROM access WHERE ended_at < ? LIMIT ?');
  const forgetPerson = sql.prepare('DELETE FROM access WHERE user_id = ? AND until IS NOT NULL');

  return {
    grant(userId: string, channel: string, seq: number): void {
      if (count.run(1, userId, channel).changes === 0) begin.run(userId, channel, seq);
    },

    withdraw(userId: string, channel: string, seq: number, at: number): void {
      count.run(-1, userId, channel);
      end.run(seq, at, userId, channel);
    },

    forgetEndedAccess: (before: number, limit: number): number =>
      forgetEnded.run(before, limit).changes,

    forgetAccessOf(userId: string): void {
      forgetPerson.run(userId);
    },
  };
}
