// The noun phrases of English and German, whose modifiers precede the head.
import type { LanguageContext } from '../languageContext';
import { getToken, isNominal, isPossessiveMark } from '../text/tokens';
import type { Token } from '../types';
import {
  createReading,
  isModifier,
  MAX_TERM_TOKEN_COUNT,
  type PhraseMatch,
  type Reading,
} from './nounPhrase';

/** "law of conservation of charge" has two. */
const MAX_COMPLEMENT_COUNT = 2;

/** The last noun of the run of modifiers and nouns that starts at `first`. */
function findFinalHead(
  tokens: Token[],
  first: number,
  { grammar, words }: LanguageContext,
): number {
  let head = -1;
  for (let index = first; isModifier(getToken(tokens, index)); index += 1) {
    // The "de" of "Charles de Gaulle" is no noun.
    if (
      getToken(tokens, index - 1).tag === 'name' &&
      words.nameParticles.has(tokens[index].word.text)
    ) {
      break;
    }
    const followsHead =
      head >= 0 &&
      (tokens[index].tag === 'adjective' ||
        grammar.capitalizesNouns ||
        (tokens[index].tag === 'name' && tokens[head].tag === 'noun'));
    if (
      followsHead &&
      !(tokens[head].tag === 'name' && !grammar.capitalizesNouns)
    ) {
      break;
    }
    head = isNominal(tokens[index]) ? index : head;
  }
  return head;
}

/** "rough endoplasmic reticulum", "law of effect" */
export function matchHeadLast(
  tokens: Token[],
  first: number,
  context: LanguageContext,
): PhraseMatch | null {
  const head = findFinalHead(tokens, first, context);
  // In "the word power", the term starts after "word".
  const startsWithLead =
    head > first && context.phrases.conceptLeads.measureTo(tokens, first) > 0;
  if (head < 0 || tokens[head].tag === 'name' || startsWithLead) {
    return null;
  }
  const ends = [head];
  while (
    ends.length <= MAX_COMPLEMENT_COUNT &&
    context.words.termLinks.has(getToken(tokens, ends[0] + 1).word.lower)
  ) {
    const end = findFinalHead(tokens, ends[0] + 2, context);
    if (end < 0) {
      break;
    }
    ends.unshift(end);
  }
  const readings: Reading[] = [];
  for (let start = first; start <= head; start += 1) {
    const isNameTail =
      start > first &&
      tokens[start].tag === 'name' &&
      tokens[start - 1].tag === 'name';
    for (const last of ends) {
      if (!isNameTail && last - start < MAX_TERM_TOKEN_COUNT) {
        readings.push(
          createReading(tokens, { first: start, last }, head, context),
        );
      }
    }
  }
  return { first, last: head, isName: false, readings };
}

/** "Wien's law", "Newton's second law" */
export function matchEponym(
  tokens: Token[],
  first: number,
  context: LanguageContext,
): PhraseMatch | null {
  if (
    tokens[first].tag !== 'name' ||
    !isPossessiveMark(getToken(tokens, first + 1))
  ) {
    return null;
  }
  const last = findFinalHead(tokens, first + 2, context);
  return context.words.eponymHeads.has(getToken(tokens, last).word.lemma)
    ? {
        first,
        last,
        isName: false,
        readings: [createReading(tokens, { first, last }, last, context)],
      }
    : null;
}
