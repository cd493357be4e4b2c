import type { AnalyzedDocument } from '../analyzeDocument';
import { getToken } from '../text/tokens';
import type { Sentence } from '../types';

/** In sentences from the start of the document. */
const MAX_DEPTH = 200;
/** How many sentences on each side are near. */
const NEARBY_SENTENCE_COUNT = 5;

/** Where a sentence stands, and what the text around it does. */
export interface Surroundings {
  paragraphStart: boolean;
  sectionStart: boolean;
  /** From 0 to 1. The later a sentence comes, the more it takes as known. */
  depth: number;
  /** A list item, a table cell or a line of a slide. */
  note: boolean;
  afterColon: boolean;
  /** Near a formula, or after "Suppose…". */
  workedExample: boolean;
  /** How many sentences nearby define a term, as expository text does. */
  nearbyDefinitions: number;
}

function hasFormula({ text }: Sentence): boolean {
  return text.includes('=') || text.includes('→') || text.includes('×');
}

export function describeSurroundings(
  { index, headingIndex, isParagraphStart, kind }: Sentence,
  { sentences, mentionsBySentence, context }: AnalyzedDocument,
): Surroundings {
  const start = Math.max(0, index - NEARBY_SENTENCE_COUNT);
  const end = index + NEARBY_SENTENCE_COUNT + 1;
  const isInstruction = ({ tokens }: Sentence): boolean =>
    context.words.instructionVerbs.has(getToken(tokens, 0).word.lower);
  return {
    paragraphStart: isParagraphStart,
    sectionStart: headingIndex === index - 1,
    depth: Math.sqrt(Math.min(1, index / MAX_DEPTH)),
    note: kind === 'note',
    afterColon: index > 0 && sentences[index - 1].text.endsWith(':'),
    workedExample:
      sentences.slice(start, end).some(hasFormula) ||
      sentences.slice(start, index).some(isInstruction),
    nearbyDefinitions: mentionsBySentence
      .slice(start, end)
      .filter(mentions => mentions.some(({ definition }) => definition)).length,
  };
}
