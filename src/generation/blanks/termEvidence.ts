// What the whole document shows about a concept, whichever mention is asked.
import type { AnalyzedDocument } from '../analyzeDocument';
import { getToken } from '../text/tokens';
import type { Mention, Term } from '../types';

/** A term is judged by its first mentions, which bounds the work on a book. */
const MAX_SAMPLE_SIZE = 40;
const SATURATION_KEY_LENGTH = 24;

export interface TermEvidence {
  singleMention: boolean;
  /** The logarithm of the mention count. */
  frequency: number;
  /** The length of its key, from 0 to 1. */
  length: number;
  /** One word that the dictionary of ordinary language lacks. */
  specialistWord: boolean;
  /** The taxonomy lists kinds of it: "molecule". */
  parentTerm: boolean;
  /** The taxonomy lists it only as a parent. */
  topLevelTerm: boolean;
  listedNoun: boolean;
  genericHead: boolean;
  /** The logarithm of the count of the terms that contain it, itself included. */
  compounds: number;
  /** Derived from a verb, and no listed term: "improvement". */
  actionNoun: boolean;
  hasSynonym: boolean;
  coordinatedTerm: boolean;
  headingTerm: boolean;

  // The shares of its mentions that need other words to mean something
  /** "the rate of…" */
  complementShare: number;
  /** "a large rate" */
  modifiedShare: number;
  /** "this rate", "several rates" */
  indefiniteShare: number;
  pluralShare: number;
}

const evidenceByTerm = new WeakMap<Term, TermEvidence>();

/** Whether the noun phrase has a modifier that is no part of the term. */
export function isPartialPhrase({ first, last, phrase }: Mention): boolean {
  return first > phrase.first || last < phrase.last;
}

function createEvidence(
  term: Term,
  { context, terms }: AnalyzedDocument,
): TermEvidence {
  const { categories, grammar, words } = context;
  const { key, headLemma, mentions, taxon } = term;
  const sample = mentions.slice(0, MAX_SAMPLE_SIZE);
  const measureShare = (matches: (mention: Mention) => boolean): number =>
    sample.filter(matches).length / sample.length;
  const isParent = taxon !== null && taxon.childSets.length > 0;
  const compounds = terms.filter(
    other =>
      other !== term &&
      other.key.length > key.length &&
      (other.words.includes(key) ||
        (grammar.capitalizesNouns && other.key.endsWith(key))),
  );
  return {
    singleMention: mentions.length === 1,
    frequency: Math.log(sample.length),
    length: Math.min(1, key.length / SATURATION_KEY_LENGTH),
    specialistWord: term.words.length === 1 && !mentions[0].head.isInDictionary,
    parentTerm: isParent,
    topLevelTerm: isParent && taxon.sets.length === 0,
    listedNoun: categories.nouns.has(key),
    genericHead: categories.genericNouns.has(headLemma),
    compounds: Math.log(1 + compounds.length),
    actionNoun:
      taxon === null &&
      [...words.actionSuffixes].some(suffix => headLemma.endsWith(suffix)),
    hasSynonym: term.synonyms.size > 0,
    coordinatedTerm: term.coordinatedTerms.size > 0,
    headingTerm: sample.some(({ sentence }) => sentence.kind === 'heading'),
    complementShare: measureShare(({ sentence, last }) =>
      words.complementLeads.has(getToken(sentence.tokens, last + 1).word.lower),
    ),
    modifiedShare: measureShare(isPartialPhrase),
    indefiniteShare: measureShare(
      ({ determiner }) => determiner === 'indefinite' || determiner === 'other',
    ),
    pluralShare: measureShare(({ isPlural }) => isPlural),
  };
}

export function describeTerm(
  term: Term,
  document: AnalyzedDocument,
): TermEvidence {
  const evidence = evidenceByTerm.get(term) ?? createEvidence(term, document);
  evidenceByTerm.set(term, evidence);
  return evidence;
}
