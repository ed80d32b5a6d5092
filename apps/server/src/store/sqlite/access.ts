import { channel } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
import type { Routing } from '../apply-rules';
import type { Connection } from './format';
import { type Listeners, personTopic } from './listeners';
import type { Header } from './revision';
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

type Grants = Routing['grants'];

/** All but `of` are called inside a write. */
export interface Access {
  of(userId: string): Rights;
  /** Replaces what one document grants. */
  replace(before: Grants, after: Grants, seq: number, at: number): void;
  forgetEnded(before: number, limit: number): number;
  forgetPerson(userId: string): void;
}

type Row = Omit<Period, 'until'> & { until: number | null };

const CURRENT_PERIOD = 'user_id = ? AND channel = ? AND until IS NULL';

/** A person has a channel for as long as any document grants it. */
export function createAccess(sql: Connection, writer: Writer, listeners: Listeners): Access {
  const select = sql.prepare<[string], Row>(
    'SELECT channel, since, until FROM access WHERE user_id = ?',
  );
  const begin = sql.prepare('INSERT INTO access VALUES (?, ?, ?, 1, NULL, NULL)');
  const addGrantors = sql.prepare(
    `UPDATE access SET grantors = grantors + ? WHERE ${CURRENT_PERIOD}`,
  );
  const end = sql.prepare(
    `UPDATE access SET until = ?, ended_at = ? WHERE ${CURRENT_PERIOD} AND grantors = 0`,
  );
  const deleteEnded = sql.prepare('DELETE FROM access WHERE ended_at < ? LIMIT ?');
  const deleteEndedOf = sql.prepare('DELETE FROM access WHERE user_id = ? AND until IS NOT NULL');

  const cache = new LRUCache<string, Rights>({
    ...atMost(20_000),
    memoMethod: (userId) => toRights(select.all(userId)),
  });
  writer.clearOnRollback(cache);

  function changed(userId: string): void {
    cache.delete(userId);
    listeners.notify(personTopic(userId));
  }

  return {
    of: (userId) => cache.memo(userId),

    replace(before, after, seq, at) {
      for (const [userId, name] of without(after, before)) {
        if (addGrantors.run(1, userId, name).changes === 0) begin.run(userId, name, seq);
        changed(userId);
      }
      for (const [userId, name] of without(before, after)) {
        addGrantors.run(-1, userId, name);
        end.run(seq, at, userId, name);
        changed(userId);
      }
    },

    forgetEnded: (before, limit) => deleteEnded.run(before, limit).changes,

    forgetPerson(userId) {
      deleteEndedOf.run(userId);
      cache.delete(userId);
    },
  };
}

/** A grant that is listed twice counts twice. */
function without(grants: Grants, others: Grants): Grants {
  const left = [...grants];
  for (const [userId, name] of others) {
    const position = left.findIndex((grant) => grant[0] === userId && grant[1] === name);
    if (position >= 0) left.splice(position, 1);
  }
  return left;
}

export function canRead(rights: Rights, { channels }: Header): boolean {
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
