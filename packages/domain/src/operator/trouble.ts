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
  if (stage === 'cancelled') {
    const seenTo = archived || cancellation?.cause === 'operator';
    return confirmedBill(deal) && !seenTo ? 'unpaid' : undefined;
  }
  if (!LIVE.includes(stage)) return undefined;
  if (payments.at(-1)?.failure === 'notReceived') return 'notReceived';
  if (bills.at(-1)?.status === 'disputed') return 'disputed';
  return isStuck(deal) ? 'stuck' : undefined;
}
