import { check, commands, isRefusalCode, type Refusal } from '@junk-market/domain';
import { z } from 'zod';
import type { KeyValueStore } from './environment';
import { isQueueable, type QueueableName, type QueuedCommand } from './queueable';
import { readStored } from './stored';

export const OUTBOX_KEY_PREFIX = 'outbox.';

export interface OutboxEntry<N extends QueueableName = QueueableName> {
  command: QueuedCommand<N>;
  /** Its place in the queue, which a change of the clock cannot alter. */
  position: number;
  queuedAt: number;
  /** The server will not do it. It stays until the person has seen why, and removes it. */
  refusal?: Refusal;
  /** The device is full, so the entry lasts only until the app closes. */
  unsaved?: boolean;
}

const entrySchema = z.object({
  command: z
    .looseObject({ type: z.string(), commandId: z.string() })
    .refine(
      (command) => isQueueable(command.type) && check<object>(commands[command.type], command).ok,
    ),
  position: z.number(),
  queuedAt: z.number(),
  refusal: z.looseObject({ code: z.string().refine(isRefusalCode) }).optional(),
  unsaved: z.boolean().optional(),
});

const keyOf = ({ command }: OutboxEntry): string => OUTBOX_KEY_PREFIX + command.commandId;

/** Each entry has a key of its own, so two tabs that write at once lose nothing. */
export class OutboxStore {
  constructor(private readonly store: KeyValueStore) {}

  /** Oldest first. */
  all(): OutboxEntry[] {
    return this.store
      .keys()
      .filter((key) => key.startsWith(OUTBOX_KEY_PREFIX))
      .sort()
      .flatMap((key) => (readStored(this.store, key, entrySchema) as OutboxEntry | undefined) ?? [])
      .sort((a, b) => a.position - b.position);
  }

  has(entry: OutboxEntry): boolean {
    return this.store.getString(keyOf(entry)) !== undefined;
  }

  put(entry: OutboxEntry): void {
    const write = (value: OutboxEntry) => this.store.set(keyOf(entry), JSON.stringify(value));
    if (write(entry) === false) write({ ...entry, unsaved: true });
  }

  remove(entry: OutboxEntry): void {
    this.store.remove(keyOf(entry));
  }
}
