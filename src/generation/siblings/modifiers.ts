import type { LanguageContext } from '../languageContext';
import type { Term } from '../types';

/** What the words of a term other than its head say. */
interface Modifiers {
  words: string[];
  /** The nouns and names that they stand for: "kidney" for "renal". */
  referents: string[];
}

const modifierCache = new WeakMap<Term, Modifiers>();

function describeModifiers(
  term: Term,
  { categories, words: { termLinks } }: LanguageContext,
): Modifiers {
  const words = term.words.filter(
    word => word !== term.headLemma && !termLinks.has(word),
  );
  const referents = words.flatMap(word => categories.listReferents(word));
  return { words, referents };
}

function getModifiers(term: Term, context: LanguageContext): Modifiers {
  const modifiers = modifierCache.get(term) ?? describeModifiers(term, context);
  modifierCache.set(term, modifiers);
  return modifiers;
}

/** "renal artery" and "kidney artery"; "British Parliament" and "UK Parliament". */
export function haveEquivalentModifiers(
  left: Term,
  right: Term,
  context: LanguageContext,
): boolean {
  const isAdjectiveOf = (adjectival: Term, nominal: Term): boolean =>
    getModifiers(adjectival, context).referents.includes(
      getModifiers(nominal, context).words.join(' '),
    );
  return (
    left.headLemma === right.headLemma &&
    (isAdjectiveOf(left, right) || isAdjectiveOf(right, left))
  );
}
