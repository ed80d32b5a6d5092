import type { Role } from '../fields';
import { EMPTY_TALLY, type Tally } from '../person';
import { keepsQuote } from './bill-review';
import { acceptedQuote, confirmedBill, type Deal } from './deal';

/** What a deal adds to one party's record. It counts once it has ended. */
export function tallyOf(deal: Deal, role: Role): Tally {
  if (deal.stage !== 'completed' && deal.stage !== 'cancelled') return EMPTY_TALLY;
  const done = deal.stage === 'completed';
  const rating = deal.ratings.find(({ by }) => by !== role);
  const tally = {
    ...EMPTY_TALLY,
    jobsDone: Number(done),
    ratingCount: Number(!!rating),
    ratingSum: rating?.stars ?? 0,
  };
  const quote = acceptedQuote(deal);
  if (role === 'seller' || !quote) return tally;

  const came = deal.reachedAt.arrived !== undefined;
  const bill = done ? confirmedBill(deal) : undefined;
  return {
    ...tally,
    pickupsDue: Number(came || buyerStayedAway(deal)),
    pickupsMade: Number(came),
    billsPaid: Number(!!bill),
    billsAsQuoted: Number(!!bill && keepsQuote(bill, deal.items, quote)),
  };
}

function buyerStayedAway({ cancellation, interruptions, reachedAt, window }: Deal): boolean {
  const lastReport = interruptions.at(-1)?.reason;
  if (lastReport === 'nobodyHome') return false;
  if (cancellation?.cause !== 'seller')
    return cancellation?.cause === 'buyer' || cancellation?.cause === 'noShow';
  // A seller who gives up waiting does not clear the buyer's record.
  return lastReport === 'cantCome' || (reachedAt.cancelled ?? 0) > window.endsAt;
}
