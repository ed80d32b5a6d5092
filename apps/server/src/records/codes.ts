import { randomInt } from 'node:crypto';
import { MINUTE } from '@junk-market/domain';
import type { Document, Store, Stored } from '../store/store';
import type { StoredId } from './stored-id';

/** How long the attempt that used a code may repeat itself. */
const RETRY_MS = 10 * MINUTE;

/** An owner, such as a person, has at most one code for each purpose. */
export interface Slot<Purpose extends string = string> {
  purpose: Purpose;
  ownerId: string;
}

export interface CodeRule {
  digits: number;
  lifetimeMs: number;
}

/** Says which code is the slot's, and whether it has been used. */
export interface SlotDocument extends Document, Slot {
  codeId: string;
  issuedAt: number;
  expiresAt: number;
  used?: { attemptId: string; at: number };
}

/** Leads from a code to its slot. Its id is the code's keyed hash, and the code is stored nowhere. */
interface CodeDocument extends Document {
  slotId: string;
}

/** Secret codes for links and cards. One that is only ever looked up serves until it expires. */
export class Codes {
  constructor(private readonly parts: { store: Store; storedId: StoredId; now(): number }) {}

  /** The slot's earlier code stops working. */
  async issue(slot: Slot, rule: CodeRule): Promise<{ code: string; expiresAt: number }> {
    const { store, now } = this.parts;
    const code = Array.from({ length: rule.digits }, () => randomInt(10)).join('');
    const [codeId, slotId] = [this.codeId(code), this.slotId(slot)];
    const common = { audience: [], expiresAt: now() + rule.lifetimeMs };
    const pointer: CodeDocument = { _id: codeId, type: 'code', version: 1, slotId, ...common };
    const earlier = await store.get<SlotDocument>(slotId);
    const version = (earlier?.version ?? 0) + 1;
    const next = {
      _id: slotId,
      type: 'codeSlot',
      version,
      codeId,
      issuedAt: now(),
      ...slot,
      ...common,
    };
    const saved =
      (await store.commit(pointer, undefined)) && (await store.commit(next, earlier?._rev));
    if (!saved) return this.issue(slot, rule);
    if (earlier) await store.remove([earlier.codeId]);
    return { code, expiresAt: common.expiresAt };
  }

  /** The slot of a code that still works. With `attemptId`, also of one that this attempt used. */
  async find(code: string, attemptId?: string): Promise<Slot | undefined> {
    const slot = await this.working(code, attemptId);
    return slot && { purpose: slot.purpose, ownerId: slot.ownerId };
  }

  /** Resolves to true for one attempt only, however many servers are asked at once. */
  async use(code: string, attemptId: string): Promise<boolean> {
    const stored = await this.working(code, attemptId);
    if (!stored || stored.used) return stored !== undefined;
    const { _rev, ...slot } = stored;
    const used = { attemptId, at: this.parts.now() };
    const next: SlotDocument = { ...slot, version: slot.version + 1, used };
    return (await this.parts.store.commit(next, _rev)) ? true : this.use(code, attemptId);
  }

  /** Those of the slots that hold a code which has not expired. */
  async list<P extends string>(slots: Slot<P>[]) {
    const live = (await this.read(slots)).filter(({ expiresAt }) => expiresAt > this.parts.now());
    return live.map(({ purpose, expiresAt, used }) => ({
      purpose: purpose as P,
      expiresAt,
      isUsed: used !== undefined,
    }));
  }

  async cancel(slots: Slot[]): Promise<void> {
    const ids = (await this.read(slots)).flatMap(({ _id, codeId }) => [codeId, _id]);
    if (ids.length > 0) await this.parts.store.remove(ids);
  }

  /** Puts in a slot that was read from another copy of this market's data. */
  async adopt(slot: SlotDocument): Promise<void> {
    const { _id: slotId, codeId, expiresAt } = slot;
    const pointer: CodeDocument = {
      _id: codeId,
      type: 'code',
      version: 1,
      audience: [],
      expiresAt,
      slotId,
    };
    await this.cancel([slot]);
    await this.parts.store.putNewer([pointer, slot]);
  }

  private async working(
    code: string,
    attemptId?: string,
  ): Promise<Stored<SlotDocument> | undefined> {
    const { store, now } = this.parts;
    const pointer = await store.get<CodeDocument>(this.codeId(code));
    const slot = pointer && (await store.get<SlotDocument>(pointer.slotId));
    if (!slot || slot.codeId !== pointer._id || slot.expiresAt <= now()) return undefined;
    const { used } = slot;
    return !used || (used.attemptId === attemptId && now() - used.at < RETRY_MS) ? slot : undefined;
  }

  private read(slots: Slot[]): Promise<SlotDocument[]> {
    return this.parts.store.getMany(slots.map((slot) => this.slotId(slot)));
  }

  // An id keeps the first two parts of its name readable, and hashes the whole.
  private codeId(code: string): string {
    return this.parts.storedId(`code:hash:${code}`);
  }

  private slotId({ purpose, ownerId }: Slot): string {
    return this.parts.storedId(`codeSlot:${purpose}:${ownerId}`);
  }
}
