import type { AnalyzedDocument } from '../analyzeDocument';
import type { LanguageContext } from '../languageContext';
import { countWords } from '../questions/questionLimits';
import { sumFeatures } from '../scoring';
import { UPPERCASE_START } from '../text/splitWords';
import { findVerbIndex, getToken, isFiniteVerb } from '../text/tokens';
import type { Sentence, Token } from '../types';
import { canBeStem, FULL_STOP } from './canBeStem';
import { describeSurroundings } from './describeSurroundings';
import { findAnchors } from './findAnchors';
import { findReferences } from './findReferences';
import { findSubject } from './findSubject';
import { findVagueNouns } from './vagueNouns';

const WEIGHTS = {
  base: -1.02,

  // `References` describes these.
  backReference: -1.96,
  weakBackReference: -0.61,
  earlyDemonstrative: -3.54,
  lateDemonstrative: -1.41,
  unresolvedPronoun: -1,
  laterPronoun: -0.39,
  openComparison: -0.43,

  // `VagueNouns` describes these.
  vagueSubject: -0.22,
  resumedNoun: -0.24,
  genericNoun: -0.14,
  contextNoun: -0.49,
  bareSurname: -0.77,

  // `Anchors` describes these.
  titleWord: 0.45,
  headingTerm: 0.49,
  termImportance: 0.77,
  subjectImportance: 0.29,
  pluralShare: 0.56,
  date: 0.47,
  dateWithoutYear: -1.05,
  undatedPast: -0.37,
  unnamedPast: -0.42,

  // `Surroundings` describes these.
  paragraphStart: 0.7,
  sectionStart: 0.55,
  depth: -0.77,
  note: -0.48,
  afterColon: -0.47,
  workedExample: -0.55,
  nearbyDefinitions: 0.11,

  // Is it a general statement?
  definition: 0.16,
  /** "…is a…" */
  classification: 0.86,
  /** "will" and "would" are usual in a worked example. */
  hypothetical: -0.55,
  documentPart: -0.8,
  /** "On peut…", "There is…", except in a definition. */
  impersonal: -0.65,
  /** A name, a mass noun or a bare plural. */
  subjectWithoutArticle: 0.29,
  missingSubject: -0.24,
  subjectLength: 0.32,
  length: 0.31,

  // Is it a whole sentence?
  /** "Osmosis: the movement of…" is an entry of a list, not a sentence. */
  label: -1.43,
  /** A glossary names the terms that its author wants learned. */
  glossaryLabel: 0.87,
  /** "Skinner: …" heads a note that says anything about the name. */
  nameLabel: -0.95,
  missingMainVerb: -1.68,
  missingArticle: -0.84,
  unpunctuated: -0.77,
  innerColon: -0.5,
  runOn: -0.39,
};

/** In tokens. */
const MAX_SUBJECT_LENGTH = 12;

/** "Halley's comet, which returns every 76 years." */
function lacksMainVerb(tokens: Token[], { grammar }: LanguageContext): boolean {
  const verbs = tokens.filter(token => isFiniteVerb(token, grammar));
  const relative = tokens.find(({ word }) => word.role === 'relative');
  return (
    verbs.length === 1 &&
    relative !== undefined &&
    relative.start < verbs[0].start
  );
}

/** "Théorie selon laquelle…": a Spanish or French subject has an article. */
function opensWithBareNoun(
  [{ tag, word }]: Token[],
  { grammar }: LanguageContext,
): boolean {
  return (
    grammar.modifierPosition === 'after' &&
    tag === 'noun' &&
    word.commonness > 0
  );
}

/** "Inertia The first law…": a capital article with no punctuation before it. */
function isRunOn(tokens: Token[]): boolean {
  return tokens.some(
    ({ word }, index) =>
      word.isCapitalized &&
      word.role !== null &&
      word.text.length > 1 &&
      getToken(tokens, index - 1).tag !== 'punctuation',
  );
}

/**
 * The log-odds that a sentence is clean and stands alone; null when it cannot
 * be a stem.
 */
export function scoreSentence(
  sentence: Sentence,
  document: AnalyzedDocument,
): number | null {
  const { context } = document;
  const { index, tokens, text } = sentence;
  const mentions = document.mentionsBySentence[index];
  if (!canBeStem(sentence, mentions, context)) {
    return null;
  }
  const hasLabel = mentions[0]?.definition === 'label';
  const hasDefinition = mentions.some(({ definition }) => definition);
  const subject = findSubject(tokens, mentions, context);
  const verbIndex = findVerbIndex(tokens, context.grammar);
  return sumFeatures(WEIGHTS, {
    base: true,
    ...findReferences(sentence, mentions, context),
    ...findVagueNouns(sentence, subject, document),
    ...findAnchors(sentence, subject, document),
    ...describeSurroundings(sentence, document),
    definition: hasDefinition,
    classification:
      getToken(tokens, verbIndex).word.role === 'copula' &&
      getToken(tokens, verbIndex + 1).word.role === 'indefiniteArticle',
    hypothetical: tokens.some(
      ({ tag, word }) =>
        tag === 'verb' && context.cues.hypotheticalVerb.test(word.lower),
    ),
    documentPart: tokens.some(({ word }) =>
      context.words.documentParts.has(word.lower),
    ),
    impersonal:
      !hasDefinition && tokens.slice(0, 2).some(({ tag }) => tag === 'pronoun'),
    subjectWithoutArticle: subject?.determiner === 'none',
    missingSubject: subject === undefined,
    subjectLength: Math.min(1, verbIndex / MAX_SUBJECT_LENGTH),
    length: Math.sqrt(countWords(text)),
    label: hasLabel,
    glossaryLabel: hasLabel && !UPPERCASE_START.test(text),
    nameLabel: hasLabel && mentions[0].term.isName,
    missingMainVerb: !hasDefinition && lacksMainVerb(tokens, context),
    missingArticle: !hasLabel && opensWithBareNoun(tokens, context),
    unpunctuated: !hasLabel && !FULL_STOP.test(text),
    innerColon: !hasLabel && text.includes(':'),
    runOn: isRunOn(tokens),
  });
}
