import { canDealWith, hasBlocked } from '../../account/account';
import { ok, refuse } from '../../refusal';
import { roleOf, type Steps, tell } from '../deal';
import type { Rating } from '../entities';
import { otherRole } from '../transitions';

export const socialSteps: Steps<'rate' | 'sendMessage'> = {
  rate(deal, { stars, comment }, { actor, counterpart, now }) {
    const by = roleOf(deal, actor);
    const rating: Rating = { by, stars, comment: comment || undefined, createdAt: now };
    // The stars still count, or blocking would be a way to escape a bad rating.
    const withheld = comment && counterpart && hasBlocked(counterpart, actor.id);
    const ratings = [...deal.ratings, withheld ? { ...rating, withheld } : rating];
    if (deal.stage === 'completed' || ratings.length < 2) return ok({ changes: { ratings } });
    return ok({
      changes: { ratings, stage: 'completed' },
      notices: tell(deal, otherRole(by), 'job.completed'),
    });
  },

  // The message itself goes to the request's chat, in `decideMessage`.
  sendMessage: (_deal, _command, { actor, counterpart }) =>
    canDealWith(actor, counterpart) ? ok({ changes: {} }) : refuse('unreachablePerson'),
};
