import { sortByScore } from '../collections';
import { uncapitalize } from '../text/splitWords';
import { getRangeText, getToken, hasTag } from '../text/tokens';
import type { Mention, NounUsage, Term } from '../types';

/** One or two words before a noun: "la" or "de la". */
interface PossibleArticle {
  /** The index of its first token. */
  first: number;
  lower: string;
}

/** A term with the article that the document gives it: "la célula". */
interface ArticledForm {
  article: string;
  text: string;
  mention: Mention;
}

/** The ways in which the document writes a term. */
export interface TermUsage extends NounUsage {
  /** One mention for each spelling, the most frequent first. */
  forms: Mention[];
  articledForms: ArticledForm[];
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

/** The word before `mention`, and the same with the preposition before it. */
export function listPossibleArticles({
  sentence: { tokens },
  first,
  phrase,
  term,
}: Mention): PossibleArticle[] {
  const previous = getToken(tokens, first - 1);
  if (
    phrase.first < first ||
    term.person ||
    !hasTag(previous, 'determiner', 'preposition')
  ) {
    return [];
  }
  const article = { first: first - 1, lower: previous.word.lower };
  const lead = getToken(tokens, first - 2);
  return lead.tag === 'preposition'
    ? [
        article,
        { first: first - 2, lower: `${lead.word.lower} ${article.lower}` },
      ]
    : [article];
}

function listArticledForms(mentions: Mention[]): ArticledForm[] {
  const forms = new Map<string, ArticledForm>();
  for (const mention of mentions) {
    const { sentence, last } = mention;
    for (const { first, lower } of listPossibleArticles(mention)) {
      const text = uncapitalize(getRangeText(sentence, { first, last }));
      forms.set(text, { article: lower, text, mention });
    }
  }
  return [...forms.values()];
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
    articledForms: listArticledForms(mentions),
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
