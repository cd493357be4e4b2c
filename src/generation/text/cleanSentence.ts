import type { LanguageContext } from '../languageContext';
import { exceedsStemLength } from '../questions/questionLimits';
import { opensRestriction } from './clauses';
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
const INSERTION = / \(([^()]*)\)| [—–-] ?([^\d —–][^—–]*?)(?: -|[—–])(?=[ ,])/g;
/** What lost footnote marks leave before a comma or the full stop: ",." */
const STRAY_PUNCTUATION = /[ ,]+(?=, |\.$)/g;
const LEAD_TOKEN_COUNT = 4;
const RESTRICTION_LEAD_TOKEN_COUNT = 2;
const MAX_GLOSS_TOKEN_COUNT = 9;
const MAX_OPENER_LENGTH = 28;

/** Whether the fact needs the insertion `content`: "if dry", "or not". */
function isRestriction(content: string, context: LanguageContext): boolean {
  return splitWords(toLower(content))
    .slice(0, RESTRICTION_LEAD_TOKEN_COUNT)
    .some(word => opensRestriction(word, context));
}

/** Function words alone, or long text that gives no year. */
function isDigression(
  content: string,
  tokens: string[],
  context: LanguageContext,
): boolean {
  const isDispensable =
    tokens.every(word => context.vocabulary.getWord(word).role !== null) ||
    (tokens.length > MAX_GLOSS_TOKEN_COUNT && !/\d{4}/.test(content));
  return isDispensable && !isRestriction(content, context);
}

function isReference(content: string, context: LanguageContext): boolean {
  const { words } = context;
  const tokens = splitWords(toLower(content));
  return (
    (CITATION.test(content) && !tokens.some(word => words.months.has(word))) ||
    isDigression(content, tokens, context) ||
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
function removeInsertions(text: string, context: LanguageContext): string {
  return exceedsStemLength(text)
    ? text.replace(INSERTION, (match, bracketed?: string, dashed?: string) =>
        isRestriction(bracketed ?? dashed ?? '', context) ? match : '',
      )
    : text;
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
  const shortened = removeInsertions(withoutReferences, context);
  return removeOpener(shortened, context).replace(STRAY_PUNCTUATION, '');
}
