import type { Refusal, RefusalCode } from '@junk-market/domain';
import type { Catalogue } from '@junk-market/domain/wording/catalogue';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export interface RefusalText {
  (refusal: Refusal): string;
  (refusal: Refusal | undefined): string | undefined;
}

type TechnicalCode = keyof Catalogue['market']['refusal'];

/** The server words these for developers, with a field's path or a cause in English. */
const TECHNICAL: Record<TechnicalCode, true> = {
  outOfRange: true,
  invalidField: true,
  malformedBody: true,
  serviceDown: true,
  storeUnavailable: true,
};

const isTechnical = (code: RefusalCode): code is TechnicalCode => code in TECHNICAL;

/** Says a refusal in the reader's language. */
export function useRefusalText(): RefusalText {
  const { t } = useTranslation(['wording', 'market']);
  return useCallback(
    (refusal?: Refusal) => {
      if (!refusal) return undefined;
      const { code, params } = refusal;
      return isTechnical(code) ? t(`market:refusal.${code}`) : t(`refusal.${code}`, { ...params });
    },
    [t],
  ) as RefusalText;
}
