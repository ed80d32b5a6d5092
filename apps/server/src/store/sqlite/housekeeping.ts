import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Engine } from './engine';

/** A change waits one round to be filed, since its document is often written again meanwhile. */
const ROUND_MS = 2000;
const ROUNDS_PER_SWEEP = 30;

/** Files the journal and sweeps, in the background. Returns what stops it. */
export function keepHouse(engine: Engine, log: Pick<FastifyBaseLogger, 'error'>): () => void {
  const { sql, writer, filer } = engine;
  const stopping = new AbortController();
  const rest = () =>
    sleep(ROUND_MS, true, { signal: stopping.signal, ref: false }).catch(() => false);

  async function run(): Promise<void> {
    let [filed, due] = [0, writer.seq];
    for (let round = 1; await rest(); round++) {
      const sweeps = round % ROUNDS_PER_SWEEP === 0;
      try {
        if (sweeps) await engine.sweep();
        else if (due > filed) await filer.fileUpTo(due);
        filed = due;
      } catch (err) {
        // The sweep files too, so a lasting fault is logged once a minute.
        if (sweeps && sql.open) log.error({ err }, 'The database could not be tidied');
      }
      due = writer.seq;
    }
  }

  void run();
  return () => stopping.abort();
}
