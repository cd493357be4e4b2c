import type { LanguageContext } from '../languageContext';
import type { Grammar } from '../languages/types';
import type { Token } from '../types';
import {
  isCompleteClause,
  opensRestriction,
  startsWithSubject,
} from './clauses';
import { findVerbIndex, getToken, hasTag, isFiniteVerb } from './tokens';

/** A second comma this close to the first closes an insertion. */
const MAX_INSERTION_TOKEN_COUNT = 5;
/** A longer sentence is hard to read, or exceeds the word limit of a stem. */
const MAX_UNCUT_TOKEN_COUNT = 40;
/** A shorter predicate needs its elaboration: "A firm is a person, who…" */
const MIN_PREDICATE_TOKEN_COUNT = 7;

/** Whether `tokens` give a term its name: "…, so it is called a base." */
export function givesName(
  tokens: Token[],
  { phrases, cues }: LanguageContext,
): boolean {
  const hasWord = (lower: string): boolean =>
    tokens.some(({ word }) => word.lower === lower);
  return (
    phrases.namingBefore.countIn(tokens) > 0 ||
    phrases.namingAfter.countIn(tokens) > 0 ||
    tokens.some(({ word }) => cues.splitNaming.get(word.lower)?.some(hasWord))
  );
}

/** "not A, but B" and "both A, and B" */
function needsSecondHalf(fact: Token[], { words }: LanguageContext): boolean {
  return fact.some(
    ({ word }) =>
      words.negations.has(word.lower) || words.correlatives.has(word.lower),
  );
}

/**
 * "…, although…", "…, ce qui…", but neither "a small, but heavy, core" nor a
 * part of the fact: "…, but only when…", "…, pero que…".
 */
function isRemark(rest: Token[], context: LanguageContext): boolean {
  const linkLength = context.phrases.remarkLinks.measureFrom(rest, 0);
  const { lower, role } = getToken(rest, linkLength).word;
  return (
    linkLength > 0 &&
    role !== 'relative' &&
    !opensRestriction(lower, context) &&
    rest
      .slice(0, MAX_INSERTION_TOKEN_COUNT)
      .every(({ word }) => word.text !== ',') &&
    rest.some(token => hasTag(token, 'verb', 'nonFiniteVerb', 'participle'))
  );
}

/** In "A if B, but C", the remark may be a part of the condition. */
function endsInSubordinateClause(fact: Token[]): boolean {
  const commaIndex = fact.map(({ word }) => word.text).lastIndexOf(',');
  return fact
    .slice(commaIndex + 1)
    .some(({ word }) => word.role === 'subordinator');
}

/** A relative clause, a reason, examples or a second predicate. */
function isElaboration(
  rest: Token[],
  { grammar, phrases }: LanguageContext,
): boolean {
  const first = getToken(rest, 0);
  const second = getToken(rest, 1);
  const isSecondPredicate =
    first.word.role === 'coordinator' &&
    (hasTag(second, 'verb', 'pronoun') || second.word.role === 'relative');
  // German puts a comma before a restrictive clause as well.
  return (
    !grammar.capitalizesNouns &&
    (first.word.role === 'relative' ||
      isSecondPredicate ||
      phrases.elaborationLinks.measureFrom(rest, 0) > 0)
  );
}

/**
 * Whether a clause resumes after an insertion: "…, such as Peru, decreed…" and
 * "It was Ada, who…, that…"
 */
function hasResumedClause(rest: Token[], grammar: Grammar): boolean {
  return rest.some(({ word }, index) => {
    const next = getToken(rest, index + 1);
    const verb = next.tag === 'pronoun' ? getToken(rest, index + 2) : next;
    return (
      word.text === ',' &&
      (next.word.role === 'relative' || isFiniteVerb(verb, grammar))
    );
  });
}

/** Whether `fact` stops in a list, or in a clause that has no verb yet. */
function isInterrupted(
  fact: Token[],
  rest: Token[],
  { grammar }: LanguageContext,
): boolean {
  const predicate = fact.slice(findVerbIndex(fact, grammar));
  const roles = predicate.map(({ word }) => word.role);
  const commaIndex = predicate.map(({ word }) => word.text).lastIndexOf(',');
  const clauseIndex = Math.max(
    0,
    roles.lastIndexOf('relative'),
    roles.lastIndexOf('subordinator'),
  );
  const isInList =
    commaIndex > roles.lastIndexOf('coordinator') &&
    rest.some(
      ({ word }, index) =>
        word.role === 'coordinator' &&
        getToken(rest, index - 1).word.text === ',',
    );
  const closesInsertion =
    roles[commaIndex + 1] === 'relative' &&
    getToken(rest, 0).word.role === 'relative';
  return (
    predicate.length < MIN_PREDICATE_TOKEN_COUNT ||
    isInList ||
    closesInsertion ||
    hasResumedClause(rest, grammar) ||
    !hasTag(
      getToken(fact, fact.length - 1),
      'noun',
      'name',
      'adjective',
      'number',
      'punctuation',
    ) ||
    !predicate.slice(clauseIndex).some(token => isFiniteVerb(token, grammar))
  );
}

/**
 * Whether the mark at `index` ends the fact of its sentence. A long sentence
 * can lose an elaboration too, or the main clause after a colon.
 */
export function isBeforeRemark(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  const mark = tokens[index].word.text;
  const isLong = tokens.length > MAX_UNCUT_TOKEN_COUNT;
  if (
    !isLong &&
    context.phrases.remarkLinks.measureFrom(tokens, index + 1) === 0
  ) {
    return false;
  }
  const fact = tokens.slice(0, index);
  const rest = tokens.slice(index + 1);
  const canShorten =
    isLong &&
    (mark === ':'
      ? startsWithSubject(rest, 0)
      : isElaboration(rest, context)) &&
    !isInterrupted(fact, rest, context);
  const hasRemark =
    mark === ',' && isRemark(rest, context) && !endsInSubordinateClause(fact);
  return (
    (canShorten || hasRemark) &&
    !needsSecondHalf(fact, context) &&
    tokens[index - 1].tag !== 'adverb' &&
    !givesName(rest, context) &&
    isCompleteClause(fact, context)
  );
}
