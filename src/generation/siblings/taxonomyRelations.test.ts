import { analyzeText } from '../../../test/support/analyzeText';
import {
  areTaxonomySynonyms,
  findSharedSet,
  isTaxonomyAncestor,
  scoreTaxonomyCloseness,
} from './taxonomyRelations';

function analyzeTerms(...texts: string[]) {
  return analyzeText(texts.map(text => `One is called ${text}.`).join(' '));
}

async function findTerms(...texts: string[]) {
  return texts.map((await analyzeTerms(...texts)).getTerm);
}

async function scorePair(answer: string, other: string, ...rest: string[]) {
  const { getTerm, document } = await analyzeTerms(answer, other, ...rest);
  return scoreTaxonomyCloseness(getTerm(answer), getTerm(other), document);
}

describe('findSharedSet', () => {
  it('finds the set of two siblings', async () => {
    const [left, right] = await findTerms('osteoblast', 'osteoclast');
    expect(findSharedSet(left.taxon, right.taxon)?.members).toContainEqual([
      'osteocyte',
    ]);
  });

  it('returns null for terms of different sorts', async () => {
    const [left, right] = await findTerms('osteoblast', 'inflation');
    expect(findSharedSet(left.taxon, right.taxon)).toBeNull();
  });
});

describe('areTaxonomySynonyms', () => {
  it.each([
    ['epinephrine', 'adrenaline', true],
    ['epinephrine', 'insulin', false],
  ])('for %s and %s is %s', async (leftText, rightText, expected) => {
    const [left, right] = await findTerms(leftText, rightText);
    expect(areTaxonomySynonyms(left, right)).toBe(expected);
  });
});

describe('isTaxonomyAncestor', () => {
  it.each([
    ['connective tissue', 'cartilage', true],
    ['cartilage', 'connective tissue', false],
    ['connective tissue', 'zorbic cartilage', true],
  ])('for %s above %s is %s', async (parentText, childText, expected) => {
    const [parent, child] = await findTerms(parentText, childText);
    expect(isTaxonomyAncestor(parent, child)).toBe(expected);
  });
});

describe('scoreTaxonomyCloseness', () => {
  it('is 0 when a term is unlisted', async () => {
    expect(await scorePair('osteoblast', 'zorb')).toBe(0);
  });

  it('is negative for listed terms that have nothing in common', async () => {
    expect(await scorePair('osteoblast', 'inflation')).toBeLessThan(0);
  });

  it('rates a sibling above a term whose head is that sibling', async () => {
    expect(await scorePair('osteoblast', 'osteoclast')).toBeGreaterThan(
      await scorePair('osteoblast', 'zorbic osteoclast'),
    );
  });

  it('rates siblings lower in a document about another subject', async () => {
    const economicTerms = ['inflation', 'deflation', 'recession', 'monopoly'];
    expect(
      await scorePair('osteoblast', 'osteoclast', ...economicTerms),
    ).toBeLessThan(await scorePair('osteoblast', 'osteoclast'));
  });
});
