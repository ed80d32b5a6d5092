import { type Access, createAccess } from './access';
import { createAttachments } from './attachments';
import { createChannelLog } from './channel-log';
import { createDocuments, type Documents } from './documents';
import { createFeed, type Feed } from './feed';
import { createFiler, type Filer } from './filer';
import { type Connection, openDataFolder } from './format';
import { createJournal } from './journal';
import { Listeners } from './listeners';
import { createSessionTable, type SessionTable } from './session-table';
import { createShelf } from './shelf';
import { createSlots } from './slots';
import { Unfiled } from './unfiled';
import { Writer } from './writer';

/** An app that was away for longer cannot learn what left its feed, and must sync afresh. */
const REMOVALS_KEPT_MS = 60 * 24 * 60 * 60 * 1000;
const SWEPT_PER_TRANSACTION = 200;

/** The parts of the embedded database, under both the store and the REST routes. */
export interface Engine {
  sql: Connection;
  writer: Writer;
  listeners: Listeners;
  access: Access;
  documents: Documents;
  sessions: SessionTable;
  feed: Feed;
  now(): number;
  filer: Filer;
  /** Clears away expired documents and sessions, and old records of removal. */
  sweep(): Promise<void>;
  close(): void;
}

export function openEngine(dataDir: string, now: () => number): Engine {
  const { sql, close: closeFolder } = openDataFolder(dataDir);
  const writer = new Writer(sql);
  const listeners = new Listeners(writer);
  const slots = createSlots(sql);
  const shelf = createShelf(sql, writer, slots);
  const journal = createJournal(sql, writer);
  const replayed = [...journal.read()].map((change) => ({
    ...change,
    filed: shelf.get(change.id),
  }));
  const unfiled = new Unfiled(writer, replayed);
  const channels = createChannelLog({ sql, writer, listeners, unfiled });
  const storage = { writer, journal, unfiled, shelf, channels };
  const filer = createFiler(storage);
  const attachments = createAttachments(sql, slots);
  const access = createAccess(sql, writer, listeners);
  const documents = createDocuments({ ...storage, attachments, access, now });
  const sessions = createSessionTable({ sql, writer, listeners, now });
  const feed = createFeed(channels, documents, () => writer.seq);

  const sweepSome = () =>
    documents.removeExpired(SWEPT_PER_TRANSACTION) +
    sessions.removeExpired(SWEPT_PER_TRANSACTION) +
    channels.forgetRemovals(now() - REMOVALS_KEPT_MS, SWEPT_PER_TRANSACTION) +
    access.forgetEnded(now() - REMOVALS_KEPT_MS, SWEPT_PER_TRANSACTION);

  async function sweep(): Promise<void> {
    do await filer.fileUpTo(writer.seq);
    while ((await writer.write(sweepSome)) > 0);
  }

  function close(): void {
    writer.flush();
    closeFolder();
  }

  return { sql, writer, listeners, access, documents, sessions, feed, now, filer, sweep, close };
}
