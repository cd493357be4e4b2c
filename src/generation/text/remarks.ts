import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { isCompleteClause, startsWithSubject } from './clauses';
import { getToken, hasTag } from './tokens';

/** A second comma this close to the first closes an insertion. */
const MAX_INSERTION_TOKEN_COUNT = 5;
/** A longer sentence is hard to read, or exceeds the word limit of a stem. */
const MAX_UNCUT_TOKEN_COUNT = 40;
const MAX_GENUS_TOKEN_COUNT = 7;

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

/** "A firm is a person, which…": without the rest, it defines nothing. */
function endsInGenus(tokens: Token[], index: number): boolean {
  return tokens
    .slice(Math.max(0, index - MAX_GENUS_TOKEN_COUNT), index)
    .some(({ word }) => word.role === 'copula');
}

/** A relative clause, a reason, examples or a main clause after a colon. */
function opensElaboration(
  tokens: Token[],
  index: number,
  { grammar, phrases }: LanguageContext,
): boolean {
  const next = getToken(tokens, index + 1);
  if (tokens[index].word.text === ':') {
    return startsWithSubject(tokens, index + 1);
  }
  // German puts a comma before a restrictive clause as well.
  return (
    !grammar.capitalizesNouns &&
    !endsInGenus(tokens, index) &&
    (next.word.role === 'relative' ||
      phrases.elaborationLinks.measureFrom(tokens, index + 1) > 0)
  );
}

/** In a long sentence, an elaboration is a remark too. */
function opensRemark(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  const mark = tokens[index].word.text;
  return (
    (mark === ',' &&
      context.phrases.remarkLinks.measureFrom(tokens, index + 1) > 0) ||
    (mark !== ';' &&
      tokens.length > MAX_UNCUT_TOKEN_COUNT &&
      opensElaboration(tokens, index, context))
  );
}

/** Whether the mark at `index` ends the fact: "…, although…", "…, ce qui…". */
export function isBeforeRemark(
  tokens: Token[],
  index: number,
  context: LanguageContext,
): boolean {
  const { words } = context;
  if (!opensRemark(tokens, index, context)) {
    return false;
  }
  const fact = tokens.slice(0, index);
  const remark = tokens.slice(index + 1);
  // "not A, but B" and "a small, but heavy, core" are no remarks.
  const needsSecondHalf = fact.some(
    ({ word }) =>
      words.negations.has(word.lower) || words.correlatives.has(word.lower),
  );
  const isInserted = remark
    .slice(0, MAX_INSERTION_TOKEN_COUNT)
    .some(({ word }) => word.text === ',');
  return (
    !needsSecondHalf &&
    !isInserted &&
    tokens[index - 1].tag !== 'adverb' &&
    remark.some(token =>
      hasTag(token, 'verb', 'nonFiniteVerb', 'participle'),
    ) &&
    !givesName(remark, context) &&
    isCompleteClause(fact, context)
  );
}
