import { LIMITS } from '../../limits';
import { roundToStep } from '../../money/arithmetic';
import { ok, refuse } from '../../refusal';
import { priceBill } from '../bill-review';
import { amend, type Deal, type Steps, tell } from '../deal';
import type { Bill } from '../entities';

function sentBill(deal: Deal, billNumber: number): Bill | undefined {
  return deal.bills.find(({ number, status }) => number === billNumber && status === 'sent');
}

export const billingSteps: Steps<'sendBill' | 'confirmBill' | 'disputeBill'> = {
  sendBill(deal, { lines, scalePhotoId, billNumber }, { now, cashStep = 1 }) {
    const number = deal.bills.length + 1;
    if ((billNumber ?? number) !== number) return refuse('changed');
    const priced = priceBill(lines);
    if (priced.total > LIMITS.money) return refuse('amountTooLarge', undefined, 'lines');
    const cashTotal = roundToStep(priced.total, cashStep);
    const bill: Bill = {
      number,
      ...priced,
      cashTotal: cashTotal === priced.total ? undefined : cashTotal,
      scalePhotoId,
      status: 'sent',
      sentAt: now,
    };
    return ok({
      changes: { stage: 'billSent', bills: [...deal.bills, bill] },
      notices: tell(deal, 'seller', 'bill.sent'),
    });
  },

  confirmBill(deal, { billNumber, missingItemsGone }) {
    const bill = sentBill(deal, billNumber);
    if (!bill) return refuse('changed');
    const isDonation = bill.total === 0;
    return ok({
      changes: {
        stage: isDonation ? 'paid' : 'billConfirmed',
        bills: amend(deal.bills, bill, { status: 'confirmed', missingItemsGone }),
      },
      notices: tell(deal, 'buyer', isDonation ? 'payment.done' : 'bill.confirmed'),
    });
  },

  disputeBill(deal, { billNumber, reason, missingItemsGone }) {
    const bill = sentBill(deal, billNumber);
    if (!bill) return refuse('changed');
    return ok({
      changes: {
        stage: 'arrived',
        bills: amend(deal.bills, bill, {
          status: 'disputed',
          disputeReason: reason,
          missingItemsGone,
        }),
      },
      notices: tell(deal, 'buyer', 'bill.disputed'),
    });
  },
};
