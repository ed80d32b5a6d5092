import { setImmediate } from 'node:timers/promises';
import type { Document, Store, Stored } from '../store/store';

/** The embedded database reads a page without a pause, so this bounds how long a command waits. */
const PAGE_SIZE = 250;

/**
 * Shows `visit` each document of some channels once, and lets other work run between pages.
 * Resolves to the cursor at the end, unless a document changed after it had been shown.
 */
export async function scan<D extends Document>(
  store: Store,
  channels: string[],
  visit: (page: Stored<D>[]) => void,
): Promise<string | undefined> {
  const seen = new Set<string>();
  let since: string | undefined;
  let steady = true;
  for (let more = true; more; await setImmediate()) {
    const page = await store.changes<D>(channels, { since, limit: PAGE_SIZE });
    const fresh = page.documents.filter(({ _id }) => !seen.has(_id));
    for (const { _id } of fresh) seen.add(_id);
    steady &&= fresh.length === page.documents.length;
    visit(fresh);
    ({ cursor: since, more } = page);
  }
  return steady ? since : undefined;
}

export async function holdsAny(store: Store, channels: string[], since?: string): Promise<boolean> {
  const { documents, more } = await store.changes(channels, { since, limit: 1 });
  return more || documents.length > 0;
}
