import type { AnalyzedDocument } from '../analyzeDocument';
import { ROOT_LENGTH } from '../lexicon/Vocabulary';
import type { Word } from '../types';

/** A root with this many mentions a sentence has a rarity of one half. */
const FREQUENT_ROOT_SHARE = 0.1;
/** In a short text, a few mentions do not make a root frequent. */
const MIN_FREQUENT_COUNT = 8;

const countCache = new WeakMap<AnalyzedDocument, Map<string, number>>();

function countMentionsByRoot({ terms }: AnalyzedDocument): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { mentions, words } of terms) {
    for (const word of words) {
      const root = word.slice(0, ROOT_LENGTH);
      counts.set(root, (counts.get(root) ?? 0) + mentions.length);
    }
  }
  return counts;
}

/**
 * The rarity of the rarest of `words`: 1 if no term has its root, near 0 if the
 * whole document is about it, and 0 if there are no words.
 */
export function measureRarity(
  words: Word[],
  document: AnalyzedDocument,
): number {
  const counts = countCache.get(document) ?? countMentionsByRoot(document);
  countCache.set(document, counts);
  const frequentCount = Math.max(
    MIN_FREQUENT_COUNT,
    FREQUENT_ROOT_SHARE * document.sentences.length,
  );
  return Math.max(
    0,
    ...words.map(
      ({ root }) => frequentCount / (frequentCount + (counts.get(root) ?? 0)),
    ),
  );
}
