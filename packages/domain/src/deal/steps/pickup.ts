import { ok, refuse } from '../../refusal';
import { nextPartId, roleOf, type Steps, tell } from '../deal';
import { otherRole } from '../transitions';
import { checkedWindow } from './listing';

export const pickupSteps: Steps<
  'proposeTime' | 'answerTime' | 'startTravel' | 'turnBack' | 'arrive'
> = {
  proposeTime(deal, command, facts) {
    const window = checkedWindow(command.window, deal.place, facts);
    if (!window.ok) return window;
    const by = roleOf(deal, facts.actor);
    return ok({
      changes: { timeProposal: { id: nextPartId(deal), by, window: window.value } },
      notices: tell(deal, otherRole(by), 'time.proposed'),
    });
  },

  answerTime(deal, { proposalId, agree }) {
    const proposal = deal.timeProposal;
    if (proposal?.id !== proposalId) return refuse('changed');
    return ok({
      changes: {
        timeProposal: undefined,
        ...(agree && { window: proposal.window, turnedBack: undefined }),
      },
      notices: tell(deal, proposal.by, agree ? 'time.agreed' : 'time.declined'),
    });
  },

  startTravel: (deal) =>
    ok({ changes: { stage: 'travelling' }, notices: tell(deal, 'seller', 'job.travelling') }),

  turnBack: (deal, { reason }, { now }) =>
    ok({
      changes: {
        stage: 'accepted',
        turnedBack: reason,
        interruptions: [...deal.interruptions, { reason, at: now }],
      },
      notices: tell(deal, 'seller', `job.${reason}`),
    }),

  arrive: (deal) =>
    ok({ changes: { stage: 'arrived' }, notices: tell(deal, 'seller', 'job.arrived') }),
};
