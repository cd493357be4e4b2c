import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { isBook } from '../isBook';
import type { LanguageContext } from '../languageContext';
import { isSentenceStart } from '../text/tokenize';
import type { Mention, Sentence, Term } from '../types';
import { createMention } from './createMention';
import { findPhrases } from './findPhrases';
import { isDispensable } from './isDispensable';
import type { NounPhrase } from './nounPhrase';
import { ReadingEvidence } from './ReadingEvidence';

const MIN_KEY_LENGTH = 2;

export interface TermIndex {
  terms: Term[];
  /** By sentence index, in reading order. */
  mentionsBySentence: Mention[][];
}

function createTerm(key: string, headLemma: string, isName: boolean): Term {
  return {
    key,
    words: key.split(' '),
    headLemma,
    isName,
    mentions: [],
    gender: null,
    categories: [],
    isCategoryInferred: false,
    categoryConfidence: 0,
    groups: [],
    concept: null,
    taxon: null,
    headTaxon: null,
    person: null,
    isWellKnown: false,
    genera: new Set(),
    sectionTopics: new Set(),
    coordinatedTerms: new Set(),
    synonyms: new Set(),
    definitionStrength: 0,
    introductionIndex: 0,
    isMalformed: false,
    importance: 0,
  };
}

/** One use as a common noun shows that a capital elsewhere made no name. */
function isCommonNounUse(
  phrase: NounPhrase,
  { head, first }: Mention,
  { grammar }: LanguageContext,
): boolean {
  const isUnknownNoun = grammar.capitalizesNouns && !head.isInDictionary;
  return (
    !phrase.isName &&
    !isUnknownNoun &&
    !isSentenceStart(phrase.sentence.tokens, first)
  );
}

/**
 * Finds the noun phrases of the document and reduces each to the longest term
 * that the document or a dictionary treats as a unit.
 */
export async function collectTerms(
  sentences: Sentence[],
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<TermIndex> {
  const phrases: NounPhrase[] = [];
  const evidence = new ReadingEvidence(context);
  const addSentence = (sentence: Sentence): void => {
    if (isBook(sentences) && isDispensable(sentence)) {
      return;
    }
    for (const phrase of findPhrases(sentence, context)) {
      phrases.push(phrase);
      evidence.addPhrase(phrase);
    }
  };
  await forEachInSlices(sentences, slicer, addSentence, fraction =>
    onProgress(fraction / 2),
  );

  const termsByKey = new Map<string, Term>();
  const mentionsBySentence: Mention[][] = sentences.map(() => []);
  const addMention = (phrase: NounPhrase): void => {
    const { index, tokens } = phrase.sentence;
    const mentions = mentionsBySentence[index];
    const reading = evidence.selectReading(phrase);
    const isInPreviousTerm =
      mentions.length > 0 &&
      reading.first <= mentions[mentions.length - 1].last;
    if (isInPreviousTerm || reading.key.length < MIN_KEY_LENGTH) {
      return;
    }
    let term = termsByKey.get(reading.key);
    if (!term) {
      const { lemma } = tokens[reading.headIndex].word;
      term = createTerm(reading.key, lemma, phrase.isName);
      termsByKey.set(term.key, term);
    }
    const mention = createMention(term, phrase, reading, context);
    term.isName &&= !isCommonNounUse(phrase, mention, context);
    term.mentions.push(mention);
    mentions.push(mention);
  };
  await forEachInSlices(phrases, slicer, addMention, fraction =>
    onProgress((1 + fraction) / 2),
  );
  return { terms: [...termsByKey.values()], mentionsBySentence };
}
