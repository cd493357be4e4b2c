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
import { joinNaming } from './joinNaming';
import { removeConnectives } from './removeConnectives';
import { splitClauses } from './splitClauses';
import { splitSentences } from './splitSentences';
import { toLower } from './splitWords';
import { tokenize } from './tokenize';
import { getToken } from './tokens';

/** A shorter sentence before a colon only announces what follows. */
const MIN_LEAD_IN_TOKEN_COUNT = 14;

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

/**
 * "Esters form from an acid and an alcohol:" is a whole fact, unlike
 * "…has three parts:" and "…by the formula:".
 */
function closeLeadIn(text: string, tokens: Token[]): string | null {
  const isWholeFact =
    text.endsWith(':') &&
    tokens.length >= MIN_LEAD_IN_TOKEN_COUNT &&
    getToken(tokens, tokens.length - 2).tag === 'noun' &&
    getToken(tokens, tokens.length - 3).word.role !== 'definiteArticle' &&
    tokens.every(({ word }) => word.role !== 'numeral');
  return isWholeFact ? text.replace(/ ?:$/, '.') : null;
}

function readText(
  rawText: string,
  isHeading: boolean,
  context: LanguageContext,
): Pick<Sentence, 'text' | 'tokens'> {
  const text = cleanSentence(rawText, context);
  const tokens = hasWebAddress(text) ? [] : tokenize(text, isHeading, context);
  const edited =
    removeConnectives(text, tokens, context) ?? closeLeadIn(text, tokens);
  return edited
    ? { text: edited, tokens: tokenize(edited, isHeading, context) }
    : { text, tokens };
}

/** The sentence itself or, if it can be split, each of its clauses. */
function splitSentence(whole: Sentence, context: LanguageContext): Sentence[] {
  const clauses = splitClauses(whole.text, whole.tokens, context);
  if (!clauses) {
    return [whole];
  }
  const isHeading = whole.kind === 'heading';
  const rest: Sentence = {
    ...whole,
    ...readText(clauses.second, isHeading, context),
    kind: clauses.isSecondDependent ? 'aside' : whole.kind,
    isParagraphStart: false,
  };
  return [
    { ...whole, ...readText(clauses.first, isHeading, context) },
    ...splitSentence(rest, context),
  ];
}

/** Appends `sentence`, or joins it to the last one if it only names that. */
function appendOrJoin(
  sentences: Sentence[],
  sentence: Sentence,
  context: LanguageContext,
): void {
  const lastIndex = sentences.length - 1;
  const joined =
    lastIndex >= 0 && joinNaming(sentences[lastIndex], sentence, context);
  if (joined) {
    sentences[lastIndex] = joined;
  } else {
    sentence.index = sentences.length;
    sentences.push(sentence);
  }
}

/** Appends the sentence at `span`, as several if its clauses can be split. */
function appendSentence(
  sentences: Sentence[],
  passage: Passage,
  span: TextSpan,
  context: LanguageContext,
): void {
  const { kind } = passage;
  const isHeading = kind === 'heading';
  const previous = sentences[sentences.length - 1];
  const rawText = passage.text.slice(span.start, span.end);
  const { text, tokens } = readText(rawText, isHeading, context);
  const whole: Sentence = {
    index: sentences.length,
    text,
    tokens,
    page: getPage(passage, span.start),
    kind,
    headingIndex: getHeadingIndex(previous),
    isParagraphStart: span.start === 0,
    emphasizedTexts: listEmphasizedTexts(passage, span),
  };
  const parts = splitSentence(addSlideTitle(whole, previous, context), context);
  parts.forEach(part => appendOrJoin(sentences, part, context));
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
