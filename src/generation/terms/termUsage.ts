import { sortByScore } from '../collections';
import type { Mention, NounUsage, Term } from '../types';

/** The ways in which the document writes a term. */
export interface TermUsage extends NounUsage {
  /** One mention for each spelling, the most frequent first. */
  forms: Mention[];
}

const usageCache = new WeakMap<Term, TermUsage>();

function listForms(mentions: Mention[]): Mention[] {
  const forms = new Map<string, { mention: Mention; count: number }>();
  for (const mention of mentions) {
    const form = forms.get(mention.text) ?? { mention, count: 0 };
    form.count += 1;
    forms.set(mention.text, form);
  }
  return sortByScore([...forms.values()], form => form.count).map(
    form => form.mention,
  );
}

/** A label, a list item or a part of a phrase lacks its article for other reasons. */
function showsDeterminer({
  determiner,
  definition,
  isListed,
  first,
  phrase,
  term,
}: Mention): boolean {
  return (
    term.isName ||
    determiner !== 'none' ||
    (definition !== 'label' && !isListed && first === phrase.first)
  );
}

function describeUsage(term: Term): TermUsage {
  const inSentences = term.mentions.filter(
    ({ sentence }) => sentence.kind !== 'heading',
  );
  const mentions = inSentences.length > 0 ? inSentences : term.mentions;
  const singulars = mentions.filter(mention => !mention.isPlural);
  const determiners = new Set(
    (term.isName ? mentions : singulars)
      .filter(showsDeterminer)
      .map(mention => mention.determiner),
  );
  return {
    forms: listForms(mentions),
    determiners,
    isCountable:
      singulars.length < mentions.length || determiners.has('indefinite'),
  };
}

export function getUsage(term: Term): TermUsage {
  const usage = usageCache.get(term) ?? describeUsage(term);
  usageCache.set(term, usage);
  return usage;
}
