import type { Doc } from '@junk-market/domain';
import { z } from 'zod';
import type { Cache } from './cache';
import type { Connection } from './connection';
import type { KeyValueStore } from './environment';
import type { Functions } from './functions';
import { readStored } from './stored';

const STORAGE_KEY = 'unsentReadMarks';
/** For more than this, one command costs less data than writing each entry. */
const MOST_DIRECT_MARKS = 2;

const idsSchema = z.array(z.string());

type Entry = Doc<'notification'>;

interface Parts {
  connection: Connection;
  cache: Cache;
  store: KeyValueStore;
  functions: Functions;
  newId(): string;
}

/** An entry shows as read at once. The device keeps its id until the server has been told. */
export class ReadMarks {
  constructor(private readonly parts: Parts) {}

  note(entries: readonly Entry[]): void {
    const unread = entries.filter(({ read }) => !read);
    if (unread.length === 0) return;
    this.parts.cache.apply(unread.map((entry) => ({ ...entry, read: true })));
    this.keep([...this.unsent(), ...unread.map(({ _id }) => _id)]);
  }

  async send(): Promise<void> {
    const ids = this.unsent();
    if (ids.length === 0 || !(await this.deliver(ids))) return;
    this.keep(this.unsent().filter((id) => !ids.includes(id)));
  }

  private unsent(): string[] {
    return readStored(this.parts.store, STORAGE_KEY, idsSchema) ?? [];
  }

  private keep(ids: string[]): void {
    const { connection, store } = this.parts;
    if (connection.isCurrent()) store.set(STORAGE_KEY, JSON.stringify([...new Set(ids)]));
  }

  private async deliver(ids: string[]): Promise<boolean> {
    const { cache, functions, newId } = this.parts;
    const entries = ids.flatMap((id) => cache.get('notification', id) ?? []);
    if (entries.length <= MOST_DIRECT_MARKS) {
      return (await Promise.all(entries.map((entry) => this.put(entry)))).every(Boolean);
    }
    // `functions.send` would forget the id of an account command that the person may yet retry.
    const data = { commandId: newId(), ids: entries.map(({ _id }) => _id) };
    const call = { method: 'POST', url: '/api/commands/readInbox', data };
    return (await functions.call(call, z.unknown())).ok;
  }

  /** Tries the cached revision first, and fetches the stored one only if that is refused. */
  private async put(entry: Entry): Promise<boolean> {
    const { connection } = this.parts;
    const url = connection.documentUrl(entry._id);
    const mark = async (stored: object) => {
      const data = { ...stored, read: true };
      return (await connection.sendWithRetries({ method: 'PUT', url, data }))?.status === 201;
    };
    if (entry._rev && (await mark(entry))) return true;
    const stored = await connection.sendWithRetries({ url });
    return stored?.status === 200 && mark(stored.data as object);
  }
}
