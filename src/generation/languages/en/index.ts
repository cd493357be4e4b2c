import { CATEGORY_TABLE } from '../../categories/en';
import dictionary from '../../lexicon/data/en.json';
import type { LanguageModule } from '../types';
import { CUES } from './cues';
import { GRAMMAR } from './grammar';

export const LANGUAGE_MODULE: LanguageModule = {
  grammar: GRAMMAR,
  cues: CUES,
  categories: CATEGORY_TABLE,
  dictionary,
};
