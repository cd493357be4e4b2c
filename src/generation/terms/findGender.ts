import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import { GENDERS, type Gender } from '../lexicon/wordEntry';
import type { Term } from '../types';

/** Less than one article, so that the dictionary only breaks a tie. */
const DICTIONARY_VOTE = 0.5;

/** The document's own articles outrank the dictionary and the ending. */
export function findGender(
  { mentions, headLemma }: Term,
  context: LanguageContext,
): Gender | null {
  const { agreement, grammar } = context;
  const observed = mentions.flatMap(mention =>
    agreement.listGenders(mention, context),
  );
  const listed = mentions[0].head.gender ?? grammar.guessGender(headLemma);
  const countVotes = (gender: Gender): number =>
    observed.filter(item => item === gender).length +
    (gender === listed ? DICTIONARY_VOTE : 0);
  return observed.length > 0 ? findBest(GENDERS, countVotes) ?? null : listed;
}
