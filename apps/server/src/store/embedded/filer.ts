import type { ChannelLog } from './channel-log';
import type { Journal } from './journal';
import { inShelfOrder, type Shelf } from './shelf';
import type { Unfiled } from './unfiled';
import type { Writer } from './writer';

/** Other people's commands run between two steps. */
const DOCUMENTS_PER_STEP = 200;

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
  function file(ids: string[], last: number): void {
    for (const id of ids) {
      const pending = unfiled.get(id);
      if (!pending || pending.seq > last) continue;
      const { revision, filed } = pending;
      if (revision) shelf.save(id, revision, filed);
      else if (filed) shelf.remove(id, filed);
      channels.file(id, revision, filed?.revision);
      unfiled.set(id, undefined);
    }
  }

  const waitingUpTo = (last: number) =>
    inShelfOrder(unfiled.all().flatMap(({ id, seq }) => (seq <= last ? id : [])));

  async function fileUpTo(last: number): Promise<void> {
    const ids = waitingUpTo(last);
    for (let seen = writer.seq; ids.length > 0; ) {
      // A step also makes up for the changes since the one before, so filing never falls behind.
      const step = ids.splice(0, Math.max(DOCUMENTS_PER_STEP, writer.seq - seen));
      seen = writer.seq;
      await writer.write(() => file(step, last));
    }
    await writer.write(() => journal.release(last));
  }

  return {
    fileUpTo,
    async empty() {
      await fileUpTo(writer.seq);
      await writer.write(() => {
        file(waitingUpTo(Infinity), Infinity);
        journal.clear();
      });
    },
  };
}
