import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { findRoleBefore } from '../terms/persons';
import { getToken } from '../text/tokens';
import type { Mention } from '../types';
import { describePosition, isFirstMention } from './blankPosition';
import {
  hasDistinction,
  hasLandmark,
  isCitation,
  isStatistic,
} from './factEvidence';
import { reportsEvent } from './sentenceEvidence';

const WEIGHTS = {
  base: -0.82,
  importance: 0.49,
  firstMention: 0.35,
  event: 0.07,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.09,
  /** "the first", "the largest" */
  distinction: 0.09,
  statistic: -0.49,
  /** The sentence cites the person's work or opinion. */
  citedAuthor: -0.38,
  famousPerson: 0.46,
  /** The document returns to the person. */
  recurringPerson: 0.46,
  /** Nothing in the sentence ties its fact to this place and no other. */
  incidentalPlace: -0.75,
  /** The same, for a person who is not famous. */
  incidentalPerson: -0.35,
  /** The sentence has many names of its sort, so one more would fit too. */
  enumerated: -0.57,
  defined: 0.28,
  person: -0.22,
  personWithRole: 0.29,
  /** Mentioned once, and unknown to the bundled tables. */
  obscure: -0.41,
  /** "Montgomery, Alabama", "Erasmus of Rotterdam" */
  partOfAddress: -0.85,
  /** "la placa India" */
  placeAsModifier: -0.59,

  // `BlankPosition` describes these.
  subject: 0.45,
  listed: -0.52,
  openingAdjunct: -0.21,
  openComplement: -0.01,
  possessor: -0.33,
};

const MIN_RECURRING_COUNT = 3;
const MIN_ENUMERATION_LENGTH = 4;

/** The log-odds that a teacher would ask for this name in its sentence. */
export function scoreName(
  mention: Mention,
  { context, mentionsBySentence }: AnalyzedDocument,
): number {
  const { sentence, term, first } = mention;
  const sentenceMentions = mentionsBySentence[sentence.index];
  const previous = getToken(sentence.tokens, first - 1);
  const isPlace = term.groups[0] === 'place';
  const isPerson = term.person !== null;
  const isEvent = reportsEvent(sentence, context);
  const isLandmark = hasLandmark(sentenceMentions);
  const isDistinction = hasDistinction(sentence, context);
  const isIncidental =
    !mention.definition && !isEvent && !isLandmark && !isDistinction;
  const sameGroupCount = sentenceMentions.filter(
    other => other.term.isName && other.term.groups[0] === term.groups[0],
  ).length;
  return sumFeatures(WEIGHTS, {
    base: true,
    importance: term.importance,
    firstMention: isFirstMention(mention),
    event: isEvent,
    landmark: isLandmark,
    distinction: isDistinction,
    statistic: isStatistic(sentence, context),
    citedAuthor: isPerson && !term.isWellKnown && isCitation(sentence, context),
    famousPerson: isPerson && term.isWellKnown,
    recurringPerson: isPerson && term.mentions.length >= MIN_RECURRING_COUNT,
    incidentalPlace: isPlace && isIncidental,
    incidentalPerson: isPerson && !term.isWellKnown && isIncidental,
    enumerated: sameGroupCount >= MIN_ENUMERATION_LENGTH,
    defined: mention.definition !== null,
    person: isPerson,
    personWithRole: isPerson && findRoleBefore(mention, context) !== null,
    obscure: !term.isWellKnown && term.mentions.length === 1,
    partOfAddress:
      isPlace &&
      (previous.word.text === ',' ||
        context.words.termLinks.has(previous.word.lower)) &&
      getToken(sentence.tokens, first - 2).tag === 'name',
    placeAsModifier: isPlace && previous.tag === 'noun',
    ...describePosition(mention, context),
  });
}
