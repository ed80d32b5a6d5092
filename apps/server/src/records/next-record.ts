import { dayKey, index } from '@junk-market/domain';
import type { Decision, Projected } from '@junk-market/domain/server';
import { dequal } from 'dequal';
import type { Document } from '../store/store';
import { type Debt, type Entry, erased, type Kind, notification, type Owed } from './record';

/** The server that commits settles its own debts. After this long, any worker checks that it did. */
export const GRACE_MS = 5000;

export interface Draft<State> {
  id: string;
  version: number;
  before: State | undefined;
  decision: Decision<State>;
  /** What earlier commits still owe. */
  owed: Owed;
  /** The documents will be written with the record itself, so they are never owed. */
  atomic: boolean | undefined;
  now: number;
}

export interface NextEntry<State> {
  entry: Entry<State>;
  derived: Document[];
  /** The new debts that need not wait. */
  urgent: Debt[];
}

type Projection = ReadonlyMap<string, Projected>;

const NOTHING: Projection = new Map();

// A state is projected when it is made, and is compared with when the next one is.
const projections = new WeakMap<object, Projection>();

export function projectionOf<State extends object>(kind: Kind<State>, state: State): Projection {
  const projection = projections.get(state) ?? byId(kind.project(state));
  projections.set(state, projection);
  return projection;
}

/** The record to commit, and the documents to write after it. */
export function nextEntry<State extends object>(
  kind: Kind<State>,
  draft: Draft<State>,
): NextEntry<State> {
  const { id, version, decision, now } = draft;
  const { state, notices = [], effects = [] } = decision;
  const [was, is] = toCompare(kind, draft);
  const debts = effects.map((effect, position) => ({
    key: `${id}.${version}.${position}`,
    effect,
    dueAt: now + (effect.delayMs ?? GRACE_MS),
    attempts: 0,
  }));
  const toWrite: Owed = {
    documentIds: [...new Set([...draft.owed.documentIds, ...changedIds(was, is)])],
    inbox: [
      ...draft.owed.inbox,
      ...notices.map((notice) => ({ requestId: id, occasion: version, at: now, ...notice })),
    ],
    debts: [...draft.owed.debts, ...debts],
  };
  const owed = draft.atomic ? { documentIds: [], inbox: [], debts: toWrite.debts } : toWrite;
  const dueAt = dueAtOf(owed, kind.deadline?.(state), now);
  const audience =
    dueAt === undefined ? kind.indexes(state) : [...kind.indexes(state), index.due(dayKey(dueAt))];
  const grants = kind.grants?.(state);
  return {
    entry: {
      _id: `${kind.type}:${id}`,
      type: kind.type,
      version,
      audience,
      grants,
      id,
      state,
      owed,
      dueAt,
    },
    derived: derivedDocuments(
      toWrite,
      draft.owed.documentIds.length > 0 ? projectionOf(kind, state) : is,
      version,
    ),
    urgent: debts.filter(({ effect }) => !effect.delayMs),
  };
}

export function stamped(document: Projected, version: number): Document {
  return { version, ...document };
}

function byId(documents: Projected[]): Projection {
  return new Map(documents.map((document) => [document._id, document]));
}

/** The documents before and after a change. Those that it cannot have touched may be in neither. */
function toCompare<State extends object>(
  kind: Kind<State>,
  { before, decision: { state } }: Draft<State>,
): [Projection, Projection] {
  const added = before === state ? [] : before && kind.additions?.(before, state);
  if (added) return [NOTHING, byId(added)];
  return [before ? projectionOf(kind, before) : NOTHING, projectionOf(kind, state)];
}

function changedIds(before: Projection, after: Projection): string[] {
  const gone = [...before.keys()].filter((id) => !after.has(id));
  return [...gone, ...[...after.keys()].filter((id) => !dequal(before.get(id), after.get(id)))];
}

// In the projection's order, so that the Request stays last.
function derivedDocuments(
  { documentIds, inbox }: Owed,
  projection: Projection,
  version: number,
): Document[] {
  const owedIds = new Set(documentIds);
  const stubs = documentIds.filter((id) => !projection.has(id)).map((id) => erased(id, version));
  const current = [...projection.values()].filter(({ _id }) => owedIds.has(_id));
  return [
    ...stubs,
    ...inbox.map(notification),
    ...current.map((document) => stamped(document, version)),
  ];
}

// Never in the past, or it could land in a day that the workers have finished with.
function dueAtOf(
  { documentIds, inbox, debts }: Owed,
  deadline: number | undefined,
  now: number,
): number | undefined {
  const times = debts.map(({ dueAt }) => dueAt);
  if (deadline !== undefined) times.push(deadline);
  if (documentIds.length + inbox.length > 0) times.push(now + GRACE_MS);
  return times.length > 0 ? Math.max(now, Math.min(...times)) : undefined;
}
