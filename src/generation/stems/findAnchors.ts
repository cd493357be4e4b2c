import type { AnalyzedDocument } from '../analyzeDocument';
import type { LanguageContext } from '../languageContext';
import { toComparable } from '../siblings/conflicts';
import { findVerbIndex, getToken } from '../text/tokens';
import type { Mention, Sentence } from '../types';

const YEAR = /\b(1\d|20)\d\d/;

/** What places a sentence in its subject and time without the text around it. */
export interface Anchors {
  titleWord: boolean;
  /** A term of the heading above the sentence. */
  headingTerm: boolean;
  /** That of its most important term. */
  termImportance: number;
  subjectImportance: number;
  /** General statements use the plural, and examples the singular. */
  pluralShare: number;
  date: boolean;
  /** "…on 3 June" */
  dateWithoutYear: boolean;
  /** A past tense without a date. */
  undatedPast: boolean;
  /** The same, without a name either. */
  unnamedPast: boolean;
}

function hasDate(
  { text, tokens }: Sentence,
  { words }: LanguageContext,
): boolean {
  return (
    YEAR.test(text) ||
    tokens.some(({ word }) => words.dateWords.has(word.lower))
  );
}

function hasMonth({ tokens }: Sentence, { words }: LanguageContext): boolean {
  return tokens.some(
    ({ word }) => word.role === null && words.months.has(word.lower),
  );
}

function isInPastTense(
  { tokens }: Sentence,
  { cues, grammar }: LanguageContext,
): boolean {
  const verb = getToken(tokens, findVerbIndex(tokens, grammar));
  return cues.pastVerb.test(verb.word.lower);
}

export function findAnchors(
  sentence: Sentence,
  subject: Mention | undefined,
  { context, mentionsBySentence, topic }: AnalyzedDocument,
): Anchors {
  const mentions = mentionsBySentence[sentence.index];
  const terms = mentions.map(({ term }) => term);
  const headingMentions = mentionsBySentence[sentence.headingIndex] ?? [];
  const comparableText = toComparable(sentence.text);
  const date = hasDate(sentence, context);
  const undatedPast = !date && isInPastTense(sentence, context);
  return {
    titleWord: topic.titleWords.some(word => comparableText.includes(word)),
    headingTerm: headingMentions.some(({ term }) => terms.includes(term)),
    termImportance: Math.max(0, ...terms.map(term => term.importance)),
    subjectImportance: subject?.term.importance ?? 0,
    pluralShare:
      mentions.filter(({ isPlural }) => isPlural).length /
      Math.max(1, mentions.length),
    date,
    dateWithoutYear:
      hasMonth(sentence, context) && !/\d{3}/.test(sentence.text),
    undatedPast,
    unnamedPast: undatedPast && !terms.some(term => term.isName),
  };
}
