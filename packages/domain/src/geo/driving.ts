import { distanceKm, type Point } from './distance';

/** Streets are longer than the straight line by about this much. */
const DETOUR = 1.3;
/** A loaded cart or small truck in town. */
const SPEED_KMH = 20;

/** An estimate that needs no routing service. */
export function drivingMinutes(from: Point, to: Point): number {
  return ((distanceKm(from, to) * DETOUR) / SPEED_KMH) * 60;
}
