import type { Notice } from '@junk-market/domain';
import type { Account, Decision, Effect } from '@junk-market/domain/server';
import type { Repository } from '../records/repository';
import { type PushService, wantsPush } from './push-services';

interface Parts {
  pushServices: PushService[];
  accounts: Repository<Account>;
}

const NOVU_EFFECTS: Effect['kind'][] = ['syncDevices', 'forgetSubscriber'];

/**
 * Gives each push service tasks of its own, so that trying one again repeats no other's pushes.
 * Striking a task off costs a write, so none is stored that is known to have nothing to do.
 */
export async function withPushes<State>(
  parts: Parts,
  decision: Decision<State>,
): Promise<Decision<State>> {
  const { notices = [], effects = [] } = decision;
  const names = parts.pushServices.map(({ name }) => name);
  const fitted = effects.flatMap((effect): Effect[] => {
    if (effect.kind === 'pushNearby') return names.map((service) => ({ ...effect, service }));
    return names.includes('novu') || !NOVU_EFFECTS.includes(effect.kind) ? [effect] : [];
  });
  return { ...decision, effects: [...fitted, ...(await pushesOf(parts, notices))] };
}

async function pushesOf({ accounts, pushServices }: Parts, notices: Notice[]): Promise<Effect[]> {
  if (notices.length === 0) return [];
  const people = await accounts.readMany([...new Set(notices.map(({ userId }) => userId))]);
  return pushServices.flatMap((service) => {
    const wanted = notices.filter(({ userId, event }) =>
      people.some((account) => account.id === userId && wantsPush(account, event, service)),
    );
    return wanted.length > 0 ? [{ kind: 'push', service: service.name, notices: wanted }] : [];
  });
}
