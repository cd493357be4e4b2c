import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATION_MS } from '../../theme/tokens';

const BURST_SIZE = 96;
const BURST_COUNT = 3;
const RAY_ANGLES = [0, 36, 72, 108, 144, 180, 216, 252, 288, 324];

/** Rays that expand and fade behind the trophy. */
export function SparkBurst(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    const burst = withTiming(1, { duration: DURATION_MS.slow });
    progress.set(withDelay(DURATION_MS.slow, withRepeat(burst, BURST_COUNT)));
  }, [progress]);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.burst, burstStyle]}>
      <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-48 -48 96 96">
        {RAY_ANGLES.map(angle => (
          <Line
            key={angle}
            y1={-34}
            y2={-45}
            transform={`rotate(${angle})`}
            stroke={colors.highlight}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { position: 'absolute', pointerEvents: 'none' },
});
