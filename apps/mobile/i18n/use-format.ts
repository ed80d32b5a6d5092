import type { Format } from './format';
import { formatFor, useLanguage } from './language';

export function useFormat(): Format {
  return formatFor(useLanguage().code);
}
