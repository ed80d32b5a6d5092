import type { LanguageCode } from '@junk-market/domain/wording/languages';
import { words as ar } from './ar';
import { words as en, type PageWords } from './en';
import { words as es } from './es';
import { words as hi } from './hi';
import { words as pt } from './pt';
import { words as th } from './th';

export const PAGE_WORDS: Record<LanguageCode, PageWords> = { en, th, hi, es, pt, ar };
