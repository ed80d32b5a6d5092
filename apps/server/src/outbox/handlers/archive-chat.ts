import { ok } from '@junk-market/domain';
import type { Handler } from '../../market';

/** Copies how the deal stands now, since a late card payment can bring it back to the devices. */
export const archiveChat: Handler<'archiveChat'> = async ({ chats, deals }, { id }) => {
  await chats.update(id, async (chat) => {
    const archived = (await deals.read(id))?.archived ?? true;
    return ok({ state: chat.archived === archived ? chat : { ...chat, archived } });
  });
  return undefined;
};
