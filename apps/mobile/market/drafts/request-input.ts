import type { Job } from '@junk-market/client';
import { type Parsed, parseQuantity, requestFormSchema } from '@junk-market/domain';
import type { DraftItem, RequestDraft } from './request-drafts';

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

/** False if the draft was changed after a Publish whose reply was lost. */
export function isPublishedAs(draft: RequestDraft, job: Job, locale: string): boolean {
  const { request, items, address } = job;
  const published = { ...request, photoIds: request.photos, items, place: address };
  const textOf = (form: object) => JSON.stringify(requestFormSchema.safeParse(form).data);
  return textOf(formOf(draft, locale)) === textOf(published);
}
