import { dependencies } from '../../package.json';
import libraryNotices from './libraryNotices.json';

// `npx tsx scripts/generate-library-notices.ts` regenerates the file.
describe('libraryNotices.json', () => {
  it('names every production dependency', () => {
    const names = libraryNotices.map(notice => notice.name);

    expect(
      Object.keys(dependencies).filter(name => !names.includes(name)),
    ).toEqual([]);
  });

  it('has a licence and a text for each library', () => {
    expect(
      libraryNotices.filter(({ licence, notice }) => !licence || !notice),
    ).toEqual([]);
  });
});
