import type { Doc } from '@junk-market/domain';
import { useMemo } from 'react';
import { useDocuments } from '@/market/hooks/documents';
import { useClient } from '@/market/session/client';

/** My quote on each request, by the request's id. */
export function useMyQuotes(): ReadonlyMap<string, Doc<'quote'>> {
  const { userId } = useClient();
  const quotes = useDocuments('quote');
  return useMemo(
    () =>
      new Map(
        quotes.filter(({ buyerId }) => buyerId === userId).map((quote) => [quote.requestId, quote]),
      ),
    [quotes, userId],
  );
}
