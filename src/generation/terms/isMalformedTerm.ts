import type { LanguageContext } from '../languageContext';
import { getTokenEnd } from '../text/tokens';
import type { Mention, Term } from '../types';

/** A variable of a formula: "θc". */
const SYMBOL = /^[α-ω].?$/;
/** Likelier an adjective or an adverb, or never a noun. */
const NON_NOUN_CLASSES = /^([ar]|[^n]+$)/;

/** The first half of "Sammel- und Einzelurkunden". */
function endsInHyphen({ sentence, last }: Mention): boolean {
  return sentence.text[getTokenEnd(sentence.tokens[last])] === '-';
}

/** "in particular", "are called extrinsic" */
function isAdjectiveUse({ head, determiner, definition }: Mention): boolean {
  return (
    NON_NOUN_CLASSES.test(head.classes) &&
    determiner === 'none' &&
    definition !== 'label'
  );
}

/** A subject and its verb, read as one noun phrase: "the surface sheds". */
function isClause({ mentions }: Term): boolean {
  const [{ sentence, first, last, head, isEmphasized }] = mentions;
  return (
    mentions.length === 1 &&
    first < last &&
    sentence.tokens[last - 1].tag === 'noun' &&
    head.classes[0] === 'v' &&
    !isEmphasized
  );
}

/** A language and a foreign word: "du latin ethicus". */
function isEtymology(
  { mentions: [{ sentence, first, last, head }] }: Term,
  { categories }: LanguageContext,
): boolean {
  if (
    first === last ||
    sentence.tokens[first].word !== head ||
    sentence.tokens[last].word.isInDictionary
  ) {
    return false;
  }
  return (
    (categories.nouns.get(head.lemma) ?? []).includes('language') ||
    categories
      .listReferents(head.lemma)
      .some(referent => categories.names.has(referent))
  );
}

/** Whether a common noun that no table lists is a misreading of the text. */
export function isMalformedTerm(term: Term, context: LanguageContext): boolean {
  const isKnownNoun = context.categories.nouns.has(term.headLemma);
  return (
    SYMBOL.test(term.key) ||
    isEtymology(term, context) ||
    term.mentions.every(endsInHyphen) ||
    (!isKnownNoun && (isClause(term) || term.mentions.every(isAdjectiveUse)))
  );
}
