import { appendToList } from '../collections';
import type { LanguageContext } from '../languageContext';

/** The starts of the adjectives that the tables relate to terms. */
interface RelatedStems {
  /** "kidney" has "renal" and "nephr". */
  byKey: Map<string, string[]>;
  /** Those of countries, cities and peoples: "greek". */
  ofNames: string[];
}

const cache = new WeakMap<LanguageContext, RelatedStems>();

function indexRelatedStems({
  categories,
  grammar,
  relatedWords,
}: LanguageContext): RelatedStems {
  const index: RelatedStems = { byKey: new Map(), ofNames: [] };
  for (const [keyList, stemList] of relatedWords) {
    const keys = grammar.normalizeKey(keyList).split(',');
    const stems = stemList.split(',');
    for (const key of keys) {
      stems.forEach(stem => appendToList(index.byKey, key, stem));
    }
    if (
      keys.some(key => categories.names.has(key) && !categories.nouns.has(key))
    ) {
      index.ofNames.push(...stems);
    }
  }
  return index;
}

export function getRelatedStems(context: LanguageContext): RelatedStems {
  const index = cache.get(context) ?? indexRelatedStems(context);
  cache.set(context, index);
  return index;
}
