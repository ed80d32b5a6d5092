import { documentId, type Guide, type Point } from '@junk-market/domain';
import { useClientValue } from '@/market/session/client';
import { useServerQuery } from './server-query';

export interface DatedGuide extends Guide {
  date: string;
  /** Of the sales behind it. A reference price has none. */
  count?: number;
}

/** What each material fetched near a point, or else its reference price. None while loading. */
export function useGuides(point: Point | undefined): DatedGuide[] {
  const catalogue = useClientValue(({ cache }) => cache.get('catalogue', documentId.catalogue));
  const asked = point && { lat: point.lat, lng: point.lng };
  const { data, loading } = useServerQuery('guidePrices', asked);
  if (loading) return [];
  return (catalogue?.materials ?? []).flatMap(({ id, unit, referencePrice }) => {
    const guide = data?.prices.find(({ materialId }) => materialId === id) ?? referencePrice;
    return guide ? [{ materialId: id, unit, ...guide }] : [];
  });
}
