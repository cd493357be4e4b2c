import { fillBlanks, hasBlank, splitAtBlanks } from './stem';

describe('hasBlank', () => {
  it.each([
    ['The ____ divides.', true],
    ['The ___ divides.', true],
    ['Call __init__ first.', false],
    ['What divides?', false],
  ])('for "%s" is %s', (stem, expected) => {
    expect(hasBlank(stem)).toBe(expected);
  });
});

describe('splitAtBlanks', () => {
  it('treats a long run of underscores as one blank', () => {
    expect(splitAtBlanks('The ________ divides.')).toEqual([
      'The ',
      ' divides.',
    ]);
  });

  it('gives one part for a stem without a blank', () => {
    expect(splitAtBlanks('What divides?')).toEqual(['What divides?']);
  });
});

describe('fillBlanks', () => {
  it('fills every blank', () => {
    expect(fillBlanks('____ to ____', 'dust')).toBe('dust to dust');
  });

  it('inserts a replacement pattern as text', () => {
    expect(fillBlanks('It costs ____.', '$&1')).toBe('It costs $&1.');
  });
});
