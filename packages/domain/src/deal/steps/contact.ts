// How the two parties of a live job know and reach each other.
import type { Preferences } from '../../account/preferences';
import type { Role } from '../../fields';
import { LIMITS } from '../../limits';
import { ok, refuse } from '../../refusal';
import { type Deal, partyOf, personIn, roleOf, type Step, type Steps, stateOf } from '../deal';
import { LIVE } from '../stages';

type Profile = Pick<Preferences, 'displayName' | 'contact'>;

// Nobody is notified of these changes, so they cannot be used to pester.
export const contactSteps: Steps<'sharePhone'> = {
  sharePhone(deal, { phone }, { actor }) {
    const max = LIMITS.phoneChanges;
    const changes = deal.log.filter(({ type, by }) => type === 'sharePhone' && by === actor.id);
    if (phone && changes.length >= max) return refuse('repeatedTooOften', { max });
    const phones = { ...deal.phones, [roleOf(deal, actor)]: phone ?? undefined };
    return ok({ changes: { phones } });
  },
};

/** The name that the other party first saw is kept, so that nobody passes for someone else. */
export function withProfile(deal: Deal, role: Role, { displayName: name, contact }: Profile): Deal {
  const firstName = deal.formerNames?.[role] ?? personIn(deal, role)?.name;
  const isWinner = (quoteId: string) => role === 'buyer' && quoteId === deal.acceptedQuoteId;
  const formerNames = { ...deal.formerNames, [role]: firstName === name ? undefined : firstName };
  return {
    ...deal,
    seller: role === 'seller' ? { ...deal.seller, name } : deal.seller,
    quotes: deal.quotes.map((quote) =>
      isWinner(quote.id) ? { ...quote, buyer: { ...quote.buyer, name } } : quote,
    ),
    handles: { ...deal.handles, [role]: contact },
    formerNames: Object.values(formerNames).some(Boolean) ? formerNames : undefined,
  };
}

export function changeProfile(deal: Deal, userId: string, profile: Profile): Step | undefined {
  const party = partyOf(deal, userId);
  // After a block, a name would be a way to go on writing.
  if (party === 'bidder' || !LIVE.includes(deal.stage) || stateOf(deal).unreachable)
    return undefined;
  const isCurrent =
    personIn(deal, party)?.name === profile.displayName && deal.handles[party] === profile.contact;
  return isCurrent ? undefined : { changes: withProfile(deal, party, profile) };
}
