import type { Projected } from '@junk-market/domain/server';
import { dequal } from 'dequal';
import type { Document } from '../store/store';
import type { RecordKind } from './record';
import type { StoredId } from './stored-id';

/** The documents that follow from a state, by name. */
export type Projection = ReadonlyMap<string, Projected>;

// Each state is needed twice: as the result of one change, and as the start of the next.
const projections = new WeakMap<object, Projection>();

export function projectionOf<State extends object>(
  kind: RecordKind<State>,
  state: State | undefined,
): Projection {
  if (!state) return new Map();
  const projection =
    projections.get(state) ??
    new Map(kind.project(state).map((document) => [document._id, document]));
  projections.set(state, projection);
  return projection;
}

/** The names of the documents that are new, different or gone. */
export function changedNames(before: Projection, after: Projection): string[] {
  const gone = [...before.keys()].filter((name) => !after.has(name));
  const differs = (name: string) => !dequal(before.get(name), after.get(name));
  return [...gone, ...[...after.keys()].filter(differs)];
}

/** The record's version goes on each document, so that an older one never overwrites a newer. */
export function toStored(document: Projected, version: number, storedId: StoredId): Document {
  return { version, ...document, _id: storedId(document._id) };
}
