import type { LanguageContext } from '../languageContext';
import { findNextIndex, getToken, hasTag, isArticle } from '../text/tokens';
import type { Token } from '../types';
import { isEmphasized } from './createMention';
import { findDefinition } from './findDefinition';
import type { NounPhrase, Reading } from './nounPhrase';

const MIN_TERM_COUNT = 2;
/** A phrase with a preposition repeats by chance more often than one without. */
const MIN_LINKED_TERM_COUNT = 3;
const MAX_MODIFIER_COMMONNESS = 2;
const ACRONYM = /^[A-Z]{2,6}s?$/;

/** Whether a reading starts or ends with an adjective such as "important". */
function hasDescriptiveEdge(
  { sentence }: NounPhrase,
  reading: Reading,
  { words, grammar }: LanguageContext,
): boolean {
  return [reading.first, reading.last].some(index => {
    const { lemma } = sentence.tokens[index].word;
    return (
      index !== reading.headIndex &&
      words.descriptiveAdjectives.has(grammar.normalizeKey(`${lemma} `).trim())
    );
  });
}

/** "type of cell", "size of the cell": a complement that makes no term. */
function hasVagueLink(
  phrase: NounPhrase,
  reading: Reading,
  context: LanguageContext,
): boolean {
  const { categories, words } = context;
  const { tokens } = phrase.sentence;
  const { lemma } = tokens[reading.headIndex].word;
  // "escala Celsius", "modelo de Bohr"
  const isEponym = tokens[reading.last].tag === 'name';
  return (
    reading.last > phrase.last &&
    ((categories.genericNouns.has(lemma) && !isEponym) ||
      words.kindNouns.has(lemma) ||
      hasSeveralComplements(phrase, reading, context) ||
      tokens
        .slice(reading.first, reading.last)
        .some(({ tag }) => tag === 'determiner'))
  );
}

function hasSeveralComplements(
  { sentence, last }: NounPhrase,
  reading: Reading,
  { words }: LanguageContext,
): boolean {
  return (
    sentence.tokens
      .slice(last, reading.last)
      .filter(({ word }) => words.termLinks.has(word.lower)).length > 1
  );
}

/** "The myenteric plexus lies…": each modifier of the subject names a kind. */
function isClassifiedSubject(
  { sentence: { tokens } }: NounPhrase,
  { first, last, headIndex }: Reading,
  { categories, grammar }: LanguageContext,
): boolean {
  const isClassifying = ({ tag, word }: Token): boolean =>
    word.commonness <= MAX_MODIFIER_COMMONNESS &&
    (tag === 'noun' || grammar.relationalAdjective.test(word.lower));
  return (
    (first === 0 || (first === 1 && isArticle(tokens[0]))) &&
    getToken(tokens, findNextIndex(tokens, last)).tag === 'verb' &&
    !categories.genericNouns.has(tokens[headIndex].word.lemma) &&
    tokens
      .slice(first, last + 1)
      .every(token => token === tokens[headIndex] || isClassifying(token))
  );
}

/** Whether this sentence emphasises, defines or abbreviates the reading. */
function isMarked(
  phrase: NounPhrase,
  reading: Reading,
  context: LanguageContext,
): boolean {
  const { sentence } = phrase;
  if (isEmphasized(sentence, reading)) {
    return true;
  }
  if (reading.first > phrase.first || reading.last < phrase.last) {
    return false;
  }
  const next = getToken(sentence.tokens, reading.last + 1);
  const hasComplement = reading.last > phrase.last;
  if (
    !hasComplement &&
    next.word.text === '(' &&
    ACRONYM.test(getToken(sentence.tokens, reading.last + 2).word.text)
  ) {
    return true;
  }
  switch (findDefinition(sentence, reading, context)) {
    case 'label':
      return true;
    case 'naming':
    case 'complement':
    case 'concept':
      return hasComplement
        ? hasTag(next, 'punctuation', 'conjunction')
        : !context.words.termLinks.has(next.word.lower);
    case 'subject':
      return (
        !hasDescriptiveEdge(phrase, reading, context) &&
        !hasVagueLink(phrase, reading, context)
      );
    case 'apposition':
      return !hasDescriptiveEdge(phrase, reading, context) && !hasComplement;
    default:
      return (
        !hasComplement &&
        !hasDescriptiveEdge(phrase, reading, context) &&
        isClassifiedSubject(phrase, reading, context)
      );
  }
}

/** What the whole document shows about which words form one term. */
export class ReadingEvidence {
  private readonly counts = new Map<string, number>();
  private readonly markedKeys = new Set<string>();

  constructor(private readonly context: LanguageContext) {}

  addPhrase(phrase: NounPhrase): void {
    const { readings } = phrase;
    for (let index = 0; index < readings.length - 1; index += 1) {
      const { key } = readings[index];
      this.counts.set(key, (this.counts.get(key) ?? 0) + 1);
      if (isMarked(phrase, readings[index], this.context)) {
        this.markedKeys.add(key);
      }
    }
  }

  /** The longest reading that is marked, listed or repeated; else the head. */
  selectReading(phrase: NounPhrase): Reading {
    const { readings } = phrase;
    let index = 0;
    while (
      index < readings.length - 1 &&
      !this.isEstablished(phrase, readings[index])
    ) {
      index += 1;
    }
    return readings[index];
  }

  private isEstablished(phrase: NounPhrase, reading: Reading): boolean {
    const { context } = this;
    const { key } = reading;
    const minCount =
      reading.last > phrase.last ? MIN_LINKED_TERM_COUNT : MIN_TERM_COUNT;
    const isRepeated =
      (this.counts.get(key) ?? 0) >= minCount &&
      !hasVagueLink(phrase, reading, context) &&
      !hasDescriptiveEdge(phrase, reading, context);
    return (
      isRepeated ||
      this.markedKeys.has(key) ||
      context.categories.nouns.has(key) ||
      context.categories.names.has(key) ||
      context.taxonomy.has(key) ||
      context.vocabulary.hasConcept(key)
    );
  }
}
