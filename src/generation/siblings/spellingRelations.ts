import type { LanguageContext } from '../languageContext';
import type { Term } from '../types';

const MIN_COMPOUND_HEAD_LENGTH = 4;
const MIN_MODIFIER_LENGTH = 4;
const SHARED_PREFIX_LENGTH = 5;

/** The number of final characters that the heads of two terms share. */
export function measureSharedEnding(
  { headLemma: left }: Term,
  { headLemma: right }: Term,
): number {
  let length = 0;
  while (
    length < left.length &&
    left[left.length - 1 - length] === right[right.length - 1 - length]
  ) {
    length += 1;
  }
  return length;
}

/** "active transport" and "passive transport"; "Herzkammer" and "Vorkammer". */
export function haveSameHead(
  left: Term,
  right: Term,
  { grammar, vocabulary, words }: LanguageContext,
): boolean {
  if (left.headLemma === right.headLemma) {
    return true;
  }
  const length = grammar.capitalizesNouns
    ? measureSharedEnding(left, right)
    : 0;
  for (let start = -length; start <= -MIN_COMPOUND_HEAD_LENGTH; start += 1) {
    const head = left.headLemma.slice(start);
    if (
      !words.derivationalSuffixes.has(head) &&
      vocabulary.lookUpEntry(head)?.classes.includes('n')
    ) {
      return true;
    }
  }
  return false;
}

/** "marginal cost" and "marginal product"; "Kapitalmarkt" and "Kapitalwert". */
export function haveSameModifier(left: Term, right: Term): boolean {
  if (left.headLemma === right.headLemma) {
    return false;
  }
  const prefix = left.headLemma.slice(0, SHARED_PREFIX_LENGTH);
  return (
    (prefix.length === SHARED_PREFIX_LENGTH &&
      right.headLemma.startsWith(prefix)) ||
    left.words.some(
      word =>
        word.length >= MIN_MODIFIER_LENGTH &&
        word !== left.headLemma &&
        word !== right.headLemma &&
        right.words.includes(word),
    )
  );
}

/** "law of effect", "tension d'entrée" */
export function hasComplement(term: Term, { words }: LanguageContext): boolean {
  return term.words.some(word => words.termLinks.has(word.replace(/'.+/, "'")));
}
