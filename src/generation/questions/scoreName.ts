import { sumFeatures } from '../scoring';
import type { LanguageContext } from '../languageContext';
import { findRoleBefore } from '../terms/persons';
import { getToken } from '../text/tokens';
import type { Mention } from '../types';
import {
  hasDistinction,
  hasLandmark,
  isCitation,
  isStatistic,
} from './factEvidence';
import { reportsEvent } from './sentenceEvidence';

const WEIGHTS = {
  base: -0.6,
  event: 0.09,
  /** The sentence names a war, a treaty or a law. */
  landmark: 0.12,
  /** "the first", "the largest" */
  distinction: 0.08,
  statistic: -0.47,
  /** The sentence cites the person's work or opinion. */
  citedAuthor: -0.37,
  famousPerson: 0.46,
  /** The document returns to the person. */
  recurringPerson: 0.16,
  /** Nothing in the sentence ties its fact to this place and no other. */
  incidentalPlace: -0.73,
  /** The same, for a person who is not famous. */
  incidentalPerson: -0.36,
  /** The sentence has many names of its sort, so one more would fit too. */
  enumerated: -0.57,
  defined: -0.4,
  person: -0.14,
  personWithRole: 0.29,
  /** Mentioned once, and unknown to the bundled tables. */
  obscure: -0.28,
  /** "Montgomery, Alabama", "Erasmus of Rotterdam" */
  partOfAddress: -0.75,
  /** "la placa India" */
  placeAsModifier: -0.52,
};

const MIN_RECURRING_COUNT = 3;
const MIN_ENUMERATION_LENGTH = 4;

/** Scores whether a name is more than a passing mention in its sentence. */
export function scoreName(
  mention: Mention,
  sentenceMentions: Mention[],
  context: LanguageContext,
): number {
  const { sentence, term, first } = mention;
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
  });
}
