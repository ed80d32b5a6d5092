import { createHash } from 'node:crypto';
import { type Browser, DAY, HOUR } from '@junk-market/domain';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { encrypt, getVapidHeaders, type VapidKeys } from 'web-push';
import { atMost } from '../../at-most';
import { CALL_TIMEOUT_MS, ServiceError } from '../service';
import { isPushEndpoint } from './endpoints';
import type { PushMessage } from './push';

const ENCODING = 'aes128gcm';
/** For each message, so that one for thousands holds up neither a command nor another push. */
const CALLS_AT_ONCE = 16;
/** How long a push service keeps a push for a device that is off. */
const TTL_SECONDS = DAY / 1000;

export interface Delivery<B extends Browser> {
  /** The subscriptions that have ended. */
  gone: B[];
  /** The first failure, if any browser's push must be tried again. */
  failure?: ServiceError;
}

export interface WebPush {
  publicKey: string;
  accepts(endpoint: string): boolean;
  /** Sending a message again skips the browsers that this server has already reached with it. */
  send<B extends Browser>(message: PushMessage, browsers: B[]): Promise<Delivery<B>>;
}

interface Options {
  keys: VapidKeys;
  /** Where people reach this server. */
  origin: string;
  standInUrl?: string;
}

/** The most that a Topic header may hold is 32 of these characters. */
function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 32);
}

/** A newer push of one event and request replaces an older one, on its way and on the screen. */
function topicOf({ data }: PushMessage): string {
  return digest(`${data.type} ${data.requestId}`);
}

/** Undefined if the browser's key is not a point of the curve. */
function encrypted(message: PushMessage, { keys }: Browser): Uint8Array<ArrayBuffer> | undefined {
  const { id, title, body, icon, data } = message;
  const payload = JSON.stringify({
    id: digest(id),
    tag: topicOf(message),
    title,
    body,
    icon,
    data,
  });
  try {
    return new Uint8Array(encrypt(keys.p256dh, keys.auth, payload, ENCODING).cipherText);
  } catch {
    return undefined;
  }
}

export function openWebPush({ keys, origin, standInUrl }: Options): WebPush {
  const accepts = (endpoint: string) => isPushEndpoint(endpoint, standInUrl);
  // A push service wants a contact, by HTTPS or mail, and try-out mode has neither.
  const contact = origin.startsWith('https:') ? origin : 'mailto:try-out@example.org';
  // Apple asks that a token be renewed at most once an hour. Each lasts twelve.
  const authorizations = new LRUCache<string, string>({
    max: 100,
    ttl: 2 * HOUR,
    memoMethod: (service) =>
      getVapidHeaders(service, contact, keys.publicKey, keys.privateKey, ENCODING).Authorization,
  });
  const reached = new LRUCache<string, true>(atMost(50_000));

  async function post(
    message: PushMessage,
    browser: Browser,
  ): Promise<'sent' | 'gone' | ServiceError> {
    const body = accepts(browser.token) && encrypted(message, browser);
    if (!body) return 'gone';
    const service = new URL(browser.token).origin;
    const response = await fetch(browser.token, {
      method: 'POST',
      headers: {
        authorization: authorizations.memo(service),
        'content-type': 'application/octet-stream',
        'content-encoding': ENCODING,
        ttl: String(TTL_SECONDS),
        urgency: message.urgent ? 'high' : 'normal',
        topic: topicOf(message),
      },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    }).catch(() => undefined);
    if (!response) return new ServiceError('Web Push', `no answer from ${service}`);
    await response.body?.cancel().catch(() => undefined);
    if (response.ok) return 'sent';
    const { status } = response;
    return status === 404 || status === 410
      ? 'gone'
      : new ServiceError('Web Push', `HTTP ${status} from ${service}`);
  }

  async function send<B extends Browser>(
    message: PushMessage,
    browsers: B[],
  ): Promise<Delivery<B>> {
    const delivery: Delivery<B> = { gone: [] };
    const limit = pLimit(CALLS_AT_ONCE);
    const deliver = async (browser: B) => {
      const key = digest(`${message.id} ${browser.token}`);
      if (reached.has(key)) return;
      const outcome = await post(message, browser);
      if (outcome === 'sent') reached.set(key, true);
      else if (outcome === 'gone') delivery.gone.push(browser);
      else delivery.failure ??= outcome;
    };
    await Promise.all(browsers.map((browser) => limit(deliver, browser)));
    return delivery;
  }

  return { publicKey: keys.publicKey, accepts, send };
}
