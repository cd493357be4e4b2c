import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATION_MS } from '../../theme/tokens';
import { createProgressProps } from '../createProgressProps';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 14;
/** No ease-in, which would stall the arc while `fraction` keeps changing. */
const ARC_TIMING = {
  duration: DURATION_MS.slow,
  easing: Easing.out(Easing.quad),
};

interface Props {
  diameter: number;
  fraction: number;
  label: string;
  children: ReactNode;
}

export function ProgressRing({
  diameter,
  fraction,
  label,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: STROKE_WIDTH,
  };

  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, ARC_TIMING));
  }, [drawnFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  return (
    <View
      {...createProgressProps(label, fraction)}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.drawing}>
        <Circle
          {...circle}
          fill={colors.surface}
          stroke={colors.mutedSurface}
        />
        <AnimatedCircle
          {...circle}
          fill="none"
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
