import { channel, ok } from '@junk-market/domain';
import { readChannels } from '../store/read-channels';
import type { Document } from '../store/store';
import type { CommandHandler } from './caller';

/** Marks many entries as read, which would take the app a request for each. The feed brings them. */
export const readInbox: CommandHandler<'readInbox'> = async ({ store }, actor, { ids }) => {
  const named = ids && new Set(ids);
  const own = await readChannels<Document & { read?: boolean }>(store, [channel.user(actor.id)]);
  await store.putNewer(
    own
      .filter(({ type, read }) => type === 'notification' && !read)
      .filter(({ _id }) => named?.has(_id) ?? true)
      .map(({ _rev, ...entry }) => ({ ...entry, version: entry.version + 1, read: true })),
  );
  return ok({ documents: [] });
};
