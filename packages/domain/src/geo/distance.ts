export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
/** About 300 m. It divides 180 evenly, so no cell crosses a pole. */
const COARSE_STEP_DEGREES = 180 / 66_720;

/** The farthest that a point lies from its coarse point, with room for the cells at the poles. */
export const COARSE_ERROR_KM = 0.3;

/** Haversine. */
export function distanceKm(a: Point, b: Point): number {
  const h =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The centre of the fixed grid cell, about 300 m wide, that holds a point. */
export function coarsePoint(point: Point): Point {
  const lat = cellCentre(point.lat, 90, COARSE_STEP_DEGREES);
  const columns = Math.ceil((360 * Math.cos(lat * RADIANS)) / COARSE_STEP_DEGREES);
  return { lat, lng: cellCentre(point.lng, 180, 360 / columns) };
}

/** Between coarse points and to the nearest 0.5 km, so that it cannot locate a home. */
export function shownDistanceKm(a: Point, b: Point): number {
  return Math.round(distanceKm(coarsePoint(a), coarsePoint(b)) * 2) / 2;
}

function cellCentre(degrees: number, bound: number, step: number): number {
  const cell = Math.floor(Math.min(degrees + bound, 2 * bound - step / 2) / step);
  return Math.round(((cell + 0.5) * step - bound) * 1e5) / 1e5;
}
