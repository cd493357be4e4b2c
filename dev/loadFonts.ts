import { FONT } from '../src/theme/tokens';

const FONT_URLS = import.meta.glob<string>('../src/assets/fonts/*.otf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** A phone supplies the glyphs that Metropolis lacks from its system font. */
const FALLBACK_SOURCE =
  'local("Arial"), local("Liberation Sans"), local("DejaVu Sans")';

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.values(FONT).map(family => {
      const url = FONT_URLS[`../src/assets/fonts/${family}.otf`];
      const face = new FontFace(family, `url(${url})`);
      // Of two faces in a family, the browser tries the later one first.
      document.fonts.add(new FontFace(family, FALLBACK_SOURCE));
      document.fonts.add(face);
      return face.load();
    }),
  );
}
