import { findBestLanguageTag } from 'react-native-localize';
import { localeService } from './localeService';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

describe('getPreferredLanguage', () => {
  it("returns the phone's language when the app supports it", () => {
    jest
      .mocked(findBestLanguageTag)
      .mockReturnValue({ languageTag: 'de', isRTL: false });
    expect(localeService.getPreferredLanguage()).toBe('de');
  });

  it('returns English when no language matches', () => {
    jest.mocked(findBestLanguageTag).mockReturnValue(undefined);
    expect(localeService.getPreferredLanguage()).toBe('en');
  });
});
