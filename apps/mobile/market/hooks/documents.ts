import {
  type Job,
  jobOf,
  type MarketClient,
  type OutboxEntry,
  withOutbox,
} from '@junk-market/client';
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

export function useOutbox(): readonly OutboxEntry[] {
  return useClientValue(({ outbox }) => outbox.entries);
}

interface KeptJob {
  stored: Job | undefined;
  entries?: readonly OutboxEntry[];
  shown?: Job | undefined;
}

// The cache keeps a request's array until one of its documents changes, so a job can live as long.
const jobs = new WeakMap<readonly MarketDocument[], KeptJob>();

function keptJob({ cache, userId, outbox }: MarketClient, requestId: string): Job | undefined {
  const documents = cache.ofRequest(requestId);
  const { entries } = outbox;
  const kept = jobs.get(documents) ?? { stored: jobOf(documents, userId) };
  if (kept.entries === entries) return kept.shown;
  const shown = kept.stored && withOutbox(kept.stored, entries);
  jobs.set(documents, { stored: kept.stored, entries, shown });
  return shown;
}

/** A request of which I am the seller or the accepted buyer, as it will be once the outbox is sent. */
export function useJob(requestId: string): Job | undefined {
  return useClientValue((client) => keptJob(client, requestId));
}

/** My jobs in both roles, newest first. An unchanged job keeps its identity, for memoised rows. */
export function useJobs(): readonly Job[] {
  const last = useRef<readonly Job[]>([]);
  return useClientValue((client) => {
    const next = client.cache
      .ofType('request')
      .flatMap(({ requestId }) => keptJob(client, requestId) ?? [])
      .sort((a, b) => b.request.createdAt - a.request.createdAt);
    const unchanged =
      next.length === last.current.length && next.every((job, at) => job === last.current[at]);
    if (!unchanged) last.current = next;
    return last.current;
  });
}
