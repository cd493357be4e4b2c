import type { LanguageContext } from '../languageContext';
import { getToken, isNominal } from '../text/tokens';
import type { Sentence, Token, TokenRange } from '../types';
import { markNamesAmongNouns, matchName, removeTitles } from './findNames';

const MAX_TERM_TOKEN_COUNT = 5;

/** A stretch of a noun phrase that could be a term. */
export interface Reading extends TokenRange {
  key: string;
  headIndex: number;
}

export interface NounPhrase extends TokenRange {
  sentence: Sentence;
  isName: boolean;
  /** The longest first; the last is the head alone. */
  readings: Reading[];
}

function createReading(
  tokens: Token[],
  { first, last }: TokenRange,
  headIndex: number,
  { grammar }: LanguageContext,
): Reading {
  let key = '';
  let isAfterLink = false;
  for (let index = first; index <= last; index += 1) {
    const { word, tag } = tokens[index];
    isAfterLink ||= word.fixedTag !== null;
    const isInflected =
      tag !== 'name' &&
      (index === headIndex || (index > headIndex && !isAfterLink));
    const separator = index === first || key.endsWith("'") ? '' : ' ';
    key += separator + (isInflected ? word.lemma : word.lower);
  }
  return {
    first,
    last,
    headIndex,
    key: first === last ? key : grammar.normalizeKey(key),
  };
}

function isModifier({ tag }: Token): boolean {
  return tag === 'adjective' || tag === 'noun' || tag === 'name';
}

/** The last noun of the run of modifiers and nouns that starts at `first`. */
function findFinalHead(
  tokens: Token[],
  first: number,
  { grammar }: LanguageContext,
): number {
  let head = -1;
  for (let index = first; isModifier(getToken(tokens, index)); index += 1) {
    const followsHead =
      head >= 0 &&
      (tokens[index].tag === 'adjective' ||
        grammar.capitalizesNouns ||
        (tokens[index].tag === 'name' && tokens[head].tag === 'noun'));
    if (
      followsHead &&
      !(tokens[head].tag === 'name' && !grammar.capitalizesNouns)
    ) {
      break;
    }
    head = isNominal(tokens[index]) ? index : head;
  }
  return head;
}

/** "rough endoplasmic reticulum", "law of effect" */
function matchHeadLast(
  tokens: Token[],
  first: number,
  context: LanguageContext,
): Omit<NounPhrase, 'sentence'> | null {
  const head = findFinalHead(tokens, first, context);
  // In "the word power", the term starts after "word".
  const startsWithLead =
    head > first && context.phrases.conceptLeads.measureTo(tokens, first) > 0;
  if (head < 0 || tokens[head].tag === 'name' || startsWithLead) {
    return null;
  }
  const readings: Reading[] = [];
  const hasLink = context.words.termLinks.has(
    getToken(tokens, head + 1).word.lower,
  );
  const complementHead = hasLink
    ? findFinalHead(tokens, head + 2, context)
    : -1;
  for (
    let start = Math.max(first, head + 1 - MAX_TERM_TOKEN_COUNT);
    start <= head;
    start += 1
  ) {
    const isNameTail =
      start > first &&
      tokens[start].tag === 'name' &&
      tokens[start - 1].tag === 'name';
    if (!isNameTail) {
      if (
        complementHead >= 0 &&
        complementHead - start < MAX_TERM_TOKEN_COUNT
      ) {
        readings.push(
          createReading(
            tokens,
            { first: start, last: complementHead },
            head,
            context,
          ),
        );
      }
      readings.push(
        createReading(tokens, { first: start, last: head }, head, context),
      );
    }
  }
  return { first, last: head, isName: false, readings };
}

/** "retículo endoplasmático rugoso", "unité de masse atomique" */
function matchHeadFirst(
  tokens: Token[],
  head: number,
  context: LanguageContext,
): Omit<NounPhrase, 'sentence'> | null {
  // In "le terme éthique", the term starts after "terme".
  if (
    tokens[head].tag !== 'noun' ||
    context.phrases.conceptLeads.measureTo(tokens, head) > 0
  ) {
    return null;
  }
  const skipAdjectives = (start: number): number => {
    let last = start;
    while (getToken(tokens, last + 1).tag === 'adjective') {
      last += 1;
    }
    return last;
  };
  const phraseLast = skipAdjectives(head);
  let last = phraseLast;
  const following = getToken(tokens, last + 1);
  const isRole =
    context.categories.personTitles.has(tokens[head].word.lemma) ||
    context.categories.isGivenName(following.word.lower);
  if (
    following.tag === 'participle' ||
    (following.tag === 'name' &&
      last === head &&
      !isRole &&
      getToken(tokens, last + 2).tag !== 'name')
  ) {
    last += 1;
  } else if (
    context.words.termLinks.has(getToken(tokens, last + 1).word.lower)
  ) {
    const hasArticle =
      getToken(tokens, last + 2).word.role === 'definiteArticle';
    const complement = last + (hasArticle ? 3 : 2);
    const name =
      getToken(tokens, complement).tag === 'name'
        ? matchName(tokens, complement, context)
        : null;
    last =
      name?.last ??
      (isNominal(getToken(tokens, complement))
        ? skipAdjectives(complement)
        : last);
  }
  const readings: Reading[] = [];
  for (
    let end = Math.min(last, head + MAX_TERM_TOKEN_COUNT - 1);
    end >= head;
    end -= 1
  ) {
    if (tokens[end].word.fixedTag === null) {
      readings.push(
        createReading(tokens, { first: head, last: end }, head, context),
      );
    }
  }
  const first =
    getToken(tokens, head - 1).tag === 'adjective' ? head - 1 : head;
  return { first, last: phraseLast, isName: false, readings };
}

function matchNamePhrase(
  tokens: Token[],
  first: number,
  context: LanguageContext,
): Omit<NounPhrase, 'sentence'> | null {
  const name = matchName(tokens, first, context);
  if (!name) {
    return null;
  }
  const range = removeTitles(tokens, name, context);
  const isHeadFirst = context.grammar.modifierPosition === 'after';
  const linkIndex = tokens.findIndex(
    (token, index) =>
      index > range.first &&
      index < range.last &&
      context.words.termLinks.has(token.word.lower),
  );
  const headIndex = isHeadFirst
    ? range.first
    : linkIndex > 0
    ? linkIndex - 1
    : range.last;
  return {
    ...name,
    isName: true,
    readings: [createReading(tokens, range, headIndex, context)],
  };
}

export function findPhrases(
  sentence: Sentence,
  context: LanguageContext,
): NounPhrase[] {
  const { tokens } = sentence;
  const { grammar } = context;
  const matchCommonPhrase =
    grammar.modifierPosition === 'before' ? matchHeadLast : matchHeadFirst;
  if (grammar.capitalizesNouns) {
    markNamesAmongNouns(tokens, context);
  }
  const phrases: NounPhrase[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    if (!isModifier(tokens[index])) {
      continue;
    }
    const phrase =
      grammar.modifierPosition === 'before'
        ? matchCommonPhrase(tokens, index, context) ??
          matchNamePhrase(tokens, index, context)
        : matchNamePhrase(tokens, index, context) ??
          matchCommonPhrase(tokens, index, context);
    if (phrase) {
      phrases.push({
        first: phrase.first,
        last: phrase.last,
        isName: phrase.isName,
        readings: phrase.readings,
        sentence,
      });
      index = phrase.last;
    }
  }
  return phrases;
}
