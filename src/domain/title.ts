import { MAX_TITLE_LENGTH } from './limits';
import {
  cleanText,
  collapseWhitespace,
  truncateText,
  validateRequiredText,
  type TextError,
} from './text';

/** Starts with a letter, so that "Chapter 3.2" keeps its number. */
const FILE_EXTENSION = /\.[a-z][a-z0-9]{1,3}$/i;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  '’': "'",
};

export function createDefaultTitle(fileName: string): string {
  // iOS reports file names in decomposed form.
  const name = collapseWhitespace(cleanText(fileName).normalize('NFC'));
  const baseName = name.replace(FILE_EXTENSION, '') || name;
  return truncateText(baseName, MAX_TITLE_LENGTH).trim();
}

export function validateTitle(title: string): TextError | null {
  return validateRequiredText(title, MAX_TITLE_LENGTH);
}

function createSearchKey(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ßœæ’]/g, character => SEARCH_EQUIVALENTS[character]);
}

/** Keeps the titles that contain each word of `query`, ignoring case and accents. */
export function filterByTitle<Item extends { title: string }>(
  quizzes: Item[],
  query: string,
): Item[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return quizzes;
  }
  const queryWords = queryKey.split(' ');
  return quizzes.filter(({ title }) => {
    const titleKey = createSearchKey(title);
    return queryWords.every(word => titleKey.includes(word));
  });
}
