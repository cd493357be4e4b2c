import { createI18n } from './createI18n';
import { formatFileSize } from './formatFileSize';

describe('formatFileSize', () => {
  it.each([
    [1, '1\u00A0KB'],
    [2048, '2\u00A0KB'],
    [20 * 1024 * 1024, '20\u00A0MB'],
    [20 * 1024 * 1024 + 1, '20.1\u00A0MB'],
  ])('rounds %i bytes up to %s', (byteCount, expected) => {
    expect(formatFileSize(byteCount, createI18n('en').t)).toBe(expected);
  });

  it('uses the decimal separator of the language', () => {
    expect(formatFileSize(1.5 * 1024 * 1024, createI18n('de').t)).toBe(
      '1,5\u00A0MB',
    );
  });
});
