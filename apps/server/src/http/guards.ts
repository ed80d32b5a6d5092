import type { IncomingHttpHeaders } from 'node:http';
import { LIMITS, refuse } from '@junk-market/domain';
import {
  APP_VERSION_HEADER,
  isOlder,
  OLDEST_APP,
  VERSION_PATTERN,
} from '@junk-market/domain/api/version';
import type { onRequestHookHandler, preValidationHookHandler } from 'fastify';
import { sendRefusal } from './answers';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADERS = [
  'forwarded',
  'via',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

export function isFromThisComputer(headers: IncomingHttpHeaders): boolean {
  return LOOPBACK_HOST.test(headers.host ?? '') && !PROXY_HEADERS.some((name) => name in headers);
}

/** In try-out mode anyone signs in as anyone, so only this computer may reach it. */
export const onlyThisComputer: onRequestHookHandler = ({ headers }, reply, done) => {
  if (isFromThisComputer(headers)) done();
  else sendRefusal(reply, refuse('tryOutIsLocal'));
};

const VERSION_HEADER_KEY = APP_VERSION_HEADER.toLowerCase();

/** A program that states no version is served. */
export const noOldApps: onRequestHookHandler = ({ headers }, reply, done) => {
  const version = headers[VERSION_HEADER_KEY]?.toString();
  if (version === undefined) done();
  else if (!VERSION_PATTERN.test(version))
    sendRefusal(reply, refuse('invalidField', { field: APP_VERSION_HEADER }, APP_VERSION_HEADER));
  else if (isOlder(version, OLDEST_APP)) sendRefusal(reply, refuse('appTooOld'));
  else done();
};

/** Whatever walks a body by recursion would otherwise run out of stack. */
export const noDeepBodies: preValidationHookHandler = ({ body }, reply, done) => {
  if (Buffer.isBuffer(body) || !isDeeperThan(LIMITS.bodyDepth, body)) done();
  else sendRefusal(reply, refuse('bodyTooDeep', { max: LIMITS.bodyDepth }));
};

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

/** A browser names the page behind each write. Phones and webhooks name none, and carry no ambient cookie. */
export function noCrossSiteWrites(publicUrl: string | undefined): onRequestHookHandler {
  return ({ method, headers: { origin, host } }, reply, done) => {
    const reads = method === 'GET' || method === 'HEAD';
    if (reads || origin === undefined || origin === (publicUrl ?? `http://${host}`)) done();
    else sendRefusal(reply, refuse('crossSite'));
  };
}
