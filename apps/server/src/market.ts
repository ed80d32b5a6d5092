import {
  type AccountSystemCommand,
  ok,
  type Result,
  refuse,
  type SystemCommand,
} from '@junk-market/domain';
import {
  type Account,
  accountGrants,
  accountIndexes,
  type Deal,
  dealIndexes,
  decideAccountForSystem,
  decideForSystem,
  nextDeadline,
  project,
  projectAccount,
  projectChat,
} from '@junk-market/domain/server';
import type { FastifyBaseLogger } from 'fastify';
import { settleDebt, suitServices } from './outbox/handlers';
import { Debts } from './outbox/runner';
import type { Providers } from './providers/providers';
import { type Outcome, Repository } from './records/repository';
import type { Settings } from './settings';
import type { Sessions, Store } from './store/store';

/** The adapters that the entry point has picked. */
export interface Services {
  settings: Settings;
  /** Where people reach this server. */
  origin: string;
  store: Store;
  sessions: Sessions;
  providers: Providers;
  log: FastifyBaseLogger;
  now(): number;
}

/** All that a server function works with. It holds no state that it could not rebuild. */
export interface Market extends Services {
  deals: Repository<Deal>;
  accounts: Repository<Account>;
  debts: Debts;
  tellDeal(requestId: string, command: SystemCommand): Promise<Result<Outcome<Deal>>>;
  tellAccount(userId: string, command: AccountSystemCommand): Promise<Result<Outcome<Account>>>;
}

export function createMarket(services: Services): Market {
  const { store, providers, log, now } = services;
  const debts = new Debts((debt, id) => settleDebt(market, debt, id), now, log);
  const shared = { store, debts, now, amend: suitServices(providers) };
  const deals = new Repository<Deal>({
    ...shared,
    kind: {
      type: 'deal',
      project,
      additions: projectChat,
      indexes: dealIndexes,
      deadline: (deal) => nextDeadline(deal)?.at,
    },
  });
  const accounts = new Repository<Account>({
    ...shared,
    kind: {
      type: 'account',
      project: projectAccount,
      indexes: accountIndexes,
      grants: accountGrants,
    },
  });
  const market: Market = {
    ...services,
    deals,
    accounts,
    debts,
    tellDeal: (requestId, command) =>
      deals.change(requestId, (deal, at) =>
        deal ? ok(decideForSystem(deal, command, at)) : refuse('notFound'),
      ),
    tellAccount: (userId, command) =>
      accounts.change(userId, (account, at) =>
        account ? decideAccountForSystem(account, command, at) : refuse('notFound'),
      ),
  };
  return market;
}
