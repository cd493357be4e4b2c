import type { Mention, Sentence, TokenRange } from '../types';

export function isInBrackets(
  { tokens }: Sentence,
  { first }: TokenRange,
): boolean {
  const marks = tokens.slice(0, first).map(({ word }) => word.text);
  return marks.lastIndexOf('(') > marks.lastIndexOf(')');
}

/** "Osmosis is…" or "…is called osmosis." */
export function hasExplicitDefinition(mentions: Mention[]): boolean {
  return mentions.some(
    ({ definition }) => definition === 'subject' || definition === 'naming',
  );
}
