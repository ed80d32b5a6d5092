// Who is near a request. Nothing here depends on where in its coarse cell a pickup lies, and nothing
// that a seller sees depends on where in its cell a collector lives.
import { COARSE_ERROR_KM, coarsePoint, distanceKm, distanceToCellKm, type Point } from './distance';

export interface Area {
  home: Point;
  radiusKm: number;
}

/** Decides the feed, the inbox, the push and who may quote. */
export function isInArea({ home, radiusKm }: Area, pickup: Point): boolean {
  return distanceToCellKm(home, pickup) <= radiusKm;
}

/** Between coarse points, to the nearest 0.5 km. */
export function coarseDistanceKm(from: Point, to: Point): number {
  return Math.round(distanceKm(coarsePoint(from), coarsePoint(to)) * 2) / 2;
}

/** Never beyond the collector's radius, unless they are invited and so may live anywhere. */
export function shownDistanceKm({ home, radiusKm }: Area, pickup: Point, invited = false): number {
  const distance = coarseDistanceKm(home, pickup);
  return invited ? distance : Math.min(distance, radiusKm);
}

/** Counted from coarse homes, or a seller could find a lone collector's by moving her pin. */
export function shownBuyerCount(areas: readonly Area[], pickup: Point): number {
  const isCounted = ({ home, radiusKm }: Area) =>
    isInArea({ home: coarsePoint(home), radiusKm }, pickup);
  return areas.filter(isCounted).length;
}

/** True if the request would be in the area from some point of the home's cell, and a little beyond. */
export function mayBeInArea({ home, radiusKm }: Area, pickup: Point): boolean {
  return isInArea({ home: coarsePoint(home), radiusKm: radiusKm + COARSE_ERROR_KM }, pickup);
}

/** A circle that holds the coarse point of every request in the area, wherever in its cell home is. */
export function circleAround({ home, radiusKm }: Area): { centre: Point; radiusKm: number } {
  return { centre: coarsePoint(home), radiusKm: radiusKm + 2 * COARSE_ERROR_KM };
}
