import type { LanguageContext } from '../languageContext';
import { exceedsStemLength } from '../questions/questionLimits';
import type { Sentence } from '../types';
import { givesName } from './remarks';
import { uncapitalize } from './splitWords';
import { tokenize } from './tokenize';

/** A longer sentence does more than give a name. */
const MAX_NAMING_TOKEN_COUNT = 16;

/**
 * Joins "This is called osmosis." to the sentence that describes the term,
 * since neither is a stem for it alone. Returns null for any other pair.
 */
export function joinNaming(
  description: Sentence,
  naming: Sentence,
  context: LanguageContext,
): Sentence | null {
  const canJoin =
    !naming.isParagraphStart &&
    naming.tokens.length <= MAX_NAMING_TOKEN_COUNT &&
    context.phrases.summaryOpeners.measureFrom(naming.tokens, 0) > 0 &&
    givesName(naming.tokens, context) &&
    description.kind === naming.kind &&
    /^[^;]+\.$/.test(description.text);
  if (!canJoin) {
    return null;
  }
  const text =
    description.text.slice(0, -1) +
    context.cues.semicolon +
    uncapitalize(naming.text);
  return exceedsStemLength(text)
    ? null
    : {
        ...description,
        text,
        tokens: tokenize(text, false, context),
        emphasizedTexts: [
          ...description.emphasizedTexts,
          ...naming.emphasizedTexts,
        ],
      };
}
