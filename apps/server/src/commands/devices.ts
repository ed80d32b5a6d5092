import { index, ok, refuse } from '@junk-market/domain';
import { messagesFor } from '../outbox/push-message';

import { accountCommand } from './account';
import type { CommandHandler } from './caller';

/** Whoever signed out of this phone while offline still holds its token, so it is taken from them. */
export const addDevice: CommandHandler<'addDevice'> = async (market, caller, command) => {
  const { token, keys } = command;
  if (keys && !market.webPush.accepts(token))
    return refuse('unknownPushService', undefined, 'token');
  for (const { id } of await market.accounts.readIndex(index.device(token))) {
    if (id !== caller.actor.id) await market.tellAccount(id, { type: 'dropDevice', token });
  }
  return accountCommand(market, caller, command);
};

/** It skips the outbox, since the person is waiting to learn whether it worked. */
export const testPush: CommandHandler<'testPush'> = async (
  market,
  { actor },
  { token, commandId },
) => {
  const service = market.pushServices.find(({ tokensOf }) => tokensOf(actor).includes(token));
  if (!service) return refuse('deviceNotReached');
  const account = { ...actor, browsers: actor.browsers?.filter((each) => each.token === token) };
  const occasion = { id: actor.id, key: `${actor.id} ${commandId}` };
  for (const { message, recipients } of await messagesFor(market, occasion, [
    { account, event: 'push.test' },
  ])) {
    await service.send(message, recipients);
  }
  const after = await market.accounts.read(actor.id);
  return after && service.tokensOf(after).includes(token)
    ? ok({ documents: [] })
    : refuse('deviceNotReached');
};
