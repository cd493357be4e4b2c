export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};

export const RADIUS = {
  segment: 8,
  control: 12,
  card: 16,
  tabBar: 20,
  sheet: 24,
  round: 999,
};

export const SIZE = {
  touchTarget: 48,
  button: 52,
  choice: 56,
  tabBar: 70,
  maxContentWidth: 600,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
};

export const SHADOW = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.16)',
};

export const PRESSED_OPACITY = 0.75;

/** The system font scale applies up to these factors. */
export const MAX_FONT_SCALE = { normal: 2, capped: 1.2 };

export const DURATION_MS = { fast: 150, normal: 220, slow: 300 };

/** One font file per weight, so no style sets `fontWeight`. */
export const FONT = {
  regular: 'Metropolis-Regular',
  medium: 'Metropolis-Medium',
  semibold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONT.bold, fontSize: 32, lineHeight: 40 },
  answer: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 28 },
  stem: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 30 },
  longStem: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 26 },
  subheading: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  option: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;
