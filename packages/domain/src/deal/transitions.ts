import type { Role } from '../fields';
import type { DealAction } from './commands';
import type { Progress } from './entities';
import { AT_THE_DOOR, LIVE, MONEY_OWED, OPEN, SOLD, type Stage } from './stages';

/** `buyer` is the one whose quote was accepted; a `bidder` is any other collector. */
export type Party = Role | 'bidder';

/** As much of a request as the table looks at. A Request document is one. */
export interface Situation extends Pick<Progress, 'stage' | 'timeProposal' | 'noDeal'> {
  ratedBy?: Role[];
  /** The buyer says that they paid in cash or by transfer, and the seller has not answered. */
  awaitsReceipt?: boolean;
}

type Rule = { [P in Party]?: readonly Stage[] } & {
  onlyIf?: (situation: Situation, party: Party) => boolean;
};

const both = (stages: readonly Stage[]): Rule => ({ seller: stages, buyer: stages });

/** Who may do what in which stage. The server enforces it, and the app draws its buttons from it. */
export const TRANSITIONS: Record<DealAction, Rule> = {
  edit: { seller: ['open'] },
  quote: { bidder: OPEN },
  withdrawQuote: { bidder: ['quoted'] },
  accept: { seller: ['quoted'] },
  cancel: { seller: [...OPEN, 'accepted', 'travelling'], buyer: ['accepted'] },
  proposeTime: both(['accepted']),
  answerTime: {
    ...both(['accepted']),
    onlyIf: ({ timeProposal }, me) => isTheirs(timeProposal, me),
  },
  startTravel: { buyer: ['accepted'] },
  turnBack: { buyer: ['travelling'] },
  arrive: { buyer: ['travelling'] },
  sendBill: { buyer: ['arrived'] },
  confirmBill: { seller: ['billSent'] },
  disputeBill: { seller: ['billSent'] },
  proposeNoDeal: { ...both(AT_THE_DOOR), onlyIf: ({ noDeal }) => !noDeal },
  agreeNoDeal: { ...both(AT_THE_DOOR), onlyIf: ({ noDeal }, me) => isTheirs(noDeal, me) },
  withdrawNoDeal: { ...both(AT_THE_DOOR), onlyIf: ({ noDeal }, me) => noDeal?.by === me },
  startCardPayment: { buyer: ['billConfirmed'] },
  markPaid: { buyer: ['billConfirmed'] },
  // A card can succeed while a cash claim is open. Confirming the cash then refunds the card.
  answerPayment: {
    seller: [...MONEY_OWED, 'paid'],
    onlyIf: ({ awaitsReceipt }) => !!awaitsReceipt,
  },
  rate: { ...both(SOLD), onlyIf: ({ ratedBy }, me) => !ratedBy?.some((role) => role === me) },
  sendMessage: both([...LIVE, 'paid']),
};

/** All that someone whose account is being deleted may still do. */
export const SETTLING_ACTIONS: readonly string[] = [
  'startCardPayment',
  'markPaid',
  'answerPayment',
] satisfies DealAction[];

export function can(situation: Situation, party: Party, action: DealAction): boolean {
  const rule = TRANSITIONS[action];
  return !!rule[party]?.includes(situation.stage) && (rule.onlyIf?.(situation, party) ?? true);
}

export function otherRole(role: Role): Role {
  return role === 'seller' ? 'buyer' : 'seller';
}

function isTheirs(proposal: { by: Role } | undefined, me: Party): boolean {
  return proposal !== undefined && proposal.by !== me;
}
