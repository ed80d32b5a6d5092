import { type Job, nextBillNumber } from '@junk-market/client';
import {
  type BillLineInput,
  type CommandInput,
  currentBill,
  type OpenLine,
  type Refusal,
  startingLines,
  sum,
} from '@junk-market/domain';
import { useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useDraft } from '@/market/drafts/draft';
import { type ChangePhotos, markMissing } from '@/market/drafts/picked-photos';
import { useAmountText } from '@/market/fields/amount-fields';
import { type DraftForm, useDraftForm } from '@/market/forms/draft-form';
import { useOutbox } from '@/market/hooks/documents';
import { useUser } from '@/market/session/client';
import {
  type BillDraft,
  type BillLines,
  billDraftSchema,
  draftLineOf,
  isFreeText,
  readLine,
} from './bill-draft';

export interface BillForm extends Pick<DraftForm<BillLines>, 'control' | 'setValue'> {
  /** One for each line, with an id that lasts while other lines come and go. */
  rows: { id: string }[];
  /** The row of the first line that still needed its weight when the form opened. */
  firstToWeigh: string | undefined;
  photos: BillDraft['photos'];
  total: number;
  /** Each line as it would be sent, or undefined while it is not filled in. */
  inputs: (BillLineInput | undefined)[];
  /** Items of the request that have no line now. */
  leftOut: OpenLine[];
  unsaved: boolean;
  add(line: OpenLine): void;
  remove(index: number): void;
  changePhotos: ChangePhotos;
  prepare(): CommandInput<'sendBill'> | undefined;
  showRefusal(refusal: Refusal): boolean;
  finish(): void;
}

export function useBillForm(job: Job): BillForm {
  const { request, items, acceptedQuote } = job;
  const { requestId, currency } = request;
  const { rateCard } = useUser();
  const text = useAmountText(currency);
  const { draft, save, discard, unsaved } = useDraft(`bill.${requestId}`, billDraftSchema);
  const ofItems = startingLines(items, acceptedQuote, rateCard);
  // A bill that waited and was refused is newer than any that the server has.
  const unsent = useOutbox().flatMap(({ command }) =>
    command.type === 'sendBill' && command.requestId === requestId ? command : [],
  );
  const bill = unsent.at(-1) ?? currentBill(job.bills);
  const start = (): BillDraft => ({
    lines: (bill?.lines ?? ofItems).map((line) => draftLineOf(line, text)),
    photos: bill?.scalePhotoId ? [{ id: bill.scalePhotoId, uploaded: true }] : [],
  });
  const { lines, photos } = draft ?? start();
  const readings = lines.map((line) => readLine(line, text));
  const form = useDraftForm<BillLines>({
    values: { lines },
    save: (values) => save((old = start()) => ({ ...old, ...values })),
    faults: readings.flatMap(({ faults }, at) =>
      faults.map((fault) => ({ ...fault, field: `lines.${at}.${fault.field}` })),
    ),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const [firstToWeigh] = useState(fields.find(({ weighings }) => !weighings[0])?.id);
  const isFinished = useRef(false);
  const changePhotos: ChangePhotos = (update) => {
    // An upload may end after the bill has gone, and must not begin a new draft.
    if (!isFinished.current) save((old = start()) => ({ ...old, photos: update(old.photos) }));
  };

  return {
    control: form.control,
    setValue: form.setValue,
    rows: fields,
    firstToWeigh,
    photos,
    inputs: readings.map(({ input }) => input),
    total: sum(readings.map(({ amount }) => amount)),
    leftOut: ofItems.filter(({ item }) => !lines.some((line) => line.item === item)),
    unsaved,
    remove,
    changePhotos,
    add(line) {
      const added = draftLineOf(line, text);
      const first = isFreeText(added) ? 'name' : 'weighings.0';
      form.hideUnfinished();
      append(added, { focusName: `lines.${fields.length}.${first}` });
    },
    prepare() {
      if (!form.validate()) return undefined;
      const inputs = readings.flatMap(({ input }) => input ?? []);
      return {
        requestId,
        lines: inputs,
        scalePhotoId: photos[0]?.id,
        billNumber: nextBillNumber(job),
      };
    },
    showRefusal(refusal) {
      if (refusal.code === 'photoMissing') changePhotos((all) => markMissing(all, all[0]?.id));
      return form.showRefusal(refusal);
    },
    finish() {
      isFinished.current = true;
      discard();
    },
  };
}
