import type { Document, Store, Stored } from './store';

/** The documents of some channels, a page at a time. They are candidates: see `Store.changes`. */
export async function* pagesOf<D extends Document>(
  store: Store,
  channels: string[],
): AsyncIterable<Stored<D>[]> {
  for (let since: string | undefined, more = true; more; ) {
    const page = await store.changes<D>(channels, { since, catchUp: since === undefined });
    yield page.documents;
    ({ cursor: since, more } = page);
  }
}

/** Each document once, though one that changes meanwhile comes on two pages. */
export async function readChannels<D extends Document>(
  store: Store,
  channels: string[],
): Promise<Stored<D>[]> {
  const byId = new Map<string, Stored<D>>();
  for await (const page of pagesOf<D>(store, channels)) {
    for (const document of page) byId.set(document._id, document);
  }
  return [...byId.values()];
}
