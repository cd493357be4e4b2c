import { isSubjectPosition } from '../terms/findDefinition';
import {
  findLeadIndex,
  findNextIndex,
  getToken,
  hasTag,
  isPossessiveMark,
} from '../text/tokens';
import type { Mention } from '../types';

/** The grammatical role of a blank. */
export interface BlankPosition {
  subject: boolean;
  listed: boolean;
  /** In a prepositional phrase before the verb. */
  openingAdjunct: boolean;
  possessor: boolean;
}

export function isFirstMention(mention: Mention): boolean {
  return (
    mention.term.mentions.find(item => item.sentence.kind !== 'heading') ===
    mention
  );
}

export function describePosition(mention: Mention): BlankPosition {
  const { sentence, phrase, first, last, isListed } = mention;
  const { tokens } = sentence;
  const isUndefined = mention.definition === null;
  const leadIndex = findLeadIndex(tokens, phrase.first);
  const lead = getToken(tokens, leadIndex);
  const next = getToken(tokens, last + 1);
  const predicate = getToken(tokens, findNextIndex(tokens, last));
  const isBeforeVerb = !tokens
    .slice(0, first)
    .some(token => hasTag(token, 'verb', 'participle'));
  const isBesideCoordinator =
    (next.word.role === 'coordinator' && isUndefined) ||
    (lead.word.role === 'coordinator' && predicate.tag !== 'verb');
  return {
    subject:
      isUndefined &&
      isSubjectPosition(tokens, leadIndex) &&
      hasTag(predicate, 'verb', 'participle', 'adverb'),
    listed: isListed || isBesideCoordinator,
    openingAdjunct: isUndefined && isBeforeVerb && lead.tag === 'preposition',
    possessor: isPossessiveMark(next) || mention.head.inflection === 'genitive',
  };
}
