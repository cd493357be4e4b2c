import type { WordEntry } from '../../src/generation/lexicon/wordEntry';

/** Shorter spellings match unrelated words too often. */
const MIN_SKELETON_LENGTH = 5;

/** Applied in order, to remove the regular differences between spellings. */
const SKELETON_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/([trc])h/g, '$1'],
  [/(idad|edad|ite|itat|ity)$/, 'itat'],
  [/(ci|ti)on$/, 'tion'],
  [/(ismus|ismo|isme)$/, 'ism'],
  [/(ique|ics|ik)$/, 'ic'],
  [/(sis|se)$/, 's'],
  [/(eur|our)$/, 'or'],
  [/aire$/, 'ary'],
  [/(miento|mento)$/, 'ment'],
  [/(ium|um|us)$/, ''],
  [/^es(?=[ptcq])/, 's'],
  [/qu|k|z/g, 'c'],
  [/y/g, 'i'],
  [/(.)\1/g, '$1'],
  [/[aeio]+$/, ''],
];

function toSkeleton(word: string): string {
  return SKELETON_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word.normalize('NFD').replace(/\p{M}/gu, ''),
  );
}

/**
 * Gives each noun the concept of the English noun that is spelled like it:
 * most technical terms are cognates in all four languages.
 */
export function buildCognateConcepts(
  words: Map<string, WordEntry>,
  englishConcepts: Map<string, string>,
): Map<string, string> {
  const conceptsBySkeleton = new Map(
    [...englishConcepts]
      .reverse()
      .map(([lemma, concept]) => [toSkeleton(lemma), concept]),
  );
  const concepts = new Map<string, string>();
  for (const [word, entry] of words) {
    const skeleton = toSkeleton(word);
    const concept = conceptsBySkeleton.get(skeleton);
    if (
      concept &&
      entry.lemma === word &&
      entry.classes.includes('n') &&
      skeleton.length >= MIN_SKELETON_LENGTH
    ) {
      concepts.set(word, concept);
    }
  }
  return concepts;
}
