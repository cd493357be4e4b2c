import { BROAD_GROUP_BY_CATEGORY } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import { findFamousPerson } from '../lexicon/findFamousPerson';
import { getToken, isNominal } from '../text/tokens';
import type { Token, TokenRange } from '../types';

export const ROMAN_NUMERAL = /^[IVX]+$|^Ier$/;

/** This title is as often a part of the name of a place. */
const SAINT = /^(sainte?|san|santa|sankt|st)$/;

export function isRoleNoun(
  lemma: string,
  { categories }: LanguageContext,
): boolean {
  return (
    categories.personTitles.has(lemma) ||
    (categories.nouns.get(lemma) ?? []).some(
      category => BROAD_GROUP_BY_CATEGORY[category] === 'role',
    )
  );
}

function isInitial(tokens: Token[], index: number): boolean {
  return (
    /^[A-Z]$/.test(getToken(tokens, index).word.text) &&
    getToken(tokens, index + 1).word.text === '.'
  );
}

/**
 * Where every noun is capitalised, a name is a word that no dictionary knows
 * and no article precedes, or a listed one.
 */
export function markNamesAmongNouns(
  tokens: Token[],
  { categories, words }: LanguageContext,
): void {
  tokens.forEach((token, index) => {
    if (token.tag !== 'noun') {
      return;
    }
    const { lower, lemma, classes, isInDictionary } = token.word;
    const previous = getToken(tokens, index - 1);
    const next = getToken(tokens, index + 1);
    const nameAfter = words.nameParticles.has(next.word.lower)
      ? getToken(tokens, index + 2)
      : next;
    const nameBefore = words.nameParticles.has(previous.word.lower)
      ? getToken(tokens, index - 2)
      : previous;
    const followsGivenName =
      nameBefore.tag === 'name' &&
      categories.isGivenName(nameBefore.word.lower);
    const isKnownNoun = categories.nouns.has(lemma);
    const isBare =
      previous.tag !== 'determiner' && previous.tag !== 'adjective';
    const startsFullName =
      (next.tag === 'noun' || isInitial(tokens, index + 1)) &&
      (categories.isGivenName(lower) ||
        (!isInDictionary &&
          (categories.getGivenNameGender(lower) !== null ||
            (isBare && isInitial(tokens, index + 1)))));
    const precedesFamousSurname =
      isBare &&
      (categories.isGivenName(lower) || !isInDictionary) &&
      findFamousPerson(nameAfter.word.lower) !== null &&
      !lower.endsWith('s');
    const isListedName =
      categories.names.has(lower) ||
      categories.names.has(lower.replace(/s$/, '')) ||
      (!isInDictionary && categories.findWellKnownName(lower) !== null);
    const followsNoun =
      !isInDictionary &&
      (previous.tag === 'name' ||
        categories.personTitles.has(previous.word.lemma) ||
        isInitial(tokens, index - 2));
    const followsInitial =
      isInitial(tokens, index - 2) &&
      getToken(tokens, index - 3).tag === 'name';
    if (
      followsGivenName ||
      followsInitial ||
      startsFullName ||
      precedesFamousSurname ||
      (!isKnownNoun &&
        (isListedName ||
          followsNoun ||
          (classes === '' && isBare && isNominal(previous))))
    ) {
      token.tag = 'name';
    }
  });
}

/**
 * Whether the letter that ends `range` belongs to no name after it: the ordinal
 * in "Karl V. Luther", or the end of an abbreviation in "d. C. España".
 */
function isFalseInitial(
  tokens: Token[],
  { first, last }: TokenRange,
  { categories, grammar }: LanguageContext,
): boolean {
  if (first < last) {
    return (
      grammar.hasOrdinalStops && ROMAN_NUMERAL.test(tokens[last].word.text)
    );
  }
  const { lower, commonness } = getToken(tokens, last + 2).word;
  const category = categories.findNameCategory(lower);
  return (
    !isInitial(tokens, last + 2) &&
    !categories.isGivenName(lower) &&
    (category ? category !== 'person' : commonness > 0)
  );
}

/** "Alexander the Great", "Charles le Téméraire" */
function hasEpithet(
  tokens: Token[],
  { first, last }: TokenRange,
  { categories, grammar }: LanguageContext,
): boolean {
  const article = getToken(tokens, last + 1).word;
  const epithet = getToken(tokens, last + 2).word;
  return (
    first === last &&
    !grammar.capitalizesNouns &&
    categories.isGivenName(tokens[first].word.lower) &&
    article.role === 'definiteArticle' &&
    epithet.classes.includes('a') &&
    epithet.isInDictionary
  );
}

/** The number of tokens that join a name to a further name after `last`. */
function measureLink(
  tokens: Token[],
  range: TokenRange,
  context: LanguageContext,
): number {
  const { categories, words } = context;
  const { word } = tokens[range.last];
  const link = getToken(tokens, range.last + 1).word;
  if (isInitial(tokens, range.last)) {
    return isFalseInitial(tokens, range, context) ? 0 : 1;
  }
  if (SAINT.test(word.lower) && link.text === '.' && range.first < range.last) {
    return 1;
  }
  const afterLink = getToken(tokens, range.last + 2).word;
  if (hasEpithet(tokens, range, context)) {
    return 1;
  }
  const isPerson =
    categories.isGivenName(word.lower) ||
    (categories.getGivenNameGender(word.lower) !== null &&
      findFamousPerson(afterLink.lower) !== null) ||
    isInitial(tokens, range.last - 2);
  const isCommonNoun =
    categories.nameHeads.has(word.lemma) ||
    (word.isInDictionary &&
      !categories.names.has(word.lower) &&
      !categories.personTitles.has(word.lower) &&
      !categories.isGivenName(tokens[range.first].word.lower));
  const isLink =
    words.termLinks.has(link.lower) && words.complementLeads.has(link.lower)
      ? isPerson || isCommonNoun
      : words.nameParticles.has(link.lower) &&
        (isPerson || !context.grammar.capitalizesNouns);
  if (!isLink) {
    return 0;
  }
  const hasArticle =
    afterLink.role === 'definiteArticle' ||
    words.nameParticles.has(afterLink.lower);
  return hasArticle ? 2 : 1;
}

function isNamePart({ tag, word }: Token): boolean {
  return (
    tag === 'name' ||
    (word.isCapitalized && (tag === 'number' || ROMAN_NUMERAL.test(word.text)))
  );
}

/**
 * Whether the token at `next` starts another name instead of extending `range`:
 * "En Milán Mozart escribió", "dass Platon Dion traf", "Darwins Vetter".
 */
function startsSecondName(
  tokens: Token[],
  { last }: TokenRange,
  next: number,
  { categories, grammar }: LanguageContext,
): boolean {
  const { lower } = tokens[last].word;
  const nextWord = tokens[next].word;
  if (
    next > last + 1 ||
    categories.isGivenName(lower) ||
    categories.getGivenNameGender(lower) !== null ||
    ROMAN_NUMERAL.test(nextWord.text)
  ) {
    return false;
  }
  const person =
    findFamousPerson(lower) ?? findFamousPerson(lower.replace(/s$/, ''));
  const nextPerson = findFamousPerson(nextWord.lower);
  const [category] = categories.names.get(lower) ?? [];
  if (BROAD_GROUP_BY_CATEGORY[category] === 'place' && !person) {
    return nextPerson !== null || categories.isGivenName(nextWord.lower);
  }
  return grammar.capitalizesNouns && person !== null && person !== nextPerson;
}

/**
 * The name that starts at `first`, if any. It may start with a lowercase noun
 * such as "traité" in "traité de Paris".
 */
export function matchName(
  tokens: Token[],
  first: number,
  context: LanguageContext,
): TokenRange | null {
  const { categories, grammar } = context;
  const { tag, word } = tokens[first];
  const hasCommonHead =
    tag === 'noun' &&
    grammar.modifierPosition === 'after' &&
    categories.nameHeads.has(word.lemma) &&
    word.inflection !== 'plural';
  if (tag !== 'name' && !hasCommonHead) {
    return null;
  }
  const range = { first, last: first };
  for (;;) {
    const next = range.last + 1 + measureLink(tokens, range, context);
    if (
      !isNamePart(getToken(tokens, next)) ||
      startsSecondName(tokens, range, next, context)
    ) {
      break;
    }
    range.last = next;
  }
  if (hasCommonHead) {
    return range.last > first ? range : null;
  }
  // "Union européenne"
  const takesAdjective =
    grammar.modifierPosition === 'after' &&
    tokens[range.last].word.isInDictionary &&
    !categories.isGivenName(word.lower) &&
    getToken(tokens, range.last + 1).tag === 'adjective' &&
    getToken(tokens, range.last + 1).word.classes === 'a';
  return takesAdjective ? { first, last: range.last + 1 } : range;
}

/** Leaves out "President" from "President Lincoln". */
export function removeTitles(
  tokens: Token[],
  name: TokenRange,
  context: LanguageContext,
): TokenRange {
  const { categories } = context;
  if (categories.nameHeads.has(tokens[name.last].word.lemma)) {
    return name;
  }
  let { first } = name;
  for (let index = name.first; index < name.last; index += 1) {
    const { text, lower, lemma, isInDictionary } = tokens[index].word;
    const nextIndex =
      tokens[index + 1].word.text === '.' ? index + 2 : index + 1;
    const next = getToken(tokens, nextIndex);
    const isTitle =
      !SAINT.test(lower) &&
      (categories.personTitles.has(lower.split('-')[0]) ||
        (index === name.first && isRoleNoun(lemma, context)));
    // "the Greek Aristotle", "Virginia-born Cyrus McCormick"
    const describesPerson =
      (isInDictionary || /-[a-z]+$/.test(text)) &&
      !categories.isGivenName(lower) &&
      (categories.isGivenName(next.word.lower) ||
        (index === name.first &&
          tokens[index].word.classes[0] === 'a' &&
          categories.names.get(next.word.lower)?.[0] === 'person'));
    if (
      next.tag === 'name' &&
      (isTitle ||
        (describesPerson && tokens[index].tag === 'name' && lower.length > 1))
    ) {
      first = nextIndex;
    }
  }
  return { first, last: name.last };
}
