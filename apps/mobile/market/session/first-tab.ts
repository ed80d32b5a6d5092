import type { Doc, Role } from '@junk-market/domain';

export const FIRST_TAB = { seller: '/home', buyer: '/nearby' } as const satisfies Record<
  Role,
  string
>;

/** A collector who came by a card may have left before setting a working area. */
export function firstScreenOf({ activeRole, roles, approval }: Doc<'user'>): string {
  return approval === 'approved' && !roles.includes('buyer') ? '/area' : FIRST_TAB[activeRole];
}
