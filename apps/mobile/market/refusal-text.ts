import type { Refusal } from '@junk-market/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export interface RefusalText {
  (refusal: Refusal): string;
  (refusal: Refusal | undefined): string | undefined;
}

/** Says a refusal in the reader's language. */
export function useRefusalText(): RefusalText {
  const { t } = useTranslation('wording');
  return useCallback(
    (refusal?: Refusal) => refusal && t(`refusal.${refusal.code}`, { ...refusal.params }),
    [t],
  ) as RefusalText;
}
