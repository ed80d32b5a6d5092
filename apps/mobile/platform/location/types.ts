import type { Point } from '../types';

export const REPORT_EVERY_MS = 30_000;
export const FIX_TIMEOUT_MS = 15_000;

export interface Position extends Point {
  /** When the device was there, in milliseconds by its own clock. */
  at: number;
}

export type Located =
  { status: 'found'; point: Point } | { status: 'denied' } | { status: 'unavailable' };

/** A sleeping phone stays awake until the returned promise settles. */
export type PositionHandler = (position: Position) => void | Promise<void>;

/** What Android shows in its notification for as long as tracking runs. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export type TrackingStart = 'started' | 'denied' | 'unavailable';

export function pointOf(coords: { latitude: number; longitude: number }): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}
