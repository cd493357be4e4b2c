import type { SourceType } from '../domain/entities';

const NAVY = '#1A1A2E';
const GOLD = '#FFD700';

export const LIGHT_COLORS = {
  backgroundTop: '#FFF176',
  backgroundMiddle: '#FFF9C4',
  backgroundBottom: '#FFFFFF',
  surface: '#FFFFFF',
  mutedSurface: '#F0F0F0',
  accentSurface: '#FFF176',
  border: '#E0E0E0',
  cardBorder: '#FFFFFF',
  controlOutline: '#858585',
  track: 'rgba(0, 0, 0, 0.12)',
  backdrop: NAVY,
  text: '#000000',
  secondaryText: '#666666',
  primary: NAVY,
  onPrimary: '#FFFFFF',
  highlight: GOLD,
  onHighlight: '#000000',
  blank: '#FFF0A0',
  feature: NAVY,
  featureTrack: '#414155',
  onFeature: '#FFFFFF',
  onFeatureSecondary: '#D0D0DC',
  correct: '#1B6E20',
  correctSurface: '#E8F5E9',
  incorrect: '#C62828',
  incorrectSurface: '#FDECEA',
  warning: '#9A4B00',
  warningSurface: '#FFF3E0',
  flame: '#F57C00',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  backgroundTop: '#121212',
  backgroundMiddle: '#121212',
  backgroundBottom: '#121212',
  surface: '#1E1E1E',
  mutedSurface: '#2A2A2A',
  accentSurface: GOLD,
  border: '#333333',
  cardBorder: '#333333',
  track: '#333333',
  backdrop: '#000000',
  text: '#FFFFFF',
  secondaryText: '#B0B0B0',
  primary: GOLD,
  onPrimary: '#000000',
  blank: '#5A4D08',
  correct: '#81C784',
  correctSurface: '#17301A',
  incorrect: '#FF8A80',
  incorrectSurface: '#3A1A18',
  warning: '#FFB74D',
  warningSurface: '#33250F',
};

export type Tone = 'neutral' | 'correct' | 'incorrect' | 'warning';

interface ColorPair<Color> {
  foreground: Color;
  background: Color;
}

export const TONE_COLORS: Record<Tone, ColorPair<ColorName>> = {
  neutral: { foreground: 'text', background: 'mutedSurface' },
  correct: { foreground: 'correct', background: 'correctSurface' },
  incorrect: { foreground: 'incorrect', background: 'incorrectSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
};

/** The same in both themes. */
export const SOURCE_TYPE_COLORS: Record<SourceType, ColorPair<string>> = {
  pdf: { foreground: '#C62828', background: '#FDECEA' },
  docx: { foreground: '#1565C0', background: '#E3F2FD' },
  txt: { foreground: '#5C5C1F', background: '#F3F4DA' },
};
