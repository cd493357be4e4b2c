import { sumFeatures } from '../scoring';
import type { SiblingSet, Taxon } from '../taxonomy/Taxonomy';
import type { Term } from '../types';
import { hasOverlap } from './termProfile';

const WEIGHTS = {
  siblingSet: 2.86,
  /** The members of a long list have less in common. */
  largeSet: -0.19,
  sameParent: 0.32,
  sameAncestor: 0.99,
  /** An unlisted term counts as its head: "cane sugar" beside "starch". */
  siblingHeads: 0.85,
  /** The taxonomy lists both, far apart. */
  unrelated: -0.06,
};

/** The smallest sibling set that has both terms, if any. */
export function findSharedSet(
  left: Taxon | null,
  right: Taxon | null,
): SiblingSet | null {
  if (left === null || right === null || left === right) {
    return null;
  }
  let smallest: SiblingSet | null = null;
  for (const set of left.sets) {
    if (
      right.sets.includes(set) &&
      (smallest === null || set.members.length < smallest.members.length)
    ) {
      smallest = set;
    }
  }
  return smallest;
}

export function areTaxonomySynonyms(left: Term, right: Term): boolean {
  return hasOverlap(left.taxon?.synonyms ?? [], right.taxon?.synonyms ?? []);
}

/** An unlisted term has the ancestors of its head: "cane sugar" is a carbohydrate. */
export function isTaxonomyAncestor(parent: Term, child: Term): boolean {
  const childTaxon = child.taxon ?? child.headTaxon;
  return hasOverlap(parent.taxon?.synonyms ?? [], childTaxon?.ancestors ?? []);
}

/** What the taxonomy adds to the log-odds that two terms are of one sort. */
export function scoreTaxonomyCloseness(answer: Term, other: Term): number {
  const left = answer.taxon ?? answer.headTaxon;
  const right = other.taxon ?? other.headTaxon;
  if (left === null || right === null || left === right) {
    return 0;
  }
  const areListed = answer.taxon !== null && other.taxon !== null;
  const set = findSharedSet(left, right);
  const hasSameAncestor = !set && hasOverlap(left.ancestors, right.ancestors);
  return sumFeatures(WEIGHTS, {
    siblingSet: areListed && set !== null,
    largeSet: set ? Math.log(set.members.length) : 0,
    sameParent: !set && hasOverlap(left.parents, right.parents),
    sameAncestor: hasSameAncestor,
    siblingHeads: !areListed && set !== null,
    unrelated: areListed && !set && !hasSameAncestor,
  });
}
