import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../Card';

const PULSE_DURATION_MS = 700;
const MIN_OPACITY = 0.5;
const TWO_LINE_HEIGHT = 70;

export function Skeleton({ heights }: { heights: number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const lineStyle = [styles.line, { backgroundColor: colors.mutedSurface }];

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulseStyle]}
    >
      {heights.map((height, index) => (
        <Card key={index} style={[styles.block, { height }]}>
          <View style={lineStyle} />
          {height >= TWO_LINE_HEIGHT && (
            <View style={[lineStyle, styles.shortLine]} />
          )}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
  block: { justifyContent: 'center', gap: SPACING.md },
  line: { width: '70%', height: SPACING.md, borderRadius: RADIUS.round },
  shortLine: { width: '40%' },
});
