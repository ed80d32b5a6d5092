import type { Job } from '@junk-market/client';
import { useMemo } from 'react';
import { useJobs } from '@/market/hooks/documents';

/** The jobs in which I am the collector. */
export function usePickups(): readonly Job[] {
  const jobs = useJobs();
  return useMemo(() => jobs.filter(({ role }) => role === 'buyer'), [jobs]);
}
