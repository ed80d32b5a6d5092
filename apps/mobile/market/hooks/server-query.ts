import type { QueryInput, QueryName, QueryOutput, Refusal, Result } from '@junk-market/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useClient } from '@/market/session/client';

export interface ServerQuery<T> {
  /** The last answer, which stays while a newer one is fetched or refused. */
  data: T | undefined;
  loading: boolean;
  refusal: Refusal | undefined;
  retry(): Promise<unknown>;
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}

/** For a query function of react-query, which takes a failure as a rejection. */
export async function unwrap<T>(asking: Promise<Result<T>>): Promise<T> {
  const result = await asking;
  return result.ok ? result.value : Promise.reject(result);
}

/** Asks again on reconnecting. Nothing is asked while `input` is undefined. */
export function useServerQuery<N extends QueryName>(
  name: N,
  input: QueryInput<N> | undefined,
  caching?: { gcTime: number },
): ServerQuery<QueryOutput<N>> {
  const client = useClient();
  const { data, isLoading, error, refetch } = useQuery({
    ...caching,
    queryKey: [name, input],
    queryFn: input ? () => unwrap(client.query(name, input)) : skipToken,
  });
  return { data, loading: isLoading, refusal: error ?? undefined, retry: () => refetch() };
}
