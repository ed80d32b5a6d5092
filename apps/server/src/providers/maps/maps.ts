import type { Point } from '@junk-market/domain';
import type { Finding } from '../service';

export interface Place {
  text: string;
  point: Point;
}

/** `find` turns its text and key into a place. */
export interface Suggestion {
  text: string;
  key: string;
}

export interface PlaceQuery {
  text: string;
  /** From the suggestion that was picked. */
  key?: string;
  /** Places near it rank first. */
  near?: Point;
  /** Without one, places have their local names. */
  language?: string;
}

export const SUGGESTION_COUNT = 5;

export interface Geocoder {
  /** For showing while someone types; not to be kept. */
  suggest(query: PlaceQuery): Promise<Suggestion[]>;
  find(query: PlaceQuery): Promise<Place | undefined>;
  addressAt(point: Point, language: string | undefined): Promise<string | undefined>;
  check(): Promise<Finding>;
}

export interface Basemap {
  /** Shown on the map, beside the credits of the style's own sources. */
  attribution: string;
  /** A MapLibre style that works as it is on phones and in the browser. */
  style(): Promise<object>;
}

export interface Maps {
  geocoder: Geocoder;
  basemap: Basemap;
}
