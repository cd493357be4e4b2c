import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import {
  findLeadIndex,
  findNextIndex,
  getToken,
  hasTag,
  isArticle,
  isQuote,
} from '../text/tokens';
import type { DefinitionPattern, Sentence, Token, TokenRange } from '../types';
import { followsDescription, precedesDescription } from './appositionPatterns';
import {
  endsClause,
  isLabelSeparator,
  isNamed,
  isPassingName,
} from './namingPatterns';
import {
  findPredicateIndex,
  MIN_DESCRIPTION_TOKEN_COUNT,
  startsDefinition,
} from './predicatePatterns';

/** The subject opens the sentence, or follows a short opening phrase. */
export function isSubjectPosition(tokens: Token[], leadIndex: number): boolean {
  return (
    leadIndex < 0 ||
    (tokens[leadIndex].word.text === ',' &&
      !hasTag(tokens[0], 'determiner', 'noun', 'name', 'pronoun') &&
      tokens
        .slice(0, leadIndex)
        .every(({ tag, word }) => tag !== 'verb' && word.text !== ','))
  );
}

/** "The organ that makes bile is the liver." */
function isComplement(
  tokens: Token[],
  range: TokenRange,
  leadIndex: number,
  nextIndex: number,
): boolean {
  return (
    leadIndex >= MIN_DESCRIPTION_TOKEN_COUNT &&
    tokens[leadIndex].word.role === 'copula' &&
    tokens[0].word.role === 'definiteArticle' &&
    endsClause(getToken(tokens, nextIndex)) &&
    tokens[range.first - 1].word.role !== 'indefiniteArticle'
  );
}

/** "In der Physik ist die Dichte ein Maß für…" */
function isInvertedSubject(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
  { grammar, words }: LanguageContext,
): boolean {
  return (
    grammar.capitalizesNouns &&
    tokens[0].tag === 'preposition' &&
    getToken(tokens, leadIndex).word.role === 'copula' &&
    getToken(tokens, nextIndex).word.role === 'indefiniteArticle' &&
    !words.complementLeads.has(getToken(tokens, nextIndex).word.lower)
  );
}

/** "In osmosis, …", for a term that is no everyday word. */
function isTopic(
  tokens: Token[],
  range: TokenRange,
  leadIndex: number,
  nextIndex: number,
  { grammar, words }: LanguageContext,
): boolean {
  const next = getToken(tokens, nextIndex);
  const { tag, word } = tokens[range.last];
  return (
    leadIndex <= 0 &&
    words.topicLeads.has(tokens[0].word.lower) &&
    tag !== 'name' &&
    word.commonness <= (range.first < range.last ? MAX_COMMONNESS : 1) &&
    (grammar.capitalizesNouns ? next.tag === 'verb' : next.word.text === ',')
  );
}

/** Recognises the patterns with which a sentence defines the phrase `range`. */
export function findDefinition(
  { tokens, kind }: Sentence,
  range: TokenRange,
  context: LanguageContext,
): DefinitionPattern | null {
  if (kind === 'heading') {
    return null;
  }
  const leadIndex = findLeadIndex(tokens, range.first);
  const nextIndex = findNextIndex(tokens, range.last);
  const hasDescriptionAfter =
    tokens.length - nextIndex > MIN_DESCRIPTION_TOKEN_COUNT;
  if (
    leadIndex < 0 &&
    hasDescriptionAfter &&
    isLabelSeparator(tokens, nextIndex)
  ) {
    return 'label';
  }
  if (isNamed(tokens, leadIndex, nextIndex, context)) {
    return isPassingName(tokens, leadIndex) ? 'concept' : 'naming';
  }
  const conceptLeadLength = context.phrases.conceptLeads.measureTo(
    tokens,
    leadIndex,
  );
  const lead = getToken(tokens, leadIndex);
  // Most phrases stop here: each later pattern needs one of these around it.
  const isSetOff =
    leadIndex <= 0 ||
    conceptLeadLength > 0 ||
    lead.tag === 'punctuation' ||
    lead.word.role === 'copula' ||
    (hasDescriptionAfter && tokens[nextIndex].tag === 'punctuation');
  if (!isSetOff) {
    return null;
  }
  const subjectLeadIndex = leadIndex - conceptLeadLength;
  if (isComplement(tokens, range, leadIndex, nextIndex)) {
    return 'complement';
  }
  for (let index = leadIndex + 1; index < range.first; index += 1) {
    if (!isArticle(tokens[index]) && !isQuote(tokens[index])) {
      return null;
    }
  }
  const hasPreposition = context.words.contractedArticles.has(
    getToken(tokens, range.first - 1).word.lower,
  );
  if (
    hasDescriptionAfter &&
    !hasPreposition &&
    isSubjectPosition(tokens, subjectLeadIndex) &&
    startsDefinition(
      tokens,
      findPredicateIndex(tokens, nextIndex, context),
      context,
    )
  ) {
    return 'subject';
  }
  if (
    hasDescriptionAfter &&
    isInvertedSubject(tokens, leadIndex, nextIndex, context)
  ) {
    return 'subject';
  }
  if (
    hasDescriptionAfter &&
    isTopic(tokens, range, leadIndex, nextIndex, context)
  ) {
    return 'topic';
  }
  if (
    followsDescription(tokens, leadIndex, nextIndex) ||
    (hasDescriptionAfter &&
      !(hasPreposition && leadIndex < 0) &&
      precedesDescription(tokens, leadIndex, nextIndex, context))
  ) {
    return 'apposition';
  }
  return conceptLeadLength > 0 ? 'concept' : null;
}
