import type { LanguageContext } from '../languageContext';
import type { ArticleSet } from '../languages/types';
import { toComparable } from '../siblings/conflicts';
import { getUsage } from '../terms/termUsage';
import { capitalize, UPPERCASE_START } from '../text/splitWords';
import { isSentenceStart } from '../text/tokenize';
import type { Mention, Term, Word } from '../types';
import type { Slot } from './createSlots';

function fitsDeterminer(
  blank: Mention,
  term: Term,
  { agreement }: LanguageContext,
): boolean {
  const usage = getUsage(term);
  if (term.isName) {
    // "Spain", but "the Netherlands"
    return (
      term.person !== null ||
      usage.determiners.has(blank.determiner) ||
      usage.determiners.has('none') === (blank.determiner === 'none')
    );
  }
  return (
    blank.isPlural ||
    blank.definition === 'label' ||
    agreement.fitsDeterminer(blank, usage, getUsage(blank.term))
  );
}

/** A person without a known given name counts as a man. */
function hasSameGender(term: Term, answer: Term): boolean {
  return answer.person
    ? (term.gender === 'f') === (answer.gender === 'f')
    : term.gender === answer.gender;
}

function fitsNumber(blank: Mention, form: Mention): boolean {
  const { term, head } = form;
  if (form.isPlural === blank.isPlural || head.lower === blank.head.lower) {
    return true;
  }
  if (!term.isName) {
    return head.inflection === 'invariant' && !isMultiword(form);
  }
  // The dictionary often mistakes the number of "Hittites" or "Polen".
  return (
    term.person !== null ||
    (head.lower.endsWith('s') && blank.head.lower.endsWith('s')) ||
    (term.groups[0] === 'place' &&
      form.determiner === 'none' &&
      blank.determiner === 'none')
  );
}

/** Null for an irregular form, which a learner might not find in the text. */
function changeWordNumber(
  spelling: string,
  word: Word,
  isPlural: boolean,
  { grammar }: LanguageContext,
): string | null {
  const form = isPlural ? word.lemma : grammar.pluralize(word.lower);
  const isLemmaGuessed =
    isPlural &&
    !word.isInDictionary &&
    (grammar.modifierPosition === 'after' || grammar.capitalizesNouns);
  if (
    form === null ||
    isLemmaGuessed ||
    toComparable(form) !== toComparable(spelling)
  ) {
    return null;
  }
  return UPPERCASE_START.test(spelling) ? capitalize(form) : form;
}

/** Puts a term into the other number, with the adjectives that agree. */
function changeNumber(
  { sentence, first, last, head, text, isPlural, term }: Mention,
  context: LanguageContext,
): string | null {
  const { modifierPosition, capitalizesNouns } = context.grammar;
  const tokens = sentence.tokens.slice(first, last + 1);
  const spellings = text.split(' ');
  if (
    !getUsage(term).isCountable ||
    spellings.length !== tokens.length ||
    (capitalizesNouns && tokens.length > 1)
  ) {
    return null;
  }
  const changed = tokens.map(({ word, tag }, index) => {
    const isBeforeLink = tokens
      .slice(0, index + 1)
      .every(token => token.word.fixedTag === null);
    const agrees =
      word === head ||
      (modifierPosition === 'after' && tag !== 'name' && isBeforeLink);
    return agrees
      ? changeWordNumber(spellings[index], word, isPlural, context)
      : spellings[index];
  });
  return changed.includes(null) ? null : changed.join(' ');
}

function isMultiword({ first, last }: Mention): boolean {
  return first < last;
}

function choosePlainForm(
  blank: Mention,
  term: Term,
  context: LanguageContext,
): string | null {
  if (!fitsDeterminer(blank, term, context)) {
    return null;
  }
  const { forms } = getUsage(term);
  const fitting = forms.filter(
    form =>
      fitsNumber(blank, form) &&
      context.agreement.fitsCase(blank, form, context),
  );
  const [best] = [
    ...fitting.filter(form => isMultiword(form) === isMultiword(blank)),
    ...fitting,
  ];
  if (best) {
    return term.person && !isMultiword(blank)
      ? term.person.shortName
      : best.text;
  }
  const canChangeNumber =
    !term.isName &&
    forms[0].isPlural !== blank.isPlural &&
    blank.head.inflection !== 'genitive';
  return canChangeNumber ? changeNumber(forms[0], context) : null;
}

function chooseArticledForm(
  blank: Mention,
  set: ArticleSet,
  term: Term,
  context: LanguageContext,
): string | null {
  const { agreement, grammar } = context;
  const articles = agreement.selectArticles(set, term.gender);
  const form = getUsage(term).articledForms.find(
    ({ article, mention }) =>
      articles.includes(article) &&
      (grammar.capitalizesNouns ||
        UPPERCASE_START.test(mention.text) ===
          UPPERCASE_START.test(blank.text)) &&
      fitsNumber(blank, mention) &&
      agreement.fitsCase(blank, mention, context),
  );
  return form?.text ?? null;
}

/** Null when the capital of `text` would set it apart from the answer. */
function matchCapital(
  text: string,
  { mention: { sentence }, first, answer }: Slot,
  { grammar }: LanguageContext,
): string | null {
  const isCapitalized = UPPERCASE_START.test(answer);
  if (isCapitalized && isSentenceStart(sentence.tokens, first)) {
    return capitalize(text);
  }
  return grammar.capitalizesNouns ||
    UPPERCASE_START.test(text) === isCapitalized
    ? text
    : null;
}

/** Writes `term` so that it fits the slot, or returns null when it cannot. */
export function fitTerm(
  slot: Slot,
  term: Term,
  context: LanguageContext,
): string | null {
  const { mention, articles, answer } = slot;
  if (slot.needsGender && !hasSameGender(term, mention.term)) {
    return null;
  }
  const text = articles
    ? chooseArticledForm(mention, articles, term, context)
    : choosePlainForm(mention, term, context);
  const { vowelOnset } = context.grammar;
  if (
    text === null ||
    (slot.needsOnset && vowelOnset.test(text) !== vowelOnset.test(answer))
  ) {
    return null;
  }
  return matchCapital(text, slot, context);
}
