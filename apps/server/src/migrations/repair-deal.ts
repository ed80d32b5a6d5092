import { amend, type Deal } from '@junk-market/domain/server';

/** Brings a deal that 0.2.2 or earlier stored up to date. Doing it again changes nothing. */
export function repairOldDeal(deal: Deal): Deal {
  return noteTurningBack(restoreClaimedSale(deal));
}

/** Those releases cancelled a deal after 14 days even if its claimed payment was never denied. */
function restoreClaimedSale(deal: Deal): Deal {
  const claim = deal.payments.find(
    ({ method, failure }) => method !== 'card' && failure === 'abandoned',
  );
  if (deal.cancellation?.cause !== 'unresolved' || !claim) return deal;
  const { cancelled: _cancelledAt, ...reachedAt } = deal.reachedAt;
  return {
    ...deal,
    stage: 'unacknowledged',
    cancellation: undefined,
    reachedAt,
    payments: amend(deal.payments, claim, { status: 'pending', failure: undefined, late: true }),
    log: deal.log.map((entry) =>
      entry.type === 'unresolved' ? { ...entry, type: 'unacknowledged' } : entry,
    ),
  };
}

/** They did not store whether a new time was agreed after the buyer turned back. */
function noteTurningBack(deal: Deal): Deal {
  const last = deal.interruptions.at(-1);
  if (!last || last.reason === 'notHere' || deal.turnedBack) return deal;
  const latest = deal.log.findLast(({ type }) => type === 'turnBack' || type === 'answerTime');
  const moved = deal.window.startsAt !== deal.listedWindow.startsAt;
  if (latest?.type === 'answerTime' && moved) {
    return { ...deal, settledInterruptions: deal.interruptions.length };
  }
  return deal.stage === 'accepted' ? { ...deal, turnedBack: last.reason } : deal;
}
