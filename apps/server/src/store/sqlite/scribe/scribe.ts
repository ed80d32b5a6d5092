import type { Connection } from '../format';
import { accessWrites } from './access';
import { attachmentWrites } from './attachments';
import { channelWrites } from './channels';
import { documentWrites } from './documents';
import { journalWrites } from './journal';
import { sessionWrites } from './sessions';
import { createSlots } from './slots';

/** Every write to the tables. They remember nothing, so any connection can take the next. */
export type Tables = ReturnType<typeof openTables>;

export type Call = [name: keyof Tables, args: unknown[]];

export interface Fault {
  code?: string;
  message: string;
}

/** Plain data, so that it can cross between threads. */
export type Outcome = { results: unknown[] } | { fault: Fault };

export interface Scribe {
  /** Makes the calls in one transaction. The next must wait for its outcome. */
  commit(calls: Call[]): Outcome | Promise<Outcome>;
  close?(): Promise<void>;
}

function openTables(sql: Connection) {
  const slots = createSlots(sql);
  const { moveMember, ...channels } = channelWrites(sql);
  return {
    ...journalWrites(sql),
    ...documentWrites(sql, slots, moveMember),
    ...attachmentWrites(sql, slots),
    ...channels,
    ...accessWrites(sql),
    ...sessionWrites(sql),
  };
}

/** Commits on the caller's own thread. */
export function createScribe(sql: Connection): Scribe {
  const tables = openTables(sql);
  const transact = sql.transaction((calls: Call[]) =>
    calls.map(([name, args]) => Reflect.apply(tables[name], tables, args)),
  );
  return {
    commit(calls) {
      try {
        return { results: transact.immediate(calls) };
      } catch (error) {
        const { code, message } = error as Fault;
        return { fault: { code, message } };
      }
    },
  };
}
