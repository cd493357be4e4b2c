import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { LOWERCASE, UPPERCASE } from '../text/splitWords';
import {
  findLeadIndex,
  getToken,
  isContentToken,
  isContractedArticle,
  isFiniteVerb,
  isNominal,
  isQuote,
} from '../text/tokens';
import type { FunctionRole, Mention, Sentence, Token } from '../types';
import { countWords, hasStemLength } from './questionLimits';

/** Each further word makes a stem harder to read on a phone. */
const COMFORTABLE_WORD_COUNT = 24;

const COMFORTABLE_NUMBER_COUNT = 3;
const COMFORTABLE_COMMA_COUNT = 3;

const WEIGHTS = {
  backReference: -0.9,
  weakBackReference: -0.48,
  earlyDemonstrative: -1,
  lateDemonstrative: -0.5,
  unresolvedPronoun: -1,
  laterPronoun: -0.22,
  speaker: -0.5,
  hedge: -0.15,
  statistics: -0.12,
  /** "The event…", "Der Vorgang…" */
  genericSubject: -0.35,
  manyCommas: -0.06,
  documentPart: -0.5,
  symbols: -0.12,
  /** Spanish leaves out a subject that an earlier sentence names. */
  impliedSubject: -0.6,
  attribution: -0.25,
  negation: -0.15,
  lostLink: -0.45,
  vagueSubject: -0.15,
  dateWithoutYear: -0.25,
  quotation: -0.35,
  secondClause: -0.18,
  excessWords: -0.008,
  paragraphStart: 0.15,
  unpunctuated: -0.15,
};

/** Formulas, addresses, blanks and what extraction leaves of a bad layout. */
const NOISE = new RegExp(
  `[=<>{}|\\\\_^©®•▪●→←⇒×±≈≤≥∑∫√−#*@§†…\\[\\]\\uFB00-\\uFB04\\uFFFD\\u00AD\\u0300-\\u036f]|et al\\.|\\.\\.| \\+ | [.,]|[${LOWERCASE}]- (?!und |oder |and |or |bzw)|[${LOWERCASE}]{4}[${UPPERCASE}][${LOWERCASE}]|[${LOWERCASE}]{3}\\.?\\d+[ .,]`,
);
const ALSO = /^(also|también|aussi|également|auch|so)$/;
const SENTENCE_START = new RegExp(`^[${UPPERCASE}\\d]`);

function countCharacters(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isWellFormed({ text, kind }: Sentence, hasLabel: boolean): boolean {
  const isClosed =
    /\.["”»“]?$/.test(text) || (kind === 'note' && !/[:;,?!-]$/.test(text));
  return (
    hasStemLength(text) &&
    isClosed &&
    (hasLabel || SENTENCE_START.test(text)) &&
    countCharacters(text, /\(/g) === countCharacters(text, /\)/g) &&
    countCharacters(text, /["“”„«»]/g) % 2 === 0 &&
    !NOISE.test(text)
  );
}

function refersToDocument(
  tokens: Token[],
  { words }: LanguageContext,
): boolean {
  return tokens.some(
    ({ word }, index) =>
      words.documentParts.has(word.lower) &&
      (getToken(tokens, index + 1).tag === 'number' ||
        getToken(tokens, index - 1).word.role === 'demonstrative'),
  );
}

function isStatement({ tokens }: Sentence, context: LanguageContext): boolean {
  const { phrases, words } = context;
  const hasVerb = findVerbIndex(tokens, context) < tokens.length;
  const startsWithVerb =
    tokens[0].tag === 'verb' ||
    words.instructionVerbs.has(tokens[0].word.lower);
  const endsOpen = /determiner|preposition|conjunction/.test(
    tokens[tokens.length - 1].tag,
  );
  return (
    hasVerb &&
    !startsWithVerb &&
    !endsOpen &&
    phrases.dependentOpeners.measureFrom(tokens, 0) === 0
  );
}

/** The position of the first finite verb, which ends the subject. */
function findVerbIndex(tokens: Token[], { grammar }: LanguageContext): number {
  const index = tokens.findIndex(token => isFiniteVerb(token, grammar));
  return index < 0 ? tokens.length : index;
}

/** "the city": a definite noun that only an earlier sentence explains. */
function isVagueReference(
  { sentence, determiner, term, definition, phrase, head }: Mention,
  { words, grammar, categories }: LanguageContext,
): boolean {
  const next = getToken(sentence.tokens, phrase.last + 1);
  const isSpecified =
    phrase.first < phrase.last ||
    next.tag === 'name' ||
    next.word.role === 'relative' ||
    words.termLinks.has(next.word.lower) ||
    (grammar.capitalizesNouns &&
      (next.tag === 'determiner' || next.word.text === ','));
  return (
    determiner === 'definite' &&
    !term.isName &&
    !definition &&
    !isSpecified &&
    (head.commonness >= 2 || categories.genericNouns.has(term.key)) &&
    term.definitionStrength === 0
  );
}

/** "En 1757 publicó…": only prepositional phrases come before the verb. */
function hasImpliedSubject(
  { tokens }: Sentence,
  mentions: Mention[],
  verbIndex: number,
  { grammar }: LanguageContext,
): boolean {
  const followsPreposition = ({ phrase }: Mention): boolean => {
    const lead = getToken(tokens, findLeadIndex(tokens, phrase.first));
    return (
      lead.tag === 'preposition' ||
      lead.word.role === 'coordinator' ||
      isContractedArticle(getToken(tokens, phrase.first - 1))
    );
  };
  const hasComma = getToken(tokens, verbIndex - 1).word.text === ',';
  return (
    grammar.modifierPosition === 'after' &&
    getToken(tokens, verbIndex - 1).tag !== 'pronoun' &&
    !/^(hay|existen?|surg|aparec|comenz|estall)/.test(
      getToken(tokens, verbIndex).word.lower,
    ) &&
    (tokens[0].tag === 'preposition' ||
      (hasComma && !isNominal(tokens[0]) && tokens[0].tag !== 'determiner')) &&
    mentions
      .filter(({ last }) => last < verbIndex)
      .every(
        mention =>
          followsPreposition(mention) ||
          mention.term.categories[0] === 'calendarPeriod' ||
          tokens[mention.first - 1]?.tag === 'nonFiniteVerb',
      )
  );
}

/** "such as", "those who" and "whose" point to nothing earlier. */
function isSelfContained(tokens: Token[], index: number): boolean {
  const { lower, role } = tokens[index].word;
  const next = getToken(tokens, index + 1).word;
  return (
    /^('s$|cuy|whose|dessen|deren)/.test(lower) ||
    (role === 'demonstrative' &&
      (/^(as|como|of|de)$/.test(next.lower) ||
        next.role === 'relative' ||
        next.role === 'speaker'))
  );
}

function countRoles(
  tokens: Token[],
  roles: FunctionRole[],
  start: number,
  end: number,
): number {
  return tokens.filter(
    ({ word }, index) =>
      index >= start &&
      index < end &&
      word.role !== null &&
      roles.includes(word.role) &&
      !isSelfContained(tokens, index),
  ).length;
}

/** The "also" of "also called" and "auch als" is no reference. */
function countWeakBackReferences(
  tokens: Token[],
  mentions: Mention[],
  { phrases }: LanguageContext,
): number {
  const givesName = mentions.some(
    ({ definition, term }) =>
      definition === 'naming' ||
      (definition !== null && term.synonyms.size > 0),
  );
  const hasAlso = tokens.some(({ word }) => ALSO.test(word.lower));
  return Math.max(
    0,
    phrases.weakBackReferences.countIn(tokens) - Number(givesName && hasAlso),
  );
}

/**
 * Scores how well a sentence stands alone, from 0 for a clean one downwards.
 * Returns null for a sentence that cannot be a stem.
 */
export function scoreSentence(
  sentence: Sentence,
  mentions: Mention[],
  context: LanguageContext,
): number | null {
  const { tokens, text, kind } = sentence;
  const { phrases, words } = context;
  const hasLabel = mentions[0]?.definition === 'label';
  if (
    tokens.length === 0 ||
    kind === 'heading' ||
    kind === 'aside' ||
    !isWellFormed(sentence, hasLabel) ||
    refersToDocument(tokens, context) ||
    !(hasLabel || isStatement(sentence, context))
  ) {
    return null;
  }
  // A pronoun can point inside the sentence only after a main-clause noun.
  const verbIndex = findVerbIndex(tokens, context);
  const vagueReferences = mentions.filter(mention =>
    isVagueReference(mention, context),
  );
  const isVagueSubject = ({ phrase, last }: Mention): boolean =>
    (last < verbIndex &&
      getToken(tokens, phrase.first - 2).tag === 'punctuation' &&
      getToken(tokens, last + 1).tag !== 'preposition' &&
      getToken(tokens, last + 1).tag !== 'participle') ||
    (last === 1 && verbIndex === 2);
  const opensWithSubject =
    (tokens[0].tag === 'determiner' && !isContractedArticle(tokens[0])) ||
    isContentToken(tokens[0]);
  const firstNounIndex = tokens.findIndex(isNominal);
  const pronounLimit = opensWithSubject
    ? firstNounIndex
    : verbIndex + (context.grammar.capitalizesNouns ? 3 : 0);
  const demonstrativeLimit = Math.max(verbIndex + 4, tokens.length / 2);
  const quotedLength =
    tokens.map(isQuote).lastIndexOf(true) - tokens.findIndex(isQuote);
  return sumFeatures(WEIGHTS, {
    backReference: phrases.backReferences.countIn(tokens),
    weakBackReference: countWeakBackReferences(tokens, mentions, context),
    earlyDemonstrative: countRoles(
      tokens,
      ['demonstrative'],
      0,
      demonstrativeLimit,
    ),
    lateDemonstrative: countRoles(
      tokens,
      ['demonstrative'],
      demonstrativeLimit,
      Infinity,
    ),
    unresolvedPronoun: countRoles(
      tokens,
      ['anaphor', 'possessive'],
      0,
      pronounLimit,
    ),
    laterPronoun: countRoles(tokens, ['anaphor'], pronounLimit, Infinity),
    speaker:
      Math.min(1, countRoles(tokens, ['speaker'], 0, Infinity)) /
      (mentions.some(({ definition }) => definition) ? 2 : 1),
    attribution: phrases.attributions.countIn(tokens) > 0,
    impliedSubject: hasImpliedSubject(sentence, mentions, verbIndex, context),
    symbols: countCharacters(text, /[₀-₉⁰-⁹¹²³⁺⁻/·]/g),
    documentPart: tokens.some(({ word }) =>
      words.documentParts.has(word.lower),
    ),
    manyCommas: Math.max(
      0,
      countCharacters(text, /, /g) - COMFORTABLE_COMMA_COUNT,
    ),
    genericSubject: vagueReferences.some(
      mention =>
        isVagueSubject(mention) &&
        context.categories.genericNouns.has(mention.term.key),
    ),
    statistics: Math.max(
      0,
      tokens.filter(({ word }) => /^\d|^%/.test(word.text)).length -
        COMFORTABLE_NUMBER_COUNT,
    ),
    hedge: phrases.hedges.countIn(tokens),
    negation: tokens.some(({ word }) => words.negations.has(word.lower)),
    lostLink: sentence.hasLostLink,
    vagueSubject: vagueReferences.some(isVagueSubject),
    dateWithoutYear:
      tokens.some(
        ({ word }, index) =>
          words.months.has(word.lower) && word.lower !== 'may' && index > 0,
      ) && !/\d{3,4}/.test(text),
    quotation: quotedLength > 5,
    secondClause: countCharacters(text, /[;:—–]/g) - Number(hasLabel),
    excessWords: Math.max(0, countWords(text) - COMFORTABLE_WORD_COUNT),
    paragraphStart: sentence.isParagraphStart,
    unpunctuated: !hasLabel && !text.endsWith('.'),
  });
}
