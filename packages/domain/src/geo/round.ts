import { MINUTE } from '../time/calendar';
import type { Span } from '../time/window';
import type { Point } from './distance';
import { drivingMinutes } from './driving';

export interface Stop extends Point {
  window: Span;
}

/** Where and when a round begins. */
export interface Departure {
  from: Point;
  at: number;
}

/** Weighing, billing, paying and loading. */
const TIME_AT_A_STOP = 15 * MINUTE;
/** A missed window is worse than any detour. */
const COST_OF_A_MISS = 1e9;

/** A driving order that keeps as many windows as it can, then finishes early and drives little. */
export function planRound<S extends Stop>(stops: readonly S[], departure: Departure): S[] {
  let order = [...stops].sort((a, b) => a.window.endsAt - b.window.endsAt);
  let cost = costOf(order, departure);
  for (let before = Infinity; cost < before; ) {
    before = cost;
    for (const candidate of rearrangements(order)) {
      const candidateCost = costOf(candidate, departure);
      if (candidateCost < cost) [order, cost] = [candidate, candidateCost];
    }
  }
  return order;
}

/** Windows that only touch do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

function costOf(order: readonly Stop[], departure: Departure): number {
  let { from, at } = departure;
  let cost = 0;
  for (const stop of order) {
    const drive = drivingMinutes(from, stop) * MINUTE;
    const arrival = Math.max(at + drive, stop.window.startsAt);
    if (arrival > stop.window.endsAt) cost += COST_OF_A_MISS + arrival - stop.window.endsAt;
    cost += drive;
    [from, at] = [stop, arrival + TIME_AT_A_STOP];
  }
  return cost + at - departure.at;
}

/** Every order that moves one stop, or drives one stretch backwards. */
function* rearrangements<S>(order: readonly S[]): Generator<S[]> {
  for (let start = 0; start < order.length; start++) {
    for (let end = start + 2; end <= order.length; end++) {
      const stretch = order.slice(start, end);
      const withStretch = (stops: S[]) => [...order.slice(0, start), ...stops, ...order.slice(end)];
      yield withStretch([...stretch.slice(1), ...stretch.slice(0, 1)]);
      yield withStretch([...stretch.slice(-1), ...stretch.slice(0, -1)]);
      yield withStretch([...stretch].reverse());
    }
  }
}
