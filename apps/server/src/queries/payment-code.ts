import {
  documentId,
  MONEY_OWED,
  ok,
  PROFILE_PHOTOS,
  type Result,
  refuse,
} from '@junk-market/domain';
import { type Account, type Deal, partyOf } from '@junk-market/domain/server';
import type { Market } from '../market';
import type { Attachment } from '../store/store';

/** A payment code can hold a phone or ID number, so only the buyer who owes the money sees it. */
export function maySeePaymentCode(deal: Deal, userId: string): boolean {
  return partyOf(deal, userId) === 'buyer' && MONEY_OWED.includes(deal.stage);
}

export async function paymentCode(
  { deals, accounts, store }: Market,
  caller: Account,
  requestId: string,
): Promise<Result<Attachment>> {
  const deal = await deals.read(requestId);
  if (!deal || !maySeePaymentCode(deal, caller.id)) return refuse('notFound');
  const photoId = (await accounts.read(deal.seller.id))?.paymentCodePhotoId;
  const picture =
    photoId && (await store.getAttachment(documentId.photo(PROFILE_PHOTOS, photoId), 'full'));
  return picture ? ok(picture) : refuse('notFound');
}
