import type { AnalyzedDocument } from '../analyzeDocument';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import { sumFeatures } from '../scoring';
import type { Mention } from '../types';
import { describePosition, isFirstMention } from './blankPosition';

const WEIGHTS = {
  base: -2.04,
  importance: 2.21,
  subjectPattern: 0.47,
  namingPattern: 1.08,
  labelPattern: 0.7,
  complementPattern: 0.51,
  undefinedConcept: -0.42,
  emphasis: 0.75,
  firstMention: 0.34,
  /** "The philosopher replied…" refers to a person; it teaches no term. */
  undefinedRole: -1.26,
  /** "In astronomy, …" sets the scene; it defines nothing. */
  fieldAsContext: -0.71,
  /** A word of ordinary language that the sentence only uses: "distance". */
  everydayWord: -1.99,
  partialPhrase: -0.86,
  otherDeterminer: -0.76,

  // `BlankPosition` describes these.
  subject: 0.4,
  listed: -0.25,
  openingAdjunct: -0.29,
  openComplement: -0.87,
  possessor: -0.09,
};

/** The log-odds that a teacher would ask for this concept in its sentence. */
export function scoreConcept(
  mention: Mention,
  { context }: AnalyzedDocument,
): number {
  const { term, definition, isEmphasized, phrase, first, last } = mention;
  return sumFeatures(WEIGHTS, {
    base: true,
    importance: term.importance,
    subjectPattern: definition === 'subject',
    namingPattern: definition === 'naming',
    labelPattern: definition === 'label',
    complementPattern: definition === 'complement',
    undefinedConcept: !definition,
    emphasis: isEmphasized,
    firstMention: isFirstMention(mention),
    undefinedRole: !definition && term.groups[0] === 'role',
    fieldAsContext: definition === 'topic' && term.groups[0] === 'field',
    everydayWord:
      !definition && !isEmphasized && term.words.length === 1
        ? mention.head.commonness / MAX_COMMONNESS
        : 0,
    partialPhrase: first > phrase.first || last < phrase.last,
    otherDeterminer: mention.determiner === 'other',
    ...describePosition(mention, context),
  });
}
