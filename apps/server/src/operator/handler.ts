import type { Result } from '@junk-market/domain';
import type { Named } from '@junk-market/domain/operator/records';
import type { ViewInput, ViewName, ViewOutput } from '@junk-market/domain/operator/views';
import type { Market } from '../market';

export type View<N extends ViewName> = (
  market: Market,
  input: ViewInput<N>,
) => Promise<Result<ViewOutput<N>>>;

/** Looks people up in one read. Someone who has been purged has no name. */
export async function namer(
  { accounts }: Market,
  userIds: readonly (string | undefined)[],
): Promise<(userId: string) => Named> {
  const found = await accounts.readMany([...new Set(userIds)].flatMap((id) => id || []));
  const names = new Map(found.map(({ id, preferences }) => [id, preferences.displayName]));
  return (id) => ({ id, name: names.get(id) ?? '' });
}
