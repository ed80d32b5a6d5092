import { MINUTE } from '../time/calendar';
import { distanceKm, type Point } from './distance';
import { drivingMinutes } from './driving';

/** Four missed pings in a row, which is also when a queued one is dropped. */
const FRESH_FOR = 2 * MINUTE;
const NEARLY_THERE_KM = 0.15;

export type Sighting =
  | { kind: 'approaching'; distanceKm: number; etaMinutes: number }
  | { kind: 'nearlyThere' }
  /** A position this old says nothing of when they will come. */
  | { kind: 'lost' };

/** What a travelling buyer's latest ping tells the seller. */
export function sightingOf(ping: Point & { at: number }, pickup: Point, now: number): Sighting {
  if (now - ping.at > FRESH_FOR) return { kind: 'lost' };
  const away = distanceKm(ping, pickup);
  if (away < NEARLY_THERE_KM) return { kind: 'nearlyThere' };
  const etaMinutes = Math.ceil(drivingMinutes(ping, pickup));
  return { kind: 'approaching', distanceKm: away, etaMinutes };
}
