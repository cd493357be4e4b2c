import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { appendToList } from '../collections';
import type { LanguageModule } from '../languages/types';

/**
 * One sibling set a line: "parent: member, member=synonym". Every member is a
 * kind of the parent. Where the members are parts, stages or roles instead, a
 * description in round brackets takes the place of the parent.
 */
export type SubjectTaxonomy = string;

/** Terms that could be the four choices of one question. */
export interface SiblingSet {
  /** The index of its subject among those of the language. */
  subjectIndex: number;
  /** The keys of the parent; empty when the line has a description. */
  parent: string[];
  /** The keys of each member. */
  members: string[][];
}

/** What the taxonomy says about one term. */
export interface Taxon {
  /** The sets of which it is a member. */
  sets: SiblingSet[];
  /** The sets of which it is the parent. */
  childSets: SiblingSet[];
  /** Includes its own key. */
  synonyms: string[];
  /** The first key of each member of `sets`. */
  readonly siblings: Set<string>;
  /** The keys of its parents, grandparents and great-grandparents. */
  ancestors: string[];
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return items.filter((item, index) => items.indexOf(item) === index);
}

function parseLine(line: string, subjectIndex: number): SiblingSet {
  const [label, members] = line.split(': ');
  return {
    subjectIndex,
    parent: label.startsWith('(') ? [] : label.split('='),
    members: members.split(', ').map(member => member.split('=')),
  };
}

/** The sibling sets of one language, by term key. */
export class Taxonomy {
  private readonly setsByMember = new Map<string, SiblingSet[]>();
  private readonly setsByParent = new Map<string, SiblingSet[]>();
  private readonly taxa = new Map<string, Taxon>();

  static async create(
    language: LanguageModule,
    slicer: TimeSlicer,
  ): Promise<Taxonomy> {
    const taxonomy = new Taxonomy();
    for (const [subjectIndex, subject] of language.taxonomy.entries()) {
      const keys = language.grammar.normalizeKey(subject.trim().toLowerCase());
      await forEachInSlices(keys.split('\n'), slicer, line =>
        taxonomy.addSet(parseLine(line, subjectIndex)),
      );
    }
    return taxonomy;
  }

  has(key: string): boolean {
    return this.setsByMember.has(key) || this.setsByParent.has(key);
  }

  findTaxon(key: string): Taxon | null {
    if (!this.has(key)) {
      return null;
    }
    const taxon = this.taxa.get(key) ?? this.createTaxon(key);
    this.taxa.set(key, taxon);
    return taxon;
  }

  private addSet(set: SiblingSet): void {
    for (const key of set.parent) {
      appendToList(this.setsByParent, key, set);
    }
    for (const member of set.members) {
      for (const key of member) {
        appendToList(this.setsByMember, key, set);
      }
    }
  }

  private listMemberSets(keys: string[]): SiblingSet[] {
    return removeDuplicates(
      keys.flatMap(key => this.setsByMember.get(key) ?? []),
    );
  }

  private listParents(keys: string[]): string[] {
    return removeDuplicates(
      this.listMemberSets(keys).flatMap(set => set.parent),
    );
  }

  private createTaxon(key: string): Taxon {
    const childSets = this.setsByParent.get(key) ?? [];
    const synonyms = removeDuplicates([
      ...childSets.flatMap(set => set.parent),
      ...this.listMemberSets([key]).flatMap(
        set => set.members.find(member => member.includes(key)) ?? [],
      ),
    ]);
    const parents = this.listParents(synonyms);
    const grandparents = this.listParents(parents);
    const sets = this.listMemberSets(synonyms);
    let siblings: Set<string> | undefined;
    return {
      sets,
      childSets,
      synonyms,
      // Lazy, because most terms of a book are never compared.
      get siblings(): Set<string> {
        siblings ??= new Set(
          sets.flatMap(set => set.members.map(keys => keys[0])),
        );
        return siblings;
      },
      ancestors: removeDuplicates([
        ...parents,
        ...grandparents,
        ...this.listParents(grandparents),
      ]),
    };
  }
}
