import type { AnalyzedDocument } from '../analyzeDocument';
import type { BroadGroup } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import { MAX_COMMONNESS } from '../lexicon/wordEntry';
import { sumFeatures } from '../scoring';
import { findLeadIndex, getToken } from '../text/tokens';
import type { Mention } from '../types';
import { describePosition } from './blankPosition';
import { describeTerm, isPartialPhrase } from './termEvidence';

/** Is the term one that a teacher tests? */
const TERM_WEIGHTS = {
  base: -3.11,
  importance: 2.47,
  /** The whole document is about it, so the learner knows it from the title. */
  documentTopic: -1.44,
  /** A word of ordinary language that the sentence only uses: "distance". */
  everydayWord: -0.93,
  /** "The philosopher replied…" refers to a person; it teaches no term. */
  undefinedRole: -1.07,
  /** "In astronomy, …" sets the scene. */
  fieldAsContext: -0.66,
  /** A thing, a place or an institution, which is seldom a study term. */
  concreteThing: -0.45,
  doctrine: 0.39,

  // `TermEvidence` describes these.
  singleMention: -0.46,
  frequency: -0.23,
  length: 1.42,
  specialistWord: 0.56,
  parentTerm: -0.42,
  topLevelTerm: -0.39,
  listedNoun: 0.25,
  actionNoun: -0.45,
  hasSynonym: 0.33,
  coordinatedTerm: 0.16,
  headingTerm: -0.49,
  complementShare: -0.85,
  modifiedShare: -0.67,
  indefiniteShare: -0.45,
  pluralShare: -0.21,
};

/** Is this the passage that teaches the term? */
const PASSAGE_WEIGHTS = {
  subjectPattern: 1.25,
  namingPattern: 1.33,
  labelPattern: 0.92,
  /** Any other `DefinitionPattern`. */
  weakPattern: 0.37,
  emphasis: 0.65,
  /** The logarithm of the count of its earlier mentions. */
  earlierMentions: -0.36,
  /** The same, for its mentions in the sentences around this one. */
  nearbyMentions: 0.53,
  /** A heading shortly before the sentence names it. */
  sectionTerm: 0.53,
};

/** Does the sentence state a fact to learn? */
const FACT_WEIGHTS = {
  explanation: 0.26,
  generalLaw: 0.19,
  vagueWords: -0.33,
  /** A clause after the blank narrows it down. */
  relativeClause: 0.2,
  /** "When…" and "If…" often open a worked example. */
  condition: -0.33,
  numbers: -0.25,
  names: -0.19,
  showsTopic: 0.19,
  /** The sentence names a class to which the answer belongs. */
  showsParent: 0.5,
  /** That of the best other term in the sentence. */
  otherImportance: 0.19,
  /** The share of the other terms that the taxonomy lists. */
  taxonDensity: 0.29,
};

/** Is the blank a whole term, and the point of the sentence? */
const POSITION_WEIGHTS = {
  partialPhrase: -0.36,
  otherDeterminer: -0.31,
  indefiniteArticle: 0.38,
  endsClause: 0.37,
  /** "adenosine triphosphate (ATP)" */
  glossed: 0.71,
  means: 0.41,
  setting: -0.35,
  /** "el procesador Intel" */
  beforeName: -1.11,
  opensSentence: -0.27,

  // `BlankPosition` describes these.
  subject: 0.65,
  listed: -0.41,
  openingAdjunct: -0.24,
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
const SECTION_SENTENCE_COUNT = 20;
const MAX_COUNTED_ITEMS = 4;

function scoreTermChoice(
  { term, head, definition, isEmphasized }: Mention,
  { context, topic }: AnalyzedDocument,
): number {
  const [group] = term.groups;
  return sumFeatures(TERM_WEIGHTS, {
    base: true,
    importance: term.importance,
    documentTopic: topic.terms.has(term),
    everydayWord:
      !definition && !isEmphasized && term.words.length === 1
        ? head.commonness / MAX_COMMONNESS
        : 0,
    undefinedRole: !definition && group === 'role',
    fieldAsContext:
      (!definition || definition === 'topic') && group === 'field',
    concreteThing: CONCRETE_GROUPS.includes(group),
    doctrine: group === 'doctrine',
    ...describeTerm(term, context),
  });
}

function scorePassage(
  mention: Mention,
  { mentionsBySentence }: AnalyzedDocument,
): number {
  const { term, definition, sentence } = mention;
  const listMentions = (before: number, after: number): Mention[] =>
    mentionsBySentence
      .slice(Math.max(0, sentence.index - before), sentence.index + after + 1)
      .flat()
      .filter(other => other.term === term);
  return sumFeatures(PASSAGE_WEIGHTS, {
    subjectPattern: definition === 'subject',
    namingPattern: definition === 'naming',
    labelPattern: definition === 'label',
    weakPattern:
      definition !== null &&
      !['subject', 'naming', 'label'].includes(definition),
    emphasis: mention.isEmphasized,
    earlierMentions: Math.log(
      1 +
        term.mentions.filter(
          other =>
            other.sentence.kind !== 'heading' &&
            other.sentence.index < sentence.index,
        ).length,
    ),
    nearbyMentions: Math.log(
      listMentions(NEARBY_SENTENCE_COUNT, NEARBY_SENTENCE_COUNT).length,
    ),
    sectionTerm: listMentions(SECTION_SENTENCE_COUNT, 0).some(
      other => other.sentence.kind === 'heading',
    ),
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
    names: Math.min(
      MAX_COUNTED_ITEMS,
      others.filter(other => other.term.isName).length,
    ),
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
    ...describePosition(mention, context),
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
