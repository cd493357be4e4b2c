import { CATEGORY_TABLE } from '../../categories/de';
import { KEYWORDS } from '../../keywords/de';
import dictionary from '../../lexicon/data/de.json';
import { TAXONOMY } from '../../taxonomy/de';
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
