import { channel } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import { atMost } from '../../at-most';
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

type Grants = Routing['grants'];

export interface Access {
  of(userId: string): Rights;
  /** Inside a write, which may share its commit with the one that takes the channel away. */
  stillHas(userId: string, channel: string): boolean;
  /** Replaces what one document grants, inside a write. */
  replace(before: Grants, after: Grants, seq: number, at: number): void;
  forgetPerson(userId: string): Promise<void>;
}

interface Parts {
  sql: Connection;
  writer: Writer;
  listeners: Listeners;
}

type Row = Omit<Period, 'until'> & { until: number | null };

export function createAccess({ sql, writer, listeners }: Parts): Access {
  const periods = sql.prepare<{ userId: string; head: number }, Row>(
    `SELECT channel, since, iif(until <= :head, until, NULL) AS until
     FROM access WHERE user_id = :userId AND since <= :head`,
  );
  // Neighbours read the same twenty cells, and one copy of each name stays in the processor's cache.
  const names = new LRUCache<string, string>({ max: 1000, memoMethod: (name) => name });
  const cache = new LRUCache<string, Rights>({
    ...atMost(20_000),
    memoMethod: (userId) => toRights(periods.all({ userId, head: writer.seq }), names),
  });

  function changed(userId: string): void {
    cache.delete(userId);
    listeners.touch(personTopic(userId));
  }

  return {
    of: (userId) => cache.memo(userId),

    stillHas: (userId, name) =>
      cache.memo(userId).current.has(name) && !writer.hasAsked('withdraw', userId, name),

    replace(before, after, seq, at) {
      if (before.length + after.length === 0) return;
      const [granted, withdrawn] = [without(after, before), without(before, after)];
      for (const [userId, name] of granted) writer.ask('grant', userId, name, seq);
      for (const [userId, name] of withdrawn) writer.ask('withdraw', userId, name, seq, at);
      for (const [userId] of [...granted, ...withdrawn]) writer.afterCommit(() => changed(userId));
    },

    async forgetPerson(userId) {
      await writer.call('forgetAccessOf', userId);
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

export function canRead(rights: Rights, { channels }: Revision): boolean {
  return channels.some(([name]) => rights.current.has(name));
}

function toRights(rows: Row[], names: LRUCache<string, string>): Rights {
  const rights: Rights = { current: new Map([[channel.everyone, 0]]), ended: [] };
  for (const { channel: name, since, until } of rows) {
    if (until === null) rights.current.set(names.memo(name), since);
    else rights.ended.push({ channel: name, since, until });
  }
  return rights;
}
