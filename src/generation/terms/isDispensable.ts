import type { FunctionRole, Sentence } from '../types';

/** A longer sentence exceeds the word limit of a stem. */
const MAX_TOKEN_COUNT = 48;
/** A pronoun among this many first tokens seldom has its noun before it. */
const OPENING_TOKEN_COUNT = 7;

function isReferring(role: FunctionRole | null): boolean {
  return (
    role === 'anaphor' ||
    role === 'demonstrative' ||
    role === 'possessive' ||
    role === 'speaker'
  );
}

/** Whether a sentence marks no key term and would make a poor stem. */
export function isDispensable({
  kind,
  text,
  tokens,
  emphasizedTexts,
}: Sentence): boolean {
  if (kind === 'heading' || emphasizedTexts.length > 0) {
    return false;
  }
  return (
    kind === 'aside' ||
    tokens.length > MAX_TOKEN_COUNT ||
    text.endsWith('?') ||
    tokens
      .slice(0, OPENING_TOKEN_COUNT)
      .some(({ word }) => isReferring(word.role))
  );
}
