import { refuse } from '@junk-market/domain';
import { decideMessage } from '@junk-market/domain/server';
import { type CommandHandler, replyTo } from './caller';
import { factsFor } from './deal';

export const sendMessage: CommandHandler<'sendMessage'> = async (market, caller, command) => {
  const result = await market.chats.change(command.requestId, async (chat, now) => {
    const deal = await market.deals.read(command.requestId);
    if (!deal) return refuse('notFound');
    const facts = await factsFor(market, { caller, deal, command, now });
    return decideMessage({ chat, deal }, command, facts);
  });
  return replyTo(caller.actor.id, result);
};
