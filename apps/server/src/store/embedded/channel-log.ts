import { isReadWhole } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import { ChannelTail, type Member } from './channel-tail';
import type { Connection } from './format';
import type { Listeners } from './listeners';
import type { Writer } from './writer';

/** A revision's channels, each with the change at which the document joined it. */
export type Memberships = Map<string, number>;

export interface Placement {
  seq: number;
  channels: Memberships;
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

const UNPLACED: Placement = { seq: 0, channels: new Map() };

export type ChannelLog = ReturnType<typeof createChannelLog>;

/** Which documents each channel holds and which have left it, both in order of change. */
export function createChannelLog(sql: Connection, writer: Writer, listeners: Listeners) {
  const insert = sql.prepare('INSERT INTO members VALUES (?, ?, ?, ?)');
  const remove = sql.prepare('DELETE FROM members WHERE channel = ? AND seq = ?');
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
    .prepare<{ channel: string }, [member: number | null, removal: number | null]>(
      `SELECT (SELECT max(seq) FROM members WHERE channel = :channel),
              (SELECT max(seq) FROM removals WHERE channel = :channel)`,
    )
    .raw();
  const forget = sql.prepare('DELETE FROM removals WHERE removed_at < ? LIMIT ?');

  const tails = new LRUCache<string, ChannelTail>({
    max: 30_000,
    memoMethod(channel) {
      const [member, removal] = newest.get({ channel }) ?? [];
      return new ChannelTail(member ?? 0, removal ?? 0);
    },
  });
  writer.onRollback(() => tails.clear());

  // A poll asks after some twenty channels, and `peek` is far cheaper than keeping them in order of use.
  const tailOf = (channel: string): ChannelTail => tails.peek(channel) ?? tails.memo(channel);

  function join(channel: string, { id, seq }: Change, joined: number): void {
    insert.run(channel, seq, id, joined);
    tails.peek(channel)?.add({ id, seq });
    listeners.touch(channel);
  }

  function vacate(channel: string, seq: number): void {
    remove.run(channel, seq);
    tails.peek(channel)?.drop(seq);
  }

  function leave(channel: string, { id, seq, rev, at, channels }: Change, joined: number): void {
    recordRemoval.run(channel, seq, id, joined, rev, channels ? 0 : 1, at);
    const tail = tails.peek(channel);
    if (tail) tail.lastRemoval = seq;
    listeners.touch(channel);
  }

  return {
    /** Moves a document from its previous revision's channels to those of `change`. */
    record(change: Change, previous: Placement = UNPLACED): Memberships {
      const memberships: Memberships = new Map();
      for (const name of change.channels ?? []) {
        memberships.set(name, previous.channels.get(name) ?? change.seq);
      }
      for (const [name, joined] of previous.channels) {
        const stays = memberships.has(name);
        if (!isReadWhole(name)) vacate(name, previous.seq);
        else if (!stays) vacate(name, joined);
        if (!stays) leave(name, change, joined);
      }
      for (const [name, joined] of memberships) {
        if (joined === change.seq || !isReadWhole(name)) join(name, change, joined);
      }
      return memberships;
    },

    changedAfter: (channel: string, seq: number): boolean => tailOf(channel).lastChange > seq,

    members: (channel: string, after: number): Iterable<Member> =>
      tailOf(channel).membersAfter(after) ?? members.iterate(channel, after),

    removals: (channel: string, after: number): Iterable<Removal> =>
      tailOf(channel).lastRemoval > after ? removals.iterate(channel, after) : [],

    /** What the channel held just before change `at`. Here `seq` is when each had joined. */
    heldAt: (channel: string, at: number, after: number): Iterable<Member> =>
      heldAt.iterate({ channel, at, after }),

    forgetRemovals: (before: number, limit: number): number => forget.run(before, limit).changes,
  };
}
