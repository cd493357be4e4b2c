import type { Category } from '../../src/generation/categories/types';
import { listTaggedWords } from './sources';
import type { WordNet } from './wordNet';

const CATEGORY_BY_ANCESTOR: Record<string, Category | undefined> = {
  person: 'person',
  deity: 'deity',
  country: 'country',
  municipality: 'city',
  city: 'city',
  town: 'city',
  port: 'city',
  river: 'river',
  island: 'island',
  'mountain peak': 'mountain',
  range: 'mountain',
  'administrative district': 'region',
  'geographical area': 'region',
};

/** Classifies one-word names, which most languages spell alike. */
export function buildNameCategories(wordNet: WordNet): Map<string, string> {
  const categories = new Map<string, string>();
  for (const [lemma, [synset]] of wordNet.nounSynsets) {
    const category = wordNet
      .listAncestors(synset)
      .map(ancestor => CATEGORY_BY_ANCESTOR[ancestor.words[0]])
      .find(item => typeof item === 'string');
    if (category && synset.isInstance && /^[a-z]{3,}$/.test(lemma)) {
      categories.set(lemma, category);
    }
  }
  return categories;
}

export function buildGivenNameGenders(): Map<string, string> {
  return new Map([
    ...listTaggedWords('es-compromise', /^FemaleName/).map(
      name => [name, 'f'] as const,
    ),
    ...listTaggedWords('es-compromise', /^MaleName/).map(
      name => [name, 'm'] as const,
    ),
  ]);
}
