import { FAMOUS_PEOPLE } from './famousPeople';

describe('FAMOUS_PEOPLE', () => {
  const surnames = FAMOUS_PEOPLE.flatMap(group => group.surnames.split(','));

  it('lists each surname once', () => {
    expect(
      surnames.filter((surname, index) => surnames.indexOf(surname) < index),
    ).toEqual([]);
  });

  it('has only single capitalised words', () => {
    expect(
      surnames.filter(surname => !/^\p{Lu}[\p{L}-]+$/u.test(surname)),
    ).toEqual([]);
  });
});
