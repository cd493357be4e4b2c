import type { TextSpan } from '../../domain/textBlock';
import type { LanguageContext } from '../languageContext';
import { UPPERCASE } from './splitWords';

const SENTENCE_END = new RegExp(
  `[.!?…](?: ?["”»“’)\\]])*(?:\\[\\d+\\])* (?=["“„«¿¡(]? ?[${UPPERCASE}\\d])`,
  'g',
);
/** The longest text around a full stop that the rules below look at. */
const CONTEXT_LENGTH = 24;
/** Bounds the work per step on text that has no punctuation. */
const MAX_SENTENCE_LENGTH = 1500;

function isAbbreviationStop(
  before: string,
  after: string,
  { grammar, words, vocabulary }: LanguageContext,
): boolean {
  const lastWord = before.slice(before.search(/[^ (“"«']*$/));
  const nextWord = vocabulary.getWord(
    after.split(/[ ,]/)[0].replace(/(['’]).*/, '$1'),
  );
  const startsSentence =
    (nextWord.role !== null || nextWord.classes === 'r') &&
    nextWord.text.length > 1 &&
    !/\.$/.test(nextWord.text);
  if (words.abbreviations.has(lastWord.toLowerCase())) {
    return !(
      startsSentence && /^(chr|etc|uu|inc|jr|al|no|m|s)$/i.test(lastWord)
    );
  }
  const isInitial = /(^|[.-])[A-Za-zÉ]$|^UU$/.test(lastWord);
  const isOrdinal =
    grammar.hasOrdinalStops && /^(\d{1,2}|[IVX]+)$/.test(lastWord);
  return (
    (isInitial || isOrdinal) &&
    !startsSentence &&
    !/^(En|In|Im)$/.test(nextWord.text)
  );
}

/** Finds the end of the sentence that starts at `start`. */
function findSentenceEnd(
  text: string,
  start: number,
  context: LanguageContext,
): number {
  const window = text.slice(start, start + MAX_SENTENCE_LENGTH);
  SENTENCE_END.lastIndex = 0;
  let match = SENTENCE_END.exec(window);
  while (match) {
    const end = match.index + match[0].length;
    const before = window.slice(
      Math.max(0, match.index - CONTEXT_LENGTH),
      match.index,
    );
    const after = window.slice(end, end + CONTEXT_LENGTH);
    if (match[0] !== '. ' || !isAbbreviationStop(before, after, context)) {
      return start + end;
    }
    match = SENTENCE_END.exec(window);
  }
  return start + window.length;
}

/** Lazy, so that the caller can yield inside a very long paragraph. */
export function* splitSentences(
  text: string,
  context: LanguageContext,
): Generator<TextSpan> {
  let start = 0;
  while (start < text.length) {
    const end = findSentenceEnd(text, start, context);
    yield { start, end };
    start = end;
  }
}
