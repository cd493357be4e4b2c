import type { AnalyzedDocument } from '../analyzeDocument';
import { sumFeatures } from '../scoring';
import { haveSameHead } from '../siblings/spellingRelations';
import type { Mention, Term, Word } from '../types';
import type { Stem } from './createStem';
import { isEcho, listAlliterations } from './echoes';
import { measureRarity } from './measureRarity';

/** Can a learner who has not read the text rule out the distractor? */
const WEIGHTS = {
  // A word of the stem points to the answer and not to the distractor.
  /** The rarity of that word: "cell" says little in a chapter on cells. */
  missedEcho: -0.84,
  /** The same, if the word begins like a word of the answer. */
  missedCognate: -1.42,
  echoInDefinition: -0.96,
  /** The echo repeats the only word in which the two choices differ. */
  echoOfModifier: -0.71,
  echoOfName: -0.65,
  /** Only three letters agree: "valence" and "value". */
  weakEcho: -0.94,

  // Other words of the stem
  /** A term built on a word of the stem is often true, or absurd there. */
  ownEcho: -1,
  /** "The ____, or voice box, …" */
  answerSynonym: -0.47,
  /** The stem says "acid", and the document calls only the answer one. */
  answerGenus: -0.12,

  // The choices themselves
  topicAnswer: -1.53,
  topicDistractor: -0.4,
  /** A much more frequent term is too familiar, or includes the answer. */
  moreFrequent: -0.13,
  /** Some word may agree with the answer unnoticed. */
  otherGender: -0.3,
  lengthDifference: -0.29,
  /** "NADH" beside "chlorophyll". */
  acronymShape: -0.19,
};

const ACRONYM = /(^|[ '’])[A-Z][A-Z\d]+s?$/;

export function isAcronym(choice: string): boolean {
  return ACRONYM.test(choice);
}

function hasSynonymInSentence(
  { term, sentence }: Mention,
  { mentionsBySentence }: AnalyzedDocument,
): boolean {
  return mentionsBySentence[sentence.index].some(
    ({ term: other }) =>
      other !== term &&
      (term.synonyms.has(other) || term.taxon?.synonyms.includes(other.key)),
  );
}

function namesGenus(words: Word[], { genera }: Term): boolean {
  return words.some(({ lemma }) => genera.has(lemma));
}

/** What the cues against `term`, spelled `text`, add to its log-odds. */
export function scoreCues(
  term: Term,
  text: string,
  { slot, echoes, words }: Stem,
  document: AnalyzedDocument,
): number {
  const { context, topic } = document;
  const { mention } = slot;
  const answer = mention.term;
  const missed = echoes.filter(word => !isEcho(word, term, context));
  const missesEcho = missed.length > 0;
  return sumFeatures(WEIGHTS, {
    missedEcho: measureRarity(missed, document),
    missedCognate: measureRarity(
      listAlliterations(missed, 'onset', [answer, term], context),
      document,
    ),
    echoInDefinition: missesEcho && mention.definition !== null,
    echoOfModifier: missesEcho && haveSameHead(answer, term, context),
    echoOfName: missesEcho && answer.isName,
    weakEcho:
      !missesEcho &&
      listAlliterations(words, 'shortOnset', [answer, term], context).length >
        0,
    ownEcho: measureRarity(
      listAlliterations(words, 'onset', [term, answer], context),
      document,
    ),
    answerSynonym: hasSynonymInSentence(mention, document),
    answerGenus: namesGenus(words, answer) && !namesGenus(words, term),
    topicAnswer: topic.terms.has(answer),
    topicDistractor: topic.terms.has(term),
    moreFrequent: Math.max(
      0,
      Math.log(term.mentions.length / answer.mentions.length),
    ),
    otherGender:
      !answer.person && !slot.articles && answer.gender !== term.gender,
    lengthDifference: Math.abs(Math.log(text.length / slot.answer.length)),
    acronymShape: isAcronym(text) !== isAcronym(slot.answer),
  });
}
