import type { AnalyzedDocument } from '../analyzeDocument';
import { isInIntroduction } from '../blanks/factEvidence';
import { measureKeywords } from '../keywords/measureKeywords';
import type { LanguageContext } from '../languageContext';
import { sumFeatures } from '../scoring';
import { findVerbIndex, getToken } from '../text/tokens';
import type { Sentence } from '../types';
import { isDateMention, PERCENT, type NumberMention } from './findNumbers';
import { scoreDate } from './scoreDate';
import { scoreFigure } from './scoreFigure';

/** The evidence that counts alike for dates and figures. */
const WEIGHTS = {
  /** The sentence has the words of an event that is taught under this year. */
  keywords: 2.56,

  // Does the document stress it?
  /** The value recurs in another passage. */
  repeatedElsewhere: 0.74,
  /** The year also stands in the introduction or in a heading. */
  repeatedProminently: 0.61,
  /** 1 for the first sentence; halves after `EARLINESS_SENTENCE_COUNT`. */
  earliness: 1.28,
  paragraphStart: 0.33,
  topicSubject: 0.4,
  /** The taxonomy lists a name of the sentence, other than a place. */
  curriculumName: 0.42,

  // Or is it one detail among others?
  /** From 0 to 1; the more years a document has, the less each matters. */
  yearCount: -1,
  /** After "since" or "more than", another number is true as well. */
  limit: -0.15,
  paired: -0.65,
  otherNumbers: -0.49,
};

const EARLINESS_SENTENCE_COUNT = 20;
const PASSAGE_SENTENCE_COUNT = 15;
const TYPICAL_YEAR_COUNT = 30;
const OTHER_FIGURE = /^\d{3}|^\d+[.,]|^%/;

/** Whether the topic of the document stands before the first finite verb. */
function hasTopicSubject(
  { tokens, index }: Sentence,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): boolean {
  const verbIndex = findVerbIndex(tokens, context.grammar);
  return mentionsBySentence[index].some(
    ({ term, last }) => last < verbIndex && topic.terms.has(term),
  );
}

function isLimit(number: NumberMention, { words }: LanguageContext): boolean {
  // "plus de 50" has a word between the lead and the figure.
  const offsets = isDateMention(number) ? [-1] : [-2, -1];
  return offsets.some(offset =>
    words.limitLeads.has(
      getToken(number.sentence.tokens, number.index + offset).word.lower,
    ),
  );
}

function countOtherFigures({ sentence, index }: NumberMention): number {
  return sentence.tokens.filter(
    ({ word }, position) =>
      position !== index &&
      OTHER_FIGURE.test(word.text) &&
      !(position === index + 1 && word.text === PERCENT),
  ).length;
}

/** The log-odds that a teacher would ask for `number` in its sentence. */
export function scoreNumber(
  number: NumberMention,
  document: AnalyzedDocument,
): number {
  const { sentence, kind, index, text } = number;
  const { yearCount } = document.numbers;
  const repetitions = document.numbers.listRepetitions(number);
  const scoreKind = isDateMention(number) ? scoreDate : scoreFigure;
  return (
    scoreKind(number, document) +
    sumFeatures(WEIGHTS, {
      keywords:
        kind === 'year' &&
        measureKeywords(
          text,
          sentence,
          { first: index, last: index },
          document.context,
        ),
      repeatedElsewhere:
        kind !== 'century' &&
        repetitions.some(
          other =>
            Math.abs(other.sentence.index - sentence.index) >
            PASSAGE_SENTENCE_COUNT,
        ),
      yearCount: yearCount / (yearCount + TYPICAL_YEAR_COUNT),
      repeatedProminently:
        kind === 'year' &&
        repetitions.some(
          other =>
            isInIntroduction(other.sentence) ||
            other.sentence.kind === 'heading',
        ),
      earliness: 1 / (1 + sentence.index / EARLINESS_SENTENCE_COUNT),
      paragraphStart: sentence.isParagraphStart,
      topicSubject: hasTopicSubject(sentence, document),
      curriculumName: document.mentionsBySentence[sentence.index].some(
        ({ term }) =>
          term.isName && term.taxon !== null && term.groups[0] !== 'place',
      ),
      limit: isLimit(number, document.context),
      paired: number.isPaired,
      otherNumbers: countOtherFigures(number),
    })
  );
}
