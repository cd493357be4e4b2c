import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import { isSubjectPosition } from '../terms/findDefinition';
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
import type { DefinitionPattern, Mention } from '../types';
import { hasYear, isInIntroduction } from './factEvidence';
import { scoreName } from './scoreName';
import { isInBrackets, measureClues } from './sentenceEvidence';

const DEFINITION_WEIGHTS: Record<DefinitionPattern, number> = {
  subject: 0.65,
  naming: 0.6,
  label: 0.15,
  complement: 0.36,
  apposition: 0.4,
  topic: 0.33,
  concept: 0.25,
};

/** Does the sentence teach this term? */
const CONTENT_WEIGHTS = {
  definitionPattern: 1,
  undefinedConcept: -0.3,
  /** The sentence teaches another term, which the stem would show. */
  partOfOtherDefinition: -0.6,
  emphasis: 0.35,
  firstMention: 0.1,
  earlyInDocument: 0.15,
  clues: 0.35,
  fewClues: -0.15,
  genericAnswer: -0.5,
  /** "The philosopher replied…" refers to a person; it teaches no term. */
  undefinedRole: -0.8,
  /** "In astronomy, …" sets the scene; it defines nothing. */
  fieldAsContext: -1,
  /** A word of ordinary language that the sentence only uses: "distance". */
  everydayWord: -0.7,
  /** A section of the document is about the term. */
  headingTerm: 0.2,
  /** Its siblings are a guess, so the distractors are often of another sort. */
  inferredCategory: -0.2,
  /** The stem dates the fact, which singles out the answer. */
  datedConcept: 0.25,
};

/** Does its position leave one right answer and a whole term? */
const POSITION_WEIGHTS = {
  subject: 0.25,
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

const FEW_CLUES = 0.4;
const MAX_SHORT_LIST_LENGTH = 3;

function scoreContent(
  mention: Mention,
  sentenceMentions: Mention[],
  context: LanguageContext,
): number {
  const { sentence, term, definition, isEmphasized } = mention;
  const clues = measureClues(sentence, mention, context);
  return sumFeatures(CONTENT_WEIGHTS, {
    definitionPattern: definition ? DEFINITION_WEIGHTS[definition] : 0,
    undefinedConcept: !term.isName && !definition,
    partOfOtherDefinition:
      (!definition || definition === 'topic') &&
      sentenceMentions.some(other => other.definition === 'naming'),
    emphasis: isEmphasized,
    firstMention:
      term.mentions.find(item => item.sentence.kind !== 'heading') === mention,
    earlyInDocument: isInIntroduction(sentence),
    clues,
    fewClues: clues < FEW_CLUES,
    undefinedRole: !definition && !term.isName && term.groups[0] === 'role',
    fieldAsContext: definition === 'topic' && term.groups[0] === 'field',
    genericAnswer:
      context.categories.genericNouns.has(term.key) &&
      !isEmphasized &&
      definition !== 'naming',
    everydayWord:
      !definition && !isEmphasized && !term.isName && term.words.length === 1
        ? mention.head.commonness / MAX_COMMONNESS
        : 0,
    headingTerm: term.mentions.some(item => item.sentence.kind === 'heading'),
    inferredCategory: !term.isName && term.isCategoryInferred,
    datedConcept: !term.isName && hasYear(sentence),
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
  context: LanguageContext,
): number {
  return (
    scoreContent(mention, sentenceMentions, context) +
    scorePosition(mention, context) +
    (mention.term.isName ? scoreName(mention, sentenceMentions, context) : 0)
  );
}
