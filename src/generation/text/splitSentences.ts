import type { TextSpan } from '../../domain/textBlock';
import type { LanguageContext } from '../languageContext';
import { splitWords, UPPERCASE } from './splitWords';

const SENTENCE_END = new RegExp(
  `[.!?…](?: ?["”»“’)\\]])*(?:\\[\\d+\\])* (?=["“„«¿¡(]? ?[${UPPERCASE}\\d])`,
  'g',
);
const INITIAL = /(^|[.-])[A-Za-zÉ]$|^UU$/;
const ORDINAL = /(^|[/–-])\d{1,2}$|^[IVX]+$/;
/** The longest text around a full stop that the rules below look at. */
const CONTEXT_LENGTH = 24;
/** Bounds the work per step on text that has no punctuation. */
const MAX_SENTENCE_LENGTH = 1500;

function isAbbreviationStop(
  before: string,
  after: string,
  { grammar, words, vocabulary }: LanguageContext,
): boolean {
  const lastWord = before
    .slice(before.lastIndexOf(' ') + 1)
    .replace(/^[(“"«]|^.['’]/, '');
  const isListed = words.abbreviations.has(lastWord.toLowerCase());
  const isShortForm =
    INITIAL.test(lastWord) ||
    (grammar.hasOrdinalStops && ORDINAL.test(lastWord));
  if (isListed && !words.finalAbbreviations.has(lastWord.toLowerCase())) {
    return true;
  }
  if (!isListed && !isShortForm) {
    return false;
  }
  // "…vitamin C. The body…": a function word starts a sentence, not a name.
  const { role, classes, text } = vocabulary.getWord(splitWords(after)[0]);
  return text.length === 1 || (role === null && classes !== 'r');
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
