import type { LanguageContext } from '../languageContext';
import type { Token } from '../types';
import { isCompleteClause } from './clauses';
import { getToken, hasTag } from './tokens';

/** A second comma this close to the first closes an insertion. */
const MAX_INSERTION_TOKEN_COUNT = 5;
/** A longer sentence is hard to read, or exceeds the word limit of a stem. */
const MAX_UNCUT_TOKEN_COUNT = 40;

/** Whether `tokens` give a term its name: "…, so it is called a base." */
function givesName(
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

/** In a long sentence, a non-restrictive relative clause is a remark too. */
function opensRemark(
  tokens: Token[],
  index: number,
  { grammar, phrases }: LanguageContext,
): boolean {
  // German puts a comma before a restrictive clause as well.
  const canCutRelative =
    tokens.length > MAX_UNCUT_TOKEN_COUNT && !grammar.capitalizesNouns;
  return (
    tokens[index].word.text === ',' &&
    (phrases.remarkLinks.measureFrom(tokens, index + 1) > 0 ||
      (canCutRelative && getToken(tokens, index + 1).word.role === 'relative'))
  );
}

/** Whether the comma at `index` ends the fact: "…, although…", "…, ce qui…". */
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
