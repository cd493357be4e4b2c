import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { appendToList, forEachSliced, sortByScore } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { TermIndex } from '../terms/collectTerms';
import type { Candidate, Mention, Sentence } from '../types';
import { buildNumberQuestion } from './buildNumberQuestion';
import { buildTermQuestion, findSiblings } from './buildTermQuestion';
import { findNumbers, type NumberMention } from './findNumbers';
import { scoreBlank } from './scoreBlank';
import { scoreSentence } from './scoreSentence';

// These bound the work on a long book.
const MAX_ANSWER_TERM_COUNT = 220;
const MAX_SCORED_MENTION_COUNT = 10;
const MAX_STEMS_PER_TERM = 3;
const MAX_NUMBER_COUNT = 200;

const MIN_ANSWER_IMPORTANCE = 0.1;
const MIN_STEM_SCORE = -1.1;

/** Builds the possible questions, several for each term. */
export async function buildCandidates(
  sentences: Sentence[],
  { terms, mentionsBySentence }: TermIndex,
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<Candidate[]> {
  const sentenceScores = new Map<Sentence, number>();
  const getSentenceScore = (sentence: Sentence): number => {
    const score =
      sentenceScores.get(sentence) ??
      scoreSentence(sentence, mentionsBySentence[sentence.index], context) ??
      -Infinity;
    sentenceScores.set(sentence, score);
    return score;
  };
  const isRepeatedInSentence = (mention: Mention): boolean =>
    mentionsBySentence[mention.sentence.index].some(
      other => other !== mention && other.term === mention.term,
    );
  const candidates: Candidate[] = [];

  const answerTerms = terms
    .slice(0, MAX_ANSWER_TERM_COUNT)
    .filter(term => term.importance >= MIN_ANSWER_IMPORTANCE);
  await forEachSliced(
    answerTerms,
    slicer,
    term => {
      const stems = term.mentions
        .filter(
          (mention, index) =>
            mention.definition || index < MAX_SCORED_MENTION_COUNT,
        )
        .slice(0, 2 * MAX_SCORED_MENTION_COUNT)
        .filter(
          mention =>
            !isRepeatedInSentence(mention) &&
            getSentenceScore(mention.sentence) > -Infinity,
        )
        .map(mention => ({
          mention,
          score:
            getSentenceScore(mention.sentence) +
            scoreBlank(
              mention,
              sentences.length,
              context,
              mentionsBySentence[mention.sentence.index],
            ),
        }))
        .filter(({ score }) => score >= MIN_STEM_SCORE);
      const siblings =
        stems.length > 0 ? findSiblings(term, terms, context) : [];
      for (const { mention, score } of sortByScore(
        stems,
        stem => stem.score,
      ).slice(0, MAX_STEMS_PER_TERM)) {
        const candidate = buildTermQuestion(
          mention,
          score,
          siblings.filter(sibling =>
            mentionsBySentence[mention.sentence.index].every(
              other => other.term !== sibling.term,
            ),
          ),
          context,
        );
        if (candidate) {
          candidates.push(candidate);
        }
      }
    },
    onProgress,
  );

  const allNumbers: NumberMention[] = [];
  await forEachSliced(sentences, slicer, sentence => {
    allNumbers.push(...findNumbers(sentence, context));
  });
  const stride = Math.ceil(allNumbers.length / MAX_NUMBER_COUNT);
  const numbers = allNumbers.filter((_, index) => index % stride === 0);
  const numbersByUnit = new Map<string, NumberMention[]>();
  numbers.forEach(number =>
    appendToList(numbersByUnit, number.kind + number.unit, number),
  );
  await forEachSliced(numbers, slicer, number => {
    const score = getSentenceScore(number.sentence);
    const candidate =
      score >= MIN_STEM_SCORE &&
      buildNumberQuestion(
        number,
        score,
        mentionsBySentence[number.sentence.index],
        numbersByUnit.get(number.kind + number.unit) ?? [],
        context,
      );
    if (candidate) {
      candidates.push(candidate);
    }
  });
  return candidates;
}
