import type { Decision } from '../decision';
import { LIMITS } from '../limits';
import { ok, type Refusal, type Result, refuse } from '../refusal';
import { apply } from './apply';
import type { DealAction, DealCommand, SystemCommand } from './commands';
import { nextDeadline } from './deadlines';
import {
  type Deal,
  type Facts,
  logEntry,
  partyOf,
  personIn,
  type Step,
  type Steps,
  situationOf,
} from './deal';
import { billingSteps } from './steps/billing';
import { exitSteps } from './steps/exits';
import { listingSteps } from './steps/listing';
import { paymentSteps } from './steps/payments';
import { pickupSteps } from './steps/pickup';
import { quoteSteps } from './steps/quotes';
import { socialSteps } from './steps/social';
import { systemStep } from './steps/system';
import { can, TRANSITIONS } from './transitions';

const STEPS: Steps<DealAction> = {
  ...listingSteps,
  ...quoteSteps,
  ...pickupSteps,
  ...billingSteps,
  ...paymentSteps,
  ...exitSteps,
  ...socialSteps,
};

/** A refusal, or the next deal with its events. A command that was already done changes nothing. */
export function decide(deal: Deal, command: DealCommand, facts: Facts): Result<Decision<Deal>> {
  const { type, commandId } = command;
  if (isDone(deal, facts.actor.id, commandId)) return ok({ state: deal });
  const current = passDeadlines(deal, facts.now);
  const step =
    refusalOf(current.state, type, facts.actor.id) ?? stepOf(current.state, command, facts);
  return step.ok ? ok(apply(current, step.value, logEntry(command, facts))) : step;
}

export function decideForSystem(deal: Deal, command: SystemCommand, now: number): Decision<Deal> {
  const current = passDeadlines(deal, now);
  const step = systemStep(current.state, command);
  return step ? apply(current, step, { type: command.type, at: now }) : current;
}

export function isDone(deal: Deal, userId: string, commandId: string): boolean {
  return deal.log.some((entry) => entry.commandId === commandId && entry.by === userId);
}

/** Whose account `decide` needs as `facts.counterpart`, if anyone's. */
export function counterpartOf(
  deal: Deal,
  command: DealCommand,
  actorId: string,
): string | undefined {
  switch (command.type) {
    case 'accept':
      return deal.quotes.find(({ id }) => id === command.quoteId)?.buyer.id;
    case 'quote':
    case 'markPaid':
    case 'rate':
    case 'sendMessage':
      return deal.seller.id === actorId ? personIn(deal, 'buyer')?.id : deal.seller.id;
    default:
      return undefined;
  }
}

// Each passes at its own time, so the result is the same however late the worker is.
export function passDeadlines(deal: Deal, now: number): Decision<Deal> {
  let decision: Decision<Deal> = { state: deal };
  for (let due = nextDeadline(deal); due && due.at <= now; due = nextDeadline(decision.state)) {
    decision = apply(decision, due.fire(), { type: due.name, at: due.at });
  }
  return decision;
}

function stepOf<A extends DealAction>(
  deal: Deal,
  command: DealCommand<A>,
  facts: Facts,
): Result<Step> {
  return STEPS[command.type](deal, command, facts);
}

function refusalOf(deal: Deal, action: DealAction, userId: string): Refusal | undefined {
  const party = partyOf(deal, userId);
  if (action === 'quote' && party === 'seller') return refuse('ownRequest');
  if (!TRANSITIONS[action][party]) {
    // The winner may still be editing or withdrawing their quote as it is accepted.
    return refuse(party === 'buyer' && TRANSITIONS[action].bidder ? 'changed' : 'notAllowed');
  }
  if (action === 'rate' && deal.ratings.some(({ by }) => by === party))
    return refuse('alreadyRated');
  if (deal.archived || !can(situationOf(deal), party, action)) return refuse('changed');

  // The chat has a limit of its own.
  if (action === 'sendMessage') return undefined;
  const max = LIMITS.repeatsPerPerson;
  const repeats = deal.log.filter(({ type, by }) => type === action && by === userId).length;
  return repeats >= max ? refuse('repeatedTooOften', { max }) : undefined;
}
