import type { LanguageContext } from '../languageContext';
import {
  findVerbIndex,
  getToken,
  isContentToken,
  isNominal,
} from '../text/tokens';
import type { FunctionRole, Mention, Sentence, Token } from '../types';
import { countBackReferences, countWeakBackReferences } from './backReferences';
import { INVERTED_SUBJECT_LENGTH } from './findSubject';
import { hasImpliedSubject } from './impliedSubjects';
import { hasExplicitDefinition } from './sentenceEvidence';

/** A demonstrative this close after the verb is still in the main clause. */
const OBJECT_LENGTH = 4;

/** The ways in which a sentence points to the text before it. */
export interface References {
  backReference: number;
  weakBackReference: number;
  earlyDemonstrative: number;
  lateDemonstrative: number;
  /** A pronoun, or an implied subject, before any noun that it could mean. */
  unresolvedPronoun: number;
  laterPronoun: number;
  /** "A neutron is slightly heavier." */
  openComparison: boolean;
}

/**
 * "such as", "those who", "When…, this is called", "…; this is called" and
 * "cells… these cells" point to no earlier sentence.
 */
function isSelfContained(tokens: Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  const sumsUpCondition =
    tokens[0].word.role === 'subordinator' &&
    getToken(tokens, index - 1).word.text === ',' &&
    next.word.role === 'copula';
  const isAfterClause = tokens
    .slice(0, index)
    .some(({ word }) => word.text === ';');
  const repeatsNoun =
    next.tag === 'noun' &&
    tokens.slice(0, index).some(({ word }) => word.lemma === next.word.lemma);
  return (
    sumsUpCondition ||
    isAfterClause ||
    repeatsNoun ||
    (tokens[index].word.role === 'demonstrative' &&
      (next.tag === 'preposition' ||
        next.word.role === 'relative' ||
        next.word.role === 'speaker'))
  );
}

function listRoleIndexes(tokens: Token[], role: FunctionRole): number[] {
  const indexes: number[] = [];
  tokens.forEach(({ word }, index) => {
    if (word.role === role && !isSelfContained(tokens, index)) {
      indexes.push(index);
    }
  });
  return indexes;
}

function countBefore(indexes: number[], limit: number): number {
  return indexes.filter(index => index < limit).length;
}

/** The position from which a pronoun can stand for a noun of its sentence. */
function findPronounLimit(
  tokens: Token[],
  verbIndex: number,
  { grammar, words }: LanguageContext,
): number {
  const [first] = tokens;
  const opensWithSubject =
    isContentToken(first) ||
    (first.tag === 'determiner' &&
      !words.contractedArticles.has(first.word.lower));
  const hasPronounSubject =
    getToken(tokens, verbIndex - 1).word.role === 'anaphor' &&
    getToken(tokens, verbIndex - 2).word.text === ',';
  if (opensWithSubject && !hasPronounSubject) {
    return tokens.findIndex(isNominal);
  }
  return verbIndex + (grammar.capitalizesNouns ? INVERTED_SUBJECT_LENGTH : 0);
}

/** Only the subject precedes the first verb, so its object is named earlier. */
function hasObjectPronoun(
  tokens: Token[],
  verbIndex: number,
  { words }: LanguageContext,
): boolean {
  return (
    words.objectPronouns.has(getToken(tokens, verbIndex - 1).word.lower) &&
    !tokens.slice(0, verbIndex).some(({ word }) => word.role === 'relative')
  );
}

/** After a definite article, the word makes a superlative: "le plus". */
function hasOpenComparison(
  tokens: Token[],
  { words }: LanguageContext,
): boolean {
  return (
    tokens.some(
      ({ word }, index) =>
        words.comparatives.has(word.lower) &&
        getToken(tokens, index - 1).word.role !== 'definiteArticle',
    ) && !tokens.some(({ word }) => words.comparisonLeads.has(word.lower))
  );
}

export function findReferences(
  { tokens }: Sentence,
  mentions: Mention[],
  context: LanguageContext,
): References {
  const verbIndex = findVerbIndex(tokens, context.grammar);
  const demonstratives = listRoleIndexes(tokens, 'demonstrative');
  const earlyDemonstrative = countBefore(
    demonstratives,
    Math.max(verbIndex + OBJECT_LENGTH, tokens.length / 2),
  );
  // In the description that a definition gives, "another" seldom points out.
  const referringTokens = hasExplicitDefinition(mentions)
    ? tokens.slice(0, verbIndex + OBJECT_LENGTH)
    : tokens;
  const pronouns = listRoleIndexes(tokens, 'anaphor');
  const possessives = listRoleIndexes(tokens, 'possessive');
  const pronounLimit = findPronounLimit(tokens, verbIndex, context);
  return {
    backReference: countBackReferences(tokens, context),
    weakBackReference: countWeakBackReferences(
      referringTokens,
      mentions,
      context,
    ),
    earlyDemonstrative,
    lateDemonstrative: demonstratives.length - earlyDemonstrative,
    unresolvedPronoun:
      countBefore([...pronouns, ...possessives], pronounLimit) +
      Number(hasObjectPronoun(tokens, verbIndex, context)) +
      Number(hasImpliedSubject(tokens, mentions, verbIndex, context)),
    laterPronoun: pronouns.length - countBefore(pronouns, pronounLimit),
    openComparison: hasOpenComparison(tokens, context),
  };
}
