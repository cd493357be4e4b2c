// Evidence of whether a line break falls inside a sentence. Lines are trimmed.

const TAIL_LENGTH = 12;
const MAX_TITLE_LENGTH = 90;
const MAX_TITLE_WORD_COUNT = 12;
const SENTENCE_END = /[.!?…:][\s"'”’“»)\]*_]*$/;
const LOWERCASE_START = /^[("“„«*_]*[a-zß-öø-ÿœ](?![A-Z])/;
const OPEN_PUNCTUATION = /(?:[,(«„]|\S[-\u00ad\u2010])$/;

/** Articles, prepositions and conjunctions, with which no sentence ends. */
const FUNCTION_WORD_END = new RegExp(
  ` (?:${[
    'the|an?|of|in|on|at|to|by|for|from|with|and|or|as|that|is|are|was|were',
    'el|la|los|las|una?|del?|al|en|con|por|para|y|que',
    'les?|une|des|du|aux?|à|dans|par|pour|sur|et|ou',
    'der|die|das|de[mn]|eine[mnrs]?|im|am|vo[mn]|zu[mr]|für|und|oder',
  ].join('|')})$`,
);

/** "term: definition", "term – definition" or "term = definition". */
const DEFINITION = /^[^\s:.,;][^:.,;]{0,48}(?::\**| [-–—=]) \S/;

/** Below this length, a line without a final period is a title or a note. */
export const MIN_WRAPPED_LINE_LENGTH = 40;

export function endsSentence(line: string): boolean {
  return SENTENCE_END.test(line.slice(-TAIL_LENGTH));
}

export function startsLowercase(line: string): boolean {
  return LOWERCASE_START.test(line.slice(0, TAIL_LENGTH));
}

export function endsMidPhrase(line: string): boolean {
  const tail = line.slice(-TAIL_LENGTH);
  return OPEN_PUNCTUATION.test(tail) || FUNCTION_WORD_END.test(tail);
}

export function isDefinition(line: string): boolean {
  return DEFINITION.test(line);
}

/** True when `nextLine` is the glossary entry after `firstLine`..`lastLine`. */
export function isNextDefinition(
  firstLine: string,
  lastLine: string,
  nextLine: string,
): boolean {
  return (
    isDefinition(nextLine) &&
    isDefinition(firstLine) &&
    startsLowercase(nextLine) === startsLowercase(firstLine) &&
    !endsMidPhrase(lastLine)
  );
}

/** True when the wording shows that `nextLine` continues `firstLine`..`lastLine`. */
export function isSentenceContinued(
  firstLine: string,
  lastLine: string,
  nextLine: string,
): boolean {
  const isLong = lastLine.length >= MIN_WRAPPED_LINE_LENGTH;
  if (endsMidPhrase(lastLine)) {
    return isLong || startsLowercase(nextLine);
  }
  return (
    isLong &&
    !endsSentence(lastLine) &&
    startsLowercase(nextLine) &&
    // Among notes typed in lowercase, a lowercase start means nothing.
    !startsLowercase(firstLine)
  );
}

/** Short, capitalized and without final punctuation. */
export function isTitleLike(line: string): boolean {
  return (
    line.length <= MAX_TITLE_LENGTH &&
    line.split(' ').length <= MAX_TITLE_WORD_COUNT &&
    !startsLowercase(line) &&
    !endsSentence(line) &&
    !/[,;]$/.test(line)
  );
}
