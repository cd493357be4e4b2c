import { CATEGORY_TABLE } from '../../categories/en';
import { KEYWORDS } from '../../keywords/en';
import dictionary from '../../lexicon/data/en.json';
import { TAXONOMY } from '../../taxonomy/en';
import type { LanguageModule } from '../types';
import { AGREEMENT } from './agreement';
import { CUES } from './cues';
import { GRAMMAR } from './grammar';

export const LANGUAGE_MODULE: LanguageModule = {
  grammar: GRAMMAR,
  agreement: AGREEMENT,
  cues: CUES,
  categories: CATEGORY_TABLE,
  taxonomy: TAXONOMY,
  keywords: KEYWORDS,
  dictionary,
};
