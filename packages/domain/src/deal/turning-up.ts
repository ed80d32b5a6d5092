// Whether a collector came. `docs/record.md` gives these rules in words.

import type { PersonCard } from '../person';
import { isAroundWindow } from '../time/window';
import type { DealAction } from './commands';
import type { Interruption, Progress } from './entities';

/** As much of a deal as this depends on. */
interface Visit extends Pick<Progress, 'window' | 'reachedAt' | 'interruptions'> {
  seller: PersonCard;
  settledInterruptions?: number;
  log: { type: string; by?: string }[];
}

const BILL_ANSWERS: readonly string[] = ['confirmBill', 'disputeBill'] satisfies DealAction[];
const NO_DEAL: readonly string[] = ['proposeNoDeal', 'agreeNoDeal'] satisfies DealAction[];

/** Once the seller has answered a bill, neither side can say that the other was not there. */
export function haveMet({ log }: Visit): boolean {
  return log.some(({ type }) => BILL_ANSWERS.includes(type));
}

/** What has gone wrong since the pickup time was last agreed. */
export function interruptionsOfWindow(deal: Visit): Interruption[] {
  return deal.interruptions.slice(deal.settledInterruptions);
}

/** The collector's own word is enough around the pickup time, unless the seller has contradicted it. */
export function isCredible(deal: Visit, at: number): boolean {
  const wasDenied = interruptionsOfWindow(deal).some(({ reason }) => reason === 'notHere');
  return !wasDenied && isAroundWindow(deal.window, at);
}

export function hasTurnedUp(deal: Visit): boolean {
  const { reachedAt, log, seller } = deal;
  if (reachedAt.arrived === undefined) return false;
  const sellerTookPart = log
    .slice(log.findLastIndex(({ type }) => type === 'arrive'))
    .some(({ type, by }) => by === seller.id && NO_DEAL.includes(type));
  return haveMet(deal) || sellerTookPart || isCredible(deal, reachedAt.arrived);
}
