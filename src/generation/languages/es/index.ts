import { CATEGORY_TABLE } from '../../categories/es';
import { KEYWORDS } from '../../keywords/es';
import dictionary from '../../lexicon/data/es.json';
import { TAXONOMY } from '../../taxonomy/es';
import { createRomanceAgreement } from '../createRomanceAgreement';
import type { LanguageModule } from '../types';
import { CUES } from './cues';
import { GRAMMAR } from './grammar';

export const LANGUAGE_MODULE: LanguageModule = {
  grammar: GRAMMAR,
  agreement: createRomanceAgreement({
    perfectAuxiliaries: 'ha han había habían',
    passiveParticiple: 'sido',
    articleSets: 'del/de la, al/a la, el/la, los/las, un/una, unos/unas',
    genderlessAdjective: /(e|[aiu]l|ar|ista|ior|[ae]yor|enor|es|istas)$/,
    agreeingPredicates: `aquel aquella aquellos aquellas uno encargado encargada
      encargados encargadas primero primera`,
    agreeingRelatives: 'cual cuales',
  }),
  cues: CUES,
  categories: CATEGORY_TABLE,
  taxonomy: TAXONOMY,
  keywords: KEYWORDS,
  dictionary,
};
