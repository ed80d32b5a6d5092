export interface Point {
  lat: number;
  lng: number;
}

/** `undetermined` can still be asked for; `denied` can be changed only in Settings. */
export type Permission = 'granted' | 'undetermined' | 'denied';

export type Unsubscribe = () => void;
