import { sumFeatures } from '../collections';
import type { LanguageContext } from '../languageContext';
import { findRoleBefore } from '../terms/persons';
import { isSubjectPosition } from '../terms/findDefinition';
import {
  findLeadIndex,
  findNextIndex,
  getToken,
  getTokenEnd,
  isContentToken,
  isNominal,
} from '../text/tokens';
import type { Mention, Sentence, Term, TokenRange } from '../types';

const WEIGHTS = {
  label: 0.5,
  naming: 0.6,
  definedSubject: 0.65,
  complement: 0.36,
  apposition: 0.3,
  topic: 0.27,
  concept: 0.18,
  definedName: -0.15,
  restrictiveClause: 0.1,
  personName: -0.25,
  /** Mentioned once, and unknown to the bundled tables. */
  obscureName: -0.35,
  earlyInDocument: 0.25,
  emphasis: 0.2,
  firstMention: 0.18,
  subject: 0.38,
  clues: 0.35,
  fewClues: -0.15,
  /** A name in a sentence that reports a deed or an event. */
  namedEvent: 0.3,
  personWithRole: 0.35,
  placeName: 0.03,
  undefinedConcept: -0.38,
  /** The title of the quiz, or the text as a whole, gives the answer away. */
  documentTopic: -0.85,
  partialPhrase: -0.45,
  openComplement: -0.55,
  listed: -0.7,
  /** "la placa India" */
  nameAsModifier: -0.4,
  genericAnswer: -0.5,
  /** "Montgomery, Alabama" */
  partOfAddress: -0.25,
  /** The sentence teaches another term, which the stem would show. */
  partOfOtherDefinition: -0.12,
  longList: -0.5,
  example: -0.35,
  inBrackets: -0.8,
  openingAdjunct: -0.35,
  nounComplement: -0.22,
  possessor: -0.3,
  /** "Lampen- oder…", "vitamin D" */
  fragmentOfWord: -2,
  otherDeterminer: -0.42,
};

/** The number of telling words at which the clue feature reaches 1. */
const SATURATION_CLUE_COUNT = 6;
/** A term in more than this share of the sentences is the document's topic. */
const TOPIC_SENTENCE_SHARE = 0.25;
const FEW_CLUES = 0.4;
const MIN_TOPIC_COUNT = 6;
const EVENT_STEM_LENGTHS = [3, 4, 5, 6, 7, 8, 9, 10, 11];
const MAX_VERB_ENDING_LENGTH = 5;

export function isInBrackets(
  { tokens }: Sentence,
  { first }: TokenRange,
): boolean {
  const marks = tokens.slice(0, first).map(({ word }) => word.text);
  return marks.lastIndexOf('(') > marks.lastIndexOf(')');
}

/** How far the rest of the sentence narrows down the answer, from 0 to 1. */
export function measureClues(
  { tokens }: Sentence,
  blank: TokenRange,
  { categories }: LanguageContext,
): number {
  let clueCount = 0;
  tokens.forEach((token, index) => {
    const { word, tag } = token;
    if (index >= blank.first && index <= blank.last) {
      return;
    }
    if (tag === 'name' || /^\d{4}$/.test(word.text)) {
      clueCount += 1;
    } else if (
      isContentToken(token) &&
      !categories.genericNouns.has(word.lemma)
    ) {
      clueCount +=
        (isNominal(token) ? 1 : 0.5) * (word.commonness >= 4 ? 0.6 : 1);
    }
  });
  return Math.min(1, clueCount / SATURATION_CLUE_COUNT);
}

/** Whether a verb reports a deed or an event: "founded", "was signed". */
export function reportsEvent(
  { tokens }: Sentence,
  { words }: LanguageContext,
): boolean {
  return tokens.some(
    ({ tag, word }) =>
      (tag === 'verb' || tag === 'participle') &&
      EVENT_STEM_LENGTHS.some(
        length =>
          word.lower.length - length <= MAX_VERB_ENDING_LENGTH &&
          words.eventStems.has(word.lower.slice(0, length)),
      ),
  );
}

function isDocumentTopic({ mentions }: Term, sentenceCount: number): boolean {
  const [{ sentence }] = mentions;
  const isInTitle = sentence.index === 0 && sentence.kind === 'heading';
  return (
    mentions.length >=
    Math.max(
      MIN_TOPIC_COUNT,
      sentenceCount * TOPIC_SENTENCE_SHARE * (isInTitle ? 0.25 : 1),
    )
  );
}

/** Scores a mention as the blank of its sentence. */
export function scoreBlank(
  mention: Mention,
  sentenceMentions: Mention[],
  sentenceCount: number,
  context: LanguageContext,
): number {
  const { sentence, phrase, term, definition } = mention;
  const { tokens } = sentence;
  const { phrases, words, grammar } = context;
  const leadIndex = findLeadIndex(tokens, phrase.first);
  const lead = getToken(tokens, leadIndex);
  const next = getToken(tokens, mention.last + 1);
  const afterAside = getToken(tokens, findNextIndex(tokens, mention.last));
  const isBeforeVerb = tokens
    .slice(0, mention.first)
    .every(({ tag }) => tag !== 'verb' && tag !== 'participle');
  const isGenitiveNext =
    grammar.capitalizesNouns &&
    /^(des|der|eines|einer|von)$/.test(next.word.lower);
  const clues = measureClues(sentence, mention, context);
  return sumFeatures(WEIGHTS, {
    label: definition === 'label',
    naming: definition === 'naming',
    definedSubject: definition === 'subject',
    complement: definition === 'complement',
    apposition: definition === 'apposition',
    concept: definition === 'concept',
    topic: definition === 'topic',
    definedName: definition !== null && term.isName,
    restrictiveClause:
      definition !== null &&
      tokens.some(({ word }) => word.role === 'relative'),
    obscureName: term.isName && !term.isWellKnown && term.mentions.length === 1,
    personName: term.person !== null,
    earlyInDocument: sentence.index < 8,
    emphasis: mention.isEmphasized,
    firstMention:
      term.mentions.find(item => item.sentence.kind !== 'heading') === mention,
    subject:
      !definition &&
      isSubjectPosition(tokens, leadIndex) &&
      /verb|participle|adverb/.test(afterAside.tag),
    fewClues: clues < FEW_CLUES,
    clues,
    namedEvent: term.isName && reportsEvent(sentence, context),
    personWithRole:
      term.person !== null && findRoleBefore(mention, context) !== null,
    placeName: term.isName && term.groups[0] === 'place',
    undefinedConcept: !term.isName && !definition,
    documentTopic: isDocumentTopic(term, sentenceCount),
    partialPhrase:
      !term.isName &&
      (mention.first > phrase.first || mention.last < phrase.last),
    openComplement:
      !definition && (words.termLinks.has(next.word.lower) || isGenitiveNext),
    longList: mention.isListed && term.coordinatedTerms.size > 3,
    partOfOtherDefinition:
      !definition &&
      sentenceMentions.some(other => other.definition === 'naming'),
    partOfAddress:
      term.groups[0] === 'place' &&
      lead.word.text === ',' &&
      getToken(tokens, leadIndex - 1).tag === 'name',
    genericAnswer:
      context.categories.genericNouns.has(term.key) &&
      !mention.isEmphasized &&
      definition !== 'naming',
    nameAsModifier:
      term.groups[0] === 'place' &&
      getToken(tokens, mention.first - 1).tag === 'noun',
    listed:
      mention.isListed ||
      (next.word.role === 'coordinator' && !definition) ||
      (lead.word.role === 'coordinator' && afterAside.tag !== 'verb'),
    example:
      !definition && phrases.exampleLinks.measureTo(tokens, leadIndex) > 0,
    inBrackets: isInBrackets(sentence, mention),
    openingAdjunct: !definition && isBeforeVerb && lead.tag === 'preposition',
    nounComplement:
      !definition &&
      (words.termLinks.has(lead.word.lower) || isNominal(lead)) &&
      !term.isName,
    possessor:
      next.word.lower === "'s" || mention.head.inflection === 'genitive',
    fragmentOfWord:
      sentence.text[getTokenEnd(tokens[mention.last])] === '-' ||
      sentence.text[tokens[mention.first].start - 1] === '-' ||
      (next.tag === 'number' && !grammar.capitalizesNouns && !term.isName) ||
      (/^[A-Z]$/.test(next.word.text) && !definition),
    otherDeterminer: mention.determiner === 'other',
  });
}
