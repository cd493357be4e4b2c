import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScoreTier } from '../../domain/scoring';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

const TIER_TONES = {
  excellent: 'correct',
  strong: 'correct',
  keepGoing: 'warning',
  tryFlashcards: 'incorrect',
} as const;

export function getScoreTone(scorePct: number): Tone {
  return TIER_TONES[getScoreTier(scorePct)];
}

interface Props {
  text: string;
  /** Read in place of `text`. */
  spokenText?: string;
  tone?: Tone;
}

export function Badge({
  text,
  spokenText,
  tone = 'neutral',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText
        aria-label={spokenText}
        variant="badge"
        color={foreground}
        isScaleCapped
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
