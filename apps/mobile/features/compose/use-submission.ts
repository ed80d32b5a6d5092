import { check, type Refusal, requestFormSchema } from '@junk-market/domain';
import { useState } from 'react';
import { useFormat } from '@/i18n/use-format';
import type { RequestDraft } from '@/market/drafts/request-drafts';
import { formOf } from '@/market/drafts/request-input';
import { useCommand } from '@/market/hooks/command';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { useServerQuery } from '@/market/hooks/server-query';
import { useClient, useNow } from '@/market/session/client';
import { faultsOfDraft } from './faults';

export interface Submission {
  utcOffsetMinutes: number;
  busy: boolean;
  /** Resolves to what stopped it, which is nothing once the server has taken it. */
  submit(): Promise<Refusal[]>;
  errorOf(field: string): string | undefined;
  /** Why the server refused the last try. */
  refusal: Refusal | undefined;
}

/** The device's clock stands in until the server has told the pickup place's. */
function useOffsetAt(place: RequestDraft['place']): number {
  const clock = useServerQuery('clockAt', place && { lat: place.lat, lng: place.lng });
  return clock.data?.utcOffsetMinutes ?? -new Date().getTimezoneOffset();
}

export function useSubmission(requestId: string, draft: RequestDraft): Submission {
  const client = useClient();
  const { locale } = useFormat();
  const refusalText = useRefusalText();
  const now = useNow();
  const utcOffsetMinutes = useOffsetAt(draft.place);
  const { send, busy, refusal } = useCommand(draft.isEdit ? 'edit' : 'publish');
  const [tried, setTried] = useState(false);
  const faultsAt = (time: number) => faultsOfDraft(draft, { locale, now: time, utcOffsetMinutes });
  const faults = tried ? faultsAt(Math.max(now, client.now())) : [];

  const submit = async () => {
    setTried(true);
    const found = faultsAt(client.now());
    const form = check(requestFormSchema, formOf(draft, locale));
    if (found.length > 0 || !form.ok) return found;
    const result = await send({ requestId, ...form.value });
    return result.ok ? [] : [result];
  };
  const errorOf = (field: string) => refusalText(faults.find((fault) => fault.field === field));
  return { utcOffsetMinutes, busy, submit, errorOf, refusal };
}
