import type { Attachment } from '../store';
import type { Connection } from './format';
import type { Writer } from './writer';

/** A document's `_attachments`, which describe them without their bytes. */
export type Stubs = Record<string, { content_type: string; length: number; stub: true }>;

export interface Attachments {
  get(id: string, name: string): Attachment | undefined;
  add(id: string, attachments: Record<string, Attachment>): Stubs;
  removeAll(id: string): void;
}

export function createAttachments(sql: Connection, writer: Writer): Attachments {
  const select = sql.prepare<[string, string], Attachment>(
    `SELECT content_type AS contentType, substr(bytes, 1, length) AS data
     FROM attachments JOIN slots USING (slot) WHERE id = ? AND name = ?`,
  );

  return {
    get: (id, name) => select.get(id, name),

    add(id, attachments) {
      const stubs: Stubs = {};
      for (const [name, { contentType, data }] of Object.entries(attachments)) {
        writer.ask('attach', id, name, contentType, data);
        stubs[name] = { content_type: contentType, length: data.length, stub: true };
      }
      return stubs;
    },

    removeAll: (id) => writer.ask('detachAll', id),
  };
}
