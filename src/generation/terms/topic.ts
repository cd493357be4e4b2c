import { isInIntroduction } from '../blanks/factEvidence';
import type { BroadGroup } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import { toComparable } from '../siblings/conflicts';
import { isContentToken } from '../text/tokens';
import type { Sentence, Term } from '../types';
import type { TermIndex } from './collectTerms';

const MAX_TITLE_LINE_COUNT = 2;
const MAX_PLAIN_TITLE_TOKEN_COUNT = 8;
/** Bounds the work on a long book; terms are sorted by importance. */
const MAX_TOPIC_RANK = 300;
/** Without a title, a term in this share of the sentences is the topic. */
const TOPIC_SENTENCE_SHARE = 0.25;
/** The same, for a term of the first sentence. */
const OPENING_TOPIC_SENTENCE_SHARE = 0.1;
const MAIN_TERM_COUNT = 100;
const SCIENCE_GROUPS: BroadGroup[] = [
  'bodyPart',
  'organism',
  'condition',
  'substance',
  'particle',
  'quantity',
  'phenomenon',
];
const MIN_TOPIC_MENTION_COUNT = 6;
/** A shorter word is part of others by chance: "ion" in "nation". */
const MIN_COMPOUND_PART_LENGTH = 4;
/** Derivatives of a long word differ in its ending: "socialism", "socialist". */
const MIN_STEM_LENGTH = 7;
const ENDING_LENGTH = 2;

export interface Topic {
  terms: Set<Term>;
  /** A result of `toSearchText` for each content word of the title. */
  titleWords: string[];
  /** The share of the main terms that belong to the natural sciences. */
  scienceShare: number;
}

/** What to search for in a result of `toComparable` to find `lemma`. */
function toSearchText(lemma: string): string {
  const comparable = toComparable(lemma);
  const word = comparable.trim();
  return word.length < MIN_COMPOUND_PART_LENGTH
    ? comparable
    : word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - ENDING_LENGTH));
}

/** A heading, or a short line that does not end like a statement. */
function isTitleLike({ kind, tokens, text }: Sentence): boolean {
  return (
    kind === 'heading' ||
    (tokens.length <= MAX_PLAIN_TITLE_TOKEN_COUNT && !text.endsWith('.'))
  );
}

/** The words of the first opening line that says more than "Chapter 3". */
function findTitleWords(
  sentences: Sentence[],
  { words }: LanguageContext,
): string[] {
  for (const sentence of sentences.slice(0, MAX_TITLE_LINE_COUNT)) {
    if (!isTitleLike(sentence)) {
      break;
    }
    const titleWords = sentence.tokens
      .filter(
        token =>
          isContentToken(token) && !words.documentParts.has(token.word.lower),
      )
      .map(({ word }) => toSearchText(word.lemma));
    if (titleWords.length > 0) {
      return titleWords;
    }
  }
  return [];
}

/** Whether the title has every content word of `term`. */
function isInTitle({ mentions }: Term, titleWords: string[]): boolean {
  const { sentence, first, last } = mentions[0];
  return sentence.tokens
    .slice(first, last + 1)
    .filter(isContentToken)
    .every(({ word }) => titleWords.includes(toSearchText(word.lemma)));
}

/** Whether a document without a title is about `term`. */
function isDominant({ mentions }: Term, sentenceCount: number): boolean {
  const share =
    mentions[0].sentence.index === 0
      ? OPENING_TOPIC_SENTENCE_SHARE
      : TOPIC_SENTENCE_SHARE;
  return (
    mentions.length >= Math.max(MIN_TOPIC_MENTION_COUNT, sentenceCount * share)
  );
}

/** A document gives the other names of its topic in its introduction. */
function listOtherNames({ synonyms }: Term): Term[] {
  return [...synonyms].filter(({ mentions }) =>
    isInIntroduction(mentions[0].sentence),
  );
}

function measureScienceShare(terms: Term[]): number {
  const scienceTerms = terms.filter(({ groups }) =>
    SCIENCE_GROUPS.includes(groups[0]),
  );
  return scienceTerms.length / Math.max(1, terms.length);
}

export function findTopic(
  sentences: Sentence[],
  { terms }: TermIndex,
  context: LanguageContext,
): Topic {
  const titleWords = findTitleWords(sentences, context);
  const topicTerms = terms
    .slice(0, MAX_TOPIC_RANK)
    .filter(term =>
      titleWords.length > 0
        ? isInTitle(term, titleWords)
        : isDominant(term, sentences.length),
    );
  return {
    terms: new Set(topicTerms.flatMap(term => [term, ...listOtherNames(term)])),
    titleWords,
    scienceShare: measureScienceShare(terms.slice(0, MAIN_TERM_COUNT)),
  };
}

/** The share of `titleWords` that `choice` contains, whole or in a compound. */
function measureTitleShare(choice: string, titleWords: string[]): number {
  const comparable = toComparable(choice);
  const repeatedWords = titleWords.filter(word => comparable.includes(word));
  return repeatedWords.length / Math.max(1, titleWords.length);
}

/** The share of the title's words that only the answer repeats. */
export function measureTitleEcho(
  answer: string,
  distractors: string[],
  { titleWords }: Topic,
): number {
  const answerShare = measureTitleShare(answer, titleWords);
  if (answerShare === 0) {
    return 0;
  }
  const distractorShares = distractors.map(text =>
    measureTitleShare(text, titleWords),
  );
  return Math.max(0, answerShare - Math.max(...distractorShares));
}
