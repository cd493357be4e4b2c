import type { LanguageContext } from '../languageContext';
import type { TermIndex } from '../terms/collectTerms';
import { isContentToken } from '../text/tokens';
import type { Sentence, Term } from '../types';
import { toComparable } from './conflicts';

/** A term in more than this share of the sentences is the document's topic. */
const TOPIC_SENTENCE_SHARE = 0.25;
/** The same, for a term of the first sentence of a document without a title. */
const OPENING_TOPIC_SENTENCE_SHARE = 0.1;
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
}

/** The ways in which the quiz title points to an answer. */
export interface TopicCues {
  /** The answer is what the whole document is about. */
  topicAnswer: boolean;
  /** The title names a distractor too: "Temperature and Heat". */
  oneOfSeveralTopics: boolean;
  /** The share of the title's words that only the answer repeats. */
  titleEcho: number;
}

/** What to search for in a result of `toComparable` to find `lemma`. */
function toSearchText(lemma: string): string {
  const comparable = toComparable(lemma);
  const word = comparable.trim();
  return word.length < MIN_COMPOUND_PART_LENGTH
    ? comparable
    : word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - ENDING_LENGTH));
}

export function findTopic(
  sentences: Sentence[],
  { terms, mentionsBySentence }: TermIndex,
  { words }: LanguageContext,
): Topic {
  const hasTitle = sentences[0]?.kind === 'heading';
  const openingTerms = (mentionsBySentence[0] ?? []).map(({ term }) => term);
  const isInShare = ({ mentions }: Term, share: number): boolean =>
    mentions.length >=
    Math.max(MIN_TOPIC_MENTION_COUNT, sentences.length * share);
  const topicTerms = [
    ...openingTerms.filter(
      term => hasTitle || isInShare(term, OPENING_TOPIC_SENTENCE_SHARE),
    ),
    ...terms.filter(term => isInShare(term, TOPIC_SENTENCE_SHARE)),
  ];
  return {
    terms: new Set(topicTerms.flatMap(term => [term, ...term.synonyms])),
    titleWords: (hasTitle ? sentences[0].tokens : [])
      .filter(
        token =>
          isContentToken(token) && !words.documentParts.has(token.word.lower),
      )
      .map(({ word }) => toSearchText(word.lemma)),
  };
}

/** The share of `titleWords` that `choice` contains, whole or in a compound. */
function measureTitleShare(choice: string, titleWords: string[]): number {
  const comparable = toComparable(choice);
  const repeatedWords = titleWords.filter(word => comparable.includes(word));
  return repeatedWords.length / Math.max(1, titleWords.length);
}

export function describeTopicCues(
  term: Term,
  answer: string,
  distractors: string[],
  { terms, titleWords }: Topic,
): TopicCues {
  const answerShare = measureTitleShare(answer, titleWords);
  const isTopic =
    terms.has(term) ||
    term.words.every(word => titleWords.includes(toSearchText(word)));
  const distractorShare =
    isTopic || answerShare > 0
      ? Math.max(
          ...distractors.map(text => measureTitleShare(text, titleWords)),
        )
      : 0;
  return {
    topicAnswer: isTopic,
    oneOfSeveralTopics: isTopic && distractorShare > 0 && answerShare < 1,
    titleEcho: isTopic ? 0 : Math.max(0, answerShare - distractorShare),
  };
}
