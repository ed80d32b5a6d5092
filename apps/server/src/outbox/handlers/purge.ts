import { channel, DAY, documentId, index, MONEY_OWED } from '@junk-market/domain';
import { type Account, type Deal, hiddenPeople, partyOf } from '@junk-market/domain/server';
import type { Market } from '../../market';
import type { Entry } from '../../records/record';
import { readChannels } from '../../store/read-channels';
import type { Document } from '../../store/store';
import type { Handler } from '.';

/** The purge waits for money and for outside services, but never so long as to pass 30 days. */
const LONGEST_WAIT = 28 * DAY;

/** Every step can be repeated, and the account that holds this debt goes last. */
export const purge: Handler<'purge'> = async (market, { id, key }) => {
  const { accounts, store, sessions, debts } = market;
  const entry = await accounts.entry(id);
  const requestedAt = entry?.state.deletionRequestedAt;
  if (!entry || requestedAt === undefined) return;

  const held = await readChannels(store, [index.live(id), index.past(id)]);
  const deals = held.filter(isDeal).map(({ state }) => state);
  const otherDebts = debts.remaining(entry.owed.debts).some((debt) => debt.key !== key);
  const mustWait =
    otherDebts || deals.some((deal) => partyOf(deal, id) !== 'bidder' && hasMoneyUnderWay(deal));
  if (mustWait && market.now() < requestedAt + LONGEST_WAIT) return 'later';

  await sessions.removeUser(id);
  await forgetEverywhere(market, entry.state, deals);
  // What is left in their channels belongs to no record: inbox entries, unused photos, reports.
  const left = await readChannels(store, [channel.user(id), index.uploads(id)]);
  const loose = left.filter(
    ({ type, audience }) => type === 'notification' || audience.includes(index.uploads(id)),
  );
  await store.remove(
    [...loose, ...held.filter((document) => !isDeal(document))].map(({ _id }) => _id),
  );
  await accounts.erase(id);
  await store.scrub();
};

/** An entry that a deal still owed at the purge, or that no index held yet, outlives it. */
export const clearInbox: Handler<'clearInbox'> = async ({ deals, store }, { id, effect }) => {
  const owed = (await deals.entry(id))?.owed.inbox ?? [];
  if (owed.some(({ userId }) => userId === effect.userId)) return 'later';
  const left = await readChannels<Document & { requestId?: string }>(store, [
    channel.user(effect.userId),
  ]);
  const entries = left.filter(({ type, requestId }) => type === 'notification' && requestId === id);
  await store.remove(entries.map(({ _id }) => _id));
};

async function forgetEverywhere(market: Market, account: Account, deals: Deal[]): Promise<void> {
  const userId = account.id;
  for (const deal of deals) {
    const { id } = deal;
    await market.tellDeal(id, { type: 'removeParty', userId });
    if (partyOf(deal, userId) !== 'bidder') await market.store.remove([documentId.ping(id)]);
    await market.tellDeal(id, { type: 'forget', userId });
  }
  for (const other of hiddenPeople(account))
    await market.tellAccount(other, { type: 'forgetPerson', userId });
}

function isDeal(document: Document): document is Entry<Deal> & { _rev: string } {
  return document.type === 'deal';
}

function hasMoneyUnderWay({ stage, payments }: Deal): boolean {
  return (
    MONEY_OWED.includes(stage) ||
    payments.some(({ intent, refund }) => (intent && intent !== 'closed') || refund === 'owed')
  );
}
