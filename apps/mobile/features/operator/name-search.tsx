import { LIMITS } from '@junk-market/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '@/market/hooks/debounced';
import { TextField } from '@/ui/text-field';

/** A field, and the text in it when typing last paused. */
export function useNameSearch(): { text: string; field: ReactNode } {
  const { t } = useTranslation('operator');
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  const settled = useDebounced(typed.trim());
  if (settled !== undefined && settled !== text) setText(settled);
  const field = (
    <TextField
      label={t('people.search')}
      keypad="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.textLength}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return { text, field };
}
