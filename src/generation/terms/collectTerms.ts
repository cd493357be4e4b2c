import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { forEachSliced } from '../collections';
import type { LanguageContext } from '../languageContext';
import { toLower, uncapitalize } from '../text/splitWords';
import { isSentenceStart } from '../text/tokenize';
import { findDeterminerIndex, getRangeText, getToken } from '../text/tokens';
import type {
  Determiner,
  Mention,
  Sentence,
  Term,
  Token,
  TokenRange,
  Word,
} from '../types';
import { findDefinition } from './findDefinition';
import {
  findPhrases,
  hasDescriptiveEdge,
  type NounPhrase,
  type Reading,
} from './findPhrases';

/** A phrase with a preposition repeats by chance more often than one without. */
const MIN_LINKED_TERM_COUNT = 3;
const MIN_TERM_COUNT = 2;
const MIN_WORD_LENGTH = 2;
const PLURAL_ARTICLE = /^(les|des|aux|los|las)$/;

export interface TermIndex {
  terms: Term[];
  /** By sentence index, in reading order. */
  mentionsBySentence: Mention[][];
}

/** What the whole document shows about the readings of its phrases. */
interface ReadingEvidence {
  counts: Map<string, number>;
  /** Keys that are defined, emphasised or a heading somewhere. */
  markedKeys: Set<string>;
}

function isEmphasized(sentence: Sentence, reading: Reading): boolean {
  if (sentence.emphasizedTexts.length === 0) {
    return false;
  }
  const text = toLower(getRangeText(sentence, reading));
  return sentence.emphasizedTexts.some(
    emphasized => emphasized.replace(/ ?\(.*/, '') === text,
  );
}

function isMarked(
  phrase: NounPhrase,
  reading: Reading,
  context: LanguageContext,
): boolean {
  const { sentence } = phrase;
  const { tokens } = sentence;
  if (isEmphasized(sentence, reading)) {
    return true;
  }
  if (reading.first > phrase.first || reading.last < phrase.last) {
    return false;
  }
  const pattern = findDefinition(sentence, reading, context);
  const endsPhrase =
    reading.last > phrase.last
      ? getToken(tokens, reading.last + 1).tag === 'punctuation'
      : !context.words.termLinks.has(
          getToken(tokens, reading.last + 1).word.lower,
        );
  const hasAcronym =
    /^[A-Z]{2,6}s?$/.test(getToken(tokens, reading.last + 2).word.text) &&
    tokens[reading.last + 1].word.text === '(';
  const isPlainSubject =
    pattern === 'subject' &&
    !hasDescriptiveEdge(sentence, reading, context) &&
    !tokens
      .slice(reading.first, reading.last)
      .some(token => token.tag === 'determiner') &&
    !(
      reading.last > phrase.last &&
      context.categories.genericNouns.has(tokens[reading.headIndex].word.lemma)
    );
  return (
    pattern === 'label' ||
    (pattern === 'apposition' &&
      !hasDescriptiveEdge(sentence, reading, context) &&
      reading.last === phrase.last) ||
    ((pattern === 'naming' ||
      pattern === 'complement' ||
      pattern === 'concept') &&
      endsPhrase) ||
    isPlainSubject ||
    (hasAcronym && reading.last === phrase.last)
  );
}

function isEstablished(
  phrase: NounPhrase,
  reading: Reading,
  evidence: ReadingEvidence,
  context: LanguageContext,
): boolean {
  const { key } = reading;
  const { categories, vocabulary } = context;
  if (
    evidence.markedKeys.has(key) ||
    categories.nouns.has(key) ||
    categories.names.has(key) ||
    vocabulary.hasConcept(key)
  ) {
    return true;
  }
  const { tokens } = phrase.sentence;
  const isLinked = reading.last > phrase.last;
  const isVagueLink =
    isLinked &&
    (categories.genericNouns.has(tokens[reading.headIndex].word.lemma) ||
      context.words.kindNouns.has(tokens[reading.headIndex].word.lemma) ||
      tokens
        .slice(reading.first, reading.last)
        .some(token => token.tag === 'determiner'));
  return (
    !isVagueLink &&
    (evidence.counts.get(key) ?? 0) >=
      (isLinked ? MIN_LINKED_TERM_COUNT : MIN_TERM_COUNT) &&
    !hasDescriptiveEdge(phrase.sentence, reading, context)
  );
}

function classifyDeterminer(tokens: Token[], first: number): Determiner {
  const { tag, word } = getToken(tokens, findDeterminerIndex(tokens, first));
  if (word.role === 'definiteArticle') {
    return 'definite';
  }
  if (word.role === 'indefiniteArticle') {
    return 'indefinite';
  }
  return tag === 'determiner' || tag === 'number' ? 'other' : 'none';
}

/** The article decides where the noun does not show its number. */
function isPluralPhrase(
  { sentence: { tokens }, first, isName }: NounPhrase,
  head: Word,
  { grammar }: LanguageContext,
): boolean {
  if (head.inflection !== 'invariant' && !(isName && !head.isInDictionary)) {
    return head.inflection === 'plural';
  }
  const { word, tag } = getToken(tokens, findDeterminerIndex(tokens, first));
  const isGermanPlural =
    grammar.capitalizesNouns &&
    !isName &&
    (tag !== 'determiner' || word.lower === 'die');
  return isGermanPlural || PLURAL_ARTICLE.test(word.lower);
}

/** Undoes the capitals that a term has only because of its position. */
function getNeutralText(
  { sentence }: NounPhrase,
  reading: Reading,
  { grammar }: LanguageContext,
): string {
  const text = getRangeText(sentence, reading);
  const { tokens, kind } = sentence;
  const { tag, word } = tokens[reading.first];
  if (
    grammar.capitalizesNouns
      ? tag !== 'adjective' || !isSentenceStart(tokens, reading.first)
      : tag === 'name' || !word.isCapitalized
  ) {
    return text;
  }
  const isTitleCase =
    kind === 'heading' &&
    !grammar.capitalizesNouns &&
    tokens
      .slice(reading.first, reading.last + 1)
      .every(token => token.tag !== 'name');
  return isTitleCase ? text.toLowerCase() : uncapitalize(text);
}

function createTerm(key: string, headLemma: string, isName: boolean): Term {
  return {
    key,
    words: key.split(' '),
    headLemma,
    isName,
    mentions: [],
    gender: null,
    categories: [],
    isCategoryInferred: false,
    groups: [],
    concept: null,
    person: null,
    isWellKnown: false,
    genera: new Set(),
    coordinatedTerms: new Set(),
    synonyms: new Set(),
    definitionStrength: 0,
    introductionIndex: 0,
    isLoosePhrase: false,
    importance: 0,
  };
}

function createMention(
  term: Term,
  phrase: NounPhrase,
  reading: Reading,
  context: LanguageContext,
): Mention {
  const { sentence } = phrase;
  const head = sentence.tokens[reading.headIndex].word;
  const wholePhrase: TokenRange = {
    first: phrase.first,
    last: Math.max(phrase.last, reading.last),
  };
  const isWholePhrase =
    phrase.isName ||
    (reading.first === wholePhrase.first && reading.last === wholePhrase.last);
  const pattern = isWholePhrase
    ? findDefinition(sentence, wholePhrase, context)
    : null;
  // In "is called the law of X", "law" alone is not what is defined.
  const nextWord = getToken(sentence.tokens, reading.last + 1).word.lower;
  const isCutOff =
    pattern !== 'subject' &&
    reading.first === reading.last &&
    context.words.termLinks.has(nextWord) &&
    nextWord !== 'à';
  return {
    term,
    sentence,
    first: reading.first,
    last: reading.last,
    text: getNeutralText(phrase, reading, context),
    head,
    isPlural: isPluralPhrase(phrase, head, context),
    determiner: classifyDeterminer(sentence.tokens, phrase.first),
    phrase: wholePhrase,
    definition: isCutOff ? null : pattern,
    isEmphasized: isEmphasized(sentence, reading),
    isListed: false,
  };
}

/**
 * Finds the noun phrases of the document and reduces each to the longest term
 * that the document or a dictionary treats as a unit.
 */
export async function collectTerms(
  sentences: Sentence[],
  context: LanguageContext,
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<TermIndex> {
  const phrases: NounPhrase[] = [];
  const evidence: ReadingEvidence = {
    counts: new Map(),
    markedKeys: new Set(),
  };
  await forEachSliced(
    sentences,
    slicer,
    sentence => {
      for (const phrase of findPhrases(sentence, context)) {
        phrases.push(phrase);
        for (const reading of phrase.readings.slice(0, -1)) {
          evidence.counts.set(
            reading.key,
            (evidence.counts.get(reading.key) ?? 0) + 1,
          );
          if (isMarked(phrase, reading, context)) {
            evidence.markedKeys.add(reading.key);
          }
        }
      }
    },
    fraction => onProgress(fraction / 2),
  );

  const termsByKey = new Map<string, Term>();
  const mentionsBySentence: Mention[][] = sentences.map(() => []);
  await forEachSliced(
    phrases,
    slicer,
    phrase => {
      const mentions = mentionsBySentence[phrase.sentence.index];
      const reading = phrase.readings.find(
        (item, index) =>
          index === phrase.readings.length - 1 ||
          isEstablished(phrase, item, evidence, context),
      );
      const previousLast =
        mentions.length > 0 ? mentions[mentions.length - 1].last : -1;
      if (
        !reading ||
        reading.first <= previousLast ||
        reading.key.length < MIN_WORD_LENGTH
      ) {
        return;
      }
      const headLemma = phrase.sentence.tokens[reading.headIndex].word.lemma;
      const term =
        termsByKey.get(reading.key) ??
        createTerm(reading.key, headLemma, phrase.isName);
      const mention = createMention(term, phrase, reading, context);
      // A capital in a heading or a title does not make a name.
      term.isName &&=
        phrase.isName ||
        (context.grammar.capitalizesNouns && !mention.head.isInDictionary) ||
        isSentenceStart(phrase.sentence.tokens, reading.first);
      term.mentions.push(mention);
      mentions.push(mention);
      termsByKey.set(term.key, term);
    },
    fraction => onProgress((1 + fraction) / 2),
  );
  return { terms: [...termsByKey.values()], mentionsBySentence };
}
