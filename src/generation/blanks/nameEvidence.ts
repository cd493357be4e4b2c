// What a sentence says about the names in it.
import type { Origin } from '../categories/people/types';
import type { LanguageContext } from '../languageContext';
import {
  BEFORE_COMMON_ERA,
  findNumbers,
  isDateMention,
} from '../numbers/findNumbers';
import { toComparable } from '../siblings/conflicts';
import { listOrigins } from '../terms/persons';
import type { Topic } from '../terms/topic';
import { getToken, hasTag } from '../text/tokens';
import type { Mention, Sentence, Term } from '../types';

const MIN_VERB_STEM_LENGTH = 3;
const MAX_VERB_ENDING_LENGTH = 5;
const CENTURY_YEAR_COUNT = 100;

/** The times and the regions that a sentence states. */
export interface Setting {
  /** The middle year for a century; negative before the Common Era. */
  years: number[];
  origins: Origin[];
}

const settingCache = new WeakMap<Sentence, Setting>();

function listYears(sentence: Sentence, context: LanguageContext): number[] {
  return findNumbers(sentence, context)
    .filter(isDateMention)
    .map(({ kind, unit, value }) => {
      const year =
        kind === 'century' ? (value - 0.5) * CENTURY_YEAR_COUNT : value;
      return unit === BEFORE_COMMON_ERA ? -year : year;
    });
}

export function getSetting(
  sentence: Sentence,
  context: LanguageContext,
): Setting {
  const setting = settingCache.get(sentence) ?? {
    years: listYears(sentence, context),
    origins: listOrigins(sentence.tokens, context),
  };
  settingCache.set(sentence, setting);
  return setting;
}

/** The years from `year` to the nearest of `years`; null if either is missing. */
export function measureYearDistance(
  year: number | null,
  years: number[],
): number | null {
  return year === null || years.length === 0
    ? null
    : Math.min(...years.map(other => Math.abs(other - year)));
}

/** Whether the quiz title has a word of the name, as for a relative of its subject. */
export function sharesTitleWord({ key }: Term, { titleWords }: Topic): boolean {
  const comparable = toComparable(key);
  return titleWords.some(word => comparable.includes(word));
}

function hasStemIn(verb: string, stems: Set<string>): boolean {
  const minLength = Math.max(
    MIN_VERB_STEM_LENGTH,
    verb.length - MAX_VERB_ENDING_LENGTH,
  );
  for (let length = minLength; length <= verb.length; length += 1) {
    if (stems.has(verb.slice(0, length))) {
      return true;
    }
  }
  return false;
}

/** Whether a verb of the sentence starts with one of `stems`. */
export function hasVerbStem({ tokens }: Sentence, stems: Set<string>): boolean {
  return tokens.some(
    token =>
      hasTag(token, 'verb', 'participle', 'nonFiniteVerb') &&
      hasStemIn(token.word.lower, stems),
  );
}

/** "Montgomery, Alabama", "Erasmus of Rotterdam" */
export function isPartOfAddress(
  { sentence: { tokens }, first }: Mention,
  { words }: LanguageContext,
): boolean {
  const { lower } = getToken(tokens, first - 1).word;
  return (
    (lower === ',' || words.termLinks.has(lower)) &&
    getToken(tokens, first - 2).tag === 'name'
  );
}
