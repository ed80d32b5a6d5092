import { isReadWhole } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import type { Connection } from './format';
import type { Listeners } from './listeners';
import type { Writer } from './writer';

/** A revision's channels, each with the change at which the document joined it. */
export type Memberships = Map<string, number>;

export interface Placement {
  seq: number;
  channels: Memberships;
}

export interface Member {
  id: string;
  seq: number;
}

export interface Removal extends Member {
  rev: string;
  deleted: 0 | 1;
}

interface Change extends Member {
  rev: string;
  /** Undefined when the document is deleted. */
  channels?: string[];
  at: number;
}

export type ChannelLog = ReturnType<typeof createChannelLog>;

/** Which documents each channel holds and which have left it, both in order of change. */
export function createChannelLog(sql: Connection, writer: Writer, listeners: Listeners) {
  const join = sql.prepare('INSERT INTO members VALUES (?, ?, ?, ?)');
  const leave = sql.prepare('DELETE FROM members WHERE channel = ? AND seq = ?');
  const recordRemoval = sql.prepare('INSERT INTO removals VALUES (?, ?, ?, ?, ?, ?, ?)');
  const members = sql.prepare<[string, number], Member>(
    'SELECT id, seq FROM members WHERE channel = ? AND seq > ? ORDER BY seq',
  );
  const removals = sql.prepare<[string, number], Removal>(
    'SELECT id, seq, rev, deleted FROM removals WHERE channel = ? AND seq > ? ORDER BY seq',
  );
  const heldAt = sql.prepare<{ channel: string; at: number; after: number }, Member>(
    `SELECT id, joined AS seq FROM (
       SELECT id, joined FROM members WHERE channel = :channel
       UNION SELECT id, joined FROM removals WHERE channel = :channel AND seq >= :at
     ) WHERE joined > :after AND joined < :at ORDER BY joined`,
  );
  const newest = sql
    .prepare<{ channel: string }, number>(
      `SELECT max(coalesce((SELECT max(seq) FROM members WHERE channel = :channel), 0),
                  coalesce((SELECT max(seq) FROM removals WHERE channel = :channel), 0))`,
    )
    .pluck();
  const forget = sql.prepare('DELETE FROM removals WHERE removed_at < ? LIMIT ?');

  const latest = new LRUCache<string, number>({
    max: 50_000,
    memoMethod: (channel) => newest.get({ channel }) ?? 0,
  });
  writer.onRollback(() => latest.clear());

  function touch(channel: string, seq: number): void {
    if (latest.has(channel)) latest.set(channel, seq);
    listeners.touch(channel);
  }

  return {
    /** Moves a document from its previous revision's channels to those of `change`. */
    record(change: Change, previous?: Placement): Memberships {
      const { id, seq, rev, at } = change;
      const memberships: Memberships = new Map();
      for (const name of change.channels ?? []) {
        memberships.set(name, previous?.channels.get(name) ?? seq);
      }
      for (const [name, joined] of previous?.channels ?? []) {
        const stays = memberships.has(name);
        if (!isReadWhole(name)) leave.run(name, previous?.seq);
        else if (!stays) leave.run(name, joined);
        if (stays) continue;
        recordRemoval.run(name, seq, id, joined, rev, change.channels ? 0 : 1, at);
        touch(name, seq);
      }
      for (const [name, joined] of memberships) {
        if (joined < seq && isReadWhole(name)) continue;
        join.run(name, seq, id, joined);
        touch(name, seq);
      }
      return memberships;
    },

    /** Spares a poll the queries of its quiet channels. */
    changedAfter: (channel: string, seq: number): boolean => latest.memo(channel) > seq,

    members: (channel: string, after: number): Iterable<Member> => members.iterate(channel, after),

    removals: (channel: string, after: number): Iterable<Removal> =>
      removals.iterate(channel, after),

    /** What the channel held just before change `at`. Here `seq` is when each had joined. */
    heldAt: (channel: string, at: number, after: number): Iterable<Member> =>
      heldAt.iterate({ channel, at, after }),

    forgetRemovals: (before: number, limit: number): number => forget.run(before, limit).changes,
  };
}
