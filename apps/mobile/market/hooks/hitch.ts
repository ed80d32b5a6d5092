import type { Job } from '@junk-market/client';
import { type Hitch, hitchOf } from '@junk-market/domain';
import { useNow } from '@/market/session/client';

export function useHitch({ request, acceptedQuote }: Job): Hitch | undefined {
  return hitchOf(request, acceptedQuote?.about.window ?? request.window, useNow());
}
