// Who may write a document, and who then receives it. The embedded database calls `route`, and
// App Services runs it compiled to ES5, so this file and its imports use ES5's built-ins only.
import { channel } from './channels';

/** The role of the database user that server functions sign in as. */
export const SERVER_ROLE = 'server';

const PING_LIFETIME_SECONDS = 6 * 60 * 60;
/** Over eight hours on the road. The seller's phone downloads each one. */
export const MOST_PINGS_PER_JOB = 1000;

export interface Grant {
  userId: string;
  channels: string[];
}

/** The fields by which a server function addresses a document. */
export interface Routed {
  audience: string[];
  grants?: Grant[];
  expiresAt?: number;
}

export type RawDocument = Partial<Routed> & { _id: string; [field: string]: unknown };

/** The calls that Sync Gateway gives a sync function. The `require…` calls and `forbid` throw. */
export interface SyncApi {
  channel(channels: string[]): void;
  access(userId: string, channels: string[]): void;
  /** Seconds from now if under 30 days, otherwise Unix time in seconds. */
  expiry(seconds: number): void;
  requireUser(userId: string): void;
  requireAccess(channelName: string): void;
  forbid(reason: string): never;
  isServer(): boolean;
}

export function route(doc: RawDocument, oldDoc: RawDocument | null, api: SyncApi): void {
  if (!api.isServer()) checkPersonalWrite(doc, oldDoc, api);
  if (doc._deleted) return;
  if (doc.type === 'locationPing') {
    api.channel([channel.request(String(doc.requestId))]);
    api.expiry(PING_LIFETIME_SECONDS);
    return;
  }
  api.channel(doc.audience ?? []);
  doc.grants?.forEach((grant) => {
    api.access(grant.userId, grant.channels);
  });
  if (doc.expiresAt) api.expiry(Math.ceil(doc.expiresAt / 1000));
}

function checkPersonalWrite(doc: RawDocument, oldDoc: RawDocument | null, api: SyncApi): void {
  if (doc._deleted) api.forbid('documents are deleted by server functions');
  else if (doc.type === 'locationPing') checkPing(doc, api);
  else if (oldDoc?.type === 'notification') checkReadMark(doc, oldDoc, api);
  else api.forbid('only location pings and read marks are written directly');
}

const PING_FIELDS = ['type', 'requestId', 'buyerId', 'lat', 'lng', 'at'];

function checkPing(doc: RawDocument, api: SyncApi): void {
  const { requestId, buyerId } = doc;
  const name = doc._id.slice('ping:'.length);
  const wellFormed =
    typeof requestId === 'string' &&
    typeof buyerId === 'string' &&
    doc._id === `ping:${name}` &&
    name.split('.')[0] === requestId &&
    isWithin(doc.lat, 90) &&
    isWithin(doc.lng, 180) &&
    isWithin(doc.at, 1e14) &&
    bodyFields(doc).every((field) => PING_FIELDS.indexOf(field) >= 0);
  if (!wellFormed) api.forbid('malformed location ping');
  api.requireUser(buyerId);
  api.requireAccess(channel.travel(name));
  // A revision starts with its number.
  if (parseInt(String(doc._rev), 10) > MOST_PINGS_PER_JOB) api.forbid('too many location pings');
}

function checkReadMark(doc: RawDocument, oldDoc: RawDocument, api: SyncApi): void {
  api.requireUser(String(oldDoc.userId));
  const onlyReadChanged = bodyFields(doc)
    .concat(bodyFields(oldDoc))
    .every(
      (field) => field === 'read' || JSON.stringify(doc[field]) === JSON.stringify(oldDoc[field]),
    );
  if (!onlyReadChanged || typeof doc.read !== 'boolean')
    api.forbid('only the read mark may change');
}

function bodyFields(doc: RawDocument): string[] {
  return Object.keys(doc).filter((field) => ['_id', '_rev', '_cv'].indexOf(field) < 0);
}

function isWithin(value: unknown, bound: number): boolean {
  return typeof value === 'number' && Math.abs(value) <= bound;
}
