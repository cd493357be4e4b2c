import type { LanguageContext } from '../languageContext';
import type { Sentence, Token, TokenRange } from '../types';
import { markNamesAmongNouns, matchName, removeTitles } from './findNames';
import { matchHeadFirst } from './headFirstPhrases';
import { matchEponym, matchHeadLast } from './headLastPhrases';
import {
  createReading,
  isModifier,
  type NounPhrase,
  type PhraseMatch,
} from './nounPhrase';

/** The "Bank" of "Bank of England"; the last word of a name without a link. */
function findHeadBeforeLink(
  tokens: Token[],
  { first, last }: TokenRange,
  { words }: LanguageContext,
): number {
  for (let index = first + 1; index < last; index += 1) {
    if (words.termLinks.has(tokens[index].word.lower)) {
      return index - 1;
    }
  }
  return last;
}

function matchNamePhrase(
  tokens: Token[],
  first: number,
  context: LanguageContext,
): PhraseMatch | null {
  const name = matchName(tokens, first, context);
  if (!name) {
    return null;
  }
  const range = removeTitles(tokens, name, context);
  const isHeadFirst = context.grammar.modifierPosition === 'after';
  const headIndex = isHeadFirst
    ? range.first
    : findHeadBeforeLink(tokens, range, context);
  return {
    first: name.first,
    last: name.last,
    isName: true,
    readings: [createReading(tokens, range, headIndex, context)],
  };
}

export function findPhrases(
  sentence: Sentence,
  context: LanguageContext,
): NounPhrase[] {
  const { tokens } = sentence;
  const { grammar } = context;
  if (grammar.capitalizesNouns) {
    markNamesAmongNouns(tokens, context);
  }
  const phrases: NounPhrase[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    if (!isModifier(tokens[index])) {
      continue;
    }
    const phrase =
      grammar.modifierPosition === 'before'
        ? matchEponym(tokens, index, context) ??
          matchHeadLast(tokens, index, context) ??
          matchNamePhrase(tokens, index, context)
        : matchNamePhrase(tokens, index, context) ??
          matchHeadFirst(tokens, index, context);
    if (phrase) {
      phrases.push({
        first: phrase.first,
        last: phrase.last,
        isName: phrase.isName,
        readings: phrase.readings,
        sentence,
      });
      index = phrase.last;
    }
  }
  return phrases;
}
