import { index, isWithinArea, OPEN, wantsAny } from '@junk-market/domain';
import { type BuyerArea, type Deal, hiddenPeople, type Reach } from '@junk-market/domain/server';
import { notification, notificationId } from '../ledger/entry';
import type { Market } from '../market';
import { readChannels } from '../store/read-channels';
import type { Handler } from './effects';

/** The ids of the buyers who are to hear of a request, in the order that the store keeps them. */
export async function nearbyBuyers(
  market: Market,
  deal: Deal,
  reach: Reach = deal,
): Promise<string[]> {
  const [seller, areas] = await Promise.all([
    market.accounts.read(deal.seller.id),
    readChannels<BuyerArea>(market.store, reach.cells.map(index.buyers)),
  ]);
  const excluded = new Set([deal.seller.id, ...(seller ? hiddenPeople(seller) : [])]);
  return areas
    .filter(
      (area) => isWithinArea(area, reach.place) && wantsAny(area.wantedMaterials, reach.items),
    )
    .map(({ userId }) => userId)
    .filter((userId) => !excluded.has(userId))
    .sort();
}

export const announce: Handler<'announce'> = async (market, { id, effect }) => {
  const deal = await market.deals.read(id);
  if (!deal || !OPEN.includes(deal.stage)) return;
  const entry = { requestId: id, event: 'request.nearby', occasion: 'open' } as const;
  const buyers = await nearbyBuyers(market, deal);
  await market.store.putNewer(
    buyers.map((userId) => notification({ ...entry, userId, at: deal.updatedAt })),
  );
  if (effect.before) {
    // An edit has taken the request out of their feeds, so it leaves their inboxes too.
    const still = new Set(buyers);
    const left = (await nearbyBuyers(market, deal, effect.before)).filter(
      (userId) => !still.has(userId),
    );
    await market.store.remove(left.map((userId) => notificationId({ ...entry, userId })));
  }
  await market.tellDeal(id, { type: 'buyersTold', count: buyers.length });
};
