import type { TextBlock } from '../domain/textBlock';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { LanguageContext } from './languageContext';
import { indexNumbers, type NumberIndex } from './numbers/indexNumbers';
import type { TermIndex } from './terms/collectTerms';
import { findTerms } from './terms/findTerms';
import { findTopic, type Topic } from './terms/topic';
import { readSentences } from './text/readSentences';
import type { Sentence } from './types';

export interface AnalyzedDocument extends TermIndex {
  context: LanguageContext;
  sentences: Sentence[];
  numbers: NumberIndex;
  topic: Topic;
}

/** Finds the sentences, the terms, the numbers and the topic of a text. */
export async function analyzeDocument(
  blocks: TextBlock[],
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<AnalyzedDocument> {
  const sentences = await readSentences(blocks, context, slicer, fraction =>
    onProgress(fraction / 2),
  );
  const termIndex = await findTerms(sentences, context, slicer, fraction =>
    onProgress((1 + fraction) / 2),
  );
  return {
    ...termIndex,
    context,
    sentences,
    numbers: await indexNumbers(sentences, context, slicer),
    topic: findTopic(sentences, termIndex, context),
  };
}
