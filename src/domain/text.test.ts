import { cleanText } from './text';

it.each([
  ['removes NUL', 'a\0b', 'ab'],
  ['keeps a surrogate pair', 'a😀b', 'a😀b'],
  ['replaces a lone high surrogate', 'a\uD83Db', 'a\uFFFDb'],
  ['keeps the letter before a lone low surrogate', 'a\uDE00b', 'a\uFFFDb'],
  ['keeps the pair before a lone low surrogate', '😀\uDE00', '😀\uFFFD'],
])('cleanText %s', (_name, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});
