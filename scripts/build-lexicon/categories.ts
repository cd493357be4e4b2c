import { CATEGORY_TABLE } from '../../src/generation/categories/en';
import type { Category } from '../../src/generation/categories/types';
import { appendToList, findBest } from '../../src/generation/collections';
import type { Synset, WordNet } from './wordNet';

/** A broader ancestor says too little about its descendants. */
const MAX_ANCESTOR_SIZE = 700;
const MAX_ANCESTOR_COUNT = 3;
const MIN_VOTE_COUNT = 3;
const MIN_VOTE_SHARE = 0.6;
/** The first sense of a noun with more senses is often not the technical one. */
const MAX_SENSE_COUNT = 3;

function listNarrowAncestors(wordNet: WordNet, lemma: string): Synset[] {
  const synsets = wordNet.nounSynsets.get(lemma) ?? [];
  return synsets.length === 0 || synsets.length > MAX_SENSE_COUNT
    ? []
    : [
        synsets[0],
        ...wordNet.listAncestors(synsets[0]).slice(0, MAX_ANCESTOR_COUNT),
      ].filter(({ descendantCount }) => descendantCount <= MAX_ANCESTOR_SIZE);
}

/**
 * Extends the English category table over WordNet: a noun takes the category
 * that most of the listed nouns under its nearest ancestor have.
 */
export function createCategoryPropagator(
  wordNet: WordNet,
): (lemma: string) => Category | null {
  const listed = new Map<string, Category>();
  const votes = new Map<Synset, Category[]>();
  for (const [category, list] of Object.entries(CATEGORY_TABLE.nouns) as [
    Category,
    string,
  ][]) {
    for (const lemma of list.split(',')) {
      listed.set(lemma, listed.get(lemma) ?? category);
      listNarrowAncestors(wordNet, lemma).forEach(ancestor =>
        appendToList(votes, ancestor, category),
      );
    }
  }
  return lemma => {
    const nearestVotes =
      listNarrowAncestors(wordNet, lemma)
        .map(ancestor => votes.get(ancestor) ?? [])
        .find(items => items.length >= MIN_VOTE_COUNT) ?? [];
    const countVotes = (category: Category): number =>
      nearestVotes.filter(item => item === category).length;
    const winner = findBest(nearestVotes, countVotes);
    return (
      listed.get(lemma) ??
      (winner && countVotes(winner) >= MIN_VOTE_SHARE * nearestVotes.length
        ? winner
        : null)
    );
  };
}
