import { channel } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import type { Routing } from '../apply-rules';
import type { Connection } from './format';
import { type Listeners, personTopic } from './listeners';
import type { Revision } from './revision';
import type { Writer } from './writer';

/** A stretch of changes during which a person could read a channel. */
export interface Period {
  channel: string;
  since: number;
  until: number;
}

export interface Rights {
  /** The channels that a person reads now, each with the change that granted it. */
  current: Map<string, number>;
  ended: Period[];
}

export interface Access {
  of(userId: string): Rights;
  /** Replaces what one document grants. A channel lasts while any document grants it. */
  replace(before: Routing['grants'], after: Routing['grants'], seq: number, at: number): void;
  forgetEnded(before: number, limit: number): number;
  forgetPerson(userId: string): void;
}

type Row = Omit<Period, 'until'> & { until: number | null };

export function createAccess(sql: Connection, writer: Writer, listeners: Listeners): Access {
  const OPEN = 'user_id = ? AND channel = ? AND until IS NULL';
  const begin = sql.prepare('INSERT INTO access VALUES (?, ?, ?, 1, NULL, NULL)');
  const count = sql.prepare(`UPDATE access SET grantors = grantors + ? WHERE ${OPEN}`);
  const end = sql.prepare(
    `UPDATE access SET until = ?, ended_at = ? WHERE ${OPEN} AND grantors = 0`,
  );
  const periods = sql.prepare<[string], Row>(
    'SELECT channel, since, until FROM access WHERE user_id = ?',
  );
  const forgetEnded = sql.prepare('DELETE FROM access WHERE ended_at < ? LIMIT ?');
  const forgetPerson = sql.prepare('DELETE FROM access WHERE user_id = ? AND until IS NOT NULL');

  const cache = new LRUCache<string, Rights>({
    max: 20_000,
    memoMethod: (userId) => toRights(periods.all(userId)),
  });
  writer.onRollback(() => cache.clear());

  function changed(userId: string): void {
    cache.delete(userId);
    listeners.touch(personTopic(userId));
  }

  return {
    of: (userId) => cache.memo(userId),

    replace(before, after, seq, at) {
      for (const [userId, name] of after) {
        if (count.run(1, userId, name).changes > 0) continue;
        begin.run(userId, name, seq);
        changed(userId);
      }
      for (const [userId, name] of before) {
        count.run(-1, userId, name);
        if (end.run(seq, at, userId, name).changes > 0) changed(userId);
      }
    },

    forgetEnded: (before, limit) => forgetEnded.run(before, limit).changes,

    forgetPerson(userId) {
      forgetPerson.run(userId);
      cache.delete(userId);
    },
  };
}

export function canRead(rights: Rights, { channels }: Revision): boolean {
  return channels.some(([name]) => rights.current.has(name));
}

function toRights(rows: Row[]): Rights {
  const rights: Rights = { current: new Map([[channel.everyone, 0]]), ended: [] };
  for (const { channel: name, since, until } of rows) {
    if (until === null) rights.current.set(name, since);
    else rights.ended.push({ channel: name, since, until });
  }
  return rights;
}
