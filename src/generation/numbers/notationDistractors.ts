import { sortByScore } from '../collections';
import type { LanguageContext } from '../languageContext';
import { toComparable } from '../siblings/conflicts';
import type { NumberMention } from './findNumbers';
import { selectAroundAnswer } from './numberDistractors';

const MAX_DISTANCE = 5;
/** "One" would not agree with the plural noun after the blank. */
const MIN_COUNT = 2;
const LIST_MARKS = [':', ';', '('];

/** The items of a list reveal their count. */
function isBeforeList({ sentence, index }: NumberMention): boolean {
  return sentence.tokens
    .slice(index + 1)
    .some(
      ({ word }) =>
        word.role === 'coordinator' || LIST_MARKS.includes(word.text),
    );
}

/** A year or a second century in the stem narrows down the century. */
function hasOtherDate(
  { sentence, index }: NumberMention,
  notation: string[],
): boolean {
  return sentence.tokens.some(
    ({ word }, position) =>
      position !== index &&
      (/^\d{3,4}(\D|$)/.test(word.text) || notation.includes(word.text)),
  );
}

/**
 * The neighbours of a century or a count, in its `notation`. A choice that is
 * not written in digits must occur in the document. Null if there are too few,
 * or if the stem reveals the answer.
 */
export function selectNotationDistractors(
  answer: NumberMention,
  notation: string[],
  { vocabulary }: LanguageContext,
): string[] | null {
  const isCount = answer.kind === 'count';
  if (isCount ? isBeforeList(answer) : hasOtherDate(answer, notation)) {
    return null;
  }
  const choices = notation
    .map((text, index) => ({ text, value: index + 1 }))
    .filter(
      ({ text, value }) =>
        Math.abs(value - answer.value) <= MAX_DISTANCE &&
        (!isCount || value >= MIN_COUNT) &&
        (/^\d/.test(text) || vocabulary.hasSeen(text)) &&
        !answer.sentence.tokens.some(({ word }) => word.text === text),
    );
  const nearest = sortByScore(
    choices,
    ({ value }) => -Math.abs(value - answer.value),
  );
  // "XVIIe" and "XVIIIe" differ only in what looks like an ending.
  const keys = [answer, ...nearest].map(({ text }) => toComparable(text));
  return selectAroundAnswer(
    answer,
    nearest.filter((_, index) => keys.indexOf(keys[index + 1]) > index),
  );
}
