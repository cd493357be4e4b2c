import type { LanguageContext } from '../languageContext';
import { getToken } from '../text/tokens';
import type { Sentence, Token } from '../types';

const MIN_YEAR = 100;
const MIN_UNMARKED_YEAR = 1000;
const MAX_YEAR = 2100;
const RANGE_MARKS = ['-', '–', '—', '/'];

/** A year, or a number with a unit. */
export interface NumberMention {
  kind: 'year' | 'quantity';
  sentence: Sentence;
  index: number;
  text: string;
  value: number;
  /** For a year, the era that follows it, if any. */
  unit: string;
  /** An end of a range or an item of a list. */
  isPaired: boolean;
}

/** Reads "12 000", "12,000" and "12.000" alike, and "3,5" like "3.5". */
export function parseNumber(text: string): number {
  const isGrouped = /^[1-9]\d{0,2}([ .,\u00a0\u202f]\d{3})+$/.test(text);
  return Number(isGrouped ? text.replace(/\D/g, '') : text.replace(',', '.'));
}

function isPaired(tokens: Token[], index: number): boolean {
  return [-1, 1].some(step => {
    const { word, tag } = getToken(tokens, index + step);
    const isLink =
      RANGE_MARKS.includes(word.text) ||
      word.role === 'coordinator' ||
      /^(to|a|à|bis)$/.test(word.lower);
    const isSign = tag === 'punctuation' && RANGE_MARKS.includes(word.text);
    return (
      isSign || (isLink && getToken(tokens, index + 2 * step).tag === 'number')
    );
  });
}

function classifyNumber(
  tokens: Token[],
  index: number,
  value: number,
  { words, grammar }: LanguageContext,
): Pick<NumberMention, 'kind' | 'unit'> | null {
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  const era =
    /^(bce?|av|a|v)$/.test(next.word.lower) &&
    (next.word.isCapitalized || getToken(tokens, index + 2).word.text === '.')
      ? 'bc'
      : '';
  if (
    words.units.has(next.word.lower) &&
    !(
      /^(por|pour)$/.test(next.word.lower) &&
      !/^c(ien|en)t/.test(getToken(tokens, index + 2).word.lower)
    )
  ) {
    const unit =
      next.word.text === '°'
        ? `°${getToken(tokens, index + 2).word.text}`
        : next.word.lemma;
    return { kind: 'quantity', unit };
  }
  const followsDate =
    words.months.has(previous.word.lower) ||
    (previous.word.text === ',' &&
      words.months.has(getToken(tokens, index - 3).word.lower));
  const followsLead = words.yearLeads.has(previous.word.lower);
  const isFourDigitYear =
    value >= MIN_UNMARKED_YEAR &&
    (followsLead ||
      followsDate ||
      (grammar.capitalizesNouns &&
        !(next.tag === 'noun' && next.word.inflection === 'plural')));
  const isEarlyYear =
    value >= MIN_YEAR &&
    (era !== '' ||
      followsDate ||
      (/^(in|en|jahr|año)$/.test(previous.word.lower) &&
        next.tag !== 'noun' &&
        next.tag !== 'adjective'));
  const countsNoun =
    !grammar.capitalizesNouns &&
    next.tag === 'noun' &&
    next.word.inflection === 'plural' &&
    !followsDate &&
    !/^(in|en)$/.test(previous.word.lower);
  if (
    /^\d{3,4}$/.test(tokens[index].word.text) &&
    value <= MAX_YEAR &&
    !countsNoun &&
    (isFourDigitYear || isEarlyYear)
  ) {
    return { kind: 'year', unit: era };
  }
  const isCount =
    next.tag === 'noun' &&
    next.word.inflection === 'plural' &&
    previous.tag !== 'name' &&
    previous.tag !== 'noun';
  return isCount ? { kind: 'quantity', unit: next.word.lemma } : null;
}

export function findNumbers(
  sentence: Sentence,
  context: LanguageContext,
): NumberMention[] {
  const { tokens } = sentence;
  const numbers: NumberMention[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const { text, fixedTag, role } = tokens[index].word;
    const value =
      fixedTag === 'number' && role === null && /^[\d.,\s]{1,15}$/.test(text)
        ? parseNumber(text)
        : NaN;
    const type =
      value > 0 ? classifyNumber(tokens, index, value, context) : null;
    if (type) {
      numbers.push({
        ...type,
        sentence,
        index,
        text,
        value,
        isPaired: isPaired(tokens, index),
      });
    }
  }
  return numbers;
}
