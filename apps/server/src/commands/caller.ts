import {
  type Command,
  type CommandName,
  channel,
  ok,
  type QueryInput,
  type QueryName,
  type QueryOutput,
  type Result,
  refuse,
  SETTLING_ACTIONS,
} from '@junk-market/domain';
import { type Account, type Caller, standingOf } from '@junk-market/domain/server';
import type { Market } from '../market';
import type { Outcome } from '../records/repository';
import type { Document } from '../store/store';

type Content = Omit<Document, 'audience' | 'grants'>;

export interface Reply {
  documents: Content[];
  clientSecret?: string;
  url?: string;
}

export type CommandHandler<N extends CommandName> = (
  market: Market,
  caller: Caller,
  command: Command<N>,
) => Promise<Result<Reply>>;

export type QueryHandler<N extends QueryName, Asker = Account> = (
  market: Market,
  caller: Asker,
  input: QueryInput<N>,
) => Promise<Result<QueryOutput<N>>>;

const WHILE_DELETING = [
  ...SETTLING_ACTIONS,
  'paymentOptions',
  'paymentCode',
  'myData',
  'requestDeletion',
  'removeDevice',
];

/** The caller's account, if its standing lets it call the named function. */
export async function admit(
  { accounts }: Market,
  userId: string,
  functionName: string,
): Promise<Result<Account>> {
  return admitAccount(await accounts.read(userId), functionName);
}

export function admitAccount(account: Account | undefined, functionName: string): Result<Account> {
  if (!account) return refuse('profileRequired');
  const standing = standingOf(account);
  if (standing === 'suspended') return refuse('suspended');
  return standing === 'deleting' && !WHILE_DELETING.includes(functionName)
    ? refuse('beingDeleted')
    : ok(account);
}

/** Of the documents that a change wrote, those in the caller's own channel. */
export function replyTo(userId: string, result: Result<Outcome<unknown>>): Result<Reply> {
  if (!result.ok) return result;
  const own = channel.user(userId);
  const documents = result.value.documents().filter(({ audience }) => audience.includes(own));
  return ok({ documents: documents.map(withoutRouting) });
}

// It is a sixth of a reply, and of no use to a device.
function withoutRouting({ audience, grants, ...content }: Document): Content {
  return content;
}
