import type { Submitted } from '@junk-market/client';
import type { CommandInput, CommandName, Refusal, Result } from '@junk-market/domain';
import { useCallback, useState } from 'react';
import { useClient } from '@/market/session/client';

export interface CommandState<N extends CommandName> {
  /**
   * Never rejects. By the time it resolves, `useJob` shows what the command changed. One that may
   * wait goes through the outbox, and succeeds with `isWaiting` if the server has not answered.
   */
  send(input: CommandInput<N>): Promise<Result<Submitted>>;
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
      const result = await client.submit(name, input);
      setUnderWay((count) => count - 1);
      if (!result.ok) setRefusal(result);
      return result;
    },
    [client, name],
  );
  return { send, busy: underWay > 0, refusal, reset };
}
