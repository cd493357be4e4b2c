import { hasDistinction } from '../blanks/factEvidence';
import type { LanguageContext } from '../languageContext';
import { sumFeatures } from '../scoring';
import { haveSameHead, haveSameModifier } from '../siblings/spellingRelations';
import { findSharedSet } from '../siblings/taxonomyRelations';
import { areCoordinated, measureDistance } from '../siblings/termProfile';
import type { Term } from '../types';
import type { Stem } from './createStem';

/** Could the distractor be true as well? */
const WEIGHTS = {
  // Does the stem single out one answer?
  definingStem: 0.2,
  /** "…is called osmosis" and "Osmosis: …" fit nothing else. */
  namingStem: 0.31,
  /** "first", "largest" */
  distinction: 0.24,
  /** The logarithm of the number of content words, relative to a usual stem. */
  stemLength: 0.14,
  /** A year or a figure seldom holds for two concepts. */
  numberInStem: 0.13,
  /** "such as ____" */
  example: -0.15,
  /** The stem states the fact for which the answer is known. */
  keywords: 0.42,

  // Do the two terms exclude each other?
  definedAnswer: 0.17,
  /** The document defines the distractor as something else. */
  definedDistractor: 0.25,
  coordinated: -0.12,
  /** The logarithm of the number of sentences between the two terms. */
  distance: 0.02,
  /** Kinds of one thing often overlap: "visible light" and "white light". */
  sameHead: -0.64,
  /** The members of a sibling set do not. */
  sameHeadInSet: 0.48,
  /** "solar mass" and "solar radius" */
  sameModifier: -0.6,
  siblingSet: 0.15,
  /** The taxonomy would know if they were synonyms, or parent and kind. */
  bothListed: 0.08,
  /** The name of a whole category, such as "hormone". */
  broadAnswer: -0.42,
};

const USUAL_CONTENT_WORD_COUNT = 7;
const MAX_DISTANCE = 300;

/** What the overlap of `term` with the answer adds to the log-odds. */
export function scoreAmbiguity(
  term: Term,
  { slot: { mention }, words, keywords }: Stem,
  context: LanguageContext,
): number {
  const { term: answer, sentence, first, definition } = mention;
  const isConcept = !answer.isName;
  const isInSet = findSharedSet(answer.taxon, term.taxon) !== null;
  const isSameHead = isConcept && haveSameHead(answer, term, context);
  const distance = Math.min(MAX_DISTANCE, measureDistance(answer, term));
  return sumFeatures(WEIGHTS, {
    definingStem: definition !== null,
    namingStem: definition === 'naming' || definition === 'label',
    distinction: isConcept && hasDistinction(sentence, context),
    stemLength:
      isConcept && Math.log((1 + words.length) / USUAL_CONTENT_WORD_COUNT),
    numberInStem:
      isConcept && sentence.tokens.some(({ tag }) => tag === 'number'),
    example:
      context.phrases.exampleLinks.countIn(sentence.tokens.slice(0, first)) > 0,
    keywords,
    definedAnswer: isConcept && answer.definitionStrength,
    definedDistractor: isConcept && term.definitionStrength,
    coordinated: areCoordinated(answer, term),
    distance: isConcept && Math.log(1 + distance),
    sameHead: isSameHead,
    sameHeadInSet: isSameHead && isInSet,
    sameModifier: haveSameModifier(answer, term),
    siblingSet: isInSet,
    bothListed: isConcept && answer.taxon !== null && term.taxon !== null,
    broadAnswer: context.categories.parents.has(answer.key),
  });
}
