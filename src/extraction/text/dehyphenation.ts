const LETTERS = 'a-zA-ZÀ-ÖØ-öø-ÿŒœ';
const WORD_SEPARATOR = new RegExp(`[^${LETTERS}-]+`);
const TRAILING_FRAGMENT = new RegExp(`[${LETTERS}0-9-]+$`);
const LEADING_FRAGMENT = new RegExp(`^[${LETTERS}0-9-]+`);
const LOWERCASE_START = /^[a-zß-öø-ÿœ]/;
const HYPHENS = new Set(['-', '\u2010', '\u2011']);
const ATTACHED_DASH = /\S[–—/]$/;
const SOFT_HYPHEN = '\u00ad';
const MAX_FRAGMENT_LENGTH = 40;
const MIN_COMPOUND_PART_LENGTH = 4;

/** After one of these, the hyphen is suspended: "pre- and postwar". */
const CONJUNCTIONS = new Set(
  'and or to und oder bzw sowie bis als noch et ou y o'.split(' '),
);
/** First parts that are written with a hyphen far more often than without. */
const COMPOUND_PREFIXES = new Set(
  'self well half cross high low long short african anglo franco au celui celle ceux celles peut lui eux elles'.split(
    ' ',
  ),
);
/** Last parts that are written with a hyphen far more often than without. */
const COMPOUND_SUFFIXES = new Set(
  'based related known called specific term scale free il ils elle elles même mêmes'.split(
    ' ',
  ),
);

/** Counts a document's words, as evidence of how its author spells them. */
export class Vocabulary {
  private readonly counts = new Map<string, number>();

  /** Takes raw text, with a space or line break after each line. */
  addText(text: string): void {
    const words = text.toLowerCase().split(WORD_SEPARATOR);
    for (let index = 0; index < words.length; index++) {
      this.counts.set(words[index], (this.counts.get(words[index]) ?? 0) + 1);
    }
  }

  getCount(word: string): number {
    return this.counts.get(word.toLowerCase()) ?? 0;
  }
}

export type LineJoin =
  /** Insert a space. */
  | 'space'
  /** Concatenate: the line ends in a true hyphen or an attached dash. */
  | 'concatenate'
  /** Remove the line's last character, then concatenate. */
  | 'remove-hyphen';

/** German joins lowercase parts without a hyphen, so two words prove nothing. */
function isGerman(vocabulary: Vocabulary): boolean {
  return vocabulary.getCount('und') > vocabulary.getCount('and');
}

function isCompound(
  left: string,
  right: string,
  vocabulary: Vocabulary,
): boolean {
  if (isGerman(vocabulary)) {
    return false;
  }
  const leftPart = left.slice(left.lastIndexOf('-') + 1);
  const rightPart = right.split('-')[0];
  // `right` was counted once at the start of its own line.
  const isRightWord =
    vocabulary.getCount(rightPart) > (rightPart === right ? 1 : 0);
  const isLeftWord = vocabulary.getCount(leftPart) > 0;
  const isPartOfChain = leftPart !== left || rightPart !== right;
  const hasLongParts =
    Math.min(leftPart.length, rightPart.length) >= MIN_COMPOUND_PART_LENGTH;
  return (
    (isLeftWord && isRightWord && (isPartOfChain || hasLongParts)) ||
    (isLeftWord && COMPOUND_SUFFIXES.has(right)) ||
    (COMPOUND_PREFIXES.has(left.toLowerCase()) &&
      (isRightWord || COMPOUND_SUFFIXES.has(right)))
  );
}

function classifyHyphen(
  left: string,
  right: string,
  vocabulary: Vocabulary,
): LineJoin {
  const hyphenatedCount = vocabulary.getCount(`${left}-${right}`);
  const joinedCount = vocabulary.getCount(left + right);
  if (hyphenatedCount + joinedCount > 0) {
    return hyphenatedCount > joinedCount ? 'concatenate' : 'remove-hyphen';
  }
  if (CONJUNCTIONS.has(right)) {
    return 'space';
  }
  if (left.length === 1 || /\d/.test(left + right)) {
    return 'concatenate';
  }
  const isLeftUppercase = left === left.toUpperCase();
  if (!LOWERCASE_START.test(right)) {
    const isUppercaseWord = isLeftUppercase && right === right.toUpperCase();
    return isUppercaseWord ? 'remove-hyphen' : 'concatenate';
  }
  return isLeftUppercase || isCompound(left, right, vocabulary)
    ? 'concatenate'
    : 'remove-hyphen';
}

/** Only lines for which this holds make `chooseLineJoin` read the vocabulary. */
export function endsWithHyphen(line: string): boolean {
  return HYPHENS.has(line[line.length - 1]);
}

/** Decides how two trimmed, consecutive lines of one paragraph are joined. */
export function chooseLineJoin(
  line: string,
  nextLine: string,
  vocabulary: Vocabulary,
): LineJoin {
  if (line.endsWith(SOFT_HYPHEN)) {
    return 'remove-hyphen';
  }
  if (!endsWithHyphen(line)) {
    return ATTACHED_DASH.test(line.slice(-2)) ? 'concatenate' : 'space';
  }
  const left = TRAILING_FRAGMENT.exec(line.slice(-MAX_FRAGMENT_LENGTH, -1));
  const right = LEADING_FRAGMENT.exec(nextLine);
  if (!left || !right) {
    const isDetached = /\s/.test(line.slice(-2)) || nextLine.startsWith('=');
    const isSuspended = right !== null && CONJUNCTIONS.has(right[0]);
    return isDetached || isSuspended ? 'space' : 'concatenate';
  }
  return classifyHyphen(left[0], right[0], vocabulary);
}
