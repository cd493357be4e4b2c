import { BROAD_GROUP_BY_CATEGORY, type Category } from '../categories/types';
import type { LanguageContext } from '../languageContext';
import { getToken, hasTag, isPossessiveMark } from '../text/tokens';
import type { Mention, PersonRole, Term } from '../types';

const ROLE_BY_CATEGORY: Partial<Record<Category, PersonRole>> = {
  scholar: 'scholar',
  officeOrTitle: 'leader',
  militaryRole: 'leader',
  artist: 'artist',
};
/** Where a role noun can stand, relative to the first and last token. */
const ROLE_OFFSETS_BEFORE = [1, 2, 3];
const ROLE_OFFSETS_AFTER = [2, 3, 4];
const MAX_INSPECTED_MENTION_COUNT = 10;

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

/** Finds the occupation and the period that make two people comparable. */
export function describePerson(term: Term, context: LanguageContext): void {
  const { categories } = context;
  const mentions = term.mentions.slice(0, MAX_INSPECTED_MENTION_COUNT);
  const roleNouns = mentions.flatMap(
    mention =>
      findRoleBefore(mention, context) ?? findRoleAfter(mention, context) ?? [],
  );
  const [role] = roleNouns
    .flatMap(noun => categories.nouns.get(noun) ?? [])
    .flatMap(category => ROLE_BY_CATEGORY[category] ?? []);
  const year = mentions
    .flatMap(({ sentence }) => sentence.tokens)
    .find(({ word }) => /^(1\d|20)\d\d$/.test(word.text));
  roleNouns.forEach(noun => term.genera.add(noun));
  term.gender = categories.getGivenNameGender(term.words[0]);
  term.person = {
    role: role ?? categories.findPersonRole(getLastWord(term)),
    year: year ? Number(year.word.text) : null,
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

/** Folds "Darwin" into "Charles Darwin" when one person has that surname. */
export function mergeSurnames(terms: Term[]): Term[] {
  const personsBySurname = new Map<string, Term | null>();
  for (const term of terms) {
    const surname = getLastWord(term);
    if (
      term.categories[0] === 'person' &&
      surname !== term.key &&
      !/^[ivx]+$/.test(surname)
    ) {
      personsBySurname.set(
        surname,
        personsBySurname.has(surname) ? null : term,
      );
    }
  }
  return terms.filter(term => {
    const person = term.isName ? personsBySurname.get(term.key) : null;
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
