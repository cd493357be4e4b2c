import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { capitalize } from './splitWords';
import { getToken, hasTag, isFiniteVerb } from './tokens';

/** A shorter first clause could not be a stem, so the sentence stays whole. */
const MIN_CLAUSE_TOKEN_COUNT = 8;
const MAX_SUBJECT_TOKEN_COUNT = 8;
/** A comma this close before "and" belongs to a list. */
const LIST_ITEM_TOKEN_COUNT = 5;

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

/** Where the next clause starts if the first ends at `index`; otherwise -1. */
function findNextClause(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): number {
  const mark = tokens[index].word.text;
  const linkLength = context.phrases.clauseLinks.measureFrom(tokens, index + 1);
  if (mark !== ';' && !(mark === ',' && linkLength > 0)) {
    return -1;
  }
  const first = tokens.slice(0, index);
  const marks = first.map(({ word }) => word.text);
  const isInList =
    mark === ',' && marks.lastIndexOf(',') >= index - LIST_ITEM_TOKEN_COUNT;
  const isEnclosed =
    marks.lastIndexOf('(') > marks.lastIndexOf(')') ||
    marks.some(text => /^[:"“„«]$/.test(text));
  const isInSubordinateClause =
    mark === ',' &&
    first.slice(1).some(({ word }) => word.role === 'subordinator');
  const start = index + 1 + linkLength;
  const isClause =
    startsWithSubject(tokens, start) ||
    (mark === ';' && tokens.slice(start).some(({ tag }) => tag === 'verb'));
  return !isInList &&
    !isEnclosed &&
    !isInSubordinateClause &&
    isClause &&
    isMainClause(first, context)
    ? start
    : -1;
}

/**
 * Splits "A; B" and "A, and B" into two sentences, because one clause often
 * states a whole fact while the other names a distractor or points elsewhere.
 * Returns null when the sentence has one main clause.
 */
export function splitClauses(
  text: string,
  tokens: Token[],
  context: LanguageContext,
): [string, string] | null {
  for (let index = MIN_CLAUSE_TOKEN_COUNT; index < tokens.length; index += 1) {
    const start =
      tokens[index].tag === 'punctuation'
        ? findNextClause(tokens, index, context)
        : -1;
    if (start >= 0) {
      return [
        `${text.slice(0, tokens[index].start).trim()}.`,
        capitalize(text.slice(getToken(tokens, start).start)),
      ];
    }
  }
  return null;
}
