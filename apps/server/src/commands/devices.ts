import { index } from '@junk-market/domain';
import { accountCommand } from './account';
import type { CommandHandler } from './caller';

/** Whoever signed out of this phone while offline still holds its token, so it is taken from them. */
export const addDevice: CommandHandler<'addDevice'> = async (market, caller, command) => {
  const { token } = command;
  for (const { id } of await market.accounts.readIndex(index.device(token))) {
    if (id !== caller.actor.id) await market.tellAccount(id, { type: 'dropDevice', token });
  }
  return accountCommand(market, caller, command);
};
