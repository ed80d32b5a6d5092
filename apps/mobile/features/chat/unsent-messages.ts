import type { Job, OutboxEntry } from '@junk-market/client';
import { useOutbox } from '@/market/hooks/documents';

export type UnsentMessage = OutboxEntry<'sendMessage'>;

/** My messages that the server does not have. After a lost reply, the feed may know better. */
export function useUnsentMessages({ request, messages }: Job): UnsentMessage[] {
  return useOutbox().filter(
    (entry): entry is UnsentMessage =>
      entry.command.type === 'sendMessage' &&
      entry.command.requestId === request.requestId &&
      !messages.some(({ commandId }) => commandId === entry.command.commandId),
  );
}
