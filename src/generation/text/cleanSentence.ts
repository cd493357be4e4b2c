import type { LanguageContext } from '../languageContext';
import type { Vocabulary } from '../lexicon/Vocabulary';
import { exceedsStemLength } from '../questions/questionLimits';
import { capitalize, splitWords, toLower, UPPERCASE } from './splitWords';

const BRACKETED_TEXT = / ?\(([^()]*)\)| ?\[([^[\]]*)\]/g;
/** "Smith & Lee, 2004" or "Smith 2004", but not "Paris, 14 July 1789". */
const CITATION = new RegExp(
  `et al\\.|n\\.d\\.|^[^\\d]*[${UPPERCASE}][^ \\d]+,? (1[89]|20)\\d\\d[a-z]?($|[;,:] )`,
);
const FOOTNOTE_MARK = /^[\d ,–-]+$/;
/** "Definition 2.1", or a list number that extraction left in the text. */
const LEADING_NUMBER = new RegExp(
  `^(?:D[eé]finition|Definición|Satz) \\d+(?:\\.\\d+)*:? (?=[${UPPERCASE}])`,
);
/** In brackets, or between dashes that have a space on their outer sides. */
const INSERTION = / \([^()]*\)| [—–-] ?[^\d —–][^—–]*?( -|[—–])(?=[ ,])/g;
/** What lost footnote marks leave before a comma or the full stop: ",." */
const STRAY_PUNCTUATION = /[ ,]+(?=, |\.$)/g;
const LEAD_TOKEN_COUNT = 4;
const MAX_GLOSS_TOKEN_COUNT = 9;
const MAX_OPENER_LENGTH = 28;

/** Long text in brackets, unless it gives a year or a condition of the fact. */
function isDigression(
  content: string,
  tokens: string[],
  vocabulary: Vocabulary,
): boolean {
  return (
    tokens.length > MAX_GLOSS_TOKEN_COUNT &&
    vocabulary.getWord(tokens[0]).role !== 'subordinator' &&
    !/\d{4}/.test(content)
  );
}

function isReference(
  content: string,
  { words, vocabulary }: LanguageContext,
): boolean {
  const tokens = splitWords(toLower(content));
  return (
    tokens.every(word => vocabulary.getWord(word).role !== null) ||
    (CITATION.test(content) && !tokens.some(word => words.months.has(word))) ||
    isDigression(content, tokens, vocabulary) ||
    /[=<>\u0250-\u02AF]|https?:|www\./.test(content) ||
    tokens
      .slice(0, LEAD_TOKEN_COUNT)
      .some(
        word => words.documentParts.has(word) || words.etymologyLeads.has(word),
      )
  );
}

function removeReferences(text: string, context: LanguageContext): string {
  return text.replace(
    BRACKETED_TEXT,
    (match, round?: string, square?: string) =>
      FOOTNOTE_MARK.test(square ?? '') ||
      isReference(round ?? square ?? '', context)
        ? ''
        : match,
  );
}

/** For a sentence that is all or part of a block quotation. */
function removeOuterQuotes(text: string): string {
  const start = '"“„«'.includes(text[0]) ? 1 : 0;
  const end = text.length - ('"”“»'.includes(text[text.length - 1]) ? 1 : 0);
  const inner = text.slice(start, end);
  return inner.length === text.length || /["“”„«»]/.test(inner)
    ? text
    : inner.trim();
}

/** Makes a sentence that is too long for a stem shorter by its insertions. */
function removeInsertions(text: string): string {
  return exceedsStemLength(text) ? text.replace(INSERTION, '') : text;
}

function removeOpener(text: string, context: LanguageContext): string {
  const commaIndex = text.indexOf(', ');
  if (commaIndex < 0 || commaIndex > MAX_OPENER_LENGTH) {
    return text;
  }
  const opener = toLower(text.slice(0, commaIndex));
  return context.phrases.removableOpeners.has(opener)
    ? capitalize(text.slice(commaIndex + 2))
    : text;
}

/**
 * Removes what ties a sentence to its page without being part of its fact:
 * citations, figure references, etymologies, digressions in brackets and an
 * opener such as "However,".
 */
export function cleanSentence(text: string, context: LanguageContext): string {
  const unquoted = removeOuterQuotes(text.trim()).replace(LEADING_NUMBER, '');
  const hasBrackets = unquoted.includes('(') || unquoted.includes('[');
  const withoutReferences = hasBrackets
    ? removeReferences(unquoted, context)
    : unquoted;
  return removeOpener(removeInsertions(withoutReferences), context).replace(
    STRAY_PUNCTUATION,
    '',
  );
}
