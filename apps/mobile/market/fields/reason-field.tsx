import { LIMITS, type Refusal } from '@junk-market/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Checklist } from '@/ui/choice';
import { TextField } from '@/ui/text-field';

interface Reasons<Code> {
  reasonCodes: Code[];
  reason: string;
}

interface ReasonForm<Code> {
  value: Reasons<Code>;
  fault: Refusal | undefined;
  change(changes: Partial<Reasons<Code>>): void;
  /** False for a refusal that is not about the reason. */
  showRefusal(refusal: Refusal): boolean;
}

export function useReasonForm<Code>(): ReasonForm<Code> {
  const [value, setValue] = useState<Reasons<Code>>({ reasonCodes: [], reason: '' });
  const [fault, setFault] = useState<Refusal>();
  return {
    value,
    fault,
    change(changes) {
      setValue((old) => ({ ...old, ...changes }));
      setFault(undefined);
    },
    showRefusal(refusal) {
      if (refusal.field === 'reason') setFault(refusal);
      return refusal.field === 'reason';
    },
  };
}

interface ReasonFieldProps<Code> {
  form: ReasonForm<Code>;
  codes: readonly Code[];
  labelOf(code: Code): string;
}

/** Ready reasons to tick, any number of them, and room for the person's own words. */
export function ReasonField<Code extends string>(props: ReasonFieldProps<Code>): ReactNode {
  const { form, codes, labelOf } = props;
  const { t } = useTranslation('pickers', { keyPrefix: 'reason' });
  const refusalText = useRefusalText();
  return (
    <>
      <Checklist
        label={t('why')}
        options={codes.map((value) => ({ value, label: labelOf(value) }))}
        value={form.value.reasonCodes}
        onChange={(reasonCodes) => form.change({ reasonCodes })}
      />
      <TextField
        label={t('ownWords')}
        multiline
        maxLength={LIMITS.textLength}
        value={form.value.reason}
        onChangeText={(reason) => form.change({ reason })}
        error={refusalText(form.fault)}
      />
    </>
  );
}
