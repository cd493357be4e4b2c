import { assertMaxTextLength } from '../assertTextLength';
import { DocxParagraph } from './DocxParagraph';
import { EquationReader } from './EquationReader';
import { applyProperty, type Formatting } from './formatting';
import type { StyleSheet } from './StyleSheet';
import { convertSymbol, convertSymbolFontText } from './symbolFonts';
import {
  getWordAttribute,
  type AttributeGetter,
  type XmlHandler,
} from './XmlStream';

/** A text box nests paragraphs inside a run, so this state forms a stack. */
interface ParagraphState {
  paragraph: DocxParagraph;
  run: Formatting;
  openProperties: 'paragraph' | 'paragraph-mark' | 'run' | undefined;
  /** For each open field, whether its instruction is still being read. */
  fields: boolean[];
}

interface RowState {
  /** The index in `paragraphs` at which each cell starts, and its column. */
  cells: { startIndex: number; columnIndex: number }[];
  columnCount: number;
}

/** Collects the paragraphs of the main part. Reads from a `ContentFilter`. */
export class BodyReader implements XmlHandler {
  /** In the order of their start, so a text box follows its anchor. */
  readonly paragraphs: DocxParagraph[] = [];

  private readonly styles: StyleSheet;
  private readonly outerStates: (ParagraphState | undefined)[] = [];
  private readonly outerRows: RowState[] = [];
  private state: ParagraphState | undefined;
  private row: RowState = { cells: [], columnCount: 0 };
  private equation: EquationReader | undefined;
  private isInText = false;
  private textLength = 0;

  constructor(styles: StyleSheet) {
    this.styles = styles;
  }

  openElement(name: string, getAttributes: AttributeGetter): void {
    if (this.state?.openProperties) {
      this.openProperty(this.state, name, getAttributes);
    } else if (this.equation || name === 'm:oMath') {
      this.equation ??= new EquationReader();
      this.equation.openElement(name, getAttributes);
    } else if (
      !this.state ||
      !this.openInline(this.state, name, getAttributes)
    ) {
      this.openBlock(name, getAttributes);
    }
  }

  closeElement(name: string): void {
    if (this.equation) {
      const text = this.equation.closeElement();
      if (text !== undefined) {
        this.equation = undefined;
        this.appendText(text, {});
      }
    } else if (this.state?.openProperties) {
      this.closeProperty(this.state, name);
    } else if (name === 'w:t') {
      this.isInText = false;
    } else if (name === 'w:p') {
      this.closeParagraph();
    } else if (name === 'w:tr') {
      this.closeRow();
    }
  }

  addText(text: string): void {
    if (this.equation) {
      this.equation.addText(text);
    } else if (this.isInText && this.state) {
      const { run } = this.state;
      this.appendText(
        run.isSymbolFont ? convertSymbolFontText(text) : text,
        run,
      );
    }
  }

  private openBlock(name: string, getAttributes: AttributeGetter): void {
    switch (name) {
      case 'w:p': {
        const paragraph = new DocxParagraph();
        this.paragraphs.push(paragraph);
        this.outerStates.push(this.state);
        this.state = {
          paragraph,
          run: {},
          openProperties: undefined,
          fields: [],
        };
        break;
      }
      case 'w:tr':
        this.outerRows.push(this.row);
        this.row = { cells: [], columnCount: 0 };
        break;
      case 'w:tc':
        this.row.cells.push({
          startIndex: this.paragraphs.length,
          columnIndex: this.row.columnCount++,
        });
        break;
      case 'w:gridSpan':
        this.row.columnCount +=
          (Number(getWordAttribute(getAttributes)) || 1) - 1;
        break;
    }
  }

  /** Returns false for an element that is not a paragraph's inline content. */
  private openInline(
    state: ParagraphState,
    name: string,
    getAttributes: AttributeGetter,
  ): boolean {
    switch (name) {
      case 'w:r':
        state.run = {};
        return true;
      case 'w:t':
        this.isInText = true;
        return true;
      case 'w:rPr':
        state.openProperties = 'run';
        return true;
      case 'w:pPr':
        state.openProperties = 'paragraph';
        return true;
      case 'w:tab':
      case 'w:ptab':
        this.appendText(' ', state.run);
        return true;
      case 'w:noBreakHyphen':
        this.appendText('-', state.run);
        return true;
      case 'w:br':
      case 'w:cr':
        this.countText(1);
        state.paragraph.addLineBreak();
        return true;
      case 'w:sym': {
        const fontName = getWordAttribute(getAttributes, 'font') ?? '';
        const code = parseInt(
          getWordAttribute(getAttributes, 'char') ?? '',
          16,
        );
        this.appendText(convertSymbol(fontName, code), state.run);
        return true;
      }
      case 'w:fldChar': {
        const type = getWordAttribute(getAttributes, 'fldCharType');
        if (type !== 'begin') {
          state.fields.pop();
        }
        if (type !== 'end') {
          state.fields.push(type === 'begin');
        }
        return true;
      }
      default:
        return false;
    }
  }

  private openProperty(
    state: ParagraphState,
    name: string,
    getAttributes: AttributeGetter,
  ): void {
    const { paragraph, openProperties } = state;
    if (openProperties === 'run') {
      applyProperty(state.run, name, getAttributes);
    } else if (openProperties === 'paragraph-mark') {
      paragraph.isMergedWithNext ||= name === 'w:del' || name === 'w:moveFrom';
    } else if (name === 'w:rPr') {
      state.openProperties = 'paragraph-mark';
    } else if (name === 'w:framePr') {
      const dropCap = getWordAttribute(getAttributes, 'dropCap') ?? 'none';
      paragraph.isMergedWithNext ||= dropCap !== 'none';
    } else {
      applyProperty(paragraph.formatting, name, getAttributes);
    }
  }

  private closeProperty(state: ParagraphState, name: string): void {
    const { paragraph, openProperties } = state;
    if (name === 'w:pPr') {
      paragraph.formatting = this.styles.resolveFormatting(
        paragraph.formatting,
      );
      state.openProperties = undefined;
    } else if (name === 'w:rPr' && openProperties === 'run') {
      state.run = this.styles.resolveFormatting(state.run);
      state.openProperties = undefined;
    } else if (name === 'w:rPr') {
      state.openProperties = 'paragraph';
    }
  }

  private closeParagraph(): void {
    this.state?.paragraph.endScript();
    const { paragraphs } = this;
    if (paragraphs[paragraphs.length - 1]?.isEmpty()) {
      const [emptyParagraph] = paragraphs.splice(-1);
      if (paragraphs.length > 0) {
        // A mark that survives ends the text that was merged up to it.
        paragraphs[paragraphs.length - 1].isMergedWithNext &&=
          emptyParagraph.isMergedWithNext;
      }
    }
    this.state = this.outerStates.pop();
  }

  /** A row of one cell is a framed passage, and its paragraphs stay prose. */
  private closeRow(): void {
    const { cells } = this.row;
    if (cells.length > 1) {
      cells.forEach(({ startIndex, columnIndex }, cellIndex) => {
        const endIndex = cells[cellIndex + 1]?.startIndex;
        for (const paragraph of this.paragraphs.slice(startIndex, endIndex)) {
          paragraph.columnIndex ??= columnIndex;
        }
      });
    }
    this.row = this.outerRows.pop() ?? this.row;
  }

  private appendText(text: string, run: Formatting): void {
    if (!this.state || this.state.fields.includes(true)) {
      return;
    }
    const { paragraph } = this.state;
    const isHidden = run.isHidden ?? paragraph.formatting.isHidden;
    if (!isHidden && !run.isStruck && !paragraph.formatting.isNavigation) {
      this.countText(text.length);
      paragraph.addText(text, run);
    }
  }

  private countText(length: number): void {
    this.textLength += length;
    assertMaxTextLength(this.textLength);
  }
}
