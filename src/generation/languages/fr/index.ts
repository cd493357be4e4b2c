import { CATEGORY_TABLE } from '../../categories/fr';
import dictionary from '../../lexicon/data/fr.json';
import type { LanguageModule } from '../types';
import { CUES } from './cues';
import { GRAMMAR } from './grammar';

export const LANGUAGE_MODULE: LanguageModule = {
  grammar: GRAMMAR,
  cues: CUES,
  categories: CATEGORY_TABLE,
  dictionary,
};
