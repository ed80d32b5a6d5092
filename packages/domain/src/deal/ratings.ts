import type { Role } from '../fields';
import { amend, type Deal, type Step } from './deal';
import type { Rating } from './entities';

/** The deal's ratings in order, with a late one marked as such. */
export function ratingsOf({ ratings, log }: Deal): Rating[] {
  // The deadline passes only while a rating is missing, so a second one came after the first was shown.
  const revealedByDeadline = log.some(({ type }) => type === 'completed');
  return ratings.map((rating, position) =>
    revealedByDeadline && position > 0 ? { ...rating, late: true } : rating,
  );
}

/** The ratings as the two parties may read them. */
export function shownRatings(deal: Deal): Rating[] {
  return ratingsOf(deal).map((rating) =>
    rating.withheld ? { ...rating, comment: undefined } : rating,
  );
}

/** The words stay in the deal, where an operator can read them. */
export function withholdComment(deal: Deal, author: Role): Step | undefined {
  const rating = deal.ratings.find(({ by }) => by === author);
  if (!rating?.comment || rating.withheld) return undefined;
  return { changes: { ratings: amend(deal.ratings, rating, { withheld: true }) } };
}
