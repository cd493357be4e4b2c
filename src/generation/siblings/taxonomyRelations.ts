import { sumFeatures } from '../scoring';
import type { SiblingSet, Taxon } from '../taxonomy/Taxonomy';
import type { TermIndex } from '../terms/collectTerms';
import type { Term } from '../types';
import { measureSubjectRelevance } from './subjectRelevance';
import { hasOverlap } from './termProfile';

const WEIGHTS = {
  siblingSet: 2.39,
  /** The members of a long list have less in common. */
  largeSet: -0.57,
  /** The set belongs to a subject of the document. */
  relevantSet: 1.11,
  /** Each is in a set with one and the same third term. */
  sharedSibling: 0.47,
  sameAncestor: 0.52,
  /** An unlisted term counts as its head: "cane sugar" beside "starch". */
  siblingHeads: 0.5,
  /** The taxonomy lists both, far apart. */
  unrelated: -0.56,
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

function listSharedSets(left: Taxon, right: Taxon): SiblingSet[] {
  return left.sets.filter(set => right.sets.includes(set));
}

function haveSharedSibling({ siblings }: Taxon, { sets }: Taxon): boolean {
  for (const { members } of sets) {
    for (const keys of members) {
      if (siblings.has(keys[0])) {
        return true;
      }
    }
  }
  return false;
}

/** What the taxonomy adds to the log-odds that two terms are of one sort. */
export function scoreTaxonomyCloseness(
  answer: Term,
  other: Term,
  document: TermIndex,
): number {
  const left = answer.taxon ?? answer.headTaxon;
  const right = other.taxon ?? other.headTaxon;
  if (left === null || right === null || left === right) {
    return 0;
  }
  const areListed = answer.taxon !== null && other.taxon !== null;
  const set = findSharedSet(left, right);
  const areSiblings = areListed && set !== null;
  const hasSameAncestor = !set && hasOverlap(left.ancestors, right.ancestors);
  return sumFeatures(WEIGHTS, {
    siblingSet: areSiblings,
    largeSet: set ? Math.log(set.members.length) : 0,
    relevantSet: set
      ? measureSubjectRelevance(listSharedSets(left, right), document)
      : 0,
    sharedSibling: !set && haveSharedSibling(left, right),
    sameAncestor: hasSameAncestor,
    siblingHeads:
      !areSiblings &&
      (set ?? findSharedSet(answer.headTaxon, other.headTaxon)) !== null,
    unrelated: areListed && !set && !hasSameAncestor,
  });
}
