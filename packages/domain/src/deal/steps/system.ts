import type { SystemCommand } from '../commands';
import { amend, confirmedBill, type Deal, partyOf, type Step, tell } from '../deal';
import type { Mark } from '../parts';
import { withholdComment } from '../ratings';
import { ENDED, LIVE, OPEN } from '../stages';
import { marksOf } from '../tally';
import { cancelDeal } from './exits';
import { forget } from './forget';
import { isRefundable, recordCardOutcome } from './payments';
import { withdrawQuoteOf } from './quotes';

type PaymentCommand = Extract<SystemCommand, { paymentId: string }>;

/** Undefined when there is nothing to do. */
export function systemStep(deal: Deal, command: SystemCommand): Step | undefined {
  switch (command.type) {
    case 'checkDeadlines':
      return undefined;
    case 'buyersTold':
      return deal.buyersTold === command.count
        ? undefined
        : { changes: { buyersTold: command.count } };
    case 'close':
      return [...OPEN, ...LIVE].includes(deal.stage)
        ? cancelDeal(deal, { cause: 'operator' })
        : undefined;
    case 'strikeMark':
      return strikeMark(deal, command.mark);
    case 'removeComment':
      return withholdComment(deal, command.by);
    case 'removeParty':
      return removeParty(deal, command.userId);
    case 'separate':
      return separate(deal, command.blockerId, command.blockedId);
    case 'forget':
      return forget(deal, command.userId);
    default:
      return paymentStep(deal, command);
  }
}

function paymentStep(deal: Deal, command: PaymentCommand): Step | undefined {
  const payment = deal.payments.find(
    ({ id, method }) => id === command.paymentId && method === 'card',
  );
  if (!payment) return undefined;
  const change = (changes: Partial<typeof payment>): Step => ({
    changes: { payments: amend(deal.payments, payment, changes) },
  });
  switch (command.type) {
    case 'cardIntentCreated':
      return payment.providerRef ? undefined : change({ providerRef: command.providerRef });
    case 'cardUpdated':
      return recordCardOutcome(deal, payment, command.outcome);
    case 'refund':
      return isRefundable(payment) ? change({ refund: 'owed' }) : undefined;
    case 'refunded':
      if (payment.refund !== 'owed') return undefined;
      return { ...change({ refund: 'done' }), notices: tell(deal, 'both', 'payment.refunded') };
  }
}

function removeParty(deal: Deal, userId: string): Step | undefined {
  if (ENDED.includes(deal.stage) || deal.lockedOut.includes(userId)) return undefined;
  if (partyOf(deal, userId) === 'bidder') return withdrawQuoteOf(deal, userId);
  if (confirmedBill(deal)) return { changes: { lockedOut: [...deal.lockedOut, userId] } };
  return cancelDeal(deal, { cause: 'partyLeft' }, userId);
}

function separate(deal: Deal, blockerId: string, blockedId: string): Step | undefined {
  const sellerBlocked = blockerId === deal.seller.id;
  if ((!sellerBlocked && blockedId !== deal.seller.id) || ENDED.includes(deal.stage))
    return undefined;
  const collectorId = sellerBlocked ? blockedId : blockerId;
  if (partyOf(deal, collectorId) === 'bidder') return withdrawQuoteOf(deal, collectorId);
  if (confirmedBill(deal)) return withholdComment(deal, sellerBlocked ? 'buyer' : 'seller');
  // A collector who blocks drops the job as surely as one who cancels it.
  return cancelDeal(deal, { cause: sellerBlocked ? 'partyLeft' : 'buyer' });
}

function strikeMark(deal: Deal, mark: Mark): Step | undefined {
  const stands = marksOf(deal).some((each) => each.mark === mark && !each.struck);
  return stands ? { changes: { struckMarks: [...(deal.struckMarks ?? []), mark] } } : undefined;
}
