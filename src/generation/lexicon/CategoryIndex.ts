import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { BroadGroup, Category, TermList } from '../categories/types';
import { appendToList } from '../collections';
import type { LanguageModule } from '../languages/types';
import { lookUpValue } from './bucketTable';
import names from './data/names.json';
import { findFamousPerson } from './findFamousPerson';
import type { Gender } from './wordEntry';

const MIN_SUFFIX_STEM_LENGTH = 2;
const MIN_PREFIX_LENGTH = 4;
const MIN_SUFFIX_LENGTH = 3;
const MIN_COMPOUND_HEAD_LENGTH = 5;

type CategoriesByKey = Map<string, Category[]>;

/** The category tables of one language, by term key. */
export class CategoryIndex {
  readonly nouns: CategoriesByKey = new Map();
  readonly names: CategoriesByKey = new Map();
  readonly nameHeads: CategoriesByKey = new Map();
  /** The categories that a term names as a whole: "organelle". */
  readonly parents: CategoriesByKey = new Map();
  /** The indexes of the synonym sets that hold a key. */
  readonly synonymSets = new Map<string, number[]>();
  readonly genericNouns: Set<string>;
  readonly personTitles: Set<string>;
  private readonly suffixes: CategoriesByKey = new Map();
  private readonly generalNouns = new Map<string, BroadGroup[]>();
  private readonly generalSuffixes = new Map<string, BroadGroup[]>();
  private readonly givenNames: Set<string>;
  private readonly referentsByPrefix = new Map<string, string[]>();
  private readonly nounCounts = new Map<Category, number>();

  private constructor(private readonly language: LanguageModule) {
    const { genericNouns, personTitles, givenNames } = language.categories;
    this.genericNouns = new Set(this.splitKeys(genericNouns));
    this.personTitles = new Set(this.splitKeys(personTitles));
    this.givenNames = new Set(this.splitKeys(givenNames));
  }

  static async create(
    language: LanguageModule,
    slicer: TimeSlicer,
  ): Promise<CategoryIndex> {
    const index = new CategoryIndex(language);
    const table = language.categories;
    await index.addLists(index.nouns, table.nouns, slicer);
    await index.addLists(index.names, table.names, slicer);
    await index.addLists(index.nameHeads, table.nameHeads, slicer);
    await index.addLists(index.parents, table.parentTerms, slicer);
    await index.addLists(index.suffixes, table.suffixes, slicer);
    await index.addLists(index.generalNouns, table.generalNouns, slicer);
    await index.addLists(index.generalSuffixes, table.generalSuffixes, slicer);
    await forEachInSlices(table.synonymSets, slicer, (list, setIndex) =>
      index
        .splitKeys(list)
        .forEach(key => appendToList(index.synonymSets, key, setIndex)),
    );
    await forEachInSlices(table.relatedWords, slicer, ([terms, prefixes]) =>
      prefixes
        .split(',')
        .forEach(prefix =>
          index.referentsByPrefix.set(prefix, index.splitKeys(terms)),
        ),
    );
    return index;
  }

  /** The categories of the longest known ending of `lemma`. */
  findBySuffix(lemma: string): Category[] | undefined {
    return this.findByEnding(
      lemma,
      (ending, isHead) =>
        this.suffixes.get(ending) ??
        (isHead ? this.nouns.get(ending) : undefined),
    );
  }

  /** The broad groups of a general noun, or of a compound that ends in one. */
  findGeneralGroups(lemma: string): BroadGroup[] | undefined {
    return (
      this.generalNouns.get(lemma) ??
      this.findByEnding(lemma, (ending, isHead) =>
        isHead ? this.generalNouns.get(ending) : undefined,
      )
    );
  }

  /** The broad groups that a derivational suffix of `lemma` suggests. */
  guessGroups(lemma: string): BroadGroup[] | undefined {
    return this.findByEnding(lemma, ending => this.generalSuffixes.get(ending));
  }

  /** The terms that an adjective refers to: "france" and "paris" for "french". */
  listReferents(lower: string): string[] {
    for (let length = lower.length; length >= MIN_PREFIX_LENGTH; length -= 1) {
      const referents = this.referentsByPrefix.get(lower.slice(0, length));
      if (referents) {
        return referents;
      }
    }
    return [];
  }

  /** The number of nouns that the table lists under `category`. */
  countNouns(category: Category): number {
    const count =
      this.nounCounts.get(category) ??
      this.language.categories.nouns[category]?.split(',').length ??
      0;
    this.nounCounts.set(category, count);
    return count;
  }

  /** The category of a one-word name that WordNet or FAMOUS_PEOPLE lists. */
  findWellKnownName(lower: string): Category | null {
    const category = lookUpValue(names.categories, lower) as Category | null;
    return category ?? (findFamousPerson(lower) ? 'person' : null);
  }

  /** The same, where the language's own table of names comes first. */
  findNameCategory(lower: string): Category | null {
    return this.names.get(lower)?.[0] ?? this.findWellKnownName(lower);
  }

  getGivenNameGender(lower: string): Gender | null {
    return lookUpValue(names.givenNameGenders, lower) as Gender | null;
  }

  isGivenName(lower: string): boolean {
    return this.givenNames.has(lower.split('-')[0]);
  }

  private splitKeys(list: string): string[] {
    return this.language.grammar.normalizeKey(list.toLowerCase()).split(',');
  }

  /** `isHead` is true for an ending that can be the last part of a compound. */
  private findByEnding<Value>(
    lemma: string,
    lookUp: (ending: string, isHead: boolean) => Value | undefined,
  ): Value | undefined {
    const lastStart = lemma.length - MIN_SUFFIX_LENGTH;
    for (let start = MIN_SUFFIX_STEM_LENGTH; start <= lastStart; start += 1) {
      const ending = lemma.slice(start);
      const isHead =
        this.language.grammar.capitalizesNouns &&
        start > MIN_SUFFIX_STEM_LENGTH &&
        ending.length >= MIN_COMPOUND_HEAD_LENGTH;
      const value = lookUp(ending, isHead);
      if (value) {
        return value;
      }
    }
    return undefined;
  }

  private addLists<Type extends Category | BroadGroup>(
    target: Map<string, Type[]>,
    lists: Partial<Record<Type, TermList>>,
    slicer: TimeSlicer,
  ): Promise<void> {
    const entries = Object.entries(lists) as [Type, TermList][];
    return forEachInSlices(entries, slicer, ([type, list]) =>
      this.splitKeys(list).forEach(key => appendToList(target, key, type)),
    );
  }
}
