import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { isSubjectPosition } from '../terms/findDefinition';
import { findRoleBefore } from '../terms/persons';
import {
  findLeadIndex,
  findNextIndex,
  getToken,
  getTokenEnd,
  hasTag,
  isContentToken,
  isNominal,
  isPossessiveMark,
} from '../text/tokens';
import type { DefinitionPattern, Mention, Term } from '../types';
import { isInBrackets, measureClues, reportsEvent } from './sentenceEvidence';

const DEFINITION_WEIGHTS: Record<DefinitionPattern, number> = {
  subject: 0.65,
  naming: 0.6,
  label: 0.5,
  complement: 0.36,
  apposition: 0.3,
  topic: 0.27,
  concept: 0.18,
};

/** Does the sentence teach this term? */
const CONTENT_WEIGHTS = {
  definitionPattern: 1,
  restrictiveClause: 0.1,
  undefinedConcept: -0.38,
  /** The sentence teaches another term, which the stem would show. */
  partOfOtherDefinition: -0.12,
  emphasis: 0.35,
  firstMention: 0.18,
  earlyInDocument: 0.25,
  clues: 0.35,
  fewClues: -0.15,
  genericAnswer: -0.5,
  /** "The philosopher replied…" refers to a person; it teaches no term. */
  undefinedRole: -0.5,
  /** The title of the quiz, or the text as a whole, gives the answer away. */
  documentTopic: -0.85,
};

/** Is a name more than a passing mention? */
const NAME_WEIGHTS = {
  event: 0.3,
  defined: -0.15,
  person: -0.25,
  personWithRole: 0.35,
  /** Mentioned once, and unknown to the bundled tables. */
  obscure: -0.35,
  /** "Montgomery, Alabama" */
  partOfAddress: -0.25,
  /** "la placa India" */
  placeAsModifier: -0.4,
};

/** Does its position leave one right answer and a whole term? */
const POSITION_WEIGHTS = {
  subject: 0.38,
  listed: -0.7,
  longList: -1,
  example: -0.35,
  inBrackets: -0.8,
  openingAdjunct: -0.35,
  partialPhrase: -0.45,
  /** "the ____ of water" */
  openComplement: -0.55,
  /** "the flow of ____" */
  nounComplement: -0.22,
  possessor: -0.3,
  otherDeterminer: -0.42,
  /** "Lampen- oder…", "vitamin D" */
  fragmentOfTerm: -2,
};

/** A term in more than this share of the sentences is the document's topic. */
const TOPIC_SENTENCE_SHARE = 0.25;
const TITLE_TOPIC_SENTENCE_SHARE = 0.06;
const MIN_TOPIC_COUNT = 6;
const FEW_CLUES = 0.4;
const INTRODUCTION_SENTENCE_COUNT = 8;
const MAX_SHORT_LIST_LENGTH = 3;

function isDocumentTopic({ mentions }: Term, sentenceCount: number): boolean {
  const [{ sentence }] = mentions;
  const isInTitle = sentence.index === 0 && sentence.kind === 'heading';
  const share = isInTitle ? TITLE_TOPIC_SENTENCE_SHARE : TOPIC_SENTENCE_SHARE;
  return mentions.length >= Math.max(MIN_TOPIC_COUNT, sentenceCount * share);
}

function scoreContent(
  mention: Mention,
  sentenceMentions: Mention[],
  sentenceCount: number,
  context: LanguageContext,
): number {
  const { sentence, term, definition, isEmphasized } = mention;
  const clues = measureClues(sentence, mention, context);
  return sumFeatures(CONTENT_WEIGHTS, {
    definitionPattern: definition ? DEFINITION_WEIGHTS[definition] : 0,
    restrictiveClause:
      definition !== null &&
      sentence.tokens.some(({ word }) => word.role === 'relative'),
    undefinedConcept: !term.isName && !definition,
    partOfOtherDefinition:
      !definition &&
      sentenceMentions.some(other => other.definition === 'naming'),
    emphasis: isEmphasized,
    firstMention:
      term.mentions.find(item => item.sentence.kind !== 'heading') === mention,
    earlyInDocument: sentence.index < INTRODUCTION_SENTENCE_COUNT,
    clues,
    fewClues: clues < FEW_CLUES,
    undefinedRole: !definition && !term.isName && term.groups[0] === 'role',
    genericAnswer:
      context.categories.genericNouns.has(term.key) &&
      !isEmphasized &&
      definition !== 'naming',
    documentTopic: isDocumentTopic(term, sentenceCount),
  });
}

function scoreName(mention: Mention, context: LanguageContext): number {
  const { sentence, term, first } = mention;
  const previous = getToken(sentence.tokens, first - 1);
  const isPlace = term.groups[0] === 'place';
  return sumFeatures(NAME_WEIGHTS, {
    event: reportsEvent(sentence, context),
    defined: mention.definition !== null,
    person: term.person !== null,
    personWithRole:
      term.person !== null && findRoleBefore(mention, context) !== null,
    obscure: !term.isWellKnown && term.mentions.length === 1,
    partOfAddress:
      isPlace &&
      previous.word.text === ',' &&
      getToken(sentence.tokens, first - 2).tag === 'name',
    placeAsModifier: isPlace && previous.tag === 'noun',
  });
}

function isFragmentOfTerm(
  { sentence: { text, tokens }, first, last, term, definition }: Mention,
  { grammar }: LanguageContext,
): boolean {
  const next = getToken(tokens, last + 1);
  const touchesHyphen =
    text[getTokenEnd(tokens[last])] === '-' ||
    text[tokens[first].start - 1] === '-';
  const hasNumberSuffix =
    next.tag === 'number' && !grammar.capitalizesNouns && !term.isName;
  const previous = getToken(tokens, first - 1);
  // "Y. pestis", "Digital Equipment Corporation"
  const followsInitial = previous.word.text === '.' && !term.isName;
  const followsNameStart =
    first === 1 &&
    first < last &&
    term.isName &&
    term.person === null &&
    isContentToken(previous) &&
    !grammar.capitalizesNouns;
  return (
    followsInitial ||
    followsNameStart ||
    touchesHyphen ||
    hasNumberSuffix ||
    (/^[A-Z]$/.test(next.word.text) && !definition)
  );
}

function scorePosition(mention: Mention, context: LanguageContext): number {
  const { sentence, phrase, term, first, last, isListed } = mention;
  const { tokens } = sentence;
  const { phrases, words } = context;
  const isUndefined = mention.definition === null;
  const leadIndex = findLeadIndex(tokens, phrase.first);
  const lead = getToken(tokens, leadIndex);
  const next = getToken(tokens, last + 1);
  const predicate = getToken(tokens, findNextIndex(tokens, last));
  const isBeforeVerb = !tokens
    .slice(0, first)
    .some(token => hasTag(token, 'verb', 'participle'));
  const isBesideCoordinator =
    (next.word.role === 'coordinator' && isUndefined) ||
    (lead.word.role === 'coordinator' && predicate.tag !== 'verb');
  return sumFeatures(POSITION_WEIGHTS, {
    subject:
      isUndefined &&
      isSubjectPosition(tokens, leadIndex) &&
      hasTag(predicate, 'verb', 'participle', 'adverb'),
    listed: isListed || isBesideCoordinator,
    longList: isListed && term.coordinatedTerms.size > MAX_SHORT_LIST_LENGTH,
    example:
      isUndefined && phrases.exampleLinks.measureTo(tokens, leadIndex) > 0,
    inBrackets: isInBrackets(sentence, mention),
    openingAdjunct: isUndefined && isBeforeVerb && lead.tag === 'preposition',
    partialPhrase: !term.isName && (first > phrase.first || last < phrase.last),
    openComplement:
      isUndefined &&
      (words.complementLeads.has(next.word.lower) || next.tag === 'name'),
    nounComplement:
      isUndefined &&
      !term.isName &&
      (words.termLinks.has(lead.word.lower) || isNominal(lead)),
    possessor: isPossessiveMark(next) || mention.head.inflection === 'genitive',
    otherDeterminer: mention.determiner === 'other',
    fragmentOfTerm: isFragmentOfTerm(mention, context),
  });
}

/** Scores a mention as the blank of its sentence. */
export function scoreBlank(
  mention: Mention,
  sentenceMentions: Mention[],
  sentenceCount: number,
  context: LanguageContext,
): number {
  return (
    scoreContent(mention, sentenceMentions, sentenceCount, context) +
    scorePosition(mention, context) +
    (mention.term.isName ? scoreName(mention, context) : 0)
  );
}
