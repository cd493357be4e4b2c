import type { LanguageContext } from '../languageContext';
import {
  getToken,
  isContentToken,
  isFiniteVerb,
  isNominal,
} from '../text/tokens';
import type { FunctionRole, Mention, Sentence, Token } from '../types';
import { countBackReferences, countWeakBackReferences } from './backReferences';
import { hasImpliedSubject } from './impliedSubjects';
import { hasExplicitDefinition } from './sentenceEvidence';
import { hasContextNoun, isVagueNoun } from './vagueNouns';

/** In a verb-second language, the subject can stand this far after the verb. */
const INVERTED_SUBJECT_LENGTH = 3;
/** A demonstrative this close after the verb is still in the main clause. */
const OBJECT_LENGTH = 4;

/** The ways in which a sentence points to the text before it. */
export interface References {
  backReference: number;
  weakBackReference: number;
  /** Inside the description that a definition gives, it seldom points out. */
  weakReferenceInDescription: boolean;
  earlyDemonstrative: number;
  lateDemonstrative: number;
  /** A pronoun before any noun that it could stand for. */
  unresolvedPronoun: number;
  laterPronoun: number;
  disagreeingPronoun: boolean;
  /** "The city fell…" */
  vagueSubject: boolean;
  /** "The event…", "Der Vorgang…" */
  genericSubject: boolean;
  /** "…fled the country" */
  contextNoun: boolean;
  /** "…a similar molecule" */
  openComparison: boolean;
  /** "La Somalie l'a ratifiée." */
  objectPronoun: boolean;
  /** Spanish leaves out a subject that an earlier sentence names. */
  impliedSubject: boolean;
}

/**
 * "such as", "those who", "When…, this is called" and "cells… these cells"
 * point to no earlier sentence.
 */
function isSelfContained(tokens: Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  const sumsUpCondition =
    tokens[0].word.role === 'subordinator' &&
    getToken(tokens, index - 1).word.text === ',' &&
    next.word.role === 'copula';
  const repeatsNoun =
    next.tag === 'noun' &&
    tokens.slice(0, index).some(({ word }) => word.lemma === next.word.lemma);
  return (
    sumsUpCondition ||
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

function hasOpenComparison(
  tokens: Token[],
  { words }: LanguageContext,
): boolean {
  return tokens.some(({ word }, index) => {
    const namesOtherSide = getToken(tokens, index + 1).tag === 'preposition';
    const isInIndefinitePhrase = [index - 1, index - 2].some(
      position => getToken(tokens, position).word.role === 'indefiniteArticle',
    );
    return (
      words.comparatives.has(word.lower) &&
      isInIndefinitePhrase &&
      !namesOtherSide
    );
  });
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

/** "Les calculs montrent que sa…": no earlier noun has the pronoun's number. */
function hasDisagreeingPronoun(
  tokens: Token[],
  { words }: LanguageContext,
): boolean {
  return tokens.some(({ word }, index) => {
    const isPlural = words.pluralReferences.has(word.lower);
    if (!isPlural && !words.singularReferences.has(word.lower)) {
      return false;
    }
    const excludedInflection = isPlural ? 'singular' : 'plural';
    return !tokens
      .slice(0, index)
      .some(
        token =>
          token.tag === 'name' ||
          (token.tag === 'noun' &&
            token.word.inflection !== excludedInflection) ||
          (isPlural && token.word.role === 'coordinator'),
      );
  });
}

export function findReferences(
  { tokens }: Sentence,
  mentions: Mention[],
  context: LanguageContext,
): References {
  const foundIndex = tokens.findIndex(token =>
    isFiniteVerb(token, context.grammar),
  );
  const verbIndex = foundIndex < 0 ? tokens.length : foundIndex;
  const leadingMentions = mentions.filter(({ last }) => last < verbIndex);
  const vagueSubject = leadingMentions.find(
    mention =>
      getToken(tokens, mention.phrase.first - 2).tag === 'punctuation' &&
      isVagueNoun(mention, context),
  );
  const demonstratives = listRoleIndexes(tokens, 'demonstrative');
  const earlyDemonstrative = countBefore(
    demonstratives,
    Math.max(verbIndex + OBJECT_LENGTH, tokens.length / 2),
  );
  const weakCount = countWeakBackReferences(tokens, mentions, context);
  const openingWeakCount = hasExplicitDefinition(mentions)
    ? countWeakBackReferences(
        tokens.slice(0, verbIndex + OBJECT_LENGTH),
        mentions,
        context,
      )
    : weakCount;
  const pronouns = listRoleIndexes(tokens, 'anaphor');
  const pronounLimit = findPronounLimit(tokens, verbIndex, context);
  return {
    backReference: countBackReferences(tokens, context),
    weakBackReference: openingWeakCount,
    weakReferenceInDescription: weakCount > openingWeakCount,
    earlyDemonstrative,
    lateDemonstrative: demonstratives.length - earlyDemonstrative,
    unresolvedPronoun: countBefore(
      [...pronouns, ...listRoleIndexes(tokens, 'possessive')],
      pronounLimit,
    ),
    laterPronoun: pronouns.length - countBefore(pronouns, pronounLimit),
    disagreeingPronoun: hasDisagreeingPronoun(tokens, context),
    vagueSubject: vagueSubject !== undefined,
    genericSubject:
      vagueSubject !== undefined &&
      context.categories.genericNouns.has(vagueSubject.term.key),
    contextNoun: hasContextNoun(mentions, context),
    openComparison: hasOpenComparison(tokens, context),
    objectPronoun: hasObjectPronoun(tokens, verbIndex, context),
    impliedSubject: hasImpliedSubject(tokens, mentions, verbIndex, context),
  };
}
