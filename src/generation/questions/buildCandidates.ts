import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { appendToList, sortByScore } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { TermIndex } from '../terms/collectTerms';
import type { Candidate, Mention, Sentence, Term } from '../types';
import { buildNumberQuestion } from './buildNumberQuestion';
import { buildTermQuestion, findSiblings } from './buildTermQuestion';
import { buildTitleQuestions } from './buildTitleQuestions';
import { favourKeyTerms } from './favourKeyTerms';
import { findNumbers, type NumberMention } from './findNumbers';
import { markDownTopic } from './markDownTopic';
import { scoreBlank } from './scoreBlank';
import { scoreSentence } from './scoreSentence';

// These bound the work on a long book.
const MAX_ANSWER_TERM_COUNT = 220;
const MAX_PLAIN_MENTION_COUNT = 10;
const MAX_DEFINITION_COUNT = 10;
const MAX_STEMS_PER_TERM = 3;
const MAX_NUMBER_COUNT = 200;

const MIN_ANSWER_IMPORTANCE = 0.1;
const MIN_STEM_SCORE = -1.1;

/** The analysed document. */
interface Source extends TermIndex {
  sentences: Sentence[];
  context: LanguageContext;
  /** Minus infinity for a sentence that cannot be a stem. */
  getSentenceScore(sentence: Sentence): number;
}

/** The mentions of a term that make the best stems, with their scores. */
function selectStems(
  term: Term,
  source: Source,
): { mention: Mention; score: number }[] {
  const { mentionsBySentence, context, getSentenceScore } = source;
  const mentions = [
    ...term.mentions
      .filter(mention => mention.definition)
      .slice(0, MAX_DEFINITION_COUNT),
    ...term.mentions
      .filter(mention => !mention.definition)
      .slice(0, MAX_PLAIN_MENTION_COUNT),
  ];
  const stems = mentions.flatMap(mention => {
    const neighbours = mentionsBySentence[mention.sentence.index];
    const isRepeated = neighbours.some(
      other => other !== mention && other.term === term,
    );
    const sentenceScore = isRepeated
      ? -Infinity
      : getSentenceScore(mention.sentence);
    const score =
      sentenceScore === -Infinity
        ? sentenceScore
        : sentenceScore + scoreBlank(mention, neighbours, context);
    return score >= MIN_STEM_SCORE ? [{ mention, score }] : [];
  });
  return sortByScore(stems, stem => stem.score).slice(0, MAX_STEMS_PER_TERM);
}

function buildTermQuestions(term: Term, source: Source): Candidate[] {
  const { terms, mentionsBySentence, context } = source;
  const stems = selectStems(term, source);
  const siblings = stems.length > 0 ? findSiblings(term, terms, context) : [];
  return stems.flatMap(({ mention, score }) => {
    const shownTerms = mentionsBySentence[mention.sentence.index].map(
      other => other.term,
    );
    const hiddenSiblings = siblings.filter(
      sibling => !shownTerms.includes(sibling.term),
    );
    return buildTermQuestion(mention, score, hiddenSiblings, context) ?? [];
  });
}

async function buildNumberQuestions(
  source: Source,
  slicer: TimeSlicer,
): Promise<Candidate[]> {
  const { sentences, mentionsBySentence, context, getSentenceScore } = source;
  const allNumbers: NumberMention[] = [];
  await forEachInSlices(sentences, slicer, sentence => {
    allNumbers.push(...findNumbers(sentence, context));
  });
  const stride = Math.ceil(allNumbers.length / MAX_NUMBER_COUNT);
  const numbers = allNumbers.filter((_, index) => index % stride === 0);
  const numbersByUnit = new Map<string, NumberMention[]>();
  numbers.forEach(number =>
    appendToList(numbersByUnit, number.kind + number.unit, number),
  );

  const candidates: Candidate[] = [];
  await forEachInSlices(numbers, slicer, number => {
    const score = getSentenceScore(number.sentence);
    const sameUnit = numbersByUnit.get(number.kind + number.unit) ?? [];
    const candidate =
      score >= MIN_STEM_SCORE &&
      buildNumberQuestion(
        number,
        score,
        mentionsBySentence[number.sentence.index],
        sameUnit,
        context,
      );
    if (candidate) {
      candidates.push(candidate);
    }
  });
  return candidates;
}

/** Builds the possible questions, often several for one term or sentence. */
export async function buildCandidates(
  sentences: Sentence[],
  termIndex: TermIndex,
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<Candidate[]> {
  const sentenceScores = new Map<Sentence, number>();
  const getSentenceScore = (sentence: Sentence): number => {
    const score =
      sentenceScores.get(sentence) ??
      scoreSentence(
        sentence,
        termIndex.mentionsBySentence[sentence.index],
        context,
      ) ??
      -Infinity;
    sentenceScores.set(sentence, score);
    return score;
  };
  const source = { ...termIndex, sentences, context, getSentenceScore };
  const answerTerms = termIndex.terms
    .slice(0, MAX_ANSWER_TERM_COUNT)
    .filter(term => term.importance >= MIN_ANSWER_IMPORTANCE);

  const termQuestions: Candidate[] = [];
  await forEachInSlices(
    answerTerms,
    slicer,
    term => termQuestions.push(...buildTermQuestions(term, source)),
    onProgress,
  );
  const candidates = [
    ...termQuestions,
    ...(await buildNumberQuestions(source, slicer)),
    ...(await buildTitleQuestions(sentences, getSentenceScore, slicer)),
  ];
  return favourKeyTerms(
    markDownTopic(candidates, sentences, termIndex, context),
    termIndex.terms,
  );
}
