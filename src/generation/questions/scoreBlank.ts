import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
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
import type { Mention } from '../types';
import { hasYear, isInIntroduction } from './factEvidence';
import { scoreName } from './scoreName';
import { isInBrackets, measureClues } from './sentenceEvidence';

/** Does the sentence teach this term? */
const CONTENT_WEIGHTS = {
  base: -1.84,
  importance: 2.04,
  inTaxonomy: 0.01,
  subjectPattern: 0.46,
  namingPattern: 1.1,
  labelPattern: 0.7,
  complementPattern: 0.67,
  appositionPattern: 0.04,
  topicPattern: 0.01,
  conceptPattern: 0.17,
  undefinedConcept: -0.42,
  /** The sentence teaches another term, which the stem would show. */
  partOfOtherDefinition: -0.01,
  emphasis: 0.84,
  firstMention: 0.35,
  earlyInDocument: 0.01,
  clues: 0.01,
  fewClues: -0.01,
  genericAnswer: -0.14,
  /** "The philosopher replied…" refers to a person; it teaches no term. */
  undefinedRole: -1.32,
  /** "In astronomy, …" sets the scene; it defines nothing. */
  fieldAsContext: -0.71,
  /** A word of ordinary language that the sentence only uses: "distance". */
  everydayWord: -2.07,
  /** A section of the document is about the term. */
  headingTerm: 0.01,
  /** Its siblings are a guess, so the distractors are often of another sort. */
  inferredCategory: -0.07,
  /** The stem dates the fact, which singles out the answer. */
  datedConcept: 0.01,
};

/** Does its position leave one right answer and a whole term? */
const POSITION_WEIGHTS = {
  subject: 0.41,
  listed: -0.32,
  longList: -0.39,
  example: -0.01,
  inBrackets: -0.01,
  openingAdjunct: -0.26,
  partialPhrase: -0.87,
  /** "the ____ of water" */
  openComplement: -0.84,
  /** "the flow of ____" */
  nounComplement: -0.04,
  possessor: -0.32,
  otherDeterminer: -0.76,
  /** "Lampen- oder…", "vitamin D" */
  fragmentOfTerm: -0.01,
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
    base: true,
    importance: term.importance,
    inTaxonomy: term.taxon !== null,
    subjectPattern: definition === 'subject',
    namingPattern: definition === 'naming',
    labelPattern: definition === 'label',
    complementPattern: definition === 'complement',
    appositionPattern: definition === 'apposition',
    topicPattern: definition === 'topic',
    conceptPattern: definition === 'concept',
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

/** The log-odds that a teacher would ask for `mention` in its sentence. */
export function scoreBlank(
  mention: Mention,
  document: AnalyzedDocument,
): number {
  const { context } = document;
  const sentenceMentions = document.mentionsBySentence[mention.sentence.index];
  return (
    scoreContent(mention, sentenceMentions, context) +
    scorePosition(mention, context) +
    (mention.term.isName ? scoreName(mention, sentenceMentions, context) : 0)
  );
}
