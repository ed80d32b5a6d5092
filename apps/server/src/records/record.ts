import { channel, type Doc, type Grant, type Notice } from '@junk-market/domain';
import { type Effect, KEPT_ON_DEVICES, type Projected } from '@junk-market/domain/server';
import type { Document } from '../store/store';

/** An effect that has been committed, and is not yet known to be done. */
export interface Debt {
  /** Unique for all time, so that it can serve as an idempotency key. */
  key: string;
  effect: Effect;
  /** When any server's worker may take it up. */
  dueAt: number;
  attempts: number;
}

export interface InboxEntry extends Notice {
  requestId: string;
  /** Tells apart repeats of one event. */
  occasion: string | number;
  at: number;
}

/** What a commit still owes. It is part of the commit, so a crash cannot lose it. */
export interface Owed {
  documentIds: string[];
  inbox: InboxEntry[];
  debts: Debt[];
}

/** A deal or an account as it is stored. */
export interface Entry<State> extends Document {
  id: string;
  state: State;
  owed: Owed;
  /** The next deadline or debt. */
  dueAt?: number;
}

/** What differs between deals and accounts. */
export interface Kind<State> {
  type: 'deal' | 'account';
  project(state: State): Projected[];
  /** A short cut: what a change adds, if it is known to leave every other document as it is. */
  additions?(before: State, state: State): Projected[] | undefined;
  indexes(state: State): string[];
  grants?(state: State): Grant[];
  deadline?(state: State): number | undefined;
}

/** Overwrites a document for good: a deleted one could be revived by a slow writer. */
export function erased(_id: string, version: number): Document {
  return { _id, type: 'erased', version, audience: [] };
}

export function notificationId({
  requestId,
  occasion,
  userId,
  event,
}: Omit<InboxEntry, 'at'>): string {
  return `notification:${requestId}:${occasion}:${event}:${userId}`;
}

/** It is always made at version 1, so writing it again changes neither it nor its read mark. */
export function notification(entry: InboxEntry): Document & Doc<'notification'> {
  const { requestId, userId, event, at } = entry;
  return {
    _id: notificationId(entry),
    type: 'notification',
    version: 1,
    audience: [channel.user(userId)],
    expiresAt: at + KEPT_ON_DEVICES,
    requestId,
    userId,
    event,
    read: false,
    createdAt: at,
  };
}
