import type { Refusal } from '@junk-market/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  set,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { isTypingFault } from './faults';

interface DraftFormOptions<Values> {
  /** The stored draft, or what the form starts with. The form follows when this changes. */
  values: Values;
  /** Stores the draft after each change that the person makes. */
  save(values: Values): void;
  /** What is wrong with `values`, in the order of the page. Each names its field. */
  faults: readonly Refusal[];
}

export type DraftForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /** Call it at Submit. True if nothing is wrong; otherwise it goes to the first faulty field. */
  validate(): boolean;
  /** Shows a server's refusal beside its field until the next change. False if it has no field. */
  showRefusal(refusal: Refusal): boolean;
  /** Stops marking empty fields until the next Submit, as after adding an empty row. */
  hideUnfinished(): void;
};

/** A react-hook-form form whose values are kept as a draft, and whose errors follow from them. */
export function useDraftForm<Values extends FieldValues>({
  values,
  save,
  faults,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const json = JSON.stringify(values);
  const [submitted, setSubmitted] = useState(false);
  const [refused, setRefused] = useState<{ json: string; refusal: Refusal }>();
  const shown = submitted ? faults : faults.filter(isTypingFault);
  const form = useForm<Values>({
    defaultValues: values as DefaultValues<Values>,
    errors: useFieldErrors(refused?.json === json ? [refused.refusal, ...shown] : shown),
    // It would choose by the order in which fields were added, which is not the page's.
    shouldFocusError: false,
  });
  useDraftSync(form, json, save);

  return {
    ...form,
    validate() {
      setSubmitted(true);
      setRefused(undefined);
      if (faults[0]) form.setFocus(faults[0].field as Path<Values>);
      return faults.length === 0;
    },
    showRefusal(refusal) {
      if (!refusal.field || !form.control._names.mount.has(refusal.field)) return false;
      setRefused({ json, refusal });
      form.setFocus(refusal.field as Path<Values>);
      return true;
    },
    hideUnfinished: () => setSubmitted(false),
  };
}

/** The first fault of each field. A new object redraws every field, so it is kept while equal. */
function useFieldErrors<Values extends FieldValues>(
  faults: readonly Refusal[],
): FieldErrors<Values> {
  const refusalText = useRefusalText();
  const json = JSON.stringify(faults);
  return useMemo(() => {
    const errors = {};
    for (const fault of (JSON.parse(json) as Refusal[]).reverse()) {
      if (fault.field) set(errors, fault.field, { type: fault.code, message: refusalText(fault) });
    }
    return errors;
  }, [json, refusalText]);
}

/** Saves the form's changes, and loads changes to the draft that came from elsewhere. */
function useDraftSync<Values extends FieldValues>(
  { subscribe, reset }: UseFormReturn<Values>,
  json: string,
  save: (values: Values) => void,
): void {
  const synced = useRef(json);
  const onChange = useEffectEvent(({ values }: { values: Values }) => {
    const next = JSON.stringify(values);
    if (next === synced.current) return;
    synced.current = next;
    save(JSON.parse(next));
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: onChange }), [subscribe]);
  useEffect(() => {
    if (json === synced.current) return;
    synced.current = json;
    reset(JSON.parse(json), { keepErrors: true });
  }, [json, reset]);
}
