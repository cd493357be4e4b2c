import type { LanguageContext } from '../languageContext';
import {
  findLeadIndex,
  getToken,
  hasTag,
  isContentToken,
  isFiniteVerb,
  isNominal,
} from '../text/tokens';
import type { FunctionRole, Mention, Sentence, Token } from '../types';

/** In a verb-second language, the subject can stand this far after the verb. */
const INVERTED_SUBJECT_LENGTH = 3;
/** A demonstrative this close after the verb is still in the main clause. */
const OBJECT_LENGTH = 4;
const MIN_VAGUE_COMMONNESS = 2;

/** The ways in which a sentence points to the text before it. */
export interface References {
  backReference: number;
  weakBackReference: number;
  earlyDemonstrative: number;
  lateDemonstrative: number;
  /** A pronoun before any noun that it could stand for. */
  unresolvedPronoun: number;
  laterPronoun: number;
  /** "The city fell…" */
  vagueSubject: boolean;
  /** "The event…", "Der Vorgang…" */
  genericSubject: boolean;
  /** Spanish leaves out a subject that an earlier sentence names. */
  impliedSubject: boolean;
}

/** "such as", "those who" and "When…, this is called" point to nothing earlier. */
function isSelfContained(tokens: Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  const sumsUpCondition =
    tokens[0].word.role === 'subordinator' &&
    getToken(tokens, index - 1).word.text === ',' &&
    next.word.role === 'copula';
  return (
    sumsUpCondition ||
    (tokens[index].word.role === 'demonstrative' &&
      (next.tag === 'preposition' ||
        next.word.role === 'relative' ||
        next.word.role === 'speaker'))
  );
}

function listRoleIndexes(tokens: Token[], role: FunctionRole): number[] {
  const indexes: number[] = [];
  tokens.forEach(({ word }, index) => {
    if (word.role === role && !isSelfContained(tokens, index)) {
      indexes.push(index);
    }
  });
  return indexes;
}

function countBefore(indexes: number[], limit: number): number {
  return indexes.filter(index => index < limit).length;
}

/** A definite noun with nothing to say which one is meant. */
function isVagueNoun(
  mention: Mention,
  { words, grammar, categories }: LanguageContext,
): boolean {
  const { sentence, determiner, term, phrase, head } = mention;
  const next = getToken(sentence.tokens, phrase.last + 1);
  const isSpecified =
    phrase.first < phrase.last ||
    hasTag(next, 'name', 'preposition', 'participle') ||
    next.word.role === 'relative' ||
    words.complementLeads.has(next.word.lower) ||
    (grammar.capitalizesNouns && next.word.text === ',');
  const isEveryday =
    head.commonness >= MIN_VAGUE_COMMONNESS ||
    categories.genericNouns.has(term.key);
  return (
    determiner === 'definite' &&
    !isSpecified &&
    isEveryday &&
    !term.isName &&
    term.definitionStrength === 0
  );
}

/** "En 1757 publicó…": only prepositional phrases come before the verb. */
function hasImpliedSubject(
  tokens: Token[],
  leadingMentions: Mention[],
  verbIndex: number,
  { grammar, words }: LanguageContext,
): boolean {
  const { verbsBeforeSubject } = grammar;
  const beforeVerb = getToken(tokens, verbIndex - 1);
  if (
    !verbsBeforeSubject ||
    verbsBeforeSubject.test(getToken(tokens, verbIndex).word.lower) ||
    beforeVerb.tag === 'pronoun'
  ) {
    return false;
  }
  const canBeSubject = ({ phrase }: Mention): boolean =>
    !hasTag(
      getToken(tokens, findLeadIndex(tokens, phrase.first)),
      'preposition',
      'conjunction',
      'nonFiniteVerb',
    ) &&
    !words.contractedArticles.has(
      getToken(tokens, phrase.first - 1).word.lower,
    );
  const opensWithAdjunct =
    tokens[0].tag === 'preposition' ||
    (beforeVerb.word.text === ',' &&
      !hasTag(tokens[0], 'noun', 'name', 'determiner'));
  return opensWithAdjunct && !leadingMentions.some(canBeSubject);
}

/** The "also" of "also called" and "auch als" is no reference. */
function countWeakBackReferences(
  tokens: Token[],
  mentions: Mention[],
  { phrases, words }: LanguageContext,
): number {
  const givesName =
    mentions.some(
      ({ definition, term }) =>
        definition === 'naming' ||
        (definition !== null && term.synonyms.size > 0),
    ) && tokens.some(({ word }) => words.namingAdverbs.has(word.lower));
  return Math.max(
    0,
    phrases.weakBackReferences.countIn(tokens) - Number(givesName),
  );
}

/** The position from which a pronoun can stand for a noun of its sentence. */
function findPronounLimit(
  tokens: Token[],
  verbIndex: number,
  { grammar, words }: LanguageContext,
): number {
  const [first] = tokens;
  const opensWithSubject =
    isContentToken(first) ||
    (first.tag === 'determiner' &&
      !words.contractedArticles.has(first.word.lower));
  if (opensWithSubject) {
    return tokens.findIndex(isNominal);
  }
  return verbIndex + (grammar.capitalizesNouns ? INVERTED_SUBJECT_LENGTH : 0);
}

export function findReferences(
  { tokens }: Sentence,
  mentions: Mention[],
  context: LanguageContext,
): References {
  const foundIndex = tokens.findIndex(token =>
    isFiniteVerb(token, context.grammar),
  );
  const verbIndex = foundIndex < 0 ? tokens.length : foundIndex;
  const leadingMentions = mentions.filter(({ last }) => last < verbIndex);
  const vagueSubject = leadingMentions.find(
    mention =>
      getToken(tokens, mention.phrase.first - 2).tag === 'punctuation' &&
      isVagueNoun(mention, context),
  );
  const demonstratives = listRoleIndexes(tokens, 'demonstrative');
  const earlyDemonstrative = countBefore(
    demonstratives,
    Math.max(verbIndex + OBJECT_LENGTH, tokens.length / 2),
  );
  const pronouns = listRoleIndexes(tokens, 'anaphor');
  const pronounLimit = findPronounLimit(tokens, verbIndex, context);
  return {
    backReference: context.phrases.backReferences.countIn(tokens),
    weakBackReference: countWeakBackReferences(tokens, mentions, context),
    earlyDemonstrative,
    lateDemonstrative: demonstratives.length - earlyDemonstrative,
    unresolvedPronoun: countBefore(
      [...pronouns, ...listRoleIndexes(tokens, 'possessive')],
      pronounLimit,
    ),
    laterPronoun: pronouns.length - countBefore(pronouns, pronounLimit),
    vagueSubject: vagueSubject !== undefined,
    genericSubject:
      vagueSubject !== undefined &&
      context.categories.genericNouns.has(vagueSubject.term.key),
    impliedSubject: hasImpliedSubject(
      tokens,
      leadingMentions,
      verbIndex,
      context,
    ),
  };
}
