import { index } from '@junk-market/domain';
import type { Account } from '@junk-market/domain/server';
import type { Entry } from '../records/record';
import { readChannels } from '../store/read-channels';
import { accountCommand } from './account';
import type { CommandHandler } from './caller';

/** Whoever signed out of this phone while offline still holds its token, so it is taken from them. */
export const addDevice: CommandHandler<'addDevice'> = async (market, actor, command) => {
  const { token } = command;
  for (const { id } of await readChannels<Entry<Account>>(market.store, [index.device(token)])) {
    if (id !== actor.id) await market.tellAccount(id, { type: 'dropDevice', token });
  }
  return accountCommand(market, actor, command);
};
