import { refuse } from '@junk-market/domain';
import { decideAccountForSystem } from '@junk-market/domain/server';
import type { Handler, Market } from '../../market';

/** Each run adds one key and clears up to this many, so the account's list stays short. */
const KEYS_CHECKED = 3;

/**
 * Adds a deal to a person's tally exactly once. The account keeps the task's key for as long as the
 * deal still lists the task. The deal is read after the account, so a slow worker either finds the
 * task gone or loses the account's compare-and-swap.
 */
export const addToTally: Handler<'addToTally'> = async (market, { id, key, effect }) => {
  const task = { requestId: id, key };
  await market.accounts.update(effect.userId, async (account, now) => {
    if (!(await isPending(market, task))) return refuse('notFound');
    const oldest = account.counted.slice(0, KEYS_CHECKED);
    const pending = await Promise.all(oldest.map((earlier) => isPending(market, earlier)));
    const finished = oldest.filter((_, position) => !pending[position]).map((each) => each.key);
    const command = { type: 'addToTally', task, delta: effect.delta, finished } as const;
    return decideAccountForSystem(account, command, now);
  });
  return undefined;
};

async function isPending(
  { deals }: Market,
  { requestId, key }: { requestId: string; key: string },
): Promise<boolean> {
  const record = await deals.record(requestId);
  return record?.pending.tasks.some((task) => task.key === key) ?? false;
}
