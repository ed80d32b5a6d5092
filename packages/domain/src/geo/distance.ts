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

/** From `min` to `max` degrees. */
type Range = [min: number, max: number];

/** The fixed grid cell, about 300 m wide, that holds a point. */
function cellOf(point: Point): { lat: Range; lng: Range } {
  const lat = rangeAround(point.lat, 90, COARSE_STEP_DEGREES);
  const columns = Math.ceil((360 * Math.cos(middle(lat) * RADIANS)) / COARSE_STEP_DEGREES);
  return { lat, lng: rangeAround(point.lng, 180, 360 / columns) };
}

/** The centre of a point's cell. */
export function coarsePoint(point: Point): Point {
  const { lat, lng } = cellOf(point);
  return { lat: middle(lat), lng: middle(lng) };
}

/** From `from` to the nearest point of the cell that holds `point`. */
export function distanceToCellKm(from: Point, point: Point): number {
  const cell = cellOf(point);
  const turns = Math.round((from.lng - cell.lng[0]) / 360);
  const lng = clamp(from.lng - 360 * turns, cell.lng);
  // The shortest way to a meridian bends towards the pole.
  const nearestOnMeridian = Math.atan2(
    Math.tan(from.lat * RADIANS),
    Math.cos((lng - from.lng) * RADIANS),
  );
  return distanceKm(from, { lat: clamp(nearestOnMeridian / RADIANS, cell.lat), lng });
}

function rangeAround(degrees: number, bound: number, step: number): Range {
  const cell = Math.floor(Math.min(degrees + bound, 2 * bound - step / 2) / step);
  return [cell * step - bound, (cell + 1) * step - bound];
}

function middle([min, max]: Range): number {
  return Math.round(((min + max) / 2) * 1e5) / 1e5;
}

function clamp(value: number, [min, max]: Range): number {
  return Math.min(Math.max(value, min), max);
}
