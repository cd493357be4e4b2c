import { GIVEN_NAMES } from '../givenNames';
import type { CategoryTable } from '../types';
import { FORMAL_SCIENCE_NOUNS } from './formalScienceNouns';
import { GENERAL_NOUNS, GENERAL_SUFFIXES } from './generalNouns';
import { GENERIC_NOUNS } from './genericNouns';
import { HUMANITIES_NOUNS } from './humanitiesNouns';
import { LIFE_SCIENCE_NOUNS } from './lifeScienceNouns';
import { NAME_HEADS, NAMES, PERSON_TITLES } from './names';
import { NOUN_ADJECTIVES } from './nounAdjectives';
import { PARENT_TERMS } from './parentTerms';
import { PHYSICAL_SCIENCE_NOUNS } from './physicalScienceNouns';
import { PLACE_ADJECTIVES } from './placeAdjectives';
import { SUFFIXES } from './suffixes';
import { SYNONYM_SETS } from './synonymSets';

export const CATEGORY_TABLE: CategoryTable = {
  nouns: {
    ...FORMAL_SCIENCE_NOUNS,
    ...HUMANITIES_NOUNS,
    ...LIFE_SCIENCE_NOUNS,
    ...PHYSICAL_SCIENCE_NOUNS,
  },
  names: NAMES,
  nameHeads: NAME_HEADS,
  suffixes: SUFFIXES,
  generalNouns: GENERAL_NOUNS,
  generalSuffixes: GENERAL_SUFFIXES,
  givenNames: GIVEN_NAMES,
  personTitles: PERSON_TITLES,
  genericNouns: GENERIC_NOUNS,
  synonymSets: SYNONYM_SETS,
  parentTerms: PARENT_TERMS,
  relatedWords: [...PLACE_ADJECTIVES, ...NOUN_ADJECTIVES],
};
