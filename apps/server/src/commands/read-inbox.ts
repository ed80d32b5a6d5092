import { channel, ok } from '@junk-market/domain';
import { readChannels } from '../store/read-channels';
import type { Document } from '../store/store';
import type { CommandHandler } from './caller';

type Entry = Document & { read?: boolean };

/** Marks many entries as read, which would take the app a request for each. The feed brings them. */
export const readInbox: CommandHandler<'readInbox'> = async ({ store }, { actor }, { ids }) => {
  const own = channel.user(actor.id);
  const candidates = ids
    ? await store.getMany<Entry>([...new Set(ids)].filter((id) => id.startsWith('notification:')))
    : await readChannels<Entry>(store, [own]);
  await store.putNewer(
    candidates
      .filter(
        ({ type, read, audience }) => type === 'notification' && !read && audience.includes(own),
      )
      .map(({ _rev, ...entry }) => ({ ...entry, version: entry.version + 1, read: true })),
  );
  return ok({ documents: [] });
};
