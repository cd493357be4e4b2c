import { findBest } from '../collections';
import type { TextBlock } from '../../domain/textBlock';
import type { LanguageContext } from '../languageContext';
import type { Sentence } from '../types';
import { toLower } from './splitWords';

const MAX_LABEL_WORD_COUNT = 6;
const MAX_HEADING_LENGTH = 80;
const MAX_CAPTION_LENGTH = 800;
export const SECTION_NUMBER = /^[\d.]+ /;
const CLOSING_PUNCTUATION = /[.!?:;,]["”»“)]?$/;

/** A block with its function in the document. */
export interface Passage extends Omit<TextBlock, 'kind'> {
  kind: Sentence['kind'];
}

function isHeading({ kind, text }: TextBlock): boolean {
  return (
    kind === 'heading' ||
    (kind === 'paragraph' &&
      text.length <= MAX_HEADING_LENGTH &&
      !CLOSING_PUNCTUATION.test(text) &&
      !/[:=] | [–—-] /.test(text))
  );
}

export function isLabel(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    text.split(' ').length <= MAX_LABEL_WORD_COUNT &&
    !/[.!?;,]$/.test(text)
  );
}

/** A term on one line and its definition, in lowercase, on the next. */
function isGlossaryPair(
  block: TextBlock,
  next: TextBlock | undefined,
): boolean {
  return (
    next?.kind === 'paragraph' &&
    (block.kind === 'paragraph' || block.kind === 'heading') &&
    isLabel(block.text) &&
    !isLabel(next.text) &&
    /^[a-zß-ÿ]{2}/.test(next.text)
  );
}

export function joinLabel(label: string, description: string): string {
  return `${label.replace(/ ?:$/, '')}: ${description}`;
}

function joinGlossaryPair(label: TextBlock, definition: TextBlock): Passage {
  return {
    kind: 'note',
    text: joinLabel(label.text, definition.text),
    emphasis: [],
    page: label.page,
  };
}

/** The cells of the table row that starts at `start`. */
function readRow(blocks: TextBlock[], start: number): TextBlock[] {
  let end = start + 1;
  while ((blocks[end]?.columnIndex ?? 0) > 0) {
    end += 1;
  }
  return blocks.slice(start, end);
}

/** A row whose first cell is a term is defined by its longest cell. */
function collectRowPassages([label, ...cells]: TextBlock[]): Passage[] {
  const definition = findBest(cells, cell => cell.text.length);
  const isEntry =
    definition &&
    isLabel(label.text) &&
    !/^[\d.]+$/.test(label.text) &&
    definition.text.length > label.text.length;
  const notes = (
    isEntry ? cells.filter(cell => cell !== definition) : [label, ...cells]
  ).map((cell): Passage => ({ ...cell, kind: 'note' }));
  return isEntry ? [joinGlossaryPair(label, definition), ...notes] : notes;
}

function isCaption(text: string, { words }: LanguageContext): boolean {
  const firstWord = /^([^ .]+)\.? ?\d+(?:[.-]\d+)*[.:]? [^a-z]/.exec(text)?.[1];
  return (
    text.length <= MAX_CAPTION_LENGTH &&
    words.documentParts.has(toLower(firstWord ?? ''))
  );
}

/**
 * Joins the terms of a glossary to their definitions, marks headings and
 * captions, and drops reference lists and exercises.
 */
export function* collectPassages(
  blocks: TextBlock[],
  context: LanguageContext,
): Generator<Passage> {
  let isSkipping = false;
  for (let index = 0; index < blocks.length; index += 1) {
    const block = blocks[index];
    if (isHeading(block)) {
      const title = block.text.replace(SECTION_NUMBER, '');
      isSkipping = context.cues.skippedHeadings.test(title);
    }
    if (isSkipping) {
      continue;
    }
    if (block.columnIndex === 0) {
      const row = readRow(blocks, index);
      index += row.length - 1;
      yield* collectRowPassages(row);
    } else if (isGlossaryPair(block, blocks[index + 1])) {
      index += 1;
      yield joinGlossaryPair(block, blocks[index]);
    } else if (isHeading(block)) {
      yield { ...block, kind: 'heading' };
    } else if (isCaption(block.text, context)) {
      yield { ...block, kind: 'aside' };
    } else {
      yield { ...block, kind: block.kind === 'paragraph' ? 'prose' : 'note' };
    }
  }
}
