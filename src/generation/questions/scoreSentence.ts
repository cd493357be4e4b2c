import type { AnalyzedDocument } from '../analyzeDocument';
import type { LanguageContext } from '../languageContext';
import { sumFeatures } from '../scoring';
import { UPPERCASE_START } from '../text/splitWords';
import { findVerbIndex, getToken, isFiniteVerb } from '../text/tokens';
import type { Sentence, Token } from '../types';
import { canBeStem, FULL_STOP } from './canBeStem';
import { findAnchors } from './findAnchors';
import { findReferences } from './findReferences';
import { findSubject } from './findSubject';
import { countWords } from './questionLimits';
import { findVagueNouns } from './vagueNouns';

const WEIGHTS = {
  base: -0.8,

  // `References` describes these.
  backReference: -2.13,
  weakBackReference: -0.69,
  earlyDemonstrative: -3.53,
  lateDemonstrative: -1.36,
  unresolvedPronoun: -0.87,
  laterPronoun: -0.46,

  // `VagueNouns` describes these.
  vagueSubject: -0.35,
  resumedNoun: -0.24,
  genericNoun: -0.15,
  contextNoun: -0.64,
  bareSurname: -0.56,

  // `Anchors` describes these.
  titleWord: 0.47,
  headingTerm: 0.5,
  termImportance: 0.87,
  subjectImportance: 0.35,
  pluralShare: 0.64,
  date: 0.39,
  dateWithoutYear: -0.99,
  undatedPast: -0.45,
  unnamedPast: -0.35,

  // Where does it stand?
  paragraphStart: 0.72,
  sectionStart: 0.65,
  /** The later a sentence comes, the more it takes as known. */
  depth: -0.77,
  /** A list item, a table cell or a line of a slide. */
  note: -0.49,
  afterColon: -0.51,
  /** Probably a step of a calculation. */
  nearFormula: -0.46,

  // Is it a general statement?
  definition: 0.31,
  /** "…is a…" */
  classification: 0.68,
  /** "will" and "would" are usual in a worked example. */
  hypothetical: -0.64,
  documentPart: -0.93,
  missingSubject: -0.51,
  subjectLength: 0.3,
  length: 0.26,

  // Is it a whole sentence?
  /** "Osmosis: the movement of…" is an entry of a list, not a sentence. */
  label: -1.14,
  /** A glossary names the terms that its author wants learned. */
  glossaryLabel: 1.23,
  /** "Skinner: …" heads a note that says anything about the name. */
  nameLabel: -1.08,
  missingMainVerb: -1.53,
  missingArticle: -0.83,
  unpunctuated: -0.6,
  runOn: -0.36,
};

/** In sentences from the start of the document. */
const MAX_DEPTH = 200;
/** In sentences. */
const FORMULA_DISTANCE = 4;
/** In tokens. */
const MAX_SUBJECT_LENGTH = 12;
const FORMULA = /[=→×]/;

function isNearFormula({ index }: Sentence, sentences: Sentence[]): boolean {
  return sentences
    .slice(Math.max(0, index - FORMULA_DISTANCE), index + FORMULA_DISTANCE + 1)
    .some(({ text }) => FORMULA.test(text));
}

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
  const { context, sentences } = document;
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
    paragraphStart: sentence.isParagraphStart,
    sectionStart: sentence.headingIndex === index - 1,
    depth: Math.sqrt(Math.min(1, index / MAX_DEPTH)),
    note: sentence.kind === 'note',
    afterColon: index > 0 && sentences[index - 1].text.endsWith(':'),
    nearFormula: isNearFormula(sentence, sentences),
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
    missingSubject: subject === undefined,
    subjectLength: Math.min(1, verbIndex / MAX_SUBJECT_LENGTH),
    length: Math.sqrt(countWords(text)),
    label: hasLabel,
    glossaryLabel: hasLabel && !UPPERCASE_START.test(text),
    nameLabel: hasLabel && mentions[0].term.isName,
    missingMainVerb: !hasDefinition && lacksMainVerb(tokens, context),
    missingArticle: !hasLabel && opensWithBareNoun(tokens, context),
    unpunctuated: !hasLabel && !FULL_STOP.test(text),
    runOn: isRunOn(tokens),
  });
}
