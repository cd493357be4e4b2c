import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATION_MS, RADIUS } from '../../theme/tokens';
import { PressableSurface } from '../PressableSurface';

const TRACK_WIDTH = 52;
const THUMB_DIAMETER = 24;
const TRACK_BORDER_WIDTH = 2;
const TRACK_PADDING = 2;
const OFF_THUMB_SCALE = 0.7;
const TIMING = { duration: DURATION_MS.fast };
const THUMB_TRAVEL =
  TRACK_WIDTH - THUMB_DIAMETER - 2 * (TRACK_BORDER_WIDTH + TRACK_PADDING);

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          {
            backgroundColor: colors[isOn ? 'primary' : 'surface'],
            borderColor: colors[isOn ? 'primary' : 'controlOutline'],
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors[isOn ? 'onPrimary' : 'controlOutline'] },
            thumbStyle,
          ]}
        />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderWidth: TRACK_BORDER_WIDTH,
    borderRadius: RADIUS.round,
  },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: RADIUS.round,
  },
});
