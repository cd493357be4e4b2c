import { getToken, isNominal } from '../../text/tokens';
import type { Tag, Token, Word } from '../../types';

const TAG_BY_CLASS: Record<string, Tag> = {
  n: 'noun',
  a: 'adjective',
  r: 'adverb',
  v: 'verb',
  i: 'verb',
  p: 'participle',
  g: 'nonFiniteVerb',
};

function canContinuePhrase({ word }: Token): boolean {
  return (
    word.fixedTag === null && (/[na]/.test(word.classes) || word.isCapitalized)
  );
}

function startsObject({ word, tag }: Token): boolean {
  return (
    (tag === 'determiner' && word.lower !== "'s") ||
    tag === 'number' ||
    word.role === 'anaphor' ||
    (word.fixedTag === null && (word.isCapitalized || word.classes[0] === 'a'))
  );
}

function isClearVerb({ word, tag }: Token): boolean {
  return (
    tag === 'verb' || (word.fixedTag === null && /^[vip]+$/.test(word.classes))
  );
}

/** For a word that its left context puts inside a noun phrase. */
function resolveInsidePhrase({ classes }: Word, next: Token): Tag {
  const isModifier = canContinuePhrase(next);
  if (classes[0] === 'r' && (isModifier || !classes.includes('n'))) {
    return classes.includes('a') ? 'adjective' : 'adverb';
  }
  if (!classes.includes('n')) {
    return isModifier || classes.includes('a')
      ? 'adjective'
      : TAG_BY_CLASS[classes[0]];
  }
  const isNextVerbLike =
    /^[vi]|^n[vi]/.test(next.word.classes) && next.word.inflection === 'plural';
  return isModifier &&
    /^[^n]*[ap]/.test(classes) &&
    !(isNextVerbLike && classes[0] === 'n')
    ? 'adjective'
    : 'noun';
}

/** Tells "the cell forms a wall" from "the life forms are". */
function resolveAfterNoun(
  word: Word,
  previous: Word,
  next: Token,
  hasVerb: boolean,
): Tag {
  const { classes } = word;
  if (classes.includes('g')) {
    const endsPhrase =
      isClearVerb(next) ||
      next.tag === 'punctuation' ||
      next.word.role === 'coordinator';
    return classes.includes('n') && endsPhrase ? 'noun' : 'nonFiniteVerb';
  }
  if (!classes.includes('n') || classes[0] === 'p' || classes[0] === 'r') {
    return TAG_BY_CLASS[classes[0]];
  }
  const agreesAsVerb = classes.includes(
    previous.inflection === 'plural' ? 'i' : 'v',
  );
  if (
    !agreesAsVerb ||
    isClearVerb(next) ||
    (next.word.lower === 'of' && classes[0] === 'n')
  ) {
    return classes[0] === 'a' &&
      (next.tag === 'preposition' ||
        (canContinuePhrase(next) && !isClearVerb(next)))
      ? 'adjective'
      : 'noun';
  }
  if (previous.inflection === 'plural' || startsObject(next)) {
    return 'verb';
  }
  return next.tag !== 'punctuation' && (!hasVerb || classes[0] === 'v')
    ? 'verb'
    : 'noun';
}

function resolveGerund(word: Word, previous: Token, next: Token): Tag {
  if (
    previous.tag === 'verb' &&
    previous.word.role !== null &&
    word.classes[0] === 'g'
  ) {
    return 'nonFiniteVerb';
  }
  if (
    startsObject(next) ||
    (canContinuePhrase(next) &&
      word.classes[0] === 'g' &&
      previous.tag !== 'participle')
  ) {
    return 'nonFiniteVerb';
  }
  return word.classes.includes('n')
    ? resolveInsidePhrase(word, next)
    : 'nonFiniteVerb';
}

export function resolveTag(tokens: Token[], index: number): Tag {
  const { word } = tokens[index];
  const { classes } = word;
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (classes === 'n') {
    return 'noun';
  }
  if (
    previous.tag === 'determiner' ||
    previous.tag === 'number' ||
    previous.tag === 'adjective'
  ) {
    return resolveInsidePhrase(word, next);
  }
  if (isNominal(previous)) {
    const hasVerb = tokens.some(
      (token, position) => position < index && token.tag === 'verb',
    );
    return resolveAfterNoun(word, previous.word, next, hasVerb);
  }
  if (classes.includes('g')) {
    return resolveGerund(word, previous, next);
  }
  if (classes[0] === 'p') {
    const opensPhrase =
      index === 0 ||
      previous.tag === 'preposition' ||
      (previous.tag === 'verb' && previous.word.role === null);
    return opensPhrase && canContinuePhrase(next) ? 'adjective' : 'participle';
  }
  const isModal =
    previous.word.role === 'auxiliary' && !/^(be|ha)/.test(previous.word.lower);
  const expectsVerb =
    isModal || previous.tag === 'pronoun' || previous.tag === 'adverb';
  const isVerbLikely = /^[vi]/.test(classes) || startsObject(next);
  if (
    /[vi]/.test(classes) &&
    !isClearVerb(next) &&
    !(classes[0] === 'a' && !startsObject(next))
  ) {
    if (expectsVerb && (isModal || isVerbLikely || next.word.lower !== 'of')) {
      return 'verb';
    }
    if (
      previous.word.lower === 'to' &&
      classes.includes('i') &&
      (isVerbLikely || canContinuePhrase(next))
    ) {
      return 'nonFiniteVerb';
    }
    const followsBreak =
      index > 0 &&
      (previous.tag === 'conjunction' || previous.word.text === ',');
    if (followsBreak && isVerbLikely && next.tag !== 'punctuation') {
      return 'verb';
    }
  }
  return /[na]/.test(classes) && classes[0] !== 'r'
    ? classes[0] === 'a' && previous.word.role === 'copula'
      ? 'adjective'
      : resolveInsidePhrase(word, next)
    : TAG_BY_CLASS[classes[0]];
}
