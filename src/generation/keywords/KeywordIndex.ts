import { forEachInSlices } from '../../tasks/forEachInSlices';
import type { TimeSlicer } from '../../tasks/TimeSlicer';

/**
 * One entry a line: "mitochondrion: atp respiration energy". The key is that of
 * a term, the surname of a person, or a year. The lowercase words after it are
 * those of the fact that sets it apart from its siblings.
 */
export type KeywordTable = string;

const SEPARATOR = ': ';

/** The keywords of one language, by key. */
export class KeywordIndex {
  private readonly listsByKey = new Map<string, string>();

  static async create(
    table: KeywordTable,
    slicer: TimeSlicer,
  ): Promise<KeywordIndex> {
    const index = new KeywordIndex();
    await forEachInSlices(table.trim().split('\n'), slicer, line => {
      const [key, list] = line.split(SEPARATOR);
      index.listsByKey.set(key, list);
    });
    return index;
  }

  /** Empty for an unlisted key. */
  listWords(key: string): string[] {
    return this.listsByKey.get(key)?.split(' ') ?? [];
  }
}
