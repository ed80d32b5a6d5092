import type { Job } from '@junk-market/client';
import {
  type CommandInput,
  type OpenLine,
  type Refusal,
  startingLines,
  sum,
} from '@junk-market/domain';
import { useCallback, useMemo, useState } from 'react';
import { useDraft } from '@/market/drafts/draft';
import { type ChangePhotos, forgetPhotos, markMissing } from '@/market/drafts/picked-photos';
import { useAmountText } from '@/market/fields/amount-fields';
import { useUser } from '@/market/session/client';
import { randomId } from '@/platform/random';
import {
  type BillDraft,
  billDraftSchema,
  type DraftLine,
  draftLineOf,
  type LineReading,
  readLine,
} from './bill-draft';

export interface BillForm extends BillDraft {
  total: number;
  /** Items of the request that have no line now. */
  leftOut: OpenLine[];
  unsaved: boolean;
  /** How often Send has met a fault. */
  tries: number;
  /** The line that was added last, which takes the focus. */
  newestKey: string | undefined;
  /** Gives the same reading for as long as a line is unchanged. */
  read(line: DraftLine): LineReading;
  add(line: OpenLine): void;
  /** Puts `next` in place of the line, or removes it. */
  replace(key: string, next: DraftLine | undefined): void;
  changePhotos: ChangePhotos;
  prepare(): CommandInput<'sendBill'> | undefined;
  noteRefusal(refusal: Refusal): false;
  finish(): void;
}

export function useBillForm({ request, items, acceptedQuote, bill }: Job): BillForm {
  const { requestId, currency } = request;
  const { id: userId, rateCard } = useUser();
  const text = useAmountText(currency);
  const { draft, save, discard, unsaved } = useDraft(`bill.${requestId}`, billDraftSchema);
  const [tries, setTries] = useState(0);
  const [newestKey, setNewestKey] = useState<string>();

  const ofItems = useMemo(
    () => startingLines(items, acceptedQuote?.rates, rateCard),
    [items, acceptedQuote, rateCard],
  );
  const start = useMemo<BillDraft>(
    () => ({
      lines: (bill?.lines ?? ofItems).map((line, at) => draftLineOf(line, String(at), text)),
      photos: bill?.scalePhotoId ? [{ id: bill.scalePhotoId, uploaded: true }] : [],
    }),
    [bill, ofItems, text],
  );
  const read = useMemo(() => {
    const readings = new WeakMap<DraftLine, LineReading>();
    return (line: DraftLine) => {
      const reading = readings.get(line) ?? readLine(line, text);
      readings.set(line, reading);
      return reading;
    };
  }, [text]);
  const replace = useCallback<BillForm['replace']>(
    (key, next) =>
      save((old = start) => ({
        ...old,
        lines: old.lines.flatMap((line) => (line.key === key ? (next ?? []) : line)),
      })),
    [save, start],
  );
  const changePhotos: ChangePhotos = (update) =>
    save((old = start) => ({ ...old, photos: update(old.photos) }));

  const { lines, photos } = draft ?? start;
  return {
    lines,
    photos,
    total: sum(lines.map((line) => read(line).amount)),
    leftOut: ofItems.filter(({ item }) => !lines.some((line) => line.item === item)),
    unsaved,
    tries,
    newestKey,
    read,
    replace,
    changePhotos,
    add(line) {
      const added = draftLineOf(line, randomId(), text);
      save((old = start) => ({ ...old, lines: [...old.lines, added] }));
      setNewestKey(added.key);
      setTries(0);
    },
    prepare() {
      const inputs = lines.flatMap((line) => read(line).input ?? []);
      if (inputs.length < lines.length) return void setTries(tries + 1);
      return { requestId, lines: inputs, scalePhotoId: photos[0]?.id };
    },
    noteRefusal({ code }) {
      if (code === 'photoMissing') changePhotos((all) => markMissing(all, all[0]?.id));
      return false;
    },
    finish() {
      forgetPhotos(userId, photos);
      discard();
    },
  };
}
