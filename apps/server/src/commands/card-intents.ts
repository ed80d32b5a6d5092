import { type CardOutcome, ok, type Payment } from '@junk-market/domain';
import { type Deal, decideForSystem } from '@junk-market/domain/server';
import type { Market } from '../market';
import type { CardIntent } from '../providers/cards/cards';

export interface PaymentRef {
  requestId: string;
  paymentId: string;
}

/** A bill has at most one card payment that is meant to go through. */
export function openCardPayment(deal: Deal): Payment | undefined {
  return deal.payments.find(({ intent }) => intent === 'open');
}

export async function readPayment(
  { deals }: Market,
  { requestId, paymentId }: PaymentRef,
): Promise<Payment | undefined> {
  return (await deals.read(requestId))?.payments.find(({ id }) => id === paymentId);
}

function outcomeOf({
  status,
  amount,
  currency,
  declineReason,
}: CardIntent): CardOutcome | undefined {
  if (status === 'waiting') return undefined;
  if (status === 'succeeded') return { status, amount, currency };
  return status === 'declined' ? { status, reason: declineReason } : { status };
}

/** Tells the deal what Stripe has just said of one of its payments. */
export async function recordIntent(
  market: Market,
  { requestId, paymentId }: PaymentRef,
  intent: CardIntent,
): Promise<void> {
  const outcome = outcomeOf(intent);
  if (outcome) await market.tellDeal(requestId, { type: 'cardUpdated', paymentId, outcome });
}

/**
 * Closes a payment that never got its intent. Nobody can pay it, since a client secret is handed
 * out only after its intent is recorded on a payment that is still open.
 */
export async function closeUnsent(
  { deals }: Market,
  { requestId, paymentId }: PaymentRef,
): Promise<void> {
  await deals.update(requestId, (deal, now) => {
    if (deal.payments.some(({ id, providerRef }) => id === paymentId && providerRef)) {
      return ok({ state: deal });
    }
    const outcome = { status: 'cancelled' } as const;
    return ok(decideForSystem(deal, { type: 'cardUpdated', paymentId, outcome }, now));
  });
}
