import { ok } from '../../refusal';
import { unansweredBill } from '../bill-versions';
import { amend, type Deal, roleOf, type Step, type Steps, tell } from '../deal';
import type { Cancellation } from '../parts';
import { otherRole } from '../transitions';
import { rejectQuotes } from './quotes';

/** Tells everyone who has a stake in the request, but for the one who ended it. */
export function cancelDeal(deal: Deal, cancellation: Cancellation, by?: string): Step {
  const { quotes, notices } = rejectQuotes(deal.quotes, 'request.cancelled');
  return {
    changes: { stage: 'cancelled', cancellation, quotes },
    notices: [...tell(deal, 'both', 'request.cancelled'), ...notices].filter(
      ({ userId }) => userId !== by,
    ),
  };
}

export function expireDeal(deal: Deal): Step {
  const { quotes, notices } = rejectQuotes(deal.quotes, 'request.expired');
  return {
    changes: { stage: 'expired', quotes },
    notices: [...tell(deal, 'seller', 'request.expired'), ...notices],
  };
}

export function endInNoDeal(deal: Deal, by?: string): Step {
  const { reason, reasonCodes } = deal.noDeal ?? {};
  return cancelDeal(deal, { cause: 'noDeal', reason, reasonCodes }, by);
}

export const exitSteps: Steps<'cancel' | 'proposeNoDeal' | 'agreeNoDeal' | 'withdrawNoDeal'> = {
  cancel: (deal, { reason }, { actor }) =>
    ok(cancelDeal(deal, { cause: roleOf(deal, actor), reason: reason || undefined }, actor.id)),

  proposeNoDeal(deal, { reason, reasonCodes }, { actor, now }) {
    const by = roleOf(deal, actor);
    const answered = by === 'seller' && unansweredBill(deal.bills);
    return ok({
      changes: {
        noDeal: { by, reason: reason || undefined, reasonCodes, at: now },
        bills: answered ? amend(deal.bills, answered, { metNoDeal: true }) : deal.bills,
      },
      notices: tell(deal, otherRole(by), 'noDeal.proposed'),
    });
  },

  agreeNoDeal: (deal, _command, { actor }) => ok(endInNoDeal(deal, actor.id)),

  withdrawNoDeal: (deal, _command, { actor }) =>
    ok({
      changes: { noDeal: undefined },
      notices: tell(deal, otherRole(roleOf(deal, actor)), 'noDeal.withdrawn'),
    }),
};
