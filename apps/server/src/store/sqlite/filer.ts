import type { ChannelLog } from './channel-log';
import { idOf, keyOf } from './filed';
import { type Change, formatChanges } from './journal';
import type { Shelf } from './shelf';
import type { Unfiled } from './unfiled';
import type { Writer } from './writer';

/** Other people's commands run between two steps. */
const DOCUMENTS_PER_STEP = 64;

interface Parts {
  writer: Writer;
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
export function createFiler({ writer, unfiled, shelf, channels }: Parts): Filer {
  function file(changes: Change[]): void {
    writer.ask('file', formatChanges(changes));
    writer.afterCommit(() => {
      for (const change of changes) {
        for (const reader of [shelf, channels, unfiled]) reader.noteFiled(change);
      }
    });
  }

  async function fileInSteps(last: number): Promise<void> {
    const isDue = (change?: Change): change is Change => !!change && change.seq <= last;
    // In the table's order, a step touches the fewest pages.
    const keys = unfiled
      .all()
      .filter(isDue)
      .map(({ id }) => keyOf(id))
      .sort();
    for (let seen = writer.seq; keys.length > 0; ) {
      // A step also makes up for the changes since the one before, so filing never falls behind.
      const step = keys.splice(0, Math.max(DOCUMENTS_PER_STEP, writer.seq - seen));
      seen = writer.seq;
      await writer.write(() => file(step.map((key) => unfiled.get(idOf(key))).filter(isDue)));
    }
  }

  return {
    async fileUpTo(last) {
      await fileInSteps(last);
      await writer.call('dropJournal', last);
    },

    async empty() {
      await fileInSteps(writer.seq);
      await writer.write(() => {
        file(unfiled.all());
        writer.ask('clearJournal');
      });
    },
  };
}
