import { findBest } from '../collections';
import type { LanguageContext } from '../languageContext';
import {
  capitalize,
  toLower,
  uncapitalize,
  UPPERCASE_START,
} from '../text/splitWords';
import { isSentenceStart } from '../text/tokenize';
import {
  findDeterminerIndex,
  findLeadIndex,
  findNextIndex,
  getRangeText,
  getToken,
} from '../text/tokens';
import type { Determiner, Mention, Term } from '../types';
import { toComparable } from './conflicts';

/** How far after the blank a word can still agree with it. */
const AGREEMENT_DISTANCE = 4;
const DATIVE_PREPOSITION =
  /^(aus|bei|mit|nach|seit|von|zu|in|an|unter|zwischen|neben|vor)$/;

/** A blank, with what the words around it demand of a choice. */
export interface Slot {
  mention: Mention;
  /** The first blanked token: the article, when the choices carry their own. */
  first: number;
  answer: string;
  /** The articles that a choice may carry; null when it carries none. */
  articles: string[] | null;
  needsGender: boolean;
  needsOnset: boolean;
}

/** A way to write a term, as the document does. */
interface Form {
  mention: Mention;
  count: number;
}

interface Usage {
  forms: Form[];
  /** Its determiners in the singular, outside headings. */
  determiners: Set<Determiner>;
  hasPlural: boolean;
  /** By lowercase article and form: "la célula". */
  articledForms: Map<
    string,
    { article: string; text: string; mention: Mention }
  >;
}

const usageCache = new WeakMap<Term, Usage>();

function getUsage(term: Term): Usage {
  const cached = usageCache.get(term);
  if (cached) {
    return cached;
  }
  const forms = new Map<string, Form>();
  const usage: Usage = {
    forms: [],
    determiners: new Set(),
    hasPlural: false,
    articledForms: new Map(),
  };
  const inSentences = term.mentions.filter(
    ({ sentence }) => sentence.kind !== 'heading',
  );
  for (const mention of inSentences.length > 0 ? inSentences : term.mentions) {
    const { sentence, first, last, text, isPlural, determiner } = mention;
    const form = forms.get(text) ?? { mention, count: 0 };
    form.count += 1;
    forms.set(text, form);
    usage.hasPlural ||= isPlural;
    if (
      !isPlural &&
      (determiner !== 'none' ||
        (mention.definition !== 'label' &&
          mention.phrase.first === first &&
          !mention.isListed) ||
        term.isName)
    ) {
      usage.determiners.add(determiner);
    }
    if (
      first > 0 &&
      first === mention.phrase.first &&
      (determiner === 'definite' || determiner === 'indefinite')
    ) {
      const phraseText = getRangeText(sentence, { first: first - 1, last });
      usage.articledForms.set(toLower(phraseText), {
        article: sentence.tokens[first - 1].word.lower,
        text: uncapitalize(phraseText),
        mention,
      });
    }
  }
  usage.forms = [...forms.values()];
  usageCache.set(term, usage);
  return usage;
}

/** Whether a later participle, adjective or pronoun shows the gender. */
function hasLaterAgreement(
  { sentence, last, phrase, definition }: Mention,
  { grammar }: LanguageContext,
): boolean {
  const { tokens } = sentence;
  const nextIndex = findNextIndex(tokens, last);
  if (grammar.capitalizesNouns) {
    const isRelative = (offset: number): boolean =>
      getToken(tokens, nextIndex + offset).word.role === 'definiteArticle';
    return (
      getToken(tokens, nextIndex).word.text === ',' &&
      (isRelative(1) || isRelative(2))
    );
  }
  if (grammar.modifierPosition === 'before' || definition === 'label') {
    return false;
  }
  const following = tokens.slice(nextIndex, nextIndex + AGREEMENT_DISTANCE);
  const end = following.findIndex(
    ({ tag }) =>
      /noun|name|determiner|preposition/.test(tag) && tag !== 'pronoun',
  );
  const isActivePerfect =
    following.some(({ word }) =>
      /^(ha|han|a|ont|avait|había)$/.test(word.lower),
    ) && !following.some(({ word }) => /^(sido|été)$/.test(word.lower));
  return (
    last < phrase.last ||
    (!isActivePerfect &&
      following
        .slice(0, end < 0 ? undefined : end)
        .some(({ tag }) => tag === 'adjective' || tag === 'participle'))
  );
}

/** The blank alone and, where the article would narrow the choices, with it. */
export function createSlots(
  mention: Mention,
  context: LanguageContext,
): Slot[] {
  const { sentence, first, last, phrase, term } = mention;
  const { tokens } = sentence;
  const { grammar, words, genderByDeterminer } = context;
  const previous = getToken(tokens, first - 1);
  const agreesLater = hasLaterAgreement(mention, context);
  const showsGender = grammar.capitalizesNouns
    ? !mention.isPlural &&
      (mention.determiner !== 'none' ||
        previous.word.role === 'namingParticiple' ||
        first < last)
    : genderByDeterminer.has(
        getToken(tokens, findDeterminerIndex(tokens, phrase.first)).word.lower,
      );
  const hasGenders = genderByDeterminer.size > 0;
  const isPerson = term.person !== null;
  const plainSlot: Slot = {
    mention,
    first,
    answer: getRangeText(sentence, mention),
    articles: null,
    needsGender: isPerson
      ? term.gender === 'f' && phrase.first < first
      : hasGenders && (showsGender || agreesLater || phrase.first < first),
    needsOnset: words.onsetSensitiveWords.has(previous.word.lower),
  };
  const articles = grammar.articleSets
    .map(set => set.split(' '))
    .find(set => set.includes(previous.word.lower));
  const lead = getToken(tokens, findLeadIndex(tokens, first));
  // After these words an article contracts, or changes with the case.
  const isArticleFree = grammar.capitalizesNouns
    ? first === 1 || lead.word.role === 'copula'
    : !/^(de|a|à)$/.test(lead.word.lower) &&
      getToken(tokens, first - 2).tag !== 'determiner';
  if (
    !articles ||
    !isArticleFree ||
    phrase.first < first ||
    !(plainSlot.needsGender || plainSlot.needsOnset)
  ) {
    return [plainSlot];
  }
  const answer = getRangeText(sentence, { first: first - 1, last });
  return [
    plainSlot,
    {
      mention,
      first: first - 1,
      answer,
      articles,
      needsGender: agreesLater,
      needsOnset: false,
    },
  ];
}

/** Rejects "a water", "the Spain" and a bare "ribosome". */
function fitsDeterminer(
  { mention }: Slot,
  term: Term,
  usage: Usage,
  { grammar }: LanguageContext,
): boolean {
  const { determiner, isPlural, definition } = mention;
  const { determiners, hasPlural } = usage;
  if (term.isName) {
    return (
      term.person !== null ||
      determiners.has('none') === (determiner === 'none') ||
      determiners.has(determiner) ||
      (determiners.size === 0 && determiner !== 'none')
    );
  }
  if (isPlural || definition === 'label') {
    return true;
  }
  const isCountable = hasPlural || determiners.has('indefinite');
  const answerUsage = getUsage(mention.term);
  if (determiner === 'none') {
    const allowsAnyBareNoun =
      (definition === 'naming' &&
        (grammar.capitalizesNouns || grammar.modifierPosition === 'after')) ||
      (grammar.modifierPosition === 'after' &&
        (answerUsage.hasPlural || !isCountable));
    return (
      allowsAnyBareNoun ||
      determiners.has('none') ||
      (!isCountable && (determiners.size === 0 || grammar.capitalizesNouns))
    );
  }
  const isMassNoun =
    !isCountable &&
    determiners.has('none') &&
    grammar.modifierPosition === 'before';
  return (
    !isMassNoun ||
    (determiner !== 'indefinite' &&
      (determiners.size > 1 || answerUsage.determiners.has('none')))
  );
}

/** The German endings that have to fit the words before the blank. */
function getCaseSignature({
  head,
  sentence: { tokens },
  first,
  last,
  isPlural,
}: Mention): string {
  const adjectiveEnding =
    first < last && tokens[first].tag === 'adjective'
      ? /e[mnrs]?$|$/.exec(tokens[first].word.lower)?.[0]
      : '';
  const isInflectedName =
    tokens[last].tag === 'name' && head.lower !== head.lemma && !isPlural;
  return `${adjectiveEnding} ${
    head.inflection === 'genitive' || isInflectedName
  }`;
}

/** "Metallen", whose plural in the other cases is "Metalle". */
function isDativePlural(
  { head, isPlural }: Mention,
  { vocabulary }: LanguageContext,
): boolean {
  const shorter = vocabulary.getWord(head.text.slice(0, -1));
  return (
    isPlural &&
    head.lower.endsWith('n') &&
    shorter.lemma === head.lemma &&
    shorter.inflection !== 'singular'
  );
}

function fitsGermanCase(
  blank: Mention,
  form: Mention,
  context: LanguageContext,
): boolean {
  const { tokens } = blank.sentence;
  const lead = getToken(tokens, findLeadIndex(tokens, blank.phrase.first)).word
    .lower;
  const needsDativePlural =
    blank.isPlural &&
    (isDativePlural(blank, context) ||
      (DATIVE_PREPOSITION.test(lead) && /[ns]$/.test(blank.head.lower)));
  return (
    getCaseSignature(form) === getCaseSignature(blank) &&
    (needsDativePlural
      ? /[ns]$/.test(form.head.lower)
      : !isDativePlural(form, context))
  );
}

/** Puts a term into the other number, where its endings are regular. */
function changeNumber(
  { sentence, first, last, head, text, isPlural }: Mention,
  usage: Usage,
  { grammar }: LanguageContext,
): string | null {
  if (!isPlural && !usage.determiners.has('indefinite')) {
    return null;
  }
  const tokens = sentence.tokens.slice(first, last + 1);
  const linkIndex = tokens.findIndex(({ word }) => word.fixedTag !== null);
  const spellings = text.split(' ');
  if (spellings.length !== tokens.length) {
    return null;
  }
  const changed = spellings.map((spelling, index) => {
    const { word, tag } = tokens[index];
    const agrees =
      word === head ||
      (grammar.modifierPosition === 'after' &&
        tag !== 'name' &&
        (linkIndex < 0 || index < linkIndex));
    if (!agrees) {
      return spelling;
    }
    const form = isPlural ? word.lemma : grammar.pluralize(word.lower);
    const isRegular =
      form !== null &&
      (word.isInDictionary ||
        !isPlural ||
        grammar.modifierPosition === 'before') &&
      toComparable(form) === toComparable(spelling);
    return isRegular
      ? UPPERCASE_START.test(spelling)
        ? capitalize(form)
        : form
      : null;
  });
  return changed.includes(null) ||
    (grammar.capitalizesNouns && tokens.length > 1)
    ? null
    : changed.join(' ');
}

function fitsForm(
  slot: Slot,
  form: Mention,
  context: LanguageContext,
): boolean {
  const { mention } = slot;
  const isInvariant =
    form.head.inflection === 'invariant' &&
    form.first === form.last &&
    !form.term.isName;
  return (
    (form.isPlural === mention.isPlural ||
      isInvariant ||
      form.term.person !== null) &&
    (!context.grammar.capitalizesNouns ||
      fitsGermanCase(mention, form, context))
  );
}

function chooseArticledForm(
  slot: Slot,
  term: Term,
  usage: Usage,
  context: LanguageContext,
): string | null {
  const { articles } = slot;
  const nominativeArticle =
    (term.gender &&
      articles?.[
        Math.min('mfn'.indexOf(term.gender), articles.length) % articles.length
      ]) ??
    '';
  const form = [...usage.articledForms.values()].find(
    ({ article, mention }) =>
      articles?.includes(article) &&
      fitsForm(slot, mention, context) &&
      (!context.grammar.capitalizesNouns || article === nominativeArticle),
  );
  return form?.text ?? null;
}

function choosePlainForm(
  slot: Slot,
  term: Term,
  usage: Usage,
  context: LanguageContext,
): string | null {
  const { mention } = slot;
  if (!fitsDeterminer(slot, term, usage, context)) {
    return null;
  }
  const isFullName = ({ first, last }: Mention): boolean => first < last;
  const fitting = usage.forms.filter(form =>
    fitsForm(slot, form.mention, context),
  );
  const best = findBest(
    fitting,
    form =>
      (isFullName(form.mention) === isFullName(mention) ? 1000 : 0) +
      form.count,
  );
  if (
    best &&
    term.person !== null &&
    !isFullName(mention) &&
    isFullName(best.mention)
  ) {
    const surname = best.mention.text.split(' ').pop() ?? '';
    return /^[IVX]+$|^Ier$/.test(surname) ? best.mention.text : surname;
  }
  const [{ mention: first }] = usage.forms;
  const canChangeNumber =
    !term.isName &&
    first.isPlural !== mention.isPlural &&
    mention.head.inflection !== 'genitive';
  return (
    best?.mention.text ??
    (canChangeNumber ? changeNumber(first, usage, context) : null)
  );
}

/** Writes `term` so that it fits the slot, or returns null when it cannot. */
export function fitTerm(
  slot: Slot,
  term: Term,
  context: LanguageContext,
): string | null {
  const { mention } = slot;
  if (slot.needsGender && term.gender !== mention.term.gender) {
    return null;
  }
  const text = (slot.articles ? chooseArticledForm : choosePlainForm)(
    slot,
    term,
    getUsage(term),
    context,
  );
  if (text === null) {
    return null;
  }
  const { vowelOnset, capitalizesNouns } = context.grammar;
  if (
    slot.needsOnset &&
    vowelOnset.test(text) !== vowelOnset.test(slot.answer)
  ) {
    return null;
  }
  const isCapitalized = UPPERCASE_START.test(slot.answer);
  if (isSentenceStart(mention.sentence.tokens, slot.first)) {
    return isCapitalized ? capitalize(text) : text;
  }
  return capitalizesNouns || UPPERCASE_START.test(text) === isCapitalized
    ? text
    : null;
}
