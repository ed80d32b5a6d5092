// The entry point of the sync function, which scripts/sync-function.ts compiles to ES5.
import { type RawDocument, route, SERVER_ROLE } from '@junk-market/domain/access/routing';

declare function channel(channels: string[]): void;
declare function access(userId: string, channels: string[]): void;
declare function expiry(seconds: number): void;
declare function requireUser(userId: string): void;
declare function requireAccess(channelName: string): void;
declare function requireRole(role: string): void;

// A sync function is not told who is writing; it can only be refused.
function isServer(): boolean {
  try {
    requireRole(SERVER_ROLE);
    return true;
  } catch {
    return false;
  }
}

function forbid(reason: string): never {
  throw { forbidden: reason };
}

export function sync(doc: RawDocument, oldDoc: RawDocument | null): void {
  route(doc, oldDoc, { channel, access, expiry, requireUser, requireAccess, isServer, forbid });
}
