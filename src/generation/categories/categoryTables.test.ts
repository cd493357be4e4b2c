import { CATEGORY_TABLE as GERMAN_TABLE } from './de';
import { CATEGORY_TABLE as ENGLISH_TABLE } from './en';
import { CATEGORY_TABLE as SPANISH_TABLE } from './es';
import { CATEGORY_TABLE as FRENCH_TABLE } from './fr';
import type { TermList } from './types';

const WELL_FORMED_ENTRY = /^[\p{L}\d.'+#/-]+( [\p{L}\d.'+#/-]+)*$/u;

function splitEntries(lists: readonly TermList[]): string[] {
  return lists.flatMap(list => list.split(','));
}

function findDuplicates(entries: string[]): string[] {
  const sortedEntries = [...entries].sort();
  return sortedEntries.filter(
    (entry, index) => entry === sortedEntries[index - 1],
  );
}

describe.each([
  ['English', ENGLISH_TABLE],
  ['Spanish', SPANISH_TABLE],
  ['French', FRENCH_TABLE],
  ['German', GERMAN_TABLE],
])('the %s category table', (_language, table) => {
  const lowercaseLists = [
    ...Object.values(table.nouns),
    ...Object.values(table.nameHeads),
    ...Object.values(table.suffixes),
    ...Object.values(table.generalNouns),
    ...Object.values(table.generalSuffixes),
    ...Object.values(table.parentTerms),
    ...table.synonymSets,
    ...table.relatedWords.flat(),
    table.personTitles,
    table.genericNouns,
  ];
  const allLists = [
    ...lowercaseLists,
    ...Object.values(table.names),
    table.givenNames,
  ];
  const nouns = splitEntries(Object.values(table.nouns));

  it('has no empty entry, stray space or stray symbol', () => {
    expect(
      splitEntries(allLists).filter(entry => !WELL_FORMED_ENTRY.test(entry)),
    ).toEqual([]);
  });

  it('has no duplicate entry within a list', () => {
    expect(allLists.flatMap(list => findDuplicates(list.split(',')))).toEqual(
      [],
    );
  });

  it('is in Unicode normalization form C', () => {
    expect(
      splitEntries(allLists).filter(entry => entry !== entry.normalize('NFC')),
    ).toEqual([]);
  });

  it('is lowercase except for names', () => {
    expect(
      splitEntries(lowercaseLists).filter(
        entry => entry !== entry.toLowerCase(),
      ),
    ).toEqual([]);
  });

  it('lists a noun in at most two categories', () => {
    const repeatedNouns = findDuplicates(nouns);

    expect(findDuplicates(repeatedNouns)).toEqual([]);
  });

  it('gives no category to a generic noun', () => {
    const genericNouns = new Set(table.genericNouns.split(','));

    expect(nouns.filter(noun => genericNouns.has(noun))).toEqual([]);
  });

  it('has at least two terms in each synonym set', () => {
    expect(table.synonymSets.filter(list => !list.includes(','))).toEqual([]);
  });
});
