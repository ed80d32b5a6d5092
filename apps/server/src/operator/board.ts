import { coarsePoint, index, ok } from '@junk-market/domain';
import { boardGroupOf } from '@junk-market/domain/operator/board';
import type { BoardGroup, BoardRow } from '@junk-market/domain/operator/people';
import type { Deal } from '@junk-market/domain/server';
import { isAnyoneInReach } from '../outbox/handlers/announce';
import type { StoredRecord } from '../records/record';
import { dealRow } from './cases';
import type { View } from './handler';
import { scan } from './scan';

const GROUP_ROWS = 100;

const soonestFirst = (a: Deal, b: Deal): number => a.window.startsAt - b.window.startsAt;

function boardRow(deal: Deal, now: number): BoardRow {
  const { place, window, invitedIds = [] } = deal;
  return { ...dealRow(deal, now), point: coarsePoint(place), window, invited: invitedIds.length };
}

function listed(deals: Deal[], now: number): { rows: BoardRow[]; total: number } {
  const first = deals.sort(soonestFirst).slice(0, GROUP_ROWS);
  return { rows: first.map((deal) => boardRow(deal, now)), total: deals.length };
}

export const board: View<'board'> = async (market) => {
  const now = market.now();
  const groups: Record<BoardGroup, Deal[]> = { late: [], noneInReach: [], noQuote: [], today: [] };
  await scan<StoredRecord<Deal>>(market.store, [index.board], (page) => {
    for (const { state } of page) {
      const group = boardGroupOf(state, now);
      if (group) groups[group].push(state);
    }
  });
  // A collector may have joined, moved or been approved since these were published.
  const shown = groups.noneInReach.sort(soonestFirst).splice(0, GROUP_ROWS);
  const inReach = await Promise.all(shown.map((deal) => isAnyoneInReach(market, deal)));
  for (const [position, deal] of shown.entries()) {
    groups[inReach[position] ? 'noQuote' : 'noneInReach'].push(deal);
  }
  return ok({
    late: listed(groups.late, now),
    noneInReach: listed(groups.noneInReach, now),
    noQuote: listed(groups.noQuote, now),
    today: listed(groups.today, now),
  });
};
