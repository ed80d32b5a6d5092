import { channel } from '../access/channels';
import type { DealCommand } from '../deal/commands';
import { type Deal, type Facts, partyIds, roleOf, tell } from '../deal/deal';
import { decide } from '../deal/decide';
import type { Message } from '../deal/entities';
import { otherRole } from '../deal/transitions';
import type { Decision, Unstamped } from '../decision';
import { chatScope, type Doc, documentId } from '../documents';
import { LIMITS } from '../limits';
import { ok, type Result, refuse } from '../refusal';

/** The messages of one request. It is a record of its own, so a long chat costs its deal nothing. */
export interface Chat {
  /** The request's id. */
  id: string;
  partyIds: string[];
  /** `ownerId` is whose photo it is. */
  messages: (Message & { commandId: string; ownerId?: string })[];
  /** Its messages have left the devices, with the rest of the request. */
  archived: boolean;
}

/** The deal says who may write and when, and is not changed. */
export function decideMessage(
  { chat, deal }: { chat: Chat | undefined; deal: Deal },
  command: DealCommand<'sendMessage'>,
  facts: Facts,
): Result<Decision<Chat>> {
  const { commandId, text, phrase, photoId } = command;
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

  const maxPhotos = LIMITS.chatPhotosPerPerson;
  if (photoId && own.filter((message) => message.photoId).length >= maxPhotos)
    return refuse('repeatedTooOften', { max: maxPhotos });

  const id = String(Number(messages.at(-1)?.id ?? 0) + 1);
  const photo = photoId && { photoId, ownerId: facts.actor.id };
  const message = { id, by, text, phrase, ...photo, createdAt: facts.now, commandId };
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

/** A photo is written before its message, so that no device asks for it too soon. */
export function projectMessages(chat: Chat): Unstamped<Doc<'message' | 'photo'>>[] {
  if (chat.archived) return [];
  const audience = chat.partyIds.map(channel.user);
  const photos = chat.messages.flatMap(({ photoId, ownerId }) => {
    if (!photoId || !ownerId) return [];
    const _id = documentId.photo(chatScope(chat.id), photoId);
    return { _id, type: 'photo' as const, audience, ownerId };
  });
  const messages = chat.messages.map(({ ownerId, ...message }) => ({
    _id: documentId.part('message', chat.id, message.id),
    type: 'message' as const,
    audience,
    requestId: chat.id,
    ...message,
  }));
  return [...photos, ...messages];
}
