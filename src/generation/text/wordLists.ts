import { appendToList, sortByScore } from '../collections';
import type { PhraseList, WordList } from '../languages/types';
import type { Token } from '../types';
import { splitWords } from './splitWords';

export function toWordSet(list: WordList): Set<string> {
  return new Set(list.split(/\s+/).filter(word => word !== ''));
}

function matchesAt(words: string[], tokens: Token[], start: number): boolean {
  for (let offset = 0; offset < words.length; offset += 1) {
    if (tokens[start + offset]?.word.lower !== words[offset]) {
      return false;
    }
  }
  return true;
}

/** Finds fixed phrases in tokens with one map lookup for each position. */
export class PhraseSet {
  private readonly byFirstWord = new Map<string, string[][]>();
  private readonly byLastWord = new Map<string, string[][]>();

  constructor(list: PhraseList) {
    const phrases = list
      .split(',')
      .map(phrase => splitWords(phrase))
      .filter(words => words.length > 0);
    // The longest first, so that a search can stop at its first match.
    for (const words of sortByScore(phrases, ({ length }) => length)) {
      appendToList(this.byFirstWord, words[0], words);
      appendToList(this.byLastWord, words[words.length - 1], words);
    }
  }

  /** The token count of the longest phrase that starts at `index`, or 0. */
  measureFrom(tokens: Token[], index: number): number {
    const phrases = this.byFirstWord.get(tokens[index]?.word.lower);
    if (phrases) {
      for (const words of phrases) {
        if (matchesAt(words, tokens, index)) {
          return words.length;
        }
      }
    }
    return 0;
  }

  /** The token count of the longest phrase that ends at `index`, or 0. */
  measureTo(tokens: Token[], index: number): number {
    const phrases = this.byLastWord.get(tokens[index]?.word.lower);
    if (phrases) {
      for (const words of phrases) {
        if (matchesAt(words, tokens, index + 1 - words.length)) {
          return words.length;
        }
      }
    }
    return 0;
  }

  has(phrase: string): boolean {
    const words = splitWords(phrase);
    return (this.byFirstWord.get(words[0]) ?? []).some(
      candidate => candidate.join(' ') === words.join(' '),
    );
  }

  countIn(tokens: Token[]): number {
    let count = 0;
    for (let index = 0; index < tokens.length; index += 1) {
      if (
        this.byFirstWord.has(tokens[index].word.lower) &&
        this.measureFrom(tokens, index) > 0
      ) {
        count += 1;
      }
    }
    return count;
  }
}
