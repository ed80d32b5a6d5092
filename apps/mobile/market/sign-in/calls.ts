import type { MarketClient } from '@junk-market/client';
import type { Answer, Refusal, Result } from '@junk-market/domain';
import {
  type OpenSignInName,
  type SignInInput,
  type SignInName,
  type SignInOutput,
  signInFunctions,
  type WaysIn,
} from '@junk-market/domain/api/sign-in';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrap } from '@/market/hooks/server-query';
import { useClient } from '@/market/session/client';

type Name = Exclude<SignInName, OpenSignInName>;

export function askSignIn<N extends Name>(
  client: MarketClient,
  name: N,
  input: SignInInput<N>,
): Promise<Result<SignInOutput<N>>> {
  const answer: Answer<unknown> = signInFunctions[name];
  return client.post(`/api/sign-in/${name}`, input, answer as Answer<SignInOutput<N>>);
}

export function useWaysIn(refetchInterval?: number): UseQueryResult<WaysIn> {
  const client = useClient();
  const queryFn = () => unwrap(askSignIn(client, 'waysIn', {}));
  return useQuery({ queryKey: ['waysIn'], queryFn, refetchInterval, gcTime: 0 });
}

/** Whatever is on screen is asked for again afterwards, since it may show what has changed. */
export function useSignInChange<N extends Name>(
  name: N,
): UseMutationResult<SignInOutput<N>, Refusal, SignInInput<N>> {
  const client = useClient();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input) => unwrap(askSignIn(client, name, input)),
    onSettled: () => queries.invalidateQueries(),
    networkMode: 'always',
    gcTime: 0,
  });
}
