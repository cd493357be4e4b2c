import {
  findDeterminerIndex,
  findNextIndex,
  getToken,
  hasTag,
} from '../text/tokens';
import { toWordSet } from '../text/wordLists';
import type { Mention, NounUsage, Token } from '../types';
import { parseArticleSets } from './parseArticleSets';
import type { Agreement, PhraseList, WordList } from './types';

/** How many tokens after the blank can still agree with it. */
const AGREEMENT_DISTANCE = 4;

interface RomanceWords {
  /** Their participle does not agree with the subject. */
  perfectAuxiliaries: WordList;
  /** Makes the perfect passive, whose participle agrees again. */
  passiveParticiple: string;
  /** Those with a preposition first: "del/de la, el/la". */
  articleSets: PhraseList;
  /** Matches the adjectives that have one form for both genders. */
  genderlessAdjective: RegExp;
  /** Pronouns and nominalised participles that take the subject's gender. */
  agreeingPredicates: WordList;
  /** Relative pronouns that show the gender of their antecedent. */
  agreeingRelatives: WordList;
}

/** A count noun can be bare after "se llama", or where the answer is one. */
function fitsDeterminer(
  blank: Mention,
  usage: NounUsage,
  answerUsage: NounUsage,
): boolean {
  return (
    blank.determiner !== 'none' ||
    blank.definition === 'naming' ||
    answerUsage.isCountable ||
    !usage.isCountable ||
    usage.determiners.has('none')
  );
}

/** Creates the agreement rules of Spanish or French. */
export function createRomanceAgreement(words: RomanceWords): Agreement {
  const perfectAuxiliaries = toWordSet(words.perfectAuxiliaries);
  const articleSets = parseArticleSets(words.articleSets);
  const agreeingPredicates = toWordSet(words.agreeingPredicates);
  const agreeingRelatives = toWordSet(words.agreeingRelatives);

  function showsGender(token: Token): boolean {
    return (
      hasTag(token, 'adjective', 'participle') &&
      !words.genderlessAdjective.test(token.word.lower)
    );
  }

  /** "es aquel que", "son las encargadas de", "es la que", "est l'une des" */
  function hasAgreeingPredicate([verb, ...predicate]: Token[]): boolean {
    const [first, second] = predicate;
    if (second === undefined || verb.word.role !== 'copula') {
      return false;
    }
    const hasArticle = first.word.role === 'definiteArticle';
    const isNounOmitted =
      hasArticle &&
      (second.word.role === 'relative' ||
        hasTag(second, 'preposition', 'adverb'));
    return (
      isNounOmitted ||
      agreeingPredicates.has((hasArticle ? second : first).word.lower) ||
      (hasArticle && second.word.role === 'indefiniteArticle') ||
      (first.word.role === 'indefiniteArticle' &&
        hasTag(second, 'preposition', 'determiner'))
    );
  }

  function showsGenderAfter({
    sentence: { tokens },
    last,
    phrase,
    definition,
  }: Mention): boolean {
    const nextIndex = findNextIndex(tokens, last);
    const following = tokens.slice(nextIndex, nextIndex + AGREEMENT_DISTANCE);
    const isActivePerfect =
      following.some(({ word }) => perfectAuxiliaries.has(word.lower)) &&
      following.every(({ word }) => word.lower !== words.passiveParticiple);
    const decisive = following.find(token =>
      hasTag(
        token,
        'adjective',
        'participle',
        'noun',
        'name',
        'determiner',
        'preposition',
      ),
    );
    const hasAgreeingWord = decisive !== undefined && showsGender(decisive);
    if (definition === 'label') {
      // "Esqueleto: formado por…"
      return getToken(tokens, nextIndex + 1).tag === 'participle';
    }
    return (
      last < phrase.last ||
      (hasAgreeingWord && !isActivePerfect) ||
      hasAgreeingPredicate(following) ||
      following.some(({ word }) => agreeingRelatives.has(word.lower))
    );
  }

  return {
    showsGenderBefore: (
      { sentence: { tokens }, phrase, first },
      { genderByDeterminer },
    ) =>
      phrase.first < first ||
      getToken(tokens, first - 1).tag === 'adjective' ||
      genderByDeterminer.has(
        getToken(tokens, findDeterminerIndex(tokens, first)).word.lower,
      ),
    showsGenderAfter,
    // In "toda la" and "tout le", the first determiner agrees too.
    listArticleSets: ({ sentence: { tokens }, first }) =>
      getToken(tokens, first - 2).tag === 'determiner' ? [] : articleSets,
    selectArticles: set => set,
    listGenders: ({ sentence: { tokens }, phrase }, { genderByDeterminer }) => {
      const { lower } = getToken(tokens, phrase.first - 1).word;
      const gender = genderByDeterminer.get(lower);
      return gender ? [gender] : [];
    },
    fitsCase: () => true,
    fitsDeterminer,
  };
}
