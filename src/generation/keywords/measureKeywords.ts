import type { LanguageContext } from '../languageContext';
import { ROOT_LENGTH } from '../lexicon/Vocabulary';
import { getLastWord } from '../terms/persons';
import type { Mention, Sentence, TokenRange } from '../types';

/** More keywords than this add no certainty. */
const SATURATION_COUNT = 3;

/**
 * How fully the words around `blank` state the fact for which `key` is known,
 * from 0 to 1. The first match counts most.
 */
export function measureKeywords(
  key: string,
  { tokens }: Sentence,
  blank: TokenRange,
  { grammar, keywords }: LanguageContext,
): number {
  const isInStem = (keyword: string): boolean => {
    const root = keyword.slice(0, ROOT_LENGTH);
    const canBeInCompound =
      grammar.capitalizesNouns && root.length === ROOT_LENGTH;
    return tokens.some(
      ({ word }, index) =>
        (index < blank.first || index > blank.last) &&
        (word.root === root ||
          (canBeInCompound && word.lemma.includes(keyword))),
    );
  };
  const matchCount = keywords.listWords(key).filter(isInStem).length;
  return Math.sqrt(Math.min(1, matchCount / SATURATION_COUNT));
}

export function measureTermKeywords(
  mention: Mention,
  context: LanguageContext,
): number {
  const { term, sentence } = mention;
  const key = term.person ? getLastWord(term) : term.key;
  return measureKeywords(key, sentence, mention, context);
}
