import type { LanguageContext } from '../languageContext';
import { getToken } from '../text/tokens';
import type { Term } from '../types';
import { ROMAN_NUMERAL } from './findNames';
import { findListedPerson, getLastWord, hasArticle } from './persons';

/** Drops "Plancks", which would otherwise count as a name beside "Planck". */
export function dropGenitiveNames(
  terms: Term[],
  { categories }: LanguageContext,
): Term[] {
  const lastWords = new Set(terms.filter(term => term.isName).map(getLastWord));
  const isKnown = (name: string): boolean =>
    categories.findNameCategory(name) !== null;
  const isGenitive = (word: string): boolean => {
    const base = word.slice(0, -1);
    return (
      word.endsWith('s') &&
      !isKnown(word) &&
      (lastWords.has(base) || isKnown(base))
    );
  };
  return terms.filter(term => !term.isName || !isGenitive(getLastWord(term)));
}

/** "Murray Rothbard" is a person when the text goes on with "Rothbard" alone. */
function isUnlistedPerson(term: Term, namesByKey: Map<string, Term>): boolean {
  const [{ sentence, first, last, text }] = term.mentions;
  const surnameTerm = namesByKey.get(getLastWord(term));
  return (
    term.categories.length === 0 &&
    surnameTerm !== undefined &&
    canBeSurname(surnameTerm) &&
    /^[A-Z][^A-Z\d ]+ [A-Z][^A-Z\d ]+$/.test(text) &&
    sentence.tokens[first].word.commonness === 0 &&
    !sentence.tokens[last].word.isInDictionary &&
    !term.mentions.some(hasArticle)
  );
}

/** A name of no other category, or a noun that is always bare and capitalised. */
function canBeSurname({ isName, groups, mentions }: Term): boolean {
  return isName
    ? groups.length === 0 || groups[0] === 'person'
    : mentions.every(
        ({ head, determiner }) => head.isCapitalized && determiner === 'none',
      );
}

/** Whether `term`, the last word of `person`, names that person. */
function isSurnameOf(term: Term, person: Term): boolean {
  const isListedPlace = term.groups[0] === 'place';
  // "Washington" after "George Washington", but not "Italy" after "Umberto of Italy".
  return isListedPlace
    ? person.words.length === 2 && findListedPerson(person) !== null
    : term.isName || canBeSurname(term);
}

/** False for "Henry VIII" and "Alexander the Great". */
function endsWithSurname({ mentions: [{ sentence, last }] }: Term): boolean {
  const previous = getToken(sentence.tokens, last - 1).word;
  return (
    !ROMAN_NUMERAL.test(sentence.tokens[last].word.text) &&
    (previous.role !== 'definiteArticle' || previous.isCapitalized)
  );
}

/** Folds "Darwin" into the most mentioned person with that surname. */
export function mergeSurnames(terms: Term[]): Term[] {
  const namesByKey = new Map(
    terms.filter(term => term.isName).map(term => [term.key, term]),
  );
  const personsBySurname = new Map<string, Term>();
  for (const term of terms) {
    if (term.isName && isUnlistedPerson(term, namesByKey)) {
      term.categories = ['person'];
      term.groups = ['person'];
      term.categoryConfidence = 1;
    }
    if (term.categories[0] !== 'person') {
      continue;
    }
    const surname = getLastWord(term);
    const namesake = personsBySurname.get(surname);
    if (
      surname !== term.key &&
      endsWithSurname(term) &&
      term.mentions.length > (namesake?.mentions.length ?? 0)
    ) {
      personsBySurname.set(surname, term);
    }
  }
  return terms.filter(term => {
    const namesake = personsBySurname.get(term.key);
    const person = namesake && isSurnameOf(term, namesake) ? namesake : null;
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
