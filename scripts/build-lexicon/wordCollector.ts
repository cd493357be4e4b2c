import {
  createEntry,
  type WordEntry,
} from '../../src/generation/lexicon/wordEntry';

/** Merges the readings of each word form into one entry. */
export class WordCollector {
  readonly entries = new Map<string, WordEntry>();

  constructor(private readonly commonness: Map<string, number>) {}

  getCommonness(word: string): number {
    return this.commonness.get(word) ?? 0;
  }

  /** The first reading of a form sets its lemma, gender and inflection. */
  addReading(
    word: string,
    wordClass: string,
    details: Partial<WordEntry> = {},
  ): void {
    const entry =
      this.entries.get(word) ??
      createEntry('', word, {
        ...details,
        commonness: Math.max(
          details.commonness ?? 0,
          this.getCommonness(word),
          this.getCommonness(details.lemma ?? word),
        ),
      });
    if (!entry.classes.includes(wordClass)) {
      entry.classes += wordClass;
    }
    this.entries.set(word, entry);
  }
}
