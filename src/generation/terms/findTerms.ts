import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { sortByScore } from '../collections';
import { isBook } from '../isBook';
import type { LanguageContext } from '../languageContext';
import type { Mention, Sentence, Term } from '../types';
import { classifyTerm } from './classifyTerm';
import { collectTerms, type TermIndex } from './collectTerms';
import { linkSectionTopic, linkTerms } from './linkTerms';
import { dropGenitiveNames, mergeSurnames } from './mergeSurnames';
import { describePerson } from './persons';
import { measureCategoryShares, scoreTerm } from './scoreTerm';

/** Bounds the work on a long book. */
const MAX_TERM_COUNT = 600;

function keepBestTerms(terms: Term[]): Term[] {
  return sortByScore(terms, term => term.importance).slice(0, MAX_TERM_COUNT);
}

/** Half the terms of a book are common nouns that it uses once, in passing. */
function isIncidental({ isName, mentions }: Term): boolean {
  const { definition, isEmphasized } = mentions[0];
  return mentions.length === 1 && !isName && !definition && !isEmphasized;
}

/** Returns the terms of the document, the most important first. */
export async function findTerms(
  sentences: Sentence[],
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<TermIndex> {
  const { terms: allTerms, mentionsBySentence } = await collectTerms(
    sentences,
    context,
    slicer,
    onProgress,
  );
  let headingMentions: Mention[] = [];
  await forEachInSlices(mentionsBySentence, slicer, (mentions, index) => {
    if (sentences[index].kind === 'heading') {
      headingMentions = index === 0 ? [] : mentions;
    }
    linkTerms(mentions, context);
    linkSectionTopic(mentions, headingMentions);
  });
  await slicer.yieldIfExpired();
  const terms = isBook(sentences)
    ? allTerms.filter(term => !isIncidental(term))
    : allTerms;
  await forEachInSlices(terms, slicer, term => classifyTerm(term, context));
  await slicer.yieldToEventLoop();
  const keptTerms = context.grammar.capitalizesNouns
    ? dropGenitiveNames(terms, context)
    : terms;
  await slicer.yieldIfExpired();
  const mergedTerms = mergeSurnames(keptTerms);
  await slicer.yieldToEventLoop();
  const termIndex = { terms: mergedTerms, mentionsBySentence };
  const categoryShares = measureCategoryShares(mergedTerms);
  await slicer.yieldToEventLoop();
  let bestTerms: Term[] = [];
  await forEachInSlices(mergedTerms, slicer, term => {
    if (term.categories[0] === 'person') {
      describePerson(term, context);
    }
    scoreTerm(term, termIndex, categoryShares, context);
    bestTerms.push(term);
    // One sort of all the terms of a book would overrun a time slice.
    if (bestTerms.length === 2 * MAX_TERM_COUNT) {
      bestTerms = keepBestTerms(bestTerms);
    }
  });
  return { terms: keepBestTerms(bestTerms), mentionsBySentence };
}
