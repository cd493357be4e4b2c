import type { AnalyzedDocument } from '../analyzeDocument';
import type { LanguageContext } from '../languageContext';
import { getToken, hasTag } from '../text/tokens';
import type { Mention, Sentence, Term } from '../types';

/** How many sentences back a reader looks for what "the furnace" means. */
const RECENT_SENTENCE_COUNT = 3;

/** Nouns whose meaning the sentence leaves to the text before it. */
export interface VagueNouns {
  /** "The furnace…" */
  vagueSubject: boolean;
  /** "…the furnace", just after a sentence about a furnace. */
  resumedNoun: number;
  /** "…the event" */
  genericNoun: number;
  /** "…fled the country", with no name before it. */
  contextNoun: boolean;
  /** "Burgoyne needed…", for a person whom only this text introduces. */
  bareSurname: boolean;
}

/** A definite noun with no complement to say which one is meant. */
function isBareDefinite(
  { sentence, determiner, phrase, term, definition }: Mention,
  { words }: LanguageContext,
): boolean {
  const next = getToken(sentence.tokens, phrase.last + 1);
  const isSpecified =
    hasTag(next, 'name', 'number') ||
    next.word.role === 'relative' ||
    words.complementLeads.has(next.word.lower);
  return (
    determiner === 'definite' && !term.isName && !definition && !isSpecified
  );
}

function isBareSurname(mention: Mention): boolean {
  const { term, first, last } = mention;
  return (
    term.person !== null &&
    !term.isWellKnown &&
    first === last &&
    term.mentions[0] !== mention
  );
}

function listRecentTerms(
  { index, headingIndex }: Sentence,
  { mentionsBySentence }: AnalyzedDocument,
): Term[] {
  return mentionsBySentence
    .slice(Math.max(headingIndex + 1, index - RECENT_SENTENCE_COUNT), index)
    .flatMap(mentions => mentions.map(({ term }) => term));
}

export function findVagueNouns(
  sentence: Sentence,
  subject: Mention | undefined,
  document: AnalyzedDocument,
): VagueNouns {
  const { context, topic } = document;
  const allMentions = document.mentionsBySentence[sentence.index];
  // The quiz title explains the topic of the document.
  const mentions = allMentions.filter(({ term }) => !topic.terms.has(term));
  const bareNouns = mentions.filter(mention =>
    isBareDefinite(mention, context),
  );
  const recentTerms = listRecentTerms(sentence, document);
  const firstName = allMentions.find(({ term }) => term.isName && !term.person);
  return {
    vagueSubject: bareNouns.some(mention => mention === subject),
    resumedNoun: bareNouns.filter(({ term }) => recentTerms.includes(term))
      .length,
    genericNoun: bareNouns.filter(({ term }) =>
      context.categories.genericNouns.has(term.key),
    ).length,
    contextNoun: bareNouns.some(
      ({ head, phrase }) =>
        context.words.contextNouns.has(head.lemma) &&
        phrase.first === phrase.last &&
        phrase.first < (firstName?.first ?? Infinity),
    ),
    bareSurname: mentions.some(isBareSurname),
  };
}
