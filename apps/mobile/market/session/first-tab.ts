import type { Role } from '@junk-market/domain';

export const FIRST_TAB = { seller: '/home', buyer: '/nearby' } as const satisfies Record<
  Role,
  string
>;
