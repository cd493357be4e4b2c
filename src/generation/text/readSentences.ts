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
import { removeConnectives } from './removeConnectives';
import { splitClauses } from './splitClauses';
import { splitSentences } from './splitSentences';
import { toLower } from './splitWords';
import { tokenize } from './tokenize';

function hasWebAddress(text: string): boolean {
  return text.includes('://') || text.includes('www.');
}

function getPage(
  { page, pageBreaks = [] }: Passage,
  offset: number,
): number | null {
  return (
    pageBreaks.filter(pageBreak => pageBreak.offset <= offset).pop()?.page ??
    page
  );
}

/** The index of the heading above the sentence that follows `previous`. */
function getHeadingIndex(previous: Sentence | undefined): number {
  return previous?.kind === 'heading'
    ? previous.index
    : previous?.headingIndex ?? -1;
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

/** On a slide, the title is the subject of a first bullet that has none. */
function addSlideTitle(
  sentence: Sentence,
  previous: Sentence | undefined,
  context: LanguageContext,
): Sentence {
  const takesTitle =
    sentence.kind === 'note' &&
    previous?.kind === 'heading' &&
    isLabel(previous.text) &&
    !isLabel(sentence.text) &&
    !sentence.text.includes(':') &&
    isFragment(sentence.tokens);
  if (!takesTitle) {
    return sentence;
  }
  const text = joinLabel(previous.text, sentence.text);
  return { ...sentence, text, tokens: tokenize(text, false, context) };
}

/** Appends the sentence at `span`, as two when its clauses can be split. */
function appendSentence(
  sentences: Sentence[],
  passage: Passage,
  span: TextSpan,
  context: LanguageContext,
): void {
  const { kind } = passage;
  const createSentence = (rawText: string): Sentence => {
    const cleaned = cleanSentence(rawText, context);
    const tokens = hasWebAddress(cleaned.text)
      ? []
      : tokenize(cleaned.text, kind === 'heading', context);
    const shortened = removeConnectives(cleaned.text, tokens, context);
    return {
      index: sentences.length,
      text: shortened ?? cleaned.text,
      tokens: shortened
        ? tokenize(shortened, kind === 'heading', context)
        : tokens,
      page: getPage(passage, span.start),
      kind,
      headingIndex: getHeadingIndex(sentences[sentences.length - 1]),
      isParagraphStart: span.start === 0,
      hasLostLink: cleaned.hasLostLink || shortened !== null,
      emphasizedTexts: listEmphasizedTexts(passage, span),
    };
  };
  const whole = createSentence(passage.text.slice(span.start, span.end));
  const clauses = splitClauses(whole.text, whole.tokens, context);
  if (clauses) {
    sentences.push({
      ...createSentence(clauses.first),
      hasLostLink: whole.hasLostLink,
    });
    sentences.push({
      ...createSentence(clauses.second),
      kind: clauses.isSecondDependent ? 'aside' : kind,
      hasLostLink: true,
      isParagraphStart: false,
    });
  } else {
    sentences.push(
      addSlideTitle(whole, sentences[sentences.length - 1], context),
    );
  }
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
      appendSentence(sentences, passage, span, context);
      readLength += span.end - span.start;
      if (slicer.isSliceExpired()) {
        onProgress(Math.min(1, readLength / totalLength));
        await slicer.yieldToEventLoop();
      }
    }
  }
  return sentences;
}
