import { createEntry, type WordEntry } from '../lexicon/wordEntry';
import type { EntryLookup } from './types';

export type SuffixRule = readonly [suffix: RegExp, result: string];

/** Returns the result of the first rule whose suffix matches. */
export function matchSuffix(
  word: string,
  rules: readonly SuffixRule[],
): string | null {
  return rules.find(([suffix]) => suffix.test(word))?.[1] ?? null;
}

/** Applies each rule whose suffix matches, as a replacement. */
export function rewriteSuffix(
  word: string,
  rules: readonly SuffixRule[],
): string[] {
  return rules
    .filter(([suffix]) => suffix.test(word))
    .map(([suffix, replacement]) => word.replace(suffix, replacement));
}

/** Analyses a word by its last part when it has a hyphen: "cell-walls". */
export function guessHyphenated(
  word: string,
  analyze: (part: string) => WordEntry,
): WordEntry {
  const prefix = word.slice(0, word.lastIndexOf('-') + 1);
  const entry = analyze(word.slice(prefix.length));
  return { ...entry, lemma: prefix + entry.lemma, commonness: 0 };
}

export interface SuffixMorphology {
  /** From a plural to its possible singulars, the likeliest first. */
  singularRules: readonly SuffixRule[];
  /** From an ending to word classes; a word that matches none is a noun. */
  classRules: readonly SuffixRule[];
}

/** Analyses a form as the plural of a known word, or else by its ending. */
export function guessBySuffix(
  word: string,
  lookUp: EntryLookup,
  { singularRules, classRules }: SuffixMorphology,
): WordEntry {
  const singulars = rewriteSuffix(word, singularRules);
  for (const lemma of singulars) {
    const entry = lookUp(lemma);
    const classes = entry?.classes.replace(/[^nap]/g, '');
    if (entry && classes) {
      return { ...entry, classes, inflection: 'plural' };
    }
  }
  const lemma = singulars[0] ?? word;
  return createEntry(
    matchSuffix(word, classRules) ??
      (matchSuffix(lemma, classRules)?.replace(/[^nap]/g, '') || 'n'),
    lemma,
    { inflection: lemma === word ? 'singular' : 'plural' },
  );
}
