// The noun phrases of Spanish and French, whose modifiers follow the head.
import type { LanguageContext } from '../languageContext';
import { getToken, isNominal } from '../text/tokens';
import type { Token } from '../types';
import { matchName } from './findNames';
import {
  createReading,
  MAX_TERM_TOKEN_COUNT,
  type PhraseMatch,
  type Reading,
} from './nounPhrase';

function skipAdjectives(tokens: Token[], start: number): number {
  let last = start;
  while (getToken(tokens, last + 1).tag === 'adjective') {
    last += 1;
  }
  return last;
}

/** The end of a complement such as "de masse atomique" after `last`, or `last`. */
function skipComplement(
  tokens: Token[],
  last: number,
  context: LanguageContext,
): number {
  if (!context.words.termLinks.has(getToken(tokens, last + 1).word.lower)) {
    return last;
  }
  const hasArticle = getToken(tokens, last + 2).word.role === 'definiteArticle';
  const start = last + (hasArticle ? 3 : 2);
  const token = getToken(tokens, start);
  const name = token.tag === 'name' ? matchName(tokens, start, context) : null;
  return (
    name?.last ?? (isNominal(token) ? skipAdjectives(tokens, start) : last)
  );
}

/** "retículo endoplasmático rugoso", "unité de masse atomique" */
export function matchHeadFirst(
  tokens: Token[],
  head: number,
  context: LanguageContext,
): PhraseMatch | null {
  // In "le terme éthique", the term starts after "terme".
  if (
    tokens[head].tag !== 'noun' ||
    context.phrases.conceptLeads.measureTo(tokens, head) > 0
  ) {
    return null;
  }
  const phraseLast = skipAdjectives(tokens, head);
  let last = phraseLast;
  const following = getToken(tokens, last + 1);
  const isRole =
    context.categories.personTitles.has(tokens[head].word.lemma) ||
    context.categories.isGivenName(following.word.lower);
  if (
    following.tag === 'participle' ||
    (following.tag === 'name' &&
      last === head &&
      !isRole &&
      getToken(tokens, last + 2).tag !== 'name')
  ) {
    last += 1;
  } else {
    last = skipComplement(
      tokens,
      skipComplement(tokens, last, context),
      context,
    );
  }
  const readings: Reading[] = [];
  for (
    let end = Math.min(last, head + MAX_TERM_TOKEN_COUNT - 1);
    end >= head;
    end -= 1
  ) {
    if (tokens[end].word.fixedTag === null) {
      readings.push(
        createReading(tokens, { first: head, last: end }, head, context),
      );
    }
  }
  const first =
    getToken(tokens, head - 1).tag === 'adjective' ? head - 1 : head;
  // "primera ley de Kepler", "haute tension"
  const prefixedReadings = readings
    .filter(() => first < head)
    .map(reading =>
      createReading(tokens, { first, last: reading.last }, head, context),
    )
    .filter(({ key }) => context.taxonomy.has(key));
  return {
    first,
    last: phraseLast,
    isName: false,
    readings: [...prefixedReadings, ...readings],
  };
}
