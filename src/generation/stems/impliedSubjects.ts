import type { LanguageContext } from '../languageContext';
import { getLeadToken, getToken, hasTag } from '../text/tokens';
import type { Mention, Token } from '../types';

/** "En 1757 publicó…": only prepositional phrases come before the verb. */
function hasOnlyAdjunctsBeforeVerb(
  tokens: Token[],
  mentions: Mention[],
  verbIndex: number,
  { words }: LanguageContext,
): boolean {
  const canBeSubject = (mention: Mention): boolean =>
    mention.last < verbIndex &&
    !hasTag(
      getLeadToken(mention),
      'preposition',
      'conjunction',
      'nonFiniteVerb',
    ) &&
    !words.contractedArticles.has(
      getToken(tokens, mention.phrase.first - 1).word.lower,
    );
  const opensWithAdjunct =
    hasTag(tokens[0], 'preposition', 'adverb') ||
    words.contractedArticles.has(tokens[0].word.lower) ||
    (getToken(tokens, verbIndex - 1).word.text === ',' &&
      !hasTag(tokens[0], 'noun', 'name', 'determiner'));
  return opensWithAdjunct && !mentions.some(canBeSubject);
}

/** "Se extiende sobre…", unlike "Se llama ósmosis a…" */
function opensWithReflexiveVerb(tokens: Token[], mentions: Mention[]): boolean {
  return (
    tokens[0].tag === 'pronoun' &&
    getToken(tokens, 1).tag === 'verb' &&
    getToken(tokens, 2).tag === 'preposition' &&
    mentions.every(({ definition }) => definition !== 'naming')
  );
}

/** Whether the sentence leaves out a subject that an earlier one names. */
export function hasImpliedSubject(
  tokens: Token[],
  mentions: Mention[],
  verbIndex: number,
  context: LanguageContext,
): boolean {
  const { verbsBeforeSubject } = context.grammar;
  if (
    !verbsBeforeSubject ||
    context.phrases.namingBefore.measureFrom(tokens, verbIndex) > 0 ||
    verbsBeforeSubject.test(getToken(tokens, verbIndex).word.lower)
  ) {
    return false;
  }
  return (
    opensWithReflexiveVerb(tokens, mentions) ||
    (getToken(tokens, verbIndex - 1).tag !== 'pronoun' &&
      hasOnlyAdjunctsBeforeVerb(tokens, mentions, verbIndex, context))
  );
}
