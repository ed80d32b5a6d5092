import { type Access, createAccess } from './access';
import { createAttachments } from './attachments';
import { createChannelLog } from './channel-log';
import { createDocuments, type Documents } from './documents';
import { createFeed, type Feed } from './feed';
import { createFiler, type Filer } from './filer';
import { type Connection, openDataFolder } from './format';
import { Listeners } from './listeners';
import { createScribe, type Scribe } from './scribe/scribe';
import { scrub } from './scrub';
import { createSessionTable, type SessionTable } from './session-table';
import { createShelf } from './shelf';
import { Unfiled } from './unfiled';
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
  filer: Filer;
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

export function openEngine(
  dataDir: string,
  now: () => number,
  openScribe: (sql: Connection) => Scribe = createScribe,
): Engine {
  const { sql, close: closeFolder } = openDataFolder(dataDir);
  const scribe = openScribe(sql);
  const writer = new Writer(sql, scribe);
  const listeners = new Listeners();
  const parts = { sql, writer, listeners, now, unfiled: new Unfiled(sql), shelf: createShelf(sql) };
  const channels = createChannelLog(parts);
  const access = createAccess(parts);
  const attachments = createAttachments(sql, writer);
  const documents = createDocuments({ ...parts, channels, access, attachments });
  const filer = createFiler({ ...parts, channels });
  const sessions = createSessionTable(parts);
  const feed = createFeed(channels, documents, () => writer.seq);

  let scrubbedAt = now();

  async function sweep(): Promise<void> {
    for (let counts = [1]; counts.some(Boolean); ) {
      await filer.fileUpTo(writer.seq);
      counts = await Promise.all([
        writer.write(() => documents.removeExpired(SWEPT_PER_TRANSACTION)),
        writer.call('removeExpiredSessions', now(), SWEPT_PER_TRANSACTION),
        writer.call('forgetRemovals', now() - REMOVALS_KEPT_MS, SWEPT_PER_TRANSACTION),
        writer.call('forgetEndedAccess', now() - REMOVALS_KEPT_MS, SWEPT_PER_TRANSACTION),
      ]);
    }
    if (now() - scrubbedAt < SCRUB_EVERY_MS) return;
    await scrub(sql, filer);
    scrubbedAt = now();
  }

  async function close(): Promise<void> {
    await writer.close();
    await scribe.close?.();
    closeFolder();
  }

  return { sql, writer, filer, listeners, access, documents, sessions, feed, now, sweep, close };
}
