import type { Grammar } from '../languages/types';
import { createEntry } from '../lexicon/wordEntry';
import type { Mention, Sentence, Tag, Token, TokenRange } from '../types';

/** Stands for the positions before and after a sentence. */
const BOUNDARY: Token = {
  word: {
    ...createEntry('', ''),
    text: '',
    lower: '',
    root: '',
    role: null,
    fixedTag: 'punctuation',
    isCapitalized: false,
    isInDictionary: false,
  },
  start: 0,
  tag: 'punctuation',
};

const QUOTES = '"“”„«»‘’\'';

export function getToken(tokens: Token[], index: number): Token {
  return index >= 0 && index < tokens.length ? tokens[index] : BOUNDARY;
}

export function hasTag({ tag }: Token, ...tags: Tag[]): boolean {
  return tags.includes(tag);
}

export function isNominal({ tag }: Token): boolean {
  return tag === 'noun' || tag === 'name';
}

export function isFiniteVerb({ tag }: Token, grammar: Grammar): boolean {
  return (
    tag === 'verb' || (tag === 'participle' && grammar.hasParticipleLikePast)
  );
}

/** The index of the first finite verb; the token count if there is none. */
export function findVerbIndex(tokens: Token[], grammar: Grammar): number {
  const index = tokens.findIndex(token => isFiniteVerb(token, grammar));
  return index < 0 ? tokens.length : index;
}

export function isContentToken({ word }: Token): boolean {
  return word.fixedTag === null;
}

export function isPossessiveMark({ word }: Token): boolean {
  return word.lower === "'s";
}

export function isQuote({ word }: Token): boolean {
  return (
    word.fixedTag === 'punctuation' &&
    word.text !== '' &&
    QUOTES.includes(word.text)
  );
}

export function getTokenEnd({ start, word }: Token): number {
  return start + word.text.length;
}

export function getRangeText(
  { text, tokens }: Sentence,
  { first, last }: TokenRange,
): string {
  return text.slice(tokens[first].start, getTokenEnd(tokens[last]));
}

/** The index of the first token after `index` that is no quote or aside. */
export function findNextIndex(tokens: Token[], index: number): number {
  let next = index + 1;
  if (isQuote(getToken(tokens, next))) {
    next += 1;
  }
  if (getToken(tokens, next).word.text !== '(') {
    return next;
  }
  while (next < tokens.length && tokens[next].word.text !== ')') {
    next += 1;
  }
  return next + 1;
}

/** The index of the last token before `index` that is no quote or determiner. */
export function findLeadIndex(tokens: Token[], index: number): number {
  let lead = index - 1;
  while (
    lead >= 0 &&
    (isQuote(tokens[lead]) || tokens[lead].tag === 'determiner')
  ) {
    lead -= 1;
  }
  return lead;
}

/** Where the determiner of the phrase at `first` stands, if it has one. */
export function findDeterminerIndex(tokens: Token[], first: number): number {
  let index = first - 1;
  while (
    index >= 0 &&
    (isQuote(tokens[index]) ||
      tokens[index].word.role === 'namingParticiple' ||
      (tokens[index].tag === 'adverb' &&
        tokens[index + 1].word.role === 'namingParticiple'))
  ) {
    index -= 1;
  }
  return index;
}

export function isArticle({ word }: Token): boolean {
  return word.role === 'definiteArticle' || word.role === 'indefiniteArticle';
}

/** The token before the noun phrase of a mention and its determiner. */
export function getLeadToken({ sentence: { tokens }, phrase }: Mention): Token {
  return getToken(tokens, findLeadIndex(tokens, phrase.first));
}
