import { MAX_CHOICE_LENGTH } from '../../domain/limits';
import { measureTermKeywords } from '../keywords/measureKeywords';
import type { LanguageContext } from '../languageContext';
import { hasStemLength } from '../questions/questionLimits';
import { toComparable } from '../siblings/conflicts';
import { isContentToken } from '../text/tokens';
import type { Word } from '../types';
import type { Slot } from './createSlots';
import { splitStem, type SplitStem } from './splitStem';

/** The stem as a learner sees it. */
export interface Stem extends SplitStem {
  slot: Slot;
  /** A result of `toComparable`. */
  comparable: string;
  /** Its content words. */
  words: Word[];
  /** A result of `measureTermKeywords`. */
  keywords: number;
}

/** Null when the stem would show the answer or break a length limit. */
export function createStem(slot: Slot, context: LanguageContext): Stem | null {
  const { mention, answer } = slot;
  const { before, after, echoes } = splitStem(slot, context);
  const visibleText = `${before} 0 ${after}`;
  const comparable = toComparable(visibleText);
  if (
    comparable.includes(toComparable(mention.text)) ||
    answer.length > MAX_CHOICE_LENGTH ||
    !hasStemLength(before + answer + after)
  ) {
    return null;
  }
  return {
    slot,
    before,
    after,
    echoes,
    comparable,
    keywords: measureTermKeywords(mention, context),
    words: mention.sentence.tokens
      .filter(
        (token, index) =>
          (index < mention.first || index > mention.last) &&
          isContentToken(token) &&
          visibleText.includes(token.word.text),
      )
      .map(({ word }) => word),
  };
}
