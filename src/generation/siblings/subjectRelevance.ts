import type { SiblingSet } from '../taxonomy/Taxonomy';
import type { TermIndex } from '../terms/collectTerms';

/** By subject index; 1 for the subject that has the most terms of the document. */
type SubjectShares = Map<number, number>;

/** A term counts by its number of mentions, up to this. */
const MAX_VOTE_COUNT = 4;

const sharesCache = new WeakMap<TermIndex, SubjectShares>();

function measureSubjectShares({ terms }: TermIndex): SubjectShares {
  const votes = new Map<number, number>();
  for (const { taxon, mentions } of terms) {
    const sets = taxon ? [...taxon.sets, ...taxon.childSets] : [];
    const vote = Math.min(mentions.length, MAX_VOTE_COUNT) / sets.length;
    sets.forEach(({ subjectIndex }) =>
      votes.set(subjectIndex, (votes.get(subjectIndex) ?? 0) + vote),
    );
  }
  const maximum = Math.max(...votes.values());
  return new Map([...votes].map(([index, vote]) => [index, vote / maximum]));
}

/**
 * How much the document is about the subject of any of `sets`, from 0 to 1. It
 * tells the senses of a homonym apart: "work" in physics and in economics.
 */
export function measureSubjectRelevance(
  sets: SiblingSet[],
  document: TermIndex,
): number {
  let shares = sharesCache.get(document);
  if (!shares) {
    shares = measureSubjectShares(document);
    sharesCache.set(document, shares);
  }
  let relevance = 0;
  for (const { subjectIndex } of sets) {
    relevance = Math.max(relevance, shares.get(subjectIndex) ?? 0);
  }
  return relevance;
}
