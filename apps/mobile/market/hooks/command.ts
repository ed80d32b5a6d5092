import type { CommandInput, CommandName, CommandReply, Refusal, Result } from '@junk-market/domain';
import { useCallback, useState } from 'react';
import { useClient } from '@/market/session/client';

export interface CommandState<N extends CommandName> {
  /** Never rejects. By the time it resolves, the cache holds what the command changed. */
  send(input: CommandInput<N>): Promise<Result<CommandReply>>;
  busy: boolean;
  /** Why the last try failed, until the next try or `reset`. */
  refusal: Refusal | undefined;
  reset(): void;
}

export function useCommand<N extends CommandName>(name: N): CommandState<N> {
  const client = useClient();
  const [underWay, setUnderWay] = useState(0);
  const [refusal, setRefusal] = useState<Refusal>();
  const reset = useCallback(() => setRefusal(undefined), []);
  const send = useCallback(
    async (input: CommandInput<N>) => {
      setRefusal(undefined);
      setUnderWay((count) => count + 1);
      const result = await client.send(name, input);
      setUnderWay((count) => count - 1);
      if (!result.ok) setRefusal(result);
      return result;
    },
    [client, name],
  );
  return { send, busy: underWay > 0, refusal, reset };
}
