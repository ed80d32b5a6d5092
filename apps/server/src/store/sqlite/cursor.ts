/**
 * A place in a person's feed. A grant or revocation at change `at` brings in older documents, which
 * are ordered under it by their own `seq`. For any other row the two are equal.
 */
export interface Position {
  at: number;
  seq: number;
}

export function parseCursor(cursor: string): Position {
  const [at = 0, seq = at] = cursor.split(':').map(Number);
  return { at, seq };
}

export function formatCursor({ at, seq }: Position): string {
  return at === seq ? `${seq}` : `${at}:${seq}`;
}

export function comparePositions(a: Position, b: Position): number {
  return a.at - b.at || a.seq - b.seq;
}

/** The `seq` up to which a reader at `cursor` has had the rows that change `trigger` brought in. */
export function seenUpTo(cursor: Position, trigger: number): number {
  if (trigger > cursor.at) return 0;
  if (trigger === cursor.at) return cursor.seq;
  return cursor.seq < cursor.at ? cursor.at - 1 : cursor.at;
}
