import { measureFittingLength } from '../text/blockLength';
import type { TextRun } from '../text/buildBlock';
import { convertToScript, type ScriptPosition } from '../text/convertToScript';
import type { Formatting } from './formatting';

/** The text between two manual line breaks. */
export interface DocxLine {
  paragraph: DocxParagraph;
  runs: TextRun[];
  length: number;
}

/** Longer raised or lowered text is small print, not an exponent or index. */
const MAX_SCRIPT_LENGTH = 40;
/** In half-points. */
const MIN_SCRIPT_SHIFT = 3;
const SHORT_NUMBER = /^[\d+−–-]{1,3} ?$/;
const TAIL_LENGTH = 4;
const BRACKETED_CITATION = /^\s*(?:\[[^\]]*\]\s*)+$/;
const NUMERIC_CITATION = /^\s*\d[\d\s,–-]*$/;
const SQUARE_OR_CUBE = /^[23]\s*$/;
const ENDS_IN_PUNCTUATION = /\D[.,;:!?”»]$/;
/** Longer than the units and functions that take an exponent. */
const ENDS_IN_WORD = /[a-zß-ÿ]{4}$/;

/** Tells a typed reference mark, as in "shown.¹²", from an exponent. */
function isCitation(tail: string, superscript: string): boolean {
  if (!NUMERIC_CITATION.test(superscript)) {
    return BRACKETED_CITATION.test(superscript);
  }
  return (
    ENDS_IN_PUNCTUATION.test(tail) ||
    (ENDS_IN_WORD.test(tail) && !SQUARE_OR_CUBE.test(superscript))
  );
}

/** The visible content of one `w:p`. */
export class DocxParagraph {
  formatting: Formatting = {};
  readonly lines: DocxLine[] = [{ paragraph: this, runs: [], length: 0 }];
  /** Set in a table row of several cells. */
  columnIndex: number | undefined;
  /** Its paragraph mark is deleted, or it is a drop cap. */
  isMergedWithNext = false;

  /** Raised or lowered text is converted whole, although runs may split it. */
  private script: { position: ScriptPosition; run: TextRun } | undefined;
  private tail = '';
  private baselineOffset = 0;

  isEmpty(): boolean {
    return this.lines.length === 1 && this.lines[0].length === 0;
  }

  addText(text: string, formatting: Formatting): void {
    const isEmphasized = Boolean(formatting.isBold || formatting.isItalic);
    const position = this.findPosition(text, formatting);
    if (
      this.script?.position === position &&
      this.script.run.text.length < MAX_SCRIPT_LENGTH
    ) {
      this.script.run.text += text;
      return;
    }
    this.endScript();
    if (position === 'baseline') {
      this.baselineOffset = formatting.baselineOffset ?? 0;
      this.addRun(text, isEmphasized);
    } else {
      this.script = { position, run: { text, isEmphasized } };
    }
  }

  addLineBreak(): void {
    this.endScript();
    this.lines.push({ paragraph: this, runs: [], length: 0 });
  }

  endScript(): void {
    if (!this.script) {
      return;
    }
    const { position, run } = this.script;
    this.script = undefined;
    const isReferenceMark =
      position === 'superscript' && isCitation(this.tail, run.text);
    this.addRun(
      isReferenceMark
        ? run.text.slice(run.text.trimEnd().length)
        : convertToScript(run.text, position),
      run.isEmphasized,
    );
  }

  private findPosition(
    text: string,
    { scriptPosition, baselineOffset = 0 }: Formatting,
  ): ScriptPosition | 'baseline' {
    if (text.length > MAX_SCRIPT_LENGTH) {
      return 'baseline';
    }
    // Files converted from PDF shift a run instead of marking it as a script.
    const shift = baselineOffset - this.baselineOffset;
    const isShiftedNumber =
      Math.abs(shift) >= MIN_SCRIPT_SHIFT &&
      SHORT_NUMBER.test(text) &&
      /\S$/.test(this.tail);
    if (isShiftedNumber) {
      return shift > 0 ? 'superscript' : 'subscript';
    }
    return scriptPosition ?? 'baseline';
  }

  private addRun(text: string, isEmphasized: boolean): void {
    this.tail = (this.tail + text.slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
    let offset = 0;
    while (offset < text.length) {
      const line = this.lines[this.lines.length - 1];
      const length = measureFittingLength(text, offset, line.length);
      line.runs.push({
        text: text.slice(offset, offset + length),
        isEmphasized,
      });
      line.length += length;
      offset += length;
      if (offset < text.length) {
        this.addLineBreak();
      }
    }
  }
}
