import type { LanguageContext } from '../languageContext';
import {
  findLeadIndex,
  findNextIndex,
  getToken,
  isQuote,
} from '../text/tokens';
import type { DefinitionPattern, Sentence, Token, TokenRange } from '../types';

const LABEL_SEPARATORS = [':', '–', '—', '-', '='];
/** The shortest description that can single out one term. */
const MIN_DESCRIPTION_TOKEN_COUNT = 5;

function isArticle({ word }: Token): boolean {
  return word.role === 'definiteArticle' || word.role === 'indefiniteArticle';
}

function endsClause(token: Token): boolean {
  return token.tag === 'punctuation';
}

function isNamed(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
  { phrases, cues }: LanguageContext,
): boolean {
  const lead = getToken(tokens, leadIndex).word.lower;
  if (phrases.namingBefore.measureTo(tokens, leadIndex) > 0) {
    return true;
  }
  if (
    phrases.namingAfter.measureFrom(tokens, nextIndex) > 0 &&
    endsClause(getToken(tokens, nextIndex + 1))
  ) {
    return true;
  }
  const verbs = Object.keys(cues.splitNaming).includes(lead)
    ? cues.splitNaming[lead].split(' ')
    : [];
  const isCompleted =
    verbs.includes(getToken(tokens, nextIndex).word.lower) ||
    (endsClause(getToken(tokens, nextIndex)) &&
      tokens
        .slice(0, leadIndex)
        .some(({ word }) => verbs.includes(word.lower)));
  return verbs.length > 0 && isCompleted;
}

/** The subject opens the sentence, or follows a short opening phrase. */
export function isSubjectPosition(tokens: Token[], leadIndex: number): boolean {
  return (
    leadIndex < 0 ||
    (tokens[leadIndex].word.text === ',' &&
      tokens[0].tag !== 'determiner' &&
      tokens[0].tag !== 'noun' &&
      tokens[0].tag !== 'name' &&
      tokens
        .slice(0, leadIndex)
        .every(({ tag, word }) => tag !== 'verb' && word.text !== ','))
  );
}

/** Skips the other name in "X, or Y, is…". */
function findPredicateIndex(
  tokens: Token[],
  nextIndex: number,
  { phrases }: LanguageContext,
): number {
  const hasComma = getToken(tokens, nextIndex).word.text === ',';
  if (
    !hasComma ||
    phrases.synonymLinks.measureFrom(tokens, nextIndex + 1) === 0
  ) {
    return nextIndex;
  }
  return (
    tokens.findIndex(
      ({ word }, index) => index > nextIndex && word.text === ',',
    ) + 1
  );
}

function startsDefinition(
  tokens: Token[],
  index: number,
  { phrases }: LanguageContext,
): boolean {
  const complement = getToken(tokens, index + 1);
  const second = getToken(tokens, index + 2);
  const hasNounComplement =
    isArticle(complement) ||
    complement.word.role === 'quantifier' ||
    complement.tag === 'noun' ||
    (complement.tag === 'adjective' && second.tag === 'noun');
  return (
    phrases.definingVerbs.measureFrom(tokens, index) > 0 ||
    (getToken(tokens, index).word.role === 'copula' && hasNounComplement)
  );
}

/** Recognises the patterns with which a sentence defines the phrase `range`. */
export function findDefinition(
  { tokens, kind }: Sentence,
  range: TokenRange,
  context: LanguageContext,
): DefinitionPattern | null {
  const leadIndex = findLeadIndex(tokens, range.first);
  const nextIndex = findNextIndex(tokens, range.last);
  const lead = getToken(tokens, leadIndex);
  const next = getToken(tokens, nextIndex);
  const hasDescriptionAfter =
    tokens.length - nextIndex > MIN_DESCRIPTION_TOKEN_COUNT;
  if (kind === 'heading') {
    return null;
  }
  if (
    leadIndex < 0 &&
    LABEL_SEPARATORS.includes(next.word.text) &&
    hasDescriptionAfter
  ) {
    return 'label';
  }
  if (isNamed(tokens, leadIndex, nextIndex, context)) {
    return 'naming';
  }
  const hasPlainDeterminer = tokens
    .slice(leadIndex + 1, range.first)
    .every(token => isArticle(token) || isQuote(token));
  if (!hasPlainDeterminer) {
    return null;
  }
  if (
    hasDescriptionAfter &&
    isSubjectPosition(tokens, leadIndex) &&
    startsDefinition(
      tokens,
      findPredicateIndex(tokens, nextIndex, context),
      context,
    )
  ) {
    return 'subject';
  }
  const previous = getToken(tokens, range.first - 1);
  if (
    lead.word.role === 'copula' &&
    leadIndex >= MIN_DESCRIPTION_TOKEN_COUNT &&
    endsClause(next) &&
    tokens[0].word.role === 'definiteArticle' &&
    previous.word.role !== 'indefiniteArticle'
  ) {
    return 'complement';
  }
  const opensClause = context.grammar.capitalizesNouns
    ? next.tag === 'verb'
    : next.word.text === ',';
  const isTopic =
    leadIndex <= 0 &&
    context.words.topicLeads.has(tokens[0].word.lower) &&
    tokens[range.last].tag !== 'name' &&
    (range.first < range.last || tokens[range.last].word.commonness <= 1);
  if (isTopic && opensClause && hasDescriptionAfter) {
    return 'topic';
  }
  const afterComma = getToken(tokens, nextIndex + 1);
  const isApposition =
    next.word.text === ',' &&
    lead.word.text !== ',' &&
    hasDescriptionAfter &&
    tokens.slice(0, range.first).some(({ tag }) => tag === 'verb') &&
    (afterComma.word.role === 'indefiniteArticle' ||
      (afterComma.word.role === 'relative' &&
        getToken(tokens, nextIndex + 2).word.role === 'copula' &&
        isArticle(getToken(tokens, nextIndex + 3))));
  return isApposition ? 'apposition' : null;
}
