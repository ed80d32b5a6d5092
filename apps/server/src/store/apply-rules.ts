import { type RawDocument, route } from '@junk-market/domain';

const RELATIVE_EXPIRY_BELOW_SECONDS = 30 * 24 * 60 * 60;

/** What the access rules decided for one revision. */
export interface Routing {
  channels: string[];
  grants: [userId: string, channel: string][];
  expiresAt: number | null;
}

/** A signed-in person, as opposed to a server function. */
export interface Person {
  userId: string;
  hasAccess(channel: string): boolean;
}

export class ForbiddenWrite extends Error {}

/** Runs the access rules as Sync Gateway runs a sync function. */
export function applyRules(
  doc: RawDocument,
  now: number,
  by?: { person: Person; oldDoc: RawDocument | null },
): Routing {
  const routing: Routing = { channels: [], grants: [], expiresAt: null };
  route(doc, by?.oldDoc ?? null, {
    isServer: () => !by,
    forbid,
    channel(channels) {
      routing.channels.push(...channels);
    },
    access(userId, channels) {
      for (const name of channels) routing.grants.push([userId, name]);
    },
    expiry(seconds) {
      routing.expiresAt = seconds * 1000 + (seconds < RELATIVE_EXPIRY_BELOW_SECONDS ? now : 0);
    },
    requireUser(userId) {
      if (by?.person.userId !== userId) forbid('sg wrong user');
    },
    requireAccess(name) {
      if (!by?.person.hasAccess(name)) forbid('sg missing channel access');
    },
  });
  return routing;
}

function forbid(reason: string): never {
  throw new ForbiddenWrite(reason);
}
