import type { AxiosRequestConfig } from 'axios';

export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): unknown;
  remove(key: string): unknown;
  keys(): string[];
  clear(): unknown;
}

export interface Clock {
  now(): number;
  /** Resolves after `ms`, or as soon as `signal` aborts. */
  sleep(ms: number, signal: AbortSignal): Promise<void>;
}

/** What the client needs of the device that it runs on. */
export interface Environment {
  serverUrl: string;
  appVersion: string;
  /** A browser keeps the session cookie itself, and reaches the database through the server. */
  isBrowser: boolean;
  deviceStore: KeyValueStore;
  accountStore(userId: string): KeyValueStore;
  /** The photos that wait on the device for their upload. */
  photos: {
    read(userId: string, photoId: string): Promise<unknown>;
    discard(userId: string, photoId: string): Promise<void>;
  };
  newId(): string;
  clock?: Clock;
  /** Replaces the network. */
  adapter?: AxiosRequestConfig['adapter'];
}

const systemClock: Clock = {
  now: () => Date.now(),
  sleep: (ms, signal) =>
    new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        signal.removeEventListener('abort', wake);
        resolve();
      };
      const timer = setTimeout(wake, signal.aborted ? 0 : ms);
      signal.addEventListener('abort', wake);
    }),
};

export function clockOf(environment: Environment): Clock {
  return environment.clock ?? systemClock;
}
