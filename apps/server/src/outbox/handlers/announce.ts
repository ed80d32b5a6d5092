import {
  index,
  isWithinArea,
  OPEN,
  type Point,
  shownBuyerCount,
  wantsAny,
} from '@junk-market/domain';
import { type BuyerArea, type Deal, hiddenPeople, type Reach } from '@junk-market/domain/server';
import type { Market } from '../../market';
import { type InboxEntry, notification, notificationId } from '../../records/record';
import { readChannels } from '../../store/read-channels';
import type { Document } from '../../store/store';
import type { Handler } from '.';

/** Those whose cells hold the request, and who want it. */
async function willingBuyers(market: Market, deal: Deal, reach: Reach): Promise<BuyerArea[]> {
  const [seller, areas] = await Promise.all([
    market.accounts.read(deal.seller.id),
    readChannels<BuyerArea>(market.store, reach.cells.map(index.buyers)),
  ]);
  const excluded = new Set([deal.seller.id, ...(seller ? hiddenPeople(seller) : [])]);
  return areas.filter(
    ({ userId, wantedMaterials }) =>
      !excluded.has(userId) && wantsAny(wantedMaterials, reach.items),
  );
}

// Sorted, because the store writes neighbouring ids faster.
function idsWithinReach(areas: BuyerArea[], place: Point): string[] {
  return areas
    .filter((area) => isWithinArea(area, place))
    .map(({ userId }) => userId)
    .sort();
}

/** The ids of the buyers who are to hear of a request. */
export async function nearbyBuyers(
  market: Market,
  deal: Deal,
  reach: Reach = deal,
): Promise<string[]> {
  return idsWithinReach(await willingBuyers(market, deal, reach), reach.place);
}

// Made as they are written, so that thousands are never in memory together.
function* entriesFor(userIds: string[], entry: Omit<InboxEntry, 'userId'>): Iterable<Document> {
  for (const userId of userIds) yield notification({ userId, ...entry });
}

export const announce: Handler<'announce'> = async (market, { id, effect }) => {
  const deal = await market.deals.read(id);
  if (!deal || !OPEN.includes(deal.stage)) return;
  const entry = { requestId: id, event: 'request.nearby', occasion: 'open' } as const;
  const areas = await willingBuyers(market, deal, deal);
  const buyers = idsWithinReach(areas, deal.place);
  await market.store.putNewer(entriesFor(buyers, { ...entry, at: deal.updatedAt }));
  if (effect.before) {
    // An edit has taken the request out of their feeds, so it leaves their inboxes too.
    const still = new Set(buyers);
    const left = (await nearbyBuyers(market, deal, effect.before)).filter(
      (userId) => !still.has(userId),
    );
    await market.store.remove(left.map((userId) => notificationId({ ...entry, userId })));
  }
  await market.tellDeal(id, { type: 'buyersTold', count: shownBuyerCount(areas, deal.place) });
};
