import { ok, type QueryOutput, refuse } from '@junk-market/domain';
import {
  type Account,
  confirmedBill,
  type Deal,
  offeredMethods,
  partyOf,
} from '@junk-market/domain/server';
import type { QueryHandler } from '../commands/caller';
import { refreshPayout } from '../commands/card-payouts';
import { readSite } from '../installation';
import type { Market } from '../market';
import { amountObstacle } from '../providers/cards/stripe-amounts';
import { logged } from '../providers/service';
import { maySeePaymentCode } from './payment-code';

async function cardOption(
  market: Market,
  deal: Deal,
  seller: Account | undefined,
): Promise<QueryOutput<'paymentOptions'>['card']> {
  if (!market.providers.cards) return 'cardOff';
  const obstacle = amountObstacle(confirmedBill(deal)?.total ?? 0, deal.currency);
  if (obstacle) return obstacle;
  // A seller known to be ready is checked again just before the charge.
  if (seller?.payout?.ready) return 'available';
  const payout = await refreshPayout(market, deal.seller.id).catch(logged(market.log));
  return payout?.ready ? 'available' : 'cardSellerNotReady';
}

export const paymentOptions: QueryHandler<'paymentOptions'> = async (market, caller, input) => {
  const deal = await market.deals.read(input.requestId);
  if (!deal || partyOf(deal, caller.id) === 'bidder') return refuse('notFound');
  const [seller, { cashAllowed }] = await Promise.all([
    market.accounts.read(deal.seller.id),
    readSite(market.store),
  ]);
  return ok({
    card: await cardOption(market, deal, seller),
    ...offeredMethods(cashAllowed, seller),
    hasPaymentCode: seller?.paymentCodePhotoId !== undefined,
    transferId: maySeePaymentCode(deal, caller.id) ? seller?.transferId : undefined,
  });
};
