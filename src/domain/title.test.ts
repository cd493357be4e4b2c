import { createDefaultTitle, filterByTitle, validateTitle } from './title';

describe('createDefaultTitle', () => {
  it.each([
    ['Cell biology.PDF', 'Cell biology'],
    ['notes.v2.docx', 'notes.v2'],
    ['Chapter 3.2', 'Chapter 3.2'],
    ['.txt', '.txt'],
    ['Re\u0301sume\u0301.txt', 'Résumé'],
  ])('turns %s into %s', (fileName, expected) => {
    expect(createDefaultTitle(fileName)).toBe(expected);
  });

  it('cuts to 80 characters', () => {
    expect(createDefaultTitle(`${'a'.repeat(90)}.pdf`)).toBe('a'.repeat(80));
  });

  it('does not split a surrogate pair', () => {
    expect(createDefaultTitle(`${'a'.repeat(79)}😀.pdf`)).toBe('a'.repeat(79));
  });
});

it.each([
  ['blank', '  ', 'required'],
  ['81-character', 'a'.repeat(81), 'tooLong'],
  ['padded 80-character', ` ${'a'.repeat(80)} `, null],
])('validates a %s title', (_name, title, expected) => {
  expect(validateTitle(title)).toBe(expected);
});

it.each([
  ['revolution', ['Révolution française']],
  ['FRANÇ', ['Révolution française']],
  ['francaise revo', ['Révolution française']],
  ['strasse', ['Straße']],
  ['%', ['100% cells']],
  ['atom', []],
  [' ', ['Révolution française', 'Straße', '100% cells']],
])('filters titles by "%s"', (query, expected) => {
  const quizzes = ['Révolution française', 'Straße', '100% cells'].map(
    title => ({ title }),
  );
  expect(filterByTitle(quizzes, query).map(quiz => quiz.title)).toEqual(
    expected,
  );
});
