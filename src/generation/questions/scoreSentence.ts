import type { AnalyzedDocument } from '../analyzeDocument';
import type { LanguageContext } from '../languageContext';
import { sumFeatures } from '../scoring';
import { UPPERCASE_START } from '../text/splitWords';
import { findVerbIndex, getToken, isFiniteVerb } from '../text/tokens';
import type { Sentence, Token } from '../types';
import { canBeStem, FULL_STOP } from './canBeStem';
import { describeSurroundings } from './describeSurroundings';
import { findAnchors } from './findAnchors';
import { findReferences } from './findReferences';
import { findSubject } from './findSubject';
import { countWords } from './questionLimits';
import { findVagueNouns } from './vagueNouns';

const WEIGHTS = {
  base: -1.03,

  // `References` describes these.
  backReference: -2,
  weakBackReference: -0.64,
  earlyDemonstrative: -3.51,
  lateDemonstrative: -1.41,
  unresolvedPronoun: -0.99,
  laterPronoun: -0.42,
  openComparison: -0.45,

  // `VagueNouns` describes these.
  vagueSubject: -0.22,
  resumedNoun: -0.24,
  genericNoun: -0.14,
  contextNoun: -0.52,
  bareSurname: -0.77,

  // `Anchors` describes these.
  titleWord: 0.46,
  headingTerm: 0.5,
  termImportance: 0.78,
  subjectImportance: 0.28,
  pluralShare: 0.54,
  date: 0.46,
  dateWithoutYear: -1.12,
  undatedPast: -0.38,
  unnamedPast: -0.42,

  // `Surroundings` describes these.
  paragraphStart: 0.71,
  sectionStart: 0.56,
  depth: -0.76,
  note: -0.47,
  afterColon: -0.5,
  workedExample: -0.54,
  nearbyDefinitions: 0.11,

  // Is it a general statement?
  definition: 0.15,
  /** "…is a…" */
  classification: 0.82,
  /** "will" and "would" are usual in a worked example. */
  hypothetical: -0.59,
  documentPart: -0.89,
  /** "On peut…", "There is…", except in a definition. */
  impersonal: -0.65,
  /** A name, a mass noun or a bare plural. */
  subjectWithoutArticle: 0.29,
  missingSubject: -0.24,
  subjectLength: 0.33,
  length: 0.3,

  // Is it a whole sentence?
  /** "Osmosis: the movement of…" is an entry of a list, not a sentence. */
  label: -1.42,
  /** A glossary names the terms that its author wants learned. */
  glossaryLabel: 0.85,
  /** "Skinner: …" heads a note that says anything about the name. */
  nameLabel: -0.98,
  missingMainVerb: -1.64,
  missingArticle: -0.85,
  unpunctuated: -0.73,
  innerColon: -0.52,
  runOn: -0.34,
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
