import type { Connection } from './format';

export interface Slot {
  slot: number;
  size: number;
  /** How many of its bytes are content. */
  length: number;
}

export interface Slots {
  /** Stores `content`, leaving nothing of what `previous` held. */
  write(content: Buffer | string, previous?: Slot): Slot;
  release(slot: Slot): void;
}

/**
 * Holds every document body and attachment. Deleting or resizing a row makes SQLite rebalance its
 * pages, which strews copies of neighbouring rows where even `secure_delete` misses them. So these
 * rows are only appended, or overwritten at the same size, and erasing needs no VACUUM.
 */
export function createSlots(sql: Connection): Slots {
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

  function write(content: Buffer | string, previous?: Slot): Slot {
    const length = Buffer.byteLength(content);
    const size = sizeClass(length);
    const bytes = padded(content, size);
    if (previous?.size === size) {
      overwrite.run(bytes, previous.slot);
      return { slot: previous.slot, size, length };
    }
    if (previous) release(previous);
    return { slot: allocate(bytes), size, length };
  }

  return { write, release };
}

/** Four sizes to each doubling: few enough that slots are reused, close enough to waste little. */
function sizeClass(length: number): number {
  const step = Math.max(256, 2 ** (Math.floor(Math.log2(length)) - 2));
  return Math.ceil(length / step) * step;
}

function padded(content: Buffer | string, size: number): Buffer {
  const bytes = Buffer.allocUnsafe(size);
  return bytes.fill(0, typeof content === 'string' ? bytes.write(content) : content.copy(bytes));
}
