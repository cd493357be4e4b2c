import type { LanguageContext } from '../languageContext';
import type { FunctionRole, Token } from '../types';
import { getToken, hasTag, isFiniteVerb } from './tokens';

const MAX_SUBJECT_TOKEN_COUNT = 8;
const OPEN_ROLES = new Set<FunctionRole | null>([
  'definiteArticle',
  'indefiniteArticle',
  'preposition',
  'coordinator',
  'subordinator',
  'relative',
]);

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

/** Whether the last word, such as "and" or "which", needs another after it. */
export function endsOpenly(
  tokens: Token[],
  { grammar }: LanguageContext,
): boolean {
  const hasStop = getToken(tokens, tokens.length - 1).word.text === '.';
  const { tag, word } = getToken(tokens, tokens.length - (hasStop ? 2 : 1));
  // "…relies on." and "…steigt an." end in a particle.
  const isParticle =
    hasStop &&
    (grammar.capitalizesNouns
      ? tag !== 'conjunction'
      : tag === 'preposition' && grammar.modifierPosition === 'before');
  return (
    /^[,;:–—-]$/.test(word.text) ||
    (!word.isCapitalized && !isParticle && OPEN_ROLES.has(word.role))
  );
}

/** Whether `lower` can open a restriction: "only", "not", "if". */
export function opensRestriction(
  lower: string,
  { words, vocabulary }: LanguageContext,
): boolean {
  return (
    words.restrictives.has(lower) ||
    words.negations.has(lower) ||
    vocabulary.getWord(lower).role === 'subordinator'
  );
}

export function isCompleteClause(
  tokens: Token[],
  context: LanguageContext,
): boolean {
  const isOpen =
    endsOpenly(tokens, context) && !context.grammar.capitalizesNouns;
  return !isEnclosed(tokens) && !isOpen && isMainClause(tokens, context);
}
