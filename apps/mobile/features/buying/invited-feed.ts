import { type FeedEntry, feedOf, workingAreaOf } from '@junk-market/client';
import { type Doc, shownDistanceKm } from '@junk-market/domain';

interface Offered {
  listings: readonly Doc<'listing'>[];
  invitations: readonly Doc<'invitation'>[];
}

/** The requests to which a collector is invited, whatever their area and filter, then their feed. */
export function feedWithInvitations(
  { listings, invitations }: Offered,
  user: Doc<'user'>,
  now: number,
): (FeedEntry & { invited?: boolean })[] {
  const area = workingAreaOf(user);
  if (!area) return [];
  const invitedTo = new Set(invitations.map(({ requestId }) => requestId));
  const invited = listings
    .filter(({ requestId, window }) => invitedTo.has(requestId) && window.endsAt > now)
    .filter(({ sellerId }) => !user.hiddenPeople.includes(sellerId))
    .map((listing) => ({
      listing,
      invited: true,
      distanceKm: shownDistanceKm(area, listing, true),
    }));
  const others = listings.filter(({ requestId }) => !invitedTo.has(requestId));
  return [...invited, ...feedOf(others, user, now)];
}
