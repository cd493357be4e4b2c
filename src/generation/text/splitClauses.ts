import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { isCompleteClause, startsWithSubject } from './clauses';
import { isBeforeRemark } from './remarks';
import { capitalize } from './splitWords';
import { getToken, isNominal } from './tokens';

/** A shorter first clause could not be a stem, so the sentence stays whole. */
const MIN_CLAUSE_TOKEN_COUNT = 8;
/** A comma this close before "and" belongs to a list. */
const LIST_ITEM_TOKEN_COUNT = 5;
const CLAUSE_MARKS = new Set([',', ';', ':']);

function opensNounPhrase(token: Token): boolean {
  const { role } = token.word;
  return (
    isNominal(token) ||
    role === 'definiteArticle' ||
    role === 'indefiniteArticle'
  );
}

/** Whether a subject and its verb follow the comma or colon at `index`. */
function isBeforeSubject(
  tokens: Token[],
  index: number,
  { grammar, phrases }: LanguageContext,
): boolean {
  const mark = tokens[index].word.text;
  const { role, lower } = getToken(tokens, index + 1).word;
  const isPronoun = role === 'anaphor' || lower === "c'";
  // In English and German, such a phrase is often a relative clause.
  const isNounPhrase =
    mark === ',' &&
    grammar.modifierPosition === 'after' &&
    (role === 'definiteArticle' || role === 'possessive');
  return (
    (mark === ',' || mark === ':') &&
    (isPronoun || isNounPhrase) &&
    phrases.paraphraseLinks.measureFrom(tokens, index + 1) === 0 &&
    startsWithSubject(tokens, index + 1)
  );
}

/** "…date de 1986, elle provient de…": two main clauses without a link. */
function isCommaSplice(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  if (!isBeforeSubject(tokens, index, context)) {
    return false;
  }
  const first = tokens.slice(0, index);
  const subjectIndex = first.map(({ word }) => word.text).lastIndexOf(',') + 1;
  return (
    opensNounPhrase(getToken(first, subjectIndex)) &&
    startsWithSubject(first, subjectIndex) &&
    first.every(
      ({ word }) =>
        word.role !== 'subordinator' &&
        word.role !== 'relative' &&
        word.text !== ';' &&
        !context.words.absoluteVerbs.has(word.lower),
    )
  );
}

/** Where the next clause starts if the first ends at `index`; otherwise -1. */
function findNextClause(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): number {
  const mark = tokens[index].word.text;
  const linkLength = context.phrases.clauseLinks.measureFrom(tokens, index + 1);
  if (isCommaSplice(tokens, index, context)) {
    return isCompleteClause(tokens.slice(0, index), context) ? index + 1 : -1;
  }
  if (mark !== ';' && !(mark === ',' && linkLength > 0)) {
    return -1;
  }
  const first = tokens.slice(0, index);
  const marks = first.map(({ word }) => word.text);
  const isInList =
    mark === ',' && marks.lastIndexOf(',') >= index - LIST_ITEM_TOKEN_COUNT;
  const isInSubordinateClause =
    mark === ',' &&
    first.slice(1).some(({ word }) => word.role === 'subordinator');
  const start = index + 1 + linkLength;
  const isClause =
    startsWithSubject(tokens, start) ||
    (mark === ';' && tokens.slice(start).some(({ tag }) => tag === 'verb'));
  return !isInList &&
    !isInSubordinateClause &&
    isClause &&
    isCompleteClause(first, context)
    ? start
    : -1;
}

export interface Clauses {
  first: string;
  second: string;
  /** True when `second` cannot be a sentence of its own. */
  isSecondDependent: boolean;
}

/**
 * Splits "A; B", "A, and B" and "A, although B" in two, because one clause
 * often states a whole fact while the other names a distractor or points
 * elsewhere. Returns null when the sentence cannot be split.
 */
export function splitClauses(
  text: string,
  tokens: Token[],
  context: LanguageContext,
): Clauses | null {
  for (let index = MIN_CLAUSE_TOKEN_COUNT; index < tokens.length; index += 1) {
    if (CLAUSE_MARKS.has(tokens[index].word.text)) {
      const clauseStart = findNextClause(tokens, index, context);
      const isSecondDependent = clauseStart < 0;
      if (!isSecondDependent || isBeforeRemark(tokens, index, context)) {
        const start = isSecondDependent ? index + 1 : clauseStart;
        return {
          first: `${text.slice(0, tokens[index].start).trim()}.`,
          second: capitalize(text.slice(getToken(tokens, start).start)),
          isSecondDependent,
        };
      }
    }
  }
  return null;
}
