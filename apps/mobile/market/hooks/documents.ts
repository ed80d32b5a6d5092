import { type Job, jobOf } from '@junk-market/client';
import {
  DEFAULT_SITE,
  type Doc,
  type DocumentType,
  documentId,
  type MarketDocument,
  type Site,
} from '@junk-market/domain';
import { useRef } from 'react';
import { useClientValue } from '@/market/session/client';

export function useDocuments<T extends DocumentType>(type: T): readonly Doc<T>[] {
  return useClientValue(({ cache }) => cache.ofType(type));
}

export function useListing(requestId: string): Doc<'listing'> | undefined {
  return useClientValue(({ cache }) => cache.get('listing', documentId.listing(requestId)));
}

export function useSite(): Site {
  return useClientValue(({ cache }) => cache.get('site', documentId.site)) ?? DEFAULT_SITE;
}

// The cache keeps a request's array until one of its documents changes, so a job can live as long.
const jobs = new WeakMap<readonly MarketDocument[], Job | undefined>();

function keptJob(documents: readonly MarketDocument[], userId: string): Job | undefined {
  if (!jobs.has(documents)) jobs.set(documents, jobOf(documents, userId));
  return jobs.get(documents);
}

/** A request of which I am the seller or the accepted buyer. */
export function useJob(requestId: string): Job | undefined {
  return useClientValue(({ cache, userId }) => keptJob(cache.ofRequest(requestId), userId));
}

/** My jobs in both roles, newest first. An unchanged job keeps its identity, for memoised rows. */
export function useJobs(): readonly Job[] {
  const last = useRef<readonly Job[]>([]);
  return useClientValue(({ cache, userId }) => {
    const next = cache
      .ofType('request')
      .flatMap(({ requestId }) => keptJob(cache.ofRequest(requestId), userId) ?? [])
      .sort((a, b) => b.request.createdAt - a.request.createdAt);
    const unchanged =
      next.length === last.current.length && next.every((job, at) => job === last.current[at]);
    if (!unchanged) last.current = next;
    return last.current;
  });
}
