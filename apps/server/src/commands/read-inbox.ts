import { channel, ok } from '@junk-market/domain';
import { readChannels } from '../store/read-channels';
import type { Document } from '../store/store';
import type { CommandHandler } from './caller';

/** Marks every entry as read, which would take the app two requests for each. The feed brings them. */
export const readInbox: CommandHandler<'readInbox'> = async ({ store }, actor) => {
  const own = await readChannels<Document & { read?: boolean }>(store, [channel.user(actor.id)]);
  await store.putNewer(
    own
      .filter(({ type, read }) => type === 'notification' && !read)
      .map(({ _rev, ...entry }) => ({ ...entry, version: entry.version + 1, read: true })),
  );
  return ok({ documents: [] });
};
