// The patterns with which a sentence gives a name: "is called osmosis".
import type { LanguageContext } from '../languageContext';
import {
  findDeterminerIndex,
  findLeadIndex,
  getToken,
  getTokenEnd,
  hasTag,
} from '../text/tokens';
import type { Token } from '../types';

const DASHES = ['–', '—', '-'];
const LABEL_SEPARATORS = [...DASHES, ':', '='];

/**
 * A hyphen needs a space before it, and a colon one after it. A pair of dashes
 * encloses an aside.
 */
export function isLabelSeparator(tokens: Token[], index: number): boolean {
  const { word, start } = getToken(tokens, index);
  return (
    LABEL_SEPARATORS.includes(word.text) &&
    !(
      DASHES.includes(word.text) &&
      tokens.slice(index + 1).some(token => token.word === word)
    ) &&
    (word.text === '-'
      ? getTokenEnd(tokens[index - 1]) < start
      : getTokenEnd(tokens[index]) < getToken(tokens, index + 1).start ||
        word.text !== ':')
  );
}

export function endsClause(token: Token): boolean {
  return token.tag === 'punctuation';
}

/** "wird als Osmose bezeichnet", "Unter Osmose versteht man…" */
function hasSplitNaming(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
  { cues }: LanguageContext,
): boolean {
  const verbs = cues.splitNaming.get(getToken(tokens, leadIndex).word.lower);
  if (!verbs) {
    return false;
  }
  const next = getToken(tokens, nextIndex);
  const isFronted =
    leadIndex === 0 &&
    (next.tag === 'verb' || next.word.role === 'coordinator');
  // In "Im Fall von X spricht man von Y", the name is Y.
  if (
    !isFronted &&
    next.tag === 'verb' &&
    getToken(tokens, nextIndex + 1).tag === 'pronoun'
  ) {
    return false;
  }
  const searched = isFronted || endsClause(next) ? tokens : [next];
  return searched.some(({ word }) => verbs.includes(word.lower));
}

export function isNamed(
  tokens: Token[],
  leadIndex: number,
  nextIndex: number,
  context: LanguageContext,
): boolean {
  const { namingBefore, namingAfter } = context.phrases;
  // "called simply X", "denominados conjuntamente X"
  const followsAdverb = getToken(tokens, leadIndex).tag === 'adverb';
  return (
    namingBefore.measureTo(tokens, leadIndex) > 0 ||
    (followsAdverb && namingBefore.measureTo(tokens, leadIndex - 1) > 0) ||
    (namingAfter.measureFrom(tokens, nextIndex) > 0 &&
      endsClause(getToken(tokens, nextIndex + 1))) ||
    hasSplitNaming(tokens, leadIndex, nextIndex, context)
  );
}

/** "die sogenannte X" explains nothing, unless it follows a description. */
export function isPassingName(tokens: Token[], leadIndex: number): boolean {
  const { word } = getToken(tokens, leadIndex);
  const determinerIndex = findDeterminerIndex(tokens, leadIndex);
  const isAttribute =
    word.role === 'namingParticiple' &&
    hasTag(getToken(tokens, determinerIndex), 'determiner', 'preposition');
  return (
    isAttribute &&
    getToken(tokens, findLeadIndex(tokens, determinerIndex + 1)).tag !==
      'punctuation'
  );
}
