import {
  type Account,
  accountGrants,
  accountIndexes,
  type Chat,
  type Credentials,
  type Deal,
  dealIndexes,
  nextDeadline,
  passDeadlines,
  project,
  projectAccount,
  projectMessages,
} from '@junk-market/domain/server';
import type { RecordKind } from './record';

export const DEALS: RecordKind<Deal> = {
  type: 'deal',
  project,
  indexes: dealIndexes,
  deadlines: { next: (deal) => nextDeadline(deal)?.at, pass: passDeadlines },
};

export const CHATS: RecordKind<Chat> = { type: 'chat', project: projectMessages };

export const CREDENTIALS: RecordKind<Credentials> = { type: 'credentials', project: () => [] };

export const ACCOUNTS: RecordKind<Account> = {
  type: 'account',
  project: projectAccount,
  indexes: accountIndexes,
  grants: accountGrants,
};
