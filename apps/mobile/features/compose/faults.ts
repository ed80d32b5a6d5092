import {
  faultsOf,
  type Parsed,
  parseQuantity,
  type Refusal,
  requestFormSchema,
  spanAtOffset,
  windowFault,
} from '@junk-market/domain';
import type { DraftItem, RequestDraft } from '@/market/drafts/request-drafts';

interface Reading {
  locale: string;
  now: number;
  utcOffsetMinutes: number;
}

/** The exact amount where one is typed, or else the stepper's. */
export function amountOf({ typedQty, estQty }: DraftItem, locale: string): Parsed {
  return typedQty?.trim() ? parseQuantity(typedQty, locale) : { ok: true, value: estQty };
}

/** The draft in the shape that the server takes, whether or not it is complete. */
export function formOf(
  { photos, items, place, access, window }: RequestDraft,
  locale: string,
): object {
  return {
    photoIds: photos.map(({ id }) => id),
    items: items.map((item) => {
      const amount = amountOf(item, locale);
      return amount.ok ? { ...item, estQty: amount.value } : item;
    }),
    place,
    access,
    window,
  };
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
