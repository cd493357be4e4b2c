import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { capitalize } from './splitWords';
import { getToken, hasTag, isFiniteVerb } from './tokens';

/** A shorter first clause could not be a stem, so the sentence stays whole. */
const MIN_CLAUSE_TOKEN_COUNT = 8;
const MAX_SUBJECT_TOKEN_COUNT = 8;
/** A comma this close before "and" belongs to a list. */
const LIST_ITEM_TOKEN_COUNT = 5;
/** A second comma this close to the first closes an insertion. */
const MAX_INSERTION_TOKEN_COUNT = 5;

/** Whether a finite verb comes before any relative or subordinate clause. */
function isMainClause(tokens: Token[], context: LanguageContext): boolean {
  const hasOpeningClause = tokens[0].word.role === 'subordinator';
  const commaIndex = tokens.findIndex(({ word }) => word.text === ',');
  if (hasOpeningClause && commaIndex < 0) {
    return false;
  }
  const decisive = tokens
    .slice(hasOpeningClause ? commaIndex : 0)
    .find(
      token =>
        isFiniteVerb(token, context.grammar) || token.word.role === 'relative',
    );
  return decisive !== undefined && decisive.word.role !== 'relative';
}

function startsWithSubject(tokens: Token[], start: number): boolean {
  const opening = tokens.slice(start, start + MAX_SUBJECT_TOKEN_COUNT + 1);
  const verbIndex = opening.findIndex(({ tag }) => tag === 'verb');
  const subject = opening.slice(0, Math.max(0, verbIndex));
  return (
    hasTag(
      getToken(subject, 0),
      'determiner',
      'noun',
      'name',
      'adjective',
      'pronoun',
    ) &&
    subject.every(
      ({ tag, word }) =>
        tag !== 'punctuation' &&
        word.role !== 'relative' &&
        word.role !== 'subordinator',
    )
  );
}

/** Whether brackets, quotation marks or a colon govern the end of `tokens`. */
function isEnclosed(tokens: Token[]): boolean {
  const marks = tokens.map(({ word }) => word.text);
  return (
    marks.lastIndexOf('(') > marks.lastIndexOf(')') ||
    marks.some(text => /^[:"“„«]$/.test(text))
  );
}

function isCompleteClause(tokens: Token[], context: LanguageContext): boolean {
  return !isEnclosed(tokens) && isMainClause(tokens, context);
}

/** "…date de 1986, elle provient de…": two main clauses without a link. */
function isCommaSplice(tokens: Token[], index: number): boolean {
  const subject = getToken(tokens, index + 1).word;
  const first = tokens.slice(0, index);
  return (
    /^[,:]$/.test(tokens[index].word.text) &&
    (subject.role === 'anaphor' || subject.lower === "c'") &&
    tokens.slice(index + 2, index + 4).some(({ tag }) => tag === 'verb') &&
    first.some(({ tag }) => tag === 'verb') &&
    hasTag(first[0], 'determiner', 'noun', 'name') &&
    first.every(
      ({ word }) =>
        word.role !== 'subordinator' &&
        word.role !== 'relative' &&
        word.text !== ',',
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
  if (isCommaSplice(tokens, index)) {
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

/** Whether `tokens` give a term its name: "…, so it is called a base." */
function givesName(
  tokens: Token[],
  { phrases, cues }: LanguageContext,
): boolean {
  const hasWord = (lower: string): boolean =>
    tokens.some(({ word }) => word.lower === lower);
  return (
    phrases.namingBefore.countIn(tokens) > 0 ||
    phrases.namingAfter.countIn(tokens) > 0 ||
    tokens.some(({ word }) => cues.splitNaming.get(word.lower)?.some(hasWord))
  );
}

/** Whether the comma at `index` ends the fact: "…, although…", "…, ce qui…". */
function isBeforeRemark(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  const { phrases, words } = context;
  if (
    tokens[index].word.text !== ',' ||
    phrases.remarkLinks.measureFrom(tokens, index + 1) === 0
  ) {
    return false;
  }
  const fact = tokens.slice(0, index);
  const remark = tokens.slice(index + 1);
  // "not A, but B" and "a small, but heavy, core" are no remarks.
  const isContrast = fact.some(({ word }) => words.negations.has(word.lower));
  const isInserted = remark
    .slice(0, MAX_INSERTION_TOKEN_COUNT)
    .some(({ word }) => word.text === ',');
  return (
    !isContrast &&
    !isInserted &&
    tokens[index - 1].tag !== 'adverb' &&
    remark.some(token =>
      hasTag(token, 'verb', 'nonFiniteVerb', 'participle'),
    ) &&
    !givesName(remark, context) &&
    isCompleteClause(fact, context)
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
    if (tokens[index].tag === 'punctuation') {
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
