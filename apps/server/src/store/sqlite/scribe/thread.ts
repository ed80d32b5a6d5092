import { Worker } from 'node:worker_threads';
import type { Connection } from '../format';
import { type Call, createScribe, type Outcome, type Scribe } from './scribe';

/** A lone command is on disk sooner than another thread could be woken for it. */
const MOST_QUICK_CHARACTERS = 16_000;
const QUICK_CALLS: Call[0][] = ['appendJournal', 'grant', 'withdraw', 'recordRemoval'];

/**
 * Gives a thread the slow commits, so that commands are decided meanwhile. If it
 * fails, nobody knows what was written, so its error is left to end the process.
 */
export function startScribeThread(program: URL, sql: Connection): Scribe {
  const thread = new Worker(program, {
    workerData: sql.name,
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  const exited = new Promise((resolve) => thread.once('exit', resolve));
  const here = createScribe(sql);
  return {
    commit(calls) {
      if (calls.every(isQuick)) return here.commit(calls);
      thread.postMessage(calls);
      return new Promise<Outcome>((answered) => thread.once('message', answered));
    },

    async close() {
      thread.postMessage('close');
      await exited;
    },
  };
}

function isQuick([name, args]: Call): boolean {
  return (
    QUICK_CALLS.includes(name) && args.every((arg) => `${arg}`.length <= MOST_QUICK_CHARACTERS)
  );
}
