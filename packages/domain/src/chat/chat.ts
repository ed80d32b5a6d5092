import { channel } from '../access/channels';
import type { DealCommand } from '../deal/commands';
import { type Deal, type Facts, partyIds, roleOf, tell } from '../deal/deal';
import { decide } from '../deal/decide';
import type { Message } from '../deal/entities';
import { otherRole } from '../deal/transitions';
import type { Decision, Unstamped } from '../decision';
import { type Doc, documentId } from '../documents';
import { LIMITS } from '../limits';
import { ok, type Result, refuse } from '../refusal';

/** The messages of one request. It is a record of its own, so a long chat costs its deal nothing. */
export interface Chat {
  /** The request's id. */
  id: string;
  partyIds: string[];
  messages: (Message & { commandId: string })[];
  /** Its messages have left the devices, with the rest of the request. */
  archived: boolean;
}

/** The deal says who may write and when, and is not changed. */
export function decideMessage(
  { chat, deal }: { chat: Chat | undefined; deal: Deal },
  command: DealCommand<'sendMessage'>,
  facts: Facts,
): Result<Decision<Chat>> {
  const { commandId, text, phrase } = command;
  const by = roleOf(deal, facts.actor);
  const messages = chat?.messages ?? [];
  const own = chat?.partyIds.includes(facts.actor.id)
    ? messages.filter((message) => message.by === by)
    : [];
  if (chat && own.some((message) => message.commandId === commandId)) return ok({ state: chat });

  const allowed = decide(deal, command, facts);
  if (!allowed.ok) return allowed;
  const max = LIMITS.messagesPerPerson;
  if (own.length >= max) return refuse('repeatedTooOften', { max });

  const id = String(Number(messages.at(-1)?.id ?? 0) + 1);
  const message = { id, by, text, phrase, createdAt: facts.now, commandId };
  return ok({
    state: {
      id: deal.id,
      partyIds: partyIds(deal),
      messages: [...messages, message],
      archived: false,
    },
    notices: tell(deal, otherRole(by), 'message.new'),
  });
}

/** When either party is purged, what both wrote goes, since it can name the person or their street. */
export function emptyChat({ id, archived }: Chat): Chat {
  return { id, partyIds: [], messages: [], archived };
}

export function projectMessages(chat: Chat): Unstamped<Doc<'message'>>[] {
  if (chat.archived) return [];
  const audience = chat.partyIds.map(channel.user);
  return chat.messages.map(({ commandId, ...message }) => ({
    _id: documentId.part('message', chat.id, message.id),
    type: 'message',
    audience,
    requestId: chat.id,
    ...message,
  }));
}
