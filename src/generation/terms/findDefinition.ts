import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import {
  findLeadIndex,
  findNextIndex,
  getToken,
  getTokenEnd,
  hasTag,
  isQuote,
} from '../text/tokens';
import type { DefinitionPattern, Sentence, Token, TokenRange } from '../types';
import { endsClause, isNamed, isPassingName } from './namingPatterns';

const LABEL_SEPARATORS = [':', '–', '—', '-', '='];
/** The shortest description that can single out one term. */
const MIN_DESCRIPTION_TOKEN_COUNT = 5;

function isArticle({ word }: Token): boolean {
  return word.role === 'definiteArticle' || word.role === 'indefiniteArticle';
}

/** A hyphen needs a space before it, and a colon one after it. */
function isLabelSeparator(tokens: Token[], index: number): boolean {
  const { word, start } = getToken(tokens, index);
  return (
    LABEL_SEPARATORS.includes(word.text) &&
    (word.text === '-'
      ? getTokenEnd(tokens[index - 1]) < start
      : getTokenEnd(tokens[index]) < getToken(tokens, index + 1).start ||
        word.text !== ':')
  );
}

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

/** Skips "or Y" in "X, or Y, is…" and "of a gas" in "The X of a gas is…". */
function findPredicateIndex(
  tokens: Token[],
  nextIndex: number,
  { phrases, words, grammar }: LanguageContext,
): number {
  const next = getToken(tokens, nextIndex).word;
  if (
    next.text === ',' &&
    phrases.synonymLinks.measureFrom(tokens, nextIndex + 1) > 0
  ) {
    return (
      tokens.findIndex(
        ({ word }, index) => index > nextIndex && word.text === ',',
      ) + 1
    );
  }
  const articleIndex = nextIndex + Number(words.termLinks.has(next.lower));
  const hasOwner =
    (articleIndex > nextIndex || grammar.capitalizesNouns) &&
    getToken(tokens, articleIndex).word.role === 'indefiniteArticle';
  if (hasOwner) {
    return tokens.findIndex(
      ({ tag }, index) =>
        index > articleIndex && tag !== 'noun' && tag !== 'adjective',
    );
  }
  // "Die Entropie S ist…"
  return /^[A-Za-zΑ-ω]$/.test(next.text) && next.role === null
    ? nextIndex + 1
    : nextIndex;
}

/** "X is a metal, and…" names a class without describing the term. */
function isBareClassification(
  tokens: Token[],
  copulaIndex: number,
  { grammar }: LanguageContext,
): boolean {
  return tokens
    .slice(copulaIndex, copulaIndex + MIN_DESCRIPTION_TOKEN_COUNT)
    .some(({ word }, offset) => {
      const { role } = getToken(tokens, copulaIndex + offset + 1).word;
      // A German article after a comma usually opens a relative clause.
      return (
        word.text === ',' &&
        (role === 'coordinator' ||
          (role === 'definiteArticle' && !grammar.capitalizesNouns))
      );
    });
}

function startsDefinition(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  const { phrases, grammar, words } = context;
  const verbLength = phrases.definingVerbs.measureFrom(tokens, index);
  if (verbLength > 0) {
    return !words.agentLeads.has(
      getToken(tokens, index + verbLength).word.lower,
    );
  }
  const complement = getToken(tokens, index + 1);
  const second = getToken(tokens, index + 2);
  // Not an adjective that the tagger took for a noun: "es responsable de".
  const { classes, inflection } = complement.word;
  const isClearNoun =
    inflection === 'plural' ||
    (classes[0] !== 'a' &&
      !classes.includes('p') &&
      (second.tag !== 'preposition' || !grammar.capitalizesNouns));
  const isBareNoun = complement.tag === 'noun' && isClearNoun;
  const hasNounComplement =
    (isArticle(complement) &&
      !words.contractedArticles.has(complement.word.lower)) ||
    complement.word.role === 'quantifier' ||
    isBareNoun ||
    (complement.tag === 'adjective' && second.tag === 'noun');
  return (
    getToken(tokens, index).word.role === 'copula' &&
    hasNounComplement &&
    !isBareClassification(tokens, index, context)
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

/** ", a softening of…", ", or the idea that…", ", which is the…", ", whereby…" */
function isApposition(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
  context: LanguageContext,
): boolean {
  const { phrases, words } = context;
  const mark = getToken(tokens, nextIndex).word.text;
  const first = getToken(tokens, nextIndex + 1);
  if (mark === ':' || mark === '—') {
    return isArticle(first);
  }
  if (mark !== ',' || getToken(tokens, leadIndex).word.text === ',') {
    return false;
  }
  if (phrases.paraphraseLinks.measureFrom(tokens, nextIndex + 1) > 0) {
    return true;
  }
  if (first.word.role === 'relative') {
    return startsDefinition(tokens, nextIndex + 2, context);
  }
  // Before the verb, the comma more often ends an opening phrase.
  const followsVerb = tokens
    .slice(0, leadIndex + 1)
    .some(token => hasTag(token, 'verb', 'participle'));
  if (!followsVerb && leadIndex >= 0) {
    return false;
  }
  const articleIndex =
    nextIndex + 1 + phrases.synonymLinks.measureFrom(tokens, nextIndex + 1);
  const isDescribed = tokens
    .slice(articleIndex, articleIndex + MIN_DESCRIPTION_TOKEN_COUNT)
    .some(
      ({ word }) => word.role === 'relative' || words.termLinks.has(word.lower),
    );
  const { role } = getToken(tokens, articleIndex).word;
  return (
    role === 'indefiniteArticle' ||
    (role === 'definiteArticle' &&
      isDescribed &&
      tokens[nextIndex - 1].tag !== 'name' &&
      !hasListAfter(tokens, articleIndex))
  );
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
  const subjectLeadIndex = leadIndex - conceptLeadLength;
  if (isComplement(tokens, range, leadIndex, nextIndex)) {
    return 'complement';
  }
  if (
    !tokens
      .slice(leadIndex + 1, range.first)
      .every(token => isArticle(token) || isQuote(token))
  ) {
    return null;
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
    isTopic(tokens, range, leadIndex, nextIndex, context)
  ) {
    return 'topic';
  }
  if (
    hasDescriptionAfter &&
    isApposition(tokens, leadIndex, nextIndex, context)
  ) {
    return 'apposition';
  }
  return conceptLeadLength > 0 ? 'concept' : null;
}
