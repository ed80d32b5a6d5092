import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Connection } from '../format';
import { type Call, createScribe, type Outcome, type Scribe } from './scribe';

/** A lone command is on disk sooner than another thread could be woken for it. */
const LARGEST_AT_ONCE = Number(process.env.L ?? 12_000);

/**
 * Gives large commits to a thread, so that the next commands are decided while the disk works.
 * If the thread fails, nobody knows what was written, so its error is left to end the process.
 */
export function startScribeThread(program: URL, sql: Connection): Scribe {
  const thread = new Worker(program, { workerData: sql.name });
  const here = createScribe(sql);
  return {
    commit(calls) {
      if (sizeOf(calls) <= LARGEST_AT_ONCE) return here.commit(calls);
      thread.postMessage(calls);
      return new Promise<Outcome>((answered) => thread.once('message', answered));
    },

    async close() {
      thread.postMessage('close');
      await once(thread, 'exit');
    },
  };
}

function sizeOf(calls: Call[]): number {
  const sizes = calls.map(([name, args]) =>
    name === 'appendJournal' ? String(args[1]).length : SMALL_CALLS.includes(name) ? 100 : Infinity,
  );
  return sizes.reduce((total, size) => total + size, 0);
}

const SMALL_CALLS: Call[0][] = ['grant', 'withdraw', 'recordRemoval'];
