import type { Decision, Effect } from '@junk-market/domain/server';
import type { Market } from '../../market';
import type { Providers } from '../../providers/providers';
import type { Debt } from '../../records/record';
import { announce } from './announce';
import { refund, watchIntent } from './cards';
import { endSessions, leaveDeals, mirrorBlock } from './departures';
import { clearInbox, purge } from './purge';
import { forgetSubscriber, push, pushNearby, syncDevices } from './push';
import { credit } from './tally';

/** `id` is the request or the person whose record holds the debt. */
export type Task<K extends Effect['kind']> = {
  id: string;
  effect: Extract<Effect, { kind: K }>;
} & Pick<Debt, 'key' | 'attempts'>;

/** May run more than once, and on two servers at a time. `later` asks to be run again. */
export type Handler<K extends Effect['kind']> = (
  market: Market,
  task: Task<K>,
) => Promise<'later' | undefined>;

export const HANDLERS: { [K in Effect['kind']]: Handler<K> } = {
  announce,
  credit,
  endSessions,
  leaveDeals,
  mirrorBlock,
  purge,
  clearInbox,
  watchIntent,
  refund,
  push,
  pushNearby,
  syncDevices,
  forgetSubscriber,
};

const PUSH_EFFECTS: Effect['kind'][] = ['push', 'pushNearby', 'syncDevices', 'forgetSubscriber'];

export async function settleDebt(
  market: Market,
  { key, attempts, effect }: Debt,
  id: string,
): ReturnType<Handler<never>> {
  const handler = HANDLERS[effect.kind] as Handler<Effect['kind']>;
  return handler(market, { id, key, attempts, effect });
}

/** With a push service, each notice owes a push. Without one, nothing is owed to it. */
export function suitServices(
  providers: Providers,
): <State>(decision: Decision<State>) => Decision<State> {
  return (decision) => {
    const { notices = [], effects = [] } = decision;
    if (!providers.push)
      return { ...decision, effects: effects.filter(({ kind }) => !PUSH_EFFECTS.includes(kind)) };
    return notices.length > 0
      ? { ...decision, effects: [...effects, { kind: 'push', notices }] }
      : decision;
  };
}
