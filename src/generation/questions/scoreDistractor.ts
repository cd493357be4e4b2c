import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import type { Term } from '../types';
import { measureSharedContext } from './conflicts';
import type { Stem } from './createStem';
import { isEcho, ROOT_LENGTH } from './echoes';
import { scorePersonCues } from './scorePersonCues';
import { findSharedSet } from './taxonomyRelations';
import { areCoordinated } from './termProfile';

/** Is it wrong, and can only someone who has read the text tell? */
const WEIGHTS = {
  base: 1.49,

  // Could it be true as well?
  /** The document uses it among the words of the stem. */
  sharedContext: -0.01,
  /** A definition rules out the siblings of its term. */
  definingStem: 0.01,
  /** The document defines the distractor as something else. */
  definedDistractor: 0.19,
  clues: 0.01,
  coordinated: -0.15,
  sameHead: -0.44,
  siblingSet: 0.4,
  listedAnswer: -0.01,
  personAnswer: 0.45,
  placeAnswer: -0.02,
  otherNameAnswer: 0.03,

  // Does the stem or its form rule it out?
  /** A word of the stem points to the answer and not to the distractor. */
  missesEcho: -1.62,
  /** A term built on a word of the stem is often true, or of another sort. */
  ownStemWord: -0.43,
  lengthDifference: -0.22,
  /** A surname among full names. */
  nameShape: -0.46,
  /** "NADH" beside "chlorophyll". */
  acronymShape: -0.75,
};

const ACRONYM = /(^|[ '’])[A-Z][A-Z\d]+s?$/;

export function isAcronym(choice: string): boolean {
  return ACRONYM.test(choice);
}

export function isMultiword(choice: string): boolean {
  return /[ '’]/.test(choice);
}

/** Whether every word of the stem that points to the answer points to `term`. */
export function sharesEchoes(
  term: Term,
  { echoes }: Stem,
  { context }: AnalyzedDocument,
): boolean {
  return echoes.every(word => isEcho(word, term, context));
}

/**
 * The log-odds that `term`, spelled `text`, is a fair wrong choice for `stem`,
 * given that it is of the answer's sort.
 */
export function scoreDistractor(
  term: Term,
  text: string,
  stem: Stem,
  document: AnalyzedDocument,
): number {
  const { mention, answer } = stem.slot;
  const answerTerm = mention.term;
  const isPlace = answerTerm.isName && answerTerm.groups[0] === 'place';
  return (
    scorePersonCues(term, stem.slot.mention, document) +
    sumFeatures(WEIGHTS, {
      base: true,
      sharedContext: measureSharedContext(stem.roots, term),
      definingStem: mention.definition !== null,
      definedDistractor: term.definitionStrength,
      clues: stem.clues,
      coordinated: areCoordinated(answerTerm, term),
      sameHead: answerTerm.headLemma === term.headLemma,
      siblingSet: findSharedSet(answerTerm.taxon, term.taxon) !== null,
      listedAnswer: mention.isListed,
      personAnswer: answerTerm.person !== null,
      placeAnswer: isPlace,
      otherNameAnswer: answerTerm.isName && !isPlace && !answerTerm.person,
      missesEcho: !sharesEchoes(term, stem, document),
      ownStemWord: term.words.some(
        word =>
          stem.roots.has(word.slice(0, ROOT_LENGTH)) &&
          !answerTerm.words.includes(word),
      ),
      lengthDifference: Math.abs(Math.log(text.length / answer.length)),
      nameShape:
        term.person !== null && isMultiword(text) !== isMultiword(answer),
      acronymShape: isAcronym(text) !== isAcronym(answer),
    })
  );
}
