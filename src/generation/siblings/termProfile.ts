import { getLeadToken, getToken, isContentToken } from '../text/tokens';
import type { Mention, Term } from '../types';

/** Bounds the work for a very frequent term. */
const MAX_PROFILED_MENTION_COUNT = 12;
/** In tokens, on each side of a mention. */
const ADJACENT_WINDOW_SIZE = 3;

/** A singular without a determiner is `bare`, as a mass noun usually is. */
type Usage = 'plural' | 'bare' | 'definite' | 'other';

const USAGES: Usage[] = ['plural', 'bare', 'definite', 'other'];

/** Where, and among which words, the document uses a term. */
interface TermProfile {
  /** Ascending. */
  sentenceIndexes: number[];
  /** The root of the nearest content word on each side of each mention. */
  adjacentRoots: string[];
  /** The word before the phrase of each mention, and the word after the mention. */
  frames: string[];
  usageShares: Record<Usage, number>;
  isInHeading: boolean;
}

const profileCache = new WeakMap<Term, TermProfile>();

function listAdjacentRoots({ sentence, first, last }: Mention): string[] {
  const before = sentence.tokens
    .slice(Math.max(0, first - ADJACENT_WINDOW_SIZE), first)
    .reverse()
    .find(isContentToken);
  const after = sentence.tokens
    .slice(last + 1, last + 1 + ADJACENT_WINDOW_SIZE)
    .find(isContentToken);
  return [
    ...(before ? [`${before.word.root} _`] : []),
    ...(after ? [`_ ${after.word.root}`] : []),
  ];
}

function listFrames(mention: Mention): string[] {
  const { sentence, last } = mention;
  return [
    `${getLeadToken(mention).word.lower} _`,
    `_ ${getToken(sentence.tokens, last + 1).word.lower}`,
  ];
}

function classifyUsage({ isPlural, determiner }: Mention): Usage {
  if (isPlural) {
    return 'plural';
  }
  if (determiner === 'none') {
    return 'bare';
  }
  return determiner === 'definite' ? 'definite' : 'other';
}

function measureUsageShares(mentions: Mention[]): Record<Usage, number> {
  const shares = { plural: 0, bare: 0, definite: 0, other: 0 };
  for (const mention of mentions) {
    shares[classifyUsage(mention)] += 1 / mentions.length;
  }
  return shares;
}

function createProfile(term: Term): TermProfile {
  const mentions = term.mentions.slice(0, MAX_PROFILED_MENTION_COUNT);
  return {
    sentenceIndexes: mentions
      .map(({ sentence }) => sentence.index)
      .sort((left, right) => left - right),
    adjacentRoots: [...new Set(mentions.flatMap(listAdjacentRoots))],
    frames: [...new Set(mentions.flatMap(listFrames))],
    usageShares: measureUsageShares(mentions),
    isInHeading: mentions.some(({ sentence }) => sentence.kind === 'heading'),
  };
}

export function getProfile(term: Term): TermProfile {
  let profile = profileCache.get(term);
  if (!profile) {
    profile = createProfile(term);
    profileCache.set(term, profile);
  }
  return profile;
}

/** The smallest number of sentences between a mention of each term. */
export function measureDistance(left: Term, right: Term): number {
  const leftIndexes = getProfile(left).sentenceIndexes;
  const rightIndexes = getProfile(right).sentenceIndexes;
  let distance = Infinity;
  let leftCursor = 0;
  let rightCursor = 0;
  while (leftCursor < leftIndexes.length && rightCursor < rightIndexes.length) {
    const difference = leftIndexes[leftCursor] - rightIndexes[rightCursor];
    distance = Math.min(distance, Math.abs(difference));
    if (difference < 0) {
      leftCursor += 1;
    } else {
      rightCursor += 1;
    }
  }
  return distance;
}

export function hasOverlap<Item>(
  left: readonly Item[],
  right: readonly Item[],
): boolean {
  for (let index = 0; index < left.length; index += 1) {
    if (right.includes(left[index])) {
      return true;
    }
  }
  return false;
}

export function areCoordinated(left: Term, right: Term): boolean {
  return left.coordinatedTerms.has(right) || right.coordinatedTerms.has(left);
}

export function haveSameGenus(left: Term, right: Term): boolean {
  return (
    left.genera.size > 0 &&
    right.genera.size > 0 &&
    [...left.genera].some(genus => right.genera.has(genus))
  );
}

/** "defeated the Persians" and "defeated the Greeks" */
export function haveSameAdjacentWord(left: Term, right: Term): boolean {
  return hasOverlap(
    getProfile(left).adjacentRoots,
    getProfile(right).adjacentRoots,
  );
}

/** The Jaccard index of their frames: both follow "during" or precede "between". */
export function measureFrameOverlap(left: Term, right: Term): number {
  const leftFrames = getProfile(left).frames;
  const rightFrames = getProfile(right).frames;
  const sharedCount = leftFrames.filter(frame =>
    rightFrames.includes(frame),
  ).length;
  return sharedCount / (leftFrames.length + rightFrames.length - sharedCount);
}

/** From 0 to 1; a mass noun beside a noun that is always plural gives 1. */
export function measureUsageDifference(left: Term, right: Term): number {
  const leftShares = getProfile(left).usageShares;
  const rightShares = getProfile(right).usageShares;
  return USAGES.reduce(
    (sum, usage) => sum + Math.abs(leftShares[usage] - rightShares[usage]) / 2,
    0,
  );
}
