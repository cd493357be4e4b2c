import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { isCompleteClause, startsWithSubject } from './clauses';
import { isBeforeRemark } from './remarks';
import { capitalize } from './splitWords';
import { getToken, hasTag, isArticle, isNominal } from './tokens';

/** A shorter first clause could not be a stem, so the sentence stays whole. */
const MIN_CLAUSE_TOKEN_COUNT = 8;
/** A comma this close before "and" belongs to a list. */
const LIST_ITEM_TOKEN_COUNT = 5;
const CLAUSE_MARKS = new Set([',', ';', ':']);

function opensNounPhrase(token: Token): boolean {
  return isNominal(token) || isArticle(token);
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

/** "…et après le vote," opens a clause that the comma does not end. */
function endsInAdverbial(tokens: Token[]): boolean {
  const lastIndex = tokens
    .map(({ word }) => word.role)
    .lastIndexOf('coordinator');
  const tail = tokens.slice(lastIndex + 1);
  return (
    lastIndex >= 0 &&
    hasTag(getToken(tail, 0), 'preposition', 'adverb') &&
    tail.every(({ tag }) => tag !== 'verb')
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
    !endsInAdverbial(first) &&
    first.every(
      ({ word }) =>
        word.role !== 'subordinator' &&
        word.role !== 'relative' &&
        word.text !== ';' &&
        !context.words.absoluteVerbs.has(word.lower),
    )
  );
}

/**
 * Whether a subordinate clause of `first` may go on after the comma that ends
 * it, as in "Marx believed that A, and B".
 */
function hasOpenSubordinateClause(
  first: Token[],
  { grammar }: LanguageContext,
): boolean {
  const commaIndex = first.map(({ word }) => word.text).lastIndexOf(',');
  // A German subordinate clause ends in its verb, after any apposition.
  const lacksFinalVerb =
    grammar.capitalizesNouns &&
    first.slice(commaIndex + 1).every(({ tag }) => tag !== 'verb');
  return (
    lacksFinalVerb ||
    first.some(
      ({ word }, index) =>
        (index > 0 && word.role === 'subordinator') ||
        (word.role === 'relative' &&
          hasTag(getToken(first, index - 1), 'verb', 'participle')),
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
    mark === ','
      ? marks.lastIndexOf(',') >= index - LIST_ITEM_TOKEN_COUNT
      : getToken(tokens, index + 1).word.text === '(';
  const isInSubordinateClause =
    mark === ',' && hasOpenSubordinateClause(first, context);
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

/** "If A, B, and C", "In the wild, B, and C": the opening limits C as well. */
function sharesOpening(tokens: Token[], index: number): boolean {
  const { role } = tokens[0].word;
  return (
    tokens[index].word.text === ',' &&
    (role === 'subordinator' || role === 'preposition')
  );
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
    const { tag, word } = tokens[index];
    if (tag === 'punctuation' && CLAUSE_MARKS.has(word.text)) {
      const clauseStart = findNextClause(tokens, index, context);
      const hasClause = clauseStart >= 0;
      if (hasClause || isBeforeRemark(tokens, index, context)) {
        const start = hasClause ? clauseStart : index + 1;
        return {
          first: `${text.slice(0, tokens[index].start).trim()}.`,
          second: capitalize(text.slice(getToken(tokens, start).start)),
          isSecondDependent: !hasClause || sharesOpening(tokens, index),
        };
      }
    }
  }
  return null;
}
