import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { getToken, hasTag, isFiniteVerb } from './tokens';

const MAX_SUBJECT_TOKEN_COUNT = 8;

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

export function startsWithSubject(tokens: Token[], start: number): boolean {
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

export function isCompleteClause(
  tokens: Token[],
  context: LanguageContext,
): boolean {
  return !isEnclosed(tokens) && isMainClause(tokens, context);
}
