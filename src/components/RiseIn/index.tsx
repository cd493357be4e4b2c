import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS, SPACING } from '../../theme/tokens';

interface Props {
  children: ReactNode;
  distance?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children upwards when it mounts. */
export function RiseIn({
  children,
  distance = SPACING.md,
  style,
}: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS.normal }));
  }, [progress]);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: distance * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, riseStyle]}>{children}</Animated.View>;
}
