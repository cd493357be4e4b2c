export type Gender = 'm' | 'f' | 'n';

export const GENDERS: Gender[] = ['m', 'f', 'n'];

/** `invariant` forms are both singular and plural. */
export type Inflection = 'singular' | 'plural' | 'invariant' | 'genitive';

/** What a dictionary knows about one lowercase word form. */
export interface WordEntry {
  /**
   * One letter for each possible word class, the likeliest first: n noun,
   * a adjective, v finite verb, i infinitive, p past participle,
   * g present participle, r adverb.
   */
  classes: string;
  /** The singular of a noun; for other classes, the form itself. */
  lemma: string;
  inflection: Inflection;
  gender: Gender | null;
  /** 0 for a rare word, up to `MAX_COMMONNESS` for the most frequent. */
  commonness: number;
}

export const MAX_COMMONNESS = 5;

const INFLECTION_CODES: Record<Inflection, string> = {
  singular: '',
  plural: 'p',
  invariant: 'i',
  genitive: 'g',
};
const INFLECTIONS = Object.keys(INFLECTION_CODES) as Inflection[];

export function createEntry(
  classes: string,
  lemma: string,
  overrides: Partial<WordEntry> = {},
): WordEntry {
  return {
    classes,
    lemma,
    inflection: 'singular',
    gender: null,
    commonness: 0,
    ...overrides,
  };
}

/** Stores the lemma as a count of characters to remove and a suffix to add. */
function encodeLemma(word: string, lemma: string): string {
  let sharedLength = Math.min(word.length, lemma.length);
  while (word.slice(0, sharedLength) !== lemma.slice(0, sharedLength)) {
    sharedLength -= 1;
  }
  const removedCount = (word.length - sharedLength).toString(36);
  return word === lemma ? '' : removedCount + lemma.slice(sharedLength);
}

export function encodeEntry(word: string, entry: WordEntry): string {
  return [
    entry.classes,
    entry.commonness || '',
    entry.gender ?? '',
    INFLECTION_CODES[entry.inflection],
    encodeLemma(word, entry.lemma),
  ]
    .join(' ')
    .trimEnd();
}

export function decodeEntry(word: string, value: string): WordEntry {
  const [classes, commonness, gender, code = '', lemmaEdit] = value.split(' ');
  return {
    classes,
    lemma: lemmaEdit
      ? word.slice(0, word.length - parseInt(lemmaEdit[0], 36)) +
        lemmaEdit.slice(1)
      : word,
    inflection:
      INFLECTIONS.find(name => INFLECTION_CODES[name] === code) ?? 'singular',
    gender: (gender as Gender | undefined) || null,
    commonness: Number(commonness ?? 0),
  };
}
