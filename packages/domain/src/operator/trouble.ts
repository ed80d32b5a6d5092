import { isStuck } from '../deal/deadlines';
import { confirmedBill, type Deal } from '../deal/deal';
import { LIVE } from '../deal/stages';
import type { Trouble } from './records';

/** Why a deal waits in the operator's queue, if it does. */
export function troubleOf(deal: Deal): Trouble | undefined {
  const { stage, payments, bills, archived, cancellation } = deal;
  if (payments.some(({ failure, refund }) => failure === 'wrongAmount' && !refund)) {
    return 'wrongAmount';
  }
  if (stage === 'unacknowledged') return archived ? undefined : 'unacknowledged';
  const last = payments.at(-1);
  if (stage === 'cancelled') {
    const seenTo = archived || cancellation?.cause === 'operator' || last?.byOperator;
    return confirmedBill(deal) && !seenTo ? 'unpaid' : undefined;
  }
  if (!LIVE.includes(stage)) return undefined;
  if (last?.failure === 'notReceived' && !last.byOperator) return 'notReceived';
  if (bills.at(-1)?.status === 'disputed') return 'disputed';
  if (stage === 'billConfirmed' && bills.at(-1)?.status === 'declined') return 'correctionDeclined';
  return isStuck(deal) ? 'stuck' : undefined;
}
