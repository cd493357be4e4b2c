import { CATEGORY_TABLE } from '../../categories/es';
import dictionary from '../../lexicon/data/es.json';
import type { LanguageModule } from '../types';
import { CUES } from './cues';
import { GRAMMAR } from './grammar';

export const LANGUAGE_MODULE: LanguageModule = {
  grammar: GRAMMAR,
  cues: CUES,
  categories: CATEGORY_TABLE,
  dictionary,
};
