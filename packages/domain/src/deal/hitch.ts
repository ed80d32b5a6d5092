import { DAY, HOUR } from '../time/calendar';
import type { PickupWindow } from '../time/window';
import type { Progress } from './entities';
import { AT_THE_DOOR, MONEY_OWED, type Stage } from './stages';

/** How long each timer waits. The server fires them, and the app says when they will. */
export const WAITS = {
  /** From the window's end. */
  noShow: DAY,
  noDeal: HOUR,
  /** From arrival. */
  stuck: 2 * DAY,
  unresolved: 14 * DAY,
} as const;

export const BEFORE_ARRIVAL: readonly Stage[] = ['accepted', 'travelling'];
export const AFTER_ARRIVAL: readonly Stage[] = [...AT_THE_DOOR, ...MONEY_OWED];

export type Hitch =
  { kind: 'cantCome' | 'nobodyHome' } | { kind: 'overdue' | 'stuck'; cancelledAt: number };

/** What is holding up a live job, if anything. `listed` is the window that it was quoted for. */
export function hitchOf(progress: Progress, listed: PickupWindow, now: number): Hitch | undefined {
  const { stage, window, interruptions, reachedAt } = progress;
  const { arrived = now } = reachedAt;
  if (AFTER_ARRIVAL.includes(stage) && now >= arrived + WAITS.stuck) {
    return { kind: 'stuck', cancelledAt: arrived + WAITS.unresolved };
  }
  if (BEFORE_ARRIVAL.includes(stage) && now >= window.endsAt) {
    return { kind: 'overdue', cancelledAt: window.endsAt + WAITS.noShow };
  }
  const last = interruptions[interruptions.length - 1];
  if (stage !== 'accepted' || !last) return undefined;
  const movedSince = window.startsAt !== listed.startsAt && window.startsAt > last.at;
  return movedSince ? undefined : { kind: last.reason };
}
