import { getToken, isNominal } from '../text/tokens';
import { toWordSet } from '../text/wordLists';
import type { Tag, Token, Word } from '../types';
import type { Grammar, WordList } from './types';

function resolveVerbForm({ classes }: Word): Tag | null {
  if (classes.includes('v')) {
    return 'verb';
  }
  if (classes.includes('p')) {
    return 'participle';
  }
  return /[ig]/.test(classes) ? 'nonFiniteVerb' : null;
}

/** Tells "la membrana regula el paso" from "la ley seca". */
function resolveAfterNoun(word: Word, next: Token, hasVerb: boolean): Tag {
  const verbTag = resolveVerbForm(word);
  if (verbTag === null) {
    return 'adjective';
  }
  if (!/[na]/.test(word.classes) || next.tag === 'determiner') {
    return verbTag;
  }
  if (verbTag === 'participle') {
    return next.tag === 'preposition' ? 'participle' : 'adjective';
  }
  const endsPhrase =
    next.tag === 'punctuation' ||
    next.tag === 'verb' ||
    next.tag === 'pronoun' ||
    next.word.role === 'coordinator' ||
    next.word.classes === 'v';
  return endsPhrase || (hasVerb && word.classes.includes('a'))
    ? 'adjective'
    : verbTag;
}

/** "transfieren electrones", "son compuestos que…"; not "son rojos". */
function isBarePluralNoun(word: Word, verb: Token, next: Token): boolean {
  return (
    word.inflection === 'plural' &&
    next.word.classes !== 'n' &&
    (next.word.role === 'relative' ||
      next.word.classes === 'a' ||
      (verb.word.role === null &&
        !word.classes.includes('p') &&
        next.tag !== 'punctuation'))
  );
}

/**
 * Creates the tagger of Spanish or French. Their dictionaries hardly separate
 * nouns from adjectives, so the position in the phrase decides. A word after
 * one of `nounLeads` is a noun: "el término ósmosis", "se llama solvente".
 */
export function createRomanceTagger(
  prenominalAdjectives: WordList,
  nounLeads: WordList,
): Grammar['resolveTag'] {
  const prenominalLemmas = toWordSet(prenominalAdjectives);
  const nounLeadSet = toWordSet(nounLeads);
  const isPrenominal = ({ word }: Token): boolean =>
    prenominalLemmas.has(word.lemma) || prenominalLemmas.has(word.lower);

  return (tokens, index) => {
    const { word } = tokens[index];
    const { classes } = word;
    const previous = getToken(tokens, index - 1);
    const next = getToken(tokens, index + 1);
    const verbTag = resolveVerbForm(word);
    const canBeNominal = /[na]/.test(classes);
    const lead =
      previous.tag === 'adverb' ? getToken(tokens, index - 2) : previous;
    const opensPhrase =
      previous.tag === 'determiner' ||
      previous.tag === 'number' ||
      (canBeNominal && nounLeadSet.has(lead.word.lower)) ||
      (canBeNominal && lead.word.role === 'namingParticiple') ||
      (previous.tag === 'adjective' &&
        (isPrenominal(previous) || classes === 'n') &&
        !isNominal(getToken(tokens, index - 2)) &&
        getToken(tokens, index - 2).tag !== 'adjective');

    if (classes === 'r') {
      return 'adverb';
    }
    // "se refiere", "en empruntant"
    if (previous.word.role === 'pronoun' && !word.isInDictionary) {
      return verbTag ?? 'verb';
    }
    if (previous.tag === 'preposition' && classes[0] === 'g') {
      return 'nonFiniteVerb';
    }
    if (!opensPhrase && (isNominal(previous) || previous.tag === 'adjective')) {
      const hasVerb = tokens.some(
        (token, position) => position < index && token.tag === 'verb',
      );
      return resolveAfterNoun(word, next, hasVerb);
    }
    const precedesNoun =
      classes === 'a' &&
      next.word.classes === 'n' &&
      !next.word.isCapitalized &&
      next.word.isInDictionary &&
      next.word.commonness > 0;
    if (isPrenominal(tokens[index]) || precedesNoun) {
      return 'adjective';
    }
    if (verbTag !== null && !canBeNominal) {
      return opensPhrase && classes === 'p' ? 'noun' : verbTag;
    }
    if (
      opensPhrase ||
      (previous.tag === 'preposition' && !classes.includes('i'))
    ) {
      return 'noun';
    }
    if (previous.tag === 'verb' && isBarePluralNoun(word, previous, next)) {
      return 'noun';
    }
    if (previous.tag === 'verb' && previous.word.role !== null) {
      return classes.includes('p')
        ? 'participle'
        : classes[0] === 'a'
        ? 'adjective'
        : verbTag ?? 'noun';
    }
    const expectsVerb =
      previous.tag === 'pronoun' ||
      previous.tag === 'adverb' ||
      previous.tag === 'preposition' ||
      next.tag === 'determiner';
    if (verbTag !== null && (expectsVerb || verbTag === 'participle')) {
      return verbTag;
    }
    const continuesAdjectives =
      (previous.tag === 'conjunction' || previous.word.text === ',') &&
      getToken(tokens, index - 2).tag === 'adjective';
    const followsVerb =
      previous.tag === 'verb' ||
      (previous.tag === 'participle' && isNominal(getToken(tokens, index - 2)));
    return previous.tag === 'adverb' ||
      (classes[0] === 'a' && (continuesAdjectives || followsVerb))
      ? 'adjective'
      : 'noun';
  };
}
