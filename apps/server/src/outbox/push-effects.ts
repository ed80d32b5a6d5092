import type { Decision, Effect } from '@junk-market/domain/server';

const PUSH_EFFECTS: Effect['kind'][] = ['push', 'pushNearby', 'syncDevices', 'forgetSubscriber'];

/** With a push service, notices are pushed too. */
export function withPushes<State>(decision: Decision<State>): Decision<State> {
  const { notices = [], effects = [] } = decision;
  if (notices.length === 0) return decision;
  return { ...decision, effects: [...effects, { kind: 'push', notices }] };
}

/** Without one, no task is stored that would have nothing to do. */
export function withoutPushes<State>(decision: Decision<State>): Decision<State> {
  const effects = decision.effects?.filter(({ kind }) => !PUSH_EFFECTS.includes(kind));
  return { ...decision, effects };
}
