import { sumFeatures } from '../scoring';
import type { Candidate, Term } from '../types';

const PENALTIES = {
  /** In a text that introduces many concepts, names and figures are examples. */
  notDefined: -1.05,
  /** An author who prints key terms in bold has said what to learn. */
  notEmphasized: -1.3,
};

/** The number of defined or emphasised terms at which a penalty is in full. */
const SATURATION_TERM_COUNT = 25;

function isEmphasized({ mentions }: Term): boolean {
  return mentions.some(
    mention => mention.isEmphasized && mention.sentence.kind !== 'heading',
  );
}

/** Squared, so that an article with a few definitions is hardly affected. */
function measureSaturation(terms: Term[]): number {
  return Math.min(1, terms.length / SATURATION_TERM_COUNT) ** 2;
}

/** Ranks lower the questions whose answer is not among the text's key terms. */
export function favourKeyTerms(
  candidates: Candidate[],
  terms: Term[],
): Candidate[] {
  const emphasizedTerms = terms.filter(isEmphasized);
  const emphasized = new Set(emphasizedTerms);
  const emphasisLevel = measureSaturation(emphasizedTerms);
  const definitionLevel = measureSaturation(
    terms.filter(term => !term.isName && term.definitionStrength === 1),
  );
  return candidates.map(candidate => {
    const { term } = candidate;
    const isBold =
      term !== null && term.person === null && emphasized.has(term);
    const isDefined =
      term !== null && !term.isName && term.definitionStrength > 0;
    const penalty = sumFeatures(PENALTIES, {
      notDefined: isBold || isDefined ? 0 : definitionLevel,
      notEmphasized: isBold ? 0 : emphasisLevel,
    });
    return { ...candidate, rankPenalty: penalty };
  });
}
