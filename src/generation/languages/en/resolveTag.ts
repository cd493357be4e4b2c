import {
  getToken,
  hasTag,
  isNominal,
  isPossessiveMark,
} from '../../text/tokens';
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

function getLikeliestTag({ classes }: Word): Tag {
  return TAG_BY_CLASS[classes[0]] ?? 'noun';
}

function isLikelyVerb({ classes }: Word): boolean {
  return classes[0] === 'v' || classes[0] === 'i';
}

function canContinuePhrase({ word }: Token): boolean {
  return (
    word.fixedTag === null &&
    (word.classes.includes('n') ||
      word.classes.includes('a') ||
      word.isCapitalized)
  );
}

function startsObject(token: Token): boolean {
  const { word, tag } = token;
  return (
    (tag === 'determiner' && !isPossessiveMark(token)) ||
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
function resolveInsidePhrase(word: Word, next: Token): Tag {
  const { classes } = word;
  const isModifier = canContinuePhrase(next);
  const canBeNoun = classes.includes('n');
  if (classes[0] === 'r' && (isModifier || !canBeNoun)) {
    return classes.includes('a') ? 'adjective' : 'adverb';
  }
  if (!canBeNoun) {
    return isModifier || classes.includes('a')
      ? 'adjective'
      : getLikeliestTag(word);
  }
  return isModifier && /^[^n]*[ap]/.test(classes) ? 'adjective' : 'noun';
}

/** Whether a word that can be a noun or a verb is the verb of its clause. */
function isVerbAfterNoun(tokens: Token[], index: number): boolean {
  const { word } = tokens[index];
  const next = getToken(tokens, index + 1);
  if (
    isClearVerb(next) ||
    (next.word.lower === 'of' && word.classes[0] === 'n')
  ) {
    return false;
  }
  const earlier = tokens.slice(0, index);
  const needsVerb = !earlier.some(({ tag }) => tag === 'verb');
  const followsPlural = tokens[index - 1].word.inflection === 'plural';
  if (word.classes.includes('i')) {
    // "Miners in Bolivia extract tin."
    const hasPluralSubject =
      needsVerb && earlier.some(token => token.word.inflection === 'plural');
    return (
      followsPlural ||
      (hasPluralSubject &&
        next.tag !== 'punctuation' &&
        !tokens.slice(index).some(isClearVerb))
    );
  }
  if (followsPlural || !word.classes.includes('v')) {
    return false;
  }
  if (next.tag === 'punctuation') {
    return (
      next.word.text === '.' &&
      needsVerb &&
      !earlier.some(({ tag }) => tag === 'participle')
    );
  }
  return startsObject(next) || needsVerb || isLikelyVerb(word);
}

/** Tells "the cell forms a wall" from "the life forms are". */
function resolveAfterNoun(tokens: Token[], index: number): Tag {
  const { word } = tokens[index];
  const { classes } = word;
  const next = getToken(tokens, index + 1);
  if (classes.includes('g')) {
    const endsPhrase =
      isClearVerb(next) ||
      next.tag === 'punctuation' ||
      next.word.role === 'coordinator';
    return classes.includes('n') && endsPhrase ? 'noun' : 'nonFiniteVerb';
  }
  if (!classes.includes('n') || classes[0] === 'p' || classes[0] === 'r') {
    return getLikeliestTag(word);
  }
  if (isVerbAfterNoun(tokens, index)) {
    return 'verb';
  }
  const opensPhrase =
    next.tag === 'preposition' ||
    (canContinuePhrase(next) && !isClearVerb(next));
  return classes[0] === 'a' && opensPhrase ? 'adjective' : 'noun';
}

function resolveGerund(word: Word, previous: Token, next: Token): Tag {
  // "Forgetting refers to…"
  if (
    previous.word.text === '' &&
    isClearVerb(next) &&
    next.word.classes[0] !== 'p'
  ) {
    return 'noun';
  }
  const isProgressive = previous.tag === 'verb' && previous.word.role !== null;
  const takesObject = canContinuePhrase(next) && previous.tag !== 'participle';
  const isVerbal =
    startsObject(next) ||
    (word.classes[0] === 'g' && (isProgressive || takesObject));
  return isVerbal || !word.classes.includes('n')
    ? 'nonFiniteVerb'
    : resolveInsidePhrase(word, next);
}

/** For a word that can be a verb and follows no part of a noun phrase. */
function resolveAsVerb(word: Word, previous: Token, next: Token): Tag | null {
  const isVerbal = isLikelyVerb(word) || startsObject(next);
  if (isClearVerb(next) || (word.classes[0] === 'a' && !startsObject(next))) {
    return null;
  }
  if (
    previous.word.role === 'auxiliary' &&
    !/^(be|ha)/.test(previous.word.lower)
  ) {
    return 'verb';
  }
  if (hasTag(previous, 'pronoun', 'adverb')) {
    return isVerbal || (next.word.lower !== 'of' && next.tag !== 'punctuation')
      ? 'verb'
      : null;
  }
  if (previous.word.lower === 'to') {
    return word.classes.includes('i') && (isVerbal || canContinuePhrase(next))
      ? 'nonFiniteVerb'
      : null;
  }
  const followsBreak =
    previous.tag === 'conjunction' || previous.word.text === ',';
  return followsBreak && isVerbal && next.tag !== 'punctuation' ? 'verb' : null;
}

/** "compounds that have…" */
function isAntecedent(tokens: Token[], index: number): boolean {
  return (
    tokens[index].word.classes === 'vn' &&
    getToken(tokens, index - 1).tag === 'punctuation' &&
    getToken(tokens, index + 1).word.lower === 'that' &&
    isClearVerb(getToken(tokens, index + 2))
  );
}

export function resolveTag(tokens: Token[], index: number): Tag {
  const { word } = tokens[index];
  const { classes } = word;
  if (classes === 'n' || isAntecedent(tokens, index)) {
    return 'noun';
  }
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (
    previous.tag === 'determiner' ||
    previous.tag === 'number' ||
    previous.tag === 'adjective'
  ) {
    return resolveInsidePhrase(word, next);
  }
  if (isNominal(previous)) {
    return resolveAfterNoun(tokens, index);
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
  const verbTag =
    classes.includes('v') || classes.includes('i')
      ? resolveAsVerb(word, previous, next)
      : null;
  if (verbTag) {
    return verbTag;
  }
  const isPredicate = classes[0] === 'a' && previous.word.role === 'copula';
  const canBeNominal = classes[0] !== 'r' && canContinuePhrase(tokens[index]);
  return canBeNominal && !isPredicate
    ? resolveInsidePhrase(word, next)
    : getLikeliestTag(word);
}
