import { MAX_CHOICE_LENGTH } from '../../domain/limits';
import type { LanguageContext } from '../languageContext';
import { collectRoots, toComparable } from './conflicts';
import type { Slot } from './createSlots';
import { hasStemLength } from './questionLimits';
import { measureClues } from './sentenceEvidence';
import { splitStem, type SplitStem } from './splitStem';

/** The stem as a learner sees it. */
export interface Stem extends SplitStem {
  slot: Slot;
  /** A result of `toComparable`. */
  comparable: string;
  /** The roots of its content words. */
  roots: Set<string>;
  /** A result of `measureClues`. */
  clues: number;
}

/** Null when the stem would show the answer or break a length limit. */
export function createStem(slot: Slot, context: LanguageContext): Stem | null {
  const { mention, answer } = slot;
  const { before, after, sourceSentence, echoes } = splitStem(slot, context);
  const comparable = toComparable(`${before} 0 ${after}`);
  if (
    comparable.includes(toComparable(mention.text)) ||
    answer.length > MAX_CHOICE_LENGTH ||
    !hasStemLength(sourceSentence)
  ) {
    return null;
  }
  return {
    slot,
    before,
    after,
    sourceSentence,
    echoes,
    comparable,
    roots: collectRoots(mention.sentence, mention),
    clues: measureClues(mention.sentence, mention, context),
  };
}
