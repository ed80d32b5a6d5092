import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Environment } from './environment';

export const TIMEOUT_MS = 10_000;
/** For a photo or an export on a slow connection, or a query over a year of sales. */
export const LONG_TIMEOUT_MS = 120_000;

/** Any answer, whatever its status; undefined if none came. */
export type Reply = AxiosResponse<unknown> | undefined;

export function request(environment: Environment, config: AxiosRequestConfig): Promise<Reply> {
  return axios
    .request<unknown>({
      baseURL: environment.serverUrl,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      // A phone's own cookie jar would carry one account's session into the next.
      withCredentials: environment.isBrowser,
      ...(environment.adapter && { adapter: environment.adapter }),
      ...config,
      // The default `Accept` header of axios would only add bytes to every poll and ping.
      headers: { Accept: '*/*', ...config.headers },
    })
    .catch((error: unknown) => {
      if (axios.isAxiosError(error)) return undefined;
      throw error;
    });
}

/** Doubles from half a second to half a minute, with jitter so that phones do not retry together. */
export function backoffMs(failures: number): number {
  return Math.min(500 * 2 ** failures, 30_000) * (0.5 + Math.random() / 2);
}
