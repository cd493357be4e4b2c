import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { capitalize } from './splitWords';
import { getToken, getTokenEnd, hasTag } from './tokens';

const COMPARISON_LENGTH = 5;

/** Whether the sentence is still grammatical and true without this token. */
function isRemovable(
  tokens: Token[],
  index: number,
  { words, phrases }: LanguageContext,
): boolean {
  if (
    !words.connectives.has(tokens[index].word.text) ||
    phrases.connectiveIdioms.measureFrom(tokens, index) > 0
  ) {
    return false;
  }
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (previous.word.text === ',' && next.word.text === ',') {
    return true;
  }
  // Keeps "but also", "elle aussi", "aussi grand que", "also called" and
  // "stimmte dagegen."
  const isComparison =
    (next.tag === 'adjective' || next.tag === 'adverb') &&
    tokens
      .slice(index, index + COMPARISON_LENGTH)
      .some(({ word }) => word.role === 'relative');
  return (
    hasTag(previous, 'verb', 'noun', 'name', 'pronoun', 'adverb') &&
    previous.word.role !== 'anaphor' &&
    next.word.role !== 'subordinator' &&
    next.word.text !== '.' &&
    !isComparison &&
    phrases.synonymLinks.measureFrom(tokens, index) < 2
  );
}

/**
 * The token count, with both commas, of ", sin embargo," at `index`. It is 0
 * unless the phrase stands beside the first verb, where it links no clauses.
 */
function measureInsertion(
  tokens: Token[],
  index: number,
  { phrases }: LanguageContext,
): number {
  const length =
    tokens[index].word.text === ','
      ? phrases.removableOpeners.measureFrom(tokens, index + 1)
      : 0;
  const closingIndex = index + length + 1;
  if (length === 0 || getToken(tokens, closingIndex).word.text !== ',') {
    return 0;
  }
  const verbIndex = tokens.findIndex(({ tag }) => tag === 'verb');
  const isBesideVerb =
    verbIndex === index - 1 || verbIndex === closingIndex + 1;
  const isFirstComma =
    tokens.findIndex(({ word }) => word.text === ',') === index;
  const isParaphrase =
    phrases.paraphraseLinks.measureFrom(tokens, index + 1) > 0;
  return isBesideVerb && isFirstComma && !isParaphrase ? length + 2 : 0;
}

/** The "auch" of "Auch wenn…" and "Auch heute…" carries meaning. */
function canOpenSentence(lead: Token, next: Token): boolean {
  const isModified =
    lead.tag === 'adverb' && hasTag(next, 'adverb', 'conjunction');
  return next.tag !== 'punctuation' && !isModified;
}

/**
 * Removes the words that only tie a sentence to the one before it, such as
 * an opening "But", "therefore" and "jedoch". Returns null when there is none.
 */
export function removeConnectives(
  text: string,
  tokens: Token[],
  context: LanguageContext,
): string | null {
  const leadLength = context.phrases.removableLeads.measureFrom(tokens, 0);
  const afterLead = getToken(tokens, leadLength);
  let result = '';
  let position =
    leadLength > 0 && canOpenSentence(tokens[0], afterLead)
      ? afterLead.start
      : 0;
  for (let index = 1; index < tokens.length; index += 1) {
    const insertionLength =
      tokens[index].tag === 'punctuation'
        ? measureInsertion(tokens, index, context)
        : 0;
    if (insertionLength > 0 && tokens[index].start > position) {
      result += text.slice(position, tokens[index].start);
      position = getTokenEnd(tokens[index + insertionLength - 1]);
    } else if (
      tokens[index].tag === 'adverb' &&
      tokens[index].start > position &&
      isRemovable(tokens, index, context)
    ) {
      const isSetOff = tokens[index - 1].word.text === ',';
      result += text.slice(
        position,
        isSetOff ? tokens[index - 1].start : getTokenEnd(tokens[index - 1]),
      );
      position = getTokenEnd(tokens[isSetOff ? index + 1 : index]);
    }
  }
  return position === 0 ? null : capitalize(result + text.slice(position));
}
