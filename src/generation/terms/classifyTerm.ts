import { BROAD_GROUP_BY_CATEGORY, type Category } from '../categories/types';
import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Gender } from '../lexicon/wordEntry';
import { getToken } from '../text/tokens';
import type { Mention, Term } from '../types';

const GENDERS: Gender[] = ['m', 'f', 'n'];

/** "the chemist Curie", "President Lincoln" */
export function findRoleNoun(
  { sentence, first }: Mention,
  { categories }: LanguageContext,
): string | null {
  const { tokens } = sentence;
  const skipsAdjective = getToken(tokens, first - 1).tag === 'adjective';
  const { lemma } = getToken(tokens, first - (skipsAdjective ? 2 : 1)).word;
  const isRole =
    categories.personTitles.has(lemma) ||
    (categories.nouns.get(lemma) ?? []).some(
      category => BROAD_GROUP_BY_CATEGORY[category] === 'role',
    );
  return isRole ? lemma : null;
}

function classifyName(
  term: Term,
  context: LanguageContext,
): Category[] | undefined {
  const { categories } = context;
  const [{ sentence, first, last, head }] = term.mentions;
  const firstWord = sentence.tokens[first].word;
  const isBare = term.mentions.some(({ determiner }) => determiner === 'none');
  const hasGivenName =
    categories.isGivenName(firstWord.lower) ||
    /^[A-Z]$/.test(firstWord.text) ||
    (!firstWord.isInDictionary &&
      categories.getGivenNameGender(firstWord.lower) !== null);
  const byHead =
    first < last
      ? categories.nameHeads.get(head.lemma) ??
        categories.nameHeads.get(firstWord.lemma)
      : undefined;
  if (byHead && !(hasGivenName && isBare)) {
    return byHead;
  }
  if (
    (first < last && hasGivenName && isBare) ||
    term.mentions.some(mention => findRoleNoun(mention, context))
  ) {
    return ['person'];
  }
  const wellKnown = categories.findWellKnownName(
    sentence.tokens[last].word.lower,
  );
  const isPerson = wellKnown === 'person';
  return wellKnown &&
    (first === last || isPerson) &&
    (isBare || !isPerson) &&
    !(head.isInDictionary && head.commonness > 1)
    ? [wellKnown]
    : undefined;
}

function inferCategories(
  term: Term,
  { categories }: LanguageContext,
): Category[] | undefined {
  const byGenus = [...term.genera].flatMap(
    genus => categories.parents.get(genus) ?? [],
  );
  return (
    categories.nouns.get(term.headLemma) ??
    categories.findBySuffix(term.headLemma) ??
    (term.key === term.headLemma
      ? undefined
      : categories.parents.get(term.headLemma)) ??
    (byGenus.length === 1 ? byGenus : undefined)
  );
}

/** The document's own articles outrank the dictionary and the ending. */
function findGender(
  term: Term,
  { genderByDeterminer, grammar }: LanguageContext,
): Gender | null {
  const observed = term.mentions.map(({ sentence, phrase }) => {
    const isRelative =
      getToken(sentence.tokens, phrase.first - 2).word.text === ',' &&
      grammar.capitalizesNouns;
    return isRelative
      ? undefined
      : genderByDeterminer.get(
          getToken(sentence.tokens, phrase.first - 1).word.lower,
        );
  });
  const countVotes = (gender: Gender): number =>
    observed.filter(item => item === gender).length;
  const majority = findBest(GENDERS, countVotes) ?? 'm';
  return countVotes(majority) > 0
    ? majority
    : term.mentions[0].head.gender ?? grammar.guessGender(term.headLemma);
}

/** Sets the categories, the concept and the gender of a term. */
export function classifyTerm(term: Term, context: LanguageContext): void {
  const { categories, vocabulary } = context;
  const spelling = context.grammar.normalizeKey(
    term.mentions[0].text.toLowerCase().replace(/’/g, "'"),
  );
  const listedName =
    categories.names.get(term.key) ?? categories.names.get(spelling);
  const listedNoun =
    categories.nouns.get(term.key) ?? categories.nouns.get(spelling);
  const isCapitalized = term.isName || /[A-ZÀ-Þ]/.test(term.mentions[0].text);
  const listed = term.isName
    ? listedName ?? listedNoun ?? classifyName(term, context)
    : listedNoun ??
      (isCapitalized || term.key.includes(' ') ? listedName : undefined);
  term.categories =
    listed ?? (term.isName ? undefined : inferCategories(term, context)) ?? [];
  term.isCategoryInferred = !listed;
  if (term.categories[0] === 'person') {
    term.mentions
      .flatMap(mention => findRoleNoun(mention, context) ?? [])
      .forEach(role => term.genera.add(role));
  }
  term.groups = term.categories.map(
    category => BROAD_GROUP_BY_CATEGORY[category],
  );
  term.concept = term.isName
    ? null
    : vocabulary.getConcept(term.key) ?? vocabulary.getConcept(term.headLemma);
  term.gender =
    term.categories[0] === 'person'
      ? categories.getGivenNameGender(term.key.split(' ')[0])
      : findGender(term, context);
}

/** Drops "Plancks", which would otherwise count as a name beside "Planck". */
export function dropGenitiveNames(
  terms: Term[],
  { categories }: LanguageContext,
): Term[] {
  const getLastWord = ({ key }: Term): string =>
    key.slice(key.lastIndexOf(' ') + 1);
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
    const words = term.key.split(' ');
    const surname = words[words.length - 1];
    if (
      term.categories[0] === 'person' &&
      words.length > 1 &&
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
