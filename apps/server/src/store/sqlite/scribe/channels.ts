import type { Connection } from '../format';
import { placeIn, type Revision } from '../revision';

export type MoveMember = (id: string, from?: Revision, to?: Revision) => void;

type Removal = [
  channel: string,
  seq: number,
  id: string,
  joined: number,
  rev: string,
  deleted: 0 | 1,
  at: number,
];

export function channelWrites(sql: Connection) {
  const insert = sql.prepare('INSERT INTO members VALUES (?, ?, ?, ?)');
  const remove = sql.prepare('DELETE FROM members WHERE channel = ? AND seq = ?');
  const record = sql.prepare('INSERT INTO removals VALUES (?, ?, ?, ?, ?, ?, ?)');
  const forget = sql.prepare('DELETE FROM removals WHERE removed_at < ? LIMIT ?');

  const moveMember: MoveMember = (id, from, to) => {
    const moves = (channel: string) =>
      !from || !to || placeIn(from, channel) !== placeIn(to, channel);
    for (const [channel] of from?.channels ?? []) {
      if (from && moves(channel)) remove.run(channel, placeIn(from, channel));
    }
    for (const [channel, joined] of to?.channels ?? []) {
      if (to && moves(channel)) insert.run(channel, placeIn(to, channel), id, joined);
    }
  };

  return {
    moveMember,

    recordRemoval(...removal: Removal): void {
      record.run(removal);
    },

    forgetRemovals: (before: number, limit: number): number => forget.run(before, limit).changes,
  };
}
