import { index } from '../access/channels';
import type { Routed } from '../access/routing';
import type { Unstamped } from '../decision';
import { coarsePoint, type Point } from '../geo/distance';
import type { Account } from './account';
import { foldName, fragmentKeys } from './name-search';

/**
 * What an operator's search must read of each person. It holds nothing that changes with a sale, so
 * ordinary commands never write it. Server only.
 */
export interface DirectoryEntry extends Routed {
  _id: string;
  type: 'directoryEntry';
  version: number;
  userId: string;
  foldedName: string;
  /** A collector's coarse home. */
  home?: Point;
}

export function isApplicant({ approval, suspended, deletionRequestedAt }: Account): boolean {
  return approval === 'waiting' && !suspended && deletionRequestedAt === undefined;
}

export function directoryEntry(account: Account): Unstamped<DirectoryEntry> {
  const { displayName, area } = account.preferences;
  const foldedName = foldName(displayName);
  return {
    _id: `directoryEntry:${account.id}`,
    type: 'directoryEntry',
    audience: [
      index.people('everyone'),
      ...(area || account.approval ? [index.people('collectors')] : []),
      ...(isApplicant(account) ? [index.people('waiting')] : []),
      ...fragmentKeys(foldedName).map(index.named),
    ],
    userId: account.id,
    foldedName,
    home: area && coarsePoint(area.home),
  };
}
