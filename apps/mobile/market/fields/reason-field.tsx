import { LIMITS } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/ui/choice';
import { TextField } from '@/ui/text-field';

interface ReasonFieldProps {
  /** Whole sentences, each chosen with one tap. */
  usual: readonly string[];
  value: string;
  onChange(reason: string): void;
  error?: string | undefined;
}

/** A reason to tap or to type. A tapped one lands in the field, where more can be added to it. */
export function ReasonField({ usual, value, onChange, error }: ReasonFieldProps): ReactNode {
  const { t } = useTranslation('pickers', { keyPrefix: 'reason' });
  return (
    <>
      <Choice<string>
        layout="rows"
        label={t('why')}
        options={usual.map((label) => ({ value: label, label }))}
        value={value}
        onChange={onChange}
      />
      <TextField
        label={t('ownWords')}
        multiline
        maxLength={LIMITS.textLength}
        value={value}
        onChangeText={onChange}
        error={error}
      />
    </>
  );
}
