import { CATEGORY_TABLE } from '../../categories/fr';
import { KEYWORDS } from '../../keywords/fr';
import dictionary from '../../lexicon/data/fr.json';
import { TAXONOMY } from '../../taxonomy/fr';
import { createRomanceAgreement } from '../createRomanceAgreement';
import type { LanguageModule } from '../types';
import { CUES } from './cues';
import { GRAMMAR } from './grammar';

export const LANGUAGE_MODULE: LanguageModule = {
  grammar: GRAMMAR,
  agreement: createRomanceAgreement({
    perfectAuxiliaries: 'a ont avait avaient',
    passiveParticiple: 'été',
    articleSets: "du/de la/de l', au/à la/à l', le/la/l', un/une, de/d'",
    genderlessAdjective: /(ique|[ai]ble|[ao]ire|iste|ile|ide|ogue|ène)s?$/,
    agreeingPredicates: 'celui celle ceux celles',
    agreeingRelatives: 'lequel laquelle lesquels lesquelles auquel duquel',
  }),
  cues: CUES,
  categories: CATEGORY_TABLE,
  taxonomy: TAXONOMY,
  keywords: KEYWORDS,
  dictionary,
};
