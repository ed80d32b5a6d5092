import {
  check,
  ok,
  type QueryInput,
  type QueryName,
  queries,
  type Result,
} from '@junk-market/domain';
import { standingOf } from '@junk-market/domain/server';
import { utcOffsetAt } from '../atlas';
import { admit, type QueryHandler } from '../commands/caller';
import type { Market } from '../market';
import { guidePrices } from './guide-prices';
import { history, monthlyTotals, receipt } from './history';
import { myData } from './my-data';
import { person } from './person';

/** These need a session but no profile, since the first screen after sign-in uses them. */
const BEFORE_REGISTERING: { [N in QueryName]?: QueryHandler<N, string> } = {
  async me({ accounts }, userId) {
    const account = await accounts.read(userId);
    return ok({ userId, standing: account ? standingOf(account) : 'new' });
  },
  clockAt: async ({ now }, _userId, point) => ok({ utcOffsetMinutes: utcOffsetAt(point, now()) }),
};

const HANDLERS: { [N in QueryName]?: QueryHandler<N> } = {
  history,
  monthlyTotals,
  receipt,
  person,
  guidePrices,
  myData,
};

export async function runQuery(
  market: Market,
  { userId, name, body }: { userId: string; name: QueryName; body: unknown },
): Promise<Result<unknown>> {
  const input = check<QueryInput<QueryName>>(queries[name].input, body);
  if (!input.ok) return input;
  const open = BEFORE_REGISTERING[name] as QueryHandler<QueryName, string> | undefined;
  if (open) return open(market, userId, input.value);
  const caller = await admit(market, userId, name);
  return caller.ok
    ? (HANDLERS[name] as QueryHandler<QueryName>)(market, caller.value, input.value)
    : caller;
}
