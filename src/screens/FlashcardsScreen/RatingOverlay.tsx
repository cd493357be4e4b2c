import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

/** How far a card must be dragged to be sorted. */
export const SORT_DISTANCE = 96;

interface Props {
  isKnown: boolean;
  label: string;
  offsetX: SharedValue<number>;
}

/** The border and label that fade in as the card nears a rating. */
export function RatingOverlay({
  isKnown,
  label,
  offsetX,
}: Props): ReactElement {
  const { colors } = useTheme();
  const tone = isKnown ? 'correct' : 'warning';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(((isKnown ? 1 : -1) * offsetX.get()) / SORT_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.overlay,
        !isKnown && styles.trailing,
        { borderColor: colors[tone] },
        fadeStyle,
      ]}
    >
      <Badge text={label} tone={tone} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    padding: SPACING.lg,
    borderWidth: 2,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  trailing: { alignItems: 'flex-end' },
});
