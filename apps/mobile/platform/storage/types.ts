/** What a device offers: `set` throws when there is no room. */
export interface RawStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

export interface Store extends RawStore {
  /** False when there was no room: the value can then be read only until the app closes. */
  set(key: string, value: string): boolean;
}
