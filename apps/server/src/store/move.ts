import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { INSTALLATION_ID } from '../installation';
import { slices } from './slices';
import { createEmbeddedStore } from './sqlite/embedded-store';
import type { Engine } from './sqlite/engine';
import type { Attachment, Document, Store } from './store';

const PROGRESS_ID = 'move';
const DOCUMENTS_PER_STEP = 200;
const UPLOADS_AT_ONCE = 4;

/** The move cannot go on, for a reason that the operator can act on. */
export class MoveError extends Error {}

export interface MoveProgress {
  stage: 'copying' | 'verifying';
  done: number;
  total: number;
}

/** What was found on the target, each compared with its original. */
export interface MoveCounts {
  documents: number;
  attachments: number;
}

interface Original extends Document {
  epoch?: string;
  _attachments?: Record<string, { length: number }>;
}

/** Kept on the target, so that any later run resumes from it. */
interface Checkpoint extends Document {
  /** Names the source, and the last change that it had. */
  source: string;
  copied: number;
}

/** Copies a stopped embedded installation to an empty store. The source keeps all its data. */
export async function moveInstallation(
  engine: Engine,
  target: Store,
  report: (progress: MoveProgress) => void,
): Promise<MoveCounts> {
  const source = createEmbeddedStore(engine);
  const installation = await source.get<Original>(INSTALLATION_ID);
  if (!installation) throw new MoveError('The data folder holds no installation.');
  const ids = engine.documents.ids().filter((id) => id !== INSTALLATION_ID);
  const total = ids.length;
  const checkpoint = await resume(target, `${installation.epoch}:${engine.writer.seq}`);

  let { copied } = checkpoint;
  for (const step of slices(ids.slice(copied), DOCUMENTS_PER_STEP)) {
    await copy(await source.getMany(step), source, target);
    copied += step.length;
    await target.putNewer([{ ...checkpoint, version: copied, copied } as Checkpoint]);
    report({ stage: 'copying', done: copied, total });
  }

  const counts: MoveCounts = { documents: 0, attachments: 0 };
  let done = 0;
  for (const step of slices(ids, DOCUMENTS_PER_STEP)) {
    for (const copy of await verify(await source.getMany(step), target)) {
      counts.documents += 1;
      counts.attachments += Object.keys(copy._attachments ?? {}).length;
    }
    done += step.length;
    report({ stage: 'verifying', done, total });
  }

  // Written last, and with a new epoch, which makes every app sync afresh.
  await target.putNewer([{ ...installation, epoch: randomUUID() } as Original]);
  await target.remove([PROGRESS_ID]);
  return counts;
}

async function resume(target: Store, source: string): Promise<Checkpoint> {
  if (await target.get(INSTALLATION_ID)) {
    throw new MoveError('App Services already holds an installation. Move to an empty bucket.');
  }
  const fresh = { _id: PROGRESS_ID, type: 'move', version: 0, audience: [], source, copied: 0 };
  await target.putNewer([fresh]);
  const checkpoint = await target.get<Checkpoint>(PROGRESS_ID);
  if (checkpoint?.source === source) return checkpoint;
  throw new MoveError(
    'App Services holds part of a move from other data, or from before this folder last changed. ' +
      'Start again with an empty bucket.',
  );
}

async function copy(originals: Original[], source: Store, target: Store): Promise<void> {
  await target.putNewer(originals.filter(({ _attachments }) => !_attachments));
  const withAttachments = originals.filter(({ _attachments }) => _attachments);
  for (const some of slices(withAttachments, UPLOADS_AT_ONCE)) {
    await Promise.all(some.map((original) => upload(original, source, target)));
  }
}

async function upload(original: Original, source: Store, target: Store): Promise<void> {
  const attachments: Record<string, Attachment> = {};
  for (const name of Object.keys(original._attachments ?? {})) {
    const attachment = await source.getAttachment(original._id, name);
    if (attachment) attachments[name] = attachment;
  }
  await target.createWithAttachments(original, attachments);
}

/** Resolves to the copies. Only a document that has expired meanwhile may be missing. */
async function verify(originals: Original[], target: Store): Promise<Original[]> {
  const copies = await target.getMany<Original>(originals.map(({ _id }) => _id));
  const byId = new Map(copies.map((copy) => [copy._id, copy]));
  for (const original of originals) {
    const copy = byId.get(original._id);
    const hasExpired = original.expiresAt !== undefined && original.expiresAt <= Date.now();
    if (copy ? dequal(contentOf(copy), contentOf(original)) : hasExpired) continue;
    throw new MoveError(`${original._id} is ${copy ? 'different' : 'missing'} on App Services.`);
  }
  return copies;
}

function contentOf({ _attachments = {}, ...fields }: Original): object {
  const lengths = Object.entries(_attachments).map(([name, { length }]) => [name, length]);
  return { ...fields, _rev: undefined, _attachments: Object.fromEntries(lengths) };
}
