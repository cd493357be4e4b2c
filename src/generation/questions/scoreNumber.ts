import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { isFiniteVerb } from '../text/tokens';
import type { Sentence } from '../types';
import { isInIntroduction } from './factEvidence';
import { isDateMention, PERCENT, type NumberMention } from './findNumbers';
import { scoreDate } from './scoreDate';
import { scoreFigure } from './scoreFigure';

/** The evidence that counts alike for dates and figures. */
const WEIGHTS = {
  // Does the document stress it?
  repeated: 0.51,
  repeatedInIntroduction: 0.67,
  inIntroduction: 0.72,
  /** The position of the sentence, from 0 to 1. */
  position: -0.55,
  paragraphStart: 0.37,
  topicSubject: 0.44,
  /** The taxonomy lists a name of the sentence, other than a place. */
  curriculumName: 0.47,

  // Or is it one detail among others?
  paired: -0.77,
  otherNumbers: -0.45,
};

const OTHER_FIGURE = /^\d{3}|^\d+[.,]|^%/;

/** Whether the topic of the document stands before the first finite verb. */
function hasTopicSubject(
  { tokens, index }: Sentence,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): boolean {
  const verbIndex = tokens.findIndex(token =>
    isFiniteVerb(token, context.grammar),
  );
  return mentionsBySentence[index].some(
    ({ term, last }) => last < verbIndex && topic.terms.has(term),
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
  const { sentence, kind } = number;
  const repetitions = document.numbers.listRepetitions(number);
  const scoreKind = isDateMention(number) ? scoreDate : scoreFigure;
  return (
    scoreKind(number, document) +
    sumFeatures(WEIGHTS, {
      repeated: kind !== 'century' && repetitions.length > 0,
      repeatedInIntroduction:
        kind === 'year' &&
        repetitions.some(other => isInIntroduction(other.sentence)),
      inIntroduction: isInIntroduction(sentence),
      position: sentence.index / document.sentences.length,
      paragraphStart: sentence.isParagraphStart,
      topicSubject: hasTopicSubject(sentence, document),
      curriculumName: document.mentionsBySentence[sentence.index].some(
        ({ term }) =>
          term.isName && term.taxon !== null && term.groups[0] !== 'place',
      ),
      paired: number.isPaired,
      otherNumbers: countOtherFigures(number),
    })
  );
}
