import { toWordSet } from '../text/wordLists';
import type { WordList } from './types';

/** How a language writes numbers, and the words that show their relevance. */
export interface NumberCues {
  /** The words for one to twelve; index 0 is "one". */
  countWords: string[];
  /** Each row spells the centuries in one notation; index 0 is the first. */
  centuryNotations: string[][];
  centuryNouns: Set<string>;
  /** The index of the century noun, relative to that of its number. */
  centuryNounOffset: number;
  /** Precede a number that is a label: "article", "no." */
  identifierLeads: RegExp;
  /** Report a founding, a discovery, an adoption, a conquest or an end. */
  milestoneWords: RegExp;
  /** Name a turning point of a state: "independence", "constitution". */
  turningPointNouns: RegExp;
  /** Name or introduce a theory: "proposed", "model". */
  theoryWords: RegExp;
  /** Name what a figure measures: "diameter", "speed". */
  dimensionNouns: RegExp;
  /** Make a figure true of the whole world or of every human. */
  universalWords: RegExp;
  /** Introduce the parts of a whole: "consists", "divided". */
  compositionWords: RegExp;
  /** Matches most finite verbs in a past tense, and few in the present. */
  pastVerbs: RegExp;
}

export const ROMAN_NUMERALS = `I II III IV V VI VII VIII IX X XI XII XIII XIV XV
  XVI XVII XVIII XIX XX XXI`.split(/\s+/);

export const ARABIC_NUMERALS = ROMAN_NUMERALS.map((_, index) =>
  String(index + 1),
);

/** Matches a whole word of `list`, in which `*` stands for any letters. */
export function toWordPattern(list: WordList): RegExp {
  const alternatives = [...toWordSet(list)].join('|').replace(/\*/g, '.*');
  return new RegExp(`^(?:${alternatives})$`);
}
