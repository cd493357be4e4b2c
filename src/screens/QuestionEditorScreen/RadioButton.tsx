import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface } from '../../components/PressableSurface';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE } from '../../theme/tokens';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function RadioButton({
  label,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.correct : colors.secondaryText;
  return (
    <PressableSurface
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, { borderColor: color }]}>
        {isSelected && (
          <View style={[styles.dot, { backgroundColor: color }]} />
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    height: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: SIZE.largeIcon,
    height: SIZE.largeIcon,
    padding: 4,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  dot: { flex: 1, borderRadius: RADIUS.round },
});
