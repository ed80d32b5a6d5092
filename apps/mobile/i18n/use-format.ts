import { useSyncExternalStore } from 'react';
import type { Format } from './format';
import { formatFor, i18n } from './language';

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** A row of a list uses this several times, so it does without the far heavier `useTranslation`. */
export function useFormat(): Format {
  return useSyncExternalStore(onLanguageChange, () => formatFor(i18n.language));
}
