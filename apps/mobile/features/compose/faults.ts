import {
  faultsOf,
  type Refusal,
  requestFormSchema,
  spanAtOffset,
  windowFault,
} from '@junk-market/domain';
import type { RequestDraft } from '@/market/drafts/request-drafts';
import { amountOf, formOf } from '@/market/drafts/request-input';

interface Reading {
  locale: string;
  now: number;
  utcOffsetMinutes: number;
}

/** Everything that stands between a draft and Publish. */
export function faultsOfDraft(draft: RequestDraft, reading: Reading): Refusal[] {
  const { locale, now, utcOffsetMinutes } = reading;
  const unreadable = draft.items.flatMap((item, index) => {
    const amount = amountOf(item, locale);
    return amount.ok ? [] : [{ ...amount, field: `items.${index}.estQty` }];
  });
  const badTime = draft.window && windowFault(spanAtOffset(draft.window, utcOffsetMinutes), now);
  return [
    ...unreadable,
    ...faultsOf(requestFormSchema, formOf(draft, locale)),
    ...(badTime ? [badTime] : []),
  ];
}
