import { convertToScript } from './convertToScript';

describe('convertToScript', () => {
  it.each([
    ['12', 'subscript', '₁₂'],
    ['2+', 'superscript', '²⁺'],
    ['−19', 'superscript', '⁻¹⁹'],
    ['n', 'superscript', 'ⁿ'],
  ])('converts %s to a %s', (text, position, expected) => {
    expect(convertToScript(text, position)).toBe(expected);
  });

  it('leaves an ordinal suffix on the baseline', () => {
    expect(convertToScript('th', 'superscript')).toBe('th');
  });

  it('writes a decimal exponent with a caret', () => {
    expect(convertToScript('4.5', 'superscript')).toBe('^(4.5)');
  });

  it('leaves an index that Unicode cannot lower', () => {
    expect(convertToScript('D', 'subscript')).toBe('D');
  });
});
