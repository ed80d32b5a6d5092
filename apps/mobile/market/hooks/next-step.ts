import type { Job } from '@junk-market/client';
import { type NextStep, nextStepOf } from '@junk-market/domain';
import { useNow } from '@/market/session/client';

export function useNextStep({ request, role }: Job): NextStep {
  return nextStepOf(request, role, useNow());
}
