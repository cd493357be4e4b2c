import type { LanguageContext } from '../languageContext';
import { findRoleBefore } from '../terms/persons';
import { getToken, getTokenEnd } from '../text/tokens';
import type { Mention, Word } from '../types';
import type { Slot } from './createSlots';
import { listEchoes } from './echoes';

/** An acronym, a gloss or a symbol after the blank would give the answer away. */
const GLOSS = /^ (\((?!\d)[^()]*\)|[b-df-np-xzα-ω](?=[ ,]|\.$))/;
const PARENTHESIS = / \([^()]*\)(?=[ ,.;:]|$)/g;
const WORD_SEPARATOR = /[\s().,;:'’"“”„«»]+/;

/** The text on each side of a blank. */
export interface SplitStem {
  before: string;
  after: string;
  /** The words of both sides that still point to the answer. */
  echoes: Word[];
}

function containsWord(text: string, word: Word): boolean {
  return text.split(WORD_SEPARATOR).includes(word.text);
}

/** The index of "German" in "the German philosopher ____", if it can be cut. */
function findNationalityIndex(
  mention: Mention,
  echoes: Word[],
  context: LanguageContext,
): number | undefined {
  const {
    sentence: { tokens },
    first,
    term,
  } = mention;
  const roleNoun = term.person && findRoleBefore(mention, context);
  if (!roleNoun) {
    return undefined;
  }
  const isRoleNoun = (index: number): boolean =>
    getToken(tokens, index).word.lemma === roleNoun;
  const [index, isRemovable] = isRoleNoun(first - 1)
    ? [first - 2, getToken(tokens, first - 3).word.role === 'definiteArticle']
    : [first - 1, isRoleNoun(first - 2)];
  return isRemovable && echoes.includes(tokens[index].word) ? index : undefined;
}

/** Splits the sentence at `slot`, without the asides that point to the answer. */
export function splitStem(
  { mention, first }: Slot,
  context: LanguageContext,
): SplitStem {
  const { text, tokens } = mention.sentence;
  const echoes = listEchoes(mention, context);
  const removeEchoes = (side: string): string =>
    side.replace(PARENTHESIS, parenthesis =>
      echoes.some(word => containsWord(parenthesis, word)) ? '' : parenthesis,
    );
  const cutIndex = findNationalityIndex(mention, echoes, context);
  const before = removeEchoes(
    cutIndex === undefined
      ? text.slice(0, tokens[first].start)
      : text.slice(0, tokens[cutIndex].start) +
          text.slice(tokens[cutIndex + 1].start, tokens[first].start),
  );
  const after = removeEchoes(
    text.slice(getTokenEnd(tokens[mention.last])).replace(GLOSS, ''),
  );
  return {
    before,
    after,
    echoes: echoes.filter(word => `${before} ${after}`.includes(word.text)),
  };
}
