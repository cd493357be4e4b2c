import type { TextBlock, TextSpan } from '../../domain/textBlock';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { LanguageContext } from '../languageContext';
import type { Sentence, Token } from '../types';
import { cleanSentence } from './cleanSentence';
import {
  collectPassages,
  isLabel,
  joinLabel,
  type Passage,
} from './collectPassages';
import { splitSentences } from './splitSentences';
import { toLower } from './splitWords';
import { tokenize } from './tokenize';

function getPage(
  { page, pageBreaks = [] }: Passage,
  offset: number,
): number | null {
  return (
    pageBreaks.filter(pageBreak => pageBreak.offset <= offset).pop()?.page ??
    page
  );
}

function listEmphasizedTexts(
  { text, emphasis }: Passage,
  span: TextSpan,
): string[] {
  return emphasis
    .filter(({ start, end }) => start >= span.start && end <= span.end)
    .map(({ start, end }) =>
      toLower(text.slice(start, end)).replace(/^ +|[ .,:;]+$/g, ''),
    );
}

/** "A non-profit that…", "Removes barriers…": no subject of its own. */
function isFragment(tokens: Token[]): boolean {
  const clauseEnd = tokens.findIndex(({ word }) => word.role === 'relative');
  const mainClause = clauseEnd < 0 ? tokens : tokens.slice(0, clauseEnd);
  return (
    tokens[0]?.tag === 'verb' ||
    mainClause.every(({ tag }) => tag !== 'verb' && tag !== 'participle')
  );
}

function createSentence(
  passage: Passage,
  span: TextSpan,
  previous: Sentence | undefined,
  context: LanguageContext,
): Sentence {
  const { kind } = passage;
  const cleaned = cleanSentence(
    passage.text.slice(span.start, span.end),
    context,
  );
  const tokens = tokenize(cleaned.text, kind === 'heading', context);
  // On a slide, the title is the subject of the first bullet.
  const takesTitle =
    kind === 'note' &&
    previous?.kind === 'heading' &&
    isLabel(previous.text) &&
    !isLabel(cleaned.text) &&
    !cleaned.text.includes(':') &&
    isFragment(tokens);
  const text = takesTitle
    ? joinLabel(previous.text, cleaned.text)
    : cleaned.text;
  return {
    index: previous ? previous.index + 1 : 0,
    text,
    tokens: takesTitle ? tokenize(text, false, context) : tokens,
    page: getPage(passage, span.start),
    kind,
    isParagraphStart: span.start === 0,
    hasLostOpener: cleaned.hasLostOpener,
    emphasizedTexts: listEmphasizedTexts(passage, span),
  };
}

/** Turns blocks into cleaned sentences with tagged tokens. */
export async function readSentences(
  blocks: TextBlock[],
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<Sentence[]> {
  const totalLength = blocks.reduce((sum, { text }) => sum + text.length, 0);
  const sentences: Sentence[] = [];
  let readLength = 0;
  for (const passage of collectPassages(blocks, context)) {
    for (const span of splitSentences(passage.text, context)) {
      sentences.push(
        createSentence(passage, span, sentences[sentences.length - 1], context),
      );
      readLength += span.end - span.start;
      if (slicer.isSliceExpired()) {
        onProgress(Math.min(1, readLength / totalLength));
        await slicer.yieldToEventLoop();
      }
    }
  }
  return sentences;
}
