import { type AccountCommand, type Command, ok, type Result, refuse } from '@junk-market/domain';
import { type Caller, decideAccount, openAccount, standingOf } from '@junk-market/domain/server';
import { geography } from '../geography';
import { isApprovalRequired, readSite } from '../installation';
import type { Market } from '../market';
import { admitAccount, type Reply, replyTo } from './caller';
import { transferIdIn } from './transfer-id';

/** Registering again, as a retry or a second device does, gives the profile that exists. */
export async function register(
  market: Market,
  userId: string,
  command: Command<'register'>,
): Promise<Result<Reply>> {
  const { type: _type, commandId: _commandId, ...form } = command;
  const approvalRequired = !!form.area && (await isApprovalRequired(market.store));
  const result = await market.accounts.change(userId, async (account, now) => {
    if (!account && (await readSite(market.store)).invitationOnly) return refuse('invitationOnly');
    if (!account) return openAccount(userId, form, { now, geography, approvalRequired });
    return standingOf(account) === 'suspended' ? refuse('suspended') : ok({ state: account });
  });
  return replyTo(userId, result);
}

export async function accountCommand(
  market: Market,
  { actor: { id } }: Caller,
  command: AccountCommand,
): Promise<Result<Reply>> {
  const result = await market.accounts.change(id, async (latest, now) => {
    // A deletion or a suspension may have come first since the caller was let in.
    const admitted = admitAccount(latest, command.type);
    if (!admitted.ok) return admitted;
    const account = admitted.value;
    const setsArea = command.type === 'updateProfile' && !!command.area;
    const approvalRequired = setsArea && (await isApprovalRequired(market.store));
    const target =
      command.type === 'block' ? await market.accounts.read(command.userId) : undefined;
    const facts = { now, geography, target, approvalRequired };
    const decided = decideAccount(account, command, facts);
    // A repeat, or a command over the person's limit, reads no picture.
    if (!decided.ok || decided.value.state === account) return decided;
    const read = await transferIdIn(market, id, command);
    if (!read.ok) return read;
    return read.value
      ? decideAccount(account, command, { ...facts, transferId: read.value })
      : decided;
  });
  return replyTo(id, result);
}
