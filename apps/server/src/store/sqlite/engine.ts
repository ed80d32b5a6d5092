import { type Access, createAccess } from './access';
import { createAttachments } from './attachments';
import { createChannels } from './channels';
import { createDocumentTable } from './document-table';
import { createDocuments, type Documents } from './documents';
import { createFeed, type Feed } from './feed';
import { type Connection, openDataFolder } from './format';
import { Listeners } from './listeners';
import { scrub } from './scrub';
import { createSessionTable, type SessionTable } from './session-table';
import { createSlots } from './slots';
import { Writer } from './writer';

/** An app that was away for longer cannot learn what left its feed, and must sync afresh. */
const REMOVALS_KEPT_MS = 60 * 24 * 60 * 60 * 1000;
/** Makes up for a purge whose own scrub was cut short, by a crash or a long backup. */
const SCRUB_EVERY_MS = 60 * 60 * 1000;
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
  /** Clears away expired documents and sessions, and old records of removal. */
  sweep(): Promise<void>;
  close(): Promise<void>;
}

export function openEngine(dataDir: string, now: () => number): Engine {
  const { sql, close: closeFolder } = openDataFolder(dataDir);
  const writer = new Writer(sql);
  const listeners = new Listeners();
  const slots = createSlots(sql);
  const table = createDocumentTable(sql, writer, slots);
  const attachments = createAttachments(sql, slots);
  const channels = createChannels(sql, writer, listeners);
  const access = createAccess(sql, writer, listeners);
  const documents = createDocuments({ writer, table, attachments, channels, access, now });
  const sessions = createSessionTable({ sql, writer, listeners, now });
  // A page takes many queries. In one transaction they share a lock, which costs more than they do.
  const feed = sql.transaction(createFeed(channels, documents, () => writer.seq));

  let scrubbedAt = now();

  const sweepSome = (): number =>
    documents.removeExpired(SWEPT_PER_TRANSACTION) +
    sessions.removeExpired(SWEPT_PER_TRANSACTION) +
    channels.forgetRemovals(now() - REMOVALS_KEPT_MS, SWEPT_PER_TRANSACTION) +
    access.forgetEnded(now() - REMOVALS_KEPT_MS, SWEPT_PER_TRANSACTION);

  async function sweep(): Promise<void> {
    while ((await writer.write(sweepSome)) > 0);
    // The clock may have been set back since the last scrub.
    if (Math.abs(now() - scrubbedAt) < SCRUB_EVERY_MS) return;
    await scrub(sql);
    scrubbedAt = now();
  }

  async function close(): Promise<void> {
    writer.flush();
    closeFolder();
  }

  return { sql, writer, listeners, access, documents, sessions, feed, now, sweep, close };
}
