// The patterns that describe a term in a phrase beside it.
import type { LanguageContext } from '../languageContext';
import { getToken, hasTag, isArticle } from '../text/tokens';
import type { Token } from '../types';
import {
  MIN_DESCRIPTION_TOKEN_COUNT,
  startsDefinition,
} from './predicatePatterns';

/** Whether a verb comes before any comma or relative pronoun from `start` on. */
function startsMainClause(tokens: Token[], start: number): boolean {
  const boundary = tokens.slice(start).find(
    (token, offset) =>
      hasTag(token, 'verb', 'punctuation') ||
      token.word.role === 'relative' ||
      token.word.role === 'subordinator' ||
      // "un grupo cuyo fin…"
      (offset > 0 &&
        token.word.role === 'quantifier' &&
        tokens[start + offset - 1].tag === 'noun'),
  );
  return boundary?.tag === 'verb';
}

function hasListAfter(tokens: Token[], start: number): boolean {
  return tokens
    .slice(start)
    .some(
      ({ word }, offset) =>
        word.role === 'coordinator' &&
        getToken(tokens, start + offset + 1).word.role === 'definiteArticle',
    );
}

function hasVerbBefore(tokens: Token[], index: number): boolean {
  return tokens
    .slice(0, index + 1)
    .some(token => hasTag(token, 'verb', 'participle'));
}

/** The first tokens from `start` on, up to the next comma or coordinator. */
function listOpeningTokens(tokens: Token[], start: number): Token[] {
  const opening = tokens.slice(start, start + MIN_DESCRIPTION_TOKEN_COUNT);
  const end = opening.findIndex(
    ({ word }) => word.text === ',' || word.role === 'coordinator',
  );
  return end < 0 ? opening : opening.slice(0, end);
}

/** "a softening of…", "the idea that…", "devices that…"; not an item of a list. */
function startsDescription(
  tokens: Token[],
  start: number,
  { words, grammar }: LanguageContext,
): boolean {
  const opening = listOpeningTokens(tokens, start);
  const { word } = getToken(tokens, start);
  // In German, a comma stands before every relative clause.
  const hasRelative =
    opening.some(token => token.word.role === 'relative') ||
    (grammar.capitalizesNouns &&
      getToken(tokens, start + opening.length + 1).word.role ===
        'definiteArticle');
  if (word.role === 'indefiniteArticle') {
    const isBeforeVerb =
      getToken(tokens, start + opening.length + 1).tag === 'verb';
    return (
      hasRelative ||
      isBeforeVerb ||
      opening.length === MIN_DESCRIPTION_TOKEN_COUNT
    );
  }
  if (word.role === 'definiteArticle') {
    return (
      (hasRelative ||
        opening.some(token => words.termLinks.has(token.word.lower))) &&
      !words.contractedArticles.has(word.lower) &&
      !hasListAfter(tokens, start)
    );
  }
  const nounIndex =
    opening.findIndex(token => !hasTag(token, 'noun', 'adjective')) - 1;
  return (
    getToken(opening, nounIndex).word.inflection === 'plural' &&
    opening[nounIndex + 1].word.role === 'relative'
  );
}

/** ", a softening of…", ", or the idea that…", ", which is the…", ", whereby…" */
export function precedesDescription(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
  context: LanguageContext,
): boolean {
  const { phrases } = context;
  const mark = getToken(tokens, nextIndex).word.text;
  const start = nextIndex + 1;
  const first = getToken(tokens, start);
  if (mark === ':' || mark === '—') {
    return (
      (isArticle(first) || startsDescription(tokens, start, context)) &&
      !startsMainClause(tokens, start)
    );
  }
  if (mark !== ',' || getToken(tokens, leadIndex).word.text === ',') {
    return false;
  }
  if (phrases.paraphraseLinks.measureFrom(tokens, start) > 0) {
    return true;
  }
  if (first.word.role === 'relative') {
    return startsDefinition(tokens, start + 1, context);
  }
  // Before the verb, the comma more often ends an opening phrase.
  const followsVerb = hasVerbBefore(tokens, leadIndex);
  if (!followsVerb && leadIndex >= 0) {
    return false;
  }
  const descriptionStart =
    start + phrases.synonymLinks.measureFrom(tokens, start);
  const isIndefinite =
    getToken(tokens, descriptionStart).word.role === 'indefiniteArticle';
  return (
    startsDescription(tokens, descriptionStart, context) &&
    (isIndefinite || tokens[nextIndex - 1].tag !== 'name') &&
    !(followsVerb && startsMainClause(tokens, descriptionStart))
  );
}

/** "A fold under the tongue, the frenulum, holds…", "…has a name: osmosis." */
export function followsDescription(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
): boolean {
  if (leadIndex < MIN_DESCRIPTION_TOKEN_COUNT) {
    return false;
  }
  const lead = tokens[leadIndex].word.text;
  const isInSubject =
    lead === ',' &&
    isArticle(tokens[0]) &&
    tokens.slice(0, leadIndex).every(({ word }) => word.text !== ',') &&
    getToken(tokens, nextIndex).word.text === ',' &&
    getToken(tokens, nextIndex + 1).tag === 'verb';
  return isInSubject || (lead === ':' && nextIndex >= tokens.length - 1);
}
