import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { formatCursor, parseCursor } from '../../apps/server/src/store/sqlite/cursor';
import { createEmbeddedStore } from '../../apps/server/src/store/sqlite/embedded-store';
import { openEngine } from '../../apps/server/src/store/sqlite/engine';
import { doc, scratchFolder, unique } from './harness';

const channels = fc.subarray(['a', 'b', 'c']);
const action = fc.oneof(
  fc.record({ write: fc.nat(4), audience: channels }),
  fc.record({ remove: fc.nat(4) }),
  fc.record({ grantor: fc.nat(1), granted: channels }),
  fc.record({ readPage: fc.integer({ min: 1, max: 3 }), inNextCommit: fc.boolean() }),
  fc.record({ restart: fc.nat(9).map((roll) => roll === 0) }),
);

const RETURNS_AFTER_REVOCATION = [
  { grantor: 0, granted: ['c'] },
  { write: 0, audience: ['c'] },
  { readPage: 3 },
  { remove: 0 },
  { grantor: 0, granted: [] },
  { write: 0, audience: ['c'] },
];

const REMOVED_DURING_REVOCATION = [
  { write: 4, audience: ['c'] },
  { grantor: 0, granted: ['c'] },
  { write: 0, audience: ['c'] },
  { readPage: 2 },
  { grantor: 0, granted: [] },
  { readPage: 2, inNextCommit: true },
  { remove: 4 },
];

/** Runs `reads` while a write is waiting for its commit. */
function openWithLateReads(dataDir, reads) {
  const engine = openEngine(dataDir, Date.now);
  engine.sql.pragma('synchronous = OFF');
  const flush = engine.writer.flush.bind(engine.writer);
  engine.writer.flush = () => {
    for (const read of reads.splice(0)) read();
    flush();
  };
  return { engine, store: createEmbeddedStore(engine) };
}

test('however writes, grants, pages, rollbacks and restarts interleave, a reader ends with exactly what they may see', async () => {
  const dataDir = scratchFolder();
  const lateReads = [];
  let { store, engine } = openWithLateReads(dataDir, lateReads);
  onTestFinished(() => engine.close());

  const converges = fc.asyncProperty(
    fc.array(action, { maxLength: 50, size: 'max' }),
    async (actions) => {
      const userId = unique('reader');
      const own = (name: string | number) => `${userId}.${name}`;
      const written = new Map<string, { audience: string[]; version: number }>();
      const grantors: string[][] = [];
      const held = new Map<string, number>();
      const leaks = [];
      let cursor = '0';
      const mayRead = (id: string) =>
        written.get(id)?.audience.some((name) => grantors.flat().includes(name));

      function readPage(limit: number) {
        const query = { since: parseCursor(cursor), limit, revocations: true };
        const { rows, last } = engine.feed(engine.access.of(userId), query);
        for (const { id, revision } of rows) {
          if (revision && !mayRead(id)) leaks.push(id);
          if (revision) held.set(id, JSON.parse(revision.json).version);
          else held.delete(id);
        }
        cursor = formatCursor(last);
        return rows.length;
      }

      for (const [version, step] of actions.entries()) {
        if (step.inNextCommit) lateReads.push(() => readPage(step.readPage));
        else if ('readPage' in step) readPage(step.readPage);
        else if ('restart' in step) {
          const grants = [{ userId, channels: ['a', 'b', 'c'].map(own) }];
          const undone = [
            doc(own(0), [own('a')], { version, grants }),
            doc(own(1), [], { version, n: 1n }),
          ];
          await expect(store.putNewer(undone)).rejects.toThrow('BigInt');
          if (!step.restart) continue;
          await engine.close();
          ({ store, engine } = openWithLateReads(dataDir, lateReads));
        } else if ('remove' in step) {
          await store.remove([own(step.remove)]);
          written.delete(own(step.remove));
        } else if ('write' in step) {
          await store.putNewer([doc(own(step.write), step.audience.map(own), { version })]);
          written.set(own(step.write), { audience: step.audience, version });
        } else {
          const grants = [{ userId, channels: step.granted.map(own) }];
          await store.putNewer([doc(own(`grant${step.grantor}`), [], { version, grants })]);
          grantors[step.grantor] = step.granted;
        }
      }
      lateReads.length = 0;
      while (readPage(2) > 0);
      expect(leaks).toEqual([]);
      const readable = [...written].filter(([id]) => mayRead(id));
      expect(held).toEqual(new Map(readable.map(([id, { version }]) => [id, version])));
    },
  );
  await fc.assert(converges, {
    seed: 1,
    numRuns: 400,
    examples: [[RETURNS_AFTER_REVOCATION], [REMOVED_DURING_REVOCATION]],
  });
});
