import type { z } from 'zod';
import type { Geography } from '../deal/deal';
import type { Decision, Effect } from '../decision';
import { LIMITS } from '../limits';
import { addTally, EMPTY_TALLY } from '../person';
import { ok, type Result, refuse } from '../refusal';
import { DAY, MINUTE } from '../time/calendar';
import { type Account, hasBlocked } from './account';
import type { AccountCommand, AccountSystemCommand, registerSchema } from './commands';
import { feedRadiusKm, type Preferences, type SavedAddress } from './preferences';

const REMEMBERED_COMMANDS = 20;

/** Long enough for every index to have caught up, and for the other parties to see who has left. */
const PURGE_DELAY = DAY;

export interface AccountFacts {
  now: number;
  geography: Geography;
  /** The person that a `block` names, if they exist. */
  target?: Account;
}

type Chosen = Pick<Account, 'preferences' | 'cells'>;
type Step = Result<{ changes: Partial<Account>; effects?: Effect[] }>;

/** The second pass finds a deal that was being written, or not yet indexed, during the first. */
function twice(effect: Effect): Effect[] {
  return [effect, { ...effect, delayMs: MINUTE }];
}

function withPreferences(preferences: Preferences, geography: Geography): Result<Chosen> {
  const { area, activeRole } = preferences;
  if (!area && activeRole === 'buyer') return refuse('areaRequired', undefined, 'area');
  return ok({ preferences, cells: area ? geography.cover(area.home, feedRadiusKm(area)) : [] });
}

export function openAccount(
  id: string,
  form: z.infer<typeof registerSchema>,
  { now, geography }: AccountFacts,
): Result<Decision<Account>> {
  const defaults = {
    rateCard: [],
    wantedMaterials: [],
    paused: false,
    pushEnabled: true,
    mutedTopics: [],
    savedAddresses: [],
  };
  const chosen = withPreferences({ ...defaults, ...form }, geography);
  if (!chosen.ok) return chosen;
  return ok({
    state: {
      id,
      ...chosen.value,
      tally: EMPTY_TALLY,
      credited: [],
      recentRequests: [],
      recentMoves: [],
      recentCommandIds: [],
      blocked: [],
      blockedBy: [],
      devices: [],
      verified: false,
      isOperator: false,
      suspended: false,
      createdAt: now,
    },
  });
}

export function decideAccount(
  account: Account,
  command: AccountCommand,
  facts: AccountFacts,
): Result<Decision<Account>> {
  if (account.recentCommandIds.includes(command.commandId)) return ok({ state: account });
  const step = stepOf(account, command, facts);
  if (!step.ok) return step;
  const recentCommandIds = [...account.recentCommandIds, command.commandId].slice(
    -REMEMBERED_COMMANDS,
  );
  return ok({
    state: { ...account, ...step.value.changes, recentCommandIds },
    effects: step.value.effects,
  });
}

function stepOf(account: Account, command: AccountCommand, facts: AccountFacts): Step {
  switch (command.type) {
    case 'updateProfile': {
      const { type: _type, commandId: _commandId, ...given } = command;
      const chosen = withPreferences({ ...account.preferences, ...given }, facts.geography);
      return chosen.ok ? countMove(account, chosen.value, facts.now) : chosen;
    }
    case 'setPaymentCode':
      return ok({ changes: { paymentCodePhotoId: command.photoId ?? undefined } });
    case 'addDevice':
      return setDevices(
        [...without(account.devices, command.token), command.token].slice(-LIMITS.devices),
      );
    case 'removeDevice':
      return setDevices(without(account.devices, command.token));
    case 'block':
      return block(account, facts.target);
    case 'unblock': {
      const blocked = account.blocked.filter(({ id }) => id !== command.userId);
      return ok({
        changes: { blocked },
        effects: [{ kind: 'mirrorBlock', userId: command.userId }],
      });
    }
    case 'requestDeletion':
      return startDeletion(account, facts.now);
  }
}

function startDeletion(account: Account, now: number): Step {
  if (account.deletionRequestedAt !== undefined) return ok({ changes: {} });
  return ok({
    changes: { deletionRequestedAt: now, devices: [] },
    effects: [
      ...twice({ kind: 'leaveDeals' }),
      ...twice({ kind: 'forgetSubscriber' }),
      { kind: 'purge', delayMs: PURGE_DELAY },
    ],
  });
}

/** The database remembers each cell that a person has left, and a move shows them new listings. */
function countMove(account: Account, chosen: Chosen, now: number): Step {
  if (chosen.cells.join() === account.cells.join()) return ok({ changes: chosen });
  const recent = account.recentMoves.filter((at) => at > now - DAY);
  return recent.length < LIMITS.movesPerDay
    ? ok({ changes: { ...chosen, recentMoves: [...recent, now] } })
    : refuse('tooOftenToday', { max: LIMITS.movesPerDay });
}

function block(account: Account, target: Account | undefined): Step {
  if (!target || target.id === account.id) return refuse('notFound');
  if (hasBlocked(account, target.id)) return ok({ changes: {} });
  if (account.blocked.length >= LIMITS.blockedPeople)
    return refuse('tooMany', { max: LIMITS.blockedPeople });
  const name = target.deletionRequestedAt === undefined ? target.preferences.displayName : '';
  return ok({
    changes: { blocked: [...account.blocked, { id: target.id, name }] },
    effects: twice({ kind: 'mirrorBlock', userId: target.id }),
  });
}

export function decideAccountForSystem(
  account: Account,
  command: AccountSystemCommand,
  now: number,
): Result<Decision<Account>> {
  const step = systemStepOf(account, command, now);
  if (!step) return ok({ state: account });
  return step.ok
    ? ok({ state: { ...account, ...step.value.changes }, effects: step.value.effects })
    : step;
}

function systemStepOf(
  account: Account,
  command: AccountSystemCommand,
  now: number,
): Step | undefined {
  switch (command.type) {
    case 'countRequest':
      return countRequest(account, command, now);
    case 'credit': {
      if (account.credited.includes(command.key)) return undefined;
      const credited = [
        ...account.credited.filter((key) => !command.settled.includes(key)),
        command.key,
      ];
      return ok({ changes: { credited, tally: addTally(account.tally, command.delta) } });
    }
    case 'setBlockedBy': {
      if (account.blockedBy.includes(command.userId) === command.blocked) return undefined;
      const others = without(account.blockedBy, command.userId);
      return ok({ changes: { blockedBy: command.blocked ? [...others, command.userId] : others } });
    }
    case 'forgetPerson': {
      const blocked = account.blocked.filter(({ id }) => id !== command.userId);
      return ok({ changes: { blocked, blockedBy: without(account.blockedBy, command.userId) } });
    }
    case 'dropDevice':
      return account.devices.includes(command.token)
        ? setDevices(without(account.devices, command.token))
        : undefined;
    case 'setPayout':
      return ok({ changes: { payout: { accountId: command.accountId, ready: command.ready } } });
    case 'delete':
      return startDeletion(account, now);
    case 'setSuspended': {
      const effects = command.suspended
        ? [{ kind: 'endSessions' } as const, ...twice({ kind: 'leaveDeals' })]
        : [];
      return account.suspended === command.suspended
        ? undefined
        : ok({ changes: { suspended: command.suspended }, effects });
    }
    case 'setVerified':
      return ok({ changes: { verified: command.verified } });
    case 'setOperator':
      return ok({ changes: { isOperator: command.operator } });
  }
}

/** Cancelled requests count too, so that posting and cancelling cannot flood the neighbours. */
function countRequest(
  account: Account,
  { requestId, address }: { requestId: string; address: SavedAddress },
  now: number,
): Step | undefined {
  const recent = account.recentRequests.filter(({ at }) => at > now - DAY);
  if (recent.some((request) => request.requestId === requestId)) return undefined;
  if (recent.length >= LIMITS.requestsPerDay)
    return refuse('tooManyRequestsToday', { max: LIMITS.requestsPerDay });
  const others = account.preferences.savedAddresses.filter(
    ({ place }) => place.lat !== address.place.lat || place.lng !== address.place.lng,
  );
  const savedAddresses = [address, ...others].slice(0, LIMITS.savedAddresses);
  return ok({
    changes: {
      recentRequests: [...recent, { requestId, at: now }],
      preferences: { ...account.preferences, savedAddresses },
    },
  });
}

function setDevices(devices: string[]): Step {
  return ok({ changes: { devices }, effects: [{ kind: 'syncDevices' }] });
}

function without(list: readonly string[], unwanted: string): string[] {
  return list.filter((entry) => entry !== unwanted);
}
