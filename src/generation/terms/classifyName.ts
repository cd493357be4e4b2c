import { BROAD_GROUP_BY_CATEGORY, type Category } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import { getToken, hasTag, isPossessiveMark } from '../text/tokens';
import type { Mention, Term, Word } from '../types';
import { findListedPerson, findRoleBefore, hasArticle } from './persons';
import { ROMAN_NUMERAL } from './findNames';

/** A shorter head noun is a surname too: "Max Bill", "Hans Berg". */
const MIN_UNAMBIGUOUS_HEAD_LENGTH = 6;
const MAX_NAME_WORD_COUNT = 3;
const MAX_INSPECTED_MENTION_COUNT = 10;
const ACRONYM = /^[A-Z][A-Z.]+$|\d/;
/** "Vinton G. Cerf" */
const NAME_WITH_MIDDLE_INITIAL = /^[^ .]+ [A-Z]\. [^ .]+$/;

function listWords({ sentence, first, last }: Mention): Word[] {
  return sentence.tokens.slice(first, last + 1).map(({ word }) => word);
}

/** Whether a name acts like a person, and not like a place or a product. */
function actsAsPerson(mention: Mention, { words }: LanguageContext): boolean {
  const {
    sentence: { tokens },
    first,
    last,
  } = mention;
  const previous = getToken(tokens, first - 1);
  const next = getToken(tokens, last + 1);
  const isAgent =
    (hasTag(next, 'verb', 'participle', 'adverb') &&
      previous.tag !== 'preposition') ||
    isPossessiveMark(next) ||
    previous.tag === 'verb' ||
    words.agentLeads.has(previous.word.lower);
  return !hasArticle(mention) && previous.tag !== 'noun' && isAgent;
}

/** "Treaty of Ghent", "Howard University" */
function classifyByHead(
  [mention]: Mention[],
  isFullName: boolean,
  { categories }: LanguageContext,
): Category[] | undefined {
  const { head, first, last, sentence } = mention;
  const firstWord = sentence.tokens[first].word;
  const byHead = categories.nameHeads.get(head.lemma);
  if (isFullName) {
    const isUnambiguous =
      head !== firstWord && head.lemma.length >= MIN_UNAMBIGUOUS_HEAD_LENGTH;
    return isUnambiguous ? byHead : undefined;
  }
  return first < last
    ? byHead ?? categories.nameHeads.get(firstWord.lemma)
    : undefined;
}

/** "la sonde Stardust", "die Stadt Dessau" */
function classifyByNounBefore(
  mentions: Mention[],
  { categories }: LanguageContext,
): Category[] | undefined {
  return mentions
    .map(({ sentence, first }) => getToken(sentence.tokens, first - 1))
    .filter(({ tag }) => tag === 'noun')
    .map(({ word }) => categories.nameHeads.get(word.lemma))
    .find(found => found && BROAD_GROUP_BY_CATEGORY[found[0]] !== 'document');
}

function startsWithGivenName(
  mention: Mention,
  { categories }: LanguageContext,
): boolean {
  const [{ text, lower, isInDictionary }, ...otherWords] = listWords(mention);
  return (
    otherWords.length > 0 &&
    (categories.isGivenName(lower) ||
      (/^[A-Z]$/.test(text) &&
        otherWords[otherWords.length - 1].text.length > 1) ||
      NAME_WITH_MIDDLE_INITIAL.test(mention.text) ||
      (!isInDictionary && categories.getGivenNameGender(lower) !== null))
  );
}

/** "NATO", "Mr", "Ier", or an everyday word on its own. */
function isImpossiblePerson(
  mention: Mention,
  { categories, words }: LanguageContext,
): boolean {
  const { head, first, last } = mention;
  const isFragment =
    (head.isInDictionary && head.commonness > 0) ||
    categories.personTitles.has(head.lower) ||
    words.abbreviations.has(head.lower) ||
    ROMAN_NUMERAL.test(head.text);
  return (
    (first === last && isFragment) ||
    listWords(mention).some(
      ({ text }) => ACRONYM.test(text) && !ROMAN_NUMERAL.test(text),
    )
  );
}

/** Not a dictionary word, and in no table unless as a person. */
function canBePersonalName(
  { lower, isInDictionary, isCapitalized }: Word,
  { categories }: LanguageContext,
): boolean {
  const category = categories.findNameCategory(lower);
  return isCapitalized && (category ? category === 'person' : !isInDictionary);
}

/** "Luthers Textfassung" */
function startsWithGenitive(
  { text }: Mention,
  { grammar }: LanguageContext,
): boolean {
  return grammar.capitalizesNouns && /^[^ ]+s /.test(text);
}

/** The categories of a name that the language's tables do not list. */
export function classifyName(
  term: Term,
  context: LanguageContext,
): Category[] | undefined {
  const mentions = term.mentions.slice(0, MAX_INSPECTED_MENTION_COUNT);
  const [mention] = mentions;
  const isBare = !mentions.every(hasArticle);
  const isFullName = isBare && startsWithGivenName(mention, context);
  const byHead = classifyByHead(mentions, isFullName, context);
  if (byHead || isImpossiblePerson(mention, context)) {
    return byHead;
  }
  const byNounBefore = classifyByNounBefore(mentions, context);
  const words = listWords(mention);
  const isOneWord = words.length === 1;
  if (byNounBefore && isOneWord) {
    return byNounBefore;
  }
  const lastWord = mention.sentence.tokens[mention.last].word;
  const wellKnown = context.categories.findWellKnownName(lastWord.lower);
  const isFamous =
    findListedPerson(term) !== null && canBePersonalName(words[0], context);
  const isLikelyPerson = isOneWord
    ? wellKnown === 'person'
    : words.length <= MAX_NAME_WORD_COUNT &&
      !startsWithGenitive(mention, context) &&
      words.every(word => canBePersonalName(word, context));
  const isPerson =
    isFullName ||
    (isFamous && isBare) ||
    mentions.some(
      item =>
        findRoleBefore(item, context) ||
        (isLikelyPerson && actsAsPerson(item, context)),
    );
  if (isPerson) {
    return ['person'];
  }
  return wellKnown && wellKnown !== 'person' && isOneWord
    ? [wellKnown]
    : undefined;
}
