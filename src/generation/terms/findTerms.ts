import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { forEachSliced, sortByScore } from '../collections';
import type { LanguageContext } from '../languageContext';
import type { Sentence } from '../types';
import { classifyTerm } from './classifyTerm';
import { collectTerms, type TermIndex } from './collectTerms';
import { linkTerms } from './linkTerms';
import { describePerson, dropGenitiveNames, mergeSurnames } from './persons';
import { scoreTerm } from './scoreTerm';

/** Bounds the work on a long book. */
const MAX_TERM_COUNT = 700;

/** Returns the terms of the document, the most important first. */
export async function findTerms(
  sentences: Sentence[],
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<TermIndex> {
  const { terms, mentionsBySentence } = await collectTerms(
    sentences,
    context,
    slicer,
    onProgress,
  );
  await forEachSliced(mentionsBySentence, slicer, mentions =>
    linkTerms(mentions, context),
  );
  await forEachSliced(terms, slicer, term => classifyTerm(term, context));
  const mergedTerms = mergeSurnames(
    context.grammar.capitalizesNouns
      ? dropGenitiveNames(terms, context)
      : terms,
  );
  await forEachSliced(mergedTerms, slicer, term => {
    if (term.categories[0] === 'person') {
      describePerson(term, context);
    }
    scoreTerm(term, context);
  });
  return {
    terms: sortByScore(mergedTerms, term => term.importance).slice(
      0,
      MAX_TERM_COUNT,
    ),
    mentionsBySentence,
  };
}
