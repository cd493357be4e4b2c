import type { Origin, PersonField } from '../categories/people/types';
import type { Category } from '../categories/types';
import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import {
  findFamousPerson,
  findOriginOfPlace,
  type FamousPerson,
} from '../lexicon/findFamousPerson';
import { getToken } from '../text/tokens';
import type { Mention, Person, PersonRole, Term, Token } from '../types';
import { isRoleNoun, ROMAN_NUMERAL } from './findNames';

/** People of any other field are scholars. */
const ROLE_BY_FIELD: Partial<Record<PersonField, PersonRole>> = {
  politics: 'leader',
  exploration: 'leader',
  literature: 'artist',
  visualArt: 'artist',
  music: 'artist',
};
const ROLE_BY_CATEGORY: Partial<Record<Category, PersonRole>> = {
  scholar: 'scholar',
  officeOrTitle: 'leader',
  militaryRole: 'leader',
  religiousRole: 'leader',
  artist: 'artist',
};
/** Where a role noun can stand, relative to the first and last token. */
const ROLE_OFFSETS_BEFORE = [1, 2, 3];
const ROLE_OFFSETS_AFTER = [2, 3, 4];
const MAX_INSPECTED_MENTION_COUNT = 10;
const GENERATION_YEAR_COUNT = 30;
const MAX_GENERATION_COUNT = 10;
const MODERN_YEAR = /^(1\d|20)\d\d$/;
/** The first number of "(354-430)" or of "(427–347 BC)". */
const EARLY_YEAR = /^\d{2,3}(?:[-–]\d{2,3})?$/;
/** In tokens, from a year to its era mark. */
const ERA_MARK_OFFSETS = [1, 3];

/** As the document spells it, and without the second part of "Jean-Paul". */
function getFirstWord({ mentions: [{ sentence, first }] }: Term): string {
  return sentence.tokens[first].word.lower.split('-')[0];
}

export function getLastWord({ words }: Term): string {
  return words[words.length - 1];
}

/** The year in "In 1905 Einstein…" is a determiner, but no article. */
export function hasArticle({ determiner }: Mention): boolean {
  return determiner === 'definite' || determiner === 'indefinite';
}

/** "the chemist Curie", "el físico danés Roemer", "President Lincoln" */
export function findRoleBefore(
  { sentence: { tokens }, first }: Mention,
  context: LanguageContext,
): string | null {
  const offset = ROLE_OFFSETS_BEFORE.find(
    step => getToken(tokens, first - step).tag !== 'adjective',
  );
  const { lemma } = getToken(tokens, first - (offset ?? 1)).word;
  return isRoleNoun(lemma, context) ? lemma : null;
}

/** "Gall, a German physician", "Jung was a psychiatrist" */
function findRoleAfter(
  { sentence: { tokens }, last }: Mention,
  context: LanguageContext,
): string | null {
  const link = getToken(tokens, last + 1).word;
  const lemmas =
    link.text === ',' || link.role === 'copula'
      ? ROLE_OFFSETS_AFTER.map(step => getToken(tokens, last + step).word.lemma)
      : [];
  return lemmas.find(lemma => isRoleNoun(lemma, context)) ?? null;
}

/** The year that the token at `index` states, if any. */
function readYear(
  { sentence: { tokens }, last }: Mention,
  index: number,
  { phrases }: LanguageContext,
): number | null {
  const { text } = tokens[index].word;
  if (MODERN_YEAR.test(text)) {
    return Number(text);
  }
  if (!EARLY_YEAR.test(text)) {
    return null;
  }
  const year = parseInt(text, 10);
  if (
    ERA_MARK_OFFSETS.some(
      offset => phrases.eraMarks.measureFrom(tokens, index + offset) > 0,
    )
  ) {
    return -year;
  }
  const isBirthYear =
    index === last + 2 &&
    tokens[index - 1].word.text === '(' &&
    /[-–]/.test(text + getToken(tokens, index + 1).word.text);
  return isBirthYear ? year : null;
}

/** The year that stands nearest to any mention of the person. */
function findYear(
  mentions: Mention[],
  context: LanguageContext,
): number | null {
  const years = mentions.flatMap(mention =>
    mention.sentence.tokens.flatMap(({ tag }, index) => {
      const year = tag === 'number' ? readYear(mention, index, context) : null;
      return year === null
        ? []
        : [{ year, distance: Math.abs(index - mention.last) }];
    }),
  );
  return findBest(years, ({ distance }) => -distance)?.year ?? null;
}

/** The regions that the places and their adjectives in `tokens` refer to. */
export function listOrigins(
  tokens: Token[],
  { categories }: LanguageContext,
): Origin[] {
  return tokens
    .flatMap(({ word }) => [
      word.lower,
      ...categories.listReferents(word.lower),
    ])
    .flatMap(place => findOriginOfPlace(place) ?? []);
}

/** The regions in "the Greek philosopher Plato", "el físico danés Roemer". */
export function listOriginsBefore(
  { sentence: { tokens }, first }: Mention,
  context: LanguageContext,
): Origin[] {
  return listOrigins(
    ROLE_OFFSETS_BEFORE.map(offset => getToken(tokens, first - offset)),
    context,
  );
}

function findOrigin(
  mentions: Mention[],
  context: LanguageContext,
): Origin | null {
  const [origin = null] = mentions
    .filter(mention => findRoleBefore(mention, context))
    .flatMap(mention => listOriginsBefore(mention, context));
  return origin;
}

/** From 0 for contemporaries or an undated person to 1 for centuries apart. */
export function measurePeriodGap(left: Person, right: Person): number {
  if (left.year === null || right.year === null) {
    return 0;
  }
  const generationCount = Math.min(
    Math.abs(left.year - right.year) / GENERATION_YEAR_COUNT,
    MAX_GENERATION_COUNT,
  );
  return Math.log1p(generationCount) / Math.log1p(MAX_GENERATION_COUNT);
}

/** The entry of `FAMOUS_PEOPLE` for the name as the document spells it. */
export function findListedPerson({ mentions }: Term): FamousPerson | null {
  return findFamousPerson(
    mentions[0].text.toLowerCase().replace(/ d['’]/, ' '),
  );
}

/** "Charles V" */
export function hasRegnalNumber({ sentence, last }: Mention): boolean {
  return ROMAN_NUMERAL.test(sentence.tokens[last].word.text);
}

/** The document's own one-word form, or else the surname if it can stand alone. */
function findShortName(
  mentions: Mention[],
  { categories, words }: LanguageContext,
): string {
  const oneWordMention = mentions.find(({ first, last }) => first === last);
  if (oneWordMention) {
    return oneWordMention.text;
  }
  const [{ sentence, last, text }] = mentions;
  const surname = sentence.tokens[last].word;
  const previous = sentence.tokens[last - 1].word;
  const needsGivenName =
    ROMAN_NUMERAL.test(surname.text) ||
    words.abbreviations.has(surname.lower) ||
    words.nameParticles.has(previous.lower) ||
    previous.role !== null ||
    categories.isGivenName(surname.lower);
  return needsGivenName ? text : surname.text;
}

/** Finds the occupation and the period that make two people comparable. */
export function describePerson(term: Term, context: LanguageContext): void {
  const { categories } = context;
  const mentions = term.mentions.slice(0, MAX_INSPECTED_MENTION_COUNT);
  const roleNouns = [
    ...mentions.flatMap(
      mention =>
        findRoleBefore(mention, context) ??
        findRoleAfter(mention, context) ??
        [],
    ),
    ...[...term.genera].filter(genus => isRoleNoun(genus, context)),
  ];
  const statedRole = mentions.some(hasRegnalNumber)
    ? 'leader'
    : roleNouns
        .flatMap(noun => categories.nouns.get(noun) ?? [])
        .map(category => ROLE_BY_CATEGORY[category])
        .find(role => role !== undefined);
  const famous = findListedPerson(term);
  const famousRole = famous && (ROLE_BY_FIELD[famous.field] ?? 'scholar');
  term.genera = new Set(roleNouns);
  term.gender = categories.getGivenNameGender(getFirstWord(term));
  term.isWellKnown = famous !== null || categories.names.has(term.key);
  term.person = {
    shortName: findShortName(mentions, context),
    role: famousRole ?? statedRole ?? null,
    origin: famous?.origin ?? findOrigin(mentions, context),
    field: famous?.field ?? null,
    year: famous?.year ?? findYear(mentions, context),
  };
}
