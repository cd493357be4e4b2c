import type { AnalyzedDocument } from '../analyzeDocument';
import type { BroadGroup } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import { sumFeatures } from '../scoring';
import { hasExplicitDefinition } from '../stems/sentenceEvidence';
import { findLeadIndex, getToken } from '../text/tokens';
import type { Mention } from '../types';
import { describePosition } from './blankPosition';
import { describeTerm, isPartialPhrase } from './termEvidence';

/** Is the term one that a teacher tests? */
const TERM_WEIGHTS = {
  base: -2.73,
  importance: 1.85,
  /** The whole document is about it, so the learner knows it from the title. */
  documentTopic: -1.41,
  /** A word of ordinary language that the sentence only uses: "distance". */
  everydayWord: -0.94,
  /** "The philosopher replied…" refers to a person; it teaches no term. */
  undefinedRole: -1.03,
  /** "In astronomy, …" sets the scene. */
  fieldAsContext: -0.72,
  /** A thing, a place or an institution, which is seldom a study term. */
  concreteThing: -0.46,
  doctrine: 0.45,

  // `TermEvidence` describes these.
  singleMention: -0.39,
  frequency: -0.09,
  length: 1.51,
  specialistWord: 0.55,
  parentTerm: -0.47,
  topLevelTerm: -0.32,
  listedNoun: 0.32,
  genericHead: -0.13,
  compounds: -0.11,
  actionNoun: -0.34,
  hasSynonym: 0.36,
  coordinatedTerm: 0.14,
  headingTerm: -0.41,
  complementShare: -0.89,
  modifiedShare: -0.7,
  indefiniteShare: -0.51,
  pluralShare: -0.19,
};

/** Is this the passage that teaches the term? */
const PASSAGE_WEIGHTS = {
  subjectPattern: 0.64,
  namingPattern: 1.1,
  labelPattern: 1.36,
  /** A label before figures or a fragment: "Price: from 20 euros". */
  labelOfData: -1.12,
  /** Any other `DefinitionPattern`. */
  weakPattern: 0.54,
  emphasis: 0.58,
  /** The logarithm of the count of its earlier mentions. */
  earlierMentions: -0.33,
  /** The same, for its mentions in the sentences around this one. */
  nearbyMentions: 0.47,
  /** The heading of the section names it. */
  sectionTerm: 0.52,
};

/** Does the sentence state a fact to learn? */
const FACT_WEIGHTS = {
  explanation: 0.3,
  generalLaw: 0.25,
  vagueWords: -0.26,
  /** A clause after the blank narrows it down. */
  relativeClause: 0.21,
  /** "When…" and "If…" often open a worked example. */
  condition: -0.26,
  numbers: -0.24,
  names: -0.15,
  /** A definition without names holds in general. */
  generalDefinition: 0.81,
  /** The count of the other terms, among which the blank is just one. */
  otherTerms: -0.05,
  showsTopic: 0.17,
  /** The sentence names a class to which the answer belongs. */
  showsParent: 0.31,
  /** That of the best other term in the sentence. */
  otherImportance: 0.33,
  /** The share of the other terms that the taxonomy lists. */
  taxonDensity: 0.25,
};

/** Is the blank a whole term, and the point of the sentence? */
const POSITION_WEIGHTS = {
  partialPhrase: -0.31,
  otherDeterminer: -0.32,
  indefiniteArticle: 0.38,
  endsClause: 0.31,
  /** "adenosine triphosphate (ATP)" */
  glossed: 0.74,
  means: 0.43,
  setting: -0.39,
  /** "el procesador Intel" */
  beforeName: -1.06,
  opensSentence: -0.21,

  // `BlankPosition` describes these.
  subject: 0.59,
  listed: -0.38,
  openingAdjunct: -0.25,
};

const CONCRETE_GROUPS: BroadGroup[] = [
  'organisation',
  'structure',
  'place',
  'device',
  'object',
  'expression',
];
const NEARBY_SENTENCE_COUNT = 3;
/** The number of mentions on each side that can count as nearby. */
const MAX_NEIGHBOUR_COUNT = 6;
const MAX_COUNTED_ITEMS = 4;

function scoreTermChoice(
  { term, head, definition, isEmphasized }: Mention,
  document: AnalyzedDocument,
): number {
  const [group] = term.groups;
  return sumFeatures(TERM_WEIGHTS, {
    base: true,
    importance: term.importance,
    documentTopic: document.topic.terms.has(term),
    everydayWord:
      !definition && !isEmphasized && term.words.length === 1
        ? head.commonness / MAX_COMMONNESS
        : 0,
    undefinedRole: !definition && group === 'role',
    fieldAsContext:
      (!definition || definition === 'topic') && group === 'field',
    concreteThing: CONCRETE_GROUPS.includes(group),
    doctrine: group === 'doctrine',
    ...describeTerm(term, document),
  });
}

function scorePassage(
  mention: Mention,
  { mentionsBySentence }: AnalyzedDocument,
): number {
  const { term, definition, sentence } = mention;
  const { index, headingIndex } = sentence;
  const position = term.mentions.indexOf(mention);
  const earlierMentions = term.mentions
    .slice(0, position)
    .filter(other => other.sentence.kind !== 'heading');
  const nearbyMentions = term.mentions
    .slice(
      Math.max(0, position - MAX_NEIGHBOUR_COUNT),
      position + MAX_NEIGHBOUR_COUNT + 1,
    )
    .filter(
      other => Math.abs(other.sentence.index - index) <= NEARBY_SENTENCE_COUNT,
    );
  return sumFeatures(PASSAGE_WEIGHTS, {
    subjectPattern: definition === 'subject',
    namingPattern: definition === 'naming',
    labelPattern: definition === 'label',
    labelOfData:
      definition === 'label' &&
      (getToken(sentence.tokens, mention.last + 2).tag === 'preposition' ||
        /\d/.test(sentence.text)),
    weakPattern:
      definition !== null &&
      !['subject', 'naming', 'label'].includes(definition),
    emphasis: mention.isEmphasized,
    earlierMentions: Math.log(1 + earlierMentions.length),
    nearbyMentions: Math.log(nearbyMentions.length),
    sectionTerm:
      headingIndex >= 0 &&
      mentionsBySentence[headingIndex].some(other => other.term === term),
  });
}

function scoreFact(
  mention: Mention,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): number {
  const { sentence, term, last } = mention;
  const { tokens } = sentence;
  const { explanations, universals, vagueWords } = context.phrases;
  const others = mentionsBySentence[sentence.index].filter(
    other => other !== mention,
  );
  const nameCount = others.filter(other => other.term.isName).length;
  return sumFeatures(FACT_WEIGHTS, {
    explanation: explanations.countIn(tokens) > 0,
    generalLaw: universals.countIn(tokens) > 0,
    vagueWords: Math.min(MAX_COUNTED_ITEMS, vagueWords.countIn(tokens)),
    relativeClause: tokens
      .slice(last)
      .some(({ word }) => word.role === 'relative'),
    condition: tokens[0].word.role === 'subordinator',
    numbers: Math.min(
      MAX_COUNTED_ITEMS,
      tokens.filter(({ word }) => /^\d/.test(word.text)).length,
    ),
    names: Math.min(MAX_COUNTED_ITEMS, nameCount),
    generalDefinition: hasExplicitDefinition([mention]) && nameCount === 0,
    otherTerms: others.length,
    showsTopic: others.some(other => topic.terms.has(other.term)),
    showsParent: others.some(other =>
      term.taxon?.ancestors.includes(other.term.key),
    ),
    otherImportance: Math.max(0, ...others.map(other => other.term.importance)),
    taxonDensity:
      others.filter(other => other.term.taxon).length /
      Math.max(1, others.length),
  });
}

function scorePosition(mention: Mention, context: LanguageContext): number {
  const { sentence, phrase, last, determiner } = mention;
  const leadIndex = findLeadIndex(sentence.tokens, phrase.first);
  const lead = getToken(sentence.tokens, leadIndex).word.lower;
  const next = getToken(sentence.tokens, last + 1);
  return sumFeatures(POSITION_WEIGHTS, {
    partialPhrase: isPartialPhrase(mention),
    otherDeterminer: determiner === 'other',
    indefiniteArticle: determiner === 'indefinite',
    endsClause: next.tag === 'punctuation' && next.word.text !== '(',
    glossed: next.word.text === '(',
    means: context.words.meansLeads.has(lead),
    setting: context.words.settingLeads.has(lead),
    beforeName: next.tag === 'name',
    opensSentence: leadIndex < 0,
    ...describePosition(mention),
  });
}

/** The log-odds that a teacher would ask for this concept in its sentence. */
export function scoreConcept(
  mention: Mention,
  document: AnalyzedDocument,
): number {
  return (
    scoreTermChoice(mention, document) +
    scorePassage(mention, document) +
    scoreFact(mention, document) +
    scorePosition(mention, document.context)
  );
}
