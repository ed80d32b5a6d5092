import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import pRetry from 'p-retry';
import { StoreUnavailableError } from '../store';

/** The app user that server functions act as. Capella's admin API cannot touch documents. */
export const SERVER_USER = 'junk-market-server';

const TIMEOUT_MS = 20_000;
export const RETRIES = { retries: 4, minTimeout: 25, factor: 3, randomize: true };

export interface Address {
  url: string;
  username?: string;
  password?: string;
}

export interface AppServicesConnection {
  url: string;
  password: string;
  admin: Address;
}

interface Call extends AxiosRequestConfig {
  /** Statuses, besides success, that are an answer and not a failure. */
  accept?: number[];
}

/** Both calls reject with `StoreUnavailableError`. */
export interface Gateway {
  send<T>(call: Call): Promise<AxiosResponse<T>>;
  /** For a call that does no harm when repeated. */
  sendWithRetries<T>(call: Call): Promise<AxiosResponse<T>>;
}

export function connect({ url, username, password = '' }: Address): Gateway {
  const http = axios.create({
    baseURL: url,
    auth: username ? { username, password } : undefined,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function send<T>({ accept = [], ...request }: Call): Promise<AxiosResponse<T>> {
    // The HTTP client's own error holds the credentials, so only its message is passed on.
    const response = await http.request(request).catch((error: Error) => {
      throw new StoreUnavailableError(`App Services cannot be reached: ${error.message}`);
    });
    if (response.status < 300 || accept.includes(response.status)) return response;
    const reason = response.data?.reason ?? response.statusText;
    const account = response.status === 401 ? ` Check the password of ${username}.` : '';
    throw new StoreUnavailableError(
      `App Services answered ${response.status}: ${reason}.${account}`,
    );
  }

  return { send, sendWithRetries: (call) => pRetry(() => send(call), RETRIES) };
}

export function pathOf(...segments: string[]): string {
  return segments.map((segment) => `/${encodeURIComponent(segment)}`).join('');
}
