import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

/** How long any one call to an outside service may take. */
export const CALL_TIMEOUT_MS = 8000;

/** An outside service failed or refused. The message holds no key, address or position. */
export class ServiceError extends Error {
  constructor(
    readonly service: string,
    readonly reason: string,
  ) {
    super(`${service}: ${reason}`);
  }
}

/** For `catch`, where the work can go on without the service. */
export function logged(log: FastifyBaseLogger): (error: unknown) => undefined {
  return (error) => {
    if (!(error instanceof ServiceError)) throw error;
    log.warn(error.message);
  };
}

/** One line of `doctor`'s report. A failed one says what to fix. */
export interface Finding {
  ok: boolean;
  message: string;
}

export function passed(message: string): Finding {
  return { ok: true, message };
}

export function failed(message: string): Finding {
  return { ok: false, message };
}

/** A base URL, without its trailing slash. */
export const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));

/** Outside origins that the web app must be allowed to reach, by policy directive. */
export type PolicySources = Partial<
  Record<'scriptSrc' | 'styleSrc' | 'frameSrc' | 'connectSrc' | 'imgSrc', string[]>
>;

/** Reads a JSON answer from a service that has no SDK. */
export async function fetchJson<T>(service: string, url: URL, schema: z.ZodType<T>): Promise<T> {
  const response = await fetch(url, {
    headers: { 'user-agent': 'junk-market' },
    signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
  }).catch(() => {
    throw new ServiceError(service, `no answer from ${url.origin}`);
  });
  if (!response.ok) throw new ServiceError(service, `HTTP ${response.status} from ${url.origin}`);
  const answer = schema.safeParse(await response.json().catch(() => undefined));
  if (!answer.success) throw new ServiceError(service, `an unexpected answer from ${url.origin}`);
  return answer.data;
}
