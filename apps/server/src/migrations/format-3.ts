// From the records of 0.1.0 and 0.2.x. Chats leave their deals, private documents get ids that
// cannot be worked out, and every document, index and tally is derived afresh by today's rules.
import { addTally, documentId, EMPTY_TALLY, type Message } from '@junk-market/domain';
import {
  type Account,
  type Chat,
  cellsOf,
  type Deal,
  type Effect,
  idsOf,
  partyIds,
  personIn,
  type RecentAction,
  tallyOf,
} from '@junk-market/domain/server';
import { newPingKey } from '../commands/publish';
import { geography } from '../geography';
import type { Task } from '../outbox/task';
import type { InboxEntry } from '../records/inbox';
import { ACCOUNTS, CHATS, DEALS } from '../records/kinds';
import { nextRecord } from '../records/next-record';
import type { Pending, RecordKind, StoredRecord } from '../records/record';
import { HASH_MARK, PRIVATE_PREFIXES, type StoredId } from '../records/stored-id';
import type { Document, Store, Stored } from '../store/store';

import { repairOldDeal } from './repair-deal';

interface Context {
  store: Store;
  storedId: StoredId;
  now: number;
}

interface OldRecord<State> extends Stored {
  id: string;
  state: State;
  owed: {
    documentIds: string[];
    inbox: InboxEntry[];
    debts: (Omit<Task, 'effect'> & { effect: Effect | { kind: 'credit' } })[];
  };
}

type OldDeal = Omit<Deal, 'pingKey'> & { messages: Message[] };

interface OldAccount extends Omit<Account, 'counted' | 'recent'> {
  credited: string[];
  recentRequests: { requestId: string; at: number }[];
  recentMoves?: number[];
  recentCommandIds: string[];
}

/** What a person's deals say of them. */
type Past = Pick<Account, 'tally' | 'activeAt'>;

const NO_PAST: Past = { tally: EMPTY_TALLY };
const NOTHING_PENDING: Pending = { documentNames: [], inbox: [], tasks: [] };

export async function toFormat3(context: Context): Promise<void> {
  const { store } = context;
  // First, so that an entry that is also still pending in its deal keeps its read mark.
  await copyInboxes(context);
  const pasts = new Map<string, Past>();
  for await (const ids of store.ids('deal:')) {
    const records = await store.getMany<OldRecord<OldDeal> | StoredRecord<Deal>>(ids);
    const deals = await Promise.all(
      records.map((record) => ('owed' in record ? upgradeDeal(record, context) : record.state)),
    );
    for (const deal of deals) addToPasts(pasts, deal);
  }
  for await (const ids of store.ids('account:')) {
    const records = await store.getMany<OldRecord<OldAccount> | Document>(ids);
    const old = records.filter((record) => 'owed' in record);
    await Promise.all(old.map((record) => upgradeAccount(record, pasts, context)));
  }
  for (const prefix of PRIVATE_PREFIXES) {
    for await (const ids of store.ids(prefix)) await store.remove(ids.filter(isGuessable));
  }
  await store.remove(['schedule']);
}

function isGuessable(id: string): boolean {
  return !id.includes(HASH_MARK);
}

async function copyInboxes({ store, storedId }: Context): Promise<void> {
  for await (const ids of store.ids('notification:')) {
    const entries = await store.getMany(ids.filter(isGuessable));
    await store.putNewer(
      entries.map(({ _rev, ...entry }) => ({ ...entry, _id: storedId(entry._id) })),
    );
  }
}

async function upgradeDeal(old: OldRecord<OldDeal>, context: Context): Promise<Deal> {
  const { messages, ...kept } = old.state;
  const deal = repairOldDeal({ ...kept, pingKey: newPingKey() });
  if (messages.length > 0) {
    const chat: Chat = {
      id: deal.id,
      partyIds: partyIds(deal),
      // A message's id was its place in the deal's log.
      messages: messages.map((each) => ({
        ...each,
        commandId: deal.log[Number(each.id) - 1]?.commandId ?? '',
      })),
      archived: deal.archived,
    };
    await write(CHATS, { id: deal.id, state: chat }, context);
  }
  await context.store.remove([documentId.ping(deal.id)]);
  await write(DEALS, { id: deal.id, state: deal, old }, context);
  return deal;
}

function addToPasts(pasts: Map<string, Past>, deal: Deal): void {
  for (const role of ['seller', 'buyer'] as const) {
    for (const userId of idsOf(personIn(deal, role))) {
      const past = pasts.get(userId) ?? NO_PAST;
      pasts.set(userId, { ...past, tally: addTally(past.tally, tallyOf(deal, role)) });
    }
  }
  for (const { by, at } of deal.log) {
    if (!by) continue;
    const past = pasts.get(by) ?? NO_PAST;
    pasts.set(by, { ...past, activeAt: Math.max(past.activeAt ?? at, at) });
  }
}

async function upgradeAccount(
  old: OldRecord<OldAccount>,
  pasts: ReadonlyMap<string, Past>,
  context: Context,
): Promise<void> {
  const { credited, recentRequests, recentMoves = [], recentCommandIds, ...kept } = old.state;
  const recent: RecentAction[] = [
    ...recentRequests.map(
      ({ requestId, at }) => ({ kind: 'request', key: requestId, at }) as const,
    ),
    ...recentMoves.map((at) => ({ kind: 'move', key: '', at }) as const),
    ...recentCommandIds.map((key) => ({ kind: 'command', key, at: context.now }) as const),
  ];
  const state: Account = {
    ...kept,
    cells: cellsOf(kept.preferences, geography),
    ...(pasts.get(old.id) ?? NO_PAST),
    counted: [],
    recent,
  };
  await write(ACCOUNTS, { id: old.id, state, old }, context);
}

/** Commits a record with all of its documents. A conflict means that another server has done it. */
async function write<State extends object>(
  kind: RecordKind<State>,
  { id, state, old }: { id: string; state: State; old?: OldRecord<unknown> },
  { store, storedId, now }: Context,
): Promise<void> {
  const { record, derived } = nextRecord(kind, {
    id,
    version: (old?.version ?? 0) + 1,
    before: undefined,
    decision: { state },
    pending: old ? pendingOf(old) : NOTHING_PENDING,
    atomic: store.commitsAtomically,
    storedId,
    now,
  });
  await store.commit(record, old?._rev, derived);
}

// Tallies are counted afresh, so the tasks that were to add to them go.
function pendingOf({ type, owed }: OldRecord<unknown>): Pending {
  return {
    documentNames: owed.documentIds.filter((name) => !name.startsWith('message:')),
    inbox: owed.inbox,
    tasks: owed.debts.flatMap(({ effect, key, ...task }) =>
      effect.kind === 'credit' ? [] : [{ ...task, effect, key: `${type}:${key}` }],
    ),
  };
}
