import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { createProgressProps } from '../createProgressProps';

const BAR_HEIGHT = 10;

interface Props {
  fraction: number;
  label: string;
  isOnFeatureCard?: boolean;
}

export function ProgressBar({
  fraction,
  label,
  isOnFeatureCard,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View {...createProgressProps(label, fraction)}>
      <Bar
        progress={fraction}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={isOnFeatureCard ? colors.highlight : colors.primary}
        unfilledColor={isOnFeatureCard ? colors.featureTrack : colors.track}
        animated={!isMotionReduced}
        useNativeDriver
      />
    </View>
  );
}
