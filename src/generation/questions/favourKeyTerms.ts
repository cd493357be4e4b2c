import type { BroadGroup } from '../categories/types';
import { sumFeatures } from '../scoring';
import { DEFINITION_STRENGTH, isInHeading } from '../terms/scoreTerm';
import type { Candidate, Term } from '../types';

/** In a text that defines many concepts, the rest serves to explain them. */
const TEXTBOOK_PENALTIES = {
  notDefined: -0.6,
  personOrNumber: -0.4,
  /** A substance or an organism is usually an example of a concept. */
  specimen: -0.4,
  notInHeading: -0.3,
};
/** An author who prints key terms in bold has said what to learn. */
const NOT_EMPHASIZED_PENALTY = -1.3;

// The numbers of terms at which the penalties apply in full
const SATURATION_DEFINED_COUNT = 30;
const SATURATION_EMPHASIZED_COUNT = 25;

const SPECIMEN_GROUPS: BroadGroup[] = ['substance', 'organism'];

function isEmphasized({ mentions }: Term): boolean {
  return mentions.some(
    mention => mention.isEmphasized && mention.sentence.kind !== 'heading',
  );
}

/** Squared, so that an article with a few definitions is hardly affected. */
function measureSaturation(count: number, saturationCount: number): number {
  return Math.min(1, count / saturationCount) ** 2;
}

function sumTextbookPenalties(term: Term | null): number {
  const concept = term?.isName ? null : term;
  return sumFeatures(TEXTBOOK_PENALTIES, {
    notDefined: !concept || concept.definitionStrength === 0,
    personOrNumber: !term || term.person !== null,
    specimen: concept !== null && SPECIMEN_GROUPS.includes(concept.groups[0]),
    notInHeading: !concept || !isInHeading(concept),
  });
}

/** Ranks lower the questions whose answer is not among the text's key terms. */
export function favourKeyTerms(
  candidates: Candidate[],
  terms: Term[],
): Candidate[] {
  const emphasizedTerms = new Set(terms.filter(isEmphasized));
  const definedTerms = terms.filter(
    term =>
      !term.isName && term.definitionStrength >= DEFINITION_STRENGTH.subject,
  );
  const emphasisLevel = measureSaturation(
    emphasizedTerms.size,
    SATURATION_EMPHASIZED_COUNT,
  );
  const textbookLevel = measureSaturation(
    definedTerms.length,
    SATURATION_DEFINED_COUNT,
  );
  return candidates.map(candidate => {
    const { term } = candidate;
    const isBold =
      term !== null && term.person === null && emphasizedTerms.has(term);
    const rankPenalty = isBold
      ? 0
      : emphasisLevel * NOT_EMPHASIZED_PENALTY +
        textbookLevel * sumTextbookPenalties(term);
    return { ...candidate, rankPenalty };
  });
}
