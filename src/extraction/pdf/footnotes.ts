import type { DocumentStyle } from './DocumentStyle';
import type { TextLine } from './layoutTypes';

const MAX_FOOTNOTE_SIZE_RATIO = 0.95;
const RAISED_LABEL = /^(?:\d{1,3}|[*∗†‡§]+|[a-z])$/;
const ELEMENT_SYMBOL = /^[A-Z][a-z]?(?![a-zà-ÿ ]*[a-zà-ÿ]{2})/;

const SYMBOL_MARK = /^(?:[*∗†‡§¶,][*∗†‡§¶,\d]*|(?:\[[\w ,–-]+\])+|\d{1,3}\))$/;
const NUMERIC_MARK = /^\d{1,3}(?:[,–−-] ?\d{1,3})*,?[*∗†‡]*$/;
/** A word, a year or punctuation: nothing that takes an exponent. */
const PROSE_ENDING =
  /(?:[a-zA-ZÀ-ÿ][a-zß-ÿ]{2}\)?|[A-Z]{3}\)?|\b(?:1\d|20)\d\d\)?|[.,;:!?"”’“»%])$/;
const EXPONENT_BASE =
  /\b(?:sin|sen|cos|tan|log|mol|sec|inch|feet|foot|miles?|(?:kilo|centi)?met(?:er|re|ro)s?|chi)$/i;

/** Returns the raised label with which `line` starts a footnote. */
export function findFootnoteLabel(
  line: TextLine,
  style: DocumentStyle,
): string | null {
  const [label, body] = line.spans;
  const isFootnote =
    label.script === 'superscript' &&
    body !== undefined &&
    RAISED_LABEL.test(label.text) &&
    (line.fontSize < MAX_FOOTNOTE_SIZE_RATIO * style.bodyFontSize ||
      !ELEMENT_SYMBOL.test(body.text));
  return isFootnote ? label.text : null;
}

/**
 * Tells a reference to a footnote or a source from an exponent or a mass number.
 * `footnoteLabels` are those on the page of the superscript at `spanIndex`.
 */
export function isReferenceMark(
  line: TextLine,
  spanIndex: number,
  footnoteLabels: ReadonlySet<string>,
): boolean {
  const { text } = line.spans[spanIndex];
  const mark = text.trim();
  const textBefore = line.spans[spanIndex - 1]?.text ?? '';
  const textAfter = line.spans[spanIndex + 1]?.text ?? '';
  const isFollowedByWord = /^[A-Za-z]/.test(textAfter);
  if (SYMBOL_MARK.test(mark)) {
    return true;
  }
  const isLabel = footnoteLabels.has(mark);
  if (!isLabel && !NUMERIC_MARK.test(mark)) {
    return false;
  }
  if (text !== mark || spanIndex === 0) {
    return (
      !isFollowedByWord && line.spans[spanIndex + 1]?.script !== 'subscript'
    );
  }
  if (PROSE_ENDING.test(textBefore.slice(-6))) {
    return !EXPONENT_BASE.test(textBefore.slice(-12));
  }
  return isLabel && !/(?:^|[^a-zA-Z])(?:[a-zA-Z]|[cdkm]m|10)$/.test(textBefore);
}
