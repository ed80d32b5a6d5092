import type { Database } from 'better-sqlite3';

/** Content that has outgrown one slot, as a deal does, will go on growing. */
const GROWTH_FACTOR = 1.5;
/** Content moves out of a slot that is more than this many times too large. */
const MOST_OVERSIZE = 2;

export interface Slot {
  slot: number;
  size: number;
}

export interface Slots {
  /** Stores `content`, in `previous` if it fits, and leaves nothing of what that held. */
  write(content: Uint8Array | string, previous?: Slot): Slot;
  release(slot: Slot): void;
}

/**
 * Holds every document body and attachment. Deleting or resizing a row makes SQLite rebalance its
 * pages, which leaves copies of neighbouring rows where even `secure_delete` misses them. So these
 * rows are only appended, or overwritten at the same size, and erasing needs no VACUUM.
 */
export function createSlots(sql: Database): Slots {
  const append = sql.prepare('INSERT INTO slots (bytes) VALUES (?)');
  const overwrite = sql.prepare('UPDATE slots SET bytes = ? WHERE slot = ?');
  const addFree = sql.prepare('INSERT INTO free_slots VALUES (?, ?)');
  const takeFree = sql.prepare('DELETE FROM free_slots WHERE size = ? AND slot = ?');
  const findFree = sql
    .prepare<[number], number>('SELECT slot FROM free_slots WHERE size = ? LIMIT 1')
    .pluck();

  function release({ slot, size }: Slot): void {
    overwrite.run(padded('', size), slot);
    addFree.run(size, slot);
  }

  function allocate(bytes: Buffer): number {
    const slot = findFree.get(bytes.length);
    if (slot === undefined) return Number(append.run(bytes).lastInsertRowid);
    takeFree.run(bytes.length, slot);
    overwrite.run(bytes, slot);
    return slot;
  }

  function write(content: Uint8Array | string, previous?: Slot): Slot {
    const length = Buffer.byteLength(content);
    if (previous && length <= previous.size && previous.size <= sizeClass(length) * MOST_OVERSIZE) {
      overwrite.run(padded(content, previous.size), previous.slot);
      return previous;
    }
    if (previous) release(previous);
    const size = sizeClass(previous && length > previous.size ? length * GROWTH_FACTOR : length);
    return { slot: allocate(padded(content, size)), size };
  }

  return { write, release };
}

/** Four sizes to each doubling: few enough that slots are reused, close enough to waste little. */
function sizeClass(length: number): number {
  const step = Math.max(256, 2 ** (Math.floor(Math.log2(length)) - 2));
  return Math.ceil(length / step) * step;
}

function padded(content: Uint8Array | string, size: number): Buffer {
  const bytes = Buffer.alloc(size);
  if (typeof content === 'string') bytes.write(content);
  else bytes.set(content);
  return bytes;
}
