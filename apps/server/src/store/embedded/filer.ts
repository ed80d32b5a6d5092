import type { ChannelLog } from './channel-log';
import type { Journal } from './journal';
import type { Shelf } from './shelf';
import type { Pending, Unfiled } from './unfiled';
import type { Writer } from './writer';

/** Other people's commands run between two steps. */
const CHANGES_PER_STEP = 300;

interface Parts {
  writer: Writer;
  journal: Journal;
  unfiled: Unfiled;
  shelf: Shelf;
  channels: ChannelLog;
}

export interface Filer {
  fileUpTo(last: number): Promise<void>;
  /** Also files what arrives meanwhile, so that the journal is left with no trace of the past. */
  empty(): Promise<void>;
}

/** Moves changes from the journal to the tables. Of a document's several, only the last is moved. */
export function createFiler({ writer, journal, unfiled, shelf, channels }: Parts): Filer {
  function file({ id, revision, filed }: Pending): void {
    if (revision) shelf.save(id, revision, filed);
    else if (filed) shelf.remove(id, filed);
    channels.file(id, revision, filed?.revision);
    unfiled.set(id, undefined);
  }

  /** Returns the change up to which all are now filed. */
  function step(last: number, length: number): number {
    const waiting = unfiled.all();
    const oldest = waiting.reduce((least, { seq }) => Math.min(least, seq), last);
    const reached = Math.min(oldest + length, last);
    for (const pending of waiting) if (pending.seq <= reached) file(pending);
    journal.trim(reached);
    return reached;
  }

  async function fileUpTo(last: number): Promise<void> {
    for (let reached = 0, seen = writer.seq; reached < last; ) {
      // A step also makes up for the changes since the one before, so filing never falls behind.
      const length = CHANGES_PER_STEP + writer.seq - seen;
      seen = writer.seq;
      reached = await writer.write(() => step(last, length));
    }
  }

  return {
    fileUpTo,
    async empty() {
      await fileUpTo(writer.seq);
      await writer.write(() => step(writer.seq, Infinity));
    },
  };
}
