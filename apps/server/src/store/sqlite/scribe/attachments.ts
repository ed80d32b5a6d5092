import type { Connection } from '../format';
import type { Slot, Slots } from './slots';

export function attachmentWrites(sql: Connection, slots: Slots) {
  const insert = sql.prepare('INSERT INTO attachments VALUES (?, ?, ?, ?, ?, ?)');
  const remove = sql.prepare<[string], Slot>(
    'DELETE FROM attachments WHERE id = ? RETURNING slot, size',
  );

  return {
    attach(id: string, name: string, contentType: string, data: Uint8Array): void {
      const { slot, size } = slots.write(data);
      insert.run(id, name, contentType, slot, size, data.length);
    },

    detachAll(id: string): void {
      for (const slot of remove.all(id)) slots.release(slot);
    },
  };
}
