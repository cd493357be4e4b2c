import {
  DARK_COLORS,
  LIGHT_COLORS,
  SOURCE_TYPE_COLORS,
  TONE_COLORS,
  type ColorName,
} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const PAGE_BACKGROUNDS: ColorName[] = [
  'backgroundTop',
  'backgroundMiddle',
  'backgroundBottom',
  'surface',
];

/** Each text colour, with the backgrounds that the components put it on. */
const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: [...PAGE_BACKGROUNDS, 'correctSurface', 'warningSurface'],
  secondaryText: [...PAGE_BACKGROUNDS, 'mutedSurface', 'correctSurface'],
  correct: ['surface'],
  incorrect: PAGE_BACKGROUNDS,
  surface: ['incorrect'],
  onPrimary: ['primary'],
  onHighlight: ['highlight', 'accentSurface'],
  onFeature: ['feature'],
  onFeatureSecondary: ['feature'],
};

const COLOR_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
    ([foreground, backgrounds]) =>
      backgrounds.map(background => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLORS),
];

/** WCAG 2's relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(COLOR_PAIRS)(
    'has 4.5:1 for $foreground on $background',
    ({ foreground, background }) => {
      expect(
        calculateContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

describe('the file type tiles', () => {
  it.each(Object.entries(SOURCE_TYPE_COLORS))(
    'have 4.5:1 for %s',
    (_, { foreground, background }) => {
      expect(
        calculateContrastRatio(foreground, background),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
