import {
  BROAD_GROUP_BY_CATEGORY,
  type Category,
  type PersonField,
} from '../categories/types';
import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import { findFamousPerson } from '../lexicon/findFamousPerson';
import { getToken, hasTag, isPossessiveMark } from '../text/tokens';
import type { Mention, PersonRole, Term } from '../types';
import { ROMAN_NUMERAL } from './findNames';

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
const MODERN_YEAR = /^(1\d|20)\d\d$/;
/** The first number of "(354-430)" or of "(427–347 BC)". */
const EARLY_YEAR = /^\d{2,3}(?:[-–]\d{2,3})?$/;
/** In tokens, from a year to its era mark. */
const ERA_MARK_OFFSETS = [1, 3];

export function getLastWord({ words }: Term): string {
  return words[words.length - 1];
}

function isRoleNoun(lemma: string, { categories }: LanguageContext): boolean {
  return (
    categories.personTitles.has(lemma) ||
    (categories.nouns.get(lemma) ?? []).some(
      category => BROAD_GROUP_BY_CATEGORY[category] === 'role',
    )
  );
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

/** Whether a name acts like a person, and not like a place or a product. */
export function actsAsPerson(
  { sentence: { tokens }, first, last, determiner, isListed }: Mention,
  { words }: LanguageContext,
): boolean {
  const previous = getToken(tokens, first - 1);
  const next = getToken(tokens, last + 1);
  const isAgent =
    hasTag(next, 'verb', 'participle', 'adverb') ||
    isPossessiveMark(next) ||
    previous.tag === 'verb' ||
    words.agentLeads.has(previous.word.lower) ||
    words.nameParticles.has(previous.word.lower);
  return (
    determiner === 'none' && previous.tag !== 'noun' && (isAgent || isListed)
  );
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

/** "the Greek philosopher Plato", "el físico danés Roemer" */
function findOrigin(
  mentions: Mention[],
  { categories }: LanguageContext,
): string | null {
  const origin = mentions
    .flatMap(({ sentence: { tokens }, first }) =>
      ROLE_OFFSETS_BEFORE.map(offset => getToken(tokens, first - offset).word),
    )
    .flatMap(({ lower }) => categories.listReferents(lower))
    .find(referent => categories.names.has(referent));
  return origin ?? null;
}

/** "Charles V" */
function hasRegnalNumber({ sentence, last }: Mention): boolean {
  return ROMAN_NUMERAL.test(sentence.tokens[last].word.text);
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
  const famous = findFamousPerson(getLastWord(term));
  const surnameRole = famous
    ? ROLE_BY_FIELD[famous.field] ?? 'scholar'
    : categories.findPersonRole(getLastWord(term));
  const guessedRole = statedRole ? null : surnameRole;
  term.genera = new Set(roleNouns);
  term.gender = categories.getGivenNameGender(term.words[0]);
  term.person = {
    role: statedRole ?? guessedRole,
    isRoleGuessed: guessedRole !== null,
    origin: findOrigin(mentions, context),
    field: famous?.field ?? null,
    year: famous?.year ?? findYear(mentions, context),
  };
}

/** Drops "Plancks", which would otherwise count as a name beside "Planck". */
export function dropGenitiveNames(
  terms: Term[],
  { categories }: LanguageContext,
): Term[] {
  const lastWords = new Set(terms.filter(term => term.isName).map(getLastWord));
  return terms.filter(term => {
    const word = getLastWord(term);
    const base = word.slice(0, -1);
    const isKnown = (name: string): boolean =>
      categories.names.has(name) || categories.findWellKnownName(name) !== null;
    return !(
      term.isName &&
      word.endsWith('s') &&
      !isKnown(word) &&
      (lastWords.has(base) || isKnown(base))
    );
  });
}

/** "Murray Rothbard" is a person when the text goes on with "Rothbard" alone. */
function isUnlistedPerson(term: Term, nameKeys: Set<string>): boolean {
  const [{ sentence, last }] = term.mentions;
  return (
    term.isName &&
    term.categories.length === 0 &&
    term.words.length === 2 &&
    nameKeys.has(getLastWord(term)) &&
    /^[A-Z][^A-Z\d]+$/.test(sentence.tokens[last].word.text) &&
    !sentence.tokens[last].word.isInDictionary &&
    term.mentions.every(({ determiner }) => determiner === 'none')
  );
}

/** Also a surname that the dictionary has as a noun, if it is always capitalised. */
function canBeSurname({ isName, mentions }: Term): boolean {
  return (
    isName ||
    mentions.every(
      ({ head, determiner }) => head.isCapitalized && determiner === 'none',
    )
  );
}

/** Folds "Darwin" into the most mentioned person with that surname. */
export function mergeSurnames(terms: Term[]): Term[] {
  const nameKeys = new Set(
    terms.filter(term => term.isName).map(term => term.key),
  );
  const personsBySurname = new Map<string, Term>();
  for (const term of terms) {
    if (isUnlistedPerson(term, nameKeys)) {
      term.categories = ['person'];
      term.groups = ['person'];
      term.categoryConfidence = 1;
    }
    const surname = getLastWord(term);
    const namesake = personsBySurname.get(surname);
    if (
      term.categories[0] === 'person' &&
      surname !== term.key &&
      !/^[ivx]+$/.test(surname) &&
      term.mentions.length > (namesake?.mentions.length ?? 0)
    ) {
      personsBySurname.set(surname, term);
    }
  }
  return terms.filter(term => {
    const namesake = personsBySurname.get(term.key);
    const person = namesake && canBeSurname(term) ? namesake : null;
    if (person) {
      term.mentions.forEach(mention => {
        mention.term = person;
        person.mentions.push(mention);
      });
      term.coordinatedTerms.forEach(other =>
        person.coordinatedTerms.add(other),
      );
    }
    return !person;
  });
}
