import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { sortByScore } from '../collections';
import { sumFeatures, toLogProbability } from '../scoring';
import { areNested, collectRoots, toComparable } from '../siblings/conflicts';
import { isLabel, joinLabel, SECTION_NUMBER } from '../text/collectPassages';
import { UPPERCASE_START } from '../text/splitWords';
import type { Candidate, Sentence } from '../types';
import { DISTRACTOR_COUNT, hasStemLength } from './questionLimits';

const WEIGHTS = {
  base: -1.2,
  sentence: 1,
  /** The sentence repeats a word of its title. */
  echo: -0.7,
  laterSentence: -0.15,
};

/** Slides and notes have a heading for every few sentences; prose does not. */
const MIN_HEADING_SHARE = 0.12;
const MAX_SENTENCES_PER_TITLE = 3;
/** How many titles on each side can be distractors. */
const NEIGHBOUR_COUNT = 6;
const MAX_TITLE_COUNT = 100;

interface Title {
  heading: Sentence;
  text: string;
}

/** Slides have pages or lists; a heading in unpaged prose is no slide title. */
function isSlideTitle(
  { kind, index, page }: Sentence,
  sentences: Sentence[],
): boolean {
  const nextKind = sentences[index + 1]?.kind;
  return (
    kind === 'heading' &&
    index > 0 &&
    nextKind !== 'heading' &&
    (nextKind === 'note' || page !== null)
  );
}

function listTitles(sentences: Sentence[]): Title[] {
  return sentences
    .filter(sentence => isSlideTitle(sentence, sentences))
    .slice(0, MAX_TITLE_COUNT)
    .map(heading => ({
      heading,
      text: heading.text.replace(SECTION_NUMBER, '').replace(/ \(.*\)$/, ''),
    }))
    .filter(
      ({ text }) =>
        isLabel(text) && UPPERCASE_START.test(text) && !/[:_\d]/.test(text),
    );
}

function selectOtherTitles(
  titles: Title[],
  index: number,
  comparableStem: string,
): string[] {
  const chosen = [titles[index].text];
  const neighbours = titles.slice(
    Math.max(0, index - NEIGHBOUR_COUNT),
    index + NEIGHBOUR_COUNT + 1,
  );
  const getDistance = ({ heading }: Title): number =>
    Math.abs(heading.index - titles[index].heading.index);
  for (const { text } of sortByScore(
    neighbours,
    title => -getDistance(title),
  )) {
    const comparable = toComparable(text);
    if (
      !comparableStem.includes(comparable) &&
      !chosen.some(other => areNested(toComparable(other), comparable))
    ) {
      chosen.push(text);
    }
  }
  return chosen.slice(1, 1 + DISTRACTOR_COUNT);
}

function buildTitleQuestion(
  titles: Title[],
  index: number,
  sentence: Sentence,
  sentenceScore: number,
): Candidate | null {
  const { heading, text } = titles[index];
  const sourceSentence = joinLabel(text, sentence.text);
  const comparableStem = toComparable(sentence.text);
  const distractors = selectOtherTitles(titles, index, comparableStem);
  if (
    sentenceScore === -Infinity ||
    distractors.length < DISTRACTOR_COUNT ||
    !hasStemLength(sourceSentence) ||
    sentence.text.includes(':') ||
    comparableStem.includes(toComparable(text))
  ) {
    return null;
  }
  const roots = collectRoots(sentence);
  return {
    kind: 'title',
    sentence,
    before: '',
    after: sourceSentence.slice(text.length),
    answer: text,
    term: null,
    distractors,
    score: sumFeatures(WEIGHTS, {
      base: true,
      sentence: toLogProbability(sentenceScore),
      echo: [...collectRoots(heading)].some(root => roots.has(root)),
      laterSentence: sentence.index > heading.index + 1,
    }),
  };
}

/**
 * On slides, asks which title a sentence stands under, with the neighbouring
 * titles as distractors.
 */
export async function buildTitleQuestions(
  sentences: Sentence[],
  getSentenceScore: (sentence: Sentence) => number,
  slicer: TimeSlicer,
): Promise<Candidate[]> {
  const headingCount = sentences.filter(
    ({ kind }) => kind === 'heading',
  ).length;
  const titles =
    headingCount >= sentences.length * MIN_HEADING_SHARE
      ? listTitles(sentences)
      : [];
  const candidates: Candidate[] = [];
  await forEachInSlices(titles, slicer, ({ heading }, index) => {
    for (const sentence of sentences.slice(
      heading.index + 1,
      heading.index + 1 + MAX_SENTENCES_PER_TITLE,
    )) {
      if (sentence.kind === 'heading') {
        return;
      }
      const candidate = buildTitleQuestion(
        titles,
        index,
        sentence,
        getSentenceScore(sentence),
      );
      if (candidate) {
        candidates.push(candidate);
      }
    }
  });
  return candidates;
}
