import type { LanguageContext } from '../languageContext';
import { ROOT_LENGTH } from '../lexicon/Vocabulary';
import { getLastWord } from '../terms/persons';
import type { Mention, Sentence, TokenRange } from '../types';

/** More hallmark words than this add no certainty. */
const SATURATION_COUNT = 3;

/**
 * How fully the words around `blank` state the fact for which `key` is known,
 * from 0 to 1. The first word counts most.
 */
export function measureHallmarks(
  key: string,
  { tokens }: Sentence,
  blank: TokenRange,
  { grammar, hallmarks }: LanguageContext,
): number {
  const isInStem = (hallmark: string): boolean => {
    const root = hallmark.slice(0, ROOT_LENGTH);
    const canBeInCompound =
      grammar.capitalizesNouns && root.length === ROOT_LENGTH;
    return tokens.some(
      ({ word }, index) =>
        (index < blank.first || index > blank.last) &&
        (word.root === root ||
          (canBeInCompound && word.lemma.includes(hallmark))),
    );
  };
  const matchCount = hallmarks.listWords(key).filter(isInStem).length;
  return Math.sqrt(Math.min(1, matchCount / SATURATION_COUNT));
}

export function measureTermHallmarks(
  mention: Mention,
  context: LanguageContext,
): number {
  const { term, sentence } = mention;
  const key = term.person ? getLastWord(term) : term.key;
  return measureHallmarks(key, sentence, mention, context);
}
