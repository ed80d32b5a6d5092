import type { Attachment } from '../store';
import type { Connection } from './format';
import type { Slot, Slots } from './slots';

/** A document's `_attachments`, which describe them without their bytes. */
export type Stubs = Record<string, { content_type: string; length: number; stub: true }>;

export interface Attachments {
  get(id: string, name: string): Attachment | undefined;
  add(id: string, attachments: Record<string, Attachment>): Stubs;
  removeAll(id: string): void;
}

export function createAttachments(sql: Connection, slots: Slots): Attachments {
  const select = sql.prepare<[string, string], Attachment>(
    `SELECT content_type AS contentType, substr(bytes, 1, length) AS data
     FROM attachments JOIN slots USING (slot) WHERE id = ? AND name = ?`,
  );
  const insert = sql.prepare('INSERT INTO attachments VALUES (?, ?, ?, ?, ?, ?)');
  const remove = sql.prepare<[string], Slot>(
    'DELETE FROM attachments WHERE id = ? RETURNING slot, size',
  );

  return {
    get: (id, name) => select.get(id, name),

    add(id, attachments) {
      const stubs: Stubs = {};
      for (const [name, { contentType, data }] of Object.entries(attachments)) {
        const { slot, size } = slots.write(data);
        insert.run(id, name, contentType, slot, size, data.length);
        stubs[name] = { content_type: contentType, length: data.length, stub: true };
      }
      return stubs;
    },

    removeAll(id) {
      for (const slot of remove.all(id)) slots.release(slot);
    },
  };
}
