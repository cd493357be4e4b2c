import type { LanguageContext } from '../languageContext';
import { getToken, hasTag, isNominal } from '../text/tokens';
import type { Sentence, Token } from '../types';

export const PERCENT = '%';
export const BEFORE_COMMON_ERA = 'BCE';
export const DECADE = 'decade';
/** A year that is a multiple of this is often an estimate. */
export const ROUND_YEAR_STEP = 50;

/** A smaller number beside a month is usually the day. */
const MIN_COMMON_ERA_YEAR = 100;
const MIN_UNMARKED_YEAR = 1000;
const MAX_YEAR = 2100;
const PLAIN_NUMBER = /^(0[.,]|[1-9])[\d.,\s]{0,14}$/;
/** "um das Jahr 1989", "206 huesos aproximadamente" */
const APPROXIMATION_OFFSETS = [-3, -2, -1, 2];
const RANGE_MARKS = ['-', '–', '—', '/'];

interface NumberReading {
  /** A quantity is written in digits, a count as a word. */
  kind: 'year' | 'century' | 'quantity' | 'count';
  value: number;
  /** For a date: `BEFORE_COMMON_ERA`, `DECADE` or empty. */
  unit: string;
  /** For a century or a count, the spellings of the values from 1 on. */
  notation?: string[];
}

/** A date, or a number with a unit. */
export interface NumberMention extends NumberReading {
  sentence: Sentence;
  index: number;
  text: string;
  /** An end of a range or an item of a list. */
  isPaired: boolean;
  /** A word such as "about" marks it as approximate. */
  isEstimate: boolean;
}

export function isDateMention({ kind }: NumberMention): boolean {
  return kind === 'year' || kind === 'century';
}

/** Reads "12 000", "12,000" and "12.000" alike, and "3,5" like "3.5". */
export function parseNumber(text: string): number {
  const isGrouped = /^[1-9]\d{0,2}([ .,\u00a0\u202f]\d{3})+$/.test(text);
  return Number(isGrouped ? text.replace(/\D/g, '') : text.replace(',', '.'));
}

function isPaired(tokens: Token[], index: number): boolean {
  return [-1, 1].some(step => {
    const { word, tag } = getToken(tokens, index + step);
    const isLink = word.role === 'coordinator' || tag === 'preposition';
    return (
      RANGE_MARKS.includes(word.text) ||
      (isLink && getToken(tokens, index + 2 * step).tag === 'number')
    );
  });
}

function isEstimate(
  tokens: Token[],
  index: number,
  { words }: LanguageContext,
): boolean {
  return APPROXIMATION_OFFSETS.some(offset =>
    words.approximationWords.has(getToken(tokens, index + offset).word.lower),
  );
}

function isPluralNoun({ tag, word }: Token): boolean {
  return tag === 'noun' && word.inflection === 'plural';
}

function findUnit(
  tokens: Token[],
  index: number,
  { words, phrases }: LanguageContext,
): string | null {
  const { word } = getToken(tokens, index + 1);
  if (phrases.percentUnits.measureFrom(tokens, index + 1) > 0) {
    return PERCENT;
  }
  if (!words.units.has(word.lower)) {
    return null;
  }
  return word.text === '°'
    ? `°${getToken(tokens, index + 2).word.text}`
    : word.lemma;
}

/** "les années 1960", "la década de 1930" */
function isDecade(
  tokens: Token[],
  index: number,
  value: number,
  { words }: LanguageContext,
): boolean {
  return (
    value >= MIN_UNMARKED_YEAR &&
    value % 10 === 0 &&
    [-2, -1].some(offset =>
      words.decadeLeads.has(getToken(tokens, index + offset).word.lower),
    )
  );
}

function isYear(
  tokens: Token[],
  index: number,
  value: number,
  { words, grammar }: LanguageContext,
): boolean {
  const previous = getToken(tokens, index - 1).word;
  const next = getToken(tokens, index + 1);
  // "April 1861", "April 12, 1861"
  const endsDate =
    words.months.has(previous.lower) ||
    (previous.text === ',' &&
      words.months.has(getToken(tokens, index - 3).word.lower));
  const hasStrongLead = words.strongYearLeads.has(previous.lower);
  if (value < MIN_UNMARKED_YEAR) {
    return (
      value >= MIN_COMMON_ERA_YEAR &&
      (endsDate || (hasStrongLead && !hasTag(next, 'noun', 'adjective')))
    );
  }
  // German states a year without any preposition.
  const hasWeakLead =
    words.yearLeads.has(previous.lower) || grammar.capitalizesNouns;
  return (
    endsDate ||
    hasStrongLead ||
    (hasWeakLead &&
      !isPluralNoun(next) &&
      (next.tag !== 'noun' ||
        next.word.isInDictionary ||
        grammar.capitalizesNouns))
  );
}

function classifyNumber(
  tokens: Token[],
  index: number,
  value: number,
  context: LanguageContext,
): Pick<NumberMention, 'kind' | 'unit'> | null {
  const unit = findUnit(tokens, index, context);
  if (unit !== null) {
    return { kind: 'quantity', unit };
  }
  if (/^\d{2,4}$/.test(tokens[index].word.text) && value <= MAX_YEAR) {
    if (context.phrases.eraMarks.measureFrom(tokens, index + 1) > 0) {
      return { kind: 'year', unit: BEFORE_COMMON_ERA };
    }
    if (isDecade(tokens, index, value, context)) {
      return { kind: 'year', unit: DECADE };
    }
    if (isYear(tokens, index, value, context)) {
      return { kind: 'year', unit: '' };
    }
  }
  const next = getToken(tokens, index + 1);
  const isCount = isPluralNoun(next) && !isNominal(getToken(tokens, index - 1));
  return isCount ? { kind: 'quantity', unit: next.word.lemma } : null;
}

/** "Art. 1101", "ISO 9001" */
function isIdentifier(
  tokens: Token[],
  index: number,
  { cues }: LanguageContext,
): boolean {
  const offset = getToken(tokens, index - 1).word.text === '.' ? 2 : 1;
  const lead = getToken(tokens, index - offset).word.lower;
  return cues.numbers.identifierLeads.test(lead);
}

/** The English "1.094" and the German "1,386" may be decimals or thousands. */
function isAmbiguous(text: string, { cues }: LanguageContext): boolean {
  return /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1] === cues.decimalMark;
}

function readDigits(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): NumberReading | null {
  const { text } = tokens[index].word;
  const isReadable = PLAIN_NUMBER.test(text) && !isAmbiguous(text, context);
  const value = isReadable ? parseNumber(text) : NaN;
  const type =
    value > 0 && !isIdentifier(tokens, index, context)
      ? classifyNumber(tokens, index, value, context)
      : null;
  return type && { ...type, value };
}

/** Reads the "19th" of "19th century" and the "XIX" of "siglo XIX". */
function readCentury(
  tokens: Token[],
  index: number,
  { cues, phrases }: LanguageContext,
): NumberReading | null {
  const { centuryNotations, centuryNounOffset } = cues.numbers;
  const { text } = getToken(tokens, index).word;
  const notation = centuryNotations.find(row => row.includes(text));
  const eraIndex = index + Math.max(0, centuryNounOffset) + 1;
  const hasEraMark = phrases.eraMarks.measureFrom(tokens, eraIndex) > 0;
  return notation
    ? {
        kind: 'century',
        unit: hasEraMark ? BEFORE_COMMON_ERA : '',
        value: notation.indexOf(text) + 1,
        notation,
      }
    : null;
}

/** Reads the "four" of "has four chambers", but not that of "the four". */
function readCount(
  tokens: Token[],
  index: number,
  { cues }: LanguageContext,
): NumberReading | null {
  const notation = cues.numbers.countWords;
  const value = notation.indexOf(tokens[index].word.text) + 1;
  const hasModifier = getToken(tokens, index + 1).tag === 'adjective';
  const noun = getToken(tokens, index + (hasModifier ? 2 : 1));
  const isCount =
    value > 1 &&
    isPluralNoun(noun) &&
    !hasTag(getToken(tokens, index - 1), 'determiner', 'adjective', 'number');
  return isCount
    ? { kind: 'count', unit: noun.word.lemma, value, notation }
    : null;
}

export function findNumbers(
  sentence: Sentence,
  context: LanguageContext,
): NumberMention[] {
  const { tokens } = sentence;
  const { centuryNouns, centuryNounOffset } = context.cues.numbers;
  const numbers: NumberMention[] = [];
  const addNumber = (index: number, reading: NumberReading | null): void => {
    if (reading) {
      numbers.push({
        ...reading,
        sentence,
        index,
        text: tokens[index].word.text,
        isPaired: isPaired(tokens, index),
        isEstimate: isEstimate(tokens, index, context),
      });
    }
  };
  for (let index = 0; index < tokens.length; index += 1) {
    const { fixedTag, role, lower } = tokens[index].word;
    if (fixedTag === 'number') {
      const readNumber = role === 'numeral' ? readCount : readDigits;
      addNumber(index, readNumber(tokens, index, context));
    } else if (fixedTag === null && centuryNouns.has(lower)) {
      const numberIndex = index - centuryNounOffset;
      addNumber(numberIndex, readCentury(tokens, numberIndex, context));
    }
  }
  return numbers;
}
