import { LIMITS } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/ui/text-field';

interface FlatFieldProps {
  value: string | undefined;
  onChange(details: string): void;
}

export function FlatField({ value = '', onChange }: FlatFieldProps): ReactNode {
  const { t } = useTranslation('doorstep', { keyPrefix: 'flat' });
  return (
    <TextField
      label={t('label')}
      hint={t('hint')}
      maxLength={LIMITS.addressLength}
      value={value}
      onChangeText={onChange}
    />
  );
}
