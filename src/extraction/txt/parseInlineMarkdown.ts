import type { TextRun } from '../text/buildBlock';
import { convertToScript } from '../text/convertToScript';

const MARKUP_CHARACTER = /[*_`[<\\~&]/;

/** The bounded repetitions keep unclosed marks from taking quadratic time. */
const REPLACEMENTS: [RegExp, (match: string, content: string) => string][] = [
  // A task box, an image, a footnote mark and struck text.
  [
    /^\[[ xX]\] |!\[[^\]]{0,200}\]\([^)]{0,500}\)|\[\^\w{1,20}\]|~~[^~]{1,300}~~/g,
    () => '',
  ],
  // A wiki link, then a link whose target may contain one pair of parentheses.
  [/\[\[(?:[^[\]|]{1,100}\|)?([^[\]]{1,100})\]\]/g, (_, label) => label],
  [
    /\[([^[\]]{1,300})\]\((?:[^()]|\([^()]{0,100}\)){0,500}\)/g,
    (_, label) => label,
  ],
  [/`([^`]{1,200})`/g, (_, code) => code],
  [/<(https?:[^\s>]{1,500})>/g, (_, url) => url],
  [
    /<sub>([^<]{1,40})<\/sub>/g,
    (_, text) => convertToScript(text, 'subscript'),
  ],
  [
    /<sup>([^<]{1,40})<\/sup>/g,
    (_, text) => convertToScript(text, 'superscript'),
  ],
  [
    /<(?:b|strong|i|em)>([^<]{1,300})<\/(?:b|strong|i|em)>/g,
    (_, text) => `**${text}**`,
  ],
  [/<br ?\/?>|&nbsp;|\\$/g, () => ' '],
];

/**
 * Marks count only around whole words, so that 2*3*4, snake_case and a blank
 * such as ____ stay as typed.
 */
const EMPHASIS =
  /(^|[^\w*\\À-ÿ])(\*{1,3}|_{1,3})([^\s*_](?:.{0,300}?[^\s\\])??)\2(?![\w*À-ÿ])/g;
const ESCAPED_CHARACTER = /\\([*_`[\]#.()!+|-])/g;

function removeEmphasisMarks(text: string): string {
  return text.replace(EMPHASIS, '$1$3');
}

function createRun(text: string, isEmphasized: boolean): TextRun {
  return { text: text.replace(ESCAPED_CHARACTER, '$1'), isEmphasized };
}

/** Turns Markdown emphasis into runs and removes the other inline marks. */
export function parseInlineMarkdown(markdown: string): TextRun[] {
  if (!MARKUP_CHARACTER.test(markdown)) {
    return [{ text: markdown, isEmphasized: false }];
  }
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacer]) => result.replace(pattern, replacer),
    markdown,
  );
  const runs: TextRun[] = [];
  let offset = 0;
  for (const match of text.matchAll(EMPHASIS)) {
    const [wholeMatch, precedingCharacter, , content] = match;
    runs.push(
      createRun(text.slice(offset, match.index) + precedingCharacter, false),
      createRun(removeEmphasisMarks(content), true),
    );
    offset = match.index + wholeMatch.length;
  }
  return [...runs, createRun(text.slice(offset), false)];
}
