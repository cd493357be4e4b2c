import { FAMOUS_PEOPLE } from '../categories/people';
import { findFamousPerson, findOriginOfPlace } from './findFamousPerson';

describe('FAMOUS_PEOPLE', () => {
  const entries = Object.values(FAMOUS_PEOPLE)
    .flatMap(listsByOrigin => Object.values(listsByOrigin))
    .flatMap(list => list.split(','));
  const names = entries.flatMap(entry =>
    entry.replace(/ -?\d+$/, '').split('/'),
  );

  it('ends each entry with a year', () => {
    expect(entries.filter(entry => !/ -?\d{1,4}$/.test(entry))).toEqual([]);
  });

  it('lists each name once', () => {
    expect(names.filter((name, index) => names.indexOf(name) < index)).toEqual(
      [],
    );
  });

  it('has only names of one or two capitalised words', () => {
    const namePattern = /^\p{Lu}[\p{L}'-]+( \p{Lu}[\p{L}-]*)?$/u;
    expect(names.filter(name => !namePattern.test(name))).toEqual([]);
  });
});

describe('findFamousPerson', () => {
  it('finds a person by a translated surname', () => {
    expect(findFamousPerson('nicolás copérnico')).toEqual({
      field: 'physics',
      origin: 'easternEurope',
      year: 1530,
    });
  });

  it('prefers the entry with the same given name', () => {
    expect(findFamousPerson('léon foucault')?.field).toBe('physics');
  });

  it('finds a monarch without the regnal number', () => {
    expect(findFamousPerson('ramses ii')?.year).toBe(-1250);
  });

  it('returns null for another bearer of an ambiguous surname', () => {
    expect(findFamousPerson('thomas smith')).toBeNull();
  });
});

describe('findOriginOfPlace', () => {
  it('finds the region of a city', () => {
    expect(findOriginOfPlace('wien')).toBe('germany');
  });
});
