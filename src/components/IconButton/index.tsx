import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE } from '../../theme/tokens';
import type { Icon } from '../icons';
import { PressableSurface } from '../PressableSurface';

interface Props {
  icon: Icon;
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color = 'text',
  iconSize = SIZE.largeIcon,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <ButtonIcon
        size={iconSize}
        color={colors[isDisabled ? 'border' : color]}
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
