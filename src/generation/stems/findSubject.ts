import type { LanguageContext } from '../languageContext';
import { findVerbIndex, getLeadToken, getToken } from '../text/tokens';
import type { Mention, Token } from '../types';

/** In a verb-second language, the subject can end this far after the verb. */
export const INVERTED_SUBJECT_LENGTH = 3;

/** The first noun phrase before the verb that no preposition governs. */
export function findSubject(
  tokens: Token[],
  mentions: Mention[],
  { grammar, words }: LanguageContext,
): Mention | undefined {
  const limit =
    findVerbIndex(tokens, grammar) +
    (grammar.capitalizesNouns ? INVERTED_SUBJECT_LENGTH : 0);
  return mentions.find(
    mention =>
      mention.last <= limit &&
      getLeadToken(mention).tag !== 'preposition' &&
      !words.contractedArticles.has(
        getToken(tokens, mention.phrase.first - 1).word.lower,
      ),
  );
}
