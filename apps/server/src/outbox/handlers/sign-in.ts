import type { Handler } from '../../market';
import { eraseCredentials } from '../../sign-in/devices';

export const revokeSessions: Handler<'revokeSessions'> = async ({ sessions }, { id }) => {
  await sessions.revoke(id);
};

/** Someone who tapped Start and went no further leaves nothing behind. */
export const forgetUnregistered: Handler<'forgetUnregistered'> = async (market, { id }) => {
  if (await market.accounts.read(id)) return;
  await market.sessions.removeUser(id);
  await eraseCredentials(market, id);
};
